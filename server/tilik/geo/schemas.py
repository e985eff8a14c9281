import datetime as dt
from typing import Any, Literal

from pydantic import Field

from tilik.pagination import Page
from tilik.schemas import ResponseModel


class GeocodeResult(ResponseModel):
    address: str = Field(examples=["Sumurboto, Banyumanik"])
    village: str
    district: str
    lat: float
    lng: float


class GeocodeResultList(Page[GeocodeResult]):
    pass


class VillagePublic(GeocodeResult):
    is_located: bool = Field(description="False when lat and lng are only the district's centre.")


class VillageList(Page[VillagePublic]):
    pass


class RegionBounds(ResponseModel):
    south: float
    west: float
    north: float
    east: float


class RegionPublic(ResponseModel):
    code: str
    name: str
    time_zone: str = Field(examples=["Asia/Jakarta"])
    today: dt.date = Field(description="The date in time_zone, by the server's clock.")
    now: dt.datetime = Field(description="The server's clock, with the offset of time_zone.")
    bounds: RegionBounds
    districts: list[str]
    emergency_number: str
    map_style_url: str | None = Field(description="A MapLibre style to replace the base map.")


BaseMapLayer = Literal[
    "land",
    "territory",
    "neighbour_border",
    "village_border",
    "district_border",
    "village_label",
    "district_label",
]


class BaseMapProperties(ResponseModel):
    layer: BaseMapLayer
    name: str | None


class BaseMapFeature(ResponseModel):
    type: Literal["Feature"] = "Feature"
    properties: BaseMapProperties
    geometry: dict[str, Any]


class BaseMap(ResponseModel):
    """A GeoJSON feature collection."""

    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[BaseMapFeature]
