from tilik.projects.models import Project
from tilik.transaction import Transaction


def notify_followers(transaction: Transaction, project: Project) -> None:
    """Push the new status of `project` to its followers."""
