import pytest
from pydantic import SecretStr

from tests.support.identity_providers import PROVIDER_SETTINGS
from tilik.social.providers import create_identity_providers


def test_only_configured_providers_are_created(settings):
    values = {"facebook_app_id": "1234", "facebook_app_secret": SecretStr("secret")}

    assert list(create_identity_providers(settings)) == []
    assert list(create_identity_providers(settings.model_copy(update=values))) == ["facebook"]


@pytest.mark.parametrize("name", PROVIDER_SETTINGS)
def test_partly_configured_provider_names_the_missing_setting(settings, name):
    settings = settings.model_copy(update=PROVIDER_SETTINGS | {name: None})

    with pytest.raises(ValueError, match=f"^{name.upper()}: must be set"):
        create_identity_providers(settings)


def test_unreadable_apple_key_names_its_setting(settings):
    values = PROVIDER_SETTINGS | {"apple_private_key": SecretStr("AuthKey.p8")}

    with pytest.raises(ValueError, match=r"^APPLE_PRIVATE_KEY"):
        create_identity_providers(settings.model_copy(update=values))


def test_provider_list_holds_public_values_only(viewer):
    response = viewer.get("/auth/providers")

    google, facebook, apple = response.json()["items"]
    assert (google["name"], facebook["name"]) == ("google", "facebook")
    assert apple == {
        "name": "apple",
        "client_id": "apple-client",
        "authorization_endpoint": "https://appleid.apple.com/auth/authorize",
        "scopes": ["name"],
        "extra_params": {"response_mode": "form_post"},
        "redirect_uri": "https://tilik.test/auth/callback",
    }
    assert "secret" not in response.text
