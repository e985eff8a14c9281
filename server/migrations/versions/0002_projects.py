"""Create projects with their schedules, updates, assignments and history."""

import sqlalchemy as sa

from tilik.migration_helpers import (
    ENUM,
    PERCENT,
    TIMESTAMP,
    UUID,
    create_table,
    define_id,
    define_reference,
    define_required,
)

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    create_table(
        "project",
        define_id(),
        define_required("name", sa.String(150)),
        sa.Column("description", sa.Text),
        define_required("category", ENUM),
        define_required("contractor", sa.String(200)),
        sa.Column("contract_number", sa.String(100)),
        sa.Column("funding_source", sa.String(100)),
        sa.Column("budget_year", sa.Integer),
        define_required("lat", sa.Double),
        define_required("lng", sa.Double),
        define_required("address", sa.String(300)),
        sa.Column("district", sa.String(100)),
        define_required("start_date", sa.Date),
        define_required("end_date", sa.Date),
        define_required("budget_ceiling", sa.BigInteger),
        define_required("contract_value", sa.BigInteger),
        define_required("disbursed", sa.BigInteger),
        define_required("actual_pct", PERCENT),
        sa.Column("last_update_date", sa.Date),
        define_required("physical_note", sa.Text),
        define_required("problem_flag", sa.Boolean),
        sa.Column("problem_note", sa.Text),
        define_required("status", ENUM),
        sa.Column("completed_on_target", sa.Boolean),
        sa.Column("cover_path", sa.String(200)),
        define_required("published", sa.Boolean),
        define_required("ever_published", sa.Boolean),
        define_required("version", sa.Integer),
        define_reference("created_by", "profile.id", "SET NULL"),
        define_required("created_at", TIMESTAMP),
        define_required("updated_at", TIMESTAMP),
    )
    create_table(
        "schedule_point",
        define_id(),
        define_reference("project_id", "project.id", "CASCADE"),
        define_required("date", sa.Date),
        define_required("planned_pct", PERCENT),
        sa.Index("ix_schedule_point_project", "project_id", "date", "planned_pct"),
    )
    create_table(
        "progress_update",
        define_id(),
        define_reference("project_id", "project.id", "CASCADE"),
        define_reference("author_id", "profile.id", "SET NULL"),
        define_required("date", sa.Date),
        define_required("actual_pct", PERCENT),
        define_required("note", sa.Text),
        define_required("recorded_at", TIMESTAMP),
        define_required("sequence_number", sa.Integer),
        define_required("created_at", TIMESTAMP),
    )
    create_table(
        "assignment",
        define_reference("project_id", "project.id", "CASCADE", primary_key=True),
        define_reference("supervisor_id", "profile.id", "CASCADE", primary_key=True),
    )
    create_table(
        "project_change",
        define_id(),
        define_required("project_id", UUID, index=True),
        define_required("project_name", sa.String(150)),
        define_required("kind", ENUM),
        sa.Column("old_value", sa.JSON),
        sa.Column("new_value", sa.JSON),
        sa.Column("reason", sa.String(500)),
        define_reference("author_id", "profile.id", "SET NULL"),
        define_required("created_at", TIMESTAMP, index=True),
    )
