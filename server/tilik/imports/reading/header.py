"""Finds a sheet's header among its title rows."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from tilik.imports.fields import ImportField
from tilik.imports.parsing.cells import format_cell
from tilik.imports.parsing.text import parse_line
from tilik.imports.reading.columns import (
    Column,
    HeaderPath,
    find_multiplier,
    has_header_word,
    match_columns,
)
from tilik.imports.reading.files import Row

HEADER_SEARCH_ROW_COUNT = 40
MAX_HEADER_DEPTH = 3
MIN_MATCHED_FIELD_COUNT = 2

TITLE_YEAR_PATTERN = re.compile(
    r"\b(?:tahun anggaran|t\.? ?a\.?|budget year|fiscal year)[ :]*(20[0-9]{2})\b(?! ?[-/–] ?[0-9])",
    re.IGNORECASE,
)
TITLE_UNIT_PATTERN = re.compile(r"\b(?:dalam|in) (\w+)", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    columns: list[Column]
    # The number of non-empty rows up to and including the header.
    row_count: int
    titles: list[str]
    title_budget_year: int | None


def find_header(rows: Sequence[Row]) -> Header | None:
    """Return the run of up to three rows that names the most fields, or None."""
    rows = rows[:HEADER_SEARCH_ROW_COUNT]
    best_start, best_end, best_count = 0, 0, MIN_MATCHED_FIELD_COUNT - 1
    starts = [
        start
        for start, row in enumerate(rows)
        if any(isinstance(cell, str) and has_header_word(cell) for cell in filter(None, row.cells))
    ]
    # Shorter runs come first, so that a title or a data row joins only if it adds a match.
    for depth in range(1, MAX_HEADER_DEPTH + 1):
        for start in starts:
            run = rows[start : start + depth]
            if len(run) < depth or (depth > 1 and not all(map(_is_label_row, run))):
                continue
            field_count = _count_fields(run)
            if field_count > best_count:
                best_start, best_end, best_count = start, start + depth, field_count
    if best_end == 0:
        return None

    if best_start > 0 and _is_group_row(rows[best_start - 1], rows[best_start]):
        best_start -= 1
    while best_end < len(rows) and _is_subheader(rows[best_start:best_end], rows[best_end]):
        best_end += 1

    titles = [parse_line(" ".join(map(format_cell, row.cells))) for row in rows[:best_start]]
    title = " ".join(titles)
    title_years = set(TITLE_YEAR_PATTERN.findall(title))
    title_multiplier = find_multiplier(" ".join(TITLE_UNIT_PATTERN.findall(title)))
    return Header(
        columns=match_columns(_build_paths(rows[best_start:best_end]), title_multiplier or 1),
        row_count=best_end,
        titles=titles,
        title_budget_year=int(title_years.pop()) if len(title_years) == 1 else None,
    )


def _count_fields(rows: Sequence[Row]) -> int:
    columns = match_columns(_build_paths(rows))
    return len({column.field or column.ambiguous_field for column in columns} - {None})


def _is_label_row(row: Row) -> bool:
    return all(
        isinstance(cell, str) and not re.match(r"(?:Rp\.? ?|-)?[0-9]", cell) for cell in row.cells
    )


def _is_group_row(row: Row, header_row: Row) -> bool:
    """Whether `row` holds group headers, such as "Rencana", directly above `header_row`."""
    return (
        row.number == header_row.number - 1
        and all(re.fullmatch("[^0-9]{0,30}", format_cell(cell)) for cell in row.cells)
        and all(row.get_cell(index) == "" for index in [0, *_list_name_indexes([header_row])])
    )


def _is_subheader(header_rows: Sequence[Row], row: Row) -> bool:
    """Whether `row` continues the header, as a row of units does."""
    return (
        len(header_rows) <= MAX_HEADER_DEPTH
        and row.number == header_rows[-1].number + 1
        and _is_label_row(row)
        and all(row.get_cell(index) == "" for index in [0, *_list_name_indexes(header_rows)])
    )


def _list_name_indexes(header_rows: Sequence[Row]) -> list[int]:
    columns = match_columns(_build_paths(header_rows))
    return [column.index for column in columns if column.field is ImportField.NAME]


def _build_paths(rows: Sequence[Row]) -> list[HeaderPath]:
    """Return each column's header texts.

    A merged cell keeps its text in its first column only, and CSV files record no merges. So
    an empty cell above a header inherits the group header to its left.
    """
    paths: list[HeaderPath] = []
    previous_texts = [""] * len(rows)
    for index in range(max(len(row.cells) for row in rows)):
        texts = [format_cell(row.get_cell(index)) for row in rows]
        first_level = next((level for level, text in enumerate(texts) if text), 0)
        texts[:first_level] = previous_texts[:first_level]
        paths.append(tuple(dict.fromkeys(text for text in texts if text)))
        previous_texts = texts
    return paths
