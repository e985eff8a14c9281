from fastapi import APIRouter, Request, Response

from tilik.accounts.dependencies import (
    OPTIONAL_BEARER,
    DetachedStaffDep,
    find_staff_viewer,
)
from tilik.projects.catalog import CatalogState, get_catalog
from tilik.schemas import Year
from tilik.summary.attention import list_attention_items
from tilik.summary.schemas import AttentionList, YearSummary
from tilik.summary.totals import summarize_year

router = APIRouter(prefix="/summary", tags=["summary"])


@router.get("", response_model=YearSummary, openapi_extra=OPTIONAL_BEARER)
async def get_summary(request: Request, year: Year | None = None) -> Response:
    """Sum the projects of one year that `GET /projects` lists for the caller.

    `year` defaults to the one, up to the current year, with the most unfinished projects.
    """
    is_staff = await find_staff_viewer(request) is not None

    def serialize_summary(state: CatalogState) -> bytes:
        summary = summarize_year(state.list_snapshots(is_staff), year, state.today.year)
        return summary.model_dump_json().encode()

    catalog = get_catalog(request)
    cached = await catalog.get_derived_response(("summary", is_staff, year), serialize_summary)
    return cached.create_response(request)


@router.get("/attention", response_model=AttentionList)
async def list_attention(
    request: Request, _staff: DetachedStaffDep, year: Year | None = None
) -> Response:
    """List the unfinished projects of `year`, or of every year, that need attention."""

    def serialize_items(state: CatalogState) -> bytes:
        projects = [item for item in state.list_snapshots(True) if year in (None, item.year)]
        items = list_attention_items(projects, state.today)
        return AttentionList(items=items).model_dump_json().encode()

    cached = await get_catalog(request).get_derived_response(("attention", year), serialize_items)
    return cached.create_response(request)
