from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from tilik.dependencies import TransactionDep
from tilik.errors import ErrorBody, ValidationErrorBody
from tilik.schemas import ResponseModel

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
@router.head("/health", operation_id="probe_health")
async def get_health() -> Health:
    return Health()


# These responses also put the two error schemas, which every route refers to, in the document.
@router.get("/ready", responses={422: {"model": ValidationErrorBody}, 503: {"model": ErrorBody}})
def get_readiness(transaction: TransactionDep) -> Health:
    transaction.session.exec(select(1))
    return Health()
