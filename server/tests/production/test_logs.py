import json
import logging

import pymysql
import pytest
import structlog

from tilik.production.logs import configure_logging


@pytest.fixture
def read_log(capsys, monkeypatch):
    """Return a function that calls `write_log` under the production logging, and its output."""

    def capture_log(write_log):
        monkeypatch.setattr(logging.root, "handlers", [])
        monkeypatch.setattr(logging.root, "level", logging.root.level)
        configure_logging()
        write_log()
        return capsys.readouterr().out

    yield capture_log
    structlog.reset_defaults()


@pytest.mark.parametrize("get_logger", [structlog.get_logger, logging.getLogger])
def test_an_exception_is_logged_without_its_message(read_log, get_logger):
    def write_log():
        try:
            raise pymysql.IntegrityError(1062, "Duplicate entry 'siti@example.org'")
        except pymysql.IntegrityError:
            get_logger().exception("failed")

    output = read_log(write_log)

    exception = json.loads(output)["exception"]
    assert "siti@example.org" not in output
    assert (exception["type"], exception["error_number"]) == ("pymysql.err.IntegrityError", 1062)
    assert exception["frames"][-1].endswith(" in write_log")


def test_the_urls_of_outgoing_requests_are_not_logged(read_log):
    output = read_log(lambda: logging.getLogger("httpx").info("GET /debug_token?input_token=a"))

    assert output == ""
