"""Reads the project table of an uploaded file."""

from collections.abc import Mapping
from dataclasses import dataclass, replace
from itertools import islice

from tilik.imports.fields import ImportField
from tilik.imports.reading.columns import Column
from tilik.imports.reading.files import MAX_ROW_COUNT, FileError, Row, read_sheets
from tilik.imports.reading.header import HEADER_SEARCH_ROW_COUNT, Header, find_header
from tilik.imports.reading.merges import fill_merged_cells
from tilik.imports.reading.rows import SkippedRow, split_rows

# Allows for totals and headings between the project rows.
MAX_SKIPPED_ROW_COUNT = 2_000
MAX_SHEET_COUNT = 100


@dataclass(frozen=True)
class Table:
    # The sheets that hold a project table; a CSV file has one, named "".
    sheet_names: list[str]
    sheet_name: str
    titles: list[str]
    title_budget_year: int | None
    columns: list[Column]
    rows: list[Row]
    skipped_rows: list[SkippedRow]


def read_table(
    content: bytes,
    sheet_name: str | None = None,
    column_fields: Mapping[int, ImportField | None] | None = None,
) -> Table:
    """Read `sheet_name`, or the sheet with the most known headers.

    `column_fields` holds the admin's corrections, by column index.
    """
    sheets = {sheet.name: sheet for sheet in read_sheets(content)[:MAX_SHEET_COUNT]}
    headers: dict[str, Header] = {}
    for name, sheet in sheets.items():
        if header := find_header(list(islice(sheet.read_rows(), HEADER_SEARCH_ROW_COUNT))):
            headers[name] = header
    if not headers:
        raise FileError("header_not_found", "no row names two known columns, such as Nama Paket")
    if sheet_name is None:
        sheet_name = max(headers, key=lambda name: _count_matches(headers[name]))
    if sheet_name not in headers:
        raise FileError("header_not_found", f"file has no table in a sheet named {sheet_name!r}")

    header = headers[sheet_name]
    row_limit = MAX_ROW_COUNT + MAX_SKIPPED_ROW_COUNT
    all_rows = sheets[sheet_name].read_rows()
    rows = list(islice(all_rows, header.row_count, header.row_count + row_limit + 1))
    columns = _apply_corrections(header.columns, column_fields or {})
    project_rows, skipped_rows = split_rows(rows, columns)
    if len(rows) > row_limit or len(project_rows) > MAX_ROW_COUNT:
        raise FileError("too_many_rows", f"sheet has more than {MAX_ROW_COUNT} rows")
    fill_merged_cells(project_rows, columns, sheets[sheet_name].read_merged_ranges())
    return Table(
        sheet_names=list(headers),
        sheet_name=sheet_name,
        titles=header.titles,
        title_budget_year=header.title_budget_year,
        columns=columns,
        rows=project_rows,
        skipped_rows=skipped_rows,
    )


def _count_matches(header: Header) -> int:
    return sum(column.field is not None for column in header.columns)


def _apply_corrections(
    columns: list[Column], column_fields: Mapping[int, ImportField | None]
) -> list[Column]:
    """Give each corrected column its field, and take that field from any other column."""
    chosen_fields = set(column_fields.values())
    return [
        replace(column, field=column_fields[column.index], ambiguous_field=None)
        if column.index in column_fields
        else replace(
            column,
            field=None if column.field in chosen_fields else column.field,
            ambiguous_field=None
            if column.ambiguous_field in chosen_fields
            else column.ambiguous_field,
        )
        for column in columns
    ]
