from contextlib import suppress
from decimal import Decimal

import pytest
from babel.numbers import format_decimal
from hypothesis import given
from hypothesis import strategies as st

from tilik.imports.parsing.cells import CellError
from tilik.imports.parsing.numbers import (
    parse_duration_days,
    parse_money,
    parse_percent,
    parse_year,
)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("Rp 1.250.000,-", 1_250_000),
        ("Rp. 1.187.500.000,-", 1_187_500_000),
        ("Rp 180,000,000", 180_000_000),
        ("Rp1.250.000,00", 1_250_000),
        ("IDR 1,250,000.00", 1_250_000),
        ("1\u00a0250\u00a0000", 1_250_000),
        ("175000000", 175_000_000),
        ("500.000", 500_000),
        ("1,25 miliar", 1_250_000_000),
        ("750 jt", 750_000_000),
        (Decimal("174999999.99999997"), 175_000_000),
    ],
)
def test_money_is_read_as_whole_rupiah(cell, expected):
    assert parse_money(cell) == (expected, False)


@pytest.mark.parametrize(
    "cell", ["Rp3.199.999.950,77", "3,199,999,950.50", Decimal("3199999950.5")]
)
def test_sen_are_rounded_half_up_and_reported(cell):
    assert parse_money(cell) == (3_199_999_951, True)


@pytest.mark.parametrize(
    ("cell", "code"),
    [
        ("1.25.000", "invalid_money"),
        ("45 %", "invalid_money"),
        ("1,2 M", "invalid_money"),
        ("$1,200", "invalid_money"),
        ("-Rp 500", "negative_money"),
        ("(500.000)", "negative_money"),
        ("1,19E+09", "scientific_notation"),
        ("1.250 juta", "ambiguous_number"),
        ("1250.000", "ambiguous_number"),
    ],
)
def test_money_without_exactly_one_reading_is_refused(cell, code):
    with pytest.raises(CellError, match=code):
        parse_money(cell)


def test_money_is_scaled_by_the_column_unit():
    assert parse_money("1.187,5", multiplier=1_000_000) == (1_187_500_000, False)


@given(
    rupiah=st.integers(0, 10**15),
    locale=st.sampled_from(["id", "en", "fr"]),
    pattern=st.sampled_from(["#,##0", "#,##0.00", "0", "0.00"]),
    prefix=st.sampled_from(["", "Rp", "Rp ", "Rp. ", "IDR "]),
)
def test_formatted_money_reads_back(rupiah, locale, pattern, prefix):
    assert parse_money(prefix + format_decimal(rupiah, pattern, locale)) == (rupiah, False)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [("45,5 %", "45.5"), ("45.5", "45.5"), ("100%", "100"), (Decimal("33.335"), "33.34")],
)
def test_percent_is_read_to_two_decimals(cell, expected):
    assert parse_percent(cell) == Decimal(expected)


@pytest.mark.parametrize("cell", ["101", "-1", "selesai", "1.000,5"])
def test_percent_outside_0_to_100_is_refused(cell):
    with pytest.raises(CellError, match="invalid_percent"):
        parse_percent(cell)


@pytest.mark.parametrize("cell", ["2026", "TA 2026", "T.A. 2026", "2.026", "2026.0", Decimal(2026)])
def test_year_is_read(cell):
    assert parse_year(cell) == 2026


@pytest.mark.parametrize(
    "cell", ["180", "180 Hari Kalender", "180 (seratus delapan puluh) hari", Decimal(180)]
)
def test_duration_is_read_as_calendar_days(cell):
    assert parse_duration_days(cell) == 180


@pytest.mark.parametrize("cell", ["6 bulan", "120 hari kerja", "0"])
def test_duration_in_other_units_is_refused(cell):
    with pytest.raises(CellError, match="invalid_duration"):
        parse_duration_days(cell)


@given(
    cell=st.text()
    | st.text("0123456789.,-% rpe+()")
    | st.decimals(allow_nan=False, allow_infinity=False),
    parser=st.sampled_from([parse_money, parse_percent, parse_year, parse_duration_days]),
)
def test_any_cell_gives_a_value_or_a_cell_error(cell, parser):
    with suppress(CellError):
        assert parser(cell) is not None
