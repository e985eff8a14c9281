import datetime as dt
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tilik.schemas import (
    CalendarDate,
    DecimalNumber,
    Percent,
    RequestModel,
    ResponseModel,
    Timestamp,
)


class ProgressUpdateCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    actual_pct: Percent
    note: Annotated[str, Field(max_length=2000)] = ""
    date: CalendarDate | None = Field(default=None, description="Defaults to today.")
    recorded_at: Timestamp | None = Field(default=None, description="Capped at receipt.")


class ProgressUpdatePublic(ResponseModel):
    id: UUID
    project_id: UUID
    date: dt.date
    actual_pct: DecimalNumber
    planned_pct: DecimalNumber = Field(description="By the current schedule, on `date`.")
    note: str
    created_at: dt.datetime
    author_name: str | None = Field(default=None, description="Null for all but staff.")
