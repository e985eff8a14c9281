from functools import cache
from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from tilik.accounts.models import Profile, Role
from tilik.accounts.passwords import hash_password
from tilik.transaction import Transaction

ACCOUNTS_PATH = Path(__file__).parents[1] / "accounts.json"
CITIZEN_NAMES = (
    "Siti Rahayu",
    "Bambang Sutrisno",
    "Nur Hidayah",
    "Yohanes Kristanto",
    "Wulan Setyaningsih",
    "Fajar Nugroho",
    "Lina Hartono",
    "Slamet Riyadi",
)

# Browser tests recreate the logins before each test.
_hash_password_once = cache(hash_password)


class StaffLogin(BaseModel):
    role: Role
    email: str
    password: str
    display_name: str


def read_staff_logins() -> list[StaffLogin]:
    return TypeAdapter(list[StaffLogin]).validate_json(ACCOUNTS_PATH.read_bytes())


def seed_staff(transaction: Transaction) -> list[Profile]:
    staff = [
        Profile(
            role=login.role,
            email=login.email,
            display_name=login.display_name,
            password_hash=_hash_password_once(login.password),
            created_at=transaction.now,
        )
        for login in read_staff_logins()
    ]
    transaction.session.add_all(staff)
    transaction.session.flush()
    return staff


def add_citizen(transaction: Transaction, display_name: str) -> Profile:
    citizen = Profile(role=Role.CITIZEN, display_name=display_name, created_at=transaction.now)
    transaction.session.add(citizen)
    transaction.session.flush()
    return citizen
