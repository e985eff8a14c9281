import pytest

from tests.imports.requests import confirm_sheet, create_sheet
from tests.support.queries import count_queries
from tests.support.requests import run_concurrently
from tilik.jobs.daily import run_daily_job_if_due
from tilik.push.delivery import send_due_messages

PROBLEM = {"problem_flag": True, "problem_note": "Lahan belum bebas di sisi barat."}


@pytest.fixture
def project_id(create_project):
    return create_project(name="Jembatan Sikopek")["id"]


@pytest.fixture
def list_pushes(services, push_sender):
    def list_pushes():
        send_due_messages(services)
        return {(item.token, item.title, item.body, item.url) for item in push_sender.messages}

    return list_pushes


def test_repeated_follow_is_stored_once(citizen, create_user, project_id):
    responses = run_concurrently(lambda _index: citizen.put(f"/follows/{project_id}"), 5)

    assert {response.status_code for response in responses} == {204}
    assert citizen.get("/follows").json()["items"] == [project_id]
    assert create_user("citizen").get("/follows").json()["items"] == []


def test_unfollow_ends_the_pushes(citizen, admin, project_id, list_pushes):
    citizen.register_device()
    citizen.put(f"/follows/{project_id}")

    citizen.delete(f"/follows/{project_id}")
    admin.patch(f"/projects/{project_id}", json=PROBLEM)

    assert citizen.get("/follows").json()["items"] == []
    assert list_pushes() == set()


def test_only_citizens_follow(viewer, supervisor, admin, project_id):
    actors = (viewer, supervisor, admin)

    assert [actor.put(f"/follows/{project_id}").status_code for actor in actors] == [401, 403, 403]


def test_status_change_is_pushed_in_each_device_language(
    create_user, admin, project_id, list_pushes
):
    english_user, indonesian_user = create_user("citizen"), create_user("citizen")
    english_token = english_user.register_device("en")
    indonesian_token = indonesian_user.register_device("id")
    create_user("citizen").register_device()
    english_user.put(f"/follows/{project_id}")
    indonesian_user.put(f"/follows/{project_id}")

    admin.patch(f"/projects/{project_id}", json=PROBLEM)

    url = f"/projects/{project_id}"
    assert list_pushes() == {
        (english_token, "Jembatan Sikopek", "Status changed to Problematic", url),
        (indonesian_token, "Jembatan Sikopek", "Status berubah menjadi Bermasalah", url),
    }


def test_update_that_keeps_the_status_is_not_pushed(citizen, admin, project_id, list_pushes):
    citizen.register_device()
    citizen.put(f"/follows/{project_id}")

    response = admin.post(f"/projects/{project_id}/updates", json={"actual_pct": 51, "note": "Cor"})

    assert response.status_code == 201
    assert list_pushes() == set()


def test_daily_job_pushes_a_project_that_falls_late(
    citizen, project_id, clock, services, list_pushes
):
    citizen.register_device()
    citizen.put(f"/follows/{project_id}")
    clock.advance(days=60)

    run_daily_job_if_due(services)

    assert [body for _token, _title, body, _url in list_pushes()] == ["Status changed to Late"]


def test_unpublished_project_is_invisible_to_followers(citizen, admin, project_id, list_pushes):
    citizen.register_device()
    citizen.put(f"/follows/{project_id}")

    admin.patch(f"/projects/{project_id}", json={"published": False} | PROBLEM)

    assert citizen.get("/follows").json()["items"] == []
    assert citizen.put(f"/follows/{project_id}").status_code == 404
    assert list_pushes() == set()


def test_import_that_changes_followed_projects_has_a_constant_query_count(
    engine, admin, citizen, create_project
):
    citizen.register_device()

    def count_import_queries(contract_numbers):
        for number in contract_numbers:
            citizen.put(f"/follows/{create_project(contract_number=number)['id']}")
        cells = {"Tahun Anggaran": "2027", "Realisasi Fisik": "100"}
        sheet = create_sheet(*({"No. Kontrak": number} | cells for number in contract_numbers))
        return count_queries(engine, lambda: confirm_sheet(admin, sheet))

    assert count_import_queries(["A/1", "A/2"]) == count_import_queries(["B/1", "B/2", "B/3"])
