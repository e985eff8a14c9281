"""Latitude and longitude, in decimal degrees or in degrees, minutes and seconds."""

import re
from decimal import Decimal

from tilik.imports.parsing.cells import Cell, CellError, normalize_cell

NUMBER = r"[0-9]{1,3}(?:[.,][0-9]{1,20})?"
# LS, LU, BT and BB are the Indonesian south, north, east and west.
HEMISPHERE = r"ls|lu|bt|bb|[nsew]"
NEGATIVE_HEMISPHERES = ("ls", "bb", "s", "w")
ANGLE = (
    rf"([+-] ?|(?:{HEMISPHERE}) ?)?({NUMBER})"
    rf"(?: ?[°º](?: ?({NUMBER}) ?['’\u2032](?: ?({NUMBER}) ?(?:[\"”\u2033]|''))?)?)?"
    rf"(?: ?({HEMISPHERE}))?"
)
ANGLE_PATTERN = re.compile(ANGLE)
SEPARATOR_PATTERN = re.compile(r" ?[,;/] ?| ")
MAP_LINK_PATTERN = re.compile(r"https?://\S*?(?:@|[?&](?:q|query|ll)=)(-?[0-9.]+,-?[0-9.]+)\S*")
MAX_TEXT_LENGTH = 100


def parse_coordinates(cell: Cell) -> tuple[float, float]:
    """Return (lat, lng) from one cell that holds both."""
    text = normalize_cell(cell).strip("()[] ")
    if link := MAP_LINK_PATTERN.fullmatch(text):
        text = link[1]
    if len(text) > MAX_TEXT_LENGTH:
        raise CellError("invalid_coordinates")

    # A comma is both a separator and a decimal mark, so every split is tried.
    splits = (
        (_parse_angle(text[: separator.start()]), _parse_angle(text[separator.end() :]))
        for separator in SEPARATOR_PATTERN.finditer(text)
    )
    # Every Indonesian longitude is above 90, so a pair in the other order has one reading too.
    readings = {
        (second, first) if abs(first) > 90 else (first, second)
        for first, second in splits
        if first is not None and second is not None
    }
    readings = {(lat, lng) for lat, lng in readings if abs(lat) <= 90 < abs(lng) <= 180}
    if len(readings) != 1:
        raise CellError("invalid_coordinates")
    return readings.pop()


def parse_degrees(cell: Cell, limit: int) -> float:
    """Return one angle whose magnitude is at most `limit`."""
    angle = _parse_angle(normalize_cell(cell))
    if angle is None or abs(angle) > limit:
        raise CellError("invalid_coordinates")
    return angle


def _parse_angle(text: str) -> float | None:
    match = ANGLE_PATTERN.fullmatch(text)
    if not match:
        return None
    prefix, *parts, suffix = match.groups(default="")
    degrees, minutes, seconds = (Decimal(part.replace(",", ".") or 0) for part in parts)
    if minutes >= 60 or seconds >= 60:
        return None
    angle = float(degrees + round(minutes / 60 + seconds / 3600, 7))
    is_negative = prefix.strip() in ("-", *NEGATIVE_HEMISPHERES) or suffix in NEGATIVE_HEMISPHERES
    return -angle if is_negative else angle
