"""Separates project rows from the totals, headings and notes around them."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import StrEnum

from tilik.imports.fields import DATE_FIELDS, MONEY_FIELDS, ImportField
from tilik.imports.parsing.cells import Cell, format_cell, is_blank, normalize_cell
from tilik.imports.parsing.dates import is_date_like
from tilik.imports.reading.columns import Column
from tilik.imports.reading.files import Row

TOTAL_PATTERN = re.compile(r"(?:sub|grand)?(?:jumlah|total|jml)|rata-?rata|average")
COLUMN_NUMBER_PATTERN = re.compile(r"[(-]?([0-9]{1,3})(?:[.,]0+)?\)?(?: ?[=(].*)?")
SUMMED_FIELDS = MONEY_FIELDS | {ImportField.ACTUAL_PCT, ImportField.DURATION_DAYS}
NUMERIC_FIELDS = SUMMED_FIELDS | {ImportField.BUDGET_YEAR, ImportField.LAT, ImportField.LNG}
# A row under a total still counts as a project when it fills this share of the columns.
MIN_FILLED_SHARE = 0.7
MIN_NUMBERED_SHARE = 0.8
# The widest summary table that is told apart from undated projects.
SUMMARY_COLUMN_COUNT = 4


class SkipReason(StrEnum):
    HEADER = "header"
    HEADING = "heading"
    TOTAL = "total"
    BELOW_TABLE = "below_table"


@dataclass(frozen=True)
class SkippedRow:
    row_number: int
    reason: SkipReason
    text: str


def split_rows(
    rows: Sequence[Row], columns: Sequence[Column]
) -> tuple[list[Row], list[SkippedRow]]:
    """Return the project rows, and every other row with the reason for skipping it."""
    indexes = {column.field: column.index for column in columns if column.field}
    reasons = [_classify_row(row, columns, indexes) for row in rows]
    footer_start = _find_footer_start(rows, reasons, indexes)

    project_rows, skipped_rows = [], []
    for row_index, (row, reason) in enumerate(zip(rows, reasons, strict=True)):
        if row_index >= footer_start and reason is not SkipReason.TOTAL:
            reason = SkipReason.BELOW_TABLE
        if reason is None:
            project_rows.append(row)
        else:
            text = " · ".join(format_cell(cell) for cell in row.cells if cell != "")
            skipped_rows.append(SkippedRow(row.number, reason, text[:120]))
    return project_rows, skipped_rows


def _get_filled_cells(row: Row, indexes: Mapping[ImportField, int]) -> dict[ImportField, Cell]:
    cells = ((field, row.get_cell(index)) for field, index in indexes.items())
    return {field: cell for field, cell in cells if not is_blank(cell)}


def _classify_row(
    row: Row, columns: Sequence[Column], indexes: Mapping[ImportField, int]
) -> SkipReason | None:
    cells = _get_filled_cells(row, indexes)
    if _is_column_number_row(row) or _is_repeated_header(cells, columns, indexes):
        return SkipReason.HEADER

    if _is_total_row(row, cells):
        return SkipReason.TOTAL
    if not cells or (len(cells) == 1 and not _is_numbered(row)):
        return SkipReason.HEADING
    return None


def _is_total_row(row: Row, cells: Mapping[ImportField, Cell]) -> bool:
    """Whether `row` holds only sums, unlike a project that is called "Total Rehabilitasi"."""
    label = next((cell for cell in row.cells if re.match("[A-Za-z].{2}", format_cell(cell))), "")
    if not NUMERIC_FIELDS.issuperset(field for field, cell in cells.items() if cell != label):
        return False
    if label == "":
        return bool(cells) and not _is_numbered(row)
    # Spaces are dropped for "J U M L A H".
    return TOTAL_PATTERN.match(normalize_cell(label).replace(" ", "")) is not None


def _is_column_number_row(row: Row) -> bool:
    """Whether `row` numbers the columns, as in 1, 2, (3), 4=2+3. Added columns may lack one."""
    texts = [normalize_cell(cell) for cell in row.cells if cell != ""]
    numbers = {int(match[1]) for match in map(COLUMN_NUMBER_PATTERN.fullmatch, texts) if match}
    return {1, 2} <= numbers and len(numbers) >= len(texts) * MIN_NUMBERED_SHARE


def _is_repeated_header(
    cells: Mapping[ImportField, Cell], columns: Sequence[Column], indexes: Mapping[ImportField, int]
) -> bool:
    return len(cells) > 1 and all(
        isinstance(cell, str) and " ".join(cell.split()) in columns[indexes[field]].header
        for field, cell in cells.items()
    )


def _find_footer_start(
    rows: Sequence[Row], reasons: Sequence[SkipReason | None], indexes: Mapping[ImportField, int]
) -> int:
    """Return the index of the first total, or gap before text, after the last project."""
    footer_start = len(rows)
    for row_index in reversed(range(len(rows))):
        row = rows[row_index]
        cells = _get_filled_cells(row, indexes)
        if reasons[row_index] is None and _is_project_like(cells, indexes):
            return footer_start
        follows_gap = row_index > 0 and row.number > rows[row_index - 1].number + 1
        has_figures = any(
            re.search("[0-9]", format_cell(cells.get(field, ""))) for field in SUMMED_FIELDS
        )
        starts_block = follows_gap and not has_figures and not _is_numbered(row)
        if row_index > 0 and (reasons[row_index] is SkipReason.TOTAL or starts_block):
            footer_start = row_index
    # With no complete row, nothing shows where the table ends; errors will explain each row.
    return len(rows)


def _is_numbered(row: Row) -> bool:
    return format_cell(row.get_cell(0)).rstrip(".").isdigit()


def _is_project_like(cells: Mapping[ImportField, Cell], indexes: Mapping[ImportField, int]) -> bool:
    if len(cells) > 2 and any(is_date_like(cells[field]) for field in DATE_FIELDS & cells.keys()):
        return True
    has_figure = any(
        re.search("[0-9]", format_cell(cell))
        for field, cell in cells.items()
        if field is not ImportField.NAME
    )
    is_narrow = len(cells) <= SUMMARY_COLUMN_COUNT and not DATE_FIELDS.isdisjoint(indexes)
    return has_figure and not is_narrow and len(cells) >= len(indexes) * MIN_FILLED_SHARE
