"""Report photos: private files that a citizen uploads first and attaches to a report later."""

from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID

from sqlmodel import col, func, select

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.errors import IdConflictError, InvalidFieldError
from tilik.files.processed import ProcessedFile
from tilik.files.service import delete_file_after_commit, remove_unreferenced_files, store_file
from tilik.reports.models import Report, ReportPhoto
from tilik.services import Services
from tilik.transaction import Transaction, open_transaction

PHOTOS_DIRECTORY = "reports"
MAX_UNATTACHED_PHOTO_COUNT = 24
UNATTACHED_PHOTO_RETENTION = timedelta(days=7)

IS_UNATTACHED = col(ReportPhoto.report_id).is_(None)


def check_upload(transaction: Transaction, photo_id: UUID, uploader: Profile) -> bool:
    """Raise if `uploader` may not add `photo_id`. Return whether it is already stored."""
    if stored_photo := transaction.session.get(ReportPhoto, photo_id):
        if stored_photo.uploader_id != uploader.id:
            raise IdConflictError(photo_id)
        return True
    unattached_count = transaction.session.exec(
        select(func.count()).where(ReportPhoto.uploader_id == uploader.id, IS_UNATTACHED)
    ).one()
    if unattached_count >= MAX_UNATTACHED_PHOTO_COUNT:
        raise InvalidFieldError(
            "file",
            "too_many_pending_photos",
            f"a citizen may have at most {MAX_UNATTACHED_PHOTO_COUNT} photos that are in no report",
            limit=MAX_UNATTACHED_PHOTO_COUNT,
        )
    return False


def add_photo(
    transaction: Transaction, photo_id: UUID, file: ProcessedFile, uploader: Profile
) -> None:
    lock_profile(transaction, uploader.id)
    if check_upload(transaction, photo_id, uploader):
        return
    file_key = store_file(transaction, file, f"{PHOTOS_DIRECTORY}/{transaction.today:%Y-%m}")
    transaction.session.add(
        ReportPhoto(
            id=photo_id, uploader_id=uploader.id, file_key=file_key, created_at=transaction.now
        )
    )


def lock_unattached_photos(
    transaction: Transaction, photo_ids: list[UUID], uploader: Profile
) -> list[ReportPhoto]:
    """Return the photos in the order of `photo_ids`, locked against the purge."""
    statement = select(ReportPhoto).where(
        col(ReportPhoto.id).in_(photo_ids), ReportPhoto.uploader_id == uploader.id
    )
    photos = {photo.id: photo for photo in transaction.session.exec(statement.with_for_update())}
    for photo_id in photo_ids:
        if photo_id not in photos:
            message = f"photo {photo_id} was not found; upload it again"
            raise InvalidFieldError("photo_ids", "photo_not_found", message)
        if photos[photo_id].report_id:
            message = f"photo {photo_id} belongs to another report"
            raise InvalidFieldError("photo_ids", "photo_already_used", message)
    return [photos[photo_id] for photo_id in photo_ids]


def delete_report_photos(transaction: Transaction, report: Report) -> None:
    statement = select(ReportPhoto).where(ReportPhoto.report_id == report.id)
    _delete_photos(transaction, transaction.session.exec(statement).all())


def purge_unattached_photos(services: Services) -> None:
    """Delete the photos that no report attached within 7 days, and files that have no row."""
    with open_transaction(services) as transaction:
        cutoff = transaction.now - UNATTACHED_PHOTO_RETENTION
        statement = select(ReportPhoto).where(IS_UNATTACHED, ReportPhoto.created_at < cutoff)
        # A locked photo is being attached, or purged by another process.
        photos = transaction.session.exec(statement.with_for_update(skip_locked=True)).all()
        _delete_photos(transaction, photos)
    remove_unreferenced_files(services, PHOTOS_DIRECTORY, col(ReportPhoto.file_key))


def _delete_photos(transaction: Transaction, photos: Iterable[ReportPhoto]) -> None:
    for photo in photos:
        transaction.session.delete(photo)
        delete_file_after_commit(transaction, photo.file_key)
    # With no relationship() between them, the session does not order a report after its photos.
    transaction.session.flush()
