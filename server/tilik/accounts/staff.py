"""What admins do with staff accounts."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from tilik.accounts.models import Profile, Role
from tilik.accounts.passwords import generate_temporary_password, hash_password
from tilik.accounts.schemas import (
    StaffAccountCreate,
    StaffCreate,
    StaffCredentials,
    StaffPublic,
    StaffUpdate,
)
from tilik.accounts.sessions import revoke_sessions
from tilik.errors import ConflictError, InvalidFieldError, NotFoundError
from tilik.projects.assignments import remove_supervisor_assignments
from tilik.transaction import Transaction


def list_staff(transaction: Transaction) -> list[Profile]:
    statement = select(Profile).where(col(Profile.role).in_([Role.ADMIN, Role.SUPERVISOR]))
    return list(transaction.session.exec(statement.order_by(Profile.display_name)))


def add_staff_profile(session: Session, account: StaffAccountCreate, now: datetime) -> Profile:
    if session.exec(select(Profile.id).where(Profile.email == account.email)).first():
        raise InvalidFieldError("email", "email_taken", f"email {account.email} is already in use")
    profile = Profile(
        role=account.role,
        display_name=account.display_name,
        email=account.email,
        password_hash=hash_password(account.password),
        created_at=now,
    )
    session.add(profile)
    return profile


def create_staff(transaction: Transaction, staff: StaffCreate) -> StaffCredentials:
    password = generate_temporary_password()
    account = StaffAccountCreate(**staff.model_dump(), password=password)
    profile = add_staff_profile(transaction.session, account, transaction.now)
    profile.must_change_password = True
    return StaffCredentials(staff=StaffPublic.model_validate(profile), temporary_password=password)


def update_staff(transaction: Transaction, staff_id: UUID, update: StaffUpdate) -> Profile:
    if update.active is False or update.role == Role.SUPERVISOR:
        check_not_last_admin(transaction, staff_id)
    profile = _lock_staff(transaction, staff_id)
    profile.sqlmodel_update(update.model_dump(exclude_none=True))
    if not profile.active:
        revoke_sessions(transaction, profile.id)
    if profile.is_admin:
        remove_supervisor_assignments(transaction, profile.id)
    return profile


def reset_staff_password(transaction: Transaction, staff_id: UUID) -> StaffCredentials:
    profile = _lock_staff(transaction, staff_id)
    password = generate_temporary_password()
    profile.password_hash = hash_password(password)
    profile.must_change_password = True
    revoke_sessions(transaction, profile.id)
    return StaffCredentials(staff=StaffPublic.model_validate(profile), temporary_password=password)


def check_not_last_admin(transaction: Transaction, profile_id: UUID) -> None:
    # The lock stops two admins from removing each other at the same time.
    admin_ids = transaction.session.exec(
        select(Profile.id).where(Profile.role == Role.ADMIN, col(Profile.active)).with_for_update()
    ).all()
    if list(admin_ids) == [profile_id]:
        raise ConflictError("last_admin", f"profile {profile_id} is the last active admin")


def _lock_staff(transaction: Transaction, staff_id: UUID) -> Profile:
    profile = transaction.session.get(
        Profile, staff_id, with_for_update=True, populate_existing=True
    )
    if profile is None or not profile.is_staff:
        raise NotFoundError("staff account", staff_id)
    return profile
