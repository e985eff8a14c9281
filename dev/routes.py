"""Routes that control the stand-ins. They answer loopback callers only."""

from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime

from dev.database import delete_all_rows
from dev.faults import Fault, FaultRegistry
from dev.seed.accounts import add_citizen, seed_staff
from dev.services import DevServices
from tilik.accounts.schemas import DisplayName, SessionPublic
from tilik.accounts.sessions import start_session
from tilik.dependencies import TransactionDep
from tilik.errors import ForbiddenError
from tilik.jobs.daily import run_daily_job_if_due
from tilik.pagination import Page
from tilik.push.delivery import send_due_messages
from tilik.push.sender import PushMessage
from tilik.schemas import RequestModel
from tilik.transaction import open_transaction


class ClockSetting(RequestModel):
    now: AwareDatetime


class CitizenCreate(RequestModel):
    display_name: DisplayName


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("the /dev routes answer loopback callers only")


def create_dev_router(services: DevServices, faults: FaultRegistry) -> APIRouter:
    router = APIRouter(prefix="/dev", dependencies=[Depends(require_loopback_client)])

    @router.put("/clock", status_code=204)
    def set_clock(body: ClockSetting) -> None:
        services.clock.set_time(body.now)
        run_daily_job_if_due(services)

    @router.post("/citizens", status_code=201)
    def create_citizen(transaction: TransactionDep, body: CitizenCreate) -> SessionPublic:
        return start_session(transaction, add_citizen(transaction, body.display_name))

    @router.put("/faults", status_code=204)
    async def set_fault(body: Fault) -> None:
        faults.set_fault(body)

    @router.get("/pushes")
    def list_pushes() -> Page[PushMessage]:
        # Flushed first, so that a caller need not wait for the next delivery job.
        send_due_messages(services)
        return Page(items=services.push_sender.messages)

    @router.post("/reset", status_code=204)
    def reset_server(body: ClockSetting) -> None:
        """Leave only the test logins, with no faults or pushes, at the time `body.now`."""
        services.clock.set_time(body.now)
        with open_transaction(services) as transaction:
            delete_all_rows(transaction.session)
            seed_staff(transaction)
        run_daily_job_if_due(services)
        faults.clear_faults()
        services.push_sender.messages.clear()

    return router
