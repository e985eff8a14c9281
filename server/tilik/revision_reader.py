import asyncio

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import Engine


class RevisionReader:
    """Reads the catalog revision with one query for all the requests that are waiting.

    A request only joins a query that has not started yet, so the answer reflects every write
    that committed before the request arrived.
    """

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._query_lock = asyncio.Lock()
        self._next_query: asyncio.Task[int] | None = None

    async def read_revision(self) -> int:
        if self._next_query is None:
            self._next_query = asyncio.create_task(self._run_next_query())
        return await asyncio.shield(self._next_query)

    async def _run_next_query(self) -> int:
        async with self._query_lock:
            self._next_query = None
            return await run_in_threadpool(self._query_revision)

    def _query_revision(self) -> int:
        with self._engine.connect() as connection:
            result = connection.exec_driver_sql("SELECT revision FROM catalog_revision")
            return int(result.scalar_one())
