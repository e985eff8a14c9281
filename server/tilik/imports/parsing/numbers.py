"""Money, percentages, years and durations, in Indonesian and English notation."""

import re
from contextlib import suppress
from decimal import ROUND_HALF_UP, Decimal

from babel.numbers import NumberFormatError, parse_decimal

from tilik.imports.parsing.cells import Cell, CellError, normalize_cell

MULTIPLIERS = {
    **dict.fromkeys(("rb", "ribu", "ribuan", "thousand", "thousands"), 10**3),
    **dict.fromkeys(("jt", "juta", "jutaan", "million", "millions"), 10**6),
    **dict.fromkeys(("miliar", "milyar", "miliaran", "billion", "billions"), 10**9),
}

MONEY_PATTERN = re.compile(
    r"(?P<sign>[-(])? ?(?:rp\.?|idr)? ?(?P<inner_sign>[-(])? ?"
    r"(?P<number>[0-9](?:[0-9., ']{0,38}[0-9])?)(?:[.,] ?-+)? ?(?P<unit>[a-z]+)?\)?"
)
SCIENTIFIC_PATTERN = re.compile(r"[0-9.,]+e[+-]?[0-9]+")
SPACE_GROUPED_PATTERN = re.compile(r"[0-9]{1,3}(?:[ '][0-9]{3})+(?:[.,][0-9]+)?")
PERCENT_PATTERN = re.compile(r"(?P<number>[+-]?[0-9]{0,20}[.,]?[0-9]{1,30}) ?(?:%|persen)?")
YEAR_PATTERN = re.compile(r"(?:t\.? ?a\.? ?|tahun (?:anggaran )?)?(?P<year>[12][.,]?[0-9]{3})")
DURATION_PATTERN = re.compile(
    r"(?P<days>[0-9]{1,4})(?:[.,]0{1,2})? ?(?:\([a-z ]+\))? ?"
    r"(?:hari(?: kalender)?|hk|hr|(?:calendar )?days?)?"
)
# Excel keeps 15 significant digits; anything below this is floating-point noise from a formula.
MONEY_NOISE = Decimal("0.001")


def parse_money(cell: Cell, multiplier: int = 1) -> tuple[int, bool]:
    """Return whole rupiah, and whether sen were rounded. `multiplier` is the column's unit."""
    amount = cell * multiplier if isinstance(cell, Decimal) else _parse_money_text(cell, multiplier)
    if amount < 0:
        raise CellError("negative_money")
    rupiah = amount.to_integral_value(ROUND_HALF_UP)
    return int(rupiah), abs(rupiah - amount) >= MONEY_NOISE


def _parse_money_text(cell: Cell, multiplier: int) -> Decimal:
    text = normalize_cell(cell)
    if SCIENTIFIC_PATTERN.fullmatch(text):
        # A narrow column is saved as 1.19E+09, and the other digits are lost.
        raise CellError("scientific_notation")
    match = MONEY_PATTERN.fullmatch(text)
    if not match or match["unit"] not in (None, "rp", "idr", "rupiah", *MULTIPLIERS):
        raise CellError("invalid_money")
    if match["sign"] or match["inner_sign"]:
        raise CellError("negative_money")

    multiplier = MULTIPLIERS.get(match["unit"], multiplier)
    readings = _list_readings(match["number"])
    if not readings:
        raise CellError("invalid_money")
    # Rupiah have two decimals, so 1.250 is a thousands group, but 1.250 million can be either.
    if len(readings) > 1 and multiplier > 1:
        raise CellError("ambiguous_number")
    if len(readings) == 1 and multiplier == 1 and re.fullmatch(r"[0-9]+[.,]000", match["number"]):
        raise CellError("ambiguous_number")
    return max(readings) * multiplier


def _list_readings(number: str) -> set[Decimal]:
    """Return the values of `number` in Indonesian and in English notation."""
    if SPACE_GROUPED_PATTERN.fullmatch(number):
        return {Decimal(re.sub("[ ']", "", number).replace(",", "."))}
    if re.fullmatch(r"[0-9]+", number):
        return {Decimal(number)}
    readings = set()
    for locale, decimal_mark in (("id", ","), ("en", ".")):
        whole, _, fraction = number.partition(decimal_mark)
        if fraction and not fraction.isdigit():
            continue
        # Strict mode checks the grouping. It gets the whole part only, since it also refuses
        # fractions that the locale would print with fewer digits.
        with suppress(NumberFormatError):
            readings.add(Decimal(f"{parse_decimal(whole, locale, strict=True)}.{fraction or 0}"))
    return readings


def parse_percent(cell: Cell) -> Decimal:
    match = PERCENT_PATTERN.fullmatch(normalize_cell(cell))
    if not match:
        raise CellError("invalid_percent")
    percent = Decimal(match["number"].replace(",", ".")).quantize(Decimal("0.01"), ROUND_HALF_UP)
    if not 0 <= percent <= 100:
        raise CellError("invalid_percent")
    return abs(percent)


def parse_year(cell: Cell) -> int:
    match = YEAR_PATTERN.fullmatch(re.sub(r"[.,]00?$", "", normalize_cell(cell)))
    if not match:
        raise CellError("invalid_year")
    return int(re.sub("[.,]", "", match["year"]))


def parse_duration_days(cell: Cell) -> int:
    """Return calendar days. Months and working days have no fixed length and are refused."""
    match = DURATION_PATTERN.fullmatch(normalize_cell(cell))
    if not match or int(match["days"]) == 0:
        raise CellError("invalid_duration")
    return int(match["days"])
