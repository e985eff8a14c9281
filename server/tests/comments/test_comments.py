from collections import Counter
from uuid import uuid4

import pytest

from tests.support.comments import list_bodies, list_comments, post_comment
from tests.support.queries import count_queries
from tests.support.requests import get_field_errors, run_concurrently


def test_posted_comment_is_public_with_its_author(author, viewer, project):
    response = post_comment(author, project, "  <b>Mantap</b> 👍  ")

    [comment] = list_comments(viewer, project)
    assert (response.status_code, response.json()["id"]) == (201, comment["id"])
    assert comment["body"] == "<b>Mantap</b> 👍"
    assert comment["author"] == {
        "id": author.id,
        "display_name": "Siti Rahayu",
        "avatar_url": None,
    }


def test_pages_run_newest_first_and_a_new_comment_shifts_none(author, viewer, project):
    path = f"/projects/{project['id']}/comments"
    for body in ("first", "second", "third"):
        post_comment(author, project, body)

    first_page = viewer.get(path, params={"limit": 2}).json()
    post_comment(author, project, "fourth")
    last_page = viewer.get(path, params={"limit": 2, "cursor": first_page["next_cursor"]}).json()

    assert [item["body"] for item in first_page["items"]] == ["third", "second"]
    assert [item["body"] for item in last_page["items"]] == ["first"]
    assert last_page["next_cursor"] is None


@pytest.mark.parametrize("body", ["", " \n ", "x" * 1001])
def test_blank_or_long_body_is_refused(author, project, body):
    assert list(get_field_errors(post_comment(author, project, body))) == ["body"]


def test_body_of_1000_emoji_is_stored_whole(author, project):
    post_comment(author, project, "🚧" * 1000)

    assert list_bodies(author, project) == ["🚧" * 1000]


def test_only_citizens_post(viewer, supervisor, admin, project):
    statuses = [post_comment(actor, project).status_code for actor in (viewer, supervisor, admin)]

    assert statuses == [401, 403, 403]


def test_unpublished_project_hides_its_comments(author, viewer, admin, project, comment_path):
    admin.patch(f"/projects/{project['id']}", json={"published": False})

    assert viewer.get(f"/projects/{project['id']}/comments").status_code == 404
    assert post_comment(author, project).status_code == 404
    assert author.delete(comment_path).status_code == 404
    assert list_bodies(admin, project) == ["Kapan selesai?"]


def test_repeated_id_returns_the_first_comment_at_no_charge(author, project):
    comment_id = str(uuid4())

    responses = [post_comment(author, project, f"try {n}", id=comment_id) for n in range(7)]

    assert {response.json()["body"] for response in responses} == {"try 0"}
    assert post_comment(author, project).status_code == 201


def test_id_of_another_author_is_a_conflict(author, citizen, project):
    comment_id = post_comment(author, project).json()["id"]

    response = post_comment(citizen, project, id=comment_id)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_sixth_comment_in_an_hour_says_when_to_post_again(author, project, clock):
    for _ in range(5):
        post_comment(author, project)
        clock.advance(minutes=10)

    response = post_comment(author, project)
    clock.advance(minutes=10)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")
    assert post_comment(author, project).status_code == 201


def test_deleting_a_comment_refunds_nothing(author, project):
    for _ in range(5):
        author.delete(f"/comments/{post_comment(author, project).json()['id']}")

    assert post_comment(author, project).status_code == 429


def test_20_concurrent_comments_store_exactly_5(author, create_project):
    projects = [create_project() for _ in range(4)]

    responses = run_concurrently(lambda index: post_comment(author, projects[index % 4]), 20)

    assert Counter(response.status_code for response in responses) == {201: 5, 429: 15}
    assert sum(len(list_comments(author, project)) for project in projects) == 5


def test_only_the_author_deletes(author, citizen, admin, project, comment_path):
    statuses = [actor.delete(comment_path).status_code for actor in (citizen, admin, author)]

    assert statuses == [403, 403, 204]
    assert list_comments(admin, project) == []


def test_deleting_the_project_removes_its_comments(citizen, admin, project, comment_path):
    citizen.put(f"{comment_path}/flag")

    assert admin.delete(f"/projects/{project['id']}").status_code == 204
    assert admin.get("/comments").json()["items"] == []


@pytest.mark.usefixtures("comment_path")
def test_query_count_does_not_grow_with_the_list(engine, citizen, create_user, project):
    query_count = count_queries(engine, lambda: list_comments(citizen, project))
    for _ in range(5):
        post_comment(create_user("citizen"), project)

    assert count_queries(engine, lambda: list_comments(citizen, project)) == query_count
