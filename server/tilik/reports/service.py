"""Files, triages and deletes reports."""

from datetime import timedelta

from sqlmodel import insert, select

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.alerts.service import delete_target_alerts
from tilik.errors import ConflictError, IdConflictError, InvalidFieldError
from tilik.geo.region import MAX_DISTANCE_OUTSIDE_KM
from tilik.rate_limits.service import RateLimit, consume_rate_limit
from tilik.reports.access import lock_report_group
from tilik.reports.groups import add_to_group, lock_joinable_group, remove_from_group
from tilik.reports.models import Report, ReportStatus, StatusChange
from tilik.reports.notifications import notify_admins, notify_authors
from tilik.reports.photos import delete_report_photos, lock_unattached_photos
from tilik.reports.schemas import ReportCreate, ReportUpdate
from tilik.transaction import Transaction

REPORT_LIMIT = RateLimit("filing a report", max_count=3, window=timedelta(hours=1))


def create_report(transaction: Transaction, body: ReportCreate, author: Profile) -> Report:
    """File a report, or return the one stored under `body.id`."""
    session = transaction.session
    lock_profile(transaction, author.id)
    if stored_report := session.exec(select(Report).where(Report.id == body.id)).first():
        if stored_report.author_id != author.id:
            raise IdConflictError(body.id)
        return stored_report
    report = _build_report(transaction, body, author)
    photos = lock_unattached_photos(transaction, body.photo_ids, author)
    consume_rate_limit(transaction, REPORT_LIMIT, author.id)
    group = (
        lock_joinable_group(session, report, body.duplicate_of_id) if body.duplicate_of_id else []
    )
    session.add(report)
    session.flush()  # Assigns the ticket number.
    for position, photo in enumerate(photos):
        photo.report_id, photo.position = report.id, position
    add_to_group(session, group, report)
    if group and group[0].status != report.status:
        # The group's notes were written for other people, so only its status carries over.
        _record_status(transaction, [report], group[0].status, note=None, author=None)
    notify_admins(transaction, report)
    return report


def change_status(
    transaction: Transaction, report: Report, body: ReportUpdate, author: Profile
) -> None:
    """Apply `body` to every report in the group of `report`. Repeating it changes nothing."""
    note = body.staff_note or None
    if body.status == ReportStatus.REJECTED and note is None:
        message = "staff_note is required when status is rejected"
        raise InvalidFieldError("staff_note", "rejection_needs_note", message)
    changed_reports = [
        member
        for member in lock_report_group(transaction, report)
        if member.status != body.status or note not in (None, member.staff_note)
    ]
    if not changed_reports:
        return
    for member in changed_reports:
        member.unread = True
    _record_status(transaction, changed_reports, body.status, note, author)
    notify_authors(transaction, changed_reports)


def mark_report_read(transaction: Transaction, report: Report) -> None:
    lock_report_group(transaction, report)
    report.unread = False


def unlink_report(transaction: Transaction, report: Report) -> None:
    """Make `report` a group of its own."""
    group = lock_report_group(transaction, report)
    remove_from_group(transaction.session, group, report)
    add_to_group(transaction.session, [], report)


def delete_report(transaction: Transaction, report: Report) -> None:
    group = lock_report_group(transaction, report)
    if report.status != ReportStatus.SUBMITTED:
        message = f"report {report.id} has status {report.status}, not submitted"
        raise ConflictError("report_already_triaged", message)
    remove_from_group(transaction.session, group, report)
    delete_report_photos(transaction, report)
    delete_target_alerts(transaction, report.id)
    transaction.session.delete(report)


def _build_report(transaction: Transaction, body: ReportCreate, author: Profile) -> Report:
    region = transaction.services.region
    distance_km = region.calculate_distance_outside_km(body.lat, body.lng)
    if distance_km > MAX_DISTANCE_OUTSIDE_KM:
        raise InvalidFieldError(
            "lat",
            "outside_region",
            f"lat and lng are {distance_km:.1f} km outside {region.name}; "
            f"the limit is {MAX_DISTANCE_OUTSIDE_KM} km",
            limit=MAX_DISTANCE_OUTSIDE_KM,
        )
    return Report(
        id=body.id,
        author_id=author.id,
        category=body.category,
        description=body.description,
        lat=body.lat,
        lng=body.lng,
        address=body.address or None,
        district=region.find_nearest_village(body.lat, body.lng).district,
        recorded_at=transaction.cap_timestamp(body.recorded_at),
        created_at=transaction.now,
        updated_at=transaction.now,
    )


def _record_status(
    transaction: Transaction,
    reports: list[Report],
    status: ReportStatus,
    note: str | None,
    author: Profile | None,
) -> None:
    for report in reports:
        report.status, report.is_open = status, status.is_open
        report.staff_note = note
        report.updated_at = transaction.now
    # MySQL inserts added objects one at a time when it has to return their keys.
    statement = insert(StatusChange).values(
        author_id=author.id if author else None,
        status=status,
        note=note,
        created_at=transaction.now,
    )
    transaction.session.exec(statement, params=[{"report_id": report.id} for report in reports])
