"""The unit of work that every service function receives. Services never commit."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from uuid import UUID

import structlog
from sqlmodel import Session

from tilik.revisions import advance_revision
from tilik.services import Services

logger = structlog.get_logger()


@dataclass
class Transaction:
    session: Session
    services: Services
    now: datetime
    changed_project_ids: set[UUID] = field(default_factory=set)
    commit_callbacks: list[Callable[[], object]] = field(default_factory=list)
    rollback_callbacks: list[Callable[[], object]] = field(default_factory=list)

    @property
    def today(self) -> date:
        """The date of `now` in the region's time zone."""
        return self.now.astimezone(self.services.region.time_zone).date()

    def cap_timestamp(self, client_timestamp: datetime | None) -> datetime:
        """Return `client_timestamp` in UTC, or `now` when it is absent or later."""
        return min(client_timestamp or self.now, self.now).astimezone(UTC)

    def mark_project_changed(self, project_id: UUID) -> None:
        """Invalidate every process's cached reads of `project_id` when this commits."""
        self.changed_project_ids.add(project_id)

    def call_after_commit(self, callback: Callable[[], object]) -> None:
        self.commit_callbacks.append(callback)

    def call_after_rollback(self, callback: Callable[[], object]) -> None:
        self.rollback_callbacks.append(callback)


@contextmanager
def open_transaction(services: Services) -> Iterator[Transaction]:
    """Commit when the block ends, and roll back when it raises."""
    with Session(services.engine, expire_on_commit=False) as session:
        transaction = Transaction(session, services, services.clock.now().astimezone(UTC))
        try:
            yield transaction
            session.flush()
            if transaction.changed_project_ids:
                advance_revision(session, transaction.changed_project_ids)
        except BaseException:
            _run_callbacks(transaction.rollback_callbacks)
            raise
        # A commit that raises may still have been applied, so it runs no callback.
        session.commit()
    _run_callbacks(transaction.commit_callbacks)


def _run_callbacks(callbacks: list[Callable[[], object]]) -> None:
    for callback in callbacks:
        try:
            callback()
        except Exception:
            # The transaction's outcome is settled, and the caller must learn that outcome.
            logger.exception("transaction_callback_failed")
