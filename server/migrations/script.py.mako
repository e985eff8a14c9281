"""${message}"""

import sqlalchemy as sa
from alembic import op
${imports if imports else ""}
revision = ${repr(up_revision)}
down_revision = ${repr(down_revision)}


def upgrade() -> None:
    # Create tables with tilik.migration_helpers.create_table, which sets the character set.
    ${upgrades if upgrades else "pass"}
