from fastapi.testclient import TestClient

AUGUST_FIRST = {"now": "2025-08-01T09:00:00+07:00"}


def test_setting_the_clock_runs_the_daily_job(dev_client, admin_headers, project_id):
    dev_client.put("/dev/clock", json=AUGUST_FIRST)

    alerts = dev_client.get("/alerts", headers=admin_headers).json()["items"]
    assert [(alert["kind"], alert["target_id"]) for alert in alerts] == [
        ("project_late", project_id)
    ]


def test_the_clock_can_go_backwards(dev_client, project_id):
    dev_client.put("/dev/clock", json={"now": "2024-12-31T09:00:00+07:00"})

    assert dev_client.get(f"/projects/{project_id}").json()["planned_pct"] == 0


def test_a_created_citizen_has_a_working_token(dev_client):
    token = dev_client.post("/dev/citizens", json={"display_name": "Siti"}).json()["token"]

    profile = dev_client.get("/account", headers={"Authorization": f"Bearer {token}"}).json()

    assert (profile["role"], profile["display_name"]) == ("citizen", "Siti")


def test_pushes_are_recorded(dev_client, admin_headers, project_id):
    dev_client.post("/devices", json={"token": "ExpoPushToken[a]"}, headers=admin_headers)
    dev_client.put("/dev/clock", json=AUGUST_FIRST)

    pushes = dev_client.get("/dev/pushes").json()["items"]

    assert [push["token"] for push in pushes] == ["ExpoPushToken[a]"]


def test_reset_removes_projects_from_the_cached_list(dev_client, project_id):
    assert len(dev_client.get("/projects").json()["items"]) == 1

    dev_client.post("/dev/reset", json={"now": "2025-07-01T09:00:00+07:00"})

    assert dev_client.get("/projects").json()["items"] == []


def test_dev_routes_refuse_a_caller_on_the_network(dev_app):
    client = TestClient(dev_app, client=("192.0.2.10", 50000))

    assert client.put("/dev/clock", json=AUGUST_FIRST).status_code == 403


def test_cors_allows_the_origin_of_metro(dev_client):
    response = dev_client.get("/health", headers={"Origin": "http://localhost:8081"})

    assert response.headers["access-control-allow-origin"] == "http://localhost:8081"


def test_cors_refuses_the_origin_of_another_host(dev_client):
    response = dev_client.get("/health", headers={"Origin": "http://other.example:8081"})

    assert "access-control-allow-origin" not in response.headers
