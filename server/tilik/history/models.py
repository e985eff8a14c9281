from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field, SQLModel

from tilik.columns import (
    UUID_TYPE,
    UtcDateTime,
    create_enum_type,
    create_id_field,
    create_reference_field,
)


class ChangeKind(StrEnum):
    # Public: the value is the name of the changed field.
    START_DATE = "start_date"
    END_DATE = "end_date"
    SCHEDULE = "schedule"
    BUDGET_CEILING = "budget_ceiling"
    CONTRACT_VALUE = "contract_value"
    DISBURSED = "disbursed"
    # For admins only.
    PUBLISHED = "published"
    UNPUBLISHED = "unpublished"
    DELETED = "deleted"


class ProjectChange(SQLModel, table=True):
    __tablename__ = "project_change"

    id: UUID = create_id_field()
    # No foreign key: the audit log outlives the project.
    project_id: UUID = Field(sa_type=UUID_TYPE, index=True)
    project_name: str = Field(max_length=150)
    kind: ChangeKind = Field(sa_type=create_enum_type(ChangeKind))
    old_value: Any = Field(default=None, sa_type=JSON, nullable=True)
    new_value: Any = Field(default=None, sa_type=JSON, nullable=True)
    reason: str | None = Field(default=None, max_length=500)
    author_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    created_at: datetime = Field(sa_type=UtcDateTime, index=True)
