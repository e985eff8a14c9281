"""Tests that cover every route."""

from types import SimpleNamespace

import pytest

from tests.support.files import upload_media
from tests.support.projects import create_project_body
from tests.support.reports import file_report


@pytest.fixture
def create_scenario(create_user, viewer, admin):
    """Return a function that creates one user of each kind, and a record for each path parameter.

    `owner` wrote the comment and the report, `assigned` uploaded the media, and the alert is the
    admin's. The `admin` fixture is another admin, so that this one is not the last.
    """

    def create(published=True):
        users = SimpleNamespace(
            viewer=viewer,
            owner=create_user("citizen"),
            other=create_user("citizen"),
            assigned=create_user("supervisor"),
            unassigned=create_user("supervisor"),
            admin=create_user("admin"),
        )
        body = create_project_body(actual_pct=30, supervisor_ids=[users.assigned.id])
        project = admin.post("/projects", json=body).json()
        path = f"/projects/{project['id']}"
        camera = {"name": "Kamera 1", "stream_url": "https://camera.test/live.m3u8"}
        media = upload_media(users.assigned, project).json()
        record_ids = {
            "project_id": project["id"],
            "media_id": media["id"],
            "key": media["file_path"].removeprefix("/files/"),
            "camera_id": admin.post(f"{path}/cameras", json=camera).json()["id"],
            "alert_id": users.admin.get("/alerts").json()["items"][0]["id"],
            "comment_id": users.owner.post(f"{path}/comments", json={"body": "Kapan?"}).json()[
                "id"
            ],
            "author_id": users.owner.id,
            "report_id": file_report(users.owner)["id"],
            "staff_id": users.unassigned.id,
            "page": "terms",
        }
        admin.patch(path, json={"published": published})
        return users, record_ids

    return create
