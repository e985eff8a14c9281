"""Repeats a data cell that is merged over several rows in each of them."""

from bisect import bisect_right
from collections.abc import Iterable, Sequence

from openpyxl.worksheet.cell_range import CellRange

from tilik.imports.fields import DATE_FIELDS, ImportField
from tilik.imports.reading.columns import Column
from tilik.imports.reading.files import Row

# A merged amount or progress figure may be a sum, and a name or contract number is one project's.
SHARED_FIELDS = DATE_FIELDS | {
    ImportField.CATEGORY,
    ImportField.CONTRACTOR,
    ImportField.BUDGET_YEAR,
    ImportField.FUNDING_SOURCE,
    ImportField.DURATION_DAYS,
    ImportField.DISTRICT,
    ImportField.VILLAGE,
    ImportField.ADDRESS,
    ImportField.COORDINATES,
    ImportField.LAT,
    ImportField.LNG,
}


def fill_merged_cells(
    rows: Sequence[Row], columns: Sequence[Column], merged_ranges: Iterable[CellRange]
) -> None:
    """Fill the `SHARED_FIELDS` of `rows`, which are the project rows in sheet order."""
    shared_indexes = {column.index for column in columns if column.field in SHARED_FIELDS}
    rows_by_number = {row.number: row for row in rows}
    row_numbers = list(rows_by_number)
    for merged_range in merged_ranges:
        index, first_row = merged_range.min_col - 1, rows_by_number.get(merged_range.min_row)
        if first_row is None or index not in shared_indexes:
            continue
        start = bisect_right(row_numbers, merged_range.min_row)
        for row in rows[start : bisect_right(row_numbers, merged_range.max_row)]:
            if row.get_cell(index) != "":  # Overlapping ranges would each scan the whole sheet.
                break
            row.cells.extend([""] * (index + 1 - len(row.cells)))
            row.cells[index] = first_row.get_cell(index)
