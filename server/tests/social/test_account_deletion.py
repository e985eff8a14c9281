import httpx
import pytest
from sqlmodel import select

from tests.support.actors import Actor
from tests.support.comments import list_comments, post_comment
from tilik.comments.models import AuthorBlock, CommentFlag
from tilik.follows.models import Follow
from tilik.push.models import Device
from tilik.social.models import PendingRevocation, SocialIdentity
from tilik.social.revocation import revoke_pending_tokens


@pytest.fixture
def sign_in_with(client, sign_in, providers):
    return lambda provider: Actor(client, sign_in(providers.authorize(provider)).json()["token"])


def test_comments_stay_with_no_author(sign_in_with, create_project, viewer):
    author, project = sign_in_with("google"), create_project()
    post_comment(author, project, "Kapan selesai?")

    author.delete("/account")

    [comment] = list_comments(viewer, project)
    assert (comment["body"], comment["author_id"], comment["author"]) == (
        "Kapan selesai?",
        None,
        None,
    )


def test_personal_records_are_removed(sign_in_with, create_project, citizen, session):
    user, project = sign_in_with("google"), create_project()
    comment_id = post_comment(citizen, project).json()["id"]
    user.register_device()
    for path in (
        f"/follows/{project['id']}",
        f"/comments/{comment_id}/flag",
        f"/blocked-authors/{citizen.id}",
    ):
        assert user.put(path).status_code == 204

    user.delete("/account")

    for model in (SocialIdentity, Device, Follow, CommentFlag, AuthorBlock, PendingRevocation):
        assert session.exec(select(model)).all() == []
    assert user.get("/account").status_code == 401


def test_next_sign_in_creates_a_new_profile(sign_in_with):
    user = sign_in_with("google")
    deleted_id = user.get("/account").json()["id"]
    user.delete("/account")

    assert sign_in_with("google").get("/account").json()["id"] != deleted_id


def test_apple_token_is_revoked_once(sign_in_with, providers, services):
    sign_in_with("apple").delete("/account")

    revoke_pending_tokens(services)
    revoke_pending_tokens(services)

    assert providers.revoked_tokens == ["apple-refresh-token"]


def test_revocation_holds_no_database_connection(sign_in_with, providers, services, engine):
    sign_in_with("apple").delete("/account")
    connection_counts = []
    providers.before_request = lambda: connection_counts.append(engine.pool.checkedout())

    revoke_pending_tokens(services)

    assert connection_counts == [0]


def test_apple_outage_delays_revocation_but_not_deletion(sign_in_with, providers, services):
    user = sign_in_with("apple")
    providers.outage = httpx.Response(503)

    response = user.delete("/account")
    revoke_pending_tokens(services)
    providers.outage = None
    revoke_pending_tokens(services)

    assert response.status_code == 204
    assert providers.revoked_tokens == ["apple-refresh-token"]


def test_token_is_discarded_after_7_days_of_failures(
    sign_in_with, providers, services, clock, session
):
    sign_in_with("apple").delete("/account")
    providers.outage = httpx.Response(400)
    clock.advance(days=7)

    revoke_pending_tokens(services)

    assert session.exec(select(PendingRevocation)).all() == []
