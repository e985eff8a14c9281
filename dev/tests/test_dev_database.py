import socket

import pytest
from sqlalchemy import create_engine, inspect

from dev.database import (
    DevDatabaseError,
    open_mysql_database,
    read_database_url,
    reserve_temporary_database,
)


def list_database_names():
    engine = create_engine(read_database_url().set(database=""))
    names = inspect(engine).get_schema_names()
    engine.dispose()
    return names


def test_a_database_without_the_dev_suffix_is_refused_and_not_created():
    url = read_database_url().set(database="tilik_guard_test")

    with pytest.raises(DevDatabaseError, match="ends in '_dev'"), open_mysql_database(url):
        pass

    assert "tilik_guard_test" not in list_database_names()


def test_an_unreachable_server_names_the_alternatives_and_hides_the_password():
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        url = read_database_url().set(
            host="127.0.0.1", port=closed_port.getsockname()[1], password="s3cret", database="x_dev"
        )
        with (
            pytest.raises(DevDatabaseError, match=r"DATABASE_URL.*npm run dev:memory") as error,
            open_mysql_database(url),
        ):
            pass

    assert "s3cret" not in str(error.value)


def test_a_temporary_database_is_dropped():
    with reserve_temporary_database(read_database_url()) as url:
        assert url.database in list_database_names()

    assert url.database not in list_database_names()
