"""A route runs as many SQL statements for many records as for one."""

import pytest

from tests.contract.access_tables import PUBLISHED_TABLE, USER_KINDS, parse_table
from tests.contract.valid_requests import create_request_options
from tests.support.files import upload_media
from tests.support.queries import count_queries
from tests.support.reports import file_report

STATUSES_BY_ROUTE = parse_table(PUBLISHED_TABLE)
READ_ROUTES = [route for route in STATUSES_BY_ROUTE if route.startswith("GET")]
# The writes whose response, alerts or pushes depend on related records.
WRITE_ROUTES = [
    "PATCH /projects/{project_id}",
    "DELETE /projects/{project_id}",
    "POST /projects/{project_id}/updates",
    "POST /projects/{project_id}/comments",
    "POST /media",
    "POST /reports",
    "PATCH /reports/{report_id}",
    "POST /alerts/read-all",
    "DELETE /account",
]


@pytest.fixture
def add_related_records(create_user, create_project):
    """Return a function that adds one of each record that a route reads, by new users."""

    def add(users, record_ids):
        project = {"id": record_ids["project_id"]}
        path = f"/projects/{project['id']}"
        admin, citizen = create_user("admin"), create_user("citizen")
        for user in (admin, citizen):
            user.register_device()
        other_project = create_project(actual_pct=0, supervisor_ids=[users.assigned.id])
        comment = citizen.post(f"{path}/comments", json={"body": "Kapan selesai?"}).json()
        camera = {"name": "Kamera", "stream_url": "https://camera.test/live.m3u8"}
        disbursed = admin.get(path).json()["disbursed"] + 1
        file_report(citizen, duplicate_of_id=record_ids["report_id"])
        file_report(users.other)
        responses = [
            admin.post(f"{path}/updates", json={"actual_pct": 30}),
            admin.post(f"{path}/cameras", json=camera),
            admin.patch(path, json={"disbursed": disbursed}),
            upload_media(admin, project),
            citizen.put(f"/follows/{project['id']}"),
            users.owner.put(f"/follows/{other_project['id']}"),
            users.owner.put(f"/comments/{comment['id']}/flag"),
            users.other.put(f"/blocked-authors/{citizen.id}"),
        ]
        assert [response.text for response in responses if not response.is_success] == []

    return add


def list_allowed_user_kinds(route):
    statuses = zip(USER_KINDS, STATUSES_BY_ROUTE[route], strict=True)
    return [user_kind for user_kind, status in statuses if status < 300]


def count_route_queries(engine, route, user, record_ids):
    method, path = route.split()
    options = create_request_options(route, user, record_ids)

    def send_request():
        assert user.request(method, path.format(**record_ids), **options).is_success

    return count_queries(engine, send_request)


def test_reads_have_constant_query_counts(engine, create_scenario, add_related_records):
    users, record_ids = create_scenario()
    users.viewer.get("/projects")

    def count_after_adding(record_count):
        for _ in range(record_count):
            add_related_records(users, record_ids)
        return {
            (route, kind): count_route_queries(engine, route, getattr(users, kind), record_ids)
            for route in READ_ROUTES
            for kind in list_allowed_user_kinds(route)
        }

    assert count_after_adding(1) == count_after_adding(2)


@pytest.mark.parametrize("route", WRITE_ROUTES)
def test_write_has_a_constant_query_count(engine, create_scenario, add_related_records, route):
    def count_in_new_scenario(record_count):
        users, record_ids = create_scenario()
        for _ in range(record_count):
            add_related_records(users, record_ids)
        user = getattr(users, list_allowed_user_kinds(route)[0])
        return count_route_queries(engine, route, user, record_ids)

    assert count_in_new_scenario(1) == count_in_new_scenario(2)
