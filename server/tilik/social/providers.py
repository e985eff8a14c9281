"""Builds the sign-in providers from the settings."""

import time

import httpx
import jwt
from pydantic import SecretStr

from tilik.settings import Settings
from tilik.social.facebook import FacebookProvider
from tilik.social.identity import AuthorizationOptions, IdentityProvider, ProviderName
from tilik.social.openid import OpenIdProvider

__all__ = ["IdentityProvider", "create_identity_providers", "get_callback_url"]

CALLBACK_PATH = "/auth/callback"
APPLE_URL = "https://appleid.apple.com"
APPLE_CLIENT_SECRET_LIFETIME_SECONDS = 300


def get_callback_url(settings: Settings) -> str:
    """Return the redirect URI that is registered with every provider."""
    return settings.public_url + CALLBACK_PATH


def create_identity_providers(
    settings: Settings, transport: httpx.AsyncBaseTransport | None = None
) -> dict[str, IdentityProvider]:
    """Return the providers that `settings` configures, by name.

    Raise a ValueError that names the setting when a provider is partly or wrongly configured.
    """
    providers: dict[str, IdentityProvider] = {}
    if values := _read_settings(settings, "google_client_id", "google_client_secret"):
        providers[ProviderName.GOOGLE] = _create_google_provider(*values, transport=transport)
    if values := _read_settings(settings, "facebook_app_id", "facebook_app_secret"):
        app_id, app_secret = values
        providers[ProviderName.FACEBOOK] = FacebookProvider(app_id, app_secret, transport)
    if values := _read_settings(
        settings, "apple_client_id", "apple_team_id", "apple_key_id", "apple_private_key"
    ):
        providers[ProviderName.APPLE] = _create_apple_provider(*values, transport=transport)
    return providers


def _read_settings(settings: Settings, *names: str) -> list[str]:
    """Return the values of all `names`, or an empty list when none is set."""
    values = {name.upper(): getattr(settings, name) for name in names}
    set_names = [name for name, value in values.items() if value]
    missing_names = [name for name, value in values.items() if not value]
    if set_names and missing_names:
        raise ValueError(f"{', '.join(missing_names)}: must be set when {set_names[0]} is set")
    return [
        value.get_secret_value() if isinstance(value, SecretStr) else value
        for value in values.values()
        if value
    ]


def _create_google_provider(
    client_id: str, client_secret: str, *, transport: httpx.AsyncBaseTransport | None
) -> OpenIdProvider:
    return OpenIdProvider(
        AuthorizationOptions(
            client_id,
            "https://accounts.google.com/o/oauth2/v2/auth",
            scopes=["openid", "profile"],
            extra_params={"prompt": "select_account"},
        ),
        issuers=["https://accounts.google.com", "accounts.google.com"],
        token_endpoint="https://oauth2.googleapis.com/token",
        jwks_uri="https://www.googleapis.com/oauth2/v3/certs",
        create_client_secret=lambda: client_secret,
        transport=transport,
    )


def _create_apple_provider(
    client_id: str,
    team_id: str,
    key_id: str,
    private_key: str,
    *,
    transport: httpx.AsyncBaseTransport | None,
) -> OpenIdProvider:
    def create_client_secret() -> str:
        issued_at = int(time.time())
        claims = {
            "iss": team_id,
            "sub": client_id,
            "aud": APPLE_URL,
            "iat": issued_at,
            "exp": issued_at + APPLE_CLIENT_SECRET_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, jwt.Key.load(private_key, "ES256"), headers={"kid": key_id})

    try:
        create_client_secret()
    except (ValueError, TypeError, AttributeError, jwt.PyJWTError):
        raise ValueError("APPLE_PRIVATE_KEY: must be the contents of the .p8 key file") from None
    return OpenIdProvider(
        AuthorizationOptions(
            client_id,
            f"{APPLE_URL}/auth/authorize",
            scopes=["name"],
            # Apple requires a form POST whenever a scope is requested.
            extra_params={"response_mode": "form_post"},
        ),
        issuers=[APPLE_URL],
        token_endpoint=f"{APPLE_URL}/auth/token",
        jwks_uri=f"{APPLE_URL}/auth/keys",
        create_client_secret=create_client_secret,
        revocation_endpoint=f"{APPLE_URL}/auth/revoke",
        transport=transport,
    )
