from uuid import UUID

from fastapi import APIRouter

from tilik.accounts.dependencies import StaffDep
from tilik.alerts import service
from tilik.alerts.schemas import AlertPage, AlertPublic, AlertUpdate
from tilik.dependencies import TransactionDep
from tilik.pagination import PageRequestDep

router = APIRouter(prefix="/alerts", tags=["alerts"])


@router.get("")
def list_alerts(staff: StaffDep, transaction: TransactionDep, page: PageRequestDep) -> AlertPage:
    return service.list_alerts(transaction, staff, page)


@router.post("/read-all", status_code=204)
def mark_all_alerts_read(staff: StaffDep, transaction: TransactionDep) -> None:
    service.mark_all_alerts_read(transaction, staff)


@router.patch("/{alert_id}")
def update_alert(
    staff: StaffDep, transaction: TransactionDep, alert_id: UUID, body: AlertUpdate
) -> AlertPublic:
    alert = service.set_alert_read(transaction, staff, alert_id, body.read)
    return AlertPublic.model_validate(alert)
