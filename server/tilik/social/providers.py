from typing import Protocol

from tilik.settings import Settings


class IdentityProvider(Protocol):
    """A social sign-in provider."""


def create_identity_providers(settings: Settings) -> dict[str, IdentityProvider]:
    """Return the providers that `settings` configures, by name."""
    return {}
