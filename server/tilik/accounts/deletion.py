from tilik.accounts.models import Profile
from tilik.accounts.staff import check_not_last_admin
from tilik.projects.assignments import remove_supervisor_assignments
from tilik.social.revocation import enqueue_revocations
from tilik.transaction import Transaction


def delete_account(transaction: Transaction, profile: Profile) -> None:
    """Delete `profile`.

    Foreign keys remove its identities, tokens, devices, follows, flags, blocks and alerts, and
    leave the records that it authored with no author.
    """
    if profile.is_admin:
        check_not_last_admin(transaction, profile.id)
    remove_supervisor_assignments(transaction, profile.id)
    enqueue_revocations(transaction, profile.id)
    transaction.session.delete(profile)
