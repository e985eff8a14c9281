from tilik.accounts.models import Profile
from tilik.cameras.schemas import CameraPublic
from tilik.projects.models import Project
from tilik.transaction import Transaction


def list_project_cameras(
    transaction: Transaction, project: Project, viewer: Profile | None
) -> list[CameraPublic]:
    return []
