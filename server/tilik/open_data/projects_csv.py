"""Published projects as one flat table."""

import csv
import io
from collections.abc import Sequence

from tilik.projects.snapshots import ProjectSnapshot

COLUMNS = (
    *("id", "name", "description", "category", "contractor", "contract_number", "budget_year"),
    *("funding_source", "address", "district", "lat", "lng", "start_date", "end_date"),
    *("budget_ceiling", "contract_value", "disbursed", "planned_pct", "actual_pct", "deviation"),
    *("last_update_date", "status", "problem_flag", "completed_on_target"),
)
FORMULA_PREFIXES = ("=", "+", "-", "@", "\t", "\r")


def write_projects_csv(projects: Sequence[ProjectSnapshot], web_url: str) -> bytes:
    output = io.StringIO()
    writer = csv.writer(output)
    writer.writerow([*COLUMNS, "url"])
    for project in projects:
        cells = (_format_value(getattr(project, column)) for column in COLUMNS)
        writer.writerow([*cells, f"{web_url}/projects/{project.id}"])
    return output.getvalue().encode()


def _format_value(value: object) -> object:
    if isinstance(value, bool):
        return str(value).lower()
    # A spreadsheet runs such text as a formula; after an apostrophe it stays text.
    if isinstance(value, str) and value.startswith(FORMULA_PREFIXES):
        return f"'{value}"
    return value
