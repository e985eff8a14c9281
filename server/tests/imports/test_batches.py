"""Bulk writes query once a batch, and are one transaction over all their batches."""

import pytest

from tests.imports.requests import (
    confirm_sheet,
    create_new_project_sheet,
    post_sheet,
    preview_sheet,
)
from tests.support.queries import count_queries


def create_numbered_sheet(numbers, actual_pct):
    return create_new_project_sheet(
        *({"No. Kontrak": f"A/{number}", "Realisasi Fisik": str(actual_pct)} for number in numbers)
    )


def list_actual_pcts(admin):
    return [project["actual_pct"] for project in admin.get("/projects").json()["items"]]


@pytest.fixture
def small_batches(monkeypatch):
    monkeypatch.setattr("tilik.imports.batches.BATCH_SIZE", 2)


def test_importing_late_projects_has_a_constant_query_count(engine, admin):
    def count_import_queries(numbers):
        sheet = create_numbered_sheet(numbers, actual_pct=5)
        return count_queries(engine, lambda: confirm_sheet(admin, sheet))

    assert count_import_queries(range(2)) == count_import_queries(range(2, 8))


def test_assigning_projects_has_a_constant_query_count(engine, admin, supervisor):
    project_ids = confirm_sheet(admin, create_numbered_sheet(range(8), 50))["created_ids"]

    def count_assign_queries(ids):
        body = {"project_ids": ids, "supervisor_ids": [supervisor.id]}
        return count_queries(engine, lambda: admin.post("/imports/assign", json=body))

    assert count_assign_queries(project_ids[:2]) == count_assign_queries(project_ids[2:])


@pytest.mark.usefixtures("small_batches")
def test_every_batch_is_written(admin):
    confirm_sheet(admin, create_numbered_sheet(range(5), 50))

    confirm_sheet(admin, create_numbered_sheet(range(8), 60))

    assert list_actual_pcts(admin) == [60] * 8


@pytest.mark.usefixtures("small_batches")
def test_outdated_preview_writes_no_batch(admin):
    confirm_sheet(admin, create_numbered_sheet(range(5), 50))
    sheet = create_numbered_sheet(range(5), 60)
    digest = preview_sheet(admin, sheet)["digest"]
    confirm_sheet(admin, create_numbered_sheet([4], 55))

    response = post_sheet(admin, "confirm", sheet, digest=digest)

    assert response.status_code == 409
    assert sorted(list_actual_pcts(admin)) == [50, 50, 50, 50, 55]
