"""Session tokens: random, stored hashed, expiring and revocable."""

import hashlib
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, delete, select

from tilik.accounts.models import Profile, SessionToken
from tilik.accounts.schemas import ProfilePublic, SessionPublic
from tilik.errors import UnauthorizedError
from tilik.transaction import Transaction

SESSION_LIFETIME = timedelta(days=90)


@dataclass(frozen=True)
class Caller:
    profile: Profile
    session_token_id: UUID


def start_session(transaction: Transaction, profile: Profile) -> SessionPublic:
    token = secrets.token_urlsafe(32)
    # The token's foreign key needs a profile that was added in this transaction.
    transaction.session.flush()
    transaction.session.add(
        SessionToken(
            token_hash=_hash_token(token),
            profile_id=profile.id,
            expires_at=transaction.now + SESSION_LIFETIME,
        )
    )
    return SessionPublic(token=token, profile=ProfilePublic.model_validate(profile))


def authenticate_token(transaction: Transaction, token: str) -> Caller:
    row = transaction.session.exec(
        select(Profile, SessionToken.id)
        .join(SessionToken)
        .where(
            SessionToken.token_hash == _hash_token(token),
            SessionToken.expires_at > transaction.now,
            col(Profile.active),
        )
    ).first()
    if row is None:
        raise UnauthorizedError("the bearer token is unknown, expired or revoked")
    return Caller(*row)


def end_session(transaction: Transaction, session_token_id: UUID) -> None:
    transaction.session.exec(delete(SessionToken).where(col(SessionToken.id) == session_token_id))


def revoke_sessions(
    transaction: Transaction, profile_id: UUID, kept_token_id: UUID | None = None
) -> None:
    transaction.session.exec(
        delete(SessionToken).where(
            col(SessionToken.profile_id) == profile_id, col(SessionToken.id) != kept_token_id
        )
    )


def purge_expired_sessions(transaction: Transaction) -> None:
    transaction.session.exec(
        delete(SessionToken).where(col(SessionToken.expires_at) <= transaction.now)
    )


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
