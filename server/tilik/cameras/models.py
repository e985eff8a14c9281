from datetime import datetime
from uuid import UUID

from sqlmodel import Field, SQLModel

from tilik.columns import UtcDateTime, create_id_field, create_reference_field

MAX_NAME_LENGTH = 100
MAX_STREAM_URL_LENGTH = 1000


class Camera(SQLModel, table=True):
    id: UUID = create_id_field()
    project_id: UUID = create_reference_field("project.id", "CASCADE")
    name: str = Field(max_length=MAX_NAME_LENGTH)
    stream_url: str = Field(max_length=MAX_STREAM_URL_LENGTH)
    active: bool = True
    created_by: UUID | None = create_reference_field("profile.id", "SET NULL")
    created_at: datetime = Field(sa_type=UtcDateTime)
