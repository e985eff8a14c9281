from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from tilik.models import metadata


def test_migrations_create_the_schema_that_the_models_declare(engine):
    with engine.connect() as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []
