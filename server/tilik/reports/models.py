from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Double, Index
from sqlmodel import Field, SQLModel

from tilik.columns import (
    UUID_TYPE,
    UtcDateTime,
    create_enum_type,
    create_exact_string_type,
    create_id_field,
    create_reference_field,
)

MAX_DESCRIPTION_LENGTH = 2000
MAX_ADDRESS_LENGTH = 300
MAX_NOTE_LENGTH = 1000
MAX_TERM_LENGTH = 12


class ReportCategory(StrEnum):
    ROAD = "road"
    BRIDGE = "bridge"
    FLOOD = "flood"
    DRAINAGE = "drainage"
    STREETLIGHT = "streetlight"
    OTHER = "other"


class ReportStatus(StrEnum):
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review"
    IN_PROGRESS = "in_progress"
    RESOLVED = "resolved"
    REJECTED = "rejected"

    @property
    def is_open(self) -> bool:
        return self not in (ReportStatus.RESOLVED, ReportStatus.REJECTED)


def _define_triage_index(first_column: str) -> Index:
    """Order by ticket within `first_column` and cover every filter, so that no row is read."""
    filter_columns = ["status", "is_open", "category", "district", "affected_count"]
    filter_columns.remove(first_column)
    return Index(f"ix_report_{first_column}", first_column, "ticket_number", *filter_columns)


class Report(SQLModel, table=True):
    """A citizen's report. A primary report and those linked to it form a group."""

    __table_args__ = (
        _define_triage_index("status"),
        _define_triage_index("is_open"),
        _define_triage_index("category"),
        _define_triage_index("district"),
        _define_triage_index("affected_count"),
        Index("ix_report_nearby", "is_open", "category", "lat", "lng"),
    )

    # The clustered key: it rises with age, which is the order that every list reads.
    ticket_number: int = Field(default=None, primary_key=True)
    id: UUID = Field(default_factory=uuid4, sa_type=UUID_TYPE, unique=True)
    author_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    category: ReportCategory = Field(sa_type=create_enum_type(ReportCategory))
    description: str = Field(max_length=MAX_DESCRIPTION_LENGTH)
    lat: float = Field(sa_type=Double)
    lng: float = Field(sa_type=Double)
    address: str | None = Field(default=None, max_length=MAX_ADDRESS_LENGTH)
    district: str = Field(max_length=100)
    status: ReportStatus = Field(
        default=ReportStatus.SUBMITTED, sa_type=create_enum_type(ReportStatus)
    )
    # Mirrors `status.is_open`, so that the open statuses form one ordered index range.
    is_open: bool = True
    staff_note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    # Always a primary report: links do not form chains.
    duplicate_of_id: UUID | None = create_reference_field("report.id", "SET NULL")
    # The group's citizen count on its primary report, and 0 on a linked report.
    affected_count: int = 1
    # The author has not seen the latest status change.
    unread: bool = False
    recorded_at: datetime = Field(sa_type=UtcDateTime)
    created_at: datetime = Field(sa_type=UtcDateTime)
    updated_at: datetime = Field(sa_type=UtcDateTime)


class ReportPhoto(SQLModel, table=True):
    __tablename__ = "report_photo"
    __table_args__ = (Index("ix_report_photo_report", "report_id", "created_at"),)

    id: UUID = create_id_field()
    uploader_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    # Null until a report attaches the photo.
    report_id: UUID | None = create_reference_field("report.id", "CASCADE")
    position: int = 0
    file_key: str = Field(max_length=100, index=True)
    created_at: datetime = Field(sa_type=UtcDateTime)


class StatusChange(SQLModel, table=True):
    __tablename__ = "report_status_change"

    id: int | None = Field(default=None, primary_key=True)
    report_id: UUID = create_reference_field("report.id", "CASCADE")
    author_id: UUID | None = create_reference_field("profile.id", "SET NULL")
    status: ReportStatus = Field(sa_type=create_enum_type(ReportStatus))
    note: str | None = Field(default=None, max_length=MAX_NOTE_LENGTH)
    created_at: datetime = Field(sa_type=UtcDateTime)


class SearchTerm(SQLModel, table=True):
    """An entry of the inverted index that `search.py` maintains."""

    __tablename__ = "report_search_term"

    term: str = Field(sa_type=create_exact_string_type(MAX_TERM_LENGTH), primary_key=True)
    # A group's primary report. A foreign key would add a second index of the same size.
    ticket_number: int = Field(primary_key=True)
