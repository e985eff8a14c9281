from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import httpx
import pytest
from sqlmodel import Session, func, select, update

from dev.production import run_production_server
from tests.support.files import backdate_stored_files, list_stored_files, upload_media
from tests.support.processes import kill_workers, wait_until
from tilik.alerts.models import Alert
from tilik.jobs.models import DailyRun
from tilik.media.service import remove_orphan_files
from tilik.projects.models import Project
from tilik.revisions import CatalogRevision


def read_value(services, statement):
    with Session(services.engine) as session:
        return session.exec(statement).one()


@pytest.fixture
def killed_upload_id(services, settings, server, admin, project):
    """The ID of an upload whose worker died after storing its files and before its commit."""
    media_id = str(uuid4())
    with ThreadPoolExecutor(1) as executor, Session(services.engine) as session:
        # Every project write takes this row's lock last, so the upload waits there.
        session.exec(select(CatalogRevision).with_for_update())
        upload = executor.submit(upload_media, admin, project, id=media_id)
        wait_until(lambda: any((settings.media_directory / "projects").glob("*/*.thumb.jpg")))
        kill_workers(server)
        assert isinstance(upload.exception(), httpx.TransportError)
    return media_id


def test_repeating_a_killed_upload_stores_it_once_with_no_orphan_file(
    services, settings, admin, project, killed_upload_id
):
    upload_media(admin, project, id=killed_upload_id).raise_for_status()
    backdate_stored_files(settings)
    remove_orphan_files(services)

    [media] = admin.get(f"/projects/{project['id']}").json()["media"]
    stored_paths = [
        f"/files/{path.relative_to(settings.media_directory).as_posix()}"
        for path in list_stored_files(settings)
    ]
    assert stored_paths == [media["file_path"], media["thumb_path"]]


def test_daily_job_killed_midway_is_finished_with_one_alert_a_recipient(services, settings):
    count_alerts = select(func.count()).select_from(Alert)
    with Session(services.engine) as session, session.begin():
        late_ids = session.exec(select(Project.id).where(Project.status == "late")).all()
        session.exec(update(Project).where(Project.status == "late").values(status="on_track"))

    with Session(services.engine) as session:
        # The job stops at this project's lock, with the others that precede it committed.
        session.get(Project, max(late_ids), with_for_update=True)
        with run_production_server(settings, worker_count=2) as server:
            wait_until(lambda: read_value(services, count_alerts) > 0)
            kill_workers(server)
            session.rollback()
            wait_until(lambda: read_value(services, select(DailyRun.finished_date)))

    # Two admins and one supervisor for each project.
    assert read_value(services, count_alerts) == 3 * len(late_ids)
