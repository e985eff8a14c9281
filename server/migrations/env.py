from alembic import context
from sqlalchemy import Connection

from tilik.database import create_database_engine
from tilik.models import metadata
from tilik.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


# `tilik migrate` passes its connection in; the `alembic` command reads DATABASE_URL.
if given_connection := context.config.attributes.get("connection"):
    run_migrations(given_connection)
else:
    with create_database_engine(DatabaseSettings().database_url).begin() as new_connection:
        run_migrations(new_connection)
