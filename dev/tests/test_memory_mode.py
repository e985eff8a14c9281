from concurrent.futures import ThreadPoolExecutor

from sqlmodel import Session, select

from tilik.projects.models import SchedulePoint


def test_percentages_keep_two_decimal_places(dev_client, project_id):
    project = dev_client.get(f"/projects/{project_id}").json()

    assert (project["planned_pct"], project["deviation"]) == (49.73, -4.73)


def test_concurrent_writes_raise_one_late_alert(dev_client, admin_headers, project_id):
    def post_update(_index):
        update = {"actual_pct": 30, "note": "Koreksi setelah pengukuran ulang."}
        path = f"/projects/{project_id}/updates"
        return dev_client.post(path, json=update, headers=admin_headers).status_code

    with ThreadPoolExecutor(20) as executor:
        status_codes = set(executor.map(post_update, range(20)))

    assert status_codes == {201}
    assert len(dev_client.get("/alerts", headers=admin_headers).json()["items"]) == 1


def test_foreign_keys_cascade(dev_client, dev_services, admin_headers, project_id):
    dev_client.delete(f"/projects/{project_id}", headers=admin_headers)

    with Session(dev_services.engine) as session:
        assert session.exec(select(SchedulePoint)).all() == []
