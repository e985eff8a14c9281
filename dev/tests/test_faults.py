import httpx
import pytest

from dev.process import run_dev_api


def set_fault(client, fault, request_count=1):
    body = {"path": "/projects", "fault": fault, "request_count": request_count}
    assert client.put("/dev/faults", json=body).status_code == 204


def test_a_fault_fails_only_request_count_requests(dev_client):
    set_fault(dev_client, "429", request_count=2)

    status_codes = [dev_client.get("/projects").status_code for _ in range(3)]

    assert status_codes == [429, 429, 200]


def test_a_fault_leaves_other_paths_alone(dev_client):
    set_fault(dev_client, "429")

    assert dev_client.get("/health").status_code == 200


def test_the_429_fault_sets_retry_after(dev_client):
    set_fault(dev_client, "429")

    assert dev_client.get("/projects").headers["retry-after"] == "5"


def test_the_422_fault_has_field_errors(dev_client):
    set_fault(dev_client, "422")

    response = dev_client.get("/projects")

    assert (response.status_code, response.json()["errors"][0]["code"]) == (422, "invalid")


def test_the_timeout_fault_sends_no_response():
    with (
        run_dev_api(["--memory", "--empty"]) as api,
        httpx.Client(base_url=api.url, trust_env=False) as client,
    ):
        set_fault(client, "timeout")

        with pytest.raises(httpx.ReadTimeout):
            client.get("/projects", timeout=0.5)
