"""Creates, edits and deletes projects, for the editor and the importer alike."""

import datetime as dt
from dataclasses import dataclass
from typing import Any

from sqlalchemy.exc import IntegrityError

from tilik.accounts.models import Profile
from tilik.alerts.service import delete_target_alerts
from tilik.errors import (
    ConflictError,
    FieldError,
    ForbiddenError,
    IdConflictError,
    InvalidFieldsError,
)
from tilik.geo.region import MAX_DISTANCE_OUTSIDE_KM
from tilik.history.models import ChangeKind
from tilik.history.service import REASON_REQUIRED_FIELDS, record_changes, record_event
from tilik.media.service import delete_project_files
from tilik.progress.schemas import ProgressUpdateCreate
from tilik.progress.service import add_update
from tilik.projects.access import check_can_record
from tilik.projects.assignments import assign_supervisors, check_active_supervisors
from tilik.projects.models import Project, SchedulePoint
from tilik.projects.rules import PlanPoint, Schedule, create_linear_schedule
from tilik.projects.schemas import (
    OptionalProjectFields,
    ProjectCreate,
    ProjectUpdate,
    SchedulePointInput,
)
from tilik.projects.status import refresh_status
from tilik.projects.validation import find_money_errors, find_schedule_errors
from tilik.transaction import Transaction

SUPERVISOR_FIELDS = {"problem_flag", "problem_note", "version"}


@dataclass(frozen=True)
class ProjectEdit:
    """A validated edit: the new value of each field that differs, and the reason given."""

    changed_values: dict[str, Any]
    reason: str | None


def validate_new_project(body: ProjectCreate, today: dt.date) -> Schedule:
    """Raise the field errors of `body`, or return its schedule. It writes nothing."""
    schedule = _read_schedule(body.schedule, body.start_date, body.end_date)
    errors = [
        *find_schedule_errors(body.start_date, body.end_date, schedule),
        *find_money_errors(body.budget_ceiling, body.contract_value, body.disbursed),
    ]
    if body.actual_date and body.actual_date > today:
        message = f"actual_date ({body.actual_date}) is after today ({today})"
        errors.append(FieldError(field="actual_date", code="date_in_future", message=message))
    if errors:
        raise InvalidFieldsError(errors)
    return schedule


def create_project_once(transaction: Transaction, body: ProjectCreate, author: Profile) -> Project:
    """Create the project, or return the one that an earlier request with this `id` created."""
    project = transaction.session.get(Project, body.id)
    if project is None:
        try:
            with transaction.session.begin_nested():
                return create_project(transaction, body, author)
        except IntegrityError:  # A concurrent request with this id committed first.
            project = transaction.session.get(Project, body.id)
    if project is None or project.created_by != author.id:
        raise IdConflictError(body.id)
    return project


def create_project(transaction: Transaction, body: ProjectCreate, author: Profile) -> Project:
    project = add_project(transaction, body, author)
    refresh_status(transaction, project)
    return project


def add_project(transaction: Transaction, body: ProjectCreate, author: Profile) -> Project:
    """Validate and add a project. Call `refresh_status` afterwards."""
    schedule = validate_new_project(body, transaction.today)
    check_active_supervisors(transaction, set(body.supervisor_ids))
    project = Project(
        **body.model_dump(exclude={"schedule", "supervisor_ids", "actual_pct", "actual_date"}),
        ever_published=body.published,
        created_by=author.id,
        created_at=transaction.now,
        updated_at=transaction.now,
        updates=[],
        assignments=[],
    )
    _set_district(transaction, project)
    _set_schedule(project, schedule)
    assign_supervisors(project, body.supervisor_ids)
    if body.actual_pct:
        first_update = ProgressUpdateCreate(
            actual_pct=body.actual_pct, note=body.physical_note, date=body.actual_date
        )
        add_update(transaction, project, first_update, author)
    transaction.session.add(project)
    if project.published:
        record_event(transaction, project, ChangeKind.PUBLISHED, author)
    return project


