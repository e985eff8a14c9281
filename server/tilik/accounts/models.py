from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, SQLModel

from tilik.columns import (
    UtcDateTime,
    create_enum_type,
    create_exact_string_type,
    create_id_field,
    create_reference_field,
)


class Role(StrEnum):
    CITIZEN = "citizen"
    SUPERVISOR = "supervisor"
    ADMIN = "admin"


class Profile(SQLModel, table=True):
    id: UUID = create_id_field()
    role: Role = Field(sa_type=create_enum_type(Role), index=True)
    display_name: str = Field(max_length=100)
    avatar_url: str | None = Field(default=None, max_length=2000)
    # Only staff have an email address and a password.
    email: str | None = Field(default=None, sa_type=create_exact_string_type(254), unique=True)
    password_hash: str | None = Field(default=None, max_length=255)
    must_change_password: bool = False
    active: bool = True
    created_at: datetime = Field(sa_type=UtcDateTime)

    @property
    def is_staff(self) -> bool:
        return self.role != Role.CITIZEN

    @property
    def is_admin(self) -> bool:
        return self.role == Role.ADMIN


class SessionToken(SQLModel, table=True):
    __tablename__ = "session_token"

    id: UUID = create_id_field()
    token_hash: str = Field(sa_type=create_exact_string_type(64), unique=True)
    profile_id: UUID = create_reference_field("profile.id", "CASCADE")
    expires_at: datetime = Field(sa_type=UtcDateTime, index=True)
