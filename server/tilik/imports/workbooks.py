"""The blank template, and the refused rows of an import."""

from decimal import Decimal

from tilik.exports.workbook import (
    DATE,
    GENERAL,
    MONEY,
    TEXT,
    CellValue,
    SheetColumn,
    write_workbook,
)
from tilik.imports.parsing.cells import Cell, format_cell
from tilik.imports.plan import ImportPlan
from tilik.imports.preview import present_problems
from tilik.imports.schemas import RowAction
from tilik.labels import CATEGORY_LABELS, FIELD_LABELS, Language, Text
from tilik.projects.models import ProjectCategory

TEMPLATE_SHEET_NAME = Text("Projects", "Paket")
TEMPLATE_TITLES = (
    Text("Project list", "Daftar Paket Pekerjaan"),
    Text(
        "One project a row. A new project needs a name, both amounts, both dates (or a start "
        "date and a duration), and coordinates or a village.",
        "Satu paket per baris. Paket baru memerlukan nama, pagu, nilai kontrak, kedua tanggal "
        "(atau tanggal mulai dan masa pelaksanaan), serta koordinat atau desa/kelurahan.",
    ),
)
EXAMPLE = Text("Example: {}", "Contoh: {}")
# Field, column width, number format, example.
TEMPLATE_COLUMNS = (
    ("name", 44, TEXT, None),
    ("category", 13, TEXT, None),
    ("contractor", 26, TEXT, None),
    ("contract_number", 20, TEXT, "620/01/2026"),
    ("budget_year", 11, GENERAL, "2026"),
    ("funding_source", 12, TEXT, "APBD"),
    ("budget_ceiling", 18, MONEY, "1250000000"),
    ("contract_value", 18, MONEY, "1187500000"),
    ("disbursed", 18, MONEY, "350000000"),
    ("start_date", 13, DATE, "28/03/2026"),
    ("end_date", 13, DATE, "28/08/2026"),
    ("duration_days", 13, GENERAL, "180"),
    ("actual_pct", 11, "0.00%", "45,5%"),
    ("completion_date", 13, DATE, "20/08/2026"),
    ("district", 18, TEXT, None),
    ("village", 18, TEXT, None),
    ("coordinates", 24, TEXT, "-7.0512, 110.4381"),
)

REFUSED_SHEET_NAME = Text("Refused rows", "Baris Ditolak")
ROW_NUMBER_HEADER = Text("Source row", "Baris Asal")
CAUSE_HEADER = Text("Cause", "Penyebab")


def write_template(language: Language) -> bytes:
    categories = [CATEGORY_LABELS[category].translate(language) for category in ProjectCategory]
    columns = [
        SheetColumn(
            FIELD_LABELS[field].translate(language),
            width,
            number_format,
            choices=categories if field == "category" else (),
            note=EXAMPLE.translate(language).format(example) if example else None,
        )
        for field, width, number_format, example in TEMPLATE_COLUMNS
    ]
    titles = [title.translate(language) for title in TEMPLATE_TITLES]
    return write_workbook(TEMPLATE_SHEET_NAME.translate(language), titles, columns, rows=[])


def write_refused_rows(plan: ImportPlan) -> bytes:
    """Keep the sheet's own titles and headers, so that the corrected file imports the same way."""
    language = plan.options.language
    source_columns = plan.table.columns
    columns = [
        SheetColumn(ROW_NUMBER_HEADER.translate(language), 8),
        SheetColumn(CAUSE_HEADER.translate(language), 60),
        *(SheetColumn(column.header, 20) for column in source_columns),
    ]
    rows = (
        [
            row.source.number,
            "\n".join(error.message for error in present_problems(row, row.errors, language)),
            *(_convert_cell(row.source.get_cell(column.index)) for column in source_columns),
        ]
        for row in (row_plan.row for row_plan in plan.list_rows(RowAction.REFUSE))
    )
    return write_workbook(REFUSED_SHEET_NAME.translate(language), plan.table.titles, columns, rows)


def _convert_cell(cell: Cell) -> CellValue:
    return cell if isinstance(cell, Decimal) else format_cell(cell)
