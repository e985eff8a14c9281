from uuid import UUID

from fastapi import APIRouter

from tilik.accounts.dependencies import ProfileDep
from tilik.dependencies import TransactionDep
from tilik.progress import service
from tilik.progress.schemas import ProgressUpdateCreate, ProgressUpdatePublic
from tilik.projects.access import lock_project

router = APIRouter(tags=["progress"])


@router.post("/projects/{project_id}/updates", status_code=201)
def record_progress(
    author: ProfileDep, transaction: TransactionDep, project_id: UUID, body: ProgressUpdateCreate
) -> ProgressUpdatePublic:
    project = lock_project(transaction, project_id, author)
    update = service.record_progress(transaction, project, body, author)
    return service.present_update(update, project.schedule, author.display_name)
