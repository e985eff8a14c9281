import pytest

from tilik.accounts.passwords import hash_password


@pytest.fixture
def password():
    return " a long passphrase "


@pytest.fixture
def staff(create_user, password):
    return create_user(
        "supervisor", email="sari@example.org", password_hash=hash_password(password)
    )


@pytest.fixture
def sign_in(viewer, password):
    def sign_in(email="sari@example.org", password=password):
        return viewer.post("/auth/login", json={"email": email, "password": password})

    return sign_in
