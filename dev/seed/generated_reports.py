"""Bulk reports for benchmarks. Their photo rows have no files."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import cache
from itertools import islice
from random import Random
from typing import Any
from uuid import UUID

from sqlalchemy import Connection, insert

from dev.seed.report_samples import DESCRIPTIONS, STAFF_NOTES, STREET_NAMES
from tilik.accounts.models import Profile, Role
from tilik.geo.region import Village
from tilik.reports.models import Report, ReportPhoto, ReportStatus, SearchTerm, StatusChange
from tilik.reports.terms import extract_text_terms
from tilik.services import Services

Row = dict[str, Any]

PERIOD = timedelta(days=5 * 365)
REPORTS_PER_CITIZEN = 10
LINKED_SHARE = 0.05
# Reports in the newest tenth are mostly open, and older ones are mostly closed.
RECENT_SHARE = 0.1
RECENT_STATUS_WEIGHTS = (30, 25, 25, 15, 5)
OLD_STATUS_WEIGHTS = (0.2, 0.5, 2, 87, 10)
SCATTER_DEGREES = 0.005
ENTRY_BATCH_SIZE = 50_000
GROUP_FIELDS = ("category", "lat", "lng", "address", "district", "status", "is_open", "staff_note")
SAMPLES = [(category, text) for category, texts in DESCRIPTIONS.items() for text in texts]
DETAILS = (
    "Mohon segera ditangani.",
    "Sudah dua minggu seperti ini.",
    "Warga sudah memasang tanda seadanya.",
    "Membuat macet setiap pagi.",
    "",
)


def seed_generated_reports(services: Services, count: int, is_searchable: bool = False) -> None:
    """Fill the empty report tables. Building the search index takes most of the time."""
    random, now = Random(count), services.clock.now()
    citizens = [
        Profile(role=Role.CITIZEN, display_name=f"Warga {index}", created_at=now).model_dump()
        for index in range(count // REPORTS_PER_CITIZEN + 1)
    ]
    reports: list[Row] = []
    for index in range(count):
        report = _generate_report(random, services.region.villages, index / count, now)
        report |= {"ticket_number": index + 1, "author_id": citizens[index % len(citizens)]["id"]}
        if reports and random.random() < LINKED_SHARE:
            _link_report(report, random.choice(reports[-20:]))
        reports.append(report)
    linked_counts = Counter(report["duplicate_of_id"] for report in reports)
    for report in reports:
        report["affected_count"] += linked_counts[report["id"]]

    with services.engine.begin() as connection:
        connection.execute(insert(Profile), citizens)
        connection.execute(insert(Report), reports)
        connection.execute(insert(ReportPhoto), [_build_photo(report) for report in reports])
        triaged_reports = [row for row in reports if row["status"] != ReportStatus.SUBMITTED]
        connection.execute(insert(StatusChange), list(map(_build_change, triaged_reports)))
        if is_searchable:
            _insert_search_terms(connection, reports)


def _generate_report(
    random: Random, villages: Sequence[Village], position: float, now: datetime
) -> Row:
    """`position` runs from 0 for the oldest report to 1 for the newest."""
    village = random.choice(villages)
    category, description = random.choice(SAMPLES)
    weights = RECENT_STATUS_WEIGHTS if position > 1 - RECENT_SHARE else OLD_STATUS_WEIGHTS
    [status] = random.choices(list(ReportStatus), weights)
    created_at = now - (1 - position) * PERIOD
    return {
        "id": UUID(int=random.getrandbits(128), version=4),
        "category": category,
        "description": f"{description}. {random.choice(DETAILS)}".strip(),
        "lat": random.gauss(village.lat, SCATTER_DEGREES),
        "lng": random.gauss(village.lng, SCATTER_DEGREES),
        "address": f"Jl. {random.choice(STREET_NAMES)} {random.randint(1, 90)}, {village.name}",
        "district": village.district,
        "status": status,
        "is_open": status.is_open,
        "staff_note": STAFF_NOTES.get(status),
        "duplicate_of_id": None,
        "affected_count": 1,
        "unread": False,
        "recorded_at": created_at,
        "created_at": created_at,
        "updated_at": created_at,
    }


def _link_report(report: Row, target: Row) -> None:
    report |= {name: target[name] for name in GROUP_FIELDS}
    report |= {"duplicate_of_id": target["duplicate_of_id"] or target["id"], "affected_count": 0}


def _build_photo(report: Row) -> Row:
    return {
        "id": report["id"],
        "uploader_id": report["author_id"],
        "report_id": report["id"],
        "file_key": f"reports/generated/{report['ticket_number']}.jpg",
        "created_at": report["created_at"],
    }


def _build_change(report: Row) -> Row:
    return {
        "report_id": report["id"],
        "status": report["status"],
        "note": report["staff_note"],
        "created_at": report["updated_at"],
    }


def _insert_search_terms(connection: Connection, reports: list[Row]) -> None:
    tickets_by_id = {report["id"]: report["ticket_number"] for report in reports}
    extract_word_terms = cache(extract_text_terms)
    tickets_by_term = defaultdict[str, list[int]](list)
    for report in reports:
        primary_ticket = tickets_by_id[report["duplicate_of_id"] or report["id"]]
        for (
            word
        ) in f"{report['ticket_number']} {report['description']} {report['address']}".split():
            for term in extract_word_terms(word):
                tickets_by_term[term].append(primary_ticket)
    # Bound parameters are several times slower for millions of rows. A term is alphanumeric.
    entries = (
        f"('{term}',{ticket})"
        for term in sorted(tickets_by_term)
        for ticket in sorted(set(tickets_by_term[term]))
    )
    while values := ",".join(islice(entries, ENTRY_BATCH_SIZE)):
        connection.exec_driver_sql(f"INSERT INTO {SearchTerm.__tablename__} VALUES {values}")
