"""The `tilik` command."""

import json
from datetime import UTC, datetime
from pathlib import Path
from typing import Annotated, NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy import Engine
from sqlalchemy.exc import ArgumentError, OperationalError
from sqlmodel import Session

from tilik.accounts.models import Role
from tilik.accounts.schemas import StaffAccountCreate
from tilik.accounts.staff import add_staff_profile
from tilik.app import create_api
from tilik.database import create_database_engine, is_database_current, migrate_database
from tilik.error_handlers import convert_pydantic_error
from tilik.errors import ApiError
from tilik.production.serve import serve
from tilik.settings import DatabaseSettings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(serve)


@cli.command()
def migrate() -> None:
    """Bring the database at DATABASE_URL to the current schema."""
    migrate_database(_connect_database())
    typer.echo("The database schema is current.")


@cli.command()
def create_admin(
    email: Annotated[str, typer.Option(prompt=True)],
    display_name: Annotated[str, typer.Option(prompt=True)],
    password: Annotated[str, typer.Option(prompt=True, hide_input=True, confirmation_prompt=True)],
) -> None:
    """Create a department admin."""
    try:
        account = StaffAccountCreate(
            email=email, display_name=display_name, role=Role.ADMIN, password=password
        )
    except ValidationError as error:
        _exit_with_error("\n".join(convert_pydantic_error(item).message for item in error.errors()))
    engine = _connect_database()
    if not is_database_current(engine):
        _exit_with_error("The database schema is not current. Run `tilik migrate` first.")
    try:
        with Session(engine) as session, session.begin():
            add_staff_profile(session, account, datetime.now(UTC))
    except ApiError as error:
        _exit_with_error(error.body.message)
    typer.echo(f"Created admin {account.email}.")


@cli.command()
def export_openapi(output_path: Path) -> None:
    """Write the API's OpenAPI document to OUTPUT_PATH."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")


def _connect_database() -> Engine:
    try:
        engine = create_database_engine(DatabaseSettings().database_url)
        engine.connect().close()
    except (ValidationError, ArgumentError):
        _exit_with_error("Set DATABASE_URL to mysql+pymysql://USER:PASSWORD@HOST:PORT/DATABASE.")
    except OperationalError as error:
        _exit_with_error(f"Cannot connect to DATABASE_URL: {error.orig}")
    return engine


def _exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
