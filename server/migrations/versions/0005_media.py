"""Create media and cameras."""

import sqlalchemy as sa

from tilik.migration_helpers import (
    ENUM,
    TIMESTAMP,
    create_table,
    define_id,
    define_reference,
    define_required,
)

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    create_table(
        "media",
        define_id(),
        define_reference("project_id", "project.id", "CASCADE"),
        define_reference("update_id", "progress_update.id", "SET NULL"),
        define_reference("uploader_id", "profile.id", "SET NULL"),
        define_required("kind", ENUM),
        define_required("source", ENUM),
        define_required("file_key", sa.String(100), index=True),
        sa.Column("caption", sa.String(200)),
        define_required("width", sa.Integer),
        define_required("height", sa.Integer),
        sa.Column("duration_seconds", sa.Double),
        define_required("taken_at", TIMESTAMP),
        define_required("created_at", TIMESTAMP),
        sa.Index("ix_media_project_taken", "project_id", "taken_at"),
    )
    create_table(
        "camera",
        define_id(),
        define_reference("project_id", "project.id", "CASCADE"),
        define_required("name", sa.String(100)),
        define_required("stream_url", sa.String(1000)),
        define_required("active", sa.Boolean),
        define_reference("created_by", "profile.id", "SET NULL"),
        define_required("created_at", TIMESTAMP),
    )
