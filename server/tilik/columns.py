"""Column types and fields for the cases in which MySQL's defaults lose data."""

from datetime import UTC, datetime
from enum import StrEnum
from typing import Any, Literal
from uuid import uuid4

import sqlalchemy as sa
from sqlalchemy.dialects import mysql
from sqlmodel import Field

# CHAR(32) on MySQL and MariaDB alike; MariaDB's native type refuses some valid UUIDs.
UUID_TYPE = sa.Uuid(native_uuid=False)
PERCENT_TYPE = sa.Numeric(5, 2)


class UtcDateTime(sa.TypeDecorator[datetime]):
    """An aware datetime, stored in UTC with microseconds."""

    impl = mysql.DATETIME(fsp=6)
    cache_ok = True

    def process_bind_param(self, value: datetime | None, dialect: sa.Dialect) -> datetime | None:
        return value and value.astimezone(UTC).replace(tzinfo=None)

    def process_result_value(self, value: datetime | None, dialect: sa.Dialect) -> datetime | None:
        return value and value.replace(tzinfo=UTC)


def create_enum_type(enum_class: type[StrEnum]) -> sa.Enum:
    """Store the enum's values as VARCHAR(32), so that a new member needs no migration."""
    return sa.Enum(
        enum_class,
        native_enum=False,
        length=32,
        values_callable=lambda members: [member.value for member in members],
    )


def create_exact_string_type(length: int) -> sa.String:
    """Compare byte for byte, where the default collation ignores case and accents."""
    return sa.String(length).with_variant(mysql.VARCHAR(length, collation="utf8mb4_bin"), "mysql")


def create_id_field() -> Any:
    return Field(default_factory=uuid4, primary_key=True, sa_type=UUID_TYPE)


def create_reference_field(
    target: str, ondelete: Literal["CASCADE", "SET NULL"], primary_key: bool = False
) -> Any:
    """Declare a foreign key to the UUID column `target`. InnoDB indexes it."""
    return Field(
        default=None,
        foreign_key=target,
        ondelete=ondelete,
        primary_key=primary_key,
        sa_type=UUID_TYPE,
    )
