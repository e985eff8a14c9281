from collections.abc import Iterable
from uuid import UUID

from sqlmodel import col, delete, select

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.follows.models import Follow
from tilik.labels import PROJECT_STATUS_LABELS
from tilik.projects.access import lock_project
from tilik.projects.models import Project
from tilik.push.outbox import PushContent, PushText, enqueue_pushes
from tilik.transaction import Transaction


def list_followed_project_ids(transaction: Transaction, citizen: Profile) -> list[UUID]:
    statement = (
        select(Follow.project_id)
        .join(Project)
        .where(Follow.profile_id == citizen.id, col(Project.published))
    )
    return list(transaction.session.exec(statement))


def follow_project(transaction: Transaction, citizen: Profile, project_id: UUID) -> None:
    lock_profile(transaction, citizen.id)
    lock_project(transaction, project_id, citizen)
    transaction.session.merge(Follow(profile_id=citizen.id, project_id=project_id))


def unfollow_project(transaction: Transaction, citizen: Profile, project_id: UUID) -> None:
    transaction.session.exec(
        delete(Follow).where(
            col(Follow.profile_id) == citizen.id, col(Follow.project_id) == project_id
        )
    )


def notify_followers(transaction: Transaction, projects: Iterable[Project]) -> None:
    """Push the new status of each published one of `projects` to its followers."""
    contents = {item.id: _create_status_push(item) for item in projects if item.published}
    if not contents:
        return
    follows = transaction.session.exec(
        select(Follow.profile_id, Follow.project_id).where(col(Follow.project_id).in_(contents))
    ).all()
    enqueue_pushes(
        transaction, ((profile_id, contents[project_id]) for profile_id, project_id in follows)
    )


def _create_status_push(project: Project) -> PushContent:
    label = PROJECT_STATUS_LABELS[project.status]
    return PushContent(
        url=f"/projects/{project.id}",
        english=PushText(project.name, f"Status changed to {label.en}"),
        indonesian=PushText(project.name, f"Status berubah menjadi {label.id}"),
    )
