from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, delete, select

from tilik.accounts.models import Profile, Role
from tilik.errors import InvalidFieldError
from tilik.projects.models import Assignment, Project
from tilik.transaction import Transaction


def assign_supervisors(project: Project, supervisor_ids: Collection[UUID]) -> None:
    """Make `supervisor_ids` the project's whole set of supervisors."""
    added_ids = set(supervisor_ids) - set(project.supervisor_ids)
    project.assignments = [
        *(item for item in project.assignments if item.supervisor_id in supervisor_ids),
        *(Assignment(project_id=project.id, supervisor_id=added_id) for added_id in added_ids),
    ]


def remove_supervisor_assignments(transaction: Transaction, supervisor_id: UUID) -> None:
    is_assigned = col(Assignment.supervisor_id) == supervisor_id
    for project_id in transaction.session.exec(select(Assignment.project_id).where(is_assigned)):
        transaction.mark_project_changed(project_id)
    transaction.session.exec(delete(Assignment).where(is_assigned))


def check_active_supervisors(transaction: Transaction, profile_ids: set[UUID]) -> None:
    if not profile_ids:
        return
    statement = select(Profile.id).where(
        col(Profile.id).in_(profile_ids), Profile.role == Role.SUPERVISOR, col(Profile.active)
    )
    if unknown_ids := profile_ids - set(transaction.session.exec(statement)):
        raise InvalidFieldError(
            "supervisor_ids",
            "unknown_supervisor",
            f"supervisor_ids holds {min(unknown_ids)}, which is not an active supervisor",
        )
