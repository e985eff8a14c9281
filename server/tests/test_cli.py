import pytest
from typer.testing import CliRunner

from tilik.cli import cli

ADMIN_ANSWERS = "Admin@Example.org\nAdmin Dinas\n{password}\n{password}\n"


def run_cli(command, database_url, password="a long passphrase"):
    answers = ADMIN_ANSWERS.format(password=password)
    return CliRunner().invoke(cli, [command], answers, {"DATABASE_URL": database_url})


def test_created_admin_signs_in(settings, viewer):
    run_cli("create-admin", settings.database_url)

    login = {"email": "admin@example.org", "password": "a long passphrase"}
    assert viewer.post("/auth/login", json=login).json()["profile"]["role"] == "admin"


def test_short_password_is_refused(settings):
    result = run_cli("create-admin", settings.database_url, password="short")

    assert result.exit_code == 1
    assert "password: String should have at least 10 characters" in result.output


def test_create_admin_refuses_an_unmigrated_database(create_database):
    assert "tilik migrate" in run_cli("create-admin", create_database()).output


def test_migrate_prepares_an_empty_database(create_database):
    database_url = create_database()

    run_cli("migrate", database_url)

    assert run_cli("create-admin", database_url).exit_code == 0


@pytest.mark.parametrize("database_url", ["", "not a URL"])
def test_unusable_database_url_is_named(database_url):
    result = run_cli("migrate", database_url)

    assert result.exit_code == 1
    assert "DATABASE_URL" in result.output
