"""Parses each row's cells into typed values, with no knowledge of existing projects."""

import dataclasses
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import tzinfo
from typing import Any

from openpyxl.cell.cell import ERROR_CODES
from openpyxl.utils import get_column_letter

from tilik.imports.fields import DATE_FIELDS, MONEY_FIELDS, ImportField
from tilik.imports.parsing.cells import Cell, CellError, format_cell, is_blank
from tilik.imports.parsing.coordinates import parse_coordinates, parse_degrees
from tilik.imports.parsing.dates import DateOrder, detect_date_order, parse_date
from tilik.imports.parsing.numbers import (
    parse_duration_days,
    parse_money,
    parse_percent,
    parse_year,
)
from tilik.imports.parsing.text import parse_category, parse_line
from tilik.imports.problems import Problem
from tilik.imports.reading.files import Row
from tilik.imports.reading.table import Table


@dataclass(slots=True)
class ParsedRow:
    source: Row
    # By field name. Every row of a table shares it.
    column_letters: Mapping[str, str]
    # By field name. A blank or unreadable cell has no entry.
    values: dict[str, Any] = dataclasses.field(default_factory=dict)
    errors: list[Problem] = dataclasses.field(default_factory=list)
    warnings: list[Problem] = dataclasses.field(default_factory=list)

    def find_reference(self, field: str) -> str | None:
        """Return the cell that holds `field`, such as "E7"."""
        letter = self.column_letters.get(field)
        return f"{letter}{self.source.number}" if letter else None


def detect_table_date_order(table: Table) -> DateOrder | None:
    indexes = [column.index for column in table.columns if column.field in DATE_FIELDS]
    return detect_date_order(row.get_cell(index) for row in table.rows for index in indexes)


def parse_rows(
    table: Table,
    defaults: Mapping[ImportField, str],
    time_zone: tzinfo,
    date_order: DateOrder | None,
) -> list[ParsedRow]:
    """`defaults` holds the admin's one value for each field that has no column."""
    columns = {column.field: column for column in table.columns if column.field}
    letters = {field.value: get_column_letter(item.index + 1) for field, item in columns.items()}
    parsed_rows = []
    for row in table.rows:
        parsed = ParsedRow(row, letters)
        for field, column in columns.items():
            cell = row.get_cell(column.index)
            _parse_into(parsed, field, cell, column.multiplier, time_zone, date_order)
        for field, text in defaults.items():
            if field not in columns:
                _parse_into(parsed, field, text, 1, time_zone, DateOrder.DAY_FIRST)
        parsed_rows.append(parsed)

    if progress_column := columns.get(ImportField.ACTUAL_PCT):
        _warn_about_fractions(parsed_rows, progress_column.index)
    return parsed_rows


def _parse_into(
    parsed: ParsedRow,
    field: ImportField,
    cell: Cell,
    multiplier: int,
    time_zone: tzinfo,
    date_order: DateOrder | None,
) -> None:
    if is_blank(cell):
        return
    try:
        if cell in ERROR_CODES:
            raise CellError("formula_error")
        if field in MONEY_FIELDS:
            parsed.values[field], is_rounded = parse_money(cell, multiplier)
            if is_rounded:
                parsed.warnings.append(Problem(field, "rounded", {"text": format_cell(cell)}))
        elif field in DATE_FIELDS:
            parsed.values[field] = parse_date(cell, time_zone, date_order)
        else:
            parsed.values[field] = _parse_cell(field, cell)
    except CellError as error:
        parsed.errors.append(Problem(field, error.code, {"text": format_cell(cell)}))


def _parse_cell(field: ImportField, cell: Cell) -> object:
    match field:
        case ImportField.ACTUAL_PCT:
            return parse_percent(cell)
        case ImportField.BUDGET_YEAR:
            return parse_year(cell)
        case ImportField.DURATION_DAYS:
            return parse_duration_days(cell)
        case ImportField.CATEGORY:
            return parse_category(cell)
        case ImportField.COORDINATES:
            return parse_coordinates(cell)
        case ImportField.LAT:
            return parse_degrees(cell, limit=90)
        case ImportField.LNG:
            return parse_degrees(cell, limit=180)
        case ImportField.DESCRIPTION | ImportField.PHYSICAL_NOTE:
            return format_cell(cell)
        case _:
            return parse_line(cell)


def _warn_about_fractions(rows: list[ParsedRow], column_index: int) -> None:
    """A column that never exceeds 1 may have lost its percent format, so 0.45 may mean 45%."""
    rows = [row for row in rows if row.values.get(ImportField.ACTUAL_PCT)]
    if all(row.values[ImportField.ACTUAL_PCT] <= 1 for row in rows):
        for row in rows:
            text = format_cell(row.source.get_cell(column_index))
            if "%" not in text:
                row.warnings.append(Problem("actual_pct", "possible_fraction", {"text": text}))
