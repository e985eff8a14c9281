from dataclasses import dataclass
from datetime import date, datetime
from random import Random

from sqlmodel import Session

from tilik.accounts.models import Profile
from tilik.projects.models import Project
from tilik.services import Services
from tilik.transaction import Transaction


@dataclass(frozen=True)
class SeedContext:
    """What a feature's seed builds on. All seeds share one transaction."""

    transaction: Transaction
    admins: list[Profile]
    supervisors: list[Profile]
    citizens: list[Profile]
    projects: list[Project]
    random: Random

    @property
    def services(self) -> Services:
        return self.transaction.services

    @property
    def session(self) -> Session:
        return self.transaction.session

    @property
    def now(self) -> datetime:
        return self.transaction.now

    @property
    def today(self) -> date:
        return self.transaction.today
