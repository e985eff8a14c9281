from uuid import uuid4

import pytest

from tests.support.projects import create_project_body
from tests.support.requests import get_field_errors, run_concurrently


def test_published_project_is_listed_for_a_viewer(create_project, viewer):
    project = create_project()

    items = viewer.get("/projects").json()["items"]

    assert [item["id"] for item in items] == [project["id"]]


def test_30_percent_on_1_july_is_late(create_project, viewer):
    project = create_project(actual_pct=30)

    detail = viewer.get(f"/projects/{project['id']}").json()

    assert (detail["planned_pct"], detail["deviation"], detail["status"]) == (49.73, -19.73, "late")


def test_missing_schedule_is_linear(create_project):
    assert create_project()["schedule"] == [
        {"date": "2027-01-01", "planned_pct": 0},
        {"date": "2027-12-31", "planned_pct": 100},
    ]


def test_district_is_derived_from_the_coordinates(create_project):
    assert create_project(lat=-7.0512, lng=110.4381)["district"] == "Tembalang"


def test_project_far_outside_the_region_has_no_district(create_project):
    assert create_project(lat=-6.9147, lng=107.6098)["district"] is None


def test_values_are_stored_without_loss(create_project, viewer):
    values = {
        "name": "Jalan 🚧 Melati",
        "lng": 110.4098112,
        "budget_ceiling": 10**15,
        "actual_pct": 45.67,
    }
    project = create_project(**values)

    detail = viewer.get(f"/projects/{project['id']}").json()

    assert {field: detail[field] for field in values} == values


def test_current_progress_becomes_the_first_update(create_project):
    updates = create_project(actual_pct=48)["updates"]

    assert [(update["date"], update["actual_pct"]) for update in updates] == [("2027-07-01", 48)]


def test_financial_pct_is_null_without_a_contract_value(create_project):
    assert create_project(contract_value=0, disbursed=0)["financial_pct"] is None


def test_repeated_id_returns_the_first_project(create_project, admin):
    project_id = str(uuid4())
    create_project(id=project_id, name="First name")

    repeated = create_project(id=project_id, name="Second name")

    assert repeated["name"] == "First name"
    assert len(admin.get("/projects").json()["items"]) == 1


def test_concurrent_repeats_of_one_id_alert_once(create_project, admin):
    project_id = str(uuid4())

    run_concurrently(lambda _: create_project(id=project_id, actual_pct=30), 6)

    assert len(admin.get("/alerts").json()["items"]) == 1


def test_id_of_another_admins_project_is_a_conflict(create_project, create_user):
    body = create_project_body(id=create_project()["id"])

    assert create_user("admin").post("/projects", json=body).status_code == 409


def create_schedule(*points):
    return {"schedule": [{"date": date, "planned_pct": pct} for date, pct in points]}


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"disbursed": 4_000_000_001}, {"disbursed": "exceeds_contract_value"}),
        ({"contract_value": 5_000_000_001}, {"contract_value": "exceeds_budget_ceiling"}),
        ({"disbursed": -1}, {"disbursed": "too_small"}),
        ({"disbursed": 1.5}, {"disbursed": "invalid"}),
        ({"budget_ceiling": 10**15 + 1}, {"budget_ceiling": "too_large"}),
        ({"name": "  ab  "}, {"name": "too_short"}),
        ({"name": "a" * 151}, {"name": "too_long"}),
        ({"lat": 91}, {"lat": "too_large"}),
        ({"actual_pct": 100.01}, {"actual_pct": "too_large"}),
        ({"actual_date": "2027-07-02"}, {"actual_date": "date_in_future"}),
        ({"start_date": "0001-01-01"}, {"start_date": "invalid"}),
        ({"end_date": "2027-01-01"}, {"end_date": "not_after_start_date"}),
        ({"supervisor_ids": [str(uuid4())]}, {"supervisor_ids": "unknown_supervisor"}),
        (create_schedule(("2027-12-31", 99)), {"schedule": "schedule_incomplete"}),
        (create_schedule(("2027-12-30", 100)), {"schedule": "schedule_incomplete"}),
        (create_schedule(*[("2027-12-31", 100)] * 401), {"schedule": "too_long"}),
        (create_schedule(*[("2027-12-31", 100)] * 2), {"schedule": "schedule_dates_not_rising"}),
        (
            create_schedule(("2026-12-31", 0), ("2027-12-31", 100)),
            {"schedule": "schedule_outside_dates"},
        ),
        (
            create_schedule(("2027-03-01", 40), ("2027-04-01", 39), ("2027-12-31", 100)),
            {"schedule": "schedule_pct_falls"},
        ),
    ],
)
def test_invalid_project_gets_a_field_error(admin, overrides, expected_errors):
    response = admin.post("/projects", json=create_project_body(**overrides))

    assert get_field_errors(response) == expected_errors
