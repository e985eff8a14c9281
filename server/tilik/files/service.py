"""Keeps stored files in step with the rows that refer to them."""

import secrets
from collections.abc import Iterator
from functools import partial
from itertools import islice
from uuid import UUID

import structlog
from sqlalchemy.orm import Mapped
from sqlmodel import Session, select

from tilik.files.processed import ProcessedFile
from tilik.files.storage import STAGING_DIRECTORY, FileStorage
from tilik.services import Services
from tilik.transaction import Transaction

logger = structlog.get_logger()

PROJECTS_DIRECTORY = "projects"
THUMBNAIL_SUFFIX = ".thumb.jpg"
# A younger file may belong to a transaction that has not committed yet.
MIN_ORPHAN_AGE_SECONDS = 15 * 60
# Crashes leave a few orphans. Hundreds mean that DATABASE_URL names another database.
MAX_ORPHAN_COUNT = 500
KEY_BATCH_SIZE = 1000


def get_project_directory(project_id: UUID) -> str:
    """Return the directory whose files are public while the project is published."""
    return f"{PROJECTS_DIRECTORY}/{project_id}"


def get_thumbnail_key(key: str) -> str:
    return key + THUMBNAIL_SUFFIX


def store_file(transaction: Transaction, file: ProcessedFile, directory: str) -> str:
    """Move `file` and its thumbnail into `directory` and return its key. A rollback undoes it."""
    storage = transaction.services.file_storage
    # The name is short because every cover's key is part of the project list.
    key = f"{directory}/{secrets.token_hex(6)}{file.path.suffix}"
    transaction.call_after_rollback(partial(_delete_with_thumbnail, storage, key))
    storage.save_file(file.path, key)
    storage.save_file(file.thumbnail_path, get_thumbnail_key(key))
    return key


def delete_file_after_commit(transaction: Transaction, key: str) -> None:
    storage = transaction.services.file_storage
    transaction.call_after_commit(partial(_delete_with_thumbnail, storage, key))


def remove_unreferenced_files(services: Services, directory: str, key_column: Mapped[str]) -> None:
    """Delete the files under `directory` whose key is in no row of the indexed `key_column`."""
    orphans = _find_orphan_keys(services, directory, key_column)
    orphan_keys = list(islice(orphans, MAX_ORPHAN_COUNT + 1))
    if len(orphan_keys) > MAX_ORPHAN_COUNT:
        logger.error("too_many_orphan_files", directory=directory, limit=MAX_ORPHAN_COUNT)
        return
    for key in orphan_keys:
        services.file_storage.delete_file(key)


def remove_abandoned_uploads(storage: FileStorage) -> None:
    """Delete the staging directories that killed workers left."""
    for directory in storage.list_subdirectories(STAGING_DIRECTORY, MIN_ORPHAN_AGE_SECONDS):
        storage.delete_directory(directory)


def _find_orphan_keys(services: Services, directory: str, key_column: Mapped[str]) -> Iterator[str]:
    stored_keys = services.file_storage.list_keys(directory, MIN_ORPHAN_AGE_SECONDS)
    while batch := list(islice(stored_keys, KEY_BATCH_SIZE)):
        row_keys = {key: key.removesuffix(THUMBNAIL_SUFFIX) for key in batch}
        with Session(services.engine) as session:
            statement = select(key_column).where(key_column.in_(set(row_keys.values())))
            referenced_keys = set(session.exec(statement))
        yield from (key for key in batch if row_keys[key] not in referenced_keys)


def _delete_with_thumbnail(storage: FileStorage, key: str) -> None:
    storage.delete_file(key)
    storage.delete_file(get_thumbnail_key(key))
