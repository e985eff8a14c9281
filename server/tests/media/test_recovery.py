import errno
from io import BytesIO
from pathlib import Path

import pytest

from tests.support.files import (
    backdate_stored_files,
    create_video,
    list_stored_files,
    upload_media,
)
from tilik.files.videos import process_video
from tilik.media.service import remove_orphan_files

FULL_DEVICE = Path("/dev/full")


def write_file(settings, key):
    path = settings.media_directory / key
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(b"left by a killed worker")


@pytest.fixture
def full_disk(services, monkeypatch):
    """The disk fills up between a file and its thumbnail."""
    save_file = services.file_storage.save_file

    def save_until_full(staged_path, key):
        if key.endswith(".thumb.jpg"):
            raise OSError(errno.ENOSPC, "No space left on device")
        save_file(staged_path, key)

    monkeypatch.setattr(services.file_storage, "save_file", save_until_full)


def test_full_disk_is_explained_and_leaves_nothing(
    admin, project, settings, read_project, full_disk
):
    response = upload_media(admin, project)

    assert (response.status_code, response.json()["code"]) == (507, "storage_full")
    assert (read_project()["media"], list_stored_files(settings)) == ([], [])


@pytest.mark.skipif(not FULL_DEVICE.exists(), reason="needs Linux's /dev/full")
def test_full_disk_during_a_remux_is_not_blamed_on_the_video(tmp_path):
    (tmp_path / "video.mp4").symlink_to(FULL_DEVICE)

    with pytest.raises(OSError, match="No space left"):
        process_video(BytesIO(create_video()), tmp_path)


def test_sweep_removes_only_files_without_a_row(admin, project, services, settings):
    upload_media(admin, project)
    referenced_files = list_stored_files(settings)
    write_file(settings, f"projects/{project['id']}/0123456789ab.jpg")
    write_file(settings, f"projects/{project['id']}/0123456789ab.jpg.thumb.jpg")
    write_file(settings, "staging/tmp1/video.mp4")
    backdate_stored_files(settings)

    remove_orphan_files(services)

    assert list_stored_files(settings) == referenced_files


def test_sweep_spares_an_upload_in_progress(project, services, settings):
    write_file(settings, f"projects/{project['id']}/0123456789ab.jpg")
    write_file(settings, "staging/tmp1/video.mp4")

    remove_orphan_files(services)

    assert len(list_stored_files(settings)) == 2


def test_sweep_spares_the_files_of_another_database(services, settings):
    for index in range(501):
        write_file(settings, f"projects/unknown/{index}.jpg")
    backdate_stored_files(settings)

    remove_orphan_files(services)

    assert len(list_stored_files(settings)) == 501
