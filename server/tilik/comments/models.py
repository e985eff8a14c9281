from datetime import datetime
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field, SQLModel

from tilik.columns import UtcDateTime, create_id_field, create_reference_field

MAX_BODY_LENGTH = 1000


class Comment(SQLModel, table=True):
    __table_args__ = (
        Index("ix_comment_project_created", "project_id", "created_at"),
        Index("ix_comment_hidden_created", "hidden", "created_at"),
    )

    id: UUID = create_id_field()
    project_id: UUID = create_reference_field("project.id", "CASCADE")
    author_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    body: str = Field(max_length=MAX_BODY_LENGTH)
    hidden: bool = False
    # The flags raised since an admin last reviewed the comment.
    flag_count: int = Field(default=0, index=True)
    created_at: datetime = Field(sa_type=UtcDateTime)


class CommentFlag(SQLModel, table=True):
    """Outlives a review, so that one citizen cannot flag the same comment again."""

    __tablename__ = "comment_flag"

    comment_id: UUID = create_reference_field("comment.id", "CASCADE", primary_key=True)
    profile_id: UUID = create_reference_field("profile.id", "CASCADE", primary_key=True)


class AuthorBlock(SQLModel, table=True):
    """Hides the comments of `author_id` from `profile_id`."""

    __tablename__ = "author_block"

    profile_id: UUID = create_reference_field("profile.id", "CASCADE", primary_key=True)
    author_id: UUID = create_reference_field("profile.id", "CASCADE", primary_key=True)
