from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double, Index
from sqlmodel import Field, SQLModel

from tilik.columns import UtcDateTime, create_enum_type, create_id_field, create_reference_field

MAX_CAPTION_LENGTH = 200


class MediaKind(StrEnum):
    PHOTO = "photo"
    VIDEO = "video"


class MediaSource(StrEnum):
    GROUND = "ground"
    DRONE = "drone"


class Media(SQLModel, table=True):
    __table_args__ = (Index("ix_media_project_taken", "project_id", "taken_at"),)

    id: UUID = create_id_field()
    project_id: UUID = create_reference_field("project.id", "CASCADE")
    update_id: UUID | None = create_reference_field("progress_update.id", "SET NULL")
    uploader_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    kind: MediaKind = Field(sa_type=create_enum_type(MediaKind))
    source: MediaSource = Field(sa_type=create_enum_type(MediaSource))
    # The storage key, from which the file's and the thumbnail's URL paths are derived.
    file_key: str = Field(max_length=100, index=True)
    caption: str | None = Field(default=None, max_length=MAX_CAPTION_LENGTH)
    width: int
    height: int
    duration_seconds: float | None = Field(default=None, sa_type=Double)
    taken_at: datetime = Field(sa_type=UtcDateTime)
    created_at: datetime = Field(sa_type=UtcDateTime)
