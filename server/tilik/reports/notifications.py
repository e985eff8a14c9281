"""The alerts and pushes that reports cause."""

from tilik.accounts.service import list_admin_ids
from tilik.alerts.models import AlertKind
from tilik.alerts.service import create_alerts
from tilik.push.outbox import PushContent, PushText, enqueue_push
from tilik.reports.models import Report, ReportStatus
from tilik.transaction import Transaction

# (English, Indonesian)
STATUS_LABELS = {
    ReportStatus.SUBMITTED: ("Submitted", "Terkirim"),
    ReportStatus.IN_REVIEW: ("In review", "Diverifikasi"),
    ReportStatus.IN_PROGRESS: ("In progress", "Ditindaklanjuti"),
    ReportStatus.RESOLVED: ("Resolved", "Selesai"),
    ReportStatus.REJECTED: ("Rejected", "Ditolak"),
}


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


def notify_author(transaction: Transaction, report: Report) -> None:
    if report.author_id is None:
        return
    english_label, indonesian_label = STATUS_LABELS[report.status]
    ticket, body = _format_ticket(report), report.staff_note or report.description
    content = PushContent(
        url=f"/reports/{report.id}",
        english=PushText(f"Report {ticket}: {english_label}", body),
        indonesian=PushText(f"Aduan {ticket}: {indonesian_label}", body),
    )
    enqueue_push(transaction, [report.author_id], content)


def _format_ticket(report: Report) -> str:
    return f"#{report.ticket_number:04d}"
