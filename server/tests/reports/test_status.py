import pytest

from tests.support.reports import read_report, set_report_status
from tests.support.requests import get_field_errors
from tilik.push.delivery import send_due_messages


def test_authors_list_shows_the_status_and_note(report, citizen, admin):
    set_report_status(admin, report, "resolved", "Sudah ditambal.")

    [item] = citizen.get("/reports").json()["items"]

    assert (item["status"], item["staff_note"]) == ("resolved", "Sudah ditambal.")


def test_timeline_keeps_every_change(report, citizen, admin, supervisor):
    set_report_status(admin, report, "in_review", "Tim survei berangkat.")
    set_report_status(supervisor, report, "in_progress")
    set_report_status(supervisor, report, "in_progress", "Menunggu aspal.")

    timeline = read_report(citizen, report)["timeline"]

    assert [(entry["status"], entry["note"]) for entry in timeline] == [
        ("submitted", None),
        ("in_review", "Tim survei berangkat."),
        ("in_progress", None),
        ("in_progress", "Menunggu aspal."),
    ]


def test_only_staff_see_who_changed_the_status(report, citizen, admin):
    set_report_status(admin, report, "in_review")

    assert read_report(admin, report)["timeline"][1]["author_name"] == "Test admin"
    assert read_report(citizen, report)["timeline"][1]["author_name"] is None


@pytest.mark.parametrize("note", [None, "   "])
def test_rejection_needs_a_note(report, admin, note):
    body = {"status": "rejected", "staff_note": note}

    response = admin.patch(f"/reports/{report['id']}", json=body)

    assert get_field_errors(response) == {"staff_note": "rejection_needs_note"}


def test_repeated_change_adds_no_timeline_entry(report, admin):
    set_report_status(admin, report, "rejected", "Jalan provinsi.")

    repeated = set_report_status(admin, report, "rejected", "Jalan provinsi.")

    assert len(repeated["timeline"]) == 2


def test_change_pushes_to_the_author_in_their_language(
    report, citizen, admin, services, push_sender
):
    token = citizen.register_device(language="id")

    set_report_status(admin, report, "resolved", "Sudah ditambal.")
    send_due_messages(services)

    [message] = push_sender.messages
    assert (message.token, message.url) == (token, f"/reports/{report['id']}")
    assert message.title == f"Aduan #{report['ticket_number']:04d}: Selesai"
    assert message.body == "Sudah ditambal."


def test_change_marks_the_report_unread(report, citizen, admin):
    set_report_status(admin, report, "in_review")

    page = citizen.get("/reports").json()

    assert (report["unread"], page["items"][0]["unread"], page["unread_count"]) == (False, True, 1)


def test_author_marks_the_report_read(report, citizen, admin):
    set_report_status(admin, report, "in_review")

    citizen.post(f"/reports/{report['id']}/read")

    assert citizen.get("/reports").json()["unread_count"] == 0
