from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Request

from tilik.accounts.dependencies import (
    CitizenDep,
    DetachedProfileDep,
    ProfileDep,
    StaffDep,
    check_role,
)
from tilik.accounts.models import Role
from tilik.dependencies import ServicesDep, TransactionDep, run_in_transaction
from tilik.files.uploads import PHOTO, stage_upload
from tilik.reports import nearby, photos, reading, service, triage
from tilik.reports.access import check_is_author, get_report
from tilik.reports.models import ReportCategory
from tilik.reports.schemas import (
    NearbyReportList,
    ReportCreate,
    ReportDetail,
    ReportPage,
    ReportPhotoCreate,
    ReportPhotoPublic,
    ReportUpdate,
    TriageFilters,
    TriageMap,
    TriagePage,
    TriageRequest,
)
from tilik.schemas import Latitude, Longitude
from tilik.upload_form import describe_upload_body, receive_upload

router = APIRouter(tags=["reports"])


@router.post(
    "/report-photos", status_code=201, openapi_extra=describe_upload_body(ReportPhotoCreate)
)
async def upload_report_photo(
    request: Request, services: ServicesDep, uploader: DetachedProfileDep
) -> ReportPhotoPublic:
    """Store a private photo (2 MB) for a report to attach. A repeated `id` stores nothing."""
    check_role(uploader, Role.CITIZEN)
    async with receive_upload(request, ReportPhotoCreate, PHOTO) as (fields, file):
        is_stored = await run_in_transaction(
            request, lambda transaction: photos.check_upload(transaction, fields.id, uploader)
        )
        if not is_stored:
            async with stage_upload(services.file_storage, file, PHOTO) as staged:
                await run_in_transaction(
                    request,
                    lambda transaction: photos.add_photo(transaction, fields.id, staged, uploader),
                )
        return ReportPhotoPublic(id=fields.id)


@router.get("/reports")
def list_reports(
    viewer: ProfileDep,
    transaction: TransactionDep,
    cursor: Annotated[str | None, Query(pattern=r"^[0-9]{1,9}$")] = None,
    limit: Annotated[int, Query(ge=1, le=100)] = 30,
) -> ReportPage:
    """List a citizen's own reports, or every report for staff, newest first."""
    return reading.list_reports(transaction, viewer, int(cursor) if cursor else None, limit)


@router.post("/reports", status_code=201)
def create_report(
    author: CitizenDep, transaction: TransactionDep, body: ReportCreate
) -> ReportDetail:
    report = service.create_report(transaction, body, author)
    return reading.present_detail(transaction, report, author)


@router.get("/reports/nearby")
def list_nearby_reports(
    viewer: ProfileDep,
    transaction: TransactionDep,
    category: ReportCategory,
    lat: Latitude,
    lng: Longitude,
) -> NearbyReportList:
    """List open reports of the category within 100 m, without their text, photos or author."""
    return NearbyReportList(items=nearby.list_nearby_reports(transaction, category, lat, lng))


@router.get("/reports/triage")
def list_triage_reports(
    staff: StaffDep, transaction: TransactionDep, request: Annotated[TriageRequest, Query()]
) -> TriagePage:
    """List each group of linked reports as its primary report."""
    reports, next_cursor = triage.fetch_triage_page(transaction.session, request)
    items = reading.present_summaries(transaction, reports, staff)
    return TriagePage(items=items, next_cursor=next_cursor)


@router.get("/reports/triage/map")
def get_triage_map(
    staff: StaffDep, transaction: TransactionDep, filters: Annotated[TriageFilters, Query()]
) -> TriageMap:
    return triage.fetch_triage_map(transaction.session, filters)


@router.get("/reports/{report_id}")
def get_report_detail(
    viewer: ProfileDep, transaction: TransactionDep, report_id: UUID
) -> ReportDetail:
    return reading.present_detail(transaction, get_report(transaction, report_id, viewer), viewer)


@router.patch("/reports/{report_id}")
def change_report_status(
    caller: ProfileDep, transaction: TransactionDep, report_id: UUID, body: ReportUpdate
) -> ReportDetail:
    """Change the status of the report and of every report linked with it."""
    report = get_report(transaction, report_id, caller)
    check_role(caller, Role.SUPERVISOR, Role.ADMIN)
    service.change_status(transaction, report, body, caller)
    return reading.present_detail(transaction, report, caller)


@router.delete("/reports/{report_id}", status_code=204)
def delete_report(caller: ProfileDep, transaction: TransactionDep, report_id: UUID) -> None:
    report = get_report(transaction, report_id, caller)
    check_is_author(report, caller)
    service.delete_report(transaction, report)


@router.post("/reports/{report_id}/read", status_code=204)
def mark_report_read(caller: ProfileDep, transaction: TransactionDep, report_id: UUID) -> None:
    report = get_report(transaction, report_id, caller)
    check_is_author(report, caller)
    service.mark_report_read(transaction, report)


@router.delete("/reports/{report_id}/link", status_code=204)
def unlink_report(caller: ProfileDep, transaction: TransactionDep, report_id: UUID) -> None:
    report = get_report(transaction, report_id, caller)
    check_role(caller, Role.SUPERVISOR, Role.ADMIN)
    service.unlink_report(transaction, report)
