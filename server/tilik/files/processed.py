from dataclasses import dataclass
from pathlib import Path


@dataclass(frozen=True)
class ProcessedFile:
    """A checked upload and its thumbnail, staged without metadata. Its size is as displayed."""

    path: Path
    thumbnail_path: Path
    width: int
    height: int
    duration_seconds: float | None = None
