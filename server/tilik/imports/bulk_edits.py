"""Publishes or assigns many projects at once, through the project services."""

from collections.abc import Callable, Sequence
from uuid import UUID

from tilik.accounts.models import Profile
from tilik.imports.batches import load_projects, lock_projects, split_batches
from tilik.projects.assignments import check_active_supervisors
from tilik.projects.models import Project
from tilik.projects.schemas import ProjectUpdate
from tilik.projects.service import apply_edit, validate_edit
from tilik.projects.status import refresh_statuses
from tilik.transaction import Transaction


def publish_projects(transaction: Transaction, project_ids: Sequence[UUID], admin: Profile) -> int:
    return _edit_projects(transaction, project_ids, lambda _: ProjectUpdate(published=True), admin)


def add_supervisors(
    transaction: Transaction,
    project_ids: Sequence[UUID],
    supervisor_ids: Sequence[UUID],
    admin: Profile,
) -> int:
    check_active_supervisors(transaction, set(supervisor_ids))

    def create_body(project: Project) -> ProjectUpdate:
        all_ids = list(dict.fromkeys([*project.supervisor_ids, *supervisor_ids]))
        # The sum of two valid lists may pass the limit of one request body.
        return ProjectUpdate.model_construct(supervisor_ids=all_ids)

    return _edit_projects(transaction, project_ids, create_body, admin)


def _edit_projects(
    transaction: Transaction,
    project_ids: Sequence[UUID],
    create_body: Callable[[Project], ProjectUpdate],
    admin: Profile,
) -> int:
    """Return how many of `project_ids` exist."""
    existing_ids = lock_projects(transaction.session, project_ids)
    for batch in split_batches(existing_ids):
        projects = load_projects(transaction.session, batch)
        for project in projects:
            apply_edit(transaction, project, validate_edit(project, create_body(project)), admin)
        refresh_statuses(transaction, projects)
    return len(existing_ids)
