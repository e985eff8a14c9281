"""Cached reads are never stale. `other_worker` is a second app on the same database."""

import pytest
from fastapi.testclient import TestClient

from tests.support.queries import count_queries
from tests.support.requests import run_concurrently
from tilik import revisions
from tilik.app import create_app


@pytest.fixture
def other_worker(services):
    with TestClient(create_app(services, jobs=[])) as client:
        yield client


@pytest.fixture
def cached_path(create_project, other_worker):
    path = f"/projects/{create_project()['id']}"
    other_worker.get(path)
    other_worker.get("/projects")
    return path


def test_list_shows_another_workers_write(admin, other_worker, cached_path):
    admin.post(f"{cached_path}/updates", json={"actual_pct": 61})

    assert other_worker.get("/projects").json()["items"][0]["actual_pct"] == 61


def test_detail_shows_another_workers_write(admin, other_worker, cached_path):
    admin.patch(cached_path, json={"description": "New text"})

    assert other_worker.get(cached_path).json()["description"] == "New text"


def test_unpublishing_hides_a_cached_detail(admin, other_worker, cached_path):
    admin.patch(cached_path, json={"published": False})

    assert other_worker.get(cached_path).status_code == 404


def test_deleting_removes_a_cached_project(admin, other_worker, cached_path):
    admin.delete(cached_path)

    assert other_worker.get("/projects").json()["items"] == []


def test_write_too_large_to_track_reloads_everything(admin, other_worker, cached_path, monkeypatch):
    monkeypatch.setattr(revisions, "MAX_TRACKED_CHANGES", 0)
    admin.patch(cached_path, json={"name": "New name"})

    assert other_worker.get(cached_path).json()["name"] == "New name"


def test_plan_advances_at_local_midnight_without_the_daily_job(clock, other_worker, cached_path):
    clock.set_time("2027-07-02T00:00:00+07:00")

    list_item = other_worker.get("/projects").json()["items"][0]
    detail = other_worker.get(cached_path).json()

    assert (list_item["planned_pct"], detail["planned_pct"]) == (50, 50)


def test_each_concurrent_writer_reads_its_own_write(create_project, admin, other_worker):
    paths = [f"/projects/{create_project()['id']}" for _ in range(6)]

    def write_and_read(index):
        values = []
        for actual_pct in (51, 52, 53, 54):
            admin.post(f"{paths[index]}/updates", json={"actual_pct": actual_pct})
            values.append(other_worker.get(paths[index]).json()["actual_pct"])
        return values

    assert run_concurrently(write_and_read, 6) == [[51, 52, 53, 54]] * 6


def test_unchanged_list_is_a_304_on_any_worker(viewer, other_worker, cached_path):
    etag = viewer.get("/projects").headers["etag"]

    assert other_worker.get("/projects", headers={"If-None-Match": etag}).status_code == 304


def test_client_without_gzip_gets_plain_json(other_worker, cached_path):
    response = other_worker.get(cached_path, headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers
    assert response.json()["actual_pct"] == 50


def test_cached_detail_costs_one_query(engine, other_worker, cached_path):
    assert count_queries(engine, lambda: other_worker.get(cached_path)) == 1


def test_staff_detail_query_count_does_not_grow_with_updates(engine, admin, cached_path):
    first_count = count_queries(engine, lambda: admin.get(cached_path))
    for actual_pct in (51, 52, 53):
        admin.post(f"{cached_path}/updates", json={"actual_pct": actual_pct})

    assert count_queries(engine, lambda: admin.get(cached_path)) == first_count
