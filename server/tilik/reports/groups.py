"""Groups of linked reports. A group is a list whose first report is its primary.

The primary's row lock guards the group's members, status and search entries.
"""

from uuid import UUID

from sqlmodel import Session, col, select

from tilik.reports.models import Report
from tilik.reports.nearby import NEARBY_RADIUS_M, calculate_distance_m
from tilik.reports.search import add_to_index, remove_from_index


def lock_group(session: Session, report_id: UUID) -> list[Report]:
    """Lock and return the group of `report_id`, which is empty if there is no such report."""
    while link := session.exec(
        select(Report.id, Report.duplicate_of_id).where(Report.id == report_id)
    ).first():
        primary = session.exec(
            select(Report)
            .where(Report.id == (link[1] or report_id))
            .with_for_update()
            .execution_options(populate_existing=True)
        ).first()
        group = [primary, *list_linked_reports(session, primary.id)] if primary else []
        # Otherwise the report was unlinked, or its primary deleted, before the lock was granted.
        if any(member.id == report_id for member in group):
            return group
    return []


def list_linked_reports(
    session: Session, primary_id: UUID, limit: int | None = None
) -> list[Report]:
    statement = (
        select(Report)
        .where(Report.duplicate_of_id == primary_id)
        .order_by(col(Report.ticket_number))
        .limit(limit)
        .execution_options(populate_existing=True)
    )
    return list(session.exec(statement))


def lock_joinable_group(session: Session, report: Report, target_id: UUID) -> list[Report]:
    """Return the group of `target_id` if the new `report` may join it, else an empty list.

    A queued report can arrive days later, so a target that no longer fits is not an error.
    """
    group = lock_group(session, target_id)
    is_joinable = any(
        target.id == target_id
        and target.is_open
        and target.category == report.category
        and calculate_distance_m((report.lat, report.lng), (target.lat, target.lng))
        <= NEARBY_RADIUS_M
        for target in group
    )
    return group if is_joinable else []


def add_to_group(session: Session, group: list[Report], report: Report) -> None:
    """Add the stored `report` to `group`. In an empty group it becomes the primary."""
    members = [*group, report]
    _assign_primary(members)
    add_to_index(session, members[0], [report])


def remove_from_group(session: Session, group: list[Report], report: Report) -> None:
    """Leave `report` in no group. If it was the primary, the next oldest report takes over."""
    remove_from_index(session, group)
    if remaining_members := [member for member in group if member is not report]:
        _assign_primary(remaining_members)
        add_to_index(session, remaining_members[0], remaining_members)


def _assign_primary(members: list[Report]) -> None:
    primary, *linked_reports = members
    primary.duplicate_of_id = None
    # A citizen who reports twice counts once. A deleted account counts once a report.
    primary.affected_count = len({member.author_id or member.id for member in members})
    for report in linked_reports:
        report.duplicate_of_id = primary.id
        report.affected_count = 0
