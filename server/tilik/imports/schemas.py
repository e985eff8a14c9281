import datetime as dt
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tilik.imports.fields import ImportField
from tilik.imports.parsing.dates import DateOrder
from tilik.imports.reading.files import MAX_ROW_COUNT
from tilik.imports.reading.rows import SkipReason
from tilik.labels import Language
from tilik.projects.models import ProjectCategory
from tilik.projects.schemas import Note, SupervisorIds
from tilik.schemas import CalendarDate, DecimalNumber, RequestModel, ResponseModel


class ImportOptions(RequestModel):
    """The admin's choices, sent as JSON in the `options` part beside the file."""

    language: Language = Field(default="en", description="Of the row messages.")
    sheet_name: str | None = Field(default=None, description="Defaults to the best match.")
    column_fields: dict[int, ImportField | None] = Field(
        default={}, description="Corrections by column index; null ignores the column."
    )
    defaults: dict[ImportField, Note] = Field(
        default={}, description="One cell text for all rows, for a field with no column."
    )
    date_order: DateOrder | None = Field(default=None, description="Of dates such as 02/03/2026.")
    as_of_date: CalendarDate | None = Field(default=None, description="Defaults to today.")
    completion_dates: dict[int, CalendarDate] = Field(
        default={}, description="By row number, for 100% rows whose end date has passed."
    )
    change_reason: Annotated[str, Field(max_length=500)] | None = None
    digest: str | None = Field(
        default=None, description="From the preview. Confirming a different outcome is a 409."
    )


class RowAction(StrEnum):
    CREATE = "create"
    UPDATE = "update"
    UNCHANGED = "unchanged"
    REFUSE = "refuse"


class ImportColumn(ResponseModel):
    index: int
    letter: str
    header: str
    sample: str
    field: ImportField | None
    ambiguous_field: ImportField | None = Field(description="Other columns match it equally.")
    multiplier: int = Field(description="The money unit that the header or a title states.")


class ImportValues(ResponseModel):
    name: str | None = None
    description: str | None = None
    category: ProjectCategory | None = None
    contractor: str | None = None
    contract_number: str | None = None
    budget_year: int | None = None
    funding_source: str | None = None
    budget_ceiling: int | None = None
    contract_value: int | None = None
    disbursed: int | None = None
    start_date: dt.date | None = None
    end_date: dt.date | None = None
    actual_pct: DecimalNumber | None = None
    physical_note: str | None = None
    address: str | None = None
    lat: float | None = None
    lng: float | None = None


class RowProblem(ResponseModel):
    field: str
    code: str
    cell: str | None = Field(description="A reference such as E7.")
    message: str = Field(description="A sentence for the admin, in `language`.")


class ImportRow(ResponseModel):
    row_number: int
    action: RowAction
    project_id: UUID | None = Field(description="The existing project that the row matches.")
    values: ImportValues
    changed_fields: list[ImportField]
    old_values: ImportValues | None = Field(description="Set for each of `changed_fields`.")
    completion_date: dt.date | None = Field(description="Set when the admin may choose it.")
    errors: list[RowProblem]
    warnings: list[RowProblem]


class ImportSkippedRow(ResponseModel):
    row_number: int
    reason: SkipReason
    text: str


class ImportPreview(ResponseModel):
    options: ImportOptions = Field(description="With the sheet and as-of date that were used.")
    sheet_names: list[str]
    title_budget_year: int | None
    has_month_first_dates: bool
    needs_change_reason: bool
    digest: str
    columns: list[ImportColumn]
    items: list[ImportRow]
    skipped_rows: list[ImportSkippedRow]


class ImportResult(ResponseModel):
    created_ids: list[UUID]
    updated_ids: list[UUID]
    unchanged_count: int
    refused_count: int


class BulkPublish(RequestModel):
    project_ids: Annotated[list[UUID], Field(max_length=MAX_ROW_COUNT)]


class BulkAssign(BulkPublish):
    supervisor_ids: SupervisorIds = Field(description="Added to each project's supervisors.")


class BulkResult(ResponseModel):
    project_count: int = Field(description="Projects that no longer exist are not counted.")
