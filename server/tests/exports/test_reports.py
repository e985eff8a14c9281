import io
from datetime import datetime

from openpyxl import load_workbook

from tests.support.reports import file_report, set_report_status

HEADER_ROW_NUMBER = 5


def list_rows(staff):
    response = staff.get("/exports/reports.xlsx", params={"language": "en"})
    header, *rows = load_workbook(io.BytesIO(response.content)).active.iter_rows(HEADER_ROW_NUMBER)
    return [dict(zip((cell.value for cell in header), row, strict=True)) for row in rows]


def test_report_has_its_status_note_and_local_time(supervisor, citizen):
    set_report_status(supervisor, file_report(citizen), "resolved", "Sudah ditambal")

    [row] = list_rows(supervisor)

    assert (row["Status"].value, row["Staff note"].value) == ("Resolved", "Sudah ditambal")
    assert row["Received"].value == datetime.fromisoformat("2027-07-01T10:00")


def test_linked_report_names_its_primary_ticket(admin, citizen, create_user):
    primary = file_report(citizen)
    file_report(create_user("citizen"), duplicate_of_id=primary["id"])

    linked_row, primary_row = list_rows(admin)

    assert linked_row["Linked to"].value == primary["ticket_number"]
    assert primary_row["Citizens affected"].value == 2


def test_description_that_starts_with_an_equals_sign_stays_text(admin, citizen):
    file_report(citizen, description='=HYPERLINK("https://example.org")')

    assert list_rows(admin)[0]["Description"].data_type == "s"


def test_description_that_looks_like_rich_text_markup_stays_text(admin, citizen):
    file_report(citizen, description="<r>Jalan & jembatan</r>")

    assert list_rows(admin)[0]["Description"].value == "<r>Jalan & jembatan</r>"


def test_workbook_names_no_citizen(admin, create_user):
    file_report(create_user("citizen", display_name="Siti Rahayu"))

    assert "Siti Rahayu" not in [cell.value for cell in list_rows(admin)[0].values()]


def test_reports_workbook_is_for_staff(viewer, citizen):
    assert viewer.get("/exports/reports.xlsx").status_code == 401
    assert citizen.get("/exports/reports.xlsx").status_code == 403
