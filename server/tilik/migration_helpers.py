"""Shorthand for migrations. Released migrations depend on it, so its output must not change."""

from typing import Any

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

UUID = sa.CHAR(32)
TIMESTAMP = mysql.DATETIME(fsp=6)
ENUM = sa.String(32)
PERCENT = sa.Numeric(5, 2)


def create_table(name: str, *items: sa.schema.SchemaItem) -> sa.Table:
    return op.create_table(
        name,
        *items,
        mysql_engine="InnoDB",
        mysql_charset="utf8mb4",
        mysql_collate="utf8mb4_unicode_520_ci",
    )


def define_id() -> sa.Column[str]:
    return sa.Column("id", UUID, primary_key=True)


def define_required(name: str, column_type: Any, **options: Any) -> sa.Column[Any]:
    return sa.Column(name, column_type, nullable=False, **options)


def define_reference(name: str, target: str, ondelete: str, **options: Any) -> sa.Column[str]:
    foreign_key = sa.ForeignKey(target, ondelete=ondelete)
    return sa.Column(name, UUID, foreign_key, nullable=ondelete == "SET NULL", **options)


def define_exact_string(length: int) -> mysql.VARCHAR:
    return mysql.VARCHAR(length, collation="utf8mb4_bin")
