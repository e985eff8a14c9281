from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from tilik.columns import (
    UUID_TYPE,
    UtcDateTime,
    create_enum_type,
    create_id_field,
    create_reference_field,
)

MAX_SUBJECT_LENGTH = 150


class AlertKind(StrEnum):
    PROJECT_LATE = "project_late"
    NEW_REPORT = "new_report"


class Alert(SQLModel, table=True):
    __table_args__ = (
        Index("ix_alert_recipient_created", "recipient_id", "created_at"),
        Index("ix_alert_recipient_read", "recipient_id", "read"),
    )

    id: UUID = create_id_field()
    recipient_id: UUID = create_reference_field("profile.id", "CASCADE")
    kind: AlertKind = Field(sa_type=create_enum_type(AlertKind))
    target_id: UUID = Field(sa_type=UUID_TYPE, index=True)
    # The project's name or the start of the report's description, when the alert was raised.
    subject: str = Field(max_length=MAX_SUBJECT_LENGTH)
    read: bool = False
    created_at: datetime = Field(sa_type=UtcDateTime)
