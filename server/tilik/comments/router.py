from uuid import UUID

from fastapi import APIRouter

from tilik.accounts.dependencies import (
    OPTIONAL_BEARER,
    AdminDep,
    CitizenDep,
    ProfileDep,
    ViewerDep,
)
from tilik.comments import blocks, moderation, service
from tilik.comments.schemas import (
    BlockedAuthorList,
    CommentCreate,
    CommentPage,
    CommentPublic,
    CommentReview,
    ModeratedCommentPage,
    ModerationState,
)
from tilik.dependencies import TransactionDep
from tilik.pagination import PageRequestDep

router = APIRouter(tags=["comments"])


@router.get("/projects/{project_id}/comments", openapi_extra=OPTIONAL_BEARER)
def list_comments(
    viewer: ViewerDep, transaction: TransactionDep, project_id: UUID, page: PageRequestDep
) -> CommentPage:
    """Newest first, without blocked authors. Only admins receive hidden comments."""
    return service.list_comments(transaction, project_id, viewer, page)


@router.post("/projects/{project_id}/comments", status_code=201)
def create_comment(
    citizen: CitizenDep, transaction: TransactionDep, project_id: UUID, values: CommentCreate
) -> CommentPublic:
    comment = service.create_comment(transaction, project_id, citizen, values)
    return service.present_comments(transaction, [comment], citizen)[0]


@router.get("/comments")
def list_moderated_comments(
    _admin: AdminDep,
    transaction: TransactionDep,
    page: PageRequestDep,
    state: ModerationState = ModerationState.FLAGGED,
) -> ModeratedCommentPage:
    return moderation.list_moderated_comments(transaction, state, page)


@router.patch("/comments/{comment_id}")
def review_comment(
    admin: AdminDep, transaction: TransactionDep, comment_id: UUID, review: CommentReview
) -> CommentPublic:
    """Hide, restore or keep a comment. Each takes it off the flagged list."""
    comment = moderation.review_comment(transaction, comment_id, admin, review.hidden)
    return service.present_comments(transaction, [comment], admin)[0]


@router.delete("/comments/{comment_id}", status_code=204)
def delete_comment(profile: ProfileDep, transaction: TransactionDep, comment_id: UUID) -> None:
    service.delete_comment(transaction, comment_id, profile)


@router.put("/comments/{comment_id}/flag", status_code=204)
def flag_comment(citizen: CitizenDep, transaction: TransactionDep, comment_id: UUID) -> None:
    moderation.flag_comment(transaction, comment_id, citizen)


@router.get("/blocked-authors")
def list_blocked_authors(citizen: CitizenDep, transaction: TransactionDep) -> BlockedAuthorList:
    return BlockedAuthorList(items=blocks.list_blocked_authors(transaction, citizen))


@router.put("/blocked-authors/{author_id}", status_code=204)
def block_author(citizen: CitizenDep, transaction: TransactionDep, author_id: UUID) -> None:
    blocks.block_author(transaction, citizen, author_id)


@router.delete("/blocked-authors/{author_id}", status_code=204)
def unblock_author(citizen: CitizenDep, transaction: TransactionDep, author_id: UUID) -> None:
    blocks.unblock_author(transaction, citizen, author_id)
