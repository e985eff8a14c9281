"""The dev entry point: the real API with stand-ins handed in. Run it with `npm run dev:api`."""

import signal
import socket
import sys
from contextlib import ExitStack
from types import FrameType
from typing import Annotated, NoReturn

import typer
import uvicorn

from dev.app import create_dev_app
from dev.banner import format_banner
from dev.database import DevDatabaseError
from dev.seed.run import seed_database
from dev.services import Storage, open_dev_services

LOOPBACK_HOST = "127.0.0.1"
STOP_SIGNALS = (signal.SIGINT, signal.SIGTERM)

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command()
def serve(
    memory: Annotated[bool, typer.Option("--memory", help="Keep the data in memory.")] = False,
    temporary: Annotated[
        bool, typer.Option("--temporary", help="Use a new MySQL database, and drop it on exit.")
    ] = False,
    empty: Annotated[bool, typer.Option("--empty", help="Seed only the test logins.")] = False,
    projects: Annotated[
        int | None, typer.Option(min=0, help="Seed this many generated projects.")
    ] = None,
    host: Annotated[str, typer.Option(help="The address that clients use.")] = LOOPBACK_HOST,
    port: Annotated[int, typer.Option(min=0, max=65535, help="0 picks a free port.")] = 8000,
    quiet: Annotated[bool, typer.Option("--quiet", help="Do not log requests.")] = False,
) -> None:
    """Run the API on the database at DATABASE_URL, which is created, migrated and seeded."""
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, _exit_on_signal)
    storage: Storage = "memory" if memory else "temporary" if temporary else "persistent"
    generated_project_count = 0 if empty else projects

    with ExitStack() as stack:
        listener = stack.enter_context(_open_listener(host, port))
        public_url = f"http://{host}:{listener.getsockname()[1]}"
        try:
            services = stack.enter_context(open_dev_services(storage, public_url))
        except DevDatabaseError as error:
            sys.exit(str(error))
        was_seeded = seed_database(services, generated_project_count)
        if not was_seeded and generated_project_count is not None:
            typer.echo("The database holds data, which is kept. Add --temporary for a new one.")

        config = uvicorn.Config(
            create_dev_app(services),
            log_level="warning" if quiet else "info",
            proxy_headers=False,
            # Longer than a client's idle time, so that it never reuses a closing connection.
            timeout_keep_alive=120,
            timeout_graceful_shutdown=3,
        )
        typer.echo(format_banner(services))
        uvicorn.Server(config).run(sockets=[listener])


def _open_listener(host: str, port: int) -> socket.socket:
    # The /dev routes need loopback, also when phones use the machine's LAN address.
    bind_host = LOOPBACK_HOST if host in (LOOPBACK_HOST, "localhost") else "0.0.0.0"
    try:
        return socket.create_server((bind_host, port), backlog=2048)
    except OSError as error:
        sys.exit(f"Cannot listen on port {port}: {error.strerror}. Choose another with --port.")


def _exit_on_signal(_signal_number: int, _frame: FrameType | None) -> NoReturn:
    """Unwind the stack, so that stand-ins stop and a temporary database is dropped."""
    # Ctrl-C arrives twice, from the terminal and from the parent process.
    for stop_signal in STOP_SIGNALS:
        signal.signal(stop_signal, signal.SIG_IGN)
    sys.exit(0)


if __name__ == "__main__":
    cli()
