"""Tests that cover every operation in the OpenAPI document."""

import pytest

from tests.support.files import upload_media
from tests.support.reports import file_report


@pytest.fixture
def record_ids(create_project, create_user, admin, supervisor, citizen):
    """One record for each path parameter.

    `citizen` owns the report, `supervisor` is assigned and owns the media, and `admin` owns
    the alert.
    """
    project = create_project(actual_pct=30, supervisor_ids=[supervisor.id])
    path = f"/projects/{project['id']}"
    camera = {"name": "Kamera 1", "stream_url": "https://camera.test/live.m3u8"}
    media = upload_media(supervisor, project).json()
    return {
        "project_id": project["id"],
        "media_id": media["id"],
        "key": media["file_path"].removeprefix("/files/"),
        "camera_id": admin.post(f"{path}/cameras", json=camera).json()["id"],
        "alert_id": admin.get("/alerts").json()["items"][0]["id"],
        "report_id": file_report(citizen)["id"],
        "staff_id": create_user("supervisor").id,
    }
