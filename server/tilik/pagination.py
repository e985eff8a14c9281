"""Keyset pagination, newest first."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated, Any, Generic, Protocol, TypeVar
from uuid import UUID

from fastapi import Depends, Query
from sqlmodel import Session, and_, or_
from sqlmodel.sql.expression import SelectOfScalar

from tilik.schemas import ResponseModel

EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
MICROSECOND = timedelta(microseconds=1)


class PagedRow(Protocol):
    id: UUID
    created_at: datetime


Item = TypeVar("Item")
Row = TypeVar("Row", bound=PagedRow)


class Page(ResponseModel, Generic[Item]):
    """Subclass it for each item type, so that OpenAPI gets a readable schema name."""

    items: list[Item]
    next_cursor: str | None = None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


async def get_page_request(
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,17}_[0-9a-f]{32}$")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> PageRequest:
    return PageRequest(cursor, limit)


PageRequestDep = Annotated[PageRequest, Depends(get_page_request)]


def fetch_page(
    session: Session, statement: SelectOfScalar[Row], page: PageRequest
) -> tuple[list[Row], str | None]:
    """Return one page of `statement`'s rows by descending `created_at`, and the next cursor."""
    model: Any = statement.column_descriptions[0]["entity"]
    if page.cursor:
        microseconds, row_id = page.cursor.split("_")
        created_at = EPOCH + int(microseconds) * MICROSECOND
        statement = statement.where(
            or_(
                model.created_at < created_at,
                and_(model.created_at == created_at, model.id < UUID(row_id)),
            )
        )
    statement = statement.order_by(model.created_at.desc(), model.id.desc()).limit(page.limit + 1)
    rows = list(session.exec(statement))
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    return rows[: page.limit], f"{(last_row.created_at - EPOCH) // MICROSECOND}_{last_row.id.hex}"
