from datetime import datetime
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, field_validator

from tilik.pagination import Page
from tilik.reports.models import (
    MAX_ADDRESS_LENGTH,
    MAX_DESCRIPTION_LENGTH,
    MAX_NOTE_LENGTH,
    ReportCategory,
    ReportStatus,
)
from tilik.schemas import Latitude, Longitude, RequestModel, ResponseModel, Timestamp

MAX_PHOTO_COUNT = 4


class ReportCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    category: ReportCategory
    description: Annotated[str, Field(min_length=10, max_length=MAX_DESCRIPTION_LENGTH)]
    lat: Latitude
    lng: Longitude
    address: Annotated[str, Field(max_length=MAX_ADDRESS_LENGTH)] | None = None
    photo_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_PHOTO_COUNT)]
    duplicate_of_id: UUID | None = Field(
        default=None,
        description="Ignored unless it is an open report of the same category within 100 m.",
    )
    recorded_at: Timestamp | None = Field(default=None, description="Capped at receipt.")

    @field_validator("photo_ids")
    @classmethod
    def remove_repeated_ids(cls, photo_ids: list[UUID]) -> list[UUID]:
        return list(dict.fromkeys(photo_ids))


class ReportUpdate(RequestModel):
    status: ReportStatus
    staff_note: Annotated[str, Field(max_length=MAX_NOTE_LENGTH)] | None = None


class ReportPhotoCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)


class ReportPhotoPublic(ResponseModel):
    id: UUID


class ReportSummary(ResponseModel):
    id: UUID
    ticket_number: int
    author_id: UUID | None
    category: ReportCategory
    description: str
    lat: float
    lng: float
    address: str | None
    district: str
    photo_paths: list[str] = Field(description="Signed URLs that expire.")
    thumb_paths: list[str]
    status: ReportStatus
    staff_note: str | None
    duplicate_of_id: UUID | None
    affected_count: int | None = Field(description="Null for citizens and on a linked report.")
    unread: bool = Field(description="The author has not seen the latest status change.")
    recorded_at: datetime
    created_at: datetime
    updated_at: datetime


class TimelineEntry(ResponseModel):
    status: ReportStatus
    note: str | None
    author_name: str | None = Field(description="Null for all but staff.")
    created_at: datetime


class ReportDetail(ReportSummary):
    author_name: str | None = Field(description="Null once the account is deleted.")
    timeline: list[TimelineEntry] = Field(description="Oldest first.")
    linked_reports: list[ReportSummary] = Field(
        description="The first 100 other reports of the group, primary first. Empty for citizens."
    )


class ReportPage(Page[ReportSummary]):
    unread_count: int = Field(description="The caller's own unread reports.")


class NearbyReport(ResponseModel):
    id: UUID
    status: ReportStatus
    age_days: int
    distance_m: int = Field(description="Rounded to 50 m.")


class NearbyReportList(Page[NearbyReport]):
    pass


class TriageSort(StrEnum):
    NEWEST = "newest"
    OLDEST = "oldest"
    AFFECTED = "affected"


class TriageFilters(RequestModel):
    q: Annotated[str, Field(max_length=200)] = ""
    status: ReportStatus | Literal["open"] | None = None
    category: ReportCategory | None = None
    district: Annotated[str, Field(max_length=100)] | None = None
    sort: TriageSort = TriageSort.NEWEST


class TriageRequest(TriageFilters):
    cursor: Annotated[str, Field(pattern=r"^[0-9]{1,9}_[0-9]{1,9}$")] | None = None
    limit: Annotated[int, Field(ge=1, le=100)] = 30


class TriagePage(Page[ReportSummary]):
    pass


class ReportPin(ResponseModel):
    id: UUID
    ticket_number: int
    category: ReportCategory
    status: ReportStatus
    lat: float
    lng: float


class TriageMap(ResponseModel):
    items: list[ReportPin]
    is_truncated: bool = Field(description="More reports match than the map holds.")
