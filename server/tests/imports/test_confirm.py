from uuid import uuid4

import pytest
from sqlmodel import select

from tests.imports.requests import (
    confirm_sheet,
    create_new_project_sheet,
    get_codes,
    post_sheet,
    preview_row,
)
from tests.imports.sheets import DEPARTMENT_SHEET
from tests.support.requests import get_field_errors, run_concurrently
from tilik.push.models import OutboxMessage

FINISHED_CELLS = {"Tgl Selesai": "31/05/2027", "Realisasi Fisik": "100"}


def import_project(admin, cells, **options):
    result = confirm_sheet(admin, create_new_project_sheet(cells), **options)
    return admin.get(f"/projects/{result['created_ids'][0]}").json()


def test_valid_rows_become_unpublished_projects(admin, viewer):
    result = confirm_sheet(admin, DEPARTMENT_SHEET)

    assert (len(result["created_ids"]), result["refused_count"]) == (3, 1)
    assert len(admin.get("/projects").json()["items"]) == 3
    assert viewer.get("/projects").json()["items"] == []


def test_progress_is_an_update_on_the_as_of_date(admin):
    project = import_project(admin, {}, as_of_date="2027-06-25")

    assert [(item["date"], item["actual_pct"]) for item in project["updates"]] == [
        ("2027-06-25", 50)
    ]


def test_handover_date_completes_a_finished_project_on_target(admin):
    project = import_project(admin, FINISHED_CELLS | {"Tanggal PHO": "28 Mei 2027"})

    assert (project["updates"][0]["date"], project["completed_on_target"]) == ("2027-05-28", True)


def test_finished_project_without_a_handover_date_warns(admin):
    row = preview_row(admin, create_new_project_sheet(FINISHED_CELLS))

    assert get_codes(row["warnings"]) == {"completion_date": "completion_date_unknown"}
    assert row["completion_date"] == "2027-07-01"


def test_chosen_completion_date_is_used(admin):
    project = import_project(admin, FINISHED_CELLS, completion_dates={"2": "2027-05-31"})

    assert (project["updates"][0]["date"], project["completed_on_target"]) == ("2027-05-31", True)


@pytest.mark.parametrize(
    ("date", "code"), [("2027-07-02", "date_in_future"), ("2026-12-31", "before_start_date")]
)
def test_impossible_handover_date_is_refused(admin, date, code):
    row = preview_row(admin, create_new_project_sheet(FINISHED_CELLS | {"Tanggal PHO": date}))

    assert get_codes(row["errors"]) == {"completion_date": code}


def test_late_projects_alert_each_but_push_once(admin, session):
    admin.register_device()
    late_rows = [{"No. Kontrak": f"A/{number}", "Realisasi Fisik": "5"} for number in range(3)]

    confirm_sheet(admin, create_new_project_sheet(*late_rows))

    assert len(admin.get("/alerts").json()["items"]) == 3
    assert session.exec(select(OutboxMessage.body)).all() == ["3 new, 0 updated, 3 became late"]


def test_concurrent_confirmations_create_each_project_once(admin):
    run_concurrently(lambda _: confirm_sheet(admin, DEPARTMENT_SHEET), 4)

    assert len(admin.get("/projects").json()["items"]) == 3


def test_failure_after_the_rows_are_flushed_writes_no_row(admin, monkeypatch):
    def flush_and_raise(transaction, *_arguments):
        transaction.session.flush()
        raise OSError

    monkeypatch.setattr("tilik.imports.service.enqueue_push", flush_and_raise)

    assert post_sheet(admin, "confirm", DEPARTMENT_SHEET).status_code == 500
    assert admin.get("/projects").json()["items"] == []


def test_bulk_publish_publishes_the_projects_that_still_exist(admin, viewer):
    project_ids = [*confirm_sheet(admin, DEPARTMENT_SHEET)["created_ids"], str(uuid4())]

    response = admin.post("/imports/publish", json={"project_ids": project_ids})

    assert response.json() == {"project_count": 3}
    assert len(viewer.get("/projects").json()["items"]) == 3


def test_bulk_assign_adds_to_the_existing_supervisors(admin, create_user, create_project):
    first, second = create_user("supervisor"), create_user("supervisor")
    project_id = create_project(supervisor_ids=[first.id])["id"]

    admin.post("/imports/assign", json={"project_ids": [project_id], "supervisor_ids": [second.id]})

    assert set(admin.get("/projects").json()["items"][0]["supervisor_ids"]) == {first.id, second.id}


def test_bulk_assign_refuses_a_citizen(admin, citizen, create_project):
    body = {"project_ids": [create_project()["id"]], "supervisor_ids": [citizen.id]}

    response = admin.post("/imports/assign", json=body)

    assert get_field_errors(response) == {"supervisor_ids": "unknown_supervisor"}
