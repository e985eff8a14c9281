from fastapi import APIRouter, Request
from fastapi.concurrency import run_in_threadpool

from tilik.accounts.dependencies import DetachedStaffDep, StaffDep
from tilik.dependencies import ServicesDep, TransactionDep
from tilik.exports.publisher import get_publisher_name
from tilik.exports.recap import write_recap
from tilik.exports.reports import write_reports
from tilik.exports.responses import WorkbookResponse
from tilik.labels import Language
from tilik.projects.catalog import get_catalog
from tilik.schemas import Year

router = APIRouter(prefix="/exports", tags=["exports"])


@router.get("/recap.xlsx", response_class=WorkbookResponse)
async def export_recap(
    request: Request,
    _staff: DetachedStaffDep,
    services: ServicesDep,
    year: Year | None = None,
    language: Language = "id",
) -> WorkbookResponse:
    """Export the projects of `year`, or of every year, published or not."""
    state = await get_catalog(request).get_state()
    projects = [item for item in state.list_snapshots(is_staff=True) if year in (None, item.year)]
    content = await run_in_threadpool(
        write_recap, projects, year, state.today, get_publisher_name(services), language
    )
    return WorkbookResponse.create_attachment(content, f"recap-{state.today}.xlsx")


@router.get("/reports.xlsx", response_class=WorkbookResponse)
def export_reports(
    _staff: StaffDep, transaction: TransactionDep, language: Language = "id"
) -> WorkbookResponse:
    """Export every citizen report, newest first, without its author."""
    content = write_reports(transaction, get_publisher_name(transaction.services), language)
    return WorkbookResponse.create_attachment(content, f"reports-{transaction.today}.xlsx")
