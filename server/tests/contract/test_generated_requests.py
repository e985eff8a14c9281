"""Generated requests never get a 5xx, and every response matches the OpenAPI document."""

import json
import os

import pytest
import requests
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tilik.app import create_api

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "20"))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
EXTREME_VALUES = [
    *("🚧🌊", "a\0b", "\ud800", "=1+1", "0001-01-01", "9999-12-31"),
    *("0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-14:00"),
    *(10**400, -(2**63), 1e308, float("nan"), float("inf"), None, [[[[[[[[[]]]]]]]]]),
]
OPERATIONS = [
    result.ok()
    for result in schemathesis.openapi.from_dict(create_api().openapi()).get_all_operations()
]


def replace_one_value(values, data):
    """Return a copy of the dict `values` in which one value is an extreme one."""
    field = data.draw(st.sampled_from(sorted(values)))
    return values | {field: data.draw(st.sampled_from(EXTREME_VALUES))}


def send_case(user, case, json_body):
    options = case.as_transport_kwargs(base_url="http://testserver")
    request = requests.Request(**options).prepare()
    # Encoded here, since requests refuses NaN and lone surrogates.
    content = json.dumps(json_body) if "json" in options else request.body
    headers = {"Content-Type": request.headers.get("Content-Type", "application/json")}
    return user.request(case.method, request.url, headers, content=content, follow_redirects=False)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_operation_handles_generated_requests(operation, create_scenario):
    users, record_ids = create_scenario()
    cases = st.one_of(*(operation.as_strategy(mode) for mode in schemathesis.GenerationMode))

    @settings(
        max_examples=EXAMPLE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(cases, st.data())
    def check_case(case, data):
        if case.path_parameters and data.draw(st.integers(0, 3)):
            case.path_parameters = {name: record_ids[name] for name in case.path_parameters}
        json_body = case.body
        if isinstance(json_body, dict) and json_body and data.draw(st.booleans()):
            json_body = replace_one_value(json_body, data)
        for user in (users.admin, users.owner):
            case.validate_response(send_case(user, case, json_body), checks=CHECKS)

    check_case()
