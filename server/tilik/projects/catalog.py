"""This process's cache of project reads, validated against the database on every request."""

import asyncio
import datetime as dt
from collections.abc import Awaitable, Callable, Collection, Hashable, Iterable
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from typing import TypeVar
from uuid import UUID

from cachetools import LRUCache
from fastapi import Request
from fastapi.concurrency import run_in_threadpool

from tilik.cached_response import CachedResponse
from tilik.dependencies import run_in_transaction
from tilik.errors import NotFoundError
from tilik.projects.access import get_visible_project
from tilik.projects.detail import build_project_detail
from tilik.projects.schemas import ProjectList, ProjectSummary
from tilik.projects.snapshots import ProjectSnapshot, load_snapshots
from tilik.revision_reader import RevisionReader
from tilik.revisions import find_changed_project_ids
from tilik.services import Services
from tilik.transaction import Transaction, open_transaction

MAX_DETAIL_CACHE_BYTES = 8 * 1024 * 1024
MAX_DERIVED_RESPONSES = 24

Result = TypeVar("Result")


@dataclass(frozen=True, slots=True)
class CatalogEntry:
    snapshot: ProjectSnapshot
    # The catalog revision at which the snapshot was loaded.
    revision: int
    public_json: bytes
    staff_json: bytes


@dataclass(frozen=True)
class CatalogState:
    """Every project as of one revision and date, and the responses derived from them."""

    revision: int
    today: dt.date
    entries: dict[UUID, CatalogEntry]
    responses: LRUCache[Hashable, CachedResponse] = field(
        default_factory=lambda: LRUCache(MAX_DERIVED_RESPONSES)
    )

    def list_entries(self, is_staff: bool) -> list[CatalogEntry]:
        return [entry for entry in self.entries.values() if is_staff or entry.snapshot.published]

    def list_snapshots(self, is_staff: bool) -> list[ProjectSnapshot]:
        return [entry.snapshot for entry in self.list_entries(is_staff)]


class Catalog:
    def __init__(self, services: Services) -> None:
        self._services = services
        self._revision_reader = RevisionReader(services.engine)
        self._state = CatalogState(revision=-1, today=dt.date.min, entries={})
        self._details: LRUCache[Hashable, CachedResponse] = LRUCache(
            MAX_DETAIL_CACHE_BYTES, getsizeof=lambda response: response.size_bytes
        )
        # Always the same thread, since the allocator keeps freed megabytes for each thread.
        self._rebuild_executor = ThreadPoolExecutor(max_workers=1)
        # One request rebuilds while the others wait for its result.
        self._state_lock = asyncio.Lock()
        self._response_lock = asyncio.Lock()
        self._feed_lock = asyncio.Lock()
        self._detail_lock = asyncio.Lock()

    async def get_state(self) -> CatalogState:
        """Return a state that holds every write committed before this call."""
        revision = await self._revision_reader.read_revision()
        if self._is_current(revision):
            return self._state
        async with self._state_lock:
            if not self._is_current(revision):
                latest_revision = await self._revision_reader.read_revision()
                self._state = await self._rebuild(lambda: self._load_state(latest_revision))
            return self._state

    async def get_derived_response(
        self, key: Hashable, build: Callable[[CatalogState], bytes]
    ) -> CachedResponse:
        """Return the JSON that `build` makes of the current state. `key` names its audience."""
        return await self._get_response(
            key,
            lambda state: self._rebuild(lambda: CachedResponse.from_json(build(state))),
            self._response_lock,
        )

    async def get_feed(
        self, key: Hashable, write: Callable[[CatalogState], Iterable[bytes]]
    ) -> CachedResponse:
        """Like `get_derived_response`, for a body that takes seconds: it delays no other read."""
        return await self._get_response(
            key,
            lambda state: run_in_threadpool(lambda: CachedResponse.from_chunks(write(state))),
            self._feed_lock,
        )

    async def get_list(self, is_staff: bool) -> CachedResponse:
        return await self.get_derived_response(
            ("list", is_staff), lambda state: _serialize_list(state, is_staff)
        )

    async def get_public_detail(self, request: Request, project_id: UUID) -> CachedResponse:
        state = await self.get_state()
        entry = state.entries.get(project_id)
        if entry is None or not entry.snapshot.published:
            raise NotFoundError("project", project_id)
        key = (project_id, entry.revision, state.today)
        if response := self._details.get(key):
            return response
        async with self._detail_lock:
            if key not in self._details:
                self._details[key] = await run_in_transaction(
                    request, lambda transaction: _serialize_detail(transaction, project_id)
                )
            return self._details[key]

    async def _get_response(
        self,
        key: Hashable,
        build: Callable[[CatalogState], Awaitable[CachedResponse]],
        lock: asyncio.Lock,
    ) -> CachedResponse:
        state = await self.get_state()
        if response := state.responses.get(key):
            return response
        async with lock:
            state = self._state
            if key not in state.responses:
                state.responses[key] = await build(state)
            return state.responses[key]

    async def _rebuild(self, work: Callable[[], Result]) -> Result:
        return await asyncio.wrap_future(self._rebuild_executor.submit(work))

    def _is_current(self, revision: int) -> bool:
        return self._state.revision >= revision and self._state.today == self._services.get_today()

    def _load_state(self, revision: int) -> CatalogState:
        with open_transaction(self._services) as transaction:
            changed_ids: Collection[UUID] | None = None
            if transaction.today == self._state.today:
                changed_ids = find_changed_project_ids(transaction.session, self._state.revision)
            snapshots = load_snapshots(transaction, changed_ids)
        entries = {} if changed_ids is None else dict(self._state.entries)
        for project_id in set(changed_ids or ()) - {snapshot.id for snapshot in snapshots}:
            entries.pop(project_id, None)
        entries.update((snapshot.id, _create_entry(snapshot, revision)) for snapshot in snapshots)
        return CatalogState(revision, transaction.today, entries)


def get_catalog(request: Request) -> Catalog:
    catalog: Catalog = request.app.state.catalog
    return catalog


def _create_entry(snapshot: ProjectSnapshot, revision: int) -> CatalogEntry:
    summary = ProjectSummary.model_validate(snapshot)
    # Six decimal places are 11 cm, and further digits do not compress.
    summary.lat, summary.lng = round(summary.lat, 6), round(summary.lng, 6)
    if not snapshot.published:  # Its files need signed URLs, which expire.
        summary.cover_path = None
    staff_json = summary.model_dump_json().encode()
    summary.supervisor_ids = []
    return CatalogEntry(snapshot, revision, summary.model_dump_json().encode(), staff_json)


def _serialize_list(state: CatalogState, is_staff: bool) -> bytes:
    # A fixed order gives every process the same ETag, and neighbouring names compress well.
    entries = sorted(
        state.list_entries(is_staff), key=lambda entry: (entry.snapshot.name, entry.snapshot.id)
    )
    items = b",".join(entry.staff_json if is_staff else entry.public_json for entry in entries)
    empty_list = ProjectList(items=[], today=state.today).model_dump_json().encode()
    prefix, suffix = empty_list.split(b"[]")
    return b"".join([prefix, b"[", items, b"]", suffix])


def _serialize_detail(transaction: Transaction, project_id: UUID) -> CachedResponse:
    project = get_visible_project(transaction, project_id, viewer=None)
    detail = build_project_detail(transaction, project, viewer=None)
    return CachedResponse.from_json(detail.model_dump_json().encode())
