"""A local OpenID Connect provider."""

from collections.abc import Iterator, Mapping
from contextlib import contextmanager

from tilik.settings import Settings
from tilik.social.providers import IdentityProvider


@contextmanager
def run_identity_providers(settings: Settings) -> Iterator[Mapping[str, IdentityProvider]]:
    yield {}
