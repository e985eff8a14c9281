import threading

import pytest
from sqlmodel import select

from tests.imports.sheets import DEPARTMENT_SHEET
from tests.support.requests import run_concurrently
from tilik.imports.reading.table import read_table
from tilik.imports.schemas import ImportOptions
from tilik.imports.service import confirm_import
from tilik.jobs import daily
from tilik.jobs.daily import run_daily_job, run_daily_job_if_due
from tilik.jobs.scheduler import Job, run_scheduler
from tilik.projects.models import Project
from tilik.projects.status import refresh_status
from tilik.transaction import open_transaction


@pytest.fixture(autouse=True)
def projects_late_from_2_july(create_project):
    create_project(actual_pct=39.73)
    create_project(actual_pct=39.73)


def count_alerts(user):
    return len(user.get("/alerts").json()["items"])


@pytest.mark.parametrize(
    ("time", "expected_count"), [("2027-07-01T16:59:59Z", 0), ("2027-07-01T17:00:00Z", 2)]
)
def test_job_is_due_at_local_midnight(services, clock, admin, time, expected_count):
    run_daily_job_if_due(services)
    clock.set_time(time)

    run_daily_job_if_due(services)

    assert count_alerts(admin) == expected_count


def test_job_catches_up_after_downtime(services, clock, admin):
    run_daily_job_if_due(services)
    clock.advance(days=40)

    run_daily_job_if_due(services)

    assert count_alerts(admin) == 2


def test_concurrent_runs_alert_once(services, clock, admin):
    clock.advance(days=1)

    run_concurrently(lambda _: run_daily_job(services), 6)

    assert count_alerts(admin) == 2


def test_interrupted_run_is_finished_by_the_next(services, clock, admin, monkeypatch):
    clock.advance(days=1)
    steps = iter([daily.refresh_status])
    monkeypatch.setattr(daily, "refresh_status", lambda *arguments: next(steps)(*arguments))
    with pytest.raises(StopIteration):
        run_daily_job_if_due(services)
    monkeypatch.undo()

    run_daily_job_if_due(services)

    assert count_alerts(admin) == 2


def test_scheduler_runs_each_job_at_start_up(services):
    has_run = threading.Event()

    with run_scheduler(services, [Job(lambda _: has_run.set(), minute="0")]):
        assert has_run.wait(timeout=30)


def test_write_that_waited_past_midnight_causes_no_second_alert(services, clock, admin):
    with open_transaction(services) as transaction:
        clock.advance(days=1)
        run_daily_job(services)
        for project in transaction.session.exec(select(Project).with_for_update()).all():
            refresh_status(transaction, project)

    run_daily_job(services)

    assert count_alerts(admin) == 2


def test_job_finishes_while_an_import_is_being_confirmed(services, clock, admin):
    clock.advance(days=1)
    with open_transaction(services) as transaction:
        confirm_import(transaction, read_table(DEPARTMENT_SHEET), ImportOptions(), admin.profile)

        run_daily_job(services)

        assert count_alerts(admin) == 2
