import pytest
from sqlmodel import select

from tests.support.reports import (
    file_report,
    get_ids,
    list_triage,
    post_report_photo,
    read_report,
    set_report_status,
)
from tilik.reports.models import SearchTerm


@pytest.mark.parametrize(
    ("method", "path", "body", "expected_statuses"),
    [
        # Statuses for a viewer, another citizen, a supervisor and the author.
        ("GET", "/reports/{id}", None, [401, 404, 200, 200]),
        ("PATCH", "/reports/{id}", {"status": "in_review"}, [401, 404, 200, 403]),
        ("DELETE", "/reports/{id}", None, [401, 404, 403, 204]),
        ("POST", "/reports/{id}/read", None, [401, 404, 403, 204]),
        ("DELETE", "/reports/{id}/link", None, [401, 404, 204, 403]),
        ("GET", "/reports/triage", None, [401, 403, 200, 403]),
        ("GET", "/reports/triage/map", None, [401, 403, 200, 403]),
        ("GET", "/reports/nearby?category=road&lat=-7&lng=110.4", None, [401, 200, 200, 200]),
    ],
)
def test_route_admits_the_right_roles(
    report, viewer, neighbor, supervisor, citizen, method, path, body, expected_statuses
):
    responses = [
        actor.request(method, path.format(id=report["id"]), json=body)
        for actor in (viewer, neighbor, supervisor, citizen)
    ]

    assert [response.status_code for response in responses] == expected_statuses


def test_only_citizens_upload_report_photos(viewer, admin):
    assert [post_report_photo(actor).status_code for actor in (viewer, admin)] == [401, 403]


def test_citizen_lists_own_reports_and_staff_list_all(report, citizen, neighbor, supervisor):
    other_report = file_report(neighbor)

    assert get_ids(citizen.get("/reports").json()["items"]) == [report["id"]]
    assert get_ids(supervisor.get("/reports").json()["items"]) == get_ids([other_report, report])


def test_own_reports_are_paged_newest_first(citizen):
    reports = [file_report(citizen) for _ in range(3)]

    first_page = citizen.get("/reports?limit=2").json()
    last_page = citizen.get(f"/reports?limit=2&cursor={first_page['next_cursor']}").json()

    assert get_ids(first_page["items"] + last_page["items"]) == get_ids(reversed(reports))
    assert last_page["next_cursor"] is None


def test_deletion_removes_files_alerts_and_search_terms(
    report, citizen, admin, session, list_photo_files
):
    citizen.delete(f"/reports/{report['id']}")

    assert admin.get(f"/reports/{report['id']}").status_code == 404
    assert list_photo_files() == []
    assert admin.get("/alerts").json()["items"] == []
    assert session.exec(select(SearchTerm)).all() == []


def test_triaged_report_cannot_be_deleted(report, citizen, admin):
    set_report_status(admin, report, "in_review")

    response = citizen.delete(f"/reports/{report['id']}")

    assert (response.status_code, response.json()["code"]) == (409, "report_already_triaged")


def test_account_deletion_leaves_the_report_with_no_author(report, citizen, admin):
    citizen.delete("/account")

    kept_report = read_report(admin, report)

    assert (kept_report["author_id"], kept_report["author_name"]) == (None, None)
    assert admin.get(kept_report["photo_paths"][0]).status_code == 200
    assert get_ids(list_triage(admin)) == [report["id"]]


def test_report_with_no_author_can_be_resolved(report, citizen, admin):
    citizen.delete("/account")

    assert set_report_status(admin, report, "resolved")["status"] == "resolved"
