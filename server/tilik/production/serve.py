"""The `tilik serve` command."""

import os
from typing import Annotated

import typer
import uvicorn
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError

from tilik.database import is_database_current
from tilik.production.app import create_production_services
from tilik.production.logs import configure_logging
from tilik.production.settings import ConfigurationError, load_production_settings

GRACEFUL_SHUTDOWN_SECONDS = 30
# Longer than a proxy's idle timeout, so that it never reuses a connection that is closing.
KEEP_ALIVE_SECONDS = 75
# A worker that is importing its modules on a busy machine must not be taken for a hung one.
WORKER_HEALTH_CHECK_SECONDS = 60


def serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535)] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Processes; one a CPU core.")] = 2,
) -> None:
    """Run the API and the web version, with the settings in the environment."""
    # Checked once here, since Uvicorn would restart a failing worker without end.
    try:
        services = create_production_services(load_production_settings())
        _check_database(services.engine)
    except ConfigurationError as error:
        typer.echo(f"Tilik cannot start.\n{error}", err=True)
        raise typer.Exit(1) from None

    # Workers inherit this. With glibc's arena for each thread, one grows past 250 MB.
    os.environ.setdefault("MALLOC_ARENA_MAX", "2")
    configure_logging()
    uvicorn.run(
        "tilik.production.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        forwarded_allow_ips=services.settings.trusted_proxies,
        log_config=None,
        access_log=False,
        server_header=False,
        ws="none",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=GRACEFUL_SHUTDOWN_SECONDS,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_SECONDS,
    )


def _check_database(engine: Engine) -> None:
    try:
        is_current = is_database_current(engine)
    except OperationalError as error:
        raise ConfigurationError(f"DATABASE_URL: cannot connect: {error.orig}") from None
    finally:
        engine.dispose()
    if not is_current:
        raise ConfigurationError(
            "DATABASE_URL: the schema does not match this version. Run `tilik migrate`."
        )
