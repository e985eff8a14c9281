from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, EmailStr, Field, StringConstraints

from tilik.accounts.models import Role
from tilik.pagination import Page
from tilik.schemas import RequestModel, ResponseModel

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=200)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=10, max_length=200)
]
DisplayName = Annotated[str, Field(min_length=1, max_length=100)]
StaffRole = Literal[Role.SUPERVISOR, Role.ADMIN]


class LoginRequest(RequestModel):
    email: Annotated[str, StringConstraints(to_lower=True, min_length=1, max_length=254)]
    password: Password


class PasswordChange(RequestModel):
    current_password: Password
    new_password: NewPassword


class ProfilePublic(ResponseModel):
    id: UUID
    role: Role
    display_name: str
    avatar_url: str | None
    email: str | None
    must_change_password: bool
    created_at: datetime


class SessionPublic(ResponseModel):
    token: str
    profile: ProfilePublic


class StaffCreate(RequestModel):
    email: Annotated[EmailStr, AfterValidator(str.lower)]
    display_name: DisplayName
    role: StaffRole


class StaffAccountCreate(StaffCreate):
    password: NewPassword


class StaffUpdate(RequestModel):
    """A field that is absent or null keeps its value."""

    display_name: DisplayName | None = None
    role: StaffRole | None = None
    active: bool | None = None


class StaffPublic(ProfilePublic):
    active: bool


class StaffList(Page[StaffPublic]):
    pass


class StaffCredentials(ResponseModel):
    """The temporary password is returned once, and must be changed at the first sign-in."""

    staff: StaffPublic
    temporary_password: str
