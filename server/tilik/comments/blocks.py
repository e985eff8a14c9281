"""A citizen's list of authors whose comments they do not see."""

from uuid import UUID

from sqlmodel import col, delete, select

from tilik.accounts.models import Profile
from tilik.comments.models import AuthorBlock
from tilik.comments.schemas import CommentAuthor
from tilik.errors import ForbiddenError, NotFoundError
from tilik.transaction import Transaction


def list_blocked_authors(transaction: Transaction, citizen: Profile) -> list[CommentAuthor]:
    authors = transaction.session.exec(
        select(Profile)
        .join(AuthorBlock, col(AuthorBlock.author_id) == Profile.id)
        .where(AuthorBlock.profile_id == citizen.id)
        .order_by(Profile.display_name)
    )
    return [CommentAuthor.model_validate(author) for author in authors]


def block_author(transaction: Transaction, citizen: Profile, author_id: UUID) -> None:
    if author_id == citizen.id:
        raise ForbiddenError(f"author_id {author_id} is the caller's own profile")
    # In ID order, so that two citizens who block each other at once do not deadlock.
    profiles = transaction.session.exec(
        select(Profile)
        .where(col(Profile.id).in_([citizen.id, author_id]))
        .order_by(col(Profile.id))
        .with_for_update()
    ).all()
    # Staff write no comments, and the list would reveal their names.
    if len(profiles) < 2 or any(profile.is_staff for profile in profiles):
        raise NotFoundError("author", author_id)
    transaction.session.merge(AuthorBlock(profile_id=citizen.id, author_id=author_id))


def unblock_author(transaction: Transaction, citizen: Profile, author_id: UUID) -> None:
    transaction.session.exec(
        delete(AuthorBlock).where(
            col(AuthorBlock.profile_id) == citizen.id, col(AuthorBlock.author_id) == author_id
        )
    )
