"""The reports workbook. It names no citizen, since a workbook is easily passed on."""

from collections.abc import Iterator

from sqlalchemy import Select, select
from sqlalchemy.orm import aliased
from sqlmodel import col

from tilik.exports.workbook import DATE_TIME, GENERAL, CellValue, SheetColumn, write_workbook
from tilik.labels import (
    CATEGORY_LABELS,
    FIELD_LABELS,
    REPORT_STATUS_LABELS,
    Language,
    Text,
    describe_as_of,
)
from tilik.reports.models import Report
from tilik.transaction import Transaction

SHEET_NAME = Text("Reports", "Aduan")
TITLE = Text("Citizen reports", "Rekapitulasi Aduan Warga")
TICKET = '"#"0000'
# Header, column width, number format.
COLUMNS = (
    (Text("Ticket", "No. Tiket"), 9, TICKET),
    (Text("Received", "Diterima"), 17, DATE_TIME),
    (FIELD_LABELS["category"], 12, GENERAL),
    (Text("Description", "Uraian"), 50, GENERAL),
    (FIELD_LABELS["address"], 28, GENERAL),
    (FIELD_LABELS["district"], 18, GENERAL),
    (FIELD_LABELS["lat"], 11, GENERAL),
    (FIELD_LABELS["lng"], 11, GENERAL),
    (Text("Status", "Status"), 15, GENERAL),
    (Text("Staff note", "Tanggapan"), 36, GENERAL),
    (Text("Updated", "Diperbarui"), 17, DATE_TIME),
    (Text("Citizens affected", "Warga Terdampak"), 11, GENERAL),
    (Text("Linked to", "Digabung ke"), 10, TICKET),
)
FETCH_SIZE = 1000


def write_reports(transaction: Transaction, publisher_name: str, language: Language) -> bytes:
    return write_workbook(
        SHEET_NAME.translate(language),
        [TITLE.translate(language), publisher_name, describe_as_of(transaction.today, language)],
        [
            SheetColumn(header.translate(language), width, number_format)
            for header, width, number_format in COLUMNS
        ],
        _stream_rows(transaction, language),
    )


def _stream_rows(transaction: Transaction, language: Language) -> Iterator[list[CellValue]]:
    primary = aliased(Report)
    statement: Select[Report, int] = (
        select(Report, col(primary.ticket_number).label("primary_ticket_number"))
        .outerjoin(primary, col(primary.id) == Report.duplicate_of_id)
        .order_by(col(Report.ticket_number).desc())
        .execution_options(yield_per=FETCH_SIZE)
    )
    time_zone = transaction.services.region.time_zone
    for report in transaction.session.connection().execute(statement):
        yield [
            report.ticket_number,
            report.created_at.astimezone(time_zone),
            CATEGORY_LABELS[report.category].translate(language),
            report.description,
            report.address,
            report.district,
            report.lat,
            report.lng,
            REPORT_STATUS_LABELS[report.status].translate(language),
            report.staff_note,
            report.updated_at.astimezone(time_zone),
            report.affected_count or None,
            report.primary_ticket_number,
        ]
