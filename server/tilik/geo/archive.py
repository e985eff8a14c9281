"""The bundled data files. Each is a ZIP of JSON members, so a process reads only what it needs."""

import json
import zipfile
from collections.abc import Iterable
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"
VILLAGE_ARCHIVE_PATH = DATA_DIRECTORY / "villages.zip"
LAND_ARCHIVE_PATH = DATA_DIRECTORY / "land.zip"
INDEX_MEMBER = "index.json"


def get_tile_member(south: int, west: int) -> str:
    return f"{south}_{west}.json"


def read_region_index() -> dict[str, Any]:
    """Return {region code: {name, time_zone, bounds}} for every regency and city."""
    with zipfile.ZipFile(VILLAGE_ARCHIVE_PATH) as archive:
        index: dict[str, Any] = json.loads(archive.read(INDEX_MEMBER))
    return index


def read_districts(code: str) -> dict[str, list[tuple[str, tuple[float, float] | None]]]:
    """Return {district name: [(village name, (lat, lng) or None)]} for one region code."""
    with zipfile.ZipFile(VILLAGE_ARCHIVE_PATH) as archive:
        districts: dict[str, Any] = json.loads(archive.read(f"{code}.json"))
    return districts


def read_land_tiles(corners: Iterable[tuple[int, int]]) -> list[bytes]:
    """Return the GeoJSON of the one-degree tiles at each (south, west). Open sea has no tile."""
    with zipfile.ZipFile(LAND_ARCHIVE_PATH) as archive:
        members = {get_tile_member(*corner) for corner in corners} & set(archive.namelist())
        return [archive.read(member) for member in sorted(members)]
