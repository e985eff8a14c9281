"""Applies an import, and publishes or assigns its projects, through the project services."""

from collections.abc import Sequence
from uuid import UUID

from tilik.accounts.models import Profile
from tilik.accounts.service import list_admin_ids
from tilik.errors import ConflictError, InvalidFieldError
from tilik.imports.plan import load_projects, plan_import
from tilik.imports.preview import calculate_digest
from tilik.imports.reading.table import Table
from tilik.imports.row_plan import RowPlan
from tilik.imports.schemas import ImportOptions, ImportResult, RowAction
from tilik.jobs.models import DailyRun
from tilik.progress.service import add_update
from tilik.projects.models import Project
from tilik.projects.rules import ProjectStatus
from tilik.projects.schemas import ProjectUpdate
from tilik.projects.service import apply_edit, create_project, update_project
from tilik.projects.status import refresh_status
from tilik.push.outbox import PushContent, PushText, enqueue_push
from tilik.transaction import Transaction


def confirm_import(
    transaction: Transaction, table: Table, options: ImportOptions, admin: Profile
) -> ImportResult:
    """Write every valid row. The file is planned again, so nothing is kept from the preview."""
    # The daily job's row serializes bulk writes, so a repeated request finds the projects of
    # the first and does not add them twice.
    transaction.session.get(DailyRun, 1, with_for_update=True)
    plan = plan_import(transaction, table, options, for_update=True)
    if options.digest not in (None, calculate_digest(plan)):
        raise ConflictError("preview_outdated", "the projects changed after the preview")
    if plan.needs_change_reason and not options.change_reason:
        message = "change_reason is required to change a published project's dates or amounts"
        raise InvalidFieldError("change_reason", "required", message)

    updated_rows = plan.list_rows(RowAction.UPDATE)
    already_late_ids = {
        row.project.id
        for row in updated_rows
        if row.project and row.project.status is ProjectStatus.LATE
    }
    # One flush at the commit sends each table's rows as a batch.
    with transaction.session.no_autoflush:
        created = [
            create_project(transaction, row.new_project, admin, send_push=False)
            for row in plan.list_rows(RowAction.CREATE)
            if row.new_project
        ]
        updated = [
            _apply_changes(transaction, row, row.project, admin)
            for row in updated_rows
            if row.project
        ]
    newly_late = [
        project
        for project in (*created, *updated)
        if project.status is ProjectStatus.LATE and project.id not in already_late_ids
    ]
    if created or updated:
        _enqueue_summary_push(transaction, len(created), len(updated), newly_late)
    return ImportResult(
        created_ids=[project.id for project in created],
        updated_ids=[project.id for project in updated],
        unchanged_count=len(plan.list_rows(RowAction.UNCHANGED)),
        refused_count=len(plan.list_rows(RowAction.REFUSE)),
    )


def publish_projects(transaction: Transaction, project_ids: Sequence[UUID], admin: Profile) -> int:
    projects = _lock_projects(transaction, project_ids)
    with transaction.session.no_autoflush:
        for project in projects:
            update_project(transaction, project, ProjectUpdate(published=True), admin)
    return len(projects)


def add_supervisors(
    transaction: Transaction,
    project_ids: Sequence[UUID],
    supervisor_ids: Sequence[UUID],
    admin: Profile,
) -> int:
    projects = _lock_projects(transaction, project_ids)
    with transaction.session.no_autoflush:
        for project in projects:
            all_ids = list(dict.fromkeys([*project.supervisor_ids, *supervisor_ids]))
            # The sum of two valid lists may pass the limit of one request body.
            body = ProjectUpdate.model_construct(supervisor_ids=all_ids)
            update_project(transaction, project, body, admin)
    return len(projects)


def _lock_projects(transaction: Transaction, project_ids: Sequence[UUID]) -> list[Project]:
    projects = load_projects(transaction.session, project_ids, for_update=True)
    return list(projects.values())


def _apply_changes(
    transaction: Transaction, row: RowPlan, project: Project, admin: Profile
) -> Project:
    if row.edit:
        apply_edit(transaction, project, row.edit, admin)
    if row.progress:
        add_update(transaction, project, row.progress, admin)
    refresh_status(transaction, project, send_push=False)
    return project


def _enqueue_summary_push(
    transaction: Transaction, created_count: int, updated_count: int, newly_late: list[Project]
) -> None:
    """Send one push to everyone who would otherwise get one for each late project."""
    supervisor_ids = {item for project in newly_late for item in project.supervisor_ids}
    late_count = len(newly_late)
    content = PushContent(
        url="/alerts" if newly_late else "/projects",
        english=PushText(
            "Projects imported",
            f"{created_count} new, {updated_count} updated, {late_count} became late",
        ),
        indonesian=PushText(
            "Impor proyek selesai",
            f"{created_count} baru, {updated_count} diperbarui, {late_count} menjadi terlambat",
        ),
    )
    enqueue_push(transaction, {*list_admin_ids(transaction), *supervisor_ids}, content)
