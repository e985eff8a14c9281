"""Authentication and role checks for routes."""

from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from tilik.accounts.models import Profile, Role
from tilik.accounts.sessions import Caller, authenticate_token
from tilik.dependencies import TransactionDep, run_in_transaction
from tilik.errors import ForbiddenError, UnauthorizedError

bearer_scheme = HTTPBearer(auto_error=False)
CredentialsDep = Annotated[HTTPAuthorizationCredentials | None, Depends(bearer_scheme)]
# The OpenAPI security of a route that calls `find_staff_viewer`.
OPTIONAL_BEARER = {"security": [{}, {bearer_scheme.scheme_name: list[str]()}]}


async def require_token(credentials: CredentialsDep) -> str:
    if credentials is None:
        raise UnauthorizedError("the Authorization header has no bearer token")
    return credentials.credentials


TokenDep = Annotated[str, Depends(require_token)]


def check_role(profile: Profile, *allowed_roles: Role) -> Profile:
    if profile.role not in allowed_roles:
        raise ForbiddenError(f"role {profile.role} is not one of: {', '.join(allowed_roles)}")
    return profile


def get_caller(token: TokenDep, transaction: TransactionDep) -> Caller:
    return authenticate_token(transaction, token)


# The only dependency that admits an account that still has a temporary password.
CallerDep = Annotated[Caller, Depends(get_caller)]


async def require_profile(caller: CallerDep) -> Profile:
    if caller.profile.must_change_password:
        raise ForbiddenError("the temporary password must be changed", "password_change_required")
    return caller.profile


ProfileDep = Annotated[Profile, Depends(require_profile)]


async def require_citizen(profile: ProfileDep) -> Profile:
    return check_role(profile, Role.CITIZEN)


async def require_staff(profile: ProfileDep) -> Profile:
    return check_role(profile, Role.SUPERVISOR, Role.ADMIN)


async def require_admin(profile: ProfileDep) -> Profile:
    return check_role(profile, Role.ADMIN)


def find_viewer(credentials: CredentialsDep, transaction: TransactionDep) -> Profile | None:
    """Return the caller of a public route. A temporary password gives public access only."""
    if credentials is None:
        return None
    profile = authenticate_token(transaction, credentials.credentials).profile
    return None if profile.must_change_password else profile


async def find_staff_viewer(request: Request) -> Profile | None:
    """Return the caller of a cached route if they are staff. An anonymous call costs no query."""
    credentials = await bearer_scheme(request)
    if credentials is None:
        return None
    viewer = await run_in_transaction(
        request, lambda transaction: find_viewer(credentials, transaction)
    )
    return viewer if viewer and viewer.is_staff else None


async def require_detached_profile(request: Request, token: TokenDep) -> Profile:
    caller = await run_in_transaction(
        request, lambda transaction: authenticate_token(transaction, token)
    )
    return await require_profile(caller)


ViewerDep = Annotated[Profile | None, Depends(find_viewer)]
CitizenDep = Annotated[Profile, Depends(require_citizen)]
StaffDep = Annotated[Profile, Depends(require_staff)]
AdminDep = Annotated[Profile, Depends(require_admin)]
# For async routes such as uploads: it holds no connection after it has authenticated.
DetachedProfileDep = Annotated[Profile, Depends(require_detached_profile)]


async def require_detached_staff(profile: DetachedProfileDep) -> Profile:
    return await require_staff(profile)


DetachedStaffDep = Annotated[Profile, Depends(require_detached_staff)]
