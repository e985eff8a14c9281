from tests.support.requests import run_concurrently

DECREASE = {"actual_pct": 20, "note": "Koreksi hasil opname lapangan"}


def count_alerts(user):
    return len(user.get("/alerts").json()["items"])


def test_late_project_alerts_admins_and_assigned_supervisors_once(
    create_project, create_user, admin, supervisor
):
    other_admin, other_supervisor = create_user("admin"), create_user("supervisor")

    create_project(actual_pct=30, published=False, supervisor_ids=[supervisor.id])

    users = [admin, other_admin, supervisor, other_supervisor]
    assert [count_alerts(user) for user in users] == [1, 1, 1, 0]


def test_project_entered_on_track_raises_no_alert(create_project, admin):
    create_project(actual_pct=45)

    assert count_alerts(admin) == 0


def test_staying_late_raises_no_second_alert(create_project, admin):
    project = create_project(actual_pct=30)

    admin.post(f"/projects/{project['id']}/updates", json={"actual_pct": 31})

    assert count_alerts(admin) == 1


def test_falling_late_again_raises_a_new_alert(create_project, admin):
    path = f"/projects/{create_project(actual_pct=30)['id']}/updates"

    admin.post(path, json={"actual_pct": 45})
    admin.post(path, json=DECREASE)

    assert count_alerts(admin) == 2


def test_racing_updates_raise_one_alert(create_project, admin):
    path = f"/projects/{create_project()['id']}/updates"

    run_concurrently(lambda _: admin.post(path, json=DECREASE), 12)

    assert count_alerts(admin) == 1


def test_deleting_a_project_removes_its_alerts(create_project, admin):
    admin.delete(f"/projects/{create_project(actual_pct=30)['id']}")

    assert count_alerts(admin) == 0


def test_marking_one_alert_read_lowers_the_unread_count(create_project, admin):
    create_project(actual_pct=30)
    create_project(actual_pct=30)
    alert = admin.get("/alerts").json()["items"][0]

    admin.patch(f"/alerts/{alert['id']}", json={"read": True})

    assert admin.get("/alerts").json()["unread_count"] == 1


def test_read_all_marks_only_the_callers_alerts(create_project, admin, supervisor):
    create_project(actual_pct=30, supervisor_ids=[supervisor.id])

    admin.post("/alerts/read-all")

    assert [user.get("/alerts").json()["unread_count"] for user in (admin, supervisor)] == [0, 1]


def test_pages_run_newest_first_without_gaps(create_project, admin):
    for name in ("First", "Second", "Third"):
        create_project(name=name, actual_pct=30)

    first_page = admin.get("/alerts?limit=2").json()
    second_page = admin.get(f"/alerts?limit=2&cursor={first_page['next_cursor']}").json()

    subjects = [alert["subject"] for alert in first_page["items"] + second_page["items"]]
    assert (subjects, second_page["next_cursor"]) == (["Third", "Second", "First"], None)
