"""Builds a project's detail response for one viewer."""

import datetime as dt
from dataclasses import asdict
from decimal import Decimal

from tilik.accounts.models import Profile
from tilik.accounts.service import get_display_names
from tilik.cameras.service import list_project_cameras
from tilik.history.service import find_original_schedule, list_public_changes
from tilik.media.service import get_cover_path, list_project_media
from tilik.progress.service import present_update
from tilik.projects.detail_schemas import ProjectDetail, ScheduleLag, SupervisorPublic
from tilik.projects.models import Project
from tilik.projects.rules import (
    calculate_financial_pct,
    evaluate_status,
    find_planned_date,
)
from tilik.transaction import Transaction


def build_project_detail(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> ProjectDetail:
    schedule = project.schedule
    evaluation = evaluate_status(
        schedule, project.actual_pct, project.problem_flag, transaction.today
    )
    updates = sorted(project.updates, key=lambda update: update.sort_key, reverse=True)
    changes = list_public_changes(transaction, project, viewer)

    is_staff = viewer is not None and viewer.is_staff
    supervisor_ids = project.supervisor_ids if is_staff else []
    author_ids = [update.author_id for update in updates]
    staff_names = get_display_names(transaction, author_ids + supervisor_ids) if is_staff else {}

    return ProjectDetail.model_validate(
        {
            **project.model_dump(),
            **asdict(evaluation),
            "cover_path": get_cover_path(transaction, project),
            "year": project.year,
            "today": transaction.today,
            "financial_pct": calculate_financial_pct(project.disbursed, project.contract_value),
            "lag": _calculate_lag(project, evaluation.deviation, transaction.today),
            "schedule": project.schedule_points,
            "original_schedule": find_original_schedule(project, changes),
            "updates": [
                present_update(item, schedule, staff_names.get(item.author_id)) for item in updates
            ],
            "changes": changes,
            "media": list_project_media(transaction, project, viewer),
            "cameras": list_project_cameras(transaction, project, viewer),
            "problem_note": project.problem_note if is_staff else None,
            "supervisor_ids": supervisor_ids,
            "supervisors": [
                SupervisorPublic(id=supervisor_id, display_name=staff_names.get(supervisor_id, ""))
                for supervisor_id in supervisor_ids
            ],
        }
    )


def _calculate_lag(project: Project, deviation: Decimal, today: dt.date) -> ScheduleLag | None:
    if deviation >= 0:
        return None
    planned_date = find_planned_date(project.schedule, project.actual_pct)
    return ScheduleLag(days=(today - planned_date).days, planned_date=planned_date)
