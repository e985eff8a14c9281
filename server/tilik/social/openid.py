"""The OpenID Connect authorization code flow, which Google and Apple use."""

import hashlib
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any

import httpx
import jwt
from pydantic import BaseModel

from tilik.social.http import open_provider_client, parse_response
from tilik.social.identity import (
    AuthorizationGrant,
    AuthorizationOptions,
    SignInRefusedError,
    VerifiedIdentity,
)

CLOCK_SKEW_SECONDS = 60


class TokenResponse(BaseModel):
    id_token: str
    refresh_token: str | None = None


class KeySet(BaseModel):
    keys: list[dict[str, Any]]


@dataclass(frozen=True)
class OpenIdProvider:
    authorization: AuthorizationOptions
    issuers: Sequence[str]
    token_endpoint: str
    jwks_uri: str
    create_client_secret: Callable[[], str]
    revocation_endpoint: str | None = None
    transport: httpx.AsyncBaseTransport | None = None

    async def verify_grant(self, grant: AuthorizationGrant) -> VerifiedIdentity:
        form = {
            **self._create_client_credentials(),
            "grant_type": "authorization_code",
            "code": grant.code,
            "code_verifier": grant.code_verifier,
            "redirect_uri": grant.redirect_uri,
        }
        async with open_provider_client(self.transport) as client:
            response = await client.post(self.token_endpoint, data=form)
            tokens = parse_response(response, TokenResponse)
            # Not cached: a session lasts months, so sign-ins are rare and keys rotate between them.
            key_set = parse_response(await client.get(self.jwks_uri), KeySet)

        claims = self._decode_id_token(tokens.id_token, key_set)
        if claims["nonce"] != hashlib.sha256(grant.nonce.encode()).hexdigest():
            raise SignInRefusedError("the ID token's nonce is not the digest of nonce")
        return VerifiedIdentity(
            subject=claims["sub"],
            display_name=claims.get("name"),
            avatar_url=claims.get("picture"),
            refresh_token=tokens.refresh_token if self.revocation_endpoint else None,
        )

    async def revoke_token(self, refresh_token: str) -> None:
        if self.revocation_endpoint is None:
            return
        form = {
            **self._create_client_credentials(),
            "token": refresh_token,
            "token_type_hint": "refresh_token",
        }
        async with open_provider_client(self.transport) as client:
            (await client.post(self.revocation_endpoint, data=form)).raise_for_status()

    def _create_client_credentials(self) -> dict[str, str]:
        return {
            "client_id": self.authorization.client_id,
            "client_secret": self.create_client_secret(),
        }

    def _decode_id_token(self, id_token: str, key_set: KeySet) -> dict[str, Any]:
        try:
            key_id = jwt.get_unverified_header(id_token).get("kid", "")
            return jwt.decode(
                id_token,
                jwt.PyJWKSet(key_set.keys)[key_id],
                algorithms=["RS256"],
                audience=self.authorization.client_id,
                issuer=self.issuers,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub", "nonce"]},
            )
        except (jwt.PyJWTError, KeyError) as error:
            raise SignInRefusedError(f"the ID token is invalid: {error}") from None
