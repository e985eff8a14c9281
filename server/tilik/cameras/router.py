from uuid import UUID

from fastapi import APIRouter

from tilik.accounts.dependencies import AdminDep
from tilik.cameras import service
from tilik.cameras.schemas import CameraCreate, CameraPublic, CameraUpdate
from tilik.dependencies import TransactionDep
from tilik.projects.access import lock_project

router = APIRouter(tags=["cameras"])


@router.post("/projects/{project_id}/cameras", status_code=201)
def create_camera(
    admin: AdminDep, transaction: TransactionDep, project_id: UUID, body: CameraCreate
) -> CameraPublic:
    project = lock_project(transaction, project_id, admin)
    return service.present_camera(service.create_camera(transaction, project, body, admin), admin)


@router.patch("/cameras/{camera_id}")
def update_camera(
    admin: AdminDep, transaction: TransactionDep, camera_id: UUID, body: CameraUpdate
) -> CameraPublic:
    """Edit a camera, or move it to another project."""
    return service.present_camera(service.update_camera(transaction, camera_id, body, admin), admin)


@router.delete("/cameras/{camera_id}", status_code=204)
def delete_camera(admin: AdminDep, transaction: TransactionDep, camera_id: UUID) -> None:
    service.delete_camera(transaction, camera_id)