def validate_edit(project: Project, body: ProjectUpdate) -> ProjectEdit:
    """Raise the errors of applying `body` to `project`, or return the edit. It writes nothing."""
    if body.version not in (None, project.version):
        raise ConflictError(
            "version_conflict", f"version ({body.version}) is not the current {project.version}"
        )
    values = body.model_dump(exclude_unset=True, exclude={"version", "change_reason", "schedule"})
    _check_required_values(values)

    def get_value(field: str) -> Any:
        return values.get(field, getattr(project, field))

    start_date, end_date = get_value("start_date"), get_value("end_date")
    # A linear schedule follows the dates; a custom one stays until a new one is given.
    is_linear = project.schedule == create_linear_schedule(project.start_date, project.end_date)
    if is_linear or "schedule" in body.model_fields_set:
        values["schedule"] = _read_schedule(body.schedule, start_date, end_date)
    changed_values = {
        field: value for field, value in values.items() if value != getattr(project, field)
    }

    errors = [
        *find_schedule_errors(start_date, end_date, get_value("schedule")),
        *find_money_errors(
            get_value("budget_ceiling"), get_value("contract_value"), get_value("disbursed")
        ),
    ]
    explained_fields = sorted(REASON_REQUIRED_FIELDS & changed_values.keys())
    if project.ever_published and explained_fields and not body.change_reason:
        message = f"change_reason is required to change {', '.join(explained_fields)}"
        errors.append(FieldError(field="change_reason", code="required", message=message))
    if errors:
        raise InvalidFieldsError(errors)
    return ProjectEdit(changed_values, body.change_reason or None)


def update_project(
    transaction: Transaction, project: Project, body: ProjectUpdate, editor: Profile
) -> None:
    """Edit the locked `project`. An assigned supervisor may change only its problem flag."""
    check_can_record(project, editor)
    if not editor.is_admin and (admin_fields := body.model_fields_set - SUPERVISOR_FIELDS):
        raise ForbiddenError(f"only an admin may change {', '.join(sorted(admin_fields))}")
    edit = validate_edit(project, body)
    added_supervisor_ids = set(body.supervisor_ids or ()) - set(project.supervisor_ids)
    check_active_supervisors(transaction, added_supervisor_ids)
    apply_edit(transaction, project, edit, editor)
    refresh_status(transaction, project)


def apply_edit(
    transaction: Transaction, project: Project, edit: ProjectEdit, editor: Profile
) -> None:
    """Write `edit` to the locked `project` and its history. Call `refresh_status` afterwards."""
    if not edit.changed_values:
        return
    record_changes(transaction, project, edit.changed_values, edit.reason, editor)
    for field, value in edit.changed_values.items():
        if field == "schedule":
            _set_schedule(project, value)
        elif field == "supervisor_ids":
            assign_supervisors(project, value)
        else:
            setattr(project, field, value)
    _set_district(transaction, project)
    project.ever_published |= project.published
    project.version += 1
    project.updated_at = transaction.now


def delete_project(transaction: Transaction, project: Project, admin: Profile) -> None:
    """Delete the locked `project`. Foreign keys remove the rows that belong to it."""
    record_event(transaction, project, ChangeKind.DELETED, admin)
    delete_project_files(transaction, project)
    delete_target_alerts(transaction, project.id)
    transaction.session.delete(project)
    transaction.mark_project_changed(project.id)


def _check_required_values(values: dict[str, Any]) -> None:
    errors = [
        FieldError(field=field, code="required", message=f"{field} must not be null")
        for field, value in values.items()
        if value is None and field not in OptionalProjectFields.model_fields
    ]
    if errors:
        raise InvalidFieldsError(errors)


def _read_schedule(
    points: list[SchedulePointInput] | None, start_date: dt.date, end_date: dt.date
) -> list[PlanPoint]:
    if not points:
        return create_linear_schedule(start_date, end_date)
    return [PlanPoint(point.date, point.planned_pct) for point in points]


def _set_schedule(project: Project, schedule: Schedule) -> None:
    project.schedule_points = [
        SchedulePoint(project_id=project.id, date=point.date, planned_pct=point.planned_pct)
        for point in schedule
    ]


def _set_district(transaction: Transaction, project: Project) -> None:
    region = transaction.services.region
    project.district = None
    if region.calculate_distance_outside_km(project.lat, project.lng) <= MAX_DISTANCE_OUTSIDE_KM:
        project.district = region.find_nearest_village(project.lat, project.lng).district
