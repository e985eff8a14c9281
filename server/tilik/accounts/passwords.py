import secrets
import threading
from functools import cache

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

# Argon2id with 19 MiB a hash, two at a time, so that a burst of sign-ins has bounded memory.
_hasher = PasswordHasher(time_cost=2, memory_cost=19 * 1024, parallelism=1)
_hash_slots = threading.BoundedSemaphore(2)

# No characters that are confused when read aloud or copied by hand.
TEMPORARY_PASSWORD_ALPHABET = "abcdefghjkmnpqrstuvwxyz23456789"


def hash_password(password: str) -> str:
    with _hash_slots:
        return _hasher.hash(password)


def verify_password(password: str, password_hash: str | None) -> bool:
    """Take the same time whether or not there is a `password_hash` to compare with."""
    compared_hash = password_hash or _get_unmatchable_hash()
    try:
        with _hash_slots:
            return _hasher.verify(compared_hash, password)
    except VerifyMismatchError:
        return False


def generate_temporary_password() -> str:
    groups = (
        "".join(secrets.choice(TEMPORARY_PASSWORD_ALPHABET) for _ in range(4)) for _ in range(3)
    )
    return "-".join(groups)


@cache
def _get_unmatchable_hash() -> str:
    return hash_password(secrets.token_urlsafe())
