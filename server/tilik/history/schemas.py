import datetime as dt
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tilik.pagination import Page
from tilik.projects.schemas import SchedulePointPublic
from tilik.schemas import ResponseModel


class ChangeRecord(ResponseModel):
    id: UUID
    date: dt.date = Field(description="In the region's time zone.")
    created_at: dt.datetime
    reason: str | None
    author_name: str | None = Field(description="Null for all but admins.")


class DateChange(ChangeRecord):
    kind: Literal["start_date", "end_date"]
    old_value: dt.date
    new_value: dt.date


class MoneyChange(ChangeRecord):
    kind: Literal["budget_ceiling", "contract_value", "disbursed"]
    old_value: int
    new_value: int


class ScheduleChange(ChangeRecord):
    kind: Literal["schedule"]
    old_value: list[SchedulePointPublic]
    new_value: list[SchedulePointPublic]


class ProjectEvent(ChangeRecord):
    kind: Literal["published", "unpublished", "deleted"]


ProjectChangePublic = Annotated[
    DateChange | MoneyChange | ScheduleChange, Field(discriminator="kind")
]


class AuditEntry(ResponseModel):
    project_id: UUID
    project_name: str
    project_exists: bool
    change: Annotated[
        DateChange | MoneyChange | ScheduleChange | ProjectEvent, Field(discriminator="kind")
    ]


class AuditPage(Page[AuditEntry]):
    pass
