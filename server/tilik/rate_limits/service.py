"""Rolling-window rate limits, counted in the database so that they hold across processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlmodel import col, delete, select

from tilik.errors import RateLimitedError
from tilik.rate_limits.models import RateLimitEvent
from tilik.transaction import Transaction

EVENT_RETENTION = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    action: str
    max_count: int
    window: timedelta


def consume_rate_limit(transaction: Transaction, limit: RateLimit, subject: object) -> None:
    """Count one action of `subject`, or raise a 429.

    The limit is exact only while the caller holds a row lock for `subject` (`lock_profile`).
    """
    check_rate_limit(transaction, limit, subject)
    record_rate_limit_event(transaction, limit, subject)


def check_rate_limit(transaction: Transaction, limit: RateLimit, subject: object) -> None:
    event_times = transaction.session.exec(
        select(RateLimitEvent.created_at)
        .where(
            RateLimitEvent.key_hash == _hash_key(limit, subject),
            RateLimitEvent.created_at > transaction.now - limit.window,
        )
        .order_by(col(RateLimitEvent.created_at).desc())
        .limit(limit.max_count)
    ).all()
    if len(event_times) == limit.max_count:
        wait_time = min(event_times[-1] + limit.window - transaction.now, limit.window)
        raise RateLimitedError(
            f"{limit.action} is limited to {limit.max_count} in "
            f"{limit.window // timedelta(minutes=1)} minutes",
            retry_after_seconds=math.ceil(wait_time.total_seconds()),
        )


def record_rate_limit_event(transaction: Transaction, limit: RateLimit, subject: object) -> None:
    event = RateLimitEvent(key_hash=_hash_key(limit, subject), created_at=transaction.now)
    transaction.session.add(event)


def purge_rate_limit_events(transaction: Transaction) -> None:
    cutoff = transaction.now - EVENT_RETENTION
    transaction.session.exec(delete(RateLimitEvent).where(col(RateLimitEvent.created_at) < cutoff))


def _hash_key(limit: RateLimit, subject: object) -> str:
    return hashlib.sha256(f"{limit.action}:{subject}".encode()).hexdigest()
