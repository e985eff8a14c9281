"""Turns a row's parsed cells into project fields, given the project that it matches."""

import datetime as dt
import math
from typing import Any

from tilik.geo.region import MAX_DISTANCE_OUTSIDE_KM, Region
from tilik.imports.parsed_rows import ParsedRow
from tilik.imports.parsing.cells import CellError
from tilik.imports.parsing.text import find_category, parse_line, shorten_name
from tilik.imports.problems import Problem
from tilik.imports.schemas import ImportValues
from tilik.imports.villages import VillageIndex, extract_village_name
from tilik.projects.models import Project, ProjectCategory

MAX_NAME_LENGTH = 150
# About 11 cm. A spreadsheet does not keep every digit of a coordinate.
DEGREE_TOLERANCE = 1e-6


def derive_values(row: ParsedRow, project: Project | None) -> dict[str, Any]:
    """Return the project fields that the row states, and add its warnings to `row`."""
    values = {
        field: row.values[field] for field in ImportValues.model_fields if field in row.values
    }
    if "coordinates" in row.values:
        values["lat"], values["lng"] = row.values["coordinates"]
    _derive_end_date(row, values, project)
    _shorten_long_name(row, values, project)
    return values


def fill_new_project(row: ParsedRow, values: dict[str, Any], villages: VillageIndex) -> None:
    """Add what only a new project takes, so that an estimate never replaces a stored value."""
    unreadable_fields = {error.field for error in row.errors}
    for field in {"actual_pct", "disbursed"} - unreadable_fields:
        values.setdefault(field, 0)
    if "category" not in values.keys() | unreadable_fields:
        values["category"] = find_category(values.get("name", "")) or ProjectCategory.OTHER
        if "category" in row.column_letters:
            row.warnings.append(Problem("category", "category_from_name"))

    village_name, district = row.values.get("village"), row.values.get("district")
    if village_name:
        values.setdefault("address", ", ".join(filter(None, (village_name, district))))
    if {"coordinates", "lat", "lng"}.isdisjoint(values.keys() | unreadable_fields):
        _locate_by_village(row, values, villages)


def warn_if_outside_region(row: ParsedRow, values: dict[str, Any], region: Region) -> None:
    if "lat" in values and "lng" in values:
        distance_km = region.calculate_distance_outside_km(values["lat"], values["lng"])
        if distance_km > MAX_DISTANCE_OUTSIDE_KM:
            parameters = {"distance_km": round(distance_km), "region": region.name}
            row.warnings.append(Problem("coordinates", "outside_region", parameters))


def find_differences(values: dict[str, Any], project: Project) -> dict[str, Any]:
    return {
        field: value
        for field, value in values.items()
        if not _is_equivalent(value, getattr(project, field))
    }


def _is_equivalent(value: object, stored_value: object) -> bool:
    if isinstance(value, str) and isinstance(stored_value, str):
        return value.split() == stored_value.split()
    if isinstance(value, float) and isinstance(stored_value, float):
        return math.isclose(value, stored_value, abs_tol=DEGREE_TOLERANCE)
    return value == stored_value


def _derive_end_date(row: ParsedRow, values: dict[str, Any], project: Project | None) -> None:
    start_date = values.get("start_date", project.start_date if project else None)
    duration_days = row.values.get("duration_days")
    if not start_date or not duration_days:
        return
    # A contract's period counts both its first and its last day.
    end_date = start_date + dt.timedelta(days=duration_days - 1)
    if values.setdefault("end_date", end_date) != end_date:
        parameters = {"day_count": (values["end_date"] - start_date).days + 1}
        row.warnings.append(Problem("duration_days", "duration_mismatch", parameters))


def _shorten_long_name(row: ParsedRow, values: dict[str, Any], project: Project | None) -> None:
    full_name = values.get("name", "")
    if len(full_name) <= MAX_NAME_LENGTH:
        return
    values["name"] = shorten_name(full_name, MAX_NAME_LENGTH)
    description = values.get("description") or (project.description if project else None) or ""
    if full_name not in parse_line(description):
        values["description"] = f"{full_name}\n\n{description}".strip()
    row.warnings.append(Problem("name", "name_shortened", {"limit": MAX_NAME_LENGTH}))


def _locate_by_village(row: ParsedRow, values: dict[str, Any], villages: VillageIndex) -> None:
    field = "village" if "village" in row.values else "address"
    text = row.values.get(field)
    if not text:
        row.errors.append(Problem("coordinates", "location_required"))
        return
    try:
        village = villages.find_village(
            extract_village_name(text) or text, row.values.get("district")
        )
    except CellError as error:
        row.errors.append(Problem(field, error.code, {"text": text}))
        return
    values["lat"], values["lng"] = village.lat, village.lng
    village_label = f"{village.name}, {village.district}"
    if "address" not in row.values:
        values["address"] = village_label
    row.warnings.append(Problem(field, "approximate_location", {"village": village_label}))
