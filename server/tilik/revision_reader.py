import asyncio
from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import Connection, Engine


class RevisionReader:
    """Reads the catalog revision with one query for all the requests that are waiting.

    A request only joins a query that has not started yet, so the answer reflects every write
    that committed before the request arrived.
    """

    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        self._executor = ThreadPoolExecutor(max_workers=1)
        self._query_lock = asyncio.Lock()
        self._next_query: asyncio.Task[int] | None = None
        self._kept_connection: Connection | None = None

    async def read_revision(self) -> int:
        if self._next_query is None:
            self._next_query = asyncio.create_task(self._run_next_query())
        return await asyncio.shield(self._next_query)

    async def _run_next_query(self) -> int:
        async with self._query_lock:
            self._next_query = None
            return await asyncio.wrap_future(self._executor.submit(self._query_revision))

    def _query_revision(self) -> int:
        connection = self._kept_connection or self._engine.connect()
        self._kept_connection = None
        try:
            result = connection.exec_driver_sql("SELECT revision FROM catalog_revision")
            revision = int(result.scalar_one())
            # A trip through the pool costs two more round trips: a rollback and a ping.
            # Under READ COMMITTED the kept connection's next query sees the latest commit.
            if self._next_query is not None:
                self._kept_connection = connection
            return revision
        finally:
            if self._kept_connection is None:
                connection.close()
