from functools import partialmethod
from uuid import uuid4

from sqlmodel import update

from tilik.accounts.models import Profile, SessionToken
from tilik.accounts.sessions import start_session
from tilik.transaction import open_transaction


class Actor:
    """Sends requests as one user, or as an anonymous viewer."""

    def __init__(self, client, token=None, profile=None):
        self.client = client
        self.headers = {"Authorization": f"Bearer {token}"} if token else {}
        self.profile = profile
        self.id = profile and str(profile.id)

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    get = partialmethod(request, "GET")
    head = partialmethod(request, "HEAD")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")

    def register_device(self, language="en"):
        """Register a new push token and return it."""
        token = f"ExponentPushToken[{uuid4().hex}]"
        assert self.post("/devices", json={"token": token, "language": language}).is_success
        return token


def create_actor(client, services, role, **fields):
    """Create a user whose session lasts for years, so that tests can move the clock."""
    with open_transaction(services) as transaction:
        email = None if role == "citizen" else f"{uuid4().hex}@example.org"
        defaults = {"display_name": f"Test {role}", "email": email, "created_at": transaction.now}
        profile = Profile(role=role, **(defaults | fields))
        transaction.session.add(profile)
        token = start_session(transaction, profile).token
        transaction.session.exec(
            update(SessionToken)
            .where(SessionToken.profile_id == profile.id)
            .values(expires_at=transaction.now.replace(year=transaction.now.year + 12))
        )
    return Actor(client, token, profile)
