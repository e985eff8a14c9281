from uuid import UUID

from fastapi import APIRouter, Depends

from tilik.accounts.dependencies import require_admin
from tilik.dependencies import TransactionDep
from tilik.history import service
from tilik.history.schemas import AuditPage
from tilik.pagination import PageRequestDep

router = APIRouter(tags=["history"])


@router.get("/audit-log", dependencies=[Depends(require_admin)])
def list_audit_entries(
    transaction: TransactionDep, page: PageRequestDep, project_id: UUID | None = None
) -> AuditPage:
    """List who changed, published, unpublished or deleted projects, newest first."""
    return service.list_audit_entries(transaction, page, project_id)
