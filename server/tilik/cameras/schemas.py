from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from tilik.cameras.models import MAX_NAME_LENGTH, MAX_STREAM_URL_LENGTH
from tilik.schemas import RequestModel, ResponseModel

CameraName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
StreamUrl = Annotated[str, Field(min_length=1, max_length=MAX_STREAM_URL_LENGTH)]


class CameraCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: CameraName
    stream_url: StreamUrl
    active: bool = True


class CameraUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    project_id: UUID | None = None
    name: CameraName | None = None
    stream_url: StreamUrl | None = None
    active: bool | None = None


class CameraPublic(ResponseModel):
    id: UUID
    project_id: UUID
    name: str
    stream_url: str | None = Field(description="Null for an inactive camera, except for admins.")
    active: bool
