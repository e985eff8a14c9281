"""Turns a provider's authorization code into a citizen's session."""

from dataclasses import asdict

from tilik.accounts.models import Profile, Role
from tilik.accounts.schemas import SessionPublic
from tilik.accounts.service import lock_profile
from tilik.accounts.sessions import start_session
from tilik.services import Services
from tilik.social.identity import AuthorizationGrant, SignInRefusedError, VerifiedIdentity
from tilik.social.models import SocialIdentity
from tilik.social.providers import get_callback_url
from tilik.social.schemas import ProviderPublic, SocialSignIn
from tilik.transaction import Transaction

DEFAULT_DISPLAY_NAME = "Warga"
MAX_DISPLAY_NAME_LENGTH = 100
MAX_AVATAR_URL_LENGTH = 2000


def list_providers(services: Services) -> list[ProviderPublic]:
    redirect_uri = get_callback_url(services.settings)
    return [
        ProviderPublic.model_validate(
            {"name": name, "redirect_uri": redirect_uri, **asdict(provider.authorization)}
        )
        for name, provider in services.identity_providers.items()
    ]


async def verify_sign_in(services: Services, sign_in: SocialSignIn) -> VerifiedIdentity:
    provider = services.identity_providers.get(sign_in.provider)
    if provider is None:
        raise SignInRefusedError(f"provider {sign_in.provider} is not configured")
    callback_url = get_callback_url(services.settings)
    if sign_in.redirect_uri != callback_url:
        raise SignInRefusedError(f"redirect_uri is not {callback_url}")
    return await provider.verify_grant(
        AuthorizationGrant(sign_in.code, sign_in.code_verifier, sign_in.nonce, callback_url)
    )


def sign_in_citizen(
    transaction: Transaction, sign_in: SocialSignIn, verified: VerifiedIdentity
) -> SessionPublic:
    """Start a session for the provider's subject, creating the citizen at the first sign-in."""
    identity = transaction.session.get(
        SocialIdentity, (sign_in.provider, verified.subject)
    ) or _create_citizen(transaction, sign_in, verified.subject)
    profile = lock_profile(transaction, identity.profile_id)

    display_name = (verified.display_name or "").strip()[:MAX_DISPLAY_NAME_LENGTH]
    profile.display_name = display_name or profile.display_name
    avatar_url = verified.avatar_url or ""
    is_usable = avatar_url.startswith("https://") and len(avatar_url) <= MAX_AVATAR_URL_LENGTH
    profile.avatar_url = avatar_url if is_usable else None
    identity.refresh_token = verified.refresh_token or identity.refresh_token
    return start_session(transaction, profile)


def _create_citizen(
    transaction: Transaction, sign_in: SocialSignIn, subject: str
) -> SocialIdentity:
    profile = Profile(
        role=Role.CITIZEN,
        display_name=sign_in.display_name or DEFAULT_DISPLAY_NAME,
        created_at=transaction.now,
    )
    transaction.session.add(profile)
    transaction.session.flush()
    identity = SocialIdentity(provider=sign_in.provider, subject=subject, profile_id=profile.id)
    transaction.session.add(identity)
    transaction.session.flush()
    return identity
