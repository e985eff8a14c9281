"""Writes one printable table as an .xlsx workbook."""

import io
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal

from xlsxwriter import Workbook
from xlsxwriter.format import Format
from xlsxwriter.worksheet import Worksheet

CellValue = str | int | float | Decimal | date | None

GENERAL = "General"
TEXT = "@"
MONEY = "#,##0"
PERCENT = "0.00%"
POINTS = "+0.00;-0.00;0.00"
DATE = "dd/mm/yyyy"
DATE_TIME = "dd/mm/yyyy hh:mm"

A4_PAPER = 9
BASE_STYLE = {"border": 1, "border_color": "#BFBFBF", "valign": "top", "text_wrap": True}
HEADER_STYLE = {"bold": True, "bg_color": "#FBE3D6", "align": "center", "valign": "vcenter"}
TOTAL_STYLE = {"bold": True, "bg_color": "#F2F2F2"}


@dataclass(frozen=True)
class SheetColumn:
    header: str
    width: int
    number_format: str = GENERAL
    # Offered as a drop-down list in the rows under the header.
    choices: Sequence[str] = ()
    # Shown when the header is hovered.
    note: str | None = None
    # Unprinted columns come last.
    is_printed: bool = True


def write_workbook(
    sheet_name: str,
    titles: Sequence[str],
    columns: Sequence[SheetColumn],
    rows: Iterable[Sequence[CellValue]],
    total_row: Sequence[CellValue] | None = None,
) -> bytes:
    output = io.BytesIO()
    # Rows are flushed as they are written, so 100,000 of them take constant memory.
    workbook = Workbook(output, {"constant_memory": True})
    worksheet = workbook.add_worksheet(sheet_name)

    for index, title in enumerate(titles):
        style = {"bold": True, "font_size": 14} if index == 0 else {}
        worksheet.write_string(index, 0, title, workbook.add_format(style))
    header_index = len(titles) + 1 if titles else 0
    _write_header(workbook, worksheet, header_index, columns)

    formats = _create_formats(workbook, columns, {})
    row_index = header_index
    for row_index, row in enumerate(rows, start=header_index + 1):
        _write_row(worksheet, row_index, row, formats)
    worksheet.autofilter(header_index, 0, row_index, len(columns) - 1)
    if total_row:
        _write_row(
            worksheet, row_index + 1, total_row, _create_formats(workbook, columns, TOTAL_STYLE)
        )

    if not columns[-1].is_printed:
        printed_count = sum(column.is_printed for column in columns)
        worksheet.print_area(0, 0, row_index + 1, printed_count - 1)
    _set_up_printing(worksheet, header_index)
    workbook.close()
    return output.getvalue()


def _write_header(
    workbook: Workbook, worksheet: Worksheet, row_index: int, columns: Sequence[SheetColumn]
) -> None:
    header_format = workbook.add_format(BASE_STYLE | HEADER_STYLE)
    worksheet.set_row(row_index, 32)
    worksheet.freeze_panes(row_index + 1, 0)
    for index, column in enumerate(columns):
        column_format = workbook.add_format({"num_format": column.number_format})
        worksheet.set_column(index, index, column.width, column_format)
        worksheet.write_string(row_index, index, column.header, header_format)
        if column.note:
            worksheet.write_comment(row_index, index, column.note)
        if column.choices:
            validation = {"validate": "list", "source": list(column.choices)}
            worksheet.data_validation(row_index + 1, index, row_index + 10_000, index, validation)


def _create_formats(
    workbook: Workbook, columns: Sequence[SheetColumn], style: dict[str, object]
) -> list[Format]:
    return [
        workbook.add_format({**BASE_STYLE, **style, "num_format": column.number_format})
        for column in columns
    ]


def _write_row(
    worksheet: Worksheet, row_index: int, row: Sequence[CellValue], formats: Sequence[Format]
) -> None:
    # The generic `write` would turn text that starts with "=" into a formula.
    for index, (value, cell_format) in enumerate(zip(row, formats, strict=True)):
        if value is None or value == "":
            worksheet.write_blank(row_index, index, None, cell_format)
        elif isinstance(value, str):
            worksheet.write_string(row_index, index, value, cell_format)
        elif isinstance(value, datetime):
            worksheet.write_datetime(row_index, index, value.replace(tzinfo=None), cell_format)
        elif isinstance(value, date):
            worksheet.write_datetime(row_index, index, value, cell_format)
        else:
            worksheet.write_number(row_index, index, value, cell_format)


def _set_up_printing(worksheet: Worksheet, header_index: int) -> None:
    worksheet.set_landscape()
    worksheet.set_paper(A4_PAPER)
    worksheet.set_margins(left=0.3, right=0.3, top=0.5, bottom=0.6)
    worksheet.fit_to_pages(1, 0)
    worksheet.repeat_rows(header_index)
    worksheet.set_footer("&R&P / &N")
