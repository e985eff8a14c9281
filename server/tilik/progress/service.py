from tilik.accounts.models import Profile
from tilik.errors import IdConflictError, InvalidFieldError
from tilik.progress.schemas import ProgressUpdateCreate, ProgressUpdatePublic
from tilik.projects.access import check_can_record
from tilik.projects.models import ProgressUpdate, Project
from tilik.projects.rules import COMPLETE_PCT, Schedule, calculate_planned_pct
from tilik.projects.status import refresh_status
from tilik.transaction import Transaction

MIN_DECREASE_NOTE_LENGTH = 20


def record_progress(
    transaction: Transaction, project: Project, body: ProgressUpdateCreate, author: Profile
) -> ProgressUpdate:
    """Add an update to the locked `project`, or return the one stored under `body.id`."""
    # A repeat is acknowledged even when its author has since been unassigned.
    if stored_update := transaction.session.get(ProgressUpdate, body.id):
        if (stored_update.author_id, stored_update.project_id) != (author.id, project.id):
            raise IdConflictError(body.id)
        return stored_update
    check_can_record(project, author)
    update = add_update(transaction, project, body, author)
    refresh_status(transaction, project)
    return update


def add_update(
    transaction: Transaction, project: Project, body: ProgressUpdateCreate, author: Profile
) -> ProgressUpdate:
    """Validate and append an update. Call `refresh_status` afterwards."""
    update = validate_update(transaction, project, body)
    update.author_id = author.id
    if all(other.sort_key < update.sort_key for other in project.updates):
        project.actual_pct = update.actual_pct
        project.last_update_date = update.date
        project.physical_note = update.note or project.physical_note
    project.updates.append(update)
    project.updated_at = transaction.now
    return update


def validate_update(
    transaction: Transaction, project: Project, body: ProgressUpdateCreate
) -> ProgressUpdate:
    """Raise the field error of `body`, or return it as an unsaved update. It writes nothing."""
    update = ProgressUpdate(
        id=body.id,
        project_id=project.id,
        date=body.date or transaction.today,
        actual_pct=body.actual_pct,
        note=body.note,
        recorded_at=transaction.cap_timestamp(body.recorded_at),
        sequence_number=len(project.updates) + 1,
        created_at=transaction.now,
    )
    if update.date > transaction.today:
        message = f"date ({update.date}) is after today ({transaction.today})"
        raise InvalidFieldError("date", "date_in_future", message)
    earlier_updates = [other for other in project.updates if other.sort_key < update.sort_key]
    if earlier_updates:
        _check_follows(max(earlier_updates, key=lambda other: other.sort_key), update)
    return update


def present_update(
    update: ProgressUpdate, schedule: Schedule, author_name: str | None
) -> ProgressUpdatePublic:
    return ProgressUpdatePublic(
        **update.model_dump(),
        planned_pct=calculate_planned_pct(schedule, update.date),
        author_name=author_name,
    )


def _check_follows(previous: ProgressUpdate, update: ProgressUpdate) -> None:
    if update.actual_pct < previous.actual_pct and len(update.note) < MIN_DECREASE_NOTE_LENGTH:
        raise InvalidFieldError(
            "note",
            "decrease_needs_note",
            f"actual_pct ({update.actual_pct}) is below the previous {previous.actual_pct}, "
            f"so note needs at least {MIN_DECREASE_NOTE_LENGTH} characters",
            limit=MIN_DECREASE_NOTE_LENGTH,
        )
    # A later date would turn a project completed on target into one completed after it.
    if update.actual_pct == previous.actual_pct == COMPLETE_PCT and update.date > previous.date:
        raise InvalidFieldError(
            "actual_pct", "already_completed", f"actual_pct was already 100 on {previous.date}"
        )
