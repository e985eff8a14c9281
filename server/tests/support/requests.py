from concurrent.futures import ThreadPoolExecutor


def get_field_errors(response):
    """Return a 422's errors as {field: code}."""
    assert response.status_code == 422, response.text
    return {error["field"]: error["code"] for error in response.json()["errors"]}


def run_concurrently(action, count):
    """Call `action(index)` from `count` threads at once, and return the results."""
    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(action, range(count)))
