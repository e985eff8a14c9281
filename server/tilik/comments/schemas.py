from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilik.comments.models import MAX_BODY_LENGTH
from tilik.pagination import Page
from tilik.schemas import RequestModel, ResponseModel


class CommentCreate(RequestModel):
    id: UUID | None = None
    body: Annotated[str, Field(min_length=1, max_length=MAX_BODY_LENGTH)]


class CommentReview(RequestModel):
    hidden: bool


class ModerationState(StrEnum):
    FLAGGED = "flagged"
    HIDDEN = "hidden"


class CommentAuthor(ResponseModel):
    id: UUID
    display_name: str
    avatar_url: str | None


class CommentBase(ResponseModel):
    id: UUID
    project_id: UUID
    author_id: UUID | None
    author: Annotated[CommentAuthor | None, Field(description="Null after account deletion.")]
    body: str
    hidden: bool
    created_at: datetime


class CommentPublic(CommentBase):
    flagged_by_viewer: bool


class ModeratedComment(CommentBase):
    project_name: str
    flag_count: int


class CommentPage(Page[CommentPublic]):
    pass


class ModeratedCommentPage(Page[ModeratedComment]):
    pass


class BlockedAuthorList(Page[CommentAuthor]):
    pass
