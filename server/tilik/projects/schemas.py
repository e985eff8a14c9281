import datetime as dt
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field
from pydantic.json_schema import SkipJsonSchema

from tilik.pagination import Page
from tilik.projects.models import ProjectCategory
from tilik.projects.rules import ProjectStatus
from tilik.schemas import (
    CalendarDate,
    DecimalNumber,
    Latitude,
    Longitude,
    Percent,
    RequestModel,
    ResponseModel,
    Rupiah,
    Year,
)

MAX_SCHEDULE_POINTS = 400


class SchedulePointInput(RequestModel):
    date: CalendarDate
    planned_pct: Percent


ProjectName = Annotated[str, Field(min_length=3, max_length=150)]
Contractor = Annotated[str, Field(max_length=200)]
Address = Annotated[str, Field(max_length=300)]
ShortText = Annotated[str, Field(max_length=100)]
Note = Annotated[str, Field(max_length=2000)]
ScheduleInput = Annotated[list[SchedulePointInput], Field(max_length=MAX_SCHEDULE_POINTS)]
SupervisorIds = Annotated[list[UUID], Field(max_length=50)]


class OptionalProjectFields(RequestModel):
    description: Note | None = None
    contract_number: ShortText | None = None
    funding_source: ShortText | None = None
    budget_year: Year | None = None
    problem_note: Note | None = None
    schedule: ScheduleInput | None = Field(default=None, description="Null or empty is linear.")


class ProjectCreate(OptionalProjectFields):
    id: UUID = Field(default_factory=uuid4)
    name: ProjectName
    category: ProjectCategory
    contractor: Contractor = ""
    lat: Latitude
    lng: Longitude
    address: Address = ""
    start_date: CalendarDate
    end_date: CalendarDate
    budget_ceiling: Rupiah
    contract_value: Rupiah
    disbursed: Rupiah = 0
    physical_note: Note = ""
    problem_flag: bool = False
    published: bool = False
    supervisor_ids: SupervisorIds = []
    actual_pct: Percent | None = Field(default=None, description="Stored as the first update.")
    actual_date: CalendarDate | None = Field(default=None, description="Defaults to today.")


class ProjectUpdate(OptionalProjectFields):
    """An absent field keeps its value. Only the optional fields accept null."""

    name: ProjectName | SkipJsonSchema[None] = None
    category: ProjectCategory | SkipJsonSchema[None] = None
    contractor: Contractor | SkipJsonSchema[None] = None
    lat: Latitude | SkipJsonSchema[None] = None
    lng: Longitude | SkipJsonSchema[None] = None
    address: Address | SkipJsonSchema[None] = None
    start_date: CalendarDate | SkipJsonSchema[None] = None
    end_date: CalendarDate | SkipJsonSchema[None] = None
    budget_ceiling: Rupiah | SkipJsonSchema[None] = None
    contract_value: Rupiah | SkipJsonSchema[None] = None
    disbursed: Rupiah | SkipJsonSchema[None] = None
    physical_note: Note | SkipJsonSchema[None] = None
    problem_flag: bool | SkipJsonSchema[None] = None
    published: bool | SkipJsonSchema[None] = None
    supervisor_ids: SupervisorIds | SkipJsonSchema[None] = None
    version: int | None = Field(default=None, description="A stale version is a 409.")
    change_reason: Annotated[str, Field(max_length=500)] | None = None


class SchedulePointPublic(ResponseModel):
    date: dt.date
    planned_pct: DecimalNumber


class ProjectSummary(ResponseModel):
    id: UUID
    name: str
    category: ProjectCategory
    contractor: str
    district: str | None
    year: int
    lat: float
    lng: float
    end_date: dt.date
    status: ProjectStatus
    problem_flag: bool
    completed_on_target: bool | None
    actual_pct: DecimalNumber
    planned_pct: DecimalNumber
    deviation: DecimalNumber
    cover_path: str | None
    published: bool
    supervisor_ids: list[UUID] = Field(default=[], description="Empty for all but staff.")


class ProjectList(Page[ProjectSummary]):
    today: dt.date
