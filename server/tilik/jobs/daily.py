"""The daily job. It is safe to run twice, from two processes, or after being killed."""

from uuid import UUID

from sqlmodel import col, select, update

from tilik.accounts.sessions import purge_expired_sessions
from tilik.jobs.models import DailyRun
from tilik.projects.models import Project
from tilik.projects.snapshots import load_snapshots
from tilik.projects.status import refresh_status
from tilik.rate_limits.service import purge_rate_limit_events
from tilik.services import Services
from tilik.transaction import open_transaction


def run_daily_job_if_due(services: Services) -> None:
    with open_transaction(services) as transaction:
        finished_date = transaction.session.exec(select(col(DailyRun.finished_date))).first()
    if finished_date != services.get_today():
        run_daily_job(services)


def run_daily_job(services: Services) -> None:
    """Store the status changes that the date has caused, and raise their alerts."""
    with open_transaction(services) as transaction:
        today = transaction.today
        snapshots = load_snapshots(transaction)
    for snapshot in snapshots:
        if snapshot.status != snapshot.stored_status:
            _refresh_project(services, snapshot.id)
    with open_transaction(services) as transaction:
        transaction.session.exec(update(DailyRun).values(finished_date=today))
        purge_expired_sessions(transaction)
        purge_rate_limit_events(transaction)


def _refresh_project(services: Services, project_id: UUID) -> None:
    with open_transaction(services) as transaction:
        if project := transaction.session.get(Project, project_id, with_for_update=True):
            refresh_status(transaction, project)
