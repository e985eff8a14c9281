def test_unpublished_project_is_not_listed_for_a_citizen(create_project, citizen):
    create_project(published=False)

    assert citizen.get("/projects").json()["items"] == []


def test_unpublished_project_is_listed_for_staff(create_project, supervisor):
    create_project(published=False)

    assert [item["published"] for item in supervisor.get("/projects").json()["items"]] == [False]


def test_unpublished_project_is_not_found_for_a_viewer(create_project, viewer):
    assert viewer.get(f"/projects/{create_project(published=False)['id']}").status_code == 404


def test_viewer_sees_the_problem_flag_but_not_its_note(create_project, viewer):
    project = create_project(actual_pct=10, problem_flag=True, problem_note="Sengketa lahan")

    detail = viewer.get(f"/projects/{project['id']}").json()

    assert (detail["status"], detail["problem_flag"], detail["problem_note"]) == (
        "late",
        True,
        None,
    )


def test_staff_identities_never_reach_a_viewer(create_project, admin, supervisor, viewer):
    path = f"/projects/{create_project(supervisor_ids=[supervisor.id])['id']}"
    admin.patch(path, json={"disbursed": 5})
    admin.get("/projects")
    admin.get(path)

    public_text = viewer.get("/projects").text + viewer.get(path).text

    secrets = [admin.id, supervisor.id, "Test admin", "Test supervisor"]
    assert [secret for secret in secrets if secret in public_text] == []
