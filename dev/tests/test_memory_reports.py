"""The report queries are the least portable, so the in-memory mode runs each kind."""

import pytest

from dev.seed.generated_reports import seed_generated_reports


@pytest.mark.parametrize("sort", ["newest", "oldest", "affected"])
def test_triage_search_runs_in_memory(dev_client, dev_services, admin_headers, sort):
    seed_generated_reports(dev_services, 100, is_searchable=True)
    params = {"q": "jl jembatan", "category": "bridge", "sort": sort}

    response = dev_client.get("/reports/triage", params=params, headers=admin_headers)

    assert {item["category"] for item in response.json()["items"]} == {"bridge"}
