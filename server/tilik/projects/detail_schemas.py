import datetime as dt
from uuid import UUID

from pydantic import Field

from tilik.cameras.schemas import CameraPublic
from tilik.history.schemas import ProjectChangePublic
from tilik.media.schemas import MediaPublic
from tilik.progress.schemas import ProgressUpdatePublic
from tilik.projects.schemas import ProjectSummary, SchedulePointPublic
from tilik.schemas import DecimalNumber, ResponseModel


class SupervisorPublic(ResponseModel):
    id: UUID
    display_name: str


class ScheduleLag(ResponseModel):
    days: int
    planned_date: dt.date = Field(description="The date for which today's actual_pct was planned.")


class ProjectDetail(ProjectSummary):
    description: str | None
    contract_number: str | None
    funding_source: str | None
    budget_year: int | None
    address: str
    start_date: dt.date
    budget_ceiling: int
    contract_value: int
    disbursed: int
    financial_pct: DecimalNumber | None
    physical_note: str
    ever_published: bool = Field(description="When true, some edits need a change_reason.")
    version: int
    updated_at: dt.datetime
    today: dt.date
    lag: ScheduleLag | None
    schedule: list[SchedulePointPublic]
    original_schedule: list[SchedulePointPublic] | None = Field(
        description="The first published plan, when the current one differs."
    )
    updates: list[ProgressUpdatePublic] = Field(description="The current update first.")
    changes: list[ProjectChangePublic] = Field(description="Newest first.")
    media: list[MediaPublic]
    cameras: list[CameraPublic]
    problem_note: str | None = Field(description="Null for all but staff.")
    supervisors: list[SupervisorPublic] = Field(description="Empty for all but staff.")
