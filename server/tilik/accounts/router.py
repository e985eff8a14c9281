from fastapi import APIRouter, Request

from tilik.accounts import deletion, service
from tilik.accounts.dependencies import CallerDep, ProfileDep, check_role
from tilik.accounts.models import Role
from tilik.accounts.schemas import LoginRequest, PasswordChange, ProfilePublic, SessionPublic
from tilik.accounts.sessions import end_session
from tilik.dependencies import TransactionDep, run_in_transaction
from tilik.errors import UnauthorizedError

router = APIRouter(tags=["accounts"])


@router.post("/auth/login")
async def sign_in_staff(request: Request, login: LoginRequest) -> SessionPublic:
    client_address = request.client.host if request.client else ""
    session = await run_in_transaction(
        request, lambda transaction: service.sign_in_staff(transaction, login, client_address)
    )
    if session is None:
        raise UnauthorizedError("email or password is wrong", "invalid_credentials")
    return session


@router.post("/auth/logout", status_code=204)
def sign_out(caller: CallerDep, transaction: TransactionDep) -> None:
    """Revoke the token, and with it this device's push registration."""
    end_session(transaction, caller.session_token_id)


@router.get("/account")
async def get_account(caller: CallerDep) -> ProfilePublic:
    return ProfilePublic.model_validate(caller.profile)


@router.put("/account/password")
def change_password(
    caller: CallerDep, transaction: TransactionDep, change: PasswordChange
) -> ProfilePublic:
    """Set a new password and sign out every other device."""
    check_role(caller.profile, Role.SUPERVISOR, Role.ADMIN)
    return ProfilePublic.model_validate(service.change_password(transaction, caller, change))


@router.delete("/account", status_code=204)
def delete_account(profile: ProfileDep, transaction: TransactionDep) -> None:
    deletion.delete_account(transaction, profile)
