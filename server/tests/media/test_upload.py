from uuid import uuid4

import pytest

from tests.support.files import create_photo, create_video, list_stored_files, upload_media
from tests.support.requests import get_field_errors, run_concurrently


def record_progress(author, project, **fields):
    return author.post(f"/projects/{project['id']}/updates", json=fields).json()


def test_photo_is_listed_and_served_to_the_public(supervisor, viewer, project, read_project):
    response = upload_media(supervisor, project, caption=" Pengecoran 🚧 ")

    assert response.status_code == 201
    [item] = read_project()["media"]
    assert (item["id"], item["caption"]) == (response.json()["id"], "Pengecoran 🚧")
    for path in (item["file_path"], item["thumb_path"]):
        assert viewer.get(path).headers["content-type"] == "image/jpeg"


def test_video_has_its_duration_and_a_thumbnail(supervisor, viewer, project):
    item = upload_media(supervisor, project, create_video(7), kind="video", source="drone").json()

    assert (item["kind"], item["source"], item["duration_seconds"]) == ("video", "drone", 7)
    assert viewer.get(item["thumb_path"]).headers["content-type"] == "image/jpeg"


def test_items_are_listed_newest_first(supervisor, project, read_project):
    for day in ("10", "20", "15"):
        upload_media(supervisor, project, taken_at=f"2027-06-{day}T05:00:00Z")

    dates = [item["date"] for item in read_project()["media"]]

    assert dates == ["2027-06-20", "2027-06-15", "2027-06-10"]


def test_date_follows_the_regions_time_zone(supervisor, project):
    item = upload_media(supervisor, project, taken_at="2027-06-09T17:00:00Z").json()

    assert item["date"] == "2027-06-10"


def test_future_taken_at_is_capped_at_receipt(supervisor, project):
    item = upload_media(supervisor, project, taken_at="2030-01-01T00:00:00Z").json()

    assert item["date"] == "2027-07-01"


@pytest.mark.parametrize(
    ("date", "expected_pct"), [("04-30", None), ("05-01", 20), ("05-31", 20), ("06-01", 35.5)]
)
def test_item_carries_the_progress_at_its_date(supervisor, project, date, expected_pct):
    record_progress(supervisor, project, actual_pct=20, date="2027-05-01")
    record_progress(supervisor, project, actual_pct=35.5, date="2027-06-01")

    item = upload_media(supervisor, project, taken_at=f"2027-{date}T05:00:00Z").json()

    assert item["actual_pct"] == expected_pct


def test_item_can_belong_to_an_update(supervisor, project):
    update = record_progress(supervisor, project, actual_pct=55)

    item = upload_media(supervisor, project, update_id=update["id"]).json()

    assert item["update_id"] == update["id"]


def test_update_of_another_project_is_refused(admin, project, create_project):
    update = record_progress(admin, create_project(), actual_pct=55)

    response = upload_media(admin, project, update_id=update["id"])

    assert get_field_errors(response) == {"update_id": "invalid"}


def test_concurrent_repeats_of_an_id_store_one_item(supervisor, project, settings, read_project):
    media_id = str(uuid4())

    responses = run_concurrently(lambda _: upload_media(supervisor, project, id=media_id), 6)

    assert len({response.json()["file_path"] for response in responses}) == 1
    assert len(read_project()["media"]) == 1
    assert len(list_stored_files(settings)) == 2


def test_repeat_is_acknowledged_after_the_uploader_is_unassigned(admin, supervisor, project):
    media_id = upload_media(supervisor, project).json()["id"]
    admin.patch(f"/projects/{project['id']}", json={"supervisor_ids": []})

    assert upload_media(supervisor, project, id=media_id).status_code == 201


def test_id_of_another_uploader_is_a_conflict(admin, supervisor, project):
    media_id = upload_media(supervisor, project).json()["id"]

    assert upload_media(admin, project, id=media_id).status_code == 409


def test_only_admins_and_assigned_supervisors_may_upload(viewer, citizen, create_user, project):
    actors = (viewer, citizen, create_user("supervisor"))

    assert [upload_media(actor, project).status_code for actor in actors] == [401, 403, 403]


def test_unknown_project_is_not_found(admin):
    assert upload_media(admin, {"id": str(uuid4())}).status_code == 404


def test_missing_file_is_a_field_error(admin):
    assert get_field_errors(admin.post("/media", json={})) == {"file": "required"}


def test_invalid_fields_are_each_reported(admin, project):
    response = upload_media(admin, project, source="satellite", caption="a" * 201)

    assert get_field_errors(response) == {"source": "invalid", "caption": "too_long"}


@pytest.mark.parametrize(
    ("kind", "content", "expected_code"),
    [
        ("photo", create_video(), "unsupported_photo"),
        ("video", create_photo(), "unsupported_video"),
        ("photo", create_photo()[:-60], "damaged_photo"),
        ("video", create_video()[:-600], "damaged_video"),
        ("video", create_video(frame_count=61), "video_too_long"),
    ],
    ids=["renamed video", "renamed photo", "cut photo", "cut video", "long video"],
)
def test_bad_file_is_explained_and_leaves_nothing(
    admin, project, settings, read_project, kind, content, expected_code
):
    response = upload_media(admin, project, content, kind=kind)

    assert get_field_errors(response) == {"file": expected_code}
    assert (read_project()["media"], list_stored_files(settings)) == ([], [])


def test_photo_of_exactly_2_mb_is_accepted(admin, project):
    assert upload_media(admin, project, create_photo().ljust(2_097_152)).status_code == 201


def test_photo_over_2_mb_is_refused(admin, project):
    response = upload_media(admin, project, create_photo().ljust(2_097_153))

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")
    assert "2 MB" in response.json()["message"]


def test_declared_size_over_100_mb_is_refused_unread(admin):
    headers = {"Content-Type": "multipart/form-data; boundary=x", "Content-Length": "110000000"}

    response = admin.post("/media", headers=headers, content=b"")

    assert (response.status_code, response.json()["code"]) == (413, "video_too_large")
    assert "100 MB" in response.json()["message"]
