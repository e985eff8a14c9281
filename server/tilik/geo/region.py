"""The regency or city that a server covers."""

import math
import statistics
from collections.abc import Sequence
from dataclasses import dataclass
from functools import lru_cache
from itertools import repeat
from typing import NamedTuple
from zoneinfo import ZoneInfo

from tilik.geo.archive import read_districts, read_region_index
from tilik.geo.search import normalize_name, search_names

DEFAULT_REGION_CODE = "33.74"
EARTH_RADIUS_KM = 6371.0
# A point further than this outside the bounds is not the department's concern.
MAX_DISTANCE_OUTSIDE_KM = 10


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float


@dataclass(frozen=True, slots=True)
class Village:
    name: str
    district: str
    lat: float
    lng: float
    # False when the source has no usable point; lat and lng are then the district's centre.
    is_located: bool = True


class Region:
    def __init__(
        self, code: str, name: str, time_zone: ZoneInfo, bounds: Bounds, villages: Sequence[Village]
    ) -> None:
        self.code = code
        self.name = name
        self.time_zone = time_zone
        self.bounds = bounds
        self.villages = tuple(villages)
        self.districts = sorted({village.district for village in villages})
        self._located_villages = [village for village in villages if village.is_located]
        self._points = [(village.lat, village.lng) for village in self._located_villages]
        self._names = [(normalize_name(v.name), normalize_name(v.district)) for v in villages]

    def find_nearest_village(self, lat: float, lng: float) -> Village:
        # Within 11 degrees of the equator, degrees are square to within 2%.
        distances = list(map(math.dist, repeat((lat, lng)), self._points))
        return self._located_villages[distances.index(min(distances))]

    def search_villages(self, query: str, limit: int) -> list[Village]:
        """Return up to limit villages whose name or district matches query, best first."""
        return [self.villages[index] for index in search_names(query, self._names, limit)]

    def calculate_distance_outside_km(self, lat: float, lng: float) -> float:
        """Return the great-circle distance from the point to bounds; 0 inside them."""
        edge_lat = min(max(lat, self.bounds.south), self.bounds.north)
        edge_lng = min(max(lng, self.bounds.west), self.bounds.east)
        haversine = (
            math.sin(math.radians(lat - edge_lat) / 2) ** 2
            + math.cos(math.radians(lat))
            * math.cos(math.radians(edge_lat))
            * math.sin(math.radians(lng - edge_lng) / 2) ** 2
        )
        return 2 * EARTH_RADIUS_KM * math.asin(min(1.0, math.sqrt(haversine)))


def load_villages(code: str) -> list[Village]:
    villages = []
    for district, rows in read_districts(code).items():
        points = [point for _, point in rows if point]
        centre = (
            round(statistics.median(lat for lat, _ in points), 5),
            round(statistics.median(lng for _, lng in points), 5),
        )
        villages += [
            Village(name, district, *(point or centre), is_located=point is not None)
            for name, point in rows
        ]
    return villages


@lru_cache(maxsize=4)
def load_region(code: str = DEFAULT_REGION_CODE) -> Region:
    """Load a regency or city by its Ministry of Home Affairs code, such as "33.74"."""
    entry = read_region_index().get(code)
    if entry is None:
        raise ValueError(
            f"unknown region code {code!r}; expected a regency or city code such as "
            f"{DEFAULT_REGION_CODE!r}"
        )
    return Region(
        code=code,
        name=entry["name"],
        time_zone=ZoneInfo(entry["time_zone"]),
        bounds=Bounds(*entry["bounds"]),
        villages=load_villages(code),
    )
