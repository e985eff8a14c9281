"""Reading, posting and deleting comments."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID, uuid4

from sqlmodel import col, false, select

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.comments.models import AuthorBlock, Comment, CommentFlag
from tilik.comments.schemas import CommentAuthor, CommentCreate, CommentPage, CommentPublic
from tilik.errors import ForbiddenError, IdConflictError, NotFoundError
from tilik.pagination import PageRequest, fetch_page
from tilik.projects.access import get_visible_project, lock_project
from tilik.projects.models import Project
from tilik.rate_limits.service import RateLimit, consume_rate_limit
from tilik.transaction import Transaction

COMMENT_RATE_LIMIT = RateLimit("comment", max_count=5, window=timedelta(hours=1))


def list_comments(
    transaction: Transaction, project_id: UUID, viewer: Profile | None, page: PageRequest
) -> CommentPage:
    get_visible_project(transaction, project_id, viewer)
    statement = select(Comment).where(Comment.project_id == project_id)
    if not (viewer and viewer.is_admin):
        statement = statement.where(col(Comment.hidden) == false())
    if viewer:
        block = select(AuthorBlock).where(
            AuthorBlock.profile_id == viewer.id, AuthorBlock.author_id == Comment.author_id
        )
        statement = statement.where(~block.exists())
    comments, next_cursor = fetch_page(transaction.session, statement, page)
    return CommentPage(
        items=present_comments(transaction, comments, viewer), next_cursor=next_cursor
    )


def create_comment(
    transaction: Transaction, project_id: UUID, author: Profile, values: CommentCreate
) -> Comment:
    lock_profile(transaction, author.id)
    lock_project(transaction, project_id, author)
    if values.id and (existing := transaction.session.get(Comment, values.id)):
        if (existing.author_id, existing.project_id) != (author.id, project_id):
            raise IdConflictError(values.id)
        return existing
    consume_rate_limit(transaction, COMMENT_RATE_LIMIT, author.id)
    comment = Comment(
        id=values.id or uuid4(),
        project_id=project_id,
        author_id=author.id,
        body=values.body,
        created_at=transaction.now,
    )
    transaction.session.add(comment)
    return comment


def delete_comment(transaction: Transaction, comment_id: UUID, profile: Profile) -> None:
    comment = lock_comment(transaction, comment_id, profile)
    if comment.author_id != profile.id:
        raise ForbiddenError(f"profile {profile.id} is not the author of comment {comment_id}")
    transaction.session.delete(comment)


def lock_comment(transaction: Transaction, comment_id: UUID, viewer: Profile) -> Comment:
    """Return the comment under its row lock. One that `viewer` may not see is a 404."""
    comment = transaction.session.get(Comment, comment_id, with_for_update=True)
    if comment is None or (comment.hidden and not viewer.is_admin):
        raise NotFoundError("comment", comment_id)
    if not (viewer.is_staff or transaction.session.get_one(Project, comment.project_id).published):
        raise NotFoundError("comment", comment_id)
    return comment


def load_authors(
    transaction: Transaction, comments: Sequence[Comment]
) -> dict[UUID | None, CommentAuthor]:
    author_ids = {comment.author_id for comment in comments} - {None}
    profiles = transaction.session.exec(select(Profile).where(col(Profile.id).in_(author_ids)))
    return {profile.id: CommentAuthor.model_validate(profile) for profile in profiles}


def present_comments(
    transaction: Transaction, comments: Sequence[Comment], viewer: Profile | None
) -> list[CommentPublic]:
    authors = load_authors(transaction, comments)
    flagged_ids: set[UUID] = set()
    if viewer:
        statement = select(CommentFlag.comment_id).where(
            CommentFlag.profile_id == viewer.id,
            col(CommentFlag.comment_id).in_([comment.id for comment in comments]),
        )
        flagged_ids.update(transaction.session.exec(statement))
    return [
        CommentPublic(
            **comment.model_dump(),
            author=authors.get(comment.author_id),
            flagged_by_viewer=comment.id in flagged_ids,
        )
        for comment in comments
    ]
