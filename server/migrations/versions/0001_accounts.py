"""Create profiles, session tokens and rate limit events."""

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

revision = "0001"
down_revision = None


def upgrade() -> None:
    create_table(
        "profile",
        define_id(),
        define_required("role", ENUM, index=True),
        define_required("display_name", sa.String(100)),
        sa.Column("avatar_url", sa.String(2000)),
        sa.Column("email", define_exact_string(254), unique=True),
        sa.Column("password_hash", sa.String(255)),
        define_required("must_change_password", sa.Boolean),
        define_required("active", sa.Boolean),
        define_required("created_at", TIMESTAMP),
    )
    create_table(
        "session_token",
        define_id(),
        define_required("token_hash", define_exact_string(64), unique=True),
        define_reference("profile_id", "profile.id", "CASCADE"),
        define_required("expires_at", TIMESTAMP, index=True),
    )
    create_table(
        "rate_limit_event",
        sa.Column("id", sa.Integer, primary_key=True),
        define_required("key_hash", sa.String(64)),
        define_required("created_at", TIMESTAMP, index=True),
        sa.Index("ix_rate_limit_event_key", "key_hash", "created_at"),
    )
