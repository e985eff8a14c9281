from uuid import UUID

from tilik.schemas import ResponseModel


class CameraPublic(ResponseModel):
    id: UUID
