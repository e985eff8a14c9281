"""Forty fictional projects in Kota Semarang.

Each one's history is replayed through the server's own services at past dates, so that its
status, alerts and public changes are the ones that real use would produce.
"""

import csv
from dataclasses import replace
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from pathlib import Path

from pydantic import BaseModel

from dev.seed.context import SeedContext
from dev.seed.curves import (
    ActualPoint,
    build_completed_history,
    build_ongoing_history,
    build_s_curve,
)
from dev.seed.notes import get_progress_note
from tilik.accounts.models import Profile
from tilik.progress.schemas import ProgressUpdateCreate
from tilik.progress.service import record_progress
from tilik.projects.models import Project, ProjectCategory
from tilik.projects.schemas import ProjectCreate, ProjectUpdate, SchedulePointInput
from tilik.projects.service import create_project, update_project
from tilik.projects.status import refresh_status
from tilik.transaction import Transaction

SCENARIOS_PATH = Path(__file__).with_name("projects.csv")
FUNDING_SOURCES = ("APBD", "APBD", "DAK Fisik", "Bantuan Keuangan Provinsi")
UPDATE_INTERVAL_DAYS = 14
EXTENSION_DAYS = 21


class Scenario(BaseModel):
    """A row of projects.csv. Days count from the project's start date."""

    name: str
    category: ProjectCategory
    lat: float
    lng: float
    address: str
    contractor: str
    contract_value: int
    duration_days: int
    elapsed_days: int
    deviation: Decimal
    completion_day: int | None = None
    problem_note: str | None = None
    extension_reason: str | None = None
    published: bool


def seed_projects(context: SeedContext) -> None:
    with SCENARIOS_PATH.open(encoding="utf-8", newline="") as file:
        rows = [{key: value for key, value in row.items() if value} for row in csv.DictReader(file)]
    for index, row in enumerate(rows):
        supervisor = context.supervisors[index % len(context.supervisors)]
        context.projects.append(_replay_project(context, Scenario.model_validate(row), supervisor))


def _replay_project(context: SeedContext, scenario: Scenario, supervisor: Profile) -> Project:
    admin = context.admins[0]
    start_date = context.today - timedelta(scenario.elapsed_days)
    end_date = start_date + timedelta(scenario.duration_days)
    first_end_date = end_date - timedelta(EXTENSION_DAYS if scenario.extension_reason else 0)
    project = create_project(
        _backdate(context, min(start_date, context.today) - timedelta(7)),
        _build_project_body(context, scenario, start_date, first_end_date, supervisor),
        admin,
    )
    context.session.flush()

    if scenario.extension_reason:
        extension = ProjectUpdate(
            end_date=end_date,
            schedule=_build_schedule_input(start_date, end_date),
            change_reason=scenario.extension_reason,
        )
        update_project(_backdate(context, start_date + timedelta(20)), project, extension, admin)

    for point in _build_history(context, scenario, project):
        note = get_progress_note(scenario.category, float(point.actual_pct))
        update = ProgressUpdateCreate(actual_pct=point.actual_pct, note=note)
        record_progress(_backdate(context, point.date), project, update, supervisor)

    if project.last_update_date:
        # Payments are made in whole tenths of the contract, behind the physical progress.
        payment = ProjectUpdate(
            disbursed=project.contract_value * int(project.actual_pct / 10) // 10,
            problem_flag=scenario.problem_note is not None,
            problem_note=scenario.problem_note,
        )
        update_project(_backdate(context, project.last_update_date), project, payment, admin)
    refresh_status(context.transaction, project)
    return project


def _build_project_body(
    context: SeedContext, scenario: Scenario, start_date: date, end_date: date, supervisor: Profile
) -> ProjectCreate:
    funding_source = context.random.choice(FUNDING_SOURCES)
    return ProjectCreate(
        name=scenario.name,
        description=(
            f"Paket pekerjaan di {scenario.address}, dibiayai {funding_source} "
            f"tahun anggaran {start_date.year}."
        ),
        category=scenario.category,
        contractor=scenario.contractor,
        contract_number=f"620/{context.random.randrange(100, 1000)}/SP/DPU/{start_date.year}",
        funding_source=funding_source,
        budget_year=start_date.year,
        lat=scenario.lat,
        lng=scenario.lng,
        address=scenario.address,
        start_date=start_date,
        end_date=end_date,
        schedule=_build_schedule_input(start_date, end_date),
        budget_ceiling=round(scenario.contract_value * 110 // 100, -8),
        contract_value=scenario.contract_value,
        supervisor_ids=[supervisor.id],
        published=scenario.published,
    )


def _build_schedule_input(start_date: date, end_date: date) -> list[SchedulePointInput]:
    return [SchedulePointInput(**point._asdict()) for point in build_s_curve(start_date, end_date)]


def _build_history(context: SeedContext, scenario: Scenario, project: Project) -> list[ActualPoint]:
    if scenario.completion_day:
        completion_date = project.start_date + timedelta(scenario.completion_day)
        return build_completed_history(project.start_date, completion_date, UPDATE_INTERVAL_DAYS)
    last_date = context.today - timedelta(context.random.randint(1, 5))
    return build_ongoing_history(
        project.schedule, context.today, scenario.deviation, last_date, UPDATE_INTERVAL_DAYS
    )


def _backdate(context: SeedContext, day: date) -> Transaction:
    """The seed's transaction as it would be during working hours on `day`."""
    local_time = time(context.random.randint(9, 16), context.random.randrange(60))
    now = datetime.combine(day, local_time, context.services.region.time_zone)
    return replace(context.transaction, now=now)
