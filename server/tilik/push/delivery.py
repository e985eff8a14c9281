"""Sends the outbox and follows up its receipts. Any number of processes may run this."""

from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select

from tilik.push.models import Device, OutboxMessage
from tilik.push.sender import PushMessage, PushOutcome, PushTicket, PushUnavailableError
from tilik.services import Services
from tilik.transaction import Transaction, open_transaction

logger = structlog.get_logger()

SEND_BATCH_SIZE = 100
RECEIPT_BATCH_SIZE = 1000
# One run a second stays under Expo's 600 messages a second.
MAX_BATCHES_PER_RUN = 5
# A claimed message becomes due again after this long, in case its process died.
CLAIM_DURATION = timedelta(minutes=2)
FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=15)
RECEIPT_DELAY = timedelta(minutes=15)
RECEIPT_RETENTION = timedelta(hours=24)


@dataclass(frozen=True)
class ClaimedMessage:
    row: OutboxMessage
    push_token: str


def send_due_messages(services: Services) -> None:
    is_unsent = col(OutboxMessage.ticket_id).is_(None)
    for _ in range(MAX_BATCHES_PER_RUN):
        batch = _claim_messages(services, is_unsent, SEND_BATCH_SIZE)
        if not batch:
            return
        tickets = _send_batch(services, batch)
        with open_transaction(services) as transaction:
            for claimed, ticket in zip(batch, tickets, strict=True):
                if ticket.outcome == PushOutcome.ACCEPTED:
                    claimed.row.ticket_id, claimed.row.sent_at = ticket.id, transaction.now
                    _postpone_message(transaction, claimed.row, RECEIPT_DELAY)
                else:
                    _settle_message(transaction, claimed.row, ticket.outcome)


def check_due_receipts(services: Services) -> None:
    is_sent = col(OutboxMessage.ticket_id).is_not(None)
    rows = [claimed.row for claimed in _claim_messages(services, is_sent, RECEIPT_BATCH_SIZE)]
    if not rows:
        return
    try:
        outcomes = services.push_sender.fetch_receipts([str(row.ticket_id) for row in rows])
    except PushUnavailableError as error:
        logger.warning("push_unavailable", error=str(error))
        outcomes = {}
    with open_transaction(services) as transaction:
        for row in rows:
            if outcome := outcomes.get(str(row.ticket_id)):
                _settle_message(transaction, row, outcome)
            elif row.sent_at and transaction.now - row.sent_at < RECEIPT_RETENTION:
                _postpone_message(transaction, row, RECEIPT_DELAY)
            else:
                transaction.session.delete(row)


def _claim_messages(
    services: Services, condition: ColumnElement[bool], batch_size: int
) -> list[ClaimedMessage]:
    with open_transaction(services) as transaction:
        rows = transaction.session.exec(
            select(OutboxMessage)
            .where(condition, OutboxMessage.due_at <= transaction.now)
            .order_by(col(OutboxMessage.due_at))
            .limit(batch_size)
            .with_for_update(skip_locked=True)
        ).all()
        if not rows:
            return []
        devices = select(Device).where(col(Device.id).in_({row.device_id for row in rows}))
        push_tokens = {device.id: device.push_token for device in transaction.session.exec(devices)}
        claimed_messages = []
        for row in rows:
            if row.device_id in push_tokens:
                row.due_at = transaction.now + CLAIM_DURATION
                claimed_messages.append(ClaimedMessage(row, push_tokens[row.device_id]))
            else:  # The device signed out after the message was enqueued.
                transaction.session.delete(row)
        return claimed_messages


def _send_batch(services: Services, batch: list[ClaimedMessage]) -> list[PushTicket]:
    messages = [
        PushMessage(item.push_token, item.row.title, item.row.body, item.row.url) for item in batch
    ]
    try:
        return services.push_sender.send_messages(messages)
    except PushUnavailableError as error:
        logger.warning("push_unavailable", error=str(error))
        return [PushTicket(PushOutcome.RETRY)] * len(batch)


def _settle_message(transaction: Transaction, row: OutboxMessage, outcome: PushOutcome) -> None:
    if outcome == PushOutcome.RETRY:
        delay = min(FIRST_RETRY_DELAY * 2 ** min(row.attempt_count, 10), MAX_RETRY_DELAY)
        row.ticket_id = None
        row.attempt_count += 1
        _postpone_message(transaction, row, delay)
        return
    if outcome == PushOutcome.DEVICE_NOT_REGISTERED:
        transaction.session.exec(delete(Device).where(col(Device.id) == row.device_id))
    transaction.session.delete(row)


def _postpone_message(transaction: Transaction, row: OutboxMessage, delay: timedelta) -> None:
    row.due_at = transaction.now + delay
    transaction.session.add(row)
