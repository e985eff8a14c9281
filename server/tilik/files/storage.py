"""Where uploaded files live. A key is a file's relative path, such as `projects/<id>/1f.jpg`."""

import os
import shutil
import time
from collections.abc import Iterator
from contextlib import AbstractContextManager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Protocol

STAGING_DIRECTORY = "staging"


class FileStorage(Protocol):
    def get_path(self, key: str) -> Path: ...

    def create_staging_directory(self) -> AbstractContextManager[str]:
        """Return a temporary directory whose files `save_file` can take without a copy."""

    def save_file(self, staged_path: Path, key: str) -> None:
        """Move `staged_path` to `key`, atomically and durably."""

    def delete_file(self, key: str) -> None: ...

    def delete_directory(self, directory: str) -> None: ...

    def list_keys(self, directory: str, min_age_seconds: float) -> Iterator[str]: ...

    def list_subdirectories(self, directory: str, min_age_seconds: float) -> list[str]: ...


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    def get_path(self, key: str) -> Path:
        return self.root_directory / key

    def create_staging_directory(self) -> AbstractContextManager[str]:
        parent_directory = self.get_path(STAGING_DIRECTORY)
        parent_directory.mkdir(parents=True, exist_ok=True)
        return TemporaryDirectory(dir=parent_directory)

    def save_file(self, staged_path: Path, key: str) -> None:
        path = self.get_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        _flush_to_disk(staged_path)
        staged_path.replace(path)
        _flush_to_disk(path.parent)

    def delete_file(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)

    def delete_directory(self, directory: str) -> None:
        with suppress(FileNotFoundError):
            shutil.rmtree(self.get_path(directory))

    def list_keys(self, directory: str, min_age_seconds: float) -> Iterator[str]:
        for parent_directory, _, file_names in os.walk(self.get_path(directory)):
            key_prefix = Path(parent_directory).relative_to(self.root_directory).as_posix()
            for file_name in file_names:
                if _is_older_than(Path(parent_directory, file_name), min_age_seconds):
                    yield f"{key_prefix}/{file_name}"

    def list_subdirectories(self, directory: str, min_age_seconds: float) -> list[str]:
        return [
            f"{directory}/{path.name}"
            for path in self.get_path(directory).glob("*/")
            if _is_older_than(path, min_age_seconds)
        ]


def _is_older_than(path: Path, age_seconds: float) -> bool:
    try:
        return time.time() - path.stat().st_mtime > age_seconds
    except FileNotFoundError:  # Another process deleted it during the scan.
        return False


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
