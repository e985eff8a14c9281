from concurrent.futures import ThreadPoolExecutor
from threading import Event

import pytest


@pytest.mark.parametrize("path", ["/open-data/projects.csv", "/open-data/oc4ids.json"])
def test_feed_is_the_same_with_and_without_gzip(viewer, create_project, monkeypatch, path):
    monkeypatch.setattr("tilik.cached_response.MAX_BUFFERED_GZIP_BYTES", 0)
    create_project()

    response = viewer.get(path, headers={"Accept-Encoding": "identity"})

    assert response.content == viewer.get(path).content


def test_project_list_is_answered_while_a_feed_is_being_built(viewer, create_project, monkeypatch):
    is_building, is_list_answered = Event(), Event()

    def write_after_list(*_arguments):
        is_building.set()
        assert is_list_answered.wait(timeout=20)
        return [b"{}"]

    monkeypatch.setattr("tilik.open_data.router.write_package", write_after_list)
    with ThreadPoolExecutor(1) as executor:
        feed = executor.submit(viewer.get, "/open-data/oc4ids.json")
        is_building.wait(timeout=20)
        create_project()

        project_list = viewer.get("/projects").json()
        is_list_answered.set()

        assert (len(project_list["items"]), feed.result().status_code) == (1, 200)
