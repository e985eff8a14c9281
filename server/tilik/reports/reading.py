"""Builds report responses, with the fields that the viewer may see."""

from collections import defaultdict
from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, func, select, true

from tilik.accounts.models import Profile
from tilik.accounts.service import get_display_names
from tilik.files.service import get_thumbnail_key
from tilik.files.urls import create_signed_path
from tilik.reports.access import select_visible_reports
from tilik.reports.groups import list_linked_reports
from tilik.reports.models import Report, ReportPhoto, ReportStatus, StatusChange
from tilik.reports.schemas import ReportDetail, ReportPage, ReportSummary, TimelineEntry
from tilik.transaction import Transaction

MAX_LINKED_REPORT_COUNT = 100


def list_reports(
    transaction: Transaction, viewer: Profile, cursor: int | None, limit: int
) -> ReportPage:
    """Return the viewer's reports, newest first. `cursor` is the last ticket number read."""
    statement = select_visible_reports(viewer).order_by(col(Report.ticket_number).desc())
    if cursor is not None:
        statement = statement.where(Report.ticket_number < cursor)
    reports = transaction.session.exec(statement.limit(limit + 1)).all()
    unread_count = transaction.session.exec(
        select(func.count()).where(Report.author_id == viewer.id, col(Report.unread) == true())
    ).one()
    return ReportPage(
        items=present_summaries(transaction, reports[:limit], viewer),
        next_cursor=str(reports[limit - 1].ticket_number) if len(reports) > limit else None,
        unread_count=unread_count,
    )


def present_summaries(
    transaction: Transaction, reports: Sequence[Report], viewer: Profile
) -> list[ReportSummary]:
    photos = defaultdict[UUID | None, list[ReportPhoto]](list)
    for photo in transaction.session.exec(
        select(ReportPhoto)
        .where(col(ReportPhoto.report_id).in_([report.id for report in reports]))
        .order_by(col(ReportPhoto.position))
    ):
        photos[photo.report_id].append(photo)
    return [_present_summary(transaction, report, photos[report.id], viewer) for report in reports]


def present_detail(transaction: Transaction, report: Report, viewer: Profile) -> ReportDetail:
    other_members = _list_other_members(transaction, report) if viewer.is_staff else []
    summary, *linked_summaries = present_summaries(transaction, [report, *other_members], viewer)
    changes = transaction.session.exec(
        select(StatusChange)
        .where(StatusChange.report_id == report.id)
        .order_by(col(StatusChange.id))
    ).all()
    staff_ids = [change.author_id for change in changes] if viewer.is_staff else []
    names = get_display_names(transaction, [report.author_id, *staff_ids])
    submission = TimelineEntry(
        status=ReportStatus.SUBMITTED, note=None, author_name=None, created_at=report.created_at
    )
    entries = [
        TimelineEntry(
            status=change.status,
            note=change.note,
            author_name=names.get(change.author_id),
            created_at=change.created_at,
        )
        for change in changes
    ]
    return ReportDetail(
        **dict(summary),
        author_name=names.get(report.author_id),
        timeline=[submission, *entries],
        linked_reports=linked_summaries,
    )


def _present_summary(
    transaction: Transaction, report: Report, photos: list[ReportPhoto], viewer: Profile
) -> ReportSummary:
    services, keys = transaction.services, [photo.file_key for photo in photos]
    viewer_fields = {
        "photo_paths": [create_signed_path(services, key) for key in keys],
        "thumb_paths": [create_signed_path(services, get_thumbnail_key(key)) for key in keys],
        "affected_count": (report.affected_count or None) if viewer.is_staff else None,
    }
    return ReportSummary.model_validate(report.model_dump() | viewer_fields)


def _list_other_members(transaction: Transaction, report: Report) -> list[Report]:
    primary_id = report.duplicate_of_id or report.id
    members = [
        *transaction.session.exec(select(Report).where(Report.id == primary_id)),
        *list_linked_reports(transaction.session, primary_id, MAX_LINKED_REPORT_COUNT),
    ]
    return [member for member in members if member is not report][:MAX_LINKED_REPORT_COUNT]
