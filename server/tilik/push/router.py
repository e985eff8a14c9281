from fastapi import APIRouter

from tilik.accounts.dependencies import CallerDep
from tilik.accounts.service import lock_profile
from tilik.dependencies import TransactionDep
from tilik.push import outbox
from tilik.push.schemas import DeviceRegistration

router = APIRouter(tags=["push"])


@router.post("/devices", status_code=204)
def register_device(
    caller: CallerDep, transaction: TransactionDep, body: DeviceRegistration
) -> None:
    """Register an Expo push token until this session ends. Repeat it to change the language."""
    lock_profile(transaction, caller.profile.id)
    outbox.register_device(transaction, caller.session_token_id, body)
