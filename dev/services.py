"""Builds the app's services, with stand-ins for everything outside this machine."""

import os
import secrets
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Literal

from pydantic import SecretStr
from sqlalchemy import Engine

from dev.database import (
    open_memory_database,
    open_mysql_database,
    read_database_url,
    reserve_temporary_database,
)
from dev.stand_ins.clock import SettableClock
from dev.stand_ins.identity_provider import APP_REDIRECT_URIS, run_identity_providers
from dev.stand_ins.push_sender import RecordingPushSender
from tilik.files.storage import DiskFileStorage
from tilik.geo.region import load_region
from tilik.services import Services
from tilik.settings import Settings

Storage = Literal["persistent", "temporary", "memory"]

DATA_DIRECTORY = Path(__file__).parent / ".data"


@dataclass(frozen=True)
class DevServices(Services):
    clock: SettableClock
    push_sender: RecordingPushSender


@contextmanager
def open_dev_services(storage: Storage, public_url: str) -> Iterator[DevServices]:
    """Yield the services. Only "persistent" storage keeps its rows and files afterwards."""
    with ExitStack() as stack:
        engine = _open_engine(stack, storage)
        settings = Settings(
            database_url=engine.url.render_as_string(hide_password=False),
            public_url=public_url,
            secret_key=SecretStr(secrets.token_hex(32)),
            media_directory=_open_media_directory(stack, storage, engine),
            allow_http_cameras=True,
            app_redirect_uris=APP_REDIRECT_URIS,
        )
        yield DevServices(
            settings=settings,
            engine=engine,
            clock=SettableClock(),
            file_storage=DiskFileStorage(settings.media_directory),
            push_sender=RecordingPushSender(),
            identity_providers=stack.enter_context(run_identity_providers(settings)),
            region=load_region(settings.region_code),
        )


def _open_engine(stack: ExitStack, storage: Storage) -> Engine:
    if storage == "memory":
        return stack.enter_context(open_memory_database())
    url = read_database_url()
    if storage == "temporary":
        url = stack.enter_context(reserve_temporary_database(url))
    return stack.enter_context(open_mysql_database(url))


def _open_media_directory(stack: ExitStack, storage: Storage, engine: Engine) -> Path:
    if storage != "persistent":
        return Path(stack.enter_context(TemporaryDirectory(prefix="tilik-media-")))
    # Not MEDIA_DIRECTORY: the job that removes orphan files must never see a real server's.
    directory = Path(
        os.environ.get("DEV_MEDIA_DIRECTORY", DATA_DIRECTORY / str(engine.url.database))
    )
    directory.mkdir(parents=True, exist_ok=True)
    return directory
