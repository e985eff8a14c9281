"""The media directory is a 1 MB tmpfs, which only root can mount."""

import errno
import subprocess

import pytest

from tests.support.files import list_stored_files, upload_media


@pytest.fixture
def server_settings(settings):
    command = ["mount", "-t", "tmpfs", "-o", "size=1m", "tmpfs", settings.media_directory]
    if subprocess.run(command, capture_output=True).returncode != 0:
        pytest.skip("mounting a tmpfs needs root on Linux")
    yield settings
    subprocess.run(["umount", settings.media_directory], check=True)


@pytest.fixture
def filler_path(settings, server):
    path = settings.media_directory / "filler"
    with pytest.raises(OSError, match=str(errno.ENOSPC)):
        path.write_bytes(bytes(2 * 1024 * 1024))
    return path


def test_full_disk_refuses_uploads_cleanly_until_there_is_space(
    settings, admin, project, filler_path
):
    refusals = [upload_media(admin, project, kind=kind) for kind in ("photo", "video")]
    filler_path.unlink()
    upload_media(admin, project).raise_for_status()

    errors = [(response.status_code, response.json()["code"]) for response in refusals]
    assert errors == [(507, "storage_full")] * 2
    assert len(admin.get(f"/projects/{project['id']}").json()["media"]) == 1
    assert len(list_stored_files(settings)) == 2
