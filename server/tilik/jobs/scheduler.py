"""Background jobs. Every process runs them all, and the database keeps them from colliding."""

from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from apscheduler.executors.pool import ThreadPoolExecutor
from apscheduler.schedulers.background import BackgroundScheduler
from apscheduler.triggers.cron import CronTrigger

from tilik.jobs.daily import run_daily_job_if_due
from tilik.media.service import remove_orphan_files
from tilik.push.delivery import check_due_receipts, send_due_messages
from tilik.reports.photos import purge_unattached_photos
from tilik.services import Services
from tilik.social.revocation import revoke_pending_tokens


@dataclass(frozen=True)
class Job:
    run: Callable[[Services], None]
    # Cron fields. A job also runs once at start-up, which catches up after downtime.
    second: str = "0"
    minute: str = "*"


JOBS = (
    Job(run_daily_job_if_due),
    Job(send_due_messages, second="*/2"),
    Job(check_due_receipts, minute="*/5"),
    Job(revoke_pending_tokens, minute="*/5"),
    Job(purge_unattached_photos, minute="20"),
    Job(remove_orphan_files, minute="40"),
)


@contextmanager
def run_scheduler(services: Services, jobs: Sequence[Job]) -> Iterator[None]:
    scheduler = BackgroundScheduler(timezone=UTC, executors={"default": ThreadPoolExecutor(3)})
    for job in jobs:
        scheduler.add_job(
            job.run,
            CronTrigger(second=job.second, minute=job.minute, timezone=UTC),
            args=[services],
            next_run_time=datetime.now(UTC),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
