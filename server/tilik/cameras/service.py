from uuid import UUID

from sqlmodel import col, select

from tilik.accounts.models import Profile
from tilik.cameras.models import Camera
from tilik.cameras.schemas import CameraCreate, CameraPublic, CameraUpdate
from tilik.cameras.validation import normalize_stream_url
from tilik.errors import IdConflictError, NotFoundError
from tilik.projects.access import get_visible_project
from tilik.projects.models import Project
from tilik.transaction import Transaction


def list_project_cameras(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> list[CameraPublic]:
    cameras = transaction.session.exec(
        select(Camera)
        .where(Camera.project_id == project.id)
        .order_by(col(Camera.created_at), Camera.name)
    )
    return [present_camera(camera, viewer) for camera in cameras]


def present_camera(camera: Camera, viewer: Profile | None) -> CameraPublic:
    public_camera = CameraPublic.model_validate(camera)
    if not (camera.active or (viewer and viewer.is_admin)):
        public_camera.stream_url = None
    return public_camera


def create_camera(
    transaction: Transaction, project: Project, body: CameraCreate, admin: Profile
) -> Camera:
    """Add a camera to the locked `project`, or return the one stored under `body.id`."""
    if stored_camera := transaction.session.get(Camera, body.id):
        if (stored_camera.created_by, stored_camera.project_id) != (admin.id, project.id):
            raise IdConflictError(body.id)
        return stored_camera
    camera = Camera(
        **body.model_dump(exclude={"stream_url"}),
        project_id=project.id,
        stream_url=_normalize_url(transaction, body.stream_url),
        created_by=admin.id,
        created_at=transaction.now,
    )
    transaction.session.add(camera)
    transaction.mark_project_changed(project.id)
    return camera


def update_camera(
    transaction: Transaction, camera_id: UUID, body: CameraUpdate, admin: Profile
) -> Camera:
    camera = _lock_camera(transaction, camera_id)
    values = body.model_dump(exclude_none=True)
    if body.stream_url:
        values["stream_url"] = _normalize_url(transaction, body.stream_url)
    transaction.mark_project_changed(camera.project_id)
    if body.project_id:
        project = get_visible_project(transaction, body.project_id, admin)
        transaction.mark_project_changed(project.id)
    return camera.sqlmodel_update(values)


def delete_camera(transaction: Transaction, camera_id: UUID) -> None:
    camera = _lock_camera(transaction, camera_id)
    transaction.session.delete(camera)
    transaction.mark_project_changed(camera.project_id)


def _lock_camera(transaction: Transaction, camera_id: UUID) -> Camera:
    camera = transaction.session.get(Camera, camera_id, with_for_update=True)
    if camera is None:
        raise NotFoundError("camera", camera_id)
    return camera


def _normalize_url(transaction: Transaction, stream_url: str) -> str:
    return normalize_stream_url(stream_url, transaction.services.settings.allow_http_cameras)
