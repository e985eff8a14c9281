import pytest

from tests.contract.access_tables import PUBLISHED_TABLE, UNPUBLISHED_TABLE, USER_KINDS, parse_table
from tests.contract.valid_requests import create_request_options
from tilik.app import ROUTERS


def collect_statuses(route, create_scenario):
    method, path = route.split()
    statuses = []
    scenario = None
    for user_kind in USER_KINDS:
        users, record_ids = scenario = scenario or create_scenario()
        user = getattr(users, user_kind)
        options = create_request_options(route, user, record_ids)
        response = user.request(method, path.format(**record_ids), **options)
        statuses.append(response.status_code)
        if response.is_success and method not in ("GET", "HEAD"):
            scenario = None  # The request may have changed or deleted a record.
    return statuses


def test_table_has_every_route():
    routes = {
        f"{method} {route.path_format}"
        for router in ROUTERS
        for route in router.routes
        for method in route.methods
    }

    assert routes == parse_table(PUBLISHED_TABLE).keys()


@pytest.mark.parametrize(("route", "expected_statuses"), parse_table(PUBLISHED_TABLE).items())
def test_access(create_scenario, route, expected_statuses):
    assert collect_statuses(route, create_scenario) == expected_statuses


@pytest.mark.parametrize(("route", "expected_statuses"), parse_table(UNPUBLISHED_TABLE).items())
def test_access_to_an_unpublished_project(create_scenario, route, expected_statuses):
    assert collect_statuses(route, lambda: create_scenario(published=False)) == expected_statuses
