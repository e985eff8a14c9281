"""Who may see and change a project. Every route finds its project through this module."""

from uuid import UUID

from tilik.accounts.models import Profile
from tilik.errors import ForbiddenError, NotFoundError
from tilik.projects.models import Project
from tilik.transaction import Transaction


def get_visible_project(
    transaction: Transaction, project_id: UUID, viewer: Profile | None
) -> Project:
    return _check_visible(transaction.session.get(Project, project_id), project_id, viewer)


def lock_project(transaction: Transaction, project_id: UUID, viewer: Profile) -> Project:
    """Take the row lock that every write to a project or its children starts with."""
    project = transaction.session.get(
        Project, project_id, with_for_update=True, populate_existing=True
    )
    return _check_visible(project, project_id, viewer)


def check_can_record(project: Project, profile: Profile) -> None:
    if not (profile.is_admin or profile.id in project.supervisor_ids):
        raise ForbiddenError(
            f"profile {profile.id} is not assigned to project {project.id}", "not_assigned"
        )


def _check_visible(project: Project | None, project_id: UUID, viewer: Profile | None) -> Project:
    if project is None or not (project.published or (viewer and viewer.is_staff)):
        raise NotFoundError("project", project_id)
    return project
