from datetime import datetime

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from tilik.columns import UtcDateTime


class RateLimitEvent(SQLModel, table=True):
    """One counted action. Deleting the record that the action created does not remove it."""

    __tablename__ = "rate_limit_event"
    __table_args__ = (Index("ix_rate_limit_event_key", "key_hash", "created_at"),)

    id: int | None = Field(default=None, primary_key=True)
    key_hash: str = Field(max_length=64)
    created_at: datetime = Field(sa_type=UtcDateTime, index=True)
