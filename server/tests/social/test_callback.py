import json

import httpx
import pytest
from hypothesis import given
from hypothesis import strategies as st

from tests.support.requests import get_field_errors
from tilik.settings import Settings
from tilik.social.callback import ProviderAnswer, build_return_url

PHONE_STATE = "random.tilik://sign-in-callback"


def call_back(viewer, **params):
    return viewer.get("/auth/callback", params=params, follow_redirects=False)


def get_relayed_params(response):
    assert response.status_code == 303
    return dict(httpx.URL(response.headers["location"]).params)


@pytest.mark.parametrize(
    "return_uri", ["tilik://sign-in-callback", "https://tilik.test/app/sign-in"]
)
def test_code_is_relayed_to_an_allowed_uri(viewer, return_uri):
    response = call_back(viewer, state=f"random.{return_uri}", code="abc", scope="openid")

    assert response.headers["location"].startswith(f"{return_uri}?")
    assert get_relayed_params(response) == {"state": f"random.{return_uri}", "code": "abc"}
    assert response.headers["cache-control"] == "no-store"


@pytest.mark.parametrize(
    "state",
    [
        "random",
        "random.https://other.example/app/sign-in",
        "random.https://tilik.test.other.example/app/sign-in",
        "random.https://tilik.test/app/sign-in/../projects",
        "random.tilik://sign-in-callback.other",
    ],
)
def test_return_uri_outside_the_allow_list_is_refused(viewer, state):
    response = call_back(viewer, state=state, code="abc")

    assert get_field_errors(response) == {"state": "unknown_return_uri"}


def test_provider_error_is_relayed(viewer):
    response = call_back(viewer, state=PHONE_STATE, error="access_denied")

    assert get_relayed_params(response) == {"state": PHONE_STATE, "error": "access_denied"}


@pytest.mark.parametrize(
    ("user", "expected_name"),
    [
        (json.dumps({"name": {"firstName": "Nur", "lastName": "Hidayah"}}), "Nur Hidayah"),
        (json.dumps({"name": {"firstName": "Sukarno"}}), "Sukarno"),
        ("not JSON", None),
    ],
)
def test_apple_form_post_relays_the_code_and_name(viewer, user, expected_name):
    form = {"state": PHONE_STATE, "code": "abc", "user": user}

    params = get_relayed_params(viewer.post("/auth/callback", data=form, follow_redirects=False))

    assert (params["code"], params.get("display_name")) == ("abc", expected_name)


@given(code=st.text(min_size=1, max_size=200))
def test_any_code_reaches_the_app_unchanged(code):
    settings = Settings.model_construct(public_url="https://tilik.test")

    url = httpx.URL(build_return_url(settings, ProviderAnswer(state=PHONE_STATE, code=code)))

    assert (url.host, dict(url.params)) == (
        "sign-in-callback",
        {"state": PHONE_STATE, "code": code},
    )
