import pytest
from fastapi.testclient import TestClient
from sqlmodel import select

from tests.support.actors import Actor
from tests.support.requests import get_field_errors, run_concurrently
from tilik.accounts.models import SessionToken
from tilik.app import create_app

pytestmark = pytest.mark.usefixtures("staff")


def test_token_identifies_the_profile(client, sign_in, staff):
    user = Actor(client, sign_in(" Sari@Example.org ").json()["token"])

    assert user.get("/account").json()["id"] == staff.id


def test_token_is_not_stored(sign_in, session):
    token = sign_in().json()["token"]

    assert token not in session.exec(select(SessionToken.token_hash)).all()


def test_unknown_email_and_wrong_password_answer_alike(sign_in):
    unknown, wrong = sign_in(email="nobody@example.org"), sign_in(password="wrong")

    assert (unknown.status_code, unknown.json()) == (401, wrong.json())


def test_token_expires_after_90_days(client, sign_in, clock):
    user = Actor(client, sign_in().json()["token"])

    clock.advance(days=90)

    assert user.get("/account").status_code == 401


def test_sign_out_revokes_the_token(staff):
    staff.post("/auth/logout")

    assert staff.get("/projects").status_code == 401


def test_concurrent_guesses_stop_after_ten(sign_in):
    responses = run_concurrently(lambda _: sign_in(password="wrong"), 15)

    assert sorted(response.status_code for response in responses) == [401] * 10 + [429] * 5


@pytest.fixture
def ten_failures(sign_in):
    for _ in range(10):
        sign_in(password="wrong")


def test_lockout_says_when_to_retry(ten_failures, sign_in, clock):
    clock.advance(minutes=5)

    assert sign_in().headers["retry-after"] == "600"


def test_lockout_ends_after_15_minutes(ten_failures, sign_in, clock):
    clock.advance(minutes=15)

    assert sign_in().status_code == 200


def test_lockout_spares_other_client_addresses(ten_failures, services, password):
    with TestClient(create_app(services, jobs=[]), client=("127.0.0.2", 1)) as client:
        login = {"email": "sari@example.org", "password": password}

        assert client.post("/auth/login", json=login).status_code == 200


def change_password(user, current_password, new_password="another passphrase"):
    body = {"current_password": current_password, "new_password": new_password}
    return user.put("/account/password", json=body)


def test_changed_password_signs_in(staff, sign_in, password):
    change_password(staff, password)

    assert sign_in(password="another passphrase").status_code == 200


def test_password_change_signs_out_other_devices_only(client, staff, sign_in, password):
    other_device = Actor(client, sign_in().json()["token"])

    change_password(staff, password)

    assert [user.get("/account").status_code for user in (staff, other_device)] == [200, 401]


def test_password_change_needs_the_current_password(staff):
    errors = get_field_errors(change_password(staff, "wrong"))

    assert errors == {"current_password": "wrong_password"}


def test_short_new_password_is_refused(staff, password):
    errors = get_field_errors(change_password(staff, password, "a" * 9))

    assert errors == {"new_password": "too_short"}
