"""Stores a project's status, and announces its transitions."""

from collections.abc import Sequence

from tilik.alerts.service import create_late_alerts
from tilik.follows.service import notify_followers
from tilik.projects.models import Project
from tilik.projects.rules import ProjectStatus, evaluate_status
from tilik.transaction import Transaction


def refresh_status(transaction: Transaction, project: Project) -> None:
    """End every write to `project` with this call."""
    refresh_statuses(transaction, [project])


def refresh_statuses(
    transaction: Transaction, projects: Sequence[Project], send_late_pushes: bool = True
) -> list[Project]:
    """Store the status of each of `projects`, and return those that became late.

    The caller holds their row locks, so each transition is seen by exactly one transaction, and
    its alerts commit together with the new status.
    """
    # Not `transaction.today`: after waiting for a lock past midnight, it would undo the daily job.
    today = transaction.services.get_today()
    changed_projects, late_projects = [], []
    for project in projects:
        evaluation = evaluate_status(
            project.schedule, project.actual_pct, project.problem_flag, today
        )
        if evaluation.status != project.status:
            changed_projects.append(project)
            if evaluation.status == ProjectStatus.LATE:
                late_projects.append((project, evaluation.planned_pct))
        _store_status(project, evaluation.status)
        transaction.mark_project_changed(project.id)
    if late_projects:
        create_late_alerts(transaction, late_projects, send_late_pushes)
    notify_followers(transaction, changed_projects)
    return [project for project, _ in late_projects]


def _store_status(project: Project, status: ProjectStatus) -> None:
    project.status = status
    project.completed_on_target = None
    if status == ProjectStatus.COMPLETED and project.last_update_date:
        project.completed_on_target = project.last_update_date <= project.end_date
