"""Social sign-in against oidc-provider, an OpenID Connect implementation that is not ours."""

import base64
import hashlib
from uuid import uuid4

import httpx
import pytest
from bs4 import BeautifulSoup
from sqlmodel import select

from tilik.social.models import PendingRevocation, SocialIdentity
from tilik.social.revocation import revoke_pending_tokens
from tilik.transaction import open_transaction


def authorize(dev_client, provider_name):
    """Do what the app and the user do, and return the body for POST /auth/social."""
    providers = dev_client.get("/auth/providers").json()["items"]
    [provider] = [item for item in providers if item["name"] == provider_name]
    code_verifier, nonce = uuid4().hex * 2, uuid4().hex
    challenge = base64.urlsafe_b64encode(hashlib.sha256(code_verifier.encode()).digest())
    params = provider["extra_params"] | {
        "response_type": "code",
        "client_id": provider["client_id"],
        "redirect_uri": provider["redirect_uri"],
        "scope": " ".join(provider["scopes"]),
        "nonce": hashlib.sha256(nonce.encode()).hexdigest(),
        "code_challenge": challenge.decode().rstrip("="),
        "code_challenge_method": "S256",
    }
    with httpx.Client(timeout=60) as browser:
        page = browser.get(provider["authorization_endpoint"], params=params, follow_redirects=True)
        answer = browser.send(browser.post(page.url, data={"name": "Nur Hidayah"}).next_request)
    if answer.next_request:
        code = answer.next_request.url.params["code"]
    else:
        code = BeautifulSoup(answer.text, "html.parser").select_one("[name=code]")["value"]
    return {
        "provider": provider_name,
        "code": code,
        "code_verifier": code_verifier,
        "nonce": nonce,
        "redirect_uri": provider["redirect_uri"],
    }


def test_code_signs_a_citizen_in_once(dev_client):
    body = authorize(dev_client, "google")

    first_response = dev_client.post("/auth/social", json=body)
    second_response = dev_client.post("/auth/social", json=body)

    assert first_response.json()["profile"]["display_name"] == "Nur Hidayah"
    assert second_response.json()["code"] == "sign_in_refused"


@pytest.mark.parametrize("field", ["code", "code_verifier", "nonce"])
def test_wrong_value_is_refused(dev_client, field):
    body = authorize(dev_client, "google") | {field: "x" * 64}

    assert dev_client.post("/auth/social", json=body).json()["code"] == "sign_in_refused"


def test_provider_accepts_the_revocation_after_account_deletion(dev_client, dev_services):
    def count_pending_revocations():
        with open_transaction(dev_services) as transaction:
            return len(transaction.session.exec(select(PendingRevocation)).all())

    token = dev_client.post("/auth/social", json=authorize(dev_client, "apple")).json()["token"]
    with open_transaction(dev_services) as transaction:
        assert transaction.session.exec(select(SocialIdentity.refresh_token)).one()
    dev_client.delete("/account", headers={"Authorization": f"Bearer {token}"}).raise_for_status()

    revoke_pending_tokens(dev_services)

    assert count_pending_revocations() == 0
