"""Runs `tilik serve` on a temporary, seeded database."""

import os
import secrets
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
import psutil

from dev.database import read_database_url, reserve_temporary_database
from dev.seed.accounts import read_staff_logins
from dev.seed.run import seed_database
from tilik.database import migrate_database
from tilik.production.app import create_production_services
from tilik.services import Services
from tilik.settings import Settings

START_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    process: psutil.Process
    port: int
    client: httpx.Client

    def sign_in_admin(self) -> dict[str, str]:
        """Return the headers of an admin's requests."""
        login = read_staff_logins()[0].model_dump(include={"email", "password"})
        token = self.client.post("/auth/login", json=login).raise_for_status().json()["token"]
        return {"Authorization": f"Bearer {token}"}


@contextmanager
def open_production_services(project_count: int) -> Iterator[Services]:
    with (
        reserve_temporary_database(read_database_url(), suffix="_bench") as database_url,
        TemporaryDirectory() as media_directory,
        TemporaryDirectory() as web_directory,
    ):
        (Path(web_directory) / "index.html").write_text("<title>Tilik</title>")
        settings = Settings(
            database_url=database_url.render_as_string(hide_password=False),
            public_url="http://127.0.0.1",
            secret_key=secrets.token_hex(32),
            media_directory=media_directory,
            web_directory=web_directory,
        )
        services = create_production_services(settings)
        migrate_database(services.engine)
        seed_database(services, project_count)
        yield services
        services.engine.dispose()


@contextmanager
def run_production_server(settings: Settings, worker_count: int) -> Iterator[ServerProcess]:
    environment = {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": settings.public_url,
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "MEDIA_DIRECTORY": str(settings.media_directory),
        "WEB_DIRECTORY": str(settings.web_directory),
        # As in the documented systemd unit. `tilik serve` can only set it for child processes.
        "MALLOC_ARENA_MAX": "2",
    }
    arguments = ["-c", "from tilik.cli import cli; cli()", "serve", f"--workers={worker_count}"]
    with run_python_server(arguments, environment) as server:
        yield server


@contextmanager
def run_python_server(
    arguments: Sequence[str], environment: Mapping[str, str]
) -> Iterator[ServerProcess]:
    """Run Python with `arguments` and `--port`, and yield once that port answers HTTP."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    with (
        subprocess.Popen(
            [sys.executable, *arguments, f"--port={port}"],
            env={**os.environ, **environment},
            stdout=subprocess.DEVNULL,
        ) as process,
        httpx.Client(base_url=f"http://127.0.0.1:{port}", timeout=120, trust_env=False) as client,
    ):
        try:
            _wait_until_listening(client, process)
            yield ServerProcess(psutil.Process(process.pid), port, client)
        finally:
            process.terminate()


def _wait_until_listening(client: httpx.Client, process: subprocess.Popen[bytes]) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.TransportError):
            client.get("/health")
            return
        time.sleep(0.1)
    raise RuntimeError(f"{process.args!r} did not start; exit code {process.poll()}")
