import io
from contextlib import suppress
from datetime import date, datetime
from decimal import Decimal
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.imports.sheets import DEPARTMENT_SHEET, create_csv, create_workbook
from tilik.imports.reading.files import FileError
from tilik.imports.reading.table import read_table

HEADER = "No;Nama Paket;Penyedia;Pagu;Tgl Mulai"
PROJECT = "1;Jalan Mawar;CV Alfa;500.000;01/02/2026"


def list_fields(table):
    return [column.field for column in table.columns]


def list_row_numbers(table):
    return [row.number for row in table.rows]


def test_title_column_number_blank_and_total_rows_are_skipped():
    table = read_table(DEPARTMENT_SHEET)

    assert list_row_numbers(table) == [6, 7, 9, 10]
    assert [(row.row_number, row.reason) for row in table.skipped_rows] == [
        (5, "header"),
        (11, "total"),
    ]


def test_budget_year_is_read_from_the_title():
    assert read_table(DEPARTMENT_SHEET).title_budget_year == 2026


def test_money_unit_is_read_from_the_title():
    table = read_table(create_csv("(dalam jutaan rupiah)", HEADER, PROJECT))

    assert table.columns[3].multiplier == 1_000_000


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "cp1252"])
@pytest.mark.parametrize("delimiter", [",", ";", "\t"])
def test_csv_is_read_as_excel_saves_it(encoding, delimiter):
    text = "Nama Paket;Pagu\r\nJalan Café – Tahap 2;500\r\n".replace(";", delimiter)

    assert read_table(text.encode(encoding)).rows[0].cells == ["Jalan Café – Tahap 2", "500"]


def test_utf8_file_with_one_symbol_is_not_read_as_windows_1252():
    assert read_table(create_csv("Pagu;Lintang", "500;−7.05")).rows[0].cells == ["500", "−7.05"]


def test_merged_headers_are_joined_with_their_subheaders():
    rows = [
        ["No", "Nama Paket", "Kontrak", None, "Rencana", "Realisasi", None, None],
        [None, None, "Nomor", "Nilai", "Fisik", "Fisik", "Keuangan", None],
        [None, None, None, "(Rp)", "(%)", "(%)", "(%)", "(Rp)"],
        [1, "Jalan Mawar", "A/1", 500, 60, 50, 20, 100],
    ]

    def merge_headers(workbook):
        for cell_range in ("A1:A3", "B1:B3", "C1:D1", "F1:H1", "G2:H2"):
            workbook.active.merge_cells(cell_range)

    table = read_table(create_workbook({"Rekap": rows}, merge_headers))

    assert list_fields(table) == [
        *(None, "name", "contract_number", "contract_value"),
        *(None, "actual_pct", None, "disbursed"),
    ]
    assert list_row_numbers(table) == [4]


def read_merged_rows(rows, *cell_ranges):
    def merge_cells(workbook):
        for cell_range in cell_ranges:
            workbook.active.merge_cells(cell_range)

    return [row.cells for row in read_table(create_workbook({"Rekap": rows}, merge_cells)).rows]


def test_cell_merged_over_several_projects_describes_each():
    rows = [
        ["Nama Paket", "Pagu", "Tahun Anggaran"],
        ["Jalan Mawar", 500, 2026],
        ["Jalan Melati", 600],
        ["Jalan Dahlia", 700],
    ]

    assert read_merged_rows(rows, "C2:C3") == [
        ["Jalan Mawar", 500, 2026],
        ["Jalan Melati", 600, 2026],
        ["Jalan Dahlia", 700],
    ]


def test_amount_merged_over_several_projects_is_not_repeated():
    rows = [
        ["Nama Paket", "Pagu", "Nilai Kontrak"],
        ["Jalan Mawar", 900, 400],
        ["Jalan Melati", None, 500],
    ]

    assert read_merged_rows(rows, "B2:B3")[1] == ["Jalan Melati", "", 500]


def test_group_header_above_the_header_excludes_planned_progress():
    table = read_table(create_csv(";;Rencana", "Nama Paket;Pagu;Fisik", "Jalan Mawar;500;60"))

    assert list_fields(table) == ["name", "budget_ceiling", None]


def test_summary_table_and_signature_under_the_data_are_skipped():
    table = read_table(
        create_csv(
            *(HEADER, PROJECT, ";J U M L A H;;500.000;", ""),
            *("No;Status;Jumlah Paket;Nilai", "1;Selesai;4;300.000", "2;Berjalan;2;200.000", ""),
            *(";;;;Semarang, 30 Juni 2026", ";;;;Kepala Dinas"),
        )
    )

    assert list_row_numbers(table) == [2]


