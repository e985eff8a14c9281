from tests.support.comments import list_bodies, list_comments, post_comment
from tests.support.requests import run_concurrently


def list_moderated(admin, state="flagged"):
    return admin.get("/comments", params={"state": state}).json()["items"]


def test_flagged_comment_is_listed_with_its_project(citizen, author, admin, project, comment_path):
    post_comment(author, project, "Not flagged")

    citizen.put(f"{comment_path}/flag")

    [comment] = list_moderated(admin)
    assert (comment["body"], comment["flag_count"]) == ("Kapan selesai?", 1)
    assert comment["project_name"] == "Penggantian Jembatan Kali Garang"


def test_each_citizen_counts_once_under_concurrency(create_user, admin, comment_path):
    citizens = [create_user("citizen") for _ in range(3)]

    run_concurrently(lambda index: citizens[index % 3].put(f"{comment_path}/flag"), 9)

    assert list_moderated(admin)[0]["flag_count"] == 3


def test_flag_shows_only_to_the_citizen_who_raised_it(citizen, author, project, comment_path):
    citizen.put(f"{comment_path}/flag")

    assert list_comments(citizen, project)[0]["flagged_by_viewer"] is True
    assert list_comments(author, project)[0]["flagged_by_viewer"] is False


def test_author_cannot_flag_their_own_comment(author, comment_path):
    assert author.put(f"{comment_path}/flag").status_code == 403


def test_31st_flag_in_an_hour_is_refused(citizen, create_user, project):
    authors = [create_user("citizen") for _ in range(7)]
    comment_ids = [post_comment(authors[index // 5], project).json()["id"] for index in range(31)]

    statuses = [citizen.put(f"/comments/{id_}/flag").status_code for id_ in comment_ids]

    assert statuses == [204] * 30 + [429]


def test_hidden_comment_shows_only_to_admins(
    viewer, author, supervisor, admin, project, comment_path
):
    admin.patch(comment_path, json={"hidden": True})

    assert [list_bodies(actor, project) for actor in (viewer, author, supervisor)] == [[], [], []]
    assert list_comments(admin, project)[0]["hidden"] is True


def test_hidden_comment_cannot_be_flagged(citizen, admin, comment_path):
    admin.patch(comment_path, json={"hidden": True})

    assert citizen.put(f"{comment_path}/flag").status_code == 404


def test_hiding_moves_a_comment_to_the_hidden_list(citizen, admin, comment_path):
    citizen.put(f"{comment_path}/flag")

    admin.patch(comment_path, json={"hidden": True})

    assert (len(list_moderated(admin)), len(list_moderated(admin, "hidden"))) == (0, 1)


def test_restored_comment_is_public_again(viewer, admin, project, comment_path):
    admin.patch(comment_path, json={"hidden": True})

    admin.patch(comment_path, json={"hidden": False})

    assert list_bodies(viewer, project) == ["Kapan selesai?"]


def test_kept_comment_returns_only_for_a_new_citizen(citizen, create_user, admin, comment_path):
    citizen.put(f"{comment_path}/flag")
    admin.patch(comment_path, json={"hidden": False})

    citizen.put(f"{comment_path}/flag")
    count_after_repeat = len(list_moderated(admin))
    create_user("citizen").put(f"{comment_path}/flag")

    assert (count_after_repeat, len(list_moderated(admin))) == (0, 1)


def test_only_admins_moderate(citizen, supervisor, comment_path):
    for actor in (citizen, supervisor):
        assert actor.get("/comments").status_code == 403
        assert actor.patch(comment_path, json={"hidden": True}).status_code == 403
