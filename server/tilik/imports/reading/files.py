"""Reads .xlsx and .csv files into rows of cells, within the import limits."""

import csv
import io
import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from datetime import date, datetime
from decimal import Decimal
from functools import lru_cache, partial
from itertools import islice
from math import isfinite
from zipfile import ZipFile

from bs4 import UnicodeDammit
from defusedxml.ElementTree import iterparse
from openpyxl.cell import Cell as WorkbookCell
from openpyxl.cell import MergedCell
from openpyxl.reader.excel import ExcelReader
from openpyxl.utils.escape import unescape
from openpyxl.worksheet.cell_range import CellRange
from openpyxl.worksheet.worksheet import Worksheet
from openpyxl.xml.constants import SHEET_MAIN_NS

from tilik.imports.parsing.cells import Cell

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_UNPACKED_BYTES = 100 * 1024 * 1024
MAX_ROW_COUNT = 10_000
MAX_COLUMN_COUNT = 256
EXCEL_ROW_COUNT = 1_048_576

ZIP_SIGNATURE = b"PK\x03\x04"
# Excel 97-2003 workbooks, and .xlsx files with a password.
COMPOUND_FILE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# What Excel writes on an Indonesian or English system, when there is no byte-order mark.
CSV_ENCODINGS = ["utf-8", "windows-1252"]
MERGE_CELL_TAG = f"{{{SHEET_MAIN_NS}}}mergeCell"
CSV_DELIMITERS = ";,\t|"


class FileError(ValueError):
    """The whole file is refused."""

    def __init__(self, code: str, message: str) -> None:
        super().__init__(message)
        self.code = code


@dataclass(frozen=True, slots=True)
class Row:
    number: int
    cells: list[Cell]

    def get_cell(self, index: int) -> Cell:
        return self.cells[index] if index < len(self.cells) else ""


@dataclass(frozen=True)
class Sheet:
    name: str
    # Yields the non-empty rows lazily, so that only the chosen sheet is read in full.
    read_rows: Callable[[], Iterator[Row]]
    read_merged_ranges: Callable[[], Iterable[CellRange]] = tuple


def read_sheets(content: bytes) -> list[Sheet]:
    """Return the visible sheets. The format is judged by `content`, not by the file name."""
    if content.startswith(COMPOUND_FILE_SIGNATURE):
        raise FileError("legacy_workbook", "file is an .xls or password-protected workbook")
    if content.startswith(ZIP_SIGNATURE):
        return _read_workbook(content)
    return [Sheet("", partial(_read_csv_rows, _decode_text(content)))]


def _decode_text(content: bytes) -> str:
    text = UnicodeDammit(content, user_encodings=CSV_ENCODINGS).unicode_markup
    if text is None or "\0" in text:
        raise FileError("unreadable_sheet", "file is neither an .xlsx workbook nor text")
    return text


def _read_csv_rows(text: str) -> Iterator[Row]:
    def create_reader(delimiter: str, strict: bool = False) -> Iterator[list[str]]:
        lines = io.StringIO(text, newline="")
        return csv.reader(lines, delimiter=delimiter, skipinitialspace=True, strict=strict)

    # csv.Sniffer is misled by title rows and decimal commas. Only the right delimiter splits
    # the header into many cells that start with a letter.
    def count_labels(delimiter: str) -> int:
        records = islice(create_reader(delimiter), 100)
        return max((sum(cell[:1].isalpha() for cell in cells) for cells in records), default=0)

    try:
        # Otherwise an unclosed quote would swallow the rest of the file as one cell.
        records = create_reader(max(CSV_DELIMITERS, key=count_labels), strict=True)
        yield from _number_rows(
            list(map(_convert_text, cells[:MAX_COLUMN_COUNT])) if any(cells) else []
            for cells in records
        )
    except csv.Error as error:
        raise FileError("malformed_csv", f"file is not valid CSV: {error}") from error


def _convert_text(text: str) -> str:
    # A leading apostrophe is how CSV exports keep text from being run as a formula.
    return text[1:].strip() if text.startswith(("'=", "'+", "'-", "'@")) else text.strip()


def _read_workbook(content: bytes) -> list[Sheet]:
    # openpyxl has no error type of its own: a damaged part raises anything from zlib.error
    # to KeyError.
    try:
        unpacked_bytes = sum(entry.file_size for entry in ZipFile(io.BytesIO(content)).infolist())
        if unpacked_bytes > MAX_UNPACKED_BYTES:
            raise FileError(
                "unpacked_too_large", f"file unpacks to over {MAX_UNPACKED_BYTES} bytes"
            )
        reader = ExcelReader(io.BytesIO(content), read_only=True, data_only=True, keep_links=False)
        reader.read()
        part_names = {sheet.name: part.target for sheet, part in reader.parser.find_sheets()}
    except FileError:
        raise
    except Exception as error:
        raise FileError("unreadable_sheet", "file is not a valid .xlsx workbook") from error
    return [
        Sheet(
            worksheet.title,
            partial(_read_worksheet_rows, worksheet),
            partial(_read_merged_ranges, reader.archive, part_names[worksheet.title]),
        )
        for worksheet in reader.wb.worksheets
        if worksheet.sheet_state == "visible"
    ]


def _read_worksheet_rows(worksheet: Worksheet) -> Iterator[Row]:
    # Some writers declare a range smaller than their data.
    worksheet.reset_dimensions()  # type: ignore[attr-defined]
    try:
        yield from _number_rows(
            [_convert_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]
            for cells in islice(worksheet.iter_rows(), EXCEL_ROW_COUNT)
        )
    except Exception as error:
        raise FileError("unreadable_sheet", f"sheet {worksheet.title!r} is damaged") from error


def _read_merged_ranges(archive: ZipFile, part_name: str) -> Iterator[CellRange]:
    # openpyxl's read-only mode skips the ranges, and its other mode holds every cell in memory.
    try:
        with archive.open(part_name) as part:
            for _, element in iterparse(part):
                if element.tag == MERGE_CELL_TAG:
                    yield CellRange(element.attrib["ref"])
                element.clear()
    except Exception as error:
        raise FileError("unreadable_sheet", f"{part_name} has a damaged merged range") from error


def _convert_cell(cell: WorkbookCell | MergedCell) -> Cell:
    value = cell.value
    if value is None:
        return ""
    if isinstance(value, date):
        return value.date() if isinstance(value, datetime) else value
    if isinstance(value, bool) or not isinstance(value, int | float) or not isfinite(value):
        return unescape(str(value)).strip()
    number = Decimal(repr(value)).normalize()
    return f"{number.scaleb(2):f}%" if _is_percent_format(cell.number_format) else number


@lru_cache(maxsize=256)
def _is_percent_format(number_format: str) -> bool:
    # A quoted or escaped percent sign is a literal and does not scale the number.
    return "%" in re.sub(r'"[^"]*"|[\\_].', "", number_format)


def _number_rows(records: Iterable[list[Cell]]) -> Iterator[Row]:
    for number, cells in enumerate(records, start=1):
        if number > EXCEL_ROW_COUNT:
            raise FileError("too_many_rows", f"file has more than {EXCEL_ROW_COUNT} lines")
        if cells.count("") < len(cells):
            yield Row(number, cells)
