from uuid import uuid4

import pytest

from tests.support.requests import get_field_errors

STREAM_URL = "https://cctv.example.org/jembatan/index.m3u8"


@pytest.fixture
def project(create_project):
    return create_project()


@pytest.fixture
def camera(admin, project):
    return post_camera(admin, project).json()


def post_camera(actor, project, **fields):
    body = {"name": "Abutmen barat", "stream_url": STREAM_URL} | fields
    return actor.post(f"/projects/{project['id']}/cameras", json=body)


def list_cameras(actor, project):
    return actor.get(f"/projects/{project['id']}").json()["cameras"]


def test_new_camera_is_public_at_once(admin, viewer, project):
    assert list_cameras(viewer, project) == []

    camera = post_camera(admin, project).json()

    assert list_cameras(viewer, project) == [camera]
    assert (camera["stream_url"], camera["active"]) == (STREAM_URL, True)


def test_repeated_id_creates_one_camera(admin, project, camera):
    assert post_camera(admin, project, id=camera["id"]).json() == camera
    assert len(list_cameras(admin, project)) == 1


def test_id_of_another_admin_is_a_conflict(create_user, project, camera):
    assert post_camera(create_user("admin"), project, id=camera["id"]).status_code == 409


def test_edit_changes_only_the_given_fields(admin, viewer, project, camera):
    assert list_cameras(viewer, project) == [camera]

    admin.patch(f"/cameras/{camera['id']}", json={"name": "Abutmen timur"})

    assert list_cameras(viewer, project) == [camera | {"name": "Abutmen timur"}]


def test_inactive_camera_shows_its_url_to_admins_only(admin, supervisor, viewer, project):
    post_camera(admin, project, active=False)

    urls = [list_cameras(actor, project)[0]["stream_url"] for actor in (viewer, supervisor, admin)]

    assert urls == [None, None, STREAM_URL]


def test_camera_moves_to_another_project(admin, viewer, create_project, project, camera):
    projects = (project, create_project())
    assert [len(list_cameras(viewer, item)) for item in projects] == [1, 0]

    admin.patch(f"/cameras/{camera['id']}", json={"project_id": projects[1]["id"]})

    assert [len(list_cameras(viewer, item)) for item in projects] == [0, 1]


def test_move_to_an_unknown_project_is_not_found(admin, camera):
    response = admin.patch(f"/cameras/{camera['id']}", json={"project_id": str(uuid4())})

    assert response.status_code == 404


def test_deleted_camera_disappears_at_once(admin, viewer, project, camera):
    assert list_cameras(viewer, project) == [camera]

    assert admin.delete(f"/cameras/{camera['id']}").status_code == 204

    assert list_cameras(viewer, project) == []


def test_deleting_a_project_deletes_its_cameras(admin, project, camera):
    admin.delete(f"/projects/{project['id']}")

    assert admin.patch(f"/cameras/{camera['id']}", json={}).status_code == 404


def test_supervisor_may_not_manage_cameras(supervisor, project, camera):
    responses = [
        post_camera(supervisor, project),
        supervisor.patch(f"/cameras/{camera['id']}", json={"active": False}),
        supervisor.delete(f"/cameras/{camera['id']}"),
    ]

    assert [response.status_code for response in responses] == [403, 403, 403]


def test_http_url_is_refused_on_create_and_edit(admin, project, camera):
    fields = {"stream_url": "http://cctv.example.org/index.m3u8"}

    responses = [
        post_camera(admin, project, **fields),
        admin.patch(f"/cameras/{camera['id']}", json=fields),
    ]

    for response in responses:
        assert get_field_errors(response) == {"stream_url": "stream_url_not_https"}


def test_http_url_is_accepted_when_the_setting_allows_it(admin, project, settings):
    settings.allow_http_cameras = True

    response = post_camera(admin, project, stream_url="http://cctv.example.org/index.m3u8")

    assert response.status_code == 201
