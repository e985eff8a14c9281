import io
from datetime import datetime

import pytest
from openpyxl import load_workbook

from tests.imports.requests import confirm_sheet, preview_sheet

HEADER_ROW_NUMBER = 5


def load_recap(actor, **params):
    response = actor.get("/exports/recap.xlsx", params={"language": "en"} | params)
    return load_workbook(io.BytesIO(response.content)).active


def list_records(worksheet):
    header, *rows = worksheet.iter_rows(min_row=HEADER_ROW_NUMBER, values_only=True)
    return [dict(zip(header, row, strict=True)) for row in rows]


def test_recap_has_number_and_date_cells(supervisor, create_project):
    create_project(actual_pct=30)

    record = list_records(load_recap(supervisor))[0]

    assert record["End date"] == datetime.fromisoformat("2027-12-31")
    assert (record["Contract value"], record["Disbursed (%)"]) == (4_000_000_000, 0.25)
    assert (record["Planned progress"], record["Actual progress"]) == (0.4973, 0.3)
    assert (record["Deviation (points)"], record["Status"]) == (-19.73, "Late")


def test_total_is_weighted_by_contract_value(admin, create_project):
    create_project(contract_value=3_000_000_000, actual_pct=60)
    create_project(contract_value=1_000_000_000, actual_pct=20)

    total = list_records(load_recap(admin))[-1]

    assert (total["Contract value"], total["Actual progress"]) == (4_000_000_000, 0.5)


def test_recap_is_limited_to_the_year(admin, create_project):
    create_project(name="Jalan Lama", budget_year=2026)
    create_project(name="Jalan Baru")

    records = list_records(load_recap(admin, year=2026))

    assert [record["Project name"] for record in records[:-1]] == ["Jalan Lama"]


def test_text_that_starts_with_an_equals_sign_stays_text(admin, create_project):
    create_project(name="=SUM(A1:A9)")

    cell = load_recap(admin)["B6"]

    assert (cell.value, cell.data_type) == ("=SUM(A1:A9)", "s")


def test_recap_prints_in_landscape_with_its_header_on_every_page(admin):
    worksheet = load_recap(admin)

    assert (worksheet.page_setup.orientation, worksheet.print_title_rows) == ("landscape", "$5:$5")


def test_recap_is_for_staff(viewer, citizen):
    assert viewer.get("/exports/recap.xlsx").status_code == 401
    assert citizen.get("/exports/recap.xlsx").status_code == 403


@pytest.mark.parametrize("params", [{"language": "id"}, {"language": "en", "year": 2027}])
def test_recap_imports_back_with_no_change(admin, create_project, params):
    create_project(name="Total  Rehab\nGedung", category="building", actual_pct=33.33)
    create_project(name="=1+1", contractor="", lat=-7.012345678901234, actual_pct=0.07)
    create_project(name="Jalan Mawar", contract_number="007", budget_year=2027, actual_pct=0)
    create_project(name="Jalan Mawar", contract_value=0, disbursed=0, category="other")
    create_project(name="Talud _x000D_ 🌉", budget_ceiling=10**15, funding_source="APBD")
    create_project(name="Jumlah", end_date="2027-03-01", actual_pct=100, actual_date="2027-02-20")
    recap = admin.get("/exports/recap.xlsx", params=params).content

    rows = preview_sheet(admin, recap)["items"]

    assert [(row["action"], row["warnings"]) for row in rows] == [("unchanged", [])] * 6


def test_recap_restores_a_deleted_project(admin, create_project):
    project_id = create_project()["id"]
    recap = admin.get("/exports/recap.xlsx").content
    admin.delete(f"/projects/{project_id}")

    assert len(confirm_sheet(admin, recap)["created_ids"]) == 1
