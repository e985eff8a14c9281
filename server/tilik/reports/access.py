"""Who may see a report: its author and staff."""

from uuid import UUID

from sqlmodel import select
from sqlmodel.sql.expression import SelectOfScalar

from tilik.accounts.models import Profile
from tilik.errors import ForbiddenError, NotFoundError
from tilik.reports.groups import lock_group
from tilik.reports.models import Report
from tilik.transaction import Transaction


def select_visible_reports(viewer: Profile) -> SelectOfScalar[Report]:
    statement = select(Report)
    return statement if viewer.is_staff else statement.where(Report.author_id == viewer.id)


def get_report(transaction: Transaction, report_id: UUID, viewer: Profile) -> Report:
    statement = select_visible_reports(viewer).where(Report.id == report_id)
    report = transaction.session.exec(statement).first()
    if report is None:
        raise NotFoundError("report", report_id)
    return report


def lock_report_group(transaction: Transaction, report: Report) -> list[Report]:
    """Lock the group of `report` and refresh its members, of which `report` is one."""
    group = lock_group(transaction.session, report.id)
    if not group:
        raise NotFoundError("report", report.id)
    return group


def check_is_author(report: Report, profile: Profile) -> None:
    if report.author_id != profile.id:
        raise ForbiddenError(f"profile {profile.id} is not the author of report {report.id}")
