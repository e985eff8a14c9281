"""What a signed-in person does with their own account."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select

from tilik.accounts.models import Profile, Role
from tilik.accounts.passwords import hash_password, verify_password
from tilik.accounts.schemas import LoginRequest, PasswordChange, SessionPublic
from tilik.accounts.sessions import Caller, revoke_sessions, start_session
from tilik.errors import InvalidFieldError, UnauthorizedError
from tilik.rate_limits.service import RateLimit, check_rate_limit, record_rate_limit_event
from tilik.transaction import Transaction

FAILED_SIGN_IN_LIMIT = RateLimit("failed sign-in", max_count=10, window=timedelta(minutes=15))


def sign_in_staff(
    transaction: Transaction, login: LoginRequest, client_address: str
) -> SessionPublic | None:
    """Return None for wrong credentials: raising would roll back the counted failure."""
    profile = transaction.session.exec(
        select(Profile).where(Profile.email == login.email).with_for_update()
    ).first()
    subject = f"{login.email} {client_address}"
    check_rate_limit(transaction, FAILED_SIGN_IN_LIMIT, subject)
    password_hash = profile.password_hash if profile else None
    is_password_correct = verify_password(login.password, password_hash)
    if profile and profile.active and is_password_correct:
        return start_session(transaction, profile)
    record_rate_limit_event(transaction, FAILED_SIGN_IN_LIMIT, subject)
    return None


def change_password(transaction: Transaction, caller: Caller, change: PasswordChange) -> Profile:
    profile = lock_profile(transaction, caller.profile.id)
    if not verify_password(change.current_password, profile.password_hash):
        raise InvalidFieldError("current_password", "wrong_password", "current_password is wrong")
    if change.new_password == change.current_password:
        raise InvalidFieldError(
            "new_password", "password_unchanged", "new_password equals current_password"
        )
    profile.password_hash = hash_password(change.new_password)
    profile.must_change_password = False
    revoke_sessions(transaction, profile.id, kept_token_id=caller.session_token_id)
    return profile


def lock_profile(transaction: Transaction, profile_id: UUID) -> Profile:
    """Serialize the signed-in user's concurrent writes until the transaction ends."""
    profile = transaction.session.get(
        Profile, profile_id, with_for_update=True, populate_existing=True
    )
    if profile is None:
        raise UnauthorizedError(f"profile {profile_id} was deleted")
    return profile


def list_admin_ids(transaction: Transaction) -> list[UUID]:
    statement = select(Profile.id).where(Profile.role == Role.ADMIN, col(Profile.active))
    return list(transaction.session.exec(statement))


def get_display_names(
    transaction: Transaction, profile_ids: Iterable[UUID | None]
) -> dict[UUID | None, str]:
    statement = select(Profile.id, Profile.display_name).where(
        col(Profile.id).in_(set(profile_ids) - {None})
    )
    return dict(transaction.session.exec(statement).all())
