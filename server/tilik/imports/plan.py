"""Works out what an import would do, for the preview, the confirmation and the refused rows."""

import datetime as dt
from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from tilik.errors import InvalidFieldError
from tilik.imports.batches import load_projects, lock_projects, split_batches
from tilik.imports.matching import load_candidates, match_rows
from tilik.imports.parsed_rows import ParsedRow, detect_table_date_order, parse_rows
from tilik.imports.reading.table import Table
from tilik.imports.row_plan import PlanContext, RowPlan, plan_row
from tilik.imports.schemas import ImportOptions, RowAction
from tilik.imports.villages import VillageIndex
from tilik.projects.models import Project
from tilik.transaction import Transaction


@dataclass(frozen=True)
class ImportPlan:
    table: Table
    options: ImportOptions
    as_of_date: dt.date
    has_month_first_dates: bool
    rows: list[RowPlan]

    def list_rows(self, action: RowAction) -> list[RowPlan]:
        return [row for row in self.rows if row.action is action]

    @property
    def needs_change_reason(self) -> bool:
        return any(row.needs_change_reason for row in self.list_rows(RowAction.UPDATE))


def plan_import(
    transaction: Transaction, table: Table, options: ImportOptions, for_update: bool = False
) -> ImportPlan:
    """With `for_update`, the matched projects stay locked until the transaction ends."""
    as_of_date = options.as_of_date or transaction.today
    if as_of_date > transaction.today:
        message = f"as_of_date ({as_of_date}) is after today ({transaction.today})"
        raise InvalidFieldError("as_of_date", "date_in_future", message)

    region = transaction.services.region
    detected_order = detect_table_date_order(table)
    rows = parse_rows(
        table, options.defaults, region.time_zone, options.date_order or detected_order
    )
    project_ids = match_rows(rows, load_candidates(transaction.session), table.title_budget_year)
    if for_update:
        lock_projects(transaction.session, set(filter(None, project_ids)))
    context = PlanContext(
        transaction, options, as_of_date, table.title_budget_year, VillageIndex(region)
    )
    row_plans = [
        row_plan
        for batch in split_batches(list(zip(rows, project_ids, strict=True)))
        for row_plan in _plan_batch(context, batch)
    ]
    return ImportPlan(table, options, as_of_date, detected_order is None, row_plans)


def _plan_batch(
    context: PlanContext, matches: Sequence[tuple[ParsedRow, UUID | None]]
) -> list[RowPlan]:
    project_ids = [project_id for _, project_id in matches]
    projects: dict[UUID | None, Project] = {
        project.id: project for project in load_projects(context.transaction.session, project_ids)
    }
    return [plan_row(context, row, projects.get(project_id)) for row, project_id in matches]
