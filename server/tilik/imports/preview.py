"""Presents an import plan to the admin."""

import hashlib

from openpyxl.utils import get_column_letter
from pydantic_core import to_json

from tilik.imports.fields import ImportField
from tilik.imports.messages import describe_problem
from tilik.imports.parsed_rows import ParsedRow
from tilik.imports.parsing.cells import format_cell
from tilik.imports.plan import ImportPlan
from tilik.imports.problems import Problem
from tilik.imports.reading.columns import Column
from tilik.imports.reading.table import Table
from tilik.imports.row_plan import RowPlan
from tilik.imports.schemas import (
    ImportColumn,
    ImportPreview,
    ImportRow,
    ImportSkippedRow,
    ImportValues,
    RowProblem,
)
from tilik.labels import Language

SAMPLE_ROW_COUNT = 50
MAX_SAMPLE_LENGTH = 80


def build_preview(plan: ImportPlan) -> ImportPreview:
    table = plan.table
    used_options = {"sheet_name": table.sheet_name, "as_of_date": plan.as_of_date}
    columns = [_present_column(table, column) for column in table.columns]
    return ImportPreview(
        options=plan.options.model_copy(update=used_options),
        sheet_names=table.sheet_names,
        title_budget_year=table.title_budget_year,
        has_month_first_dates=plan.has_month_first_dates,
        needs_change_reason=plan.needs_change_reason,
        digest=calculate_digest(plan),
        columns=[column for column in columns if column.header or column.sample],
        items=[_present_row(row, plan.options.language) for row in plan.rows],
        skipped_rows=[ImportSkippedRow.model_validate(row) for row in table.skipped_rows],
    )


def calculate_digest(plan: ImportPlan) -> str:
    """Return a hash of what each row does, which changes when someone edits a matched field."""
    digest = hashlib.sha256(to_json(plan.as_of_date))
    for row in plan.rows:
        outcome = (row.action, row.project_id, sorted(row.values.items()), row.old_values)
        digest.update(to_json(outcome))
    return digest.hexdigest()


def present_problems(
    row: ParsedRow, problems: list[Problem], language: Language
) -> list[RowProblem]:
    return [
        RowProblem(
            field=problem.field,
            code=problem.code,
            cell=row.find_reference(problem.field),
            message=describe_problem(problem, row.find_reference(problem.field), language),
        )
        for problem in problems
    ]


def _present_column(table: Table, column: Column) -> ImportColumn:
    texts = (format_cell(row.get_cell(column.index)) for row in table.rows[:SAMPLE_ROW_COUNT])
    return ImportColumn(
        index=column.index,
        letter=get_column_letter(column.index + 1),
        header=column.header,
        sample=next(filter(None, texts), "")[:MAX_SAMPLE_LENGTH],
        field=column.field,
        ambiguous_field=column.ambiguous_field,
        multiplier=column.multiplier,
    )


def _present_row(plan: RowPlan, language: Language) -> ImportRow:
    row = plan.row
    return ImportRow(
        row_number=row.source.number,
        action=plan.action,
        project_id=plan.project_id,
        values=ImportValues.model_validate(plan.values),
        changed_fields=[ImportField(field) for field in plan.old_values],
        old_values=ImportValues.model_validate(plan.old_values) if plan.old_values else None,
        completion_date=plan.completion_date,
        errors=present_problems(row, row.errors, language),
        warnings=present_problems(row, row.warnings, language),
    )
