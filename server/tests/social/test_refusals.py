import time

import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from sqlmodel import select

from tilik.accounts.models import Profile

for_openid_providers = pytest.mark.parametrize("provider", ["google", "apple"])


@pytest.fixture
def assert_refused(sign_in, session):
    def assert_refused(body, reason, profile_count=0):
        response = sign_in(body)
        assert (response.status_code, response.json()["code"]) == (401, "sign_in_refused")
        assert reason in response.json()["message"]
        assert len(session.exec(select(Profile)).all()) == profile_count

    return assert_refused


@for_openid_providers
def test_wrong_signature_is_refused(assert_refused, providers, provider):
    other_key = rsa.generate_private_key(public_exponent=65537, key_size=2048)

    assert_refused(providers.authorize(provider, key=other_key), "Signature verification failed")


def test_unsigned_token_is_refused(assert_refused, providers):
    assert_refused(providers.authorize(key=None), "alg")


@for_openid_providers
def test_wrong_issuer_is_refused(assert_refused, providers, provider):
    assert_refused(providers.authorize(provider, iss="https://issuer.example"), "Invalid issuer")


@for_openid_providers
def test_wrong_audience_is_refused(assert_refused, providers, provider):
    assert_refused(providers.authorize(provider, aud="another-client"), "Audience")


@for_openid_providers
def test_wrong_nonce_is_refused(assert_refused, providers, provider):
    assert_refused(providers.authorize(provider) | {"nonce": "another-nonce"}, "nonce")


@pytest.mark.parametrize("claim", ["nonce", "exp", "sub"])
def test_missing_claim_is_refused(assert_refused, providers, claim):
    assert_refused(providers.authorize(**{claim: None}), claim)


def test_wrong_return_uri_is_refused(assert_refused, providers):
    body = providers.authorize() | {"redirect_uri": "https://other.example/auth/callback"}

    assert_refused(body, "redirect_uri")


@for_openid_providers
def test_expired_token_is_refused(assert_refused, providers, provider):
    assert_refused(providers.authorize(provider, exp=int(time.time()) - 120), "expired")


@for_openid_providers
def test_reused_code_is_refused(assert_refused, sign_in, providers, provider):
    body = providers.authorize(provider)
    sign_in(body)

    assert_refused(body, "answered 400", profile_count=1)


def test_wrong_code_verifier_is_refused(assert_refused, providers):
    assert_refused(providers.authorize() | {"code_verifier": "another"}, "answered 400")


def test_unconfigured_provider_is_refused(assert_refused, providers, identity_providers):
    del identity_providers["google"]

    assert_refused(providers.authorize(), "not configured")


def test_invalid_facebook_token_is_refused(assert_refused, providers):
    assert_refused(providers.authorize_facebook(is_valid=False), "not a valid user token")


def test_facebook_token_of_another_app_is_refused(assert_refused, providers):
    assert_refused(providers.authorize_facebook(app_id="9999"), "app_id")


def test_expired_facebook_token_is_refused(assert_refused, providers):
    assert_refused(providers.authorize_facebook(expires_at=int(time.time()) - 1), "expired")


def test_reused_facebook_code_is_refused(assert_refused, sign_in, providers):
    body = providers.authorize_facebook()
    sign_in(body)

    assert_refused(body, "answered 400", profile_count=1)
