import datetime as dt
from typing import Any, Literal

from pydantic import BaseModel, Field


class GeocodeResult(BaseModel):
    address: str = Field(examples=["Sumurboto, Banyumanik"])
    village: str
    district: str
    lat: float
    lng: float


class RegionBounds(BaseModel):
    south: float
    west: float
    north: float
    east: float


class RegionPublic(BaseModel):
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
    "land", "territory", "village_border", "district_border", "village_label", "district_label"
]


class BaseMapProperties(BaseModel):
    layer: BaseMapLayer
    name: str | None


class BaseMapFeature(BaseModel):
    type: Literal["Feature"] = "Feature"
    properties: BaseMapProperties
    geometry: dict[str, Any]


class BaseMap(BaseModel):
    """A GeoJSON feature collection."""

    type: Literal["FeatureCollection"] = "FeatureCollection"
    features: list[BaseMapFeature]
