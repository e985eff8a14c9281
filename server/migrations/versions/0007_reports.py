"""Create reports, their photos, their timeline and their search index."""

import sqlalchemy as sa

from tilik.migration_helpers import (
    ENUM,
    TIMESTAMP,
    UUID,
    create_table,
    define_exact_string,
    define_id,
    define_reference,
    define_required,
)

revision = "0007"
down_revision = "0006"

FILTER_COLUMNS = ("status", "is_open", "category", "district", "affected_count")


def define_triage_index(first_column: str) -> sa.Index:
    other_columns = [column for column in FILTER_COLUMNS if column != first_column]
    return sa.Index(f"ix_report_{first_column}", first_column, "ticket_number", *other_columns)


def upgrade() -> None:
    create_table(
        "report",
        sa.Column("ticket_number", sa.Integer, primary_key=True),
        define_required("id", UUID, unique=True),
        define_reference("author_id", "profile.id", "SET NULL"),
        define_required("category", ENUM),
        define_required("description", sa.String(2000)),
        define_required("lat", sa.Double),
        define_required("lng", sa.Double),
        sa.Column("address", sa.String(300)),
        define_required("district", sa.String(100)),
        define_required("status", ENUM),
        define_required("is_open", sa.Boolean),
        sa.Column("staff_note", sa.String(1000)),
        define_reference("duplicate_of_id", "report.id", "SET NULL"),
        define_required("affected_count", sa.Integer),
        define_required("unread", sa.Boolean),
        define_required("recorded_at", TIMESTAMP),
        define_required("created_at", TIMESTAMP),
        define_required("updated_at", TIMESTAMP),
        *map(define_triage_index, FILTER_COLUMNS),
        sa.Index("ix_report_nearby", "is_open", "category", "lat", "lng"),
    )
    create_table(
        "report_photo",
        define_id(),
        define_reference("uploader_id", "profile.id", "SET NULL"),
        sa.Column("report_id", UUID, sa.ForeignKey("report.id", ondelete="CASCADE")),
        define_required("position", sa.Integer),
        define_required("file_key", sa.String(100), index=True),
        define_required("created_at", TIMESTAMP),
        sa.Index("ix_report_photo_report", "report_id", "created_at"),
    )
    create_table(
        "report_status_change",
        sa.Column("id", sa.Integer, primary_key=True),
        define_reference("report_id", "report.id", "CASCADE"),
        define_reference("author_id", "profile.id", "SET NULL"),
        define_required("status", ENUM),
        sa.Column("note", sa.String(1000)),
        define_required("created_at", TIMESTAMP),
    )
    create_table(
        "report_search_term",
        sa.Column("term", define_exact_string(12), primary_key=True),
        sa.Column("ticket_number", sa.Integer, primary_key=True),
    )
