import pytest

from tests.support.requests import get_field_errors, run_concurrently

CUSTOM_SCHEDULE = [
    {"date": "2027-07-01", "planned_pct": 55},
    {"date": "2027-12-31", "planned_pct": 100},
]


@pytest.fixture
def draft_path(create_project):
    return f"/projects/{create_project(published=False)['id']}"


def test_absent_fields_keep_their_values(admin, draft_path):
    project = admin.patch(draft_path, json={"name": "New name"}).json()

    assert (project["name"], project["contractor"]) == ("New name", "CV Contoh Satu")


def test_null_clears_an_optional_field(admin, draft_path):
    admin.patch(draft_path, json={"description": "Text"})

    assert admin.patch(draft_path, json={"description": None}).json()["description"] is None


def test_null_in_a_required_field_is_refused(admin, draft_path):
    assert get_field_errors(admin.patch(draft_path, json={"name": None})) == {"name": "required"}


def test_money_rule_compares_with_stored_values(admin, draft_path):
    response = admin.patch(draft_path, json={"contract_value": 999})

    assert get_field_errors(response) == {"disbursed": "exceeds_contract_value"}


def test_linear_schedule_follows_new_dates(admin, draft_path):
    project = admin.patch(draft_path, json={"end_date": "2028-03-31"}).json()

    assert project["schedule"][-1] == {"date": "2028-03-31", "planned_pct": 100}


def test_custom_schedule_must_be_replaced_with_the_end_date(admin, draft_path):
    admin.patch(draft_path, json={"schedule": CUSTOM_SCHEDULE})

    response = admin.patch(draft_path, json={"end_date": "2028-03-31"})

    assert get_field_errors(response) == {"schedule": "schedule_incomplete"}


def test_new_schedule_changes_the_status(admin, draft_path):
    assert admin.patch(draft_path, json={"end_date": "2027-08-01"}).json()["status"] == "late"


def test_moving_the_pin_changes_the_district(admin, draft_path):
    project = admin.patch(draft_path, json={"lat": -7.0560, "lng": 110.3140}).json()

    assert project["district"] == "Mijen"


def test_one_of_several_edits_of_one_version_is_saved(admin, draft_path):
    responses = run_concurrently(
        lambda index: admin.patch(draft_path, json={"name": f"Name {index}", "version": 1}), 6
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5


def test_progress_update_does_not_make_an_edit_stale(admin, draft_path):
    admin.post(f"{draft_path}/updates", json={"actual_pct": 60})

    assert admin.patch(draft_path, json={"name": "New name", "version": 1}).status_code == 200


def test_supervisors_are_replaced(admin, create_user, draft_path):
    first, second = create_user("supervisor"), create_user("supervisor", display_name="Sari")
    admin.patch(draft_path, json={"supervisor_ids": [first.id]})

    project = admin.patch(draft_path, json={"supervisor_ids": [second.id]}).json()

    assert project["supervisors"] == [{"id": second.id, "display_name": "Sari"}]


def test_assigned_supervisor_flags_a_problem(create_project, supervisor):
    path = f"/projects/{create_project(supervisor_ids=[supervisor.id])['id']}"

    project = supervisor.patch(path, json={"problem_flag": True, "problem_note": "Banjir"}).json()

    assert (project["status"], project["problem_note"]) == ("problematic", "Banjir")


def test_assigned_supervisor_cannot_edit_other_fields(create_project, supervisor):
    path = f"/projects/{create_project(supervisor_ids=[supervisor.id])['id']}"

    assert supervisor.patch(path, json={"disbursed": 0}).status_code == 403


def test_deleted_project_is_not_found(admin, draft_path):
    admin.delete(draft_path)

    assert admin.get(draft_path).status_code == 404
