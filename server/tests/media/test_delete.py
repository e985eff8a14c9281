from uuid import uuid4

import pytest

from tests.support.files import list_stored_files, upload_media


@pytest.fixture
def item(supervisor, project):
    return upload_media(supervisor, project).json()


@pytest.mark.parametrize("actor_name", ["supervisor", "admin"])
def test_uploader_or_admin_deletes_the_row_and_the_files(
    request, viewer, settings, item, read_project, actor_name
):
    response = request.getfixturevalue(actor_name).delete(f"/media/{item['id']}")

    assert response.status_code == 204
    assert (read_project()["media"], list_stored_files(settings)) == ([], [])
    assert viewer.get(item["file_path"]).status_code == 404


def test_others_may_not_delete(viewer, citizen, create_user, item):
    actors = (viewer, citizen, create_user("supervisor"))

    statuses = [actor.delete(f"/media/{item['id']}").status_code for actor in actors]

    assert statuses == [401, 403, 403]


def test_can_delete_matches_the_permission(viewer, supervisor, admin, create_user, project, item):
    actors = (viewer, create_user("supervisor"), supervisor, admin)

    details = [actor.get(f"/projects/{project['id']}").json() for actor in actors]

    assert [detail["media"][0]["can_delete"] for detail in details] == [False, False, True, True]


def test_unknown_item_is_not_found(admin):
    assert admin.delete(f"/media/{uuid4()}").status_code == 404


def test_deleting_a_project_removes_its_files(admin, project, settings, item):
    admin.delete(f"/projects/{project['id']}")

    assert list_stored_files(settings) == []


def test_item_outlives_its_uploaders_account(supervisor, item, read_project):
    assert supervisor.delete("/account").is_success

    assert [media["id"] for media in read_project()["media"]] == [item["id"]]
