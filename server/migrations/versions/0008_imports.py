"""Create the row whose lock serializes import confirmations."""

import sqlalchemy as sa
from alembic import op

from tilik.migration_helpers import create_table

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    import_lock = create_table("import_lock", sa.Column("id", sa.Integer, primary_key=True))
    op.bulk_insert(import_lock, [{"id": 1}])
