"""The recap workbook: every project's plan, progress and money, for the weekly meeting."""

import datetime as dt
from collections.abc import Sequence
from decimal import Decimal

from tilik.exports.workbook import (
    DATE,
    GENERAL,
    MONEY,
    PERCENT,
    POINTS,
    CellValue,
    SheetColumn,
    write_workbook,
)
from tilik.labels import (
    CATEGORY_LABELS,
    FIELD_LABELS,
    PROJECT_STATUS_LABELS,
    Language,
    Text,
    describe_as_of,
)
from tilik.projects.rules import calculate_financial_pct
from tilik.projects.snapshots import ProjectSnapshot
from tilik.summary.totals import calculate_totals

SHEET_NAME = Text("Recap", "Rekap")
TITLE = Text("Project progress recap", "Rekapitulasi Kemajuan Paket Pekerjaan")
TOTAL = Text("Total (weighted by contract value)", "Jumlah (tertimbang nilai kontrak)")

LABELS = FIELD_LABELS | {
    "number": Text("No", "No"),
    "disbursed_pct": Text("Disbursed (%)", "Keuangan (%)"),
    "planned_pct": Text("Planned progress", "Rencana Fisik"),
    "deviation": Text("Deviation (points)", "Deviasi (poin)"),
    "status": Text("Status", "Status"),
}
# Key: column width and number format.
PRINTED_COLUMNS = {
    "number": (6, GENERAL),
    "name": (38, GENERAL),
    "contractor": (20, GENERAL),
    "contract_number": (16, GENERAL),
    "start_date": (11, DATE),
    "end_date": (11, DATE),
    "budget_ceiling": (19, MONEY),
    "contract_value": (19, MONEY),
    "disbursed": (19, MONEY),
    "disbursed_pct": (11, PERCENT),
    "planned_pct": (10, PERCENT),
    "actual_pct": (10, PERCENT),
    "deviation": (10, POINTS),
    "status": (14, GENERAL),
}
# For filtering, and for importing the recap into an empty database.
UNPRINTED_COLUMNS = {
    "category": (12, GENERAL),
    "budget_year": (11, GENERAL),
    "funding_source": (12, GENERAL),
    "district": (18, GENERAL),
    "address": (36, GENERAL),
    "lat": (12, GENERAL),
    "lng": (12, GENERAL),
}
COLUMNS = PRINTED_COLUMNS | UNPRINTED_COLUMNS


def write_recap(
    projects: Sequence[ProjectSnapshot],
    year: int | None,
    today: dt.date,
    publisher_name: str,
    language: Language,
) -> bytes:
    period = describe_as_of(today, language)
    if year:
        period = f"{FIELD_LABELS['budget_year'].translate(language)} {year} · {period}"
    columns = [
        SheetColumn(
            LABELS[key].translate(language), width, number_format, is_printed=key in PRINTED_COLUMNS
        )
        for key, (width, number_format) in COLUMNS.items()
    ]
    ordered_projects = sorted(
        projects, key=lambda project: (project.year, project.name, project.id)
    )
    return write_workbook(
        SHEET_NAME.translate(language),
        [TITLE.translate(language), publisher_name, period],
        columns,
        (
            _create_row(number, project, language)
            for number, project in enumerate(ordered_projects, 1)
        ),
        _create_total_row(projects, language),
    )


def _create_row(number: int, project: ProjectSnapshot, language: Language) -> list[CellValue]:
    disbursed_pct = calculate_financial_pct(project.disbursed, project.contract_value)
    cells: dict[str, CellValue] = {
        "number": number,
        "disbursed_pct": _convert_to_fraction(disbursed_pct),
        "planned_pct": _convert_to_fraction(project.planned_pct),
        "actual_pct": _convert_to_fraction(project.actual_pct),
        "status": PROJECT_STATUS_LABELS[project.status].translate(language),
        "category": CATEGORY_LABELS[project.category].translate(language),
    }
    return [cells[key] if key in cells else getattr(project, key) for key in COLUMNS]


def _create_total_row(projects: Sequence[ProjectSnapshot], language: Language) -> list[CellValue]:
    totals = calculate_totals(projects)
    cells: dict[str, CellValue] = {
        "name": TOTAL.translate(language),
        "budget_ceiling": sum(project.budget_ceiling for project in projects),
        "contract_value": totals.contract_value,
        "disbursed": totals.disbursed,
        "disbursed_pct": _convert_to_fraction(totals.disbursed_pct),
        "planned_pct": _convert_to_fraction(totals.planned_pct),
        "actual_pct": _convert_to_fraction(totals.actual_pct),
    }
    if totals.actual_pct is not None and totals.planned_pct is not None:
        cells["deviation"] = totals.actual_pct - totals.planned_pct
    return [cells.get(key) for key in COLUMNS]


def _convert_to_fraction(pct: Decimal | None) -> Decimal | None:
    """A percent-formatted cell stores 45.5% as 0.455."""
    return None if pct is None else pct / 100
