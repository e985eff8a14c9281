"""Revokes a deleted account's refresh tokens, as Apple requires.

A job does it after the deletion has committed, so that an outage at the provider blocks nothing.
"""

import asyncio
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from tilik.services import Services
from tilik.social.identity import ProviderUnavailableError
from tilik.social.models import PendingRevocation, SocialIdentity
from tilik.social.openid import OpenIdProvider
from tilik.transaction import Transaction, open_transaction

RETRY_PERIOD = timedelta(days=7)
BATCH_SIZE = 20


def enqueue_revocations(transaction: Transaction, profile_id: UUID) -> None:
    identities = transaction.session.exec(
        select(SocialIdentity).where(SocialIdentity.profile_id == profile_id)
    ).all()
    transaction.session.add_all(
        PendingRevocation(
            provider=identity.provider,
            refresh_token=identity.refresh_token,
            created_at=transaction.now,
        )
        for identity in identities
        if identity.refresh_token
    )


def revoke_pending_tokens(services: Services) -> None:
    """Revocation is idempotent, so several processes may run this at once."""
    with open_transaction(services) as transaction:
        revocations = transaction.session.exec(
            select(PendingRevocation)
            .order_by(col(PendingRevocation.created_at).desc())
            .limit(BATCH_SIZE)
        ).all()
    if not revocations:
        return
    finished_ids = asyncio.run(_revoke_tokens(services, list(revocations)))
    with open_transaction(services) as transaction:
        transaction.session.exec(
            delete(PendingRevocation).where(
                col(PendingRevocation.id).in_(finished_ids)
                | (col(PendingRevocation.created_at) < transaction.now - RETRY_PERIOD)
            )
        )


async def _revoke_tokens(services: Services, revocations: list[PendingRevocation]) -> list[UUID]:
    """Return the IDs of the revocations that need no retry."""

    async def revoke_token(revocation: PendingRevocation) -> UUID | None:
        provider = services.identity_providers.get(revocation.provider)
        try:
            if isinstance(provider, OpenIdProvider):
                await provider.revoke_token(revocation.refresh_token)
        except ProviderUnavailableError:
            return None
        return revocation.id

    return list(filter(None, await asyncio.gather(*map(revoke_token, revocations))))
