"""Google, Facebook and Apple as their documentation describes them, behind an httpx transport."""

import hashlib
import time
from urllib.parse import parse_qsl
from uuid import uuid4

import httpx
import jwt
from cryptography.hazmat.primitives import serialization
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from jwt.algorithms import RSAAlgorithm
from pydantic import SecretStr

CALLBACK_URL = "https://tilik.test/auth/callback"
SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
APPLE_CLIENT_KEY = ec.generate_private_key(ec.SECP256R1())
PROVIDER_SETTINGS = {
    "google_client_id": "google-client",
    "google_client_secret": SecretStr("google-secret"),
    "facebook_app_id": "1234",
    "facebook_app_secret": SecretStr("facebook-secret"),
    "apple_client_id": "apple-client",
    "apple_team_id": "TEAM",
    "apple_key_id": "KEY",
    "apple_private_key": SecretStr(
        APPLE_CLIENT_KEY.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        ).decode()
    ),
}
DEFAULT_CLAIMS = {
    "google": {"iss": "https://accounts.google.com", "aud": "google-client", "name": "Siti Rahayu"},
    "apple": {"iss": "https://appleid.apple.com", "aud": "apple-client"},
}


class FakeProviders:
    def __init__(self):
        self.responses_by_code = {}
        self.details_by_access_token = {}
        self.revoked_tokens = []
        self.before_request = lambda: None
        self.outage = None

    def authorize(self, provider="google", key=SIGNING_KEY, **claims):
        """Sign a user in on an OpenID provider's page, and return the body for /auth/social."""
        nonce = uuid4().hex
        defaults = {
            "sub": "subject-1",
            "exp": int(time.time()) + 3600,
            "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        }
        claims = DEFAULT_CLAIMS[provider] | defaults | claims
        claims = {name: value for name, value in claims.items() if value is not None}
        signing_key, algorithm = (jwt.Key.load(key, "RS256"), "RS256") if key else (None, "none")
        id_token = jwt.encode(claims, signing_key, algorithm, headers={"kid": "key-1"})
        tokens = {"id_token": id_token, "refresh_token": f"{provider}-refresh-token"}
        return self._issue_code(provider, nonce, tokens)

    def authorize_facebook(self, **details):
        access_token = uuid4().hex
        self.details_by_access_token[access_token] = {
            "is_valid": True,
            "app_id": "1234",
            "user_id": "subject-1",
            "expires_at": int(time.time()) + 3600,
        } | details
        return self._issue_code("facebook", uuid4().hex, {"access_token": access_token})

    def handle_request(self, request):
        self.before_request()
        if isinstance(self.outage, Exception):
            raise self.outage
        if self.outage:
            return self.outage
        values = dict(request.url.params) | dict(parse_qsl(request.content.decode()))
        match request.url.host + request.url.path:
            case "www.googleapis.com/oauth2/v3/certs" | "appleid.apple.com/auth/keys":
                key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
                return httpx.Response(200, json={"keys": [key | {"kid": "key-1"}]})
            case "oauth2.googleapis.com/token":
                assert values["client_secret"] == "google-secret"
                return self._redeem_code(values)
            case "appleid.apple.com/auth/token":
                self._check_apple_secret(values["client_secret"])
                return self._redeem_code(values)
            case "appleid.apple.com/auth/revoke":
                self._check_apple_secret(values["client_secret"])
                self.revoked_tokens.append(values["token"])
                return httpx.Response(200)
            case "graph.facebook.com/oauth/access_token":
                assert values["client_secret"] == "facebook-secret"
                return self._redeem_code(values)
            case "graph.facebook.com/debug_token":
                assert values["access_token"] == "1234|facebook-secret"
                details = self.details_by_access_token[values["input_token"]]
                return httpx.Response(200, json={"data": details})
            case "graph.facebook.com/me":
                return httpx.Response(200, json={"id": "subject-1", "name": "Bambang Sutrisno"})
        raise AssertionError(f"unexpected request to {request.url}")

    def _issue_code(self, provider, nonce, token_response):
        code = uuid4().hex
        self.responses_by_code[code] = token_response
        return {
            "provider": provider,
            "code": code,
            "code_verifier": "verifier",
            "nonce": nonce,
            "redirect_uri": CALLBACK_URL,
        }

    def _redeem_code(self, values):
        token_response = self.responses_by_code.pop(values["code"], None)
        is_bound = (values["redirect_uri"], values["code_verifier"]) == (CALLBACK_URL, "verifier")
        if token_response and is_bound:
            return httpx.Response(200, json=token_response)
        return httpx.Response(400, json={"error": "invalid_grant"})

    def _check_apple_secret(self, client_secret):
        assert jwt.get_unverified_header(client_secret)["kid"] == "KEY"
        jwt.decode(
            client_secret,
            jwt.Key.load(APPLE_CLIENT_KEY.public_key(), "ES256"),
            audience="https://appleid.apple.com",
            issuer="TEAM",
            subject="apple-client",
            options={"require": ["iat", "exp"]},
        )
