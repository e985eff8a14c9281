import pytest

from tests.support.requests import get_field_errors

EXTENSION = {"end_date": "2028-02-28", "change_reason": "Adendum 1"}


@pytest.fixture
def project_path(create_project):
    return f"/projects/{create_project()['id']}"


@pytest.mark.parametrize(
    "edit",
    [
        {"start_date": "2027-01-02"},
        {"end_date": "2028-01-31"},
        {"budget_ceiling": 6_000_000_000},
        {"contract_value": 3_000_000_000, "change_reason": "   "},
        {"schedule": [{"date": "2027-12-31", "planned_pct": 100}]},
    ],
)
def test_published_terms_need_a_change_reason(admin, project_path, edit):
    assert get_field_errors(admin.patch(project_path, json=edit)) == {"change_reason": "required"}


def test_unpublishing_does_not_lift_the_need_for_a_reason(admin, project_path):
    admin.patch(project_path, json={"published": False})

    response = admin.patch(project_path, json={"end_date": "2028-01-31"})

    assert get_field_errors(response) == {"change_reason": "required"}


def test_resending_the_same_terms_needs_no_reason(admin, project_path):
    project = admin.get(project_path).json()
    terms = {field: project[field] for field in ("end_date", "contract_value", "schedule")}

    assert admin.patch(project_path, json=terms).json()["changes"] == []


def test_edits_before_the_first_publication_are_not_listed(create_project, admin):
    path = f"/projects/{create_project(published=False)['id']}"

    project = admin.patch(path, json={"end_date": "2028-01-31", "published": True}).json()

    assert project["changes"] == []


def test_viewer_sees_old_and_new_values_with_the_reason(admin, viewer, project_path):
    admin.patch(project_path, json=EXTENSION)

    change = viewer.get(project_path).json()["changes"][0]

    assert (
        change.items()
        >= {
            "kind": "end_date",
            "date": "2027-07-01",
            "old_value": "2027-12-31",
            "new_value": "2028-02-28",
            "reason": "Adendum 1",
            "author_name": None,
        }.items()
    )


def test_admin_sees_who_made_a_change(admin, project_path):
    project = admin.patch(project_path, json=EXTENSION).json()

    assert project["changes"][0]["author_name"] == "Test admin"


def test_disbursement_is_dated_without_a_reason(admin, project_path):
    [change] = admin.patch(project_path, json={"disbursed": 2_000_000_000}).json()["changes"]

    assert (change["kind"], change["new_value"]) == ("disbursed", 2_000_000_000)


def test_original_schedule_is_the_first_published_one(admin, project_path):
    admin.patch(project_path, json=EXTENSION)

    project = admin.patch(project_path, json=EXTENSION | {"end_date": "2028-06-30"}).json()

    assert project["original_schedule"][-1] == {"date": "2027-12-31", "planned_pct": 100}


def test_restored_schedule_has_no_original_schedule(admin, project_path):
    admin.patch(project_path, json=EXTENSION)

    project = admin.patch(project_path, json=EXTENSION | {"end_date": "2027-12-31"}).json()

    assert project["original_schedule"] is None


def test_audit_log_outlives_the_project(admin, project_path):
    admin.patch(project_path, json={"published": False})
    admin.delete(project_path)

    entries = admin.get("/audit-log").json()["items"]

    assert [(item["change"]["kind"], item["change"]["author_name"]) for item in entries] == [
        ("deleted", "Test admin"),
        ("unpublished", "Test admin"),
        ("published", "Test admin"),
    ]
