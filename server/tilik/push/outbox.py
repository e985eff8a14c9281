"""Registers devices, and writes pushes in the transaction that causes them."""

from collections import defaultdict
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from uuid import UUID

from sqlmodel import col, delete, false, select

from tilik.accounts.models import Profile, SessionToken
from tilik.push.models import Device, Language, OutboxMessage
from tilik.push.schemas import DeviceRegistration
from tilik.transaction import Transaction

# Keeps a payload under Expo's 4,096 bytes in any script.
MAX_TITLE_LENGTH = 150
MAX_BODY_LENGTH = 500


@dataclass(frozen=True)
class PushText:
    title: str
    body: str


@dataclass(frozen=True)
class PushContent:
    url: str
    english: PushText
    indonesian: PushText


def register_device(
    transaction: Transaction, session_token_id: UUID, registration: DeviceRegistration
) -> None:
    """Give the session its one device. A token registered by another session moves to it."""
    session = transaction.session
    session.exec(
        delete(Device).where(
            col(Device.session_token_id) == session_token_id,
            col(Device.push_token) != registration.token,
        )
    )
    device = session.exec(select(Device).where(Device.push_token == registration.token)).first()
    if device and device.session_token_id == session_token_id:
        device.language = registration.language
        return
    if device:  # A new row, so that the previous user's pending pushes are not delivered.
        session.delete(device)
        session.flush()
    session.add(
        Device(
            push_token=registration.token,
            session_token_id=session_token_id,
            language=registration.language,
        )
    )


def enqueue_push(
    transaction: Transaction, recipient_ids: Collection[UUID], content: PushContent
) -> None:
    enqueue_pushes(transaction, [(recipient_id, content) for recipient_id in recipient_ids])


def enqueue_pushes(transaction: Transaction, pushes: Iterable[tuple[UUID, PushContent]]) -> None:
    """Enqueue each (recipient ID, content) for that recipient's devices, with one query."""
    contents_by_recipient: dict[UUID, list[PushContent]] = defaultdict(list)
    for recipient_id, content in pushes:
        contents_by_recipient[recipient_id].append(content)
    if not contents_by_recipient:
        return
    devices = transaction.session.exec(
        select(SessionToken.profile_id, Device.id, Device.language)
        .join(Device)
        .join(Profile)
        .where(
            col(SessionToken.profile_id).in_(contents_by_recipient),
            SessionToken.expires_at > transaction.now,
            # A temporary password gives public access only.
            col(Profile.must_change_password) == false(),
        )
    ).all()
    for recipient_id, device_id, language in devices:
        for content in contents_by_recipient[recipient_id]:
            text = content.english if language == Language.ENGLISH else content.indonesian
            transaction.session.add(
                OutboxMessage(
                    device_id=device_id,
                    title=text.title[:MAX_TITLE_LENGTH],
                    body=text.body[:MAX_BODY_LENGTH],
                    url=content.url,
                    due_at=transaction.now,
                )
            )
