import pytest

from tests.support.files import upload_media


@pytest.fixture
def project(create_project):
    return create_project()


@pytest.fixture
def video_path(admin, project):
    return upload_media(admin, project, kind="video").json()["file_path"]


@pytest.fixture
def signed_path(admin, create_project):
    return upload_media(admin, create_project(published=False)).json()["file_path"]


def test_file_is_cached_by_the_client_only(viewer, video_path):
    response = viewer.get(video_path)

    assert response.headers["content-type"] == "video/mp4"
    assert response.headers["cache-control"] == "private, max-age=86400, immutable"
    assert "content-encoding" not in response.headers


def test_range_returns_those_bytes(viewer, video_path):
    response = viewer.get(video_path, headers={"Range": "bytes=4-7"})

    assert (response.status_code, response.content) == (206, b"ftyp")


def test_head_gives_the_size_without_a_body(viewer, video_path):
    response = viewer.head(video_path)

    assert int(response.headers["content-length"]) == len(viewer.get(video_path).content)
    assert response.content == b""


def test_current_etag_gives_304(viewer, video_path):
    etag = viewer.get(video_path).headers["etag"]

    assert viewer.get(video_path, headers={"If-None-Match": etag}).status_code == 304


def test_unpublishing_hides_the_files_at_once(admin, viewer, project, video_path):
    assert viewer.get(video_path).status_code == 200

    admin.patch(f"/projects/{project['id']}", json={"published": False})

    assert viewer.get(video_path).status_code == 404


def test_unpublished_file_needs_its_signature(viewer, signed_path):
    assert viewer.get(signed_path).status_code == 200
    assert viewer.get(signed_path.partition("?")[0]).status_code == 404


def test_signature_lasts_at_least_30_minutes(viewer, clock, signed_path):
    clock.advance(minutes=30)

    assert viewer.get(signed_path).status_code == 200


def test_signature_expires_within_an_hour(viewer, clock, signed_path):
    clock.advance(hours=1)

    assert viewer.get(signed_path).status_code == 404


@pytest.mark.parametrize(
    ("original", "replacement"),
    [(".jpg?", ".jpg.thumb.jpg?"), ("expires=1", "expires=2"), ("signature=", "signature=é")],
)
def test_signature_covers_the_key_and_the_expiry(viewer, signed_path, original, replacement):
    assert viewer.get(signed_path.replace(original, replacement)).status_code == 404


@pytest.mark.parametrize("name", ["", "0123456789ab.jpg", "..%2F..%2Fnote.txt", "%00", "a" * 300])
def test_other_names_in_a_public_directory_are_not_found(
    viewer, settings, project, video_path, name
):
    (settings.media_directory / "note.txt").write_text("private")

    assert viewer.get(f"/files/projects/{project['id']}/{name}").status_code == 404
