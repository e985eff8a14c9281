"""Create social identities, comments and follows."""

import sqlalchemy as sa

from tilik.migration_helpers import (
    ENUM,
    TIMESTAMP,
    create_table,
    define_exact_string,
    define_id,
    define_reference,
    define_required,
)

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    create_table(
        "social_identity",
        define_required("provider", ENUM, primary_key=True),
        define_required("subject", define_exact_string(255), primary_key=True),
        define_reference("profile_id", "profile.id", "CASCADE"),
        sa.Column("refresh_token", sa.Text),
    )
    create_table(
        "pending_revocation",
        define_id(),
        define_required("provider", ENUM),
        define_required("refresh_token", sa.Text),
        define_required("created_at", TIMESTAMP),
    )
    create_table(
        "comment",
        define_id(),
        define_reference("project_id", "project.id", "CASCADE"),
        define_reference("author_id", "profile.id", "SET NULL"),
        define_required("body", sa.String(1000)),
        define_required("hidden", sa.Boolean),
        define_required("flag_count", sa.Integer, index=True),
        define_required("created_at", TIMESTAMP),
        sa.Index("ix_comment_project_created", "project_id", "created_at"),
        sa.Index("ix_comment_hidden_created", "hidden", "created_at"),
    )
    create_table(
        "comment_flag",
        define_reference("comment_id", "comment.id", "CASCADE", primary_key=True),
        define_reference("profile_id", "profile.id", "CASCADE", primary_key=True),
    )
    create_table(
        "author_block",
        define_reference("profile_id", "profile.id", "CASCADE", primary_key=True),
        define_reference("author_id", "profile.id", "CASCADE", primary_key=True),
    )
    create_table(
        "follow",
        define_reference("profile_id", "profile.id", "CASCADE", primary_key=True),
        define_reference("project_id", "project.id", "CASCADE", primary_key=True),
    )
