from tests.support.files import upload_media


def test_cover_is_the_latest_photo_whatever_the_upload_order(admin, viewer, project, read_project):
    latest = upload_media(admin, project, taken_at="2027-06-20T05:00:00Z").json()
    upload_media(admin, project, taken_at="2027-06-10T05:00:00Z")
    upload_media(admin, project, kind="video")

    assert read_project()["cover_path"] == latest["thumb_path"]
    assert viewer.get("/projects").json()["items"][0]["cover_path"] == latest["thumb_path"]


def test_deleting_the_cover_restores_the_previous_photo(admin, project, read_project):
    previous = upload_media(admin, project).json()
    latest = upload_media(admin, project).json()

    admin.delete(f"/media/{latest['id']}")

    assert read_project()["cover_path"] == previous["thumb_path"]


def test_deleting_the_only_photo_clears_the_cover(admin, project, read_project):
    admin.delete(f"/media/{upload_media(admin, project).json()['id']}")

    assert read_project()["cover_path"] is None


def test_staff_can_load_the_cover_of_an_unpublished_project(admin, viewer, create_project):
    project = create_project(published=False)
    upload_media(admin, project)

    cover_path = admin.get(f"/projects/{project['id']}").json()["cover_path"]

    assert viewer.get(cover_path).status_code == 200
