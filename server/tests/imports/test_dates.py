from contextlib import suppress
from datetime import date
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from babel.dates import format_date
from hypothesis import given
from hypothesis import strategies as st

from tilik.imports.parsing.cells import CellError
from tilik.imports.parsing.dates import DateOrder, detect_date_order, parse_date

WIB = ZoneInfo("Asia/Jakarta")


@pytest.mark.parametrize(
    "cell",
    [
        "04/02/2026",
        "4-2-26",
        "04.02.2026",
        "04/02/2026 00:00",
        "4 Pebruari 2026",
        "Rabu, 4 Februari 2026",
        "04-Feb-26",
        "February 4, 2026",
        "2026-02-04",
        "2026/02/04",
        "2026-02-04 23:30:00",
        "2026-02-04T00:00:00+07:00",
        "2026-02-03T17:00:00.000Z",
        "46057",
        Decimal("46057.5"),
        date(2026, 2, 4),
    ],
)
def test_date_is_read(cell):
    assert parse_date(cell, WIB, DateOrder.DAY_FIRST) == date(2026, 2, 4)


@pytest.mark.parametrize(
    "cell", ["31/02/2026", "08/28/2026", "Februari 2026", "4 Februari", "180", "04/02/1926"]
)
def test_incomplete_or_impossible_date_is_refused(cell):
    with pytest.raises(CellError, match="invalid_date"):
        parse_date(cell, WIB, DateOrder.DAY_FIRST)


def test_numeric_date_is_ambiguous_when_the_order_is_unknown():
    with pytest.raises(CellError, match="ambiguous_date"):
        parse_date("02/03/2026", WIB, None)


def test_month_first_order_is_applied_when_chosen():
    assert parse_date("02/03/2026", WIB, DateOrder.MONTH_FIRST) == date(2026, 2, 3)


def test_order_is_unknown_when_a_sheet_shows_only_month_first_dates():
    assert detect_date_order(["03/02/2026", "08/28/2026"]) is None


def test_one_month_first_typo_leaves_a_sheet_day_first():
    assert detect_date_order(["28/08/2026", "12/13/2026"]) is DateOrder.DAY_FIRST


@given(
    value=st.dates(date(2000, 1, 1), date(2099, 12, 31)),
    locale=st.sampled_from(["id", "en"]),
    pattern=st.sampled_from(
        ["dd/MM/y", "d-M-yy", "d MMMM y", "dd-MMM-yy", "EEEE, d MMM y", "y-MM-dd"]
    ),
)
def test_formatted_date_reads_back(value, locale, pattern):
    assert parse_date(format_date(value, pattern, locale), WIB, DateOrder.DAY_FIRST) == value


@given(
    st.text()
    | st.text("0123456789/-.:tz+ ")
    | st.from_regex(r"\d{4}-\d\d-\d\dT\d\d:\d\d(Z|\+\d\d)")
)
def test_any_text_gives_a_plausible_date_or_a_cell_error(cell):
    with suppress(CellError):
        assert 1990 <= parse_date(cell, WIB, DateOrder.DAY_FIRST).year <= 2100
