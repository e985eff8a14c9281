from uuid import UUID

from fastapi import APIRouter, Request

from tilik.accounts.dependencies import DetachedStaffDep, StaffDep
from tilik.dependencies import ServicesDep, TransactionDep, run_in_transaction
from tilik.files.uploads import PHOTO, VIDEO, stage_upload
from tilik.media import service
from tilik.media.models import MediaKind
from tilik.media.schemas import MediaCreate, MediaPublic
from tilik.upload_form import describe_upload_body, receive_upload

router = APIRouter(prefix="/media", tags=["media"])

UPLOAD_TYPES = {MediaKind.PHOTO: PHOTO, MediaKind.VIDEO: VIDEO}


@router.post("", status_code=201, openapi_extra=describe_upload_body(MediaCreate))
async def upload_media(
    request: Request, services: ServicesDep, uploader: DetachedStaffDep
) -> MediaPublic:
    """Add a photo (2 MB) or a video (100 MB, 60 s). A repeated `id` returns the first item."""
    async with receive_upload(request, MediaCreate, VIDEO) as (fields, file):
        stored_media = await run_in_transaction(
            request, lambda transaction: service.check_upload(transaction, fields, uploader)
        )
        if stored_media:
            return stored_media
        async with stage_upload(services.file_storage, file, UPLOAD_TYPES[fields.kind]) as staged:
            return await run_in_transaction(
                request,
                lambda transaction: service.create_media(transaction, fields, staged, uploader),
            )


@router.delete("/{media_id}", status_code=204)
def delete_media(staff: StaffDep, transaction: TransactionDep, media_id: UUID) -> None:
    """Delete an item and its files. Only its uploader or an admin may."""
    service.delete_media(transaction, media_id, staff)
