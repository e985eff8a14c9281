import datetime as dt
from decimal import Decimal
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, Double, Index, Text
from sqlmodel import Field, Relationship, SQLModel

from tilik.columns import (
    PERCENT_TYPE,
    UtcDateTime,
    create_enum_type,
    create_id_field,
    create_reference_field,
)
from tilik.projects.rules import PlanPoint, ProjectStatus


class ProjectCategory(StrEnum):
    ROAD = "road"
    BRIDGE = "bridge"
    BUILDING = "building"
    DRAINAGE = "drainage"
    IRRIGATION = "irrigation"
    OTHER = "other"


class SchedulePoint(SQLModel, table=True):
    __tablename__ = "schedule_point"
    __table_args__ = (Index("ix_schedule_point_project", "project_id", "date", "planned_pct"),)

    id: UUID = create_id_field()
    project_id: UUID = create_reference_field("project.id", "CASCADE")
    date: dt.date
    planned_pct: Decimal = Field(sa_type=PERCENT_TYPE)


class ProgressUpdate(SQLModel, table=True):
    __tablename__ = "progress_update"

    id: UUID = create_id_field()
    project_id: UUID = create_reference_field("project.id", "CASCADE")
    author_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    date: dt.date
    actual_pct: Decimal = Field(sa_type=PERCENT_TYPE)
    note: str = Field(sa_type=Text)
    recorded_at: dt.datetime = Field(sa_type=UtcDateTime)
    # The order of receipt within the project, from 1.
    sequence_number: int
    created_at: dt.datetime = Field(sa_type=UtcDateTime)

    @property
    def sort_key(self) -> tuple[dt.date, dt.datetime, int]:
        """The update with the greatest key holds the project's current value."""
        return self.date, self.recorded_at, self.sequence_number


class Assignment(SQLModel, table=True):
    project_id: UUID = create_reference_field("project.id", "CASCADE", primary_key=True)
    supervisor_id: UUID = create_reference_field("profile.id", "CASCADE", primary_key=True)


def _create_child_relationship(order_by: str | None = None) -> Any:
    return Relationship(
        cascade_delete=True, passive_deletes=True, sa_relationship_kwargs={"order_by": order_by}
    )


class Project(SQLModel, table=True):
    id: UUID = create_id_field()
    name: str = Field(max_length=150)
    description: str | None = Field(default=None, sa_type=Text)
    category: ProjectCategory = Field(sa_type=create_enum_type(ProjectCategory))
    contractor: str = Field(default="", max_length=200)
    contract_number: str | None = Field(default=None, max_length=100)
    funding_source: str | None = Field(default=None, max_length=100)
    budget_year: int | None = None

    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
    address: str = Field(default="", max_length=300)
    district: str | None = Field(default=None, max_length=100)

    start_date: dt.date
    end_date: dt.date
    budget_ceiling: int = Field(sa_type=BigInteger)
    contract_value: int = Field(sa_type=BigInteger)
    disbursed: int = Field(default=0, sa_type=BigInteger)

    # The value and date of the current update.
    actual_pct: Decimal = Field(default=Decimal(0), sa_type=PERCENT_TYPE)
    last_update_date: dt.date | None = None
    physical_note: str = Field(default="", sa_type=Text)
    problem_flag: bool = False
    problem_note: str | None = Field(default=None, sa_type=Text)
    # The status at the last evaluation, kept to detect transitions. Reads evaluate it afresh.
    status: ProjectStatus = Field(
        default=ProjectStatus.ON_TRACK, sa_type=create_enum_type(ProjectStatus)
    )
    completed_on_target: bool | None = None
    # The URL path of the latest photo's thumbnail.
    cover_path: str | None = Field(default=None, max_length=200)

    published: bool = False
    ever_published: bool = False
    version: int = 1
    created_by: UUID | None = create_reference_field("profile.id", "SET NULL")
    created_at: dt.datetime = Field(sa_type=UtcDateTime)
    updated_at: dt.datetime = Field(sa_type=UtcDateTime)

    schedule_points: list[SchedulePoint] = _create_child_relationship("SchedulePoint.date")
    updates: list[ProgressUpdate] = _create_child_relationship()
    assignments: list[Assignment] = _create_child_relationship()

    @property
    def schedule(self) -> list[PlanPoint]:
        return [PlanPoint(point.date, point.planned_pct) for point in self.schedule_points]

    @property
    def supervisor_ids(self) -> list[UUID]:
        return [assignment.supervisor_id for assignment in self.assignments]

    @property
    def year(self) -> int:
        """The year that the project is listed and summed under."""
        return self.budget_year or self.start_date.year

    def find_actual_pct(self, date: dt.date) -> Decimal | None:
        """Return the progress that was current on `date`, or None before the first update."""
        updates = [update for update in self.updates if update.date <= date]
        return max(updates, key=lambda update: update.sort_key).actual_pct if updates else None
