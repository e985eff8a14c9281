from datetime import datetime
from uuid import UUID

from pydantic import Field

from tilik.alerts.models import AlertKind
from tilik.pagination import Page
from tilik.schemas import RequestModel, ResponseModel


class AlertPublic(ResponseModel):
    id: UUID
    recipient_id: UUID
    kind: AlertKind
    target_id: UUID
    subject: str = Field(description="The project's name, or the start of the report's text.")
    read: bool
    created_at: datetime


class AlertPage(Page[AlertPublic]):
    unread_count: int = Field(description="Counted up to 100.")


class AlertUpdate(RequestModel):
    read: bool
