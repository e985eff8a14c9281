"""Stores a project's status, and announces its transitions."""

from tilik.alerts.service import create_late_alerts
from tilik.follows.service import notify_followers
from tilik.projects.models import Project
from tilik.projects.rules import ProjectStatus, evaluate_status
from tilik.transaction import Transaction


def refresh_status(transaction: Transaction, project: Project, send_push: bool = True) -> None:
    """End every write to `project` with this call.

    The caller holds the project's row lock, so each transition is seen by exactly one
    transaction, and its alerts commit together with the new status.
    """
    evaluation = evaluate_status(
        project.schedule, project.actual_pct, project.problem_flag, transaction.today
    )
    previous_status, project.status = project.status, evaluation.status
    project.completed_on_target = None
    if project.status == ProjectStatus.COMPLETED and project.last_update_date:
        project.completed_on_target = project.last_update_date <= project.end_date
    transaction.mark_project_changed(project.id)

    if project.status == previous_status:
        return
    if project.status == ProjectStatus.LATE:
        create_late_alerts(transaction, project, evaluation.planned_pct, send_push)
    if project.published:
        notify_followers(transaction, project)
