import datetime as dt
from uuid import UUID, uuid4

from pydantic import Field

from tilik.media.models import MAX_CAPTION_LENGTH, MediaKind, MediaSource
from tilik.schemas import DecimalNumber, RequestModel, ResponseModel, Timestamp


class MediaCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    project_id: UUID
    kind: MediaKind
    source: MediaSource
    update_id: UUID | None = None
    caption: str | None = Field(default=None, max_length=MAX_CAPTION_LENGTH)
    taken_at: Timestamp | None = Field(default=None, description="Capped at receipt.")


class MediaPublic(ResponseModel):
    id: UUID
    project_id: UUID
    update_id: UUID | None
    kind: MediaKind
    source: MediaSource
    file_path: str = Field(description="Signed while the project is unpublished.")
    thumb_path: str
    caption: str | None
    width: int
    height: int
    duration_seconds: float | None
    taken_at: dt.datetime
    date: dt.date = Field(description="The date of `taken_at` in the region's time zone.")
    actual_pct: DecimalNumber | None = Field(description="The project's progress on `date`.")
    can_delete: bool
