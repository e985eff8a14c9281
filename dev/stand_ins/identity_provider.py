"""Runs a local OpenID Connect provider in place of Google, Facebook and Apple."""

import json
import secrets
import socket
import subprocess
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from pathlib import Path
from urllib.parse import urlsplit

from tilik.settings import Settings
from tilik.social.identity import AuthorizationOptions, IdentityProvider, ProviderName
from tilik.social.openid import OpenIdProvider
from tilik.social.providers import get_callback_url

SERVER_PATH = Path(__file__).parent / "openid" / "server.mjs"
# A development build, and Metro's web version on the first free port from 8081.
APP_REDIRECT_URIS = [
    "tilik://sign-in-callback",
    *(f"http://localhost:{port}/app/sign-in" for port in range(8081, 8091)),
]


@contextmanager
def run_identity_providers(settings: Settings) -> Iterator[Mapping[str, IdentityProvider]]:
    host = urlsplit(settings.public_url).hostname
    client_secret = secrets.token_hex(32)
    # Node inherits a listening socket, so requests queue while it starts and nothing waits here.
    with socket.create_server((host, 0)) as listener:
        issuer = f"http://{host}:{listener.getsockname()[1]}"
        options = {
            "issuer": issuer,
            "fileDescriptor": listener.fileno(),
            "clientIds": list(ProviderName),
            "clientSecret": client_secret,
            "redirectUri": get_callback_url(settings),
        }
        process = subprocess.Popen(
            ["node", SERVER_PATH, json.dumps(options)],
            stdin=subprocess.PIPE,
            pass_fds=[listener.fileno()],
        )
    with process:
        try:
            yield {name: _create_provider(name, issuer, client_secret) for name in ProviderName}
        finally:
            process.terminate()


def _create_provider(name: ProviderName, issuer: str, client_secret: str) -> OpenIdProvider:
    """Apple's stand-in answers with a form POST and revokes tokens, as Apple does."""
    is_apple = name == ProviderName.APPLE
    return OpenIdProvider(
        AuthorizationOptions(
            client_id=name,
            authorization_endpoint=f"{issuer}/auth",
            scopes=["openid", "profile"],
            extra_params={"response_mode": "form_post" if is_apple else "query"},
        ),
        issuers=[issuer],
        token_endpoint=f"{issuer}/token",
        jwks_uri=f"{issuer}/jwks",
        create_client_secret=lambda: client_secret,
        revocation_endpoint=f"{issuer}/token/revocation" if is_apple else None,
    )
