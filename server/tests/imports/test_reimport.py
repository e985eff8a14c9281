import pytest

from tests.imports.requests import (
    confirm_sheet,
    create_new_project_sheet,
    create_sheet,
    get_codes,
    post_sheet,
    preview_row,
    preview_sheet,
)
from tests.imports.sheets import DEPARTMENT_SHEET
from tests.support.requests import get_field_errors

CUSTOM_SCHEDULE = [
    {"date": "2027-06-01", "planned_pct": 30},
    {"date": "2027-12-31", "planned_pct": 100},
]


def create_change_sheet(cells):
    return create_sheet({"Tahun Anggaran": "2027", "No. Kontrak": "A/1"} | cells)


@pytest.fixture
def project(create_project):
    return create_project(contract_number="A/1", actual_date="2027-06-01")


@pytest.fixture
def get_project(admin):
    return lambda project: admin.get(f"/projects/{project['id']}").json()


def test_same_sheet_imports_again_with_no_change(admin):
    confirm_sheet(admin, DEPARTMENT_SHEET)

    result = confirm_sheet(admin, DEPARTMENT_SHEET)

    assert result == {
        "created_ids": [],
        "updated_ids": [],
        "unchanged_count": 3,
        "refused_count": 1,
    }


def test_long_names_with_one_beginning_import_again_with_no_change(admin):
    rows = ({"Nama Paket": "Peningkatan " * 14 + name, "No. Kontrak": ""} for name in "AB")
    content = create_new_project_sheet(*rows)
    confirm_sheet(admin, content)

    assert confirm_sheet(admin, content)["unchanged_count"] == 2


def test_preview_shows_old_and_new_values(admin, project):
    row = preview_row(admin, create_change_sheet({"Penyedia": "CV Baru", "Realisasi Fisik": "60"}))

    assert (row["project_id"], row["changed_fields"]) == (
        project["id"],
        ["actual_pct", "contractor"],
    )
    assert (row["old_values"]["actual_pct"], row["values"]["actual_pct"]) == (50, 60)
    assert (row["old_values"]["contractor"], row["values"]["contractor"]) == (
        "CV Contoh Satu",
        "CV Baru",
    )


def test_row_matches_by_name_when_the_project_has_no_contract_number(admin, create_project):
    project = create_project(name="Jalan Mawar")

    row = preview_row(admin, create_change_sheet({"Nama Paket": "Jalan Mawar"}))

    assert (row["project_id"], row["changed_fields"]) == (project["id"], ["contract_number"])


@pytest.mark.parametrize(
    "fields",
    [
        {"contract_number": "A/1", "budget_year": 2026},
        {"contract_number": "B/9", "name": "Pelebaran Jalan Anggrek"},
    ],
)
def test_project_of_another_year_or_contract_is_not_overwritten(admin, create_project, fields):
    create_project(**fields)

    row = preview_row(admin, create_new_project_sheet())

    assert row["action"] == "create"
    assert get_codes(row["warnings"]) == {"contract_number": "similar_project"}


def test_several_matches_are_a_row_error(admin, project, create_project):
    create_project(contract_number="A/1")

    row = preview_row(admin, create_change_sheet({"Realisasi Fisik": "60"}))

    assert get_codes(row["errors"]) == {"contract_number": "several_matches"}


def test_row_without_any_year_is_a_row_error(admin, project):
    row = preview_row(admin, create_sheet({"No. Kontrak": "A/1", "Realisasi Fisik": "60"}))

    assert get_codes(row["errors"]) == {"budget_year": "year_required"}


def test_blank_cells_and_a_village_name_change_nothing(admin, project):
    cells = {"Penyedia": "", "Realisasi Fisik": "-", "Kelurahan": "Sekayu", "Kategori": ""}

    assert preview_row(admin, create_change_sheet(cells))["action"] == "unchanged"


def test_publication_assignments_and_a_custom_schedule_stay(
    admin, supervisor, create_project, get_project
):
    project = create_project(
        contract_number="A/1", schedule=CUSTOM_SCHEDULE, supervisor_ids=[supervisor.id]
    )

    confirm_sheet(admin, create_change_sheet({"Penyedia": "CV Baru"}))

    stored = get_project(project)
    assert (stored["contractor"], stored["published"]) == ("CV Baru", True)
    assert (stored["schedule"], stored["supervisor_ids"]) == (CUSTOM_SCHEDULE, [supervisor.id])


def test_dates_that_break_a_custom_schedule_are_a_row_error(admin, create_project):
    create_project(contract_number="A/1", schedule=CUSTOM_SCHEDULE)

    row = preview_row(admin, create_change_sheet({"Tgl Selesai": "31/01/2028"}))

    assert get_codes(row["errors"]) == {"schedule": "schedule_incomplete"}


def test_newer_progress_stays_current(admin, project, get_project):
    content = create_change_sheet({"Realisasi Fisik": "20"})

    confirm_sheet(admin, content, as_of_date="2027-04-01")

    stored = get_project(project)
    assert (stored["actual_pct"], len(stored["updates"])) == (50, 2)
    assert preview_row(admin, content, as_of_date="2027-04-01")["action"] == "unchanged"


def test_lower_progress_needs_a_note(admin, project):
    content = create_change_sheet({"Realisasi Fisik": "40"})
    note = {"physical_note": "Koreksi hasil opname lapangan"}

    assert get_codes(preview_row(admin, content)["errors"]) == {"actual_pct": "decrease_needs_note"}
    assert preview_row(admin, content, defaults=note)["action"] == "update"


def test_changing_a_published_amount_needs_a_reason(admin, project):
    content = create_change_sheet({"Nilai Kontrak": "4.500.000.000"})

    assert preview_sheet(admin, content)["needs_change_reason"]
    assert get_field_errors(post_sheet(admin, "confirm", content)) == {"change_reason": "required"}


def test_change_enters_the_public_history(admin, viewer, project):
    content = create_change_sheet({"Nilai Kontrak": "4.500.000.000"})
    digest = preview_sheet(admin, content)["digest"]

    confirm_sheet(admin, content, change_reason="Adendum 1", digest=digest)

    [change] = viewer.get(f"/projects/{project['id']}").json()["changes"]
    assert (change["old_value"], change["new_value"], change["reason"]) == (
        4_000_000_000,
        4_500_000_000,
        "Adendum 1",
    )


def test_edit_after_the_preview_is_a_conflict(admin, project):
    content = create_change_sheet({"Penyedia": "CV Baru"})
    digest = preview_sheet(admin, content)["digest"]
    admin.patch(f"/projects/{project['id']}", json={"contractor": "PT Lain"})

    response = post_sheet(admin, "confirm", content, digest=digest)

    assert (response.status_code, response.json()["code"]) == (409, "preview_outdated")
