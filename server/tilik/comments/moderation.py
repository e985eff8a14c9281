"""Citizens flag comments, and admins hide or restore them."""

from datetime import timedelta
from uuid import UUID

from sqlmodel import col, select, true

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.comments.models import Comment, CommentFlag
from tilik.comments.schemas import ModeratedComment, ModeratedCommentPage, ModerationState
from tilik.comments.service import load_authors, lock_comment
from tilik.errors import ForbiddenError
from tilik.pagination import PageRequest, fetch_page
from tilik.projects.models import Project
from tilik.rate_limits.service import RateLimit, consume_rate_limit
from tilik.transaction import Transaction

# Keeps one account from flooding the admins' list.
FLAG_RATE_LIMIT = RateLimit("comment_flag", max_count=30, window=timedelta(hours=1))


def flag_comment(transaction: Transaction, comment_id: UUID, citizen: Profile) -> None:
    lock_profile(transaction, citizen.id)
    comment = lock_comment(transaction, comment_id, citizen)
    if comment.author_id == citizen.id:
        raise ForbiddenError(f"profile {citizen.id} is the author of comment {comment_id}")
    if transaction.session.get(CommentFlag, (comment_id, citizen.id)):
        return
    consume_rate_limit(transaction, FLAG_RATE_LIMIT, citizen.id)
    transaction.session.add(CommentFlag(comment_id=comment_id, profile_id=citizen.id))
    comment.flag_count += 1


def review_comment(
    transaction: Transaction, comment_id: UUID, admin: Profile, hidden: bool
) -> Comment:
    comment = lock_comment(transaction, comment_id, admin)
    comment.hidden = hidden
    comment.flag_count = 0
    return comment


def list_moderated_comments(
    transaction: Transaction, state: ModerationState, page: PageRequest
) -> ModeratedCommentPage:
    condition = {
        ModerationState.FLAGGED: col(Comment.flag_count) > 0,
        ModerationState.HIDDEN: col(Comment.hidden) == true(),
    }[state]
    comments, next_cursor = fetch_page(transaction.session, select(Comment).where(condition), page)
    authors = load_authors(transaction, comments)
    names_statement = select(Project.id, Project.name).where(
        col(Project.id).in_({comment.project_id for comment in comments})
    )
    project_names = dict(transaction.session.exec(names_statement).all())
    items = [
        ModeratedComment(
            **comment.model_dump(),
            author=authors.get(comment.author_id),
            project_name=project_names[comment.project_id],
        )
        for comment in comments
        # The project can be deleted between the two queries.
        if comment.project_id in project_names
    ]
    return ModeratedCommentPage(items=items, next_cursor=next_cursor)
