"""Decides what one row would do, by asking the project and progress rules. It writes nothing."""

import dataclasses
import datetime as dt
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from decimal import Decimal
from typing import Any
from uuid import UUID

from pydantic import ValidationError

from tilik.error_handlers import convert_pydantic_error
from tilik.errors import FieldError, InvalidFieldsError
from tilik.history.service import REASON_REQUIRED_FIELDS
from tilik.imports.parsed_rows import ParsedRow
from tilik.imports.problems import Problem
from tilik.imports.row_values import (
    derive_values,
    fill_new_project,
    find_differences,
    warn_if_outside_region,
)
from tilik.imports.schemas import ImportOptions, RowAction
from tilik.imports.villages import VillageIndex
from tilik.progress.schemas import ProgressUpdateCreate
from tilik.progress.service import validate_update
from tilik.projects.models import Project
from tilik.projects.rules import COMPLETE_PCT
from tilik.projects.schemas import ProjectCreate, ProjectUpdate
from tilik.projects.service import ProjectEdit, validate_edit, validate_new_project
from tilik.transaction import Transaction

# The rules' field names that differ from the sheet's.
SHEET_FIELDS = {"actual_date": "completion_date", "date": "completion_date", "note": "actual_pct"}
# After one of these, it is unknown whether the row is a new project.
MATCH_ERROR_CODES = {"several_matches", "year_required"}


@dataclass(frozen=True)
class PlanContext:
    transaction: Transaction
    options: ImportOptions
    as_of_date: dt.date
    title_budget_year: int | None
    villages: VillageIndex


@dataclass(slots=True)
class RowPlan:
    row: ParsedRow
    project_id: UUID | None
    values: dict[str, Any]
    # The stored value of each field that the row changes.
    old_values: dict[str, Any] = dataclasses.field(default_factory=dict)
    # Set when the sheet does not say when the work was completed.
    completion_date: dt.date | None = None
    needs_change_reason: bool = False
    new_project: ProjectCreate | None = None
    edit: ProjectEdit | None = None
    progress: ProgressUpdateCreate | None = None

    @property
    def action(self) -> RowAction:
        if self.row.errors:
            return RowAction.REFUSE
        if self.project_id is None:
            return RowAction.CREATE
        return RowAction.UPDATE if self.old_values else RowAction.UNCHANGED


def plan_row(context: PlanContext, row: ParsedRow, project: Project | None) -> RowPlan:
    plan = RowPlan(row, project.id if project else None, derive_values(row, project))
    if project:
        _plan_changes(context, plan, project)
    elif not any(error.code in MATCH_ERROR_CODES for error in row.errors):
        _plan_creation(context, plan)
    return plan


def _plan_creation(context: PlanContext, plan: RowPlan) -> None:
    values = plan.values
    if context.title_budget_year:
        values.setdefault("budget_year", context.title_budget_year)
    fill_new_project(plan.row, values, context.villages)
    warn_if_outside_region(plan.row, values, context.transaction.services.region)
    with _collect_errors(plan):
        body = ProjectCreate.model_validate(values)
        body.actual_date = _choose_progress_date(context, plan, body.start_date, body.end_date)
        validate_new_project(body, context.transaction.today)
        plan.new_project = body


def _plan_changes(context: PlanContext, plan: RowPlan, project: Project) -> None:
    plan.values.setdefault("name", project.name)
    differences = find_differences(plan.values, project)
    # The year found the project, so it can differ only from a stored null.
    differences.pop("budget_year", None)
    actual_pct = differences.pop("actual_pct", None)
    if actual_pct is not None:
        with _collect_errors(plan):
            _plan_progress(context, plan, project, actual_pct)
    # The note belongs to the progress that it describes.
    if actual_pct is not None or _has_update_after(project, context.as_of_date):
        differences.pop("physical_note", None)
    if not differences:
        return

    plan.old_values.update((field, getattr(project, field)) for field in differences)
    if "lat" in differences or "lng" in differences:
        warn_if_outside_region(plan.row, plan.values, context.transaction.services.region)
    with _collect_errors(plan):
        body = ProjectUpdate(**differences, change_reason=context.options.change_reason)
        plan.edit = validate_edit(project, body)
    plan.needs_change_reason = project.ever_published and not REASON_REQUIRED_FIELDS.isdisjoint(
        differences
    )


def _plan_progress(
    context: PlanContext, plan: RowPlan, project: Project, actual_pct: Decimal
) -> None:
    start_date = plan.values.get("start_date", project.start_date)
    end_date = plan.values.get("end_date", project.end_date)
    date = _choose_progress_date(context, plan, start_date, end_date)
    if _has_update_after(project, date):
        parameters = {"pct": project.actual_pct, "date": project.last_update_date}
        plan.row.warnings.append(Problem("actual_pct", "newer_progress_kept", parameters))
        if (project.find_actual_pct(date) or 0) == actual_pct:
            return
    note = plan.values.get("physical_note", "")
    plan.old_values["actual_pct"] = project.actual_pct
    plan.progress = ProgressUpdateCreate(actual_pct=actual_pct, note=note, date=date)
    validate_update(context.transaction, project, plan.progress)


def _choose_progress_date(
    context: PlanContext, plan: RowPlan, start_date: dt.date, end_date: dt.date
) -> dt.date:
    """Return the as-of date, unless that would count finished work as finished late."""
    if plan.values.get("actual_pct") != COMPLETE_PCT or context.as_of_date <= end_date:
        return context.as_of_date
    row = plan.row
    date: dt.date | None = row.values.get("completion_date")
    if date is None:
        date = context.options.completion_dates.get(row.source.number)
        if date is None:
            date = context.as_of_date
            row.warnings.append(
                Problem("completion_date", "completion_date_unknown", {"date": date})
            )
        plan.completion_date = date
    if date < start_date:
        row.errors.append(Problem("completion_date", "before_start_date"))
    return date


def _has_update_after(project: Project, date: dt.date) -> bool:
    return project.last_update_date is not None and project.last_update_date > date


@contextmanager
def _collect_errors(plan: RowPlan) -> Iterator[None]:
    """Add the field errors that the block raises to the row."""
    try:
        yield
    except ValidationError as error:
        _add_errors(plan.row, [convert_pydantic_error(detail) for detail in error.errors()])
    except InvalidFieldsError as error:
        # One reason covers the whole import, and is asked for when it is confirmed.
        _add_errors(plan.row, [item for item in error.errors if item.field != "change_reason"])


def _add_errors(row: ParsedRow, errors: list[FieldError]) -> None:
    # A value that is missing because its cell is unreadable already has its error.
    explained_fields = {error.field for error in row.errors}
    if explained_fields & {"coordinates", "village", "address"}:
        explained_fields |= {"lat", "lng"}
    if explained_fields & {"start_date", "duration_days"} and "end_date" not in row.values:
        explained_fields.add("end_date")
    for error in errors:
        field = SHEET_FIELDS.get(error.field, error.field)
        if field not in explained_fields:
            row.errors.append(Problem(field, error.code, {"limit": int(error.limit or 0)}))
