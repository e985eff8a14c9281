"""The public change history of published projects, and the admins' audit log."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from pydantic_core import to_jsonable_python
from sqlmodel import col, select

from tilik.accounts.models import Profile
from tilik.accounts.service import get_display_names
from tilik.history.models import ChangeKind, ProjectChange
from tilik.history.schemas import AuditPage, ProjectChangePublic, ScheduleChange
from tilik.pagination import PageRequest, fetch_page
from tilik.projects.models import Project
from tilik.projects.schemas import SchedulePointPublic
from tilik.transaction import Transaction

REASON_REQUIRED_FIELDS = {"start_date", "end_date", "schedule", "budget_ceiling", "contract_value"}
PUBLIC_FIELDS = REASON_REQUIRED_FIELDS | {"disbursed"}

_public_changes_adapter = TypeAdapter(list[ProjectChangePublic])


def record_changes(
    transaction: Transaction,
    project: Project,
    changed_values: Mapping[str, Any],
    reason: str | None,
    author: Profile,
) -> None:
    """Record `changed_values`, before they are written to `project`."""
    if project.ever_published:
        for field in PUBLIC_FIELDS & changed_values.keys():
            change = record_event(transaction, project, ChangeKind(field), author)
            change.old_value = _convert_to_json(getattr(project, field))
            change.new_value = _convert_to_json(changed_values[field])
            change.reason = reason
    if "published" in changed_values:
        kind = ChangeKind.PUBLISHED if changed_values["published"] else ChangeKind.UNPUBLISHED
        record_event(transaction, project, kind, author)


def record_event(
    transaction: Transaction, project: Project, kind: ChangeKind, author: Profile
) -> ProjectChange:
    change = ProjectChange(
        project_id=project.id,
        project_name=project.name,
        kind=kind,
        author_id=author.id,
        created_at=transaction.now,
    )
    transaction.session.add(change)
    return change


def list_public_changes(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> list[ProjectChangePublic]:
    changes = transaction.session.exec(
        select(ProjectChange)
        .where(
            ProjectChange.project_id == project.id,
            col(ProjectChange.kind).in_(PUBLIC_FIELDS),
        )
        .order_by(col(ProjectChange.created_at).desc(), ProjectChange.kind)
    ).all()
    author_names = {}
    if viewer and viewer.is_admin:
        author_names = get_display_names(transaction, (change.author_id for change in changes))
    return _public_changes_adapter.validate_python(
        [_present_change(transaction, change, author_names) for change in changes]
    )


def find_original_schedule(
    project: Project, changes: list[ProjectChangePublic]
) -> list[SchedulePointPublic] | None:
    """Return the first published schedule if it differs. `changes` is newest first."""
    for change in reversed(changes):
        if isinstance(change, ScheduleChange):
            original = [(point.date, point.planned_pct) for point in change.old_value]
            return None if original == project.schedule else change.old_value
    return None


def list_audit_entries(
    transaction: Transaction, page: PageRequest, project_id: UUID | None
) -> AuditPage:
    statement = select(ProjectChange)
    if project_id:
        statement = statement.where(ProjectChange.project_id == project_id)
    changes, next_cursor = fetch_page(transaction.session, statement, page)
    author_names = get_display_names(transaction, (change.author_id for change in changes))
    existing_ids = set(
        transaction.session.exec(
            select(Project.id).where(col(Project.id).in_({item.project_id for item in changes}))
        )
    )
    entries = [
        {
            "project_id": change.project_id,
            "project_name": change.project_name,
            "project_exists": change.project_id in existing_ids,
            "change": _present_change(transaction, change, author_names),
        }
        for change in changes
    ]
    return AuditPage.model_validate({"items": entries, "next_cursor": next_cursor})


def _present_change(
    transaction: Transaction, change: ProjectChange, author_names: Mapping[UUID | None, str]
) -> dict[str, Any]:
    return {
        **change.model_dump(),
        "kind": change.kind.value,
        "date": change.created_at.astimezone(transaction.services.region.time_zone).date(),
        "author_name": author_names.get(change.author_id),
    }


def _convert_to_json(value: Any) -> Any:
    if isinstance(value, list):
        return to_jsonable_python([point._asdict() for point in value])
    return to_jsonable_python(value)
