"""Facebook Login, which returns an access token in place of an ID token."""

import hmac
import time
from dataclasses import dataclass, field

import httpx
from pydantic import BaseModel

from tilik.social.http import open_provider_client, parse_response
from tilik.social.identity import (
    AuthorizationGrant,
    AuthorizationOptions,
    SignInRefusedError,
    VerifiedIdentity,
)

# With no version in the path, Facebook uses the one chosen in the app's dashboard.
AUTHORIZATION_ENDPOINT = "https://www.facebook.com/dialog/oauth"
GRAPH_URL = "https://graph.facebook.com"


class TokenResponse(BaseModel):
    access_token: str


class TokenDetails(BaseModel):
    is_valid: bool
    app_id: str = ""
    user_id: str = ""
    expires_at: int = 0


class DebugTokenResponse(BaseModel):
    data: TokenDetails


class User(BaseModel):
    name: str | None = None


@dataclass(frozen=True)
class FacebookProvider:
    app_id: str
    app_secret: str = field(repr=False)
    transport: httpx.AsyncBaseTransport | None = None

    @property
    def authorization(self) -> AuthorizationOptions:
        return AuthorizationOptions(self.app_id, AUTHORIZATION_ENDPOINT, ["public_profile"])

    async def verify_grant(self, grant: AuthorizationGrant) -> VerifiedIdentity:
        async with open_provider_client(self.transport) as client:
            access_token = await self._exchange_code(client, grant)
            user_id = await self._verify_access_token(client, access_token)
            user = await self._fetch_user(client, access_token)
        # Facebook's picture URLs expire, so none is stored.
        return VerifiedIdentity(subject=user_id, display_name=user.name)

    async def _exchange_code(self, client: httpx.AsyncClient, grant: AuthorizationGrant) -> str:
        params = {
            "client_id": self.app_id,
            "client_secret": self.app_secret,
            "code": grant.code,
            "code_verifier": grant.code_verifier,
            "redirect_uri": grant.redirect_uri,
        }
        response = await client.get(f"{GRAPH_URL}/oauth/access_token", params=params)
        return parse_response(response, TokenResponse).access_token

    async def _verify_access_token(self, client: httpx.AsyncClient, access_token: str) -> str:
        """Return the ID of the user to whom `access_token` was issued."""
        params = {"input_token": access_token, "access_token": f"{self.app_id}|{self.app_secret}"}
        response = await client.get(f"{GRAPH_URL}/debug_token", params=params)
        details = parse_response(response, DebugTokenResponse).data
        if not (details.is_valid and details.user_id):
            raise SignInRefusedError("the access token is not a valid user token")
        if details.app_id != self.app_id:
            raise SignInRefusedError(f"the access token's app_id is {details.app_id}")
        # An expires_at of 0 means that the token never expires.
        if 0 < details.expires_at <= time.time():
            raise SignInRefusedError(f"the access token expired at {details.expires_at}")
        return details.user_id

    async def _fetch_user(self, client: httpx.AsyncClient, access_token: str) -> User:
        proof = hmac.new(self.app_secret.encode(), access_token.encode(), "sha256").hexdigest()
        params = {"fields": "name", "access_token": access_token, "appsecret_proof": proof}
        return parse_response(await client.get(f"{GRAPH_URL}/me", params=params), User)
