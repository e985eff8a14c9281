"""Any number of generated projects, inserted in bulk for load tests."""

from datetime import UTC, date, datetime, time, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from sqlalchemy import insert

from dev.seed.context import SeedContext
from dev.seed.curves import (
    ActualPoint,
    build_completed_history,
    build_ongoing_history,
    build_s_curve,
)
from dev.seed.notes import get_progress_note
from tilik.projects.models import (
    Assignment,
    ProgressUpdate,
    Project,
    ProjectCategory,
    SchedulePoint,
)
from tilik.projects.rules import COMPLETE_PCT, ZERO_PCT, Schedule, evaluate_status
from tilik.revisions import invalidate_all_projects

Row = dict[str, Any]

WORK_TYPES = ("Pembangunan", "Peningkatan", "Rehabilitasi", "Pemeliharaan", "Perbaikan")
ASSET_NAMES = {
    ProjectCategory.ROAD: "Jalan",
    ProjectCategory.BRIDGE: "Jembatan",
    ProjectCategory.BUILDING: "Gedung",
    ProjectCategory.DRAINAGE: "Saluran",
    ProjectCategory.IRRIGATION: "Irigasi",
    ProjectCategory.OTHER: "Talud",
}
COMPANY_WORDS = (
    *("Abadi", "Agung", "Arta", "Bangun", "Bumi", "Cipta", "Graha", "Jaya", "Karya", "Kencana"),
    *("Lestari", "Makmur", "Mandiri", "Marga", "Mulia", "Persada", "Sentosa", "Tirta", "Utama"),
)
UPDATE_INTERVAL_DAYS = 28
VILLAGE_RADIUS_DEGREES = 0.005


def seed_generated_projects(context: SeedContext, project_count: int) -> None:
    projects: list[Row] = []
    schedule_points: list[Row] = []
    updates: list[Row] = []
    assignments: list[Row] = []
    for index in range(project_count):
        start_date = context.today - timedelta(context.random.randint(-30, 540))
        end_date = start_date + timedelta(context.random.randrange(90, 331, 30))
        schedule = build_s_curve(start_date, end_date)
        history = _generate_history(context, schedule)
        project = _generate_project(context, index, start_date, end_date)
        project |= _derive_progress_columns(project, schedule, history, context.today)
        supervisor = context.supervisors[index % len(context.supervisors)]

        projects.append(project)
        assignments.append({"project_id": project["id"], "supervisor_id": supervisor.id})
        schedule_points += [
            {"id": uuid4(), "project_id": project["id"], **point._asdict()} for point in schedule
        ]
        updates += [
            _build_update(project, point, sequence_number) | {"author_id": supervisor.id}
            for sequence_number, point in enumerate(history, start=1)
        ]

    for model, rows in (
        (Project, projects),
        (SchedulePoint, schedule_points),
        (ProgressUpdate, updates),
        (Assignment, assignments),
    ):
        if rows:
            context.session.connection().execute(insert(model), rows)
    invalidate_all_projects(context.session)


def _generate_history(context: SeedContext, schedule: Schedule) -> list[ActualPoint]:
    completion_date = schedule[-1].date + timedelta(context.random.randint(-20, 10))
    if completion_date < context.today and context.random.random() < 0.95:
        return build_completed_history(schedule[0].date, completion_date, UPDATE_INTERVAL_DAYS)
    deviation = Decimal(round(context.random.gauss(-2, 6) * 100)) / 100
    last_date = context.today - timedelta(context.random.randint(1, 20))
    return build_ongoing_history(
        schedule, context.today, deviation, last_date, UPDATE_INTERVAL_DAYS
    )


def _generate_project(context: SeedContext, index: int, start_date: date, end_date: date) -> Row:
    random = context.random
    village = random.choice(context.services.region.villages)
    category = random.choice(list(ProjectCategory))
    contract_value = random.randrange(150_000, 20_000_000) * 1000
    work_name = f"{random.choice(WORK_TYPES)} {ASSET_NAMES[category]} {village.name}"
    return {
        "id": uuid4(),
        "name": f"{work_name} Paket {index + 1}",
        "category": category,
        "contractor": " ".join([random.choice(("CV", "PT")), *random.sample(COMPANY_WORDS, 2)]),
        "contract_number": f"620/{index + 1}/SP/DPU/{start_date.year}",
        "funding_source": "APBD",
        "budget_year": start_date.year,
        "lat": village.lat + random.uniform(-VILLAGE_RADIUS_DEGREES, VILLAGE_RADIUS_DEGREES),
        "lng": village.lng + random.uniform(-VILLAGE_RADIUS_DEGREES, VILLAGE_RADIUS_DEGREES),
        "address": f"{village.name}, {village.district}",
        "district": village.district,
        "start_date": start_date,
        "end_date": end_date,
        "budget_ceiling": contract_value * 110 // 100,
        "contract_value": contract_value,
        "problem_flag": random.random() < 0.05,
        "published": True,
        "ever_published": True,
        "created_by": context.admins[0].id,
        "created_at": context.now,
        "updated_at": context.now,
    }


def _derive_progress_columns(
    project: Row, schedule: Schedule, history: list[ActualPoint], today: date
) -> Row:
    actual_pct = history[-1].actual_pct if history else ZERO_PCT
    is_completed = actual_pct == COMPLETE_PCT
    has_problem = project["problem_flag"] and not is_completed
    return {
        "actual_pct": actual_pct,
        "last_update_date": history[-1].date if history else None,
        "physical_note": get_progress_note(project["category"], float(actual_pct)),
        "disbursed": project["contract_value"] * int(actual_pct / 10) // 10,
        "problem_flag": has_problem,
        "status": evaluate_status(schedule, actual_pct, has_problem, today).status,
        "completed_on_target": history[-1].date <= project["end_date"] if is_completed else None,
    }


def _build_update(project: Row, point: ActualPoint, sequence_number: int) -> Row:
    recorded_at = datetime.combine(point.date, time(7), UTC)
    return {
        "id": uuid4(),
        "project_id": project["id"],
        **point._asdict(),
        "note": get_progress_note(project["category"], float(point.actual_pct)),
        "recorded_at": recorded_at,
        "created_at": recorded_at,
        "sequence_number": sequence_number,
    }
