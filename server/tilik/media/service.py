from functools import partial
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from tilik.accounts.models import Profile
from tilik.errors import ForbiddenError, IdConflictError, InvalidFieldError, NotFoundError
from tilik.files.processed import ProcessedFile
from tilik.files.service import (
    PROJECTS_DIRECTORY,
    delete_file_after_commit,
    get_project_directory,
    get_thumbnail_key,
    remove_abandoned_uploads,
    remove_unreferenced_files,
    store_file,
)
from tilik.files.urls import create_signed_path, get_public_path
from tilik.media.models import Media, MediaKind
from tilik.media.schemas import MediaCreate, MediaPublic
from tilik.projects.access import check_can_record, get_visible_project, lock_project
from tilik.projects.models import Project
from tilik.services import Services
from tilik.transaction import Transaction


def check_upload(
    transaction: Transaction, fields: MediaCreate, uploader: Profile
) -> MediaPublic | None:
    """Raise if `uploader` may not add `fields`. Return the item already stored under its id."""
    project = get_visible_project(transaction, fields.project_id, uploader)
    # A repeat is acknowledged even when its uploader has since been unassigned.
    if stored_media := transaction.session.get(Media, fields.id):
        if (stored_media.uploader_id, stored_media.project_id) != (uploader.id, project.id):
            raise IdConflictError(fields.id)
        return _present_media(transaction, stored_media, project, uploader)
    check_can_record(project, uploader)
    if fields.update_id and all(update.id != fields.update_id for update in project.updates):
        message = f"update_id ({fields.update_id}) is not an update of project {project.id}"
        raise InvalidFieldError("update_id", "invalid", message)
    return None


def create_media(
    transaction: Transaction, fields: MediaCreate, file: ProcessedFile, uploader: Profile
) -> MediaPublic:
    project = lock_project(transaction, fields.project_id, uploader)
    if stored_media := check_upload(transaction, fields, uploader):
        return stored_media
    media = Media(
        **fields.model_dump(exclude={"caption", "taken_at"}),
        uploader_id=uploader.id,
        file_key=store_file(transaction, file, get_project_directory(project.id)),
        caption=fields.caption or None,
        width=file.width,
        height=file.height,
        duration_seconds=file.duration_seconds,
        taken_at=transaction.cap_timestamp(fields.taken_at),
        created_at=transaction.now,
    )
    transaction.session.add(media)
    refresh_cover(transaction, project)
    return _present_media(transaction, media, project, uploader)


def delete_media(transaction: Transaction, media_id: UUID, staff: Profile) -> None:
    media = transaction.session.get(Media, media_id)
    if media is None:
        raise NotFoundError("media", media_id)
    project = lock_project(transaction, media.project_id, staff)
    if not _can_delete(media, staff):
        raise ForbiddenError(f"profile {staff.id} did not upload media {media_id}")
    transaction.session.delete(media)
    delete_file_after_commit(transaction, media.file_key)
    refresh_cover(transaction, project)


def refresh_cover(transaction: Transaction, project: Project) -> None:
    """Make the latest photo the cover of the locked `project`, after its media has changed."""
    statement = _select_newest_first(project).where(Media.kind == MediaKind.PHOTO).limit(1)
    photo = transaction.session.exec(statement).first()
    project.cover_path = get_public_path(get_thumbnail_key(photo.file_key)) if photo else None
    transaction.mark_project_changed(project.id)


def list_project_media(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> list[MediaPublic]:
    items = transaction.session.exec(_select_newest_first(project)).all()
    return [_present_media(transaction, media, project, viewer) for media in items]


def get_cover_path(transaction: Transaction, project: Project) -> str | None:
    """Return a path to the cover that works for those who may see `project`."""
    if project.cover_path is None:
        return None
    return _get_file_path(
        transaction, project, project.cover_path.removeprefix(get_public_path(""))
    )


def delete_project_files(transaction: Transaction, project: Project) -> None:
    """Remove the files of `project` after the transaction commits."""
    storage = transaction.services.file_storage
    directory = get_project_directory(project.id)
    transaction.call_after_commit(partial(storage.delete_directory, directory))


def remove_orphan_files(services: Services) -> None:
    """Remove what a worker left when it was killed between a file change and its commit."""
    remove_abandoned_uploads(services.file_storage)
    remove_unreferenced_files(services, PROJECTS_DIRECTORY, col(Media.file_key))


def _select_newest_first(project: Project) -> SelectOfScalar[Media]:
    return (
        select(Media)
        .where(Media.project_id == project.id)
        .order_by(col(Media.taken_at).desc(), col(Media.created_at).desc(), col(Media.id))
    )


def _can_delete(media: Media, viewer: Profile | None) -> bool:
    return viewer is not None and (viewer.is_admin or viewer.id == media.uploader_id)


def _get_file_path(transaction: Transaction, project: Project, key: str) -> str:
    if project.published:
        return get_public_path(key)
    return create_signed_path(transaction.services, key)


def _present_media(
    transaction: Transaction, media: Media, project: Project, viewer: Profile | None
) -> MediaPublic:
    date = media.taken_at.astimezone(transaction.services.region.time_zone).date()
    return MediaPublic(
        **media.model_dump(exclude={"uploader_id", "file_key", "created_at"}),
        file_path=_get_file_path(transaction, project, media.file_key),
        thumb_path=_get_file_path(transaction, project, get_thumbnail_key(media.file_key)),
        date=date,
        actual_pct=project.find_actual_pct(date),
        can_delete=_can_delete(media, viewer),
    )
