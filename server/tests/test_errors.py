import json

import pytest

from tests.support.projects import create_project_body
from tests.support.queries import count_queries

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_answers_without_the_database(viewer, engine, method):
    assert viewer.request(method, "/health").status_code == 200
    assert count_queries(engine, lambda: viewer.request(method, "/health")) == 0


def test_unknown_path_has_the_error_body(viewer):
    assert viewer.get("/nothing").json() == {"code": "not_found", "message": "Not Found"}


def test_field_error_names_its_limit(admin):
    [error] = admin.post("/projects", json=create_project_body(name="a" * 151)).json()["errors"]

    assert (error["field"], error["code"], error["limit"]) == ("name", "too_long", 150)


@pytest.mark.parametrize(
    "content",
    [b" " * (1024 * 1024 + 1), [b" " * 1024] * 1025],
    ids=["declared length", "chunked"],
)
def test_json_over_1_mb_is_a_413_that_names_the_limit(viewer, content):
    response = viewer.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.status_code == 413
    assert "1 MB" in response.json()["message"]


@pytest.mark.parametrize(
    "content",
    [
        "{",
        b"\xff\xfe\xfd",
        "[" * 100_000,
        json.dumps(create_project_body(lat=float("nan"))),
        json.dumps(create_project_body(actual_pct=float("nan"))),
        json.dumps(create_project_body(actual_pct="1e-999999999")),
        json.dumps(create_project_body(disbursed=10**400)),
        json.dumps(create_project_body(name="Jalan \ud800")),
        json.dumps(create_project_body(**{"\ud800": 1})),
        json.dumps(create_project_body(end_date="9999-12-31")),
    ],
    ids=lambda content: f"{len(content)} bytes",
)
def test_malformed_body_is_refused_with_the_error_body(admin, content):
    response = admin.post("/projects", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) in [
        (400, "bad_request"),
        (422, "validation_failed"),
    ]
