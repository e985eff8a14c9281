"""The databases on which the dev API runs."""

import os
import secrets
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import URL, Engine, NullPool, QueuePool, create_engine, delete, make_url
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlmodel import Session

from tilik.database import create_database_engine, migrate_database
from tilik.imports.models import ImportLock
from tilik.jobs.models import DailyRun
from tilik.models import metadata
from tilik.revisions import CatalogRevision, invalidate_all_projects

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/tilik_dev"
DATABASE_NAME_SUFFIX = "_dev"
# Migrations insert the one row of each of these tables.
SINGLE_ROW_MODELS = (CatalogRevision, DailyRun, ImportLock)


class DevDatabaseError(Exception):
    """DATABASE_URL is unusable. The message is meant for the terminal."""


def read_database_url() -> URL:
    try:
        url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    except (ArgumentError, ValueError) as error:
        raise DevDatabaseError(f"DATABASE_URL must look like {DEFAULT_DATABASE_URL}") from error
    return url.set(drivername="mysql+pymysql")


@contextmanager
def open_mysql_database(url: URL) -> Iterator[Engine]:
    """Create the database at `url` if it is missing, and migrate it."""
    if not (url.database or "").endswith(DATABASE_NAME_SUFFIX):
        raise DevDatabaseError(
            f"DATABASE_URL names the database {url.database!r}. The dev API adds test logins, "
            f"so it only uses a database whose name ends in {DATABASE_NAME_SUFFIX!r}."
        )
    _execute_on_server(url, "CREATE DATABASE IF NOT EXISTS {database} CHARACTER SET utf8mb4")
    engine = create_database_engine(url.render_as_string(hide_password=False))
    try:
        migrate_database(engine)
        yield engine
    finally:
        engine.dispose()


@contextmanager
def reserve_temporary_database(
    server_url: URL, suffix: str = DATABASE_NAME_SUFFIX
) -> Iterator[URL]:
    """Yield the URL of a new database on the same server, and drop it afterwards."""
    url = server_url.set(database=f"tilik_{secrets.token_hex(6)}{suffix}")
    _execute_on_server(url, "CREATE DATABASE {database} CHARACTER SET utf8mb4")
    try:
        yield url
    finally:
        _execute_on_server(url, "DROP DATABASE {database}")


@contextmanager
def open_memory_database() -> Iterator[Engine]:
    connection = sqlite3.connect(":memory:", check_same_thread=False)
    connection.execute("PRAGMA foreign_keys = ON")
    # A pool of one connection serialises transactions, in place of MySQL's row locks.
    engine = create_engine(
        "sqlite://", creator=lambda: connection, poolclass=QueuePool, pool_size=1, max_overflow=0
    )
    metadata.create_all(engine)
    with Session(engine) as session, session.begin():
        session.add_all(model() for model in SINGLE_ROW_MODELS)
    try:
        yield engine
    finally:
        engine.dispose()


def delete_all_rows(session: Session) -> None:
    kept_table_names = {model.__tablename__ for model in SINGLE_ROW_MODELS}
    for table in reversed(metadata.sorted_tables):
        if table.name not in kept_table_names:
            session.exec(delete(table))
    invalidate_all_projects(session)


def _execute_on_server(url: URL, statement_template: str) -> None:
    engine = create_engine(
        url.set(database=""), poolclass=NullPool, connect_args={"connect_timeout": 5}
    )
    database = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.connect() as connection:
            connection.exec_driver_sql(statement_template.format(database=database))
    except OperationalError as error:
        raise DevDatabaseError(
            f"Cannot use MySQL at {url}: {error.orig}\n"
            "Start MySQL, set DATABASE_URL, or run `npm run dev:memory`, which needs no database."
        ) from error
