"""The MySQL engine and its migrations."""

from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, create_engine, make_url

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"
# Background jobs and the revision reader connect without taking a request slot.
BACKGROUND_CONNECTION_COUNT = 8


def create_database_engine(database_url: str, pool_size: int = 10) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, a count made after taking a row lock reads an older snapshot.
        isolation_level="READ COMMITTED",
        pool_size=pool_size,
        max_overflow=BACKGROUND_CONNECTION_COUNT,
        pool_pre_ping=True,
        hide_parameters=True,
        connect_args={"charset": "utf8mb4", "connect_timeout": 5},
    )


def migrate_database(engine: Engine) -> None:
    config = Config(ALEMBIC_CONFIG_PATH)
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


def is_database_current(engine: Engine) -> bool:
    latest_revision = ScriptDirectory.from_config(Config(ALEMBIC_CONFIG_PATH)).get_current_head()
    with engine.connect() as connection:
        return MigrationContext.configure(connection).get_current_revision() == latest_revision
