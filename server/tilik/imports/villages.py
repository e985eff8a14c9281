"""Locates a row by its village name."""

import re
from collections import defaultdict

from tilik.geo.region import Region, Village
from tilik.geo.search import normalize_name
from tilik.imports.parsing.cells import CellError


class VillageIndex:
    """Exact matches only: a similar name is often another village."""

    def __init__(self, region: Region) -> None:
        self._villages: dict[str, list[Village]] = defaultdict(list)
        for village in region.villages:
            self._villages[normalize_name(village.name)].append(village)
            self._villages[normalize_name(f"{village.name} {village.district}")].append(village)

    def find_village(self, name: str, district: str | None) -> Village:
        """Return the one village called `name`, which may be followed by its district."""
        villages = self._villages.get(normalize_name(name), [])
        if district:
            key = normalize_name(district)
            villages = [village for village in villages if normalize_name(village.district) == key]
        if len(villages) != 1:
            raise CellError("ambiguous_village" if villages else "unknown_village")
        return villages[0]


def extract_village_name(address: str) -> str | None:
    """Return "Sekayu" from "Jl. Pemuda, Kel. Sekayu, Kec. Semarang Tengah"."""
    match = re.search(r"\b(?:kelurahan|kel|desa|ds)\b\.? ?([^,]+)", address, re.IGNORECASE)
    return match[1] if match else None
