import httpx
import pytest

from tests.support.identity_providers import PROVIDER_SETTINGS, FakeProviders
from tilik.social.providers import create_identity_providers


@pytest.fixture
def providers():
    return FakeProviders()


@pytest.fixture
def identity_providers(settings, providers):
    return create_identity_providers(
        settings.model_copy(update=PROVIDER_SETTINGS),
        httpx.MockTransport(providers.handle_request),
    )


@pytest.fixture
def sign_in(viewer):
    return lambda body: viewer.post("/auth/social", json=body)
