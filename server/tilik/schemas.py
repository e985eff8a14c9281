"""Base classes and value types of request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, PlainSerializer, WithJsonSchema

MAX_RUPIAH = 10**15
MIN_YEAR = 1990
MAX_YEAR = 2100


class RequestModel(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True, allow_inf_nan=False)


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        from_attributes=True, json_schema_serialization_defaults_required=True
    )


_SERIALIZE_AS_NUMBER = PlainSerializer(float, return_type=float, when_used="json")

DecimalNumber = Annotated[Decimal, _SERIALIZE_AS_NUMBER]
Percent = Annotated[
    Decimal,
    Field(ge=0, le=100, decimal_places=2),
    _SERIALIZE_AS_NUMBER,
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": 100}),
]
Rupiah = Annotated[int, Field(ge=0, le=MAX_RUPIAH, strict=True)]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Year = Annotated[int, Field(ge=MIN_YEAR, le=MAX_YEAR)]
CalendarDate = Annotated[
    date,
    Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31)),
    WithJsonSchema({"type": "string", "format": "date"}),
]
# A phone with a flat battery can report 1970, which must not make its record unsendable.
Timestamp = Annotated[
    AwareDatetime,
    Field(ge=datetime(1969, 1, 1, tzinfo=UTC), le=datetime(MAX_YEAR, 12, 31, tzinfo=UTC)),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
