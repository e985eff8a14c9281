import pytest

from tests.support.actors import Actor
from tests.support.requests import get_field_errors, run_concurrently

NEW_STAFF = {"email": "Budi@Example.org", "display_name": "Budi", "role": "supervisor"}


@pytest.fixture
def temporary_password(admin):
    return admin.post("/staff", json=NEW_STAFF).json()["temporary_password"]


@pytest.fixture
def new_staff(client, sign_in, temporary_password):
    return Actor(client, sign_in("budi@example.org", temporary_password).json()["token"])


def test_temporary_password_gives_no_staff_access(new_staff):
    assert new_staff.get("/alerts").json()["code"] == "password_change_required"


def test_changing_the_temporary_password_gives_access(new_staff, temporary_password):
    body = {"current_password": temporary_password, "new_password": "another passphrase"}

    new_staff.put("/account/password", json=body)

    assert new_staff.get("/alerts").status_code == 200


def test_email_in_use_is_refused(admin, temporary_password):
    assert get_field_errors(admin.post("/staff", json=NEW_STAFF)) == {"email": "email_taken"}


def test_list_holds_no_citizens(admin, citizen):
    assert [item["id"] for item in admin.get("/staff").json()["items"]] == [admin.id]


def test_reset_revokes_tokens_and_the_old_password(admin, staff, sign_in):
    admin.post(f"/staff/{staff.id}/password-reset")

    assert (staff.get("/account").status_code, sign_in().status_code) == (401, 401)


def test_reset_forces_a_new_password(admin, staff, sign_in):
    password = admin.post(f"/staff/{staff.id}/password-reset").json()["temporary_password"]

    assert sign_in(password=password).json()["profile"]["must_change_password"] is True


def test_deactivation_revokes_tokens_and_sign_in(admin, staff, sign_in):
    admin.patch(f"/staff/{staff.id}", json={"active": False})

    assert (staff.get("/account").status_code, sign_in().status_code) == (401, 401)


def test_reactivated_staff_sign_in(admin, staff, sign_in):
    admin.patch(f"/staff/{staff.id}", json={"active": False})

    admin.patch(f"/staff/{staff.id}", json={"active": True})

    assert sign_in().status_code == 200


def test_citizen_cannot_be_made_staff(admin, citizen):
    assert admin.patch(f"/staff/{citizen.id}", json={"role": "admin"}).status_code == 404


@pytest.mark.parametrize("update", [{"active": False}, {"role": "supervisor"}])
def test_last_admin_stays_an_active_admin(admin, update):
    assert admin.patch(f"/staff/{admin.id}", json=update).json()["code"] == "last_admin"


def test_one_of_two_admins_deleting_themselves_remains(create_user):
    admins = [create_user("admin"), create_user("admin")]

    responses = run_concurrently(lambda index: admins[index].delete("/account"), 2)

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_deleted_supervisors_updates_stay_without_an_author(create_project, admin, supervisor):
    path = f"/projects/{create_project(supervisor_ids=[supervisor.id])['id']}"
    supervisor.post(f"{path}/updates", json={"actual_pct": 60})

    supervisor.delete("/account")

    update = admin.get(path).json()["updates"][0]
    assert (update["actual_pct"], update["author_name"]) == (60, None)


def test_deleted_supervisor_is_unassigned(create_project, admin, supervisor):
    create_project(supervisor_ids=[supervisor.id])
    admin.get("/projects")

    supervisor.delete("/account")

    assert admin.get("/projects").json()["items"][0]["supervisor_ids"] == []
