from uuid import UUID

from fastapi import APIRouter, Depends

from tilik.accounts import staff
from tilik.accounts.dependencies import require_admin
from tilik.accounts.schemas import (
    StaffCreate,
    StaffCredentials,
    StaffList,
    StaffPublic,
    StaffUpdate,
)
from tilik.dependencies import TransactionDep

router = APIRouter(prefix="/staff", tags=["staff"], dependencies=[Depends(require_admin)])


@router.get("")
def list_staff(transaction: TransactionDep) -> StaffList:
    return StaffList.model_validate({"items": staff.list_staff(transaction)})


@router.post("", status_code=201)
def create_staff(transaction: TransactionDep, body: StaffCreate) -> StaffCredentials:
    return staff.create_staff(transaction, body)


@router.patch("/{staff_id}")
def update_staff(transaction: TransactionDep, staff_id: UUID, body: StaffUpdate) -> StaffPublic:
    return StaffPublic.model_validate(staff.update_staff(transaction, staff_id, body))


@router.post("/{staff_id}/password-reset")
def reset_staff_password(transaction: TransactionDep, staff_id: UUID) -> StaffCredentials:
    return staff.reset_staff_password(transaction, staff_id)
