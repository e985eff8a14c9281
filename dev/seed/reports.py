"""Sample reports, filed and triaged through the real services at past times."""

from dataclasses import replace
from datetime import timedelta
from itertools import cycle, zip_longest
from pathlib import Path
from uuid import UUID, uuid4

from dev.seed.context import SeedContext
from dev.seed.report_drawings import draw_report_photo
from dev.seed.report_samples import DESCRIPTIONS, STAFF_NOTES, STATUS_PATHS, STREET_NAMES
from tilik.accounts.models import Profile
from tilik.files.photos import write_thumbnail
from tilik.files.processed import ProcessedFile
from tilik.reports.models import Report, ReportCategory
from tilik.reports.photos import add_photo
from tilik.reports.schemas import ReportCreate, ReportUpdate
from tilik.reports.service import change_status, create_report
from tilik.transaction import Transaction

REPORT_INTERVAL = timedelta(hours=41)
STATUS_INTERVAL = timedelta(days=2, hours=5)
UNREAD_PERIOD = timedelta(days=7)
# Index of a sample, newest first -> what other citizens wrote about the same problem.
DUPLICATE_DESCRIPTIONS = {
    0: ("Jalan berlubang dekat pintu pasar", "Lubangnya tidak terlihat saat tergenang"),
    3: ("Selokan mampet, air masuk ke teras rumah",),
}


def seed_reports(context: SeedContext) -> None:
    rows = [[(category, text) for text in texts] for category, texts in DESCRIPTIONS.items()]
    samples = [sample for column in zip_longest(*rows) for sample in column if sample]
    authors = cycle(context.citizens)
    for index, (category, description) in reversed(list(enumerate(samples))):
        age = index * REPORT_INTERVAL + timedelta(hours=5)
        transaction = replace(context.transaction, now=context.now - age)
        village = context.random.choice(context.services.region.villages)
        street = f"Jl. {context.random.choice(STREET_NAMES)} {context.random.randint(1, 90)}"
        body = ReportCreate(
            category=category,
            description=description,
            lat=village.lat,
            lng=village.lng,
            address=f"{street}, {village.name}",
            photo_ids=[uuid4() for _ in range(3 if index % 4 == 0 else 1)],
        )
        report = _file_report(context, transaction, body, next(authors))
        for text in DUPLICATE_DESCRIPTIONS.get(index, ()):
            transaction = replace(transaction, now=transaction.now + timedelta(minutes=95))
            changes = {"id": uuid4(), "photo_ids": [uuid4()], "duplicate_of_id": report.id}
            duplicate = body.model_copy(update=changes | {"description": text})
            _file_report(context, transaction, duplicate, next(authors))
        _triage_report(context, report, age)


def _file_report(
    context: SeedContext, transaction: Transaction, body: ReportCreate, author: Profile
) -> Report:
    for photo_id in body.photo_ids:
        _add_drawn_photo(context, photo_id, body.category, author)
    return create_report(transaction, body, author)


def _add_drawn_photo(
    context: SeedContext, photo_id: UUID, category: ReportCategory, author: Profile
) -> None:
    image = draw_report_photo(category, context.random)
    with context.services.file_storage.create_staging_directory() as directory:
        path = Path(directory, "photo.jpg")
        image.save(path, quality=85)
        file = ProcessedFile(path, write_thumbnail(image, Path(directory)), *image.size)
        add_photo(context.transaction, photo_id, file, author)


def _triage_report(context: SeedContext, report: Report, age: timedelta) -> None:
    path = next(path for path in STATUS_PATHS if age.days >= path.min_age_days)
    for status in path.statuses:
        transaction = replace(context.transaction, now=report.updated_at + STATUS_INTERVAL)
        update = ReportUpdate(status=status, staff_note=STAFF_NOTES[status])
        change_status(transaction, report, update, context.random.choice(context.admins))
        report.unread = context.now - report.updated_at < UNREAD_PERIOD
