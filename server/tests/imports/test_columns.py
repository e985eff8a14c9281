import pytest

from tilik.imports.reading.columns import match_columns


def match_fields(*headers):
    return [column.field for column in match_columns([(header,) for header in headers])]


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("Nama Paket", "name"),
        ("NAMA\nPEKERJAAN", "name"),
        ("nama_paket", "name"),
        ("Project name", "name"),
        ("Penyedia", "contractor"),
        ("Rekanan", "contractor"),
        ("PAGU (Rp)", "budget_ceiling"),
        ("Nilai Kontrak (termasuk PPN)", "contract_value"),
        ("Nilai Kontrk", "contract_value"),
        ("contractValue", "contract_value"),
        ("Realisasi Keuangan", "disbursed"),
        ("Realisasi Fisik ( % )", "actual_pct"),
        ("actual_pct", "actual_pct"),
        ("Realisasi Fisik s.d. Minggu Ini", "actual_pct"),
        ("No. Kontrak", "contract_number"),
        ("Tgl Mulai", "start_date"),
        ("Tanggal Selesai", "end_date"),
        ("Masa Pelaksanaan (Hari)", "duration_days"),
        ("Tahun Anggaran", "budget_year"),
        ("Sumber Dana", "funding_source"),
        ("Kecamatan", "district"),
        ("Desa/Kel.", "village"),
        ("Koordinat", "coordinates"),
        ("Tanggal PHO", "completion_date"),
    ],
)
def test_header_is_matched(header, expected):
    assert match_fields(header) == [expected]


@pytest.mark.parametrize(
    "header",
    [
        "HPS",
        "Nilai Kontrak (HPS)",
        "Rencana Fisik",
        "Realisasi Keuangan (%)",
        "Realisasi Fisik Bulan Lalu",
        "Masa Pelaksanaan (Bulan)",
        "Realisasi Fisik Minggu Ini",
        "Tanggal Kontrak",
        "No",
    ],
)
def test_similar_header_with_another_meaning_is_not_matched(header):
    assert match_fields(header) == [None]


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        (("Progress Fisik (%)", "Realisasi"), "actual_pct"),
        (("Progress Fisik (%)", "Rencana"), None),
        (("Waktu Pelaksanaan", "Mulai"), "start_date"),
        (("Penyedia", "Nama"), "contractor"),
        (("Penyedia", "Alamat"), None),
    ],
)
def test_subheader_is_matched_with_its_group(path, expected):
    assert match_columns([path])[0].field == expected


def test_specific_header_wins_over_a_general_one():
    assert match_fields("Kegiatan", "Nama Paket") == [None, "name"]


def test_equal_headers_are_left_for_the_admin_to_choose():
    columns = match_columns([("Nilai Kontrak",), ("Nilai Kontrak",)])

    assert [(column.field, column.ambiguous_field) for column in columns] == [
        (None, "contract_value"),
        (None, "contract_value"),
    ]


@pytest.mark.parametrize(
    ("header", "expected"), [("Pagu (Rp juta)", 1_000_000), ("Pagu (Rp 000)", 1000), ("Pagu", 1)]
)
def test_money_unit_is_read_from_the_header(header, expected):
    assert match_columns([(header,)])[0].multiplier == expected
