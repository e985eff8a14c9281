from uuid import UUID

from sqlmodel import col, delete, select

from tilik.accounts.models import Profile
from tilik.accounts.service import lock_profile
from tilik.exports.labels import PROJECT_STATUS_LABELS
from tilik.follows.models import Follow
from tilik.projects.access import lock_project
from tilik.projects.models import Project
from tilik.push.outbox import PushContent, PushText, enqueue_push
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


def notify_followers(transaction: Transaction, project: Project) -> None:
    """Push the new status of `project` to its followers."""
    follower_ids = transaction.session.exec(
        select(Follow.profile_id).where(Follow.project_id == project.id)
    ).all()
    if not follower_ids:
        return
    label = PROJECT_STATUS_LABELS[project.status]
    content = PushContent(
        url=f"/projects/{project.id}",
        english=PushText(project.name, f"Status changed to {label.en}"),
        indonesian=PushText(project.name, f"Status berubah menjadi {label.id}"),
    )
    enqueue_push(transaction, follower_ids, content)
