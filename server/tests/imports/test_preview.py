import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.imports.requests import (
    NEW_PROJECT_CELLS,
    create_new_project_sheet,
    get_codes,
    post_sheet,
    preview_row,
    preview_sheet,
)
from tests.imports.sheets import DEPARTMENT_SHEET, create_workbook
from tests.support.requests import get_field_errors
from tilik.imports.fields import ImportField

VALUE_FIELDS = ("name", "budget_ceiling", "contract_value", "start_date", "end_date", "actual_pct")


def test_department_sheet_is_read(admin):
    rows = preview_sheet(admin, DEPARTMENT_SHEET, as_of_date="2026-07-01")["items"]

    assert [[row["values"][field] for field in VALUE_FIELDS] for row in rows] == [
        ["Pelebaran Jalan Anggrek", 900_000_000, 850_500_000, "2026-01-05", "2026-11-30", 52.25],
        [
            "Jembatan Kali Biru; Tahap I",
            2_000_000_000,
            1_900_000_000,
            "2026-06-01",
            "2026-08-29",
            0,
        ],
        ["Drainase Pasar Dahlia", 75_000_000, 70_000_000, "2026-02-02", "2026-11-02", 100],
        ["Talud Sungai Cemara", 300_000_000, 310_000_000, "2026-04-01", "2026-09-30", 10],
    ]
    assert [row["values"]["category"] for row in rows] == ["road", "bridge", "drainage", "other"]
    assert [row["action"] for row in rows] == ["create", "create", "create", "refuse"]
    assert [get_codes(row["warnings"]) for row in rows[:3]] == [
        {},
        {"contract_value": "rounded"},
        {"village": "approximate_location"},
    ]


def test_preview_writes_nothing(admin):
    preview_sheet(admin, DEPARTMENT_SHEET)

    assert admin.get("/projects").json()["items"] == []


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "Contract value (F10): exceeds the budget ceiling."),
        ("id", "Nilai Kontrak (F10): melebihi pagu anggaran."),
    ],
)
def test_error_names_its_cell_in_the_chosen_language(admin, language, expected):
    row = preview_row(admin, DEPARTMENT_SHEET, language=language)

    assert [error["message"] for error in row["errors"]] == [expected]


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Pagu": "satu miliar"}, {"budget_ceiling": "invalid_money"}),
        ({"Pagu": ""}, {"budget_ceiling": "required"}),
        ({"Pagu": "9" * 17}, {"budget_ceiling": "too_large"}),
        ({"Nama Paket": "#REF!"}, {"name": "formula_error"}),
        ({"Nama Paket": "Jl"}, {"name": "too_short"}),
        ({"Tgl Selesai": "01/01/2026"}, {"end_date": "not_after_start_date"}),
        ({"Tgl Selesai": "", "Masa Pelaksanaan": "6 bulan"}, {"duration_days": "invalid_duration"}),
        ({"Koordinat": ""}, {"coordinates": "location_required"}),
        ({"Koordinat": "", "Kelurahan": "Atlantis"}, {"village": "unknown_village"}),
        ({"Koordinat": "", "Kelurahan": "Purwosari"}, {"village": "ambiguous_village"}),
        ({"Koordinat": "utara", "Kelurahan": "Sekayu"}, {"coordinates": "invalid_coordinates"}),
    ],
)
def test_bad_cell_gives_one_error(admin, cells, expected):
    assert get_codes(preview_row(admin, create_new_project_sheet(cells))["errors"]) == expected


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Koordinat": "7.05, 110.44"}, {"coordinates": "outside_region"}),
        ({"Realisasi Fisik": "0,45"}, {"actual_pct": "possible_fraction"}),
        ({"Masa Pelaksanaan": "180"}, {"duration_days": "duration_mismatch"}),
        ({"Kategori": ""}, {"category": "category_from_name"}),
    ],
)
def test_doubtful_cell_gives_a_warning(admin, cells, expected):
    row = preview_row(admin, create_new_project_sheet(cells))

    assert (row["action"], get_codes(row["warnings"])) == ("create", expected)