def test_rows_after_a_subtotal_and_a_repeated_header_are_read():
    table = read_table(
        create_csv(
            *(HEADER, "A;BINA MARGA;;;", PROJECT, ";Sub Total;;500.000;"),
            *(HEADER, "B;SUMBER DAYA AIR;;;", PROJECT),
        )
    )

    assert list_row_numbers(table) == [3, 7]


@pytest.mark.parametrize("line", ["(1);(2);(3);(4);5=3+4", "1.0;2.0;3.0;4.0;5.0", "1;2;5;3;4"])
def test_column_number_row_is_skipped(line):
    assert list_row_numbers(read_table(create_csv(HEADER, line, PROJECT))) == [3]


def test_total_without_a_label_is_skipped():
    assert read_table(create_csv(HEADER, PROJECT, ";;;500.000;")).skipped_rows[0].reason == "total"


def test_project_whose_name_starts_with_total_is_read():
    table = read_table(create_csv(HEADER, "1;Total Rehab Gedung;CV Alfa;500.000;01/02/2026"))

    assert list_row_numbers(table) == [2]


def test_incomplete_numbered_row_after_a_gap_is_read():
    assert list_row_numbers(read_table(create_csv(HEADER, PROJECT, "", "2;Jalan Baru;;;"))) == [
        2,
        4,
    ]


def test_workbook_cells_keep_their_types():
    rows = [
        ["Nama Paket", "Pagu", "Tgl Mulai", "Realisasi Fisik", "Rencana"],
        ["Jalan Mawar", 1250000.5, datetime.fromisoformat("2026-02-04T23:30"), 0.455, 45.5],
    ]

    def format_percentages(workbook):
        workbook.active["D2"].number_format = "0.0%"
        workbook.active["E2"].number_format = '0.0"%"'

    table = read_table(create_workbook({"Rekap": rows}, format_percentages))

    assert table.rows[0].cells[1:] == [
        Decimal("1250000.5"),
        date(2026, 2, 4),
        "45.5%",
        Decimal("45.5"),
    ]


def test_sheets_without_a_table_are_not_offered():
    rows = [["Nama Paket", "Pagu"], ["Jalan Mawar", 500]]

    table = read_table(create_workbook({"Sampul": [["Laporan"]], "Jalan": rows, "Air": rows}))

    assert (table.sheet_name, table.sheet_names) == ("Jalan", ["Jalan", "Air"])


def test_chosen_sheet_is_read():
    header = ["Nama Paket", "Pagu"]
    content = create_workbook({"Jalan": [header, ["Jalan", 1]], "Air": [header, ["Talud", 2]]})

    assert read_table(content, sheet_name="Air").rows[0].cells[0] == "Talud"


def test_corrected_column_takes_its_field_from_the_matched_one():
    table = read_table(create_csv(HEADER, PROJECT), column_fields={2: "name"})

    assert list_fields(table) == [None, None, "name", "budget_ceiling", "start_date"]


def create_zip(name, content):
    output = io.BytesIO()
    with ZipFile(output, "w", ZIP_DEFLATED, compresslevel=1) as archive:
        archive.writestr(name, content)
    return output.getvalue()


@pytest.mark.parametrize(
    ("create_content", "code"),
    [
        (lambda: b"", "header_not_found"),
        (lambda: b"a;b\n1;2", "header_not_found"),
        (lambda: b"\x89PNG\r\n\x1a\n\x00\x00\x00\rIHDR\x00", "unreadable_sheet"),
        (lambda: create_csv(HEADER, '1;"Jalan Mawar', PROJECT), "malformed_csv"),
        (lambda: b"\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1", "legacy_workbook"),
        (lambda: create_zip("word/document.xml", "<w/>"), "unreadable_sheet"),
        (lambda: create_zip("xl/workbook.xml", bytes(100 * 2**20 + 1)), "unpacked_too_large"),
        (lambda: create_csv(HEADER, *[PROJECT] * 10_001), "too_many_rows"),
    ],
)
def test_file_is_refused_with_its_cause(create_content, code):
    with pytest.raises(FileError) as error:
        read_table(create_content())

    assert error.value.code == code


WORKBOOK = create_workbook({"Rekap": [HEADER.split(";"), PROJECT.split(";")]})


@given(content=st.sampled_from([WORKBOOK, DEPARTMENT_SHEET]), data=st.data())
def test_damaged_file_gives_a_table_or_a_file_error(content, data):
    start = data.draw(st.integers(0, len(content)))
    end = start + data.draw(st.integers(0, 20))

    with suppress(FileError):
        assert read_table(
            content[:start] + data.draw(st.binary(max_size=20)) + content[end:]
        ).columns
