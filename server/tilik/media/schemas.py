from uuid import UUID

from tilik.schemas import ResponseModel


class MediaPublic(ResponseModel):
    id: UUID
