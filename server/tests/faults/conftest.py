"""Faults against `tilik serve` with two workers, on loopback."""

import pytest

from dev.production import open_production_services, run_production_server
from tests.support.projects import create_project_body


@pytest.fixture
def services():
    with open_production_services(project_count=300) as services:
        yield services


@pytest.fixture
def settings(services):
    return services.settings


@pytest.fixture
def server_settings(settings):
    return settings


@pytest.fixture
def server(server_settings):
    with run_production_server(server_settings, worker_count=2) as server:
        yield server


@pytest.fixture
def client(server):
    return server.client


@pytest.fixture
def project(admin):
    """A published project on track, whatever today's date is."""
    body = create_project_body(start_date="2000-01-01", end_date="2100-12-31", actual_pct=99)
    return admin.post("/projects", json=body).raise_for_status().json()