@pytest.mark.parametrize(
    "cells",
    [
        {"Kelurahan": "Kel. PURWOSARI", "Kecamatan": "Mijen"},
        {"Lokasi": "Jl. Raya 1, Kel. Purwosari Kec. Mijen"},
    ],
)
def test_village_with_a_shared_name_is_located_by_its_district(admin, cells):
    row = preview_row(admin, create_new_project_sheet({"Koordinat": ""} | cells))

    assert row["warnings"][0]["message"].endswith("at Purwosari, Mijen.")


def test_long_name_is_shortened_at_a_word_and_kept_in_the_description(admin):
    full_name = "Peningkatan " * 14 + "Jalan"

    values = preview_row(admin, create_new_project_sheet({"Nama Paket": full_name}))["values"]

    assert values["name"] == "Peningkatan " * 11 + "Peningkatan…"
    assert values["description"] == full_name


def test_one_value_fills_a_missing_column(admin):
    row = preview_row(admin, create_new_project_sheet(), defaults={"funding_source": "APBD"})

    assert row["values"]["funding_source"] == "APBD"


def test_corrected_column_is_used(admin):
    content = create_new_project_sheet({"Dibayar": "100.000.000"})

    row = preview_row(admin, content, column_fields={"8": "disbursed"})

    assert row["values"]["disbursed"] == 100_000_000


def test_month_first_sheet_is_refused_until_the_order_is_chosen(admin):
    content = create_new_project_sheet({"Tgl Mulai": "03/02/2027", "Tgl Selesai": "08/28/2027"})

    preview = preview_sheet(admin, content)
    row = preview_row(admin, content, date_order="month_first")

    assert preview["has_month_first_dates"]
    assert get_codes(preview["items"][0]["errors"])["start_date"] == "ambiguous_date"
    assert (row["values"]["start_date"], row["errors"]) == ("2027-03-02", [])


def test_repeated_row_is_refused(admin):
    row = preview_row(admin, create_new_project_sheet({}, {"Nama Paket": "Jalan Lain"}))

    assert row["errors"][0]["message"] == "Contract number (B3): repeats row 2."


@pytest.mark.parametrize(
    ("options", "expected"),
    [
        ({"as_of_date": "2027-07-02"}, {"as_of_date": "date_in_future"}),
        ({"sheet_name": "Lain"}, {"file": "header_not_found"}),
        ({"column_fields": {"0": "name", "1": "name"}}, {"column_fields": "invalid"}),
        ({"language": "jv"}, {"language": "invalid"}),
    ],
)
def test_bad_option_is_a_field_error(admin, options, expected):
    assert get_field_errors(post_sheet(admin, "preview", DEPARTMENT_SHEET, **options)) == expected


def test_request_without_a_file_is_a_field_error(admin):
    assert get_field_errors(admin.post("/imports/preview")) == {"file": "required"}


@pytest.mark.parametrize("megabytes", [10.5, 12])
def test_file_over_10_mb_is_refused(admin, megabytes):
    response = post_sheet(admin, "preview", bytes(int(megabytes * 2**20)))

    assert (response.status_code, response.json()["code"]) == (413, "sheet_too_large")


@pytest.mark.parametrize("action", ["preview", "confirm", "refused-rows.xlsx"])
def test_only_an_admin_may_import(viewer, supervisor, action):
    assert post_sheet(viewer, action, DEPARTMENT_SHEET).status_code == 401
    assert post_sheet(supervisor, action, DEPARTMENT_SHEET).status_code == 403


ANY_CELL = st.one_of(
    st.text(st.characters(exclude_categories=["Cc", "Cs", "Cn"]), max_size=200),
    st.floats(),
    st.integers(-(10**18), 10**18),
    st.dates(),
    st.times(),
    st.booleans(),
    st.sampled_from([*NEW_PROJECT_CELLS.values(), "100", "9999", "31/12/2100", None]),
)
ANY_HEADER = st.sampled_from([*NEW_PROJECT_CELLS, *(field.value for field in ImportField)])


@settings(max_examples=40, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(st.dictionaries(ANY_HEADER, ANY_CELL, max_size=4))
def test_any_cells_import_as_previewed(admin, overrides):
    cells = NEW_PROJECT_CELLS | overrides
    content = create_workbook({"Rekap": [list(cells), list(cells.values())]})

    digest = preview_sheet(admin, content)["digest"]

    assert post_sheet(admin, "confirm", content, digest=digest).status_code == 200
    assert post_sheet(admin, "refused-rows.xlsx", content).status_code == 200
