"""Create alerts, push devices and the push outbox."""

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

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    create_table(
        "alert",
        define_id(),
        define_reference("recipient_id", "profile.id", "CASCADE"),
        define_required("kind", ENUM),
        define_required("target_id", UUID, index=True),
        define_required("subject", sa.String(150)),
        define_required("read", sa.Boolean),
        define_required("created_at", TIMESTAMP),
        sa.Index("ix_alert_recipient_created", "recipient_id", "created_at"),
        sa.Index("ix_alert_recipient_read", "recipient_id", "read"),
    )
    create_table(
        "device",
        define_id(),
        define_required("push_token", define_exact_string(255), unique=True),
        define_reference("session_token_id", "session_token.id", "CASCADE"),
        define_required("language", ENUM),
    )
    create_table(
        "outbox_message",
        define_id(),
        define_required("device_id", UUID),
        define_required("title", sa.String(150)),
        define_required("body", sa.String(500)),
        define_required("url", sa.String(200)),
        define_required("attempt_count", sa.Integer),
        define_required("due_at", TIMESTAMP, index=True),
        sa.Column("ticket_id", sa.String(100)),
        sa.Column("sent_at", TIMESTAMP),
    )
