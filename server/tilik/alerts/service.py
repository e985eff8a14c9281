from collections.abc import Collection, Sequence
from decimal import Decimal
from uuid import UUID

from sqlmodel import col, delete, false, select, update

from tilik.accounts.models import Profile
from tilik.accounts.service import list_admin_ids
from tilik.alerts.models import MAX_SUBJECT_LENGTH, Alert, AlertKind
from tilik.alerts.schemas import AlertPage
from tilik.errors import NotFoundError
from tilik.pagination import PageRequest, fetch_page
from tilik.projects.models import Project
from tilik.push.outbox import PushContent, PushText, enqueue_pushes
from tilik.transaction import Transaction

MAX_UNREAD_COUNT = 100


def create_alerts(
    transaction: Transaction,
    recipient_ids: Collection[UUID],
    kind: AlertKind,
    target_id: UUID,
    subject: str,
) -> None:
    transaction.session.add_all(
        Alert(
            recipient_id=recipient_id,
            kind=kind,
            target_id=target_id,
            subject=subject[:MAX_SUBJECT_LENGTH],
            created_at=transaction.now,
        )
        for recipient_id in recipient_ids
    )


def create_late_alerts(
    transaction: Transaction, late_projects: Sequence[tuple[Project, Decimal]], send_push: bool
) -> None:
    """Alert the admins and supervisors of each (project, planned %) that has become late."""
    admin_ids = list_admin_ids(transaction)
    pushes: list[tuple[UUID, PushContent]] = []
    for project, planned_pct in late_projects:
        recipient_ids = {*admin_ids, *project.supervisor_ids}
        create_alerts(transaction, recipient_ids, AlertKind.PROJECT_LATE, project.id, project.name)
        if send_push:
            content = _create_late_push(project, planned_pct)
            pushes += [(recipient_id, content) for recipient_id in recipient_ids]
    enqueue_pushes(transaction, pushes)


def delete_target_alerts(transaction: Transaction, target_id: UUID) -> None:
    transaction.session.exec(delete(Alert).where(col(Alert.target_id) == target_id))


def list_alerts(transaction: Transaction, recipient: Profile, page: PageRequest) -> AlertPage:
    is_own = col(Alert.recipient_id) == recipient.id
    alerts, next_cursor = fetch_page(transaction.session, select(Alert).where(is_own), page)
    unread_ids = transaction.session.exec(
        select(Alert.id).where(is_own, col(Alert.read) == false()).limit(MAX_UNREAD_COUNT)
    ).all()
    return AlertPage.model_validate(
        {"items": alerts, "next_cursor": next_cursor, "unread_count": len(unread_ids)}
    )


def set_alert_read(
    transaction: Transaction, recipient: Profile, alert_id: UUID, read: bool
) -> Alert:
    alert = transaction.session.get(Alert, alert_id, with_for_update=True)
    if alert is None or alert.recipient_id != recipient.id:
        raise NotFoundError("alert", alert_id)
    alert.read = read
    return alert


def mark_all_alerts_read(transaction: Transaction, recipient: Profile) -> None:
    transaction.session.exec(
        update(Alert)
        .where(col(Alert.recipient_id) == recipient.id, col(Alert.read) == false())
        .values(read=True)
    )


def _create_late_push(project: Project, planned_pct: Decimal) -> PushContent:
    actual, planned = int(project.actual_pct), int(planned_pct)
    return PushContent(
        url=f"/projects/{project.id}",
        english=PushText(
            "Project is late", f"{project.name}: {actual}% actual, {planned}% planned"
        ),
        indonesian=PushText(
            "Proyek terlambat", f"{project.name}: realisasi {actual}%, rencana {planned}%"
        ),
    )
