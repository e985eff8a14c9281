"""Fills an empty database."""

from random import Random

from sqlmodel import select

from dev.seed.accounts import CITIZEN_NAMES, add_citizen, seed_staff
from dev.seed.cameras import seed_cameras
from dev.seed.comments import seed_comments
from dev.seed.context import SeedContext
from dev.seed.generated_projects import seed_generated_projects
from dev.seed.media import seed_media
from dev.seed.projects import seed_projects
from dev.seed.reports import seed_reports
from tilik.accounts.models import Profile
from tilik.services import Services
from tilik.transaction import open_transaction

SAMPLE_SEEDS = (seed_projects, seed_media, seed_cameras, seed_comments, seed_reports)
RANDOM_SEED = 3374


def seed_database(services: Services, generated_project_count: int | None = None) -> bool:
    """Add the test logins, and either the sample data or that many generated projects.

    Return False, having added nothing, when the database already holds an account.
    """
    with open_transaction(services) as transaction:
        if transaction.session.exec(select(Profile.id).limit(1)).first():
            return False
        staff = seed_staff(transaction)
        context = SeedContext(
            transaction,
            admins=[profile for profile in staff if profile.is_admin],
            supervisors=[profile for profile in staff if not profile.is_admin],
            citizens=[],
            projects=[],
            random=Random(RANDOM_SEED),
        )
        if generated_project_count is None:
            _seed_sample_data(context)
        else:
            seed_generated_projects(context, generated_project_count)
    return True


def _seed_sample_data(context: SeedContext) -> None:
    context.citizens.extend(add_citizen(context.transaction, name) for name in CITIZEN_NAMES)
    for seed_feature in SAMPLE_SEEDS:
        seed_feature(context)
        context.session.flush()
