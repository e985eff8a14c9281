"""FastAPI dependencies that give a route its services and its transaction."""

from collections.abc import AsyncIterator, Callable
from typing import Annotated, TypeVar

from fastapi import Depends, Request
from fastapi.concurrency import contextmanager_in_threadpool, run_in_threadpool

from tilik.services import Services
from tilik.transaction import Transaction, open_transaction

Result = TypeVar("Result")


async def get_services(request: Request) -> Services:
    services: Services = request.app.state.services
    return services


async def get_transaction(request: Request) -> AsyncIterator[Transaction]:
    # Waiting for a slot on the event loop keeps worker threads from all blocking on the
    # connection pool while the requests that hold its connections wait for a thread.
    async with (
        request.app.state.database_slots,
        contextmanager_in_threadpool(open_transaction(request.app.state.services)) as transaction,
    ):
        yield transaction


async def run_in_transaction(request: Request, work: Callable[[Transaction], Result]) -> Result:
    """Run `work` in its own transaction.

    For async routes, which must hold no connection while they wait for an upload or another
    server. Do not combine it with `TransactionDep` in one route: that takes two slots.
    """

    def run_work() -> Result:
        with open_transaction(request.app.state.services) as transaction:
            return work(transaction)

    async with request.app.state.database_slots:
        return await run_in_threadpool(run_work)


ServicesDep = Annotated[Services, Depends(get_services)]
# The function scope commits before the response is sent.
TransactionDep = Annotated[Transaction, Depends(get_transaction, scope="function")]
