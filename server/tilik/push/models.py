from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from tilik.columns import (
    UUID_TYPE,
    UtcDateTime,
    create_enum_type,
    create_exact_string_type,
    create_id_field,
    create_reference_field,
)


class Language(StrEnum):
    INDONESIAN = "id"
    ENGLISH = "en"


class Device(SQLModel, table=True):
    """A push registration. It ends with the session that made it."""

    id: UUID = create_id_field()
    push_token: str = Field(sa_type=create_exact_string_type(255), unique=True)
    session_token_id: UUID = create_reference_field("session_token.id", "CASCADE")
    language: Language = Field(sa_type=create_enum_type(Language))


class OutboxMessage(SQLModel, table=True):
    """A push, kept from the transaction that caused it until Expo's receipt confirms it."""

    __tablename__ = "outbox_message"

    id: UUID = create_id_field()
    # No foreign key: a sign-out must not fail the write that is enqueueing a push.
    device_id: UUID = Field(sa_type=UUID_TYPE)
    title: str = Field(max_length=150)
    body: str = Field(max_length=500)
    url: str = Field(max_length=200)
    attempt_count: int = 0
    # When to send the message or, once it has a ticket, when to fetch its receipt.
    due_at: datetime = Field(sa_type=UtcDateTime, index=True)
    ticket_id: str | None = Field(default=None, max_length=100)
    sent_at: datetime | None = Field(default=None, sa_type=UtcDateTime)
