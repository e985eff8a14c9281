from functools import lru_cache
from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from tilik.cached_response import CachedResponse
from tilik.dependencies import ServicesDep
from tilik.errors import ApiError
from tilik.geo.base_map import build_base_map
from tilik.geo.region import MAX_DISTANCE_OUTSIDE_KM, Region, Village
from tilik.geo.schemas import (
    BaseMap,
    GeocodeResult,
    GeocodeResultList,
    RegionBounds,
    RegionPublic,
    VillageList,
    VillagePublic,
)
from tilik.schemas import Latitude, Longitude

router = APIRouter(prefix="/geo", tags=["geo"])


@router.get("/region")
async def get_region(services: ServicesDep, response: Response) -> RegionPublic:
    region = services.region
    now = services.clock.now().astimezone(region.time_zone).replace(microsecond=0)
    response.headers["Cache-Control"] = "no-store"
    return RegionPublic(
        code=region.code,
        name=region.name,
        time_zone=region.time_zone.key,
        today=now.date(),
        now=now,
        bounds=RegionBounds.model_validate(region.bounds),
        districts=region.districts,
        emergency_number=services.settings.emergency_number,
        map_style_url=services.settings.map_style_url,
    )


@router.get("/search")
async def search_addresses(
    services: ServicesDep,
    q: Annotated[str, Query(max_length=200)],
    limit: Annotated[int, Query(ge=1, le=50)] = 20,
) -> GeocodeResultList:
    """Villages whose name or district matches `q`, best match first."""
    villages = services.region.search_villages(q, limit)
    return GeocodeResultList(items=[_create_geocode_result(village) for village in villages])


@router.get("/reverse")
async def reverse_geocode(services: ServicesDep, lat: Latitude, lng: Longitude) -> GeocodeResult:
    """The nearest village and its own point. 404 for a point far outside the region."""
    distance_km = services.region.calculate_distance_outside_km(lat, lng)
    if distance_km > MAX_DISTANCE_OUTSIDE_KM:
        raise ApiError(
            404,
            "outside_region",
            f"lat ({lat}), lng ({lng}) is {distance_km:.1f} km outside the region; "
            f"the limit is {MAX_DISTANCE_OUTSIDE_KM} km",
        )
    return _create_geocode_result(services.region.find_nearest_village(lat, lng))


@router.get("/villages", response_model=VillageList)
def list_villages(request: Request, services: ServicesDep) -> Response:
    """Every village, which the app caches to find a location without a connection."""
    return _serialize_villages(services.region).create_response(request)


@router.get("/base-map", response_model=BaseMap)
def get_base_map(request: Request, services: ServicesDep) -> Response:
    return _serialize_base_map(services.region).create_response(request)


def _create_geocode_result(village: Village) -> GeocodeResult:
    return GeocodeResult(
        address=f"{village.name}, {village.district}",
        village=village.name,
        district=village.district,
        lat=village.lat,
        lng=village.lng,
    )


@lru_cache(maxsize=1)
def _serialize_villages(region: Region) -> CachedResponse:
    items = [
        VillagePublic(**_create_geocode_result(village).model_dump(), is_located=village.is_located)
        for village in region.villages
    ]
    return CachedResponse.from_json(VillageList(items=items).model_dump_json().encode())


@lru_cache(maxsize=1)
def _serialize_base_map(region: Region) -> CachedResponse:
    return CachedResponse.from_json(build_base_map(region).model_dump_json().encode())
