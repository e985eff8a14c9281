import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.seed.accounts import read_staff_logins
from dev.seed.run import seed_database
from dev.services import open_dev_services


@pytest.fixture
def dev_services():
    with open_dev_services("memory", "http://127.0.0.1:8000") as services:
        yield services


@pytest.fixture
def dev_app(dev_services):
    seed_database(dev_services, generated_project_count=0)
    return create_dev_app(dev_services)


@pytest.fixture
def dev_client(dev_app):
    with TestClient(dev_app, client=("127.0.0.1", 50000)) as client:
        client.put("/dev/clock", json={"now": "2025-07-01T09:00:00+07:00"})
        yield client


@pytest.fixture
def admin_headers(dev_client):
    login = read_staff_logins()[0].model_dump(include={"email", "password"})
    token = dev_client.post("/auth/login", json=login).json()["token"]
    return {"Authorization": f"Bearer {token}"}


@pytest.fixture
def project_id(dev_client, admin_headers):
    """A published project at 45%, against 49.73% planned on 1 July."""
    body = {
        "name": "Jalan Contoh",
        "category": "road",
        "lat": -7.0,
        "lng": 110.4,
        "start_date": "2025-01-01",
        "end_date": "2025-12-31",
        "budget_ceiling": 5_000_000_000,
        "contract_value": 4_000_000_000,
        "actual_pct": 45,
        "published": True,
    }
    return dev_client.post("/projects", json=body, headers=admin_headers).json()["id"]
