import socket
from unittest.mock import Mock

import pytest
import uvicorn
from typer.testing import CliRunner

from tilik.cli import cli


@pytest.fixture
def run_serve(production_environment, monkeypatch):
    monkeypatch.setattr(uvicorn, "run", Mock(side_effect=AssertionError("the server started")))

    def run(**overrides):
        result = CliRunner().invoke(cli, ["serve"], env=production_environment | overrides)
        assert isinstance(result.exception, SystemExit)
        assert result.exit_code == 1
        return result.stderr

    return run


@pytest.mark.parametrize("name", ["DATABASE_URL", "PUBLIC_URL", "SECRET_KEY", "MEDIA_DIRECTORY"])
def test_a_missing_setting_is_named(run_serve, name):
    assert f"{name}: Field required" in run_serve(**{name: None})


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "change-me"),
        ("SECRET_KEY", "ab" * 32),
        ("PUBLIC_URL", "http://tilik.test"),
        ("PUBLIC_URL", "https://tilik.test/api"),
        ("PUBLIC_URL", "tilik.test"),
        ("DATABASE_URL", "not a url"),
        ("DATABASE_URL", "mysql://tilik@127.0.0.1"),
        ("DATABASE_URL", "mysql://tilik@127.0.0.1/tilik_dev"),
        ("MEDIA_DIRECTORY", "/nonexistent/media"),
        ("WEB_DIRECTORY", "/nonexistent/dist"),
        ("TRUSTED_PROXIES", "*"),
        ("TRUSTED_PROXIES", "127.0.0.1, 0.0.0.0/0"),
        ("REGION_CODE", "99.99"),
        ("ALLOW_HTTP_CAMERAS", "true"),
        ("APP_REDIRECT_URIS", "tilik://sign-in-callback"),
    ],
)
def test_an_unusable_setting_is_named(run_serve, name, value):
    assert name in run_serve(**{name: value}).upper()


def test_a_refused_secret_is_not_printed(run_serve):
    assert "change-me" not in run_serve(SECRET_KEY="change-me")


def test_a_database_behind_its_migrations_is_refused(run_serve, create_database):
    assert "Run `tilik migrate`" in run_serve(DATABASE_URL=create_database())


def test_an_unreachable_database_is_reported_without_its_password(run_serve):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        port = closed_port.getsockname()[1]

        message = run_serve(DATABASE_URL=f"mysql://tilik:s3cret@127.0.0.1:{port}/tilik")

    assert "DATABASE_URL: cannot connect" in message
    assert "s3cret" not in message
