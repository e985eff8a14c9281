from uuid import uuid4

import pytest

from tests.support.reports import (
    LAT,
    create_report_body,
    file_report,
    get_ids,
    list_triage,
    read_report,
    set_report_status,
)
from tests.support.requests import run_concurrently
from tilik.push.delivery import send_due_messages


@pytest.fixture
def linked_report(report, neighbor):
    return file_report(neighbor, description="Aspal terkelupas", duplicate_of_id=report["id"])


def list_groups(staff, **params):
    return [(item["id"], item["affected_count"]) for item in list_triage(staff, **params)]


def test_staff_see_linked_reports_as_one(report, linked_report, admin):
    assert list_groups(admin) == [(report["id"], 2)]
    assert get_ids(read_report(admin, report)["linked_reports"]) == [linked_report["id"]]
    assert get_ids(read_report(admin, linked_report)["linked_reports"]) == [report["id"]]


def test_authors_see_nothing_of_each_other(report, linked_report, citizen, neighbor):
    assert read_report(citizen, report)["linked_reports"] == []
    assert read_report(neighbor, linked_report)["linked_reports"] == []
    assert neighbor.get(f"/reports/{report['id']}").status_code == 404


def test_citizen_who_reports_twice_counts_once(report, citizen, admin):
    file_report(citizen, duplicate_of_id=report["id"])

    assert list_groups(admin) == [(report["id"], 1)]


def test_link_to_a_linked_report_joins_its_primary(report, linked_report, add_report):
    assert add_report(duplicate_of_id=linked_report["id"])["duplicate_of_id"] == report["id"]


def test_link_to_a_missing_report_is_dropped(add_report):
    assert add_report(duplicate_of_id=str(uuid4()))["duplicate_of_id"] is None


@pytest.mark.parametrize("overrides", [{"category": "flood"}, {"lat": LAT + 0.001}])
def test_link_to_a_different_problem_is_dropped(report, add_report, overrides):
    assert add_report(duplicate_of_id=report["id"], **overrides)["duplicate_of_id"] is None


def test_link_to_a_closed_report_is_dropped(report, admin, add_report):
    set_report_status(admin, report, "resolved")

    new_report = add_report(duplicate_of_id=report["id"])

    assert (new_report["duplicate_of_id"], new_report["status"]) == (None, "submitted")


def test_joining_report_takes_the_status_but_not_the_note(report, admin, add_report):
    set_report_status(admin, report, "in_progress", "Terima kasih, Bu Siti.")

    new_report = add_report(duplicate_of_id=report["id"])

    assert new_report["status"] == "in_progress"
    assert "Siti" not in str(new_report)


def test_status_changes_for_the_whole_group(
    report, linked_report, citizen, neighbor, admin, services, push_sender
):
    tokens = {citizen.register_device(), neighbor.register_device()}

    set_report_status(admin, linked_report, "resolved", "Sudah ditambal.")
    send_due_messages(services)

    for member in (read_report(citizen, report), read_report(neighbor, linked_report)):
        assert (member["status"], member["staff_note"]) == ("resolved", "Sudah ditambal.")
    assert {message.token for message in push_sender.messages} == tokens


def test_unlinked_report_is_triaged_alone(report, linked_report, admin):
    admin.delete(f"/reports/{linked_report['id']}/link")
    set_report_status(admin, report, "resolved")

    assert list_groups(admin) == [(linked_report["id"], 1), (report["id"], 1)]
    assert read_report(admin, linked_report)["status"] == "submitted"


def test_next_oldest_report_replaces_a_deleted_primary(
    report, linked_report, add_report, citizen, admin
):
    newest_report = add_report(duplicate_of_id=report["id"])

    citizen.delete(f"/reports/{report['id']}")

    assert list_groups(admin, q="terkelupas") == [(linked_report["id"], 2)]
    assert read_report(admin, newest_report)["duplicate_of_id"] == linked_report["id"]


def test_deleting_a_linked_report_lowers_the_count(report, linked_report, neighbor, admin):
    neighbor.delete(f"/reports/{linked_report['id']}")

    assert list_groups(admin) == [(report["id"], 1)]


def test_search_finds_a_group_by_any_member(report, linked_report, admin):
    for query in ("terkelupas", f"#{linked_report['ticket_number']}"):
        assert list_groups(admin, q=query) == [(report["id"], 2)]


def test_search_follows_an_unlinked_report(report, linked_report, admin):
    admin.delete(f"/reports/{linked_report['id']}/link")

    assert list_groups(admin, q="terkelupas") == [(linked_report["id"], 1)]
    assert list_groups(admin, q="lubang") == [(report["id"], 1)]


def test_concurrent_links_and_a_status_change_leave_one_consistent_group(
    report, create_user, admin
):
    citizens = [create_user("citizen") for _ in range(8)]
    bodies = [create_report_body(citizen, duplicate_of_id=report["id"]) for citizen in citizens]

    def send_request(index):
        if index == 8:
            return admin.patch(f"/reports/{report['id']}", json={"status": "in_progress"})
        return citizens[index].post("/reports", json=bodies[index])

    assert all(response.is_success for response in run_concurrently(send_request, 9))
    assert list_groups(admin) == [(report["id"], 9)]
    assert {item["status"] for item in admin.get("/reports").json()["items"]} == {"in_progress"}
