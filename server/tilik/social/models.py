from datetime import datetime
from uuid import UUID

from sqlalchemy import Text
from sqlmodel import Field, SQLModel

from tilik.columns import (
    UtcDateTime,
    create_enum_type,
    create_exact_string_type,
    create_id_field,
    create_reference_field,
)
from tilik.social.identity import ProviderName


class SocialIdentity(SQLModel, table=True):
    __tablename__ = "social_identity"

    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName), primary_key=True)
    subject: str = Field(sa_type=create_exact_string_type(255), primary_key=True)
    profile_id: UUID = create_reference_field("profile.id", "CASCADE")
    # Usable only together with the client secret, which is not in the database.
    refresh_token: str | None = Field(default=None, sa_type=Text)


class PendingRevocation(SQLModel, table=True):
    """A deleted account's refresh token, kept until its provider has revoked it."""

    __tablename__ = "pending_revocation"

    id: UUID = create_id_field()
    provider: ProviderName = Field(sa_type=create_enum_type(ProviderName))
    refresh_token: str = Field(sa_type=Text)
    created_at: datetime = Field(sa_type=UtcDateTime)
