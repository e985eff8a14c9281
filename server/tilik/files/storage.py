from pathlib import Path
from typing import Protocol


class FileStorage(Protocol):
    root_directory: Path


class DiskFileStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory
