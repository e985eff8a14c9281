"""The alerts and pushes that reports cause."""

from collections.abc import Iterable

from tilik.accounts.service import list_admin_ids
from tilik.alerts.models import AlertKind
from tilik.alerts.service import create_alerts
from tilik.labels import REPORT_STATUS_LABELS
from tilik.push.outbox import PushContent, PushText, enqueue_push, enqueue_pushes
from tilik.reports.models import Report
from tilik.transaction import Transaction


def notify_admins(transaction: Transaction, report: Report) -> None:
    admin_ids = list_admin_ids(transaction)
    create_alerts(transaction, admin_ids, AlertKind.NEW_REPORT, report.id, report.description)
    ticket = _format_ticket(report)
    content = PushContent(
        url=f"/reports/{report.id}",
        english=PushText(f"New report {ticket}", report.description),
        indonesian=PushText(f"Aduan baru {ticket}", report.description),
    )
    enqueue_push(transaction, admin_ids, content)


def notify_authors(transaction: Transaction, reports: Iterable[Report]) -> None:
    enqueue_pushes(
        transaction,
        ((report.author_id, _create_status_push(report)) for report in reports if report.author_id),
    )


def _create_status_push(report: Report) -> PushContent:
    label = REPORT_STATUS_LABELS[report.status]
    ticket, body = _format_ticket(report), report.staff_note or report.description
    return PushContent(
        url=f"/reports/{report.id}",
        english=PushText(f"Report {ticket}: {label.en}", body),
        indonesian=PushText(f"Aduan {ticket}: {label.id}", body),
    )


def _format_ticket(report: Report) -> str:
    return f"#{report.ticket_number:04d}"
