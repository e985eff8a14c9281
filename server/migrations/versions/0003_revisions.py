"""Create the cache revision counters and the daily job's state."""

import sqlalchemy as sa
from alembic import op

from tilik.migration_helpers import (
    UUID,
    create_table,
    define_required,
)

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    catalog_revision = create_table(
        "catalog_revision",
        sa.Column("id", sa.Integer, primary_key=True),
        define_required("revision", sa.BigInteger),
        define_required("reload_revision", sa.BigInteger),
    )
    op.bulk_insert(catalog_revision, [{"id": 1, "revision": 0, "reload_revision": 0}])
    create_table(
        "project_revision",
        sa.Column("project_id", UUID, primary_key=True),
        define_required("revision", sa.BigInteger, index=True),
    )
    daily_run = create_table(
        "daily_run",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("finished_date", sa.Date),
    )
    op.bulk_insert(daily_run, [{"id": 1}])
