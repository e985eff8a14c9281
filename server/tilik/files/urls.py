"""The URL paths of stored files."""

from hashlib import sha256
from hmac import compare_digest

from itsdangerous import Signer

from tilik.services import Services

# A signature lasts one to two periods. Its URL is constant within one, so image caches work.
SIGNATURE_PERIOD_SECONDS = 30 * 60


def get_public_path(key: str) -> str:
    return f"/files/{key}"


def create_signed_path(services: Services, key: str) -> str:
    """Return a path that serves a private file to anyone for 30 to 60 minutes."""
    period_index = int(services.clock.now().timestamp()) // SIGNATURE_PERIOD_SECONDS
    expires = (period_index + 2) * SIGNATURE_PERIOD_SECONDS
    signature = _calculate_signature(services, key, expires).decode()
    return f"{get_public_path(key)}?expires={expires}&signature={signature}"


def is_signature_valid(services: Services, key: str, expires: int, signature: str) -> bool:
    is_current = services.clock.now().timestamp() < expires
    expected_signature = _calculate_signature(services, key, expires)
    return is_current and compare_digest(signature.encode(), expected_signature)


def _calculate_signature(services: Services, key: str, expires: int) -> bytes:
    secret_key = services.settings.secret_key.get_secret_value()
    signer = Signer(secret_key, salt="files", key_derivation="hmac", digest_method=sha256)
    return signer.get_signature(f"{key}:{expires}")
