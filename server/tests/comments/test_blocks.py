from uuid import uuid4

from tests.support.comments import list_bodies, post_comment
from tests.support.requests import run_concurrently


def test_block_hides_the_author_from_the_blocker_only(citizen, author, viewer, project):
    post_comment(author, project, "blocked")
    post_comment(citizen, project, "own")

    citizen.put(f"/blocked-authors/{author.id}")

    assert list_bodies(citizen, project) == ["own"]
    assert list_bodies(author, project) == list_bodies(viewer, project) == ["own", "blocked"]


def test_block_keeps_comments_with_no_author(citizen, author, create_user, project):
    deleted_user = create_user("citizen")
    post_comment(deleted_user, project, "anonymous")
    deleted_user.delete("/account")

    citizen.put(f"/blocked-authors/{author.id}")

    assert list_bodies(citizen, project) == ["anonymous"]


def test_unblock_shows_the_comments_again(citizen, author, project):
    post_comment(author, project, "visible")
    citizen.put(f"/blocked-authors/{author.id}")

    citizen.delete(f"/blocked-authors/{author.id}")

    assert list_bodies(citizen, project) == ["visible"]


def test_concurrent_mutual_blocks_are_each_stored_once(citizen, author):
    pairs = [(citizen, author), (author, citizen)] * 4

    responses = run_concurrently(
        lambda index: pairs[index][0].put(f"/blocked-authors/{pairs[index][1].id}"), 8
    )

    assert {response.status_code for response in responses} == {204}
    assert citizen.get("/blocked-authors").json()["items"] == [
        {"id": author.id, "display_name": "Siti Rahayu", "avatar_url": None}
    ]


def test_only_another_citizen_can_be_blocked(citizen, admin):
    author_ids = [citizen.id, admin.id, uuid4()]

    statuses = [citizen.put(f"/blocked-authors/{id_}").status_code for id_ in author_ids]

    assert statuses == [403, 404, 404]
