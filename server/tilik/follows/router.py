from uuid import UUID

from fastapi import APIRouter

from tilik.accounts.dependencies import CitizenDep
from tilik.dependencies import TransactionDep
from tilik.follows import service
from tilik.follows.schemas import FollowedProjectIds

router = APIRouter(tags=["follows"])


@router.get("/follows")
def list_followed_projects(citizen: CitizenDep, transaction: TransactionDep) -> FollowedProjectIds:
    return FollowedProjectIds(items=service.list_followed_project_ids(transaction, citizen))


@router.put("/follows/{project_id}", status_code=204)
def follow_project(citizen: CitizenDep, transaction: TransactionDep, project_id: UUID) -> None:
    service.follow_project(transaction, citizen, project_id)


@router.delete("/follows/{project_id}", status_code=204)
def unfollow_project(citizen: CitizenDep, transaction: TransactionDep, project_id: UUID) -> None:
    service.unfollow_project(transaction, citizen, project_id)
