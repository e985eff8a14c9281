import httpx
import pytest

from tests.support.actors import Actor
from tests.support.requests import run_concurrently


def test_google_sign_in_starts_a_citizen_session(client, sign_in, providers):
    session = sign_in(providers.authorize(picture="https://images.example/siti")).json()

    account = Actor(client, session["token"]).get("/account").json()
    assert account["role"] == "citizen"
    assert account["display_name"] == "Siti Rahayu"
    assert account["avatar_url"] == "https://images.example/siti"


def test_google_issuer_without_a_scheme_is_accepted(sign_in, providers):
    assert sign_in(providers.authorize(iss="accounts.google.com")).status_code == 200


def test_facebook_sign_in_reads_the_name(sign_in, providers):
    profile = sign_in(providers.authorize_facebook()).json()["profile"]

    assert (profile["role"], profile["display_name"]) == ("citizen", "Bambang Sutrisno")


def test_apple_name_is_kept_from_the_first_sign_in(sign_in, providers):
    sign_in(providers.authorize("apple") | {"display_name": "Nur Hidayah"})

    profile = sign_in(providers.authorize("apple")).json()["profile"]

    assert profile["display_name"] == "Nur Hidayah"


def test_account_with_no_name_gets_the_default(sign_in, providers):
    assert sign_in(providers.authorize("apple")).json()["profile"]["display_name"] == "Warga"


def test_provider_name_outranks_the_requested_name(sign_in, providers):
    response = sign_in(providers.authorize() | {"display_name": "Kepala Dinas"})

    assert response.json()["profile"]["display_name"] == "Siti Rahayu"


def test_long_name_is_cut_and_plain_http_picture_is_dropped(sign_in, providers):
    body = providers.authorize(name="N" * 300, picture="http://images.example/siti")

    profile = sign_in(body).json()["profile"]

    assert (len(profile["display_name"]), profile["avatar_url"]) == (100, None)


def test_same_subject_returns_the_same_profile_with_its_new_name(sign_in, providers):
    first_profile = sign_in(providers.authorize()).json()["profile"]

    second_profile = sign_in(providers.authorize(name="Siti R.")).json()["profile"]

    assert second_profile == first_profile | {"display_name": "Siti R."}


def test_accounts_are_keyed_by_provider_and_exact_subject(sign_in, providers):
    bodies = [
        providers.authorize("google", sub="abc"),
        providers.authorize("google", sub="ABC"),
        providers.authorize("apple", sub="abc"),
    ]

    assert len({sign_in(body).json()["profile"]["id"] for body in bodies}) == 3


def test_staff_email_in_the_token_still_yields_a_citizen(sign_in, providers, admin):
    profile = sign_in(providers.authorize(email=admin.profile.email)).json()["profile"]

    assert (profile["role"], profile["email"]) == ("citizen", None)


def test_concurrent_first_sign_ins_share_one_profile(sign_in, providers):
    bodies = [providers.authorize() for _ in range(8)]

    responses = run_concurrently(lambda index: sign_in(bodies[index]), 8)

    assert len({response.json()["profile"]["id"] for response in responses}) == 1


def test_provider_calls_hold_no_database_connection(sign_in, providers, engine):
    connection_counts = []
    providers.before_request = lambda: connection_counts.append(engine.pool.checkedout())

    sign_in(providers.authorize())

    assert connection_counts == [0, 0]


@pytest.mark.parametrize(
    "outage",
    [
        httpx.ConnectError("no route"),
        httpx.ReadTimeout("no answer"),
        httpx.Response(503),
        httpx.Response(200, text="<html>Captive portal</html>"),
    ],
)
def test_provider_outage_is_a_502_that_quotes_no_secret(sign_in, providers, outage):
    providers.outage = outage

    response = sign_in(providers.authorize_facebook())

    assert (response.status_code, response.json()["code"]) == (502, "provider_unavailable")
    assert "facebook-secret" not in response.text
