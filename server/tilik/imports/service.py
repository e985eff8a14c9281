"""Applies an import through the project services."""

from collections.abc import Sequence
from uuid import UUID

from tilik.accounts.models import Profile
from tilik.accounts.service import list_admin_ids
from tilik.errors import ConflictError, InvalidFieldError
from tilik.imports.batches import load_projects, split_batches
from tilik.imports.models import ImportLock
from tilik.imports.plan import plan_import
from tilik.imports.preview import calculate_digest
from tilik.imports.reading.table import Table
from tilik.imports.row_plan import RowPlan
from tilik.imports.schemas import ImportOptions, ImportResult, RowAction
from tilik.progress.service import add_update
from tilik.projects.models import Project
from tilik.projects.service import add_project, apply_edit
from tilik.projects.status import refresh_statuses
from tilik.push.outbox import PushContent, PushText, enqueue_push
from tilik.transaction import Transaction


def confirm_import(
    transaction: Transaction, table: Table, options: ImportOptions, admin: Profile
) -> ImportResult:
    """Write every valid row. The file is planned again, so nothing is kept from the preview."""
    # A repeated request waits here, then finds the first one's projects and adds none twice.
    transaction.session.get(ImportLock, 1, with_for_update=True)
    plan = plan_import(transaction, table, options, for_update=True)
    if options.digest not in (None, calculate_digest(plan)):
        raise ConflictError("preview_outdated", "the projects changed after the preview")
    if plan.needs_change_reason and not options.change_reason:
        message = "change_reason is required to change a published project's dates or amounts"
        raise InvalidFieldError("change_reason", "required", message)

    result = ImportResult(
        created_ids=[],
        updated_ids=[],
        unchanged_count=len(plan.list_rows(RowAction.UNCHANGED)),
        refused_count=len(plan.list_rows(RowAction.REFUSE)),
    )
    # The supervisors of each project that became late.
    late_supervisor_ids: list[list[UUID]] = []
    for batch in split_batches(plan.rows):
        updated = _update_projects(transaction, batch, admin)
        created = _create_projects(transaction, batch, admin)
        late_projects = refresh_statuses(transaction, created + updated, send_late_pushes=False)
        # The session keeps an object in memory until it is flushed.
        transaction.session.flush()
        result.created_ids += [project.id for project in created]
        result.updated_ids += [project.id for project in updated]
        late_supervisor_ids += [project.supervisor_ids for project in late_projects]
    if result.created_ids or result.updated_ids:
        _enqueue_summary_push(transaction, result, late_supervisor_ids)
    return result


def _create_projects(
    transaction: Transaction, rows: Sequence[RowPlan], admin: Profile
) -> list[Project]:
    return [
        add_project(transaction, row.new_project, admin)
        for row in rows
        if row.action is RowAction.CREATE and row.new_project
    ]


def _update_projects(
    transaction: Transaction, rows: Sequence[RowPlan], admin: Profile
) -> list[Project]:
    rows_by_project = {row.project_id: row for row in rows if row.action is RowAction.UPDATE}
    projects = load_projects(transaction.session, rows_by_project)
    for project in projects:
        row = rows_by_project[project.id]
        if row.edit:
            apply_edit(transaction, project, row.edit, admin)
        if row.progress:
            add_update(transaction, project, row.progress, admin)
    return projects


def _enqueue_summary_push(
    transaction: Transaction, result: ImportResult, late_supervisor_ids: list[list[UUID]]
) -> None:
    """Send one push to everyone who would otherwise get one for each late project."""
    created_count, updated_count = len(result.created_ids), len(result.updated_ids)
    late_count = len(late_supervisor_ids)
    content = PushContent(
        url="/alerts" if late_count else "/projects",
        english=PushText(
            "Projects imported",
            f"{created_count} new, {updated_count} updated, {late_count} became late",
        ),
        indonesian=PushText(
            "Impor proyek selesai",
            f"{created_count} baru, {updated_count} diperbarui, {late_count} menjadi terlambat",
        ),
    )
    enqueue_push(transaction, set(list_admin_ids(transaction)).union(*late_supervisor_ids), content)
