"""What every sign-in provider takes and returns."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from enum import StrEnum
from typing import Protocol

from tilik.errors import ApiError, UnauthorizedError


class ProviderName(StrEnum):
    GOOGLE = "google"
    FACEBOOK = "facebook"
    APPLE = "apple"


@dataclass(frozen=True)
class AuthorizationOptions:
    """The public values from which the app builds the URL of the provider's page."""

    client_id: str
    authorization_endpoint: str
    scopes: Sequence[str]
    extra_params: Mapping[str, str] = field(default_factory=dict)


@dataclass(frozen=True)
class AuthorizationGrant:
    code: str
    code_verifier: str
    # The provider received its SHA-256 digest, so only the app that began the flow knows it.
    nonce: str
    redirect_uri: str


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    display_name: str | None = None
    avatar_url: str | None = None
    # Set only by a provider that requires its revocation when the account is deleted.
    refresh_token: str | None = None


class IdentityProvider(Protocol):
    @property
    def authorization(self) -> AuthorizationOptions: ...

    async def verify_grant(self, grant: AuthorizationGrant) -> VerifiedIdentity:
        """Raise `SignInRefusedError` or `ProviderUnavailableError` unless `grant` is valid."""


class SignInRefusedError(UnauthorizedError):
    def __init__(self, message: str) -> None:
        super().__init__(message, "sign_in_refused")


class ProviderUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(502, "provider_unavailable", message)
