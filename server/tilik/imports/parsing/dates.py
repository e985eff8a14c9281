"""Calendar dates: day-first numbers, month names, ISO 8601 and Excel serial numbers."""

import re
from collections.abc import Iterable
from datetime import date, datetime, timedelta, tzinfo
from enum import StrEnum
from itertools import product
from typing import Literal

from babel.dates import get_day_names, get_month_names
from openpyxl.utils.datetime import WINDOWS_EPOCH

from tilik.imports.parsing.cells import Cell, CellError, normalize_cell
from tilik.schemas import MAX_YEAR, MIN_YEAR


class DateOrder(StrEnum):
    DAY_FIRST = "day_first"
    MONTH_FIRST = "month_first"


NAME_WIDTHS: tuple[Literal["wide", "abbreviated"], ...] = ("wide", "abbreviated")
# Older spellings and abbreviations that CLDR lacks.
EXTRA_MONTH_NAMES = {2: "pebruari peb", 8: "agt ags agst agust", 9: "sept", 11: "nopember nop"}
MONTH_NUMBERS = {
    name.casefold(): number
    for width, locale in product(NAME_WIDTHS, ("id", "en"))
    for number, name in get_month_names(width, locale=locale).items()
} | {name: number for number, names in EXTRA_MONTH_NAMES.items() for name in names.split()}
WEEKDAY_NAMES = "|".join(
    name.casefold()
    for width, locale in product(NAME_WIDTHS, ("id", "en"))
    for name in get_day_names(width, locale=locale).values()
)

WEEKDAY_PATTERN = re.compile(rf"^(?:{WEEKDAY_NAMES}|jum'at)\b,? ?")
TIME_PATTERN = re.compile(r",? [0-9]{1,2}[:.][0-9]{2}(?:[:.][0-9]{2})? ?(?:[ap]m|wib|wita|wit)?$")
SERIAL_PATTERN = re.compile(r"(?P<serial>[0-9]{5})(?:[.,][0-9]+)?")
ISO_PATTERN = re.compile(
    r"[0-9]{8}|[0-9]{4}-[0-9]{2}-[0-9]{2}(?:[t ][0-9:.]+ ?(?:z|[+-][0-9:]+)?)?"
)

SEPARATOR = r"[-/., ]{1,3}"
DAY = r"(?P<day>[0-9]{1,2})(?:st|nd|rd|th)?"
YEAR = r"'?(?P<year>[0-9]{4}|[0-9]{2})"
NUMERIC_PATTERN = re.compile(
    rf"(?P<first>[0-9]{{1,2}}){SEPARATOR}(?P<second>[0-9]{{1,2}}){SEPARATOR}{YEAR}"
)
UNAMBIGUOUS_PATTERNS = (
    re.compile(rf"{DAY}[-/. ]*(?P<month>[a-z]+)[-/., ]*{YEAR}"),
    re.compile(rf"(?P<month>[a-z]+){SEPARATOR}{DAY}{SEPARATOR}{YEAR}"),
    re.compile(rf"(?P<year>[0-9]{{4}}){SEPARATOR}(?P<month>[0-9]{{1,2}}|[a-z]+){SEPARATOR}{DAY}"),
)


def parse_date(cell: Cell, time_zone: tzinfo, order: DateOrder | None) -> date:
    """Return the cell's date. With no `order`, 02/03/2026 is refused as ambiguous."""
    try:
        value = cell if isinstance(cell, date) else _parse_date_text(cell, time_zone, order)
    except CellError:
        raise
    except (ValueError, OverflowError) as error:
        raise CellError("invalid_date") from error
    if not MIN_YEAR <= value.year <= MAX_YEAR:
        raise CellError("invalid_date")
    return value


def detect_date_order(cells: Iterable[Cell]) -> DateOrder | None:
    """Return day-first, or None when most of the dates that show their order are month-first."""
    matches = (NUMERIC_PATTERN.fullmatch(_strip_weekday_and_time(cell)) for cell in cells)
    pairs = [(int(match["first"]), int(match["second"])) for match in matches if match]
    day_first_count = sum(second <= 12 < first for first, second in pairs)
    month_first_count = sum(first <= 12 < second for first, second in pairs)
    return None if month_first_count > day_first_count else DateOrder.DAY_FIRST


def is_date_like(cell: Cell) -> bool:
    text = _strip_weekday_and_time(cell)
    patterns = (ISO_PATTERN, NUMERIC_PATTERN, *UNAMBIGUOUS_PATTERNS)
    return not text.isdigit() and any(pattern.fullmatch(text) for pattern in patterns)


def _strip_weekday_and_time(cell: Cell) -> str:
    return TIME_PATTERN.sub("", WEEKDAY_PATTERN.sub("", normalize_cell(cell)))


def _parse_date_text(cell: Cell, time_zone: tzinfo, order: DateOrder | None) -> date:
    text = normalize_cell(cell)
    if match := SERIAL_PATTERN.fullmatch(text):
        return WINDOWS_EPOCH.date() + timedelta(days=int(match["serial"]))
    if ISO_PATTERN.fullmatch(text) and not TIME_PATTERN.search(text):
        timestamp = datetime.fromisoformat(text.upper())
        return (timestamp.astimezone(time_zone) if timestamp.tzinfo else timestamp).date()

    text = _strip_weekday_and_time(text)
    if match := NUMERIC_PATTERN.fullmatch(text):
        first, second = int(match["first"]), int(match["second"])
        if order is None and first != second:
            raise CellError("ambiguous_date")
        day, month = (second, first) if order is DateOrder.MONTH_FIRST else (first, second)
        return date(_expand_year(match["year"]), month, day)
    for pattern in UNAMBIGUOUS_PATTERNS:
        if match := pattern.fullmatch(text):
            month = MONTH_NUMBERS.get(match["month"]) or int(match["month"])
            return date(_expand_year(match["year"]), month, int(match["day"]))
    raise CellError("invalid_date")


def _expand_year(digits: str) -> int:
    return int(digits) + 2000 if len(digits) == 2 else int(digits)
