from tilik.accounts.models import Profile
from tilik.media.schemas import MediaPublic
from tilik.projects.models import Project
from tilik.services import Services
from tilik.transaction import Transaction


def list_project_media(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> list[MediaPublic]:
    return []


def delete_project_files(transaction: Transaction, project: Project) -> None:
    """Remove the files of `project` after the transaction commits."""


def remove_orphan_files(services: Services) -> None:
    """Remove stored files that no row refers to."""
