"""Reads many projects at once, each evaluated for today, without building ORM objects."""

import datetime as dt
from collections import defaultdict
from collections.abc import Collection
from dataclasses import dataclass, fields
from decimal import Decimal
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Result, select
from sqlmodel import col

from tilik.projects.models import Assignment, Project, ProjectCategory, SchedulePoint
from tilik.projects.rules import PlanPoint, ProjectStatus, evaluate_status
from tilik.transaction import Transaction


@dataclass(frozen=True, slots=True)
class StoredColumns:
    id: UUID
    name: str
    description: str | None
    category: ProjectCategory
    contractor: str
    contract_number: str | None
    funding_source: str | None
    budget_year: int | None
    lat: float
    lng: float
    address: str
    district: str | None
    start_date: dt.date
    end_date: dt.date
    budget_ceiling: int
    contract_value: int
    disbursed: int
    actual_pct: Decimal
    last_update_date: dt.date | None
    problem_flag: bool
    completed_on_target: bool | None
    cover_path: str | None
    published: bool
    updated_at: dt.datetime


@dataclass(frozen=True, slots=True)
class ProjectSnapshot(StoredColumns):
    stored_status: ProjectStatus
    status: ProjectStatus
    planned_pct: Decimal
    deviation: Decimal
    schedule: list[PlanPoint]
    supervisor_ids: list[UUID]

    @property
    def year(self) -> int:
        return self.budget_year or self.start_date.year


def load_snapshots(
    transaction: Transaction, project_ids: Collection[UUID] | None = None
) -> list[ProjectSnapshot]:
    """Load `project_ids`, or every project, published or not, in three queries."""

    def fetch_rows(id_column: Any, *columns: Any) -> Result[*tuple[Any, ...]]:
        statement = select(id_column, *columns)
        if project_ids is not None:
            statement = statement.where(id_column.in_(project_ids))
        return transaction.session.connection().execute(statement.execution_options(yield_per=1000))

    stored_columns = [getattr(Project, field.name) for field in fields(StoredColumns)]
    project_rows = fetch_rows(*stored_columns, col(Project.status).label("stored_status")).all()
    # Schedules repeat the same dates and values, and a worker keeps them all in memory.
    share_value = cache(lambda value: value)
    schedules: dict[UUID, list[PlanPoint]] = defaultdict(list)
    for project_id, date, planned_pct in fetch_rows(
        col(SchedulePoint.project_id), SchedulePoint.date, SchedulePoint.planned_pct
    ):
        schedules[project_id].append(PlanPoint(share_value(date), share_value(planned_pct)))
    supervisor_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for project_id, supervisor_id in fetch_rows(
        col(Assignment.project_id), Assignment.supervisor_id
    ):
        supervisor_ids[project_id].append(supervisor_id)

    today = transaction.today
    snapshots = []
    for row in project_rows:
        schedule = sorted(schedules[row.id])
        if not schedule:  # The project was deleted between the queries.
            continue
        evaluation = evaluate_status(schedule, row.actual_pct, row.problem_flag, today)
        snapshots.append(
            ProjectSnapshot(
                **row._asdict(),
                status=evaluation.status,
                planned_pct=evaluation.planned_pct,
                deviation=evaluation.deviation,
                schedule=schedule,
                supervisor_ids=supervisor_ids[row.id],
            )
        )
    return snapshots
