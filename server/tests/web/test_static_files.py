import shutil

import pytest

BUNDLE_PATH = "/app/_expo/index-0123456789abcdef0123456789abcdef.js"


@pytest.mark.parametrize("path", ["/", "/app"])
def test_the_root_redirects_to_the_web_version(viewer, path):
    response = viewer.get(path, follow_redirects=False)

    assert response.status_code == 307
    assert response.headers["location"].endswith("/app/")


@pytest.mark.parametrize("path", ["/app/", "/app/index.html", "/app/reports/new?step=2"])
def test_a_screen_url_returns_the_index_page(viewer, path):
    response = viewer.get(path, follow_redirects=False)

    assert '<div id="root">' in response.text
    assert response.headers["cache-control"] == "no-cache"


def test_the_default_icon_path_redirects_to_the_export(viewer):
    response = viewer.get("/favicon.ico", follow_redirects=False)

    assert response.headers["location"] == "/app/favicon.ico"


def test_a_missing_bundle_is_not_found(viewer):
    assert viewer.get("/app/_expo/index-ffffffffffffffffffffffffffffffff.js").status_code == 404


def test_a_file_outside_the_export_is_not_found(viewer, settings):
    (settings.web_directory.parent / "private.txt").write_text("private")

    assert viewer.get("/app/%2e%2e/private.txt").status_code == 404


def test_a_hashed_file_is_cached_for_a_year(viewer):
    cache_control = viewer.get(BUNDLE_PATH).headers["cache-control"]

    assert cache_control == "public, max-age=31536000, immutable"


def test_the_service_worker_is_revalidated(viewer):
    assert viewer.get("/app/sw.js").headers["cache-control"] == "no-cache"


def test_a_module_worker_has_a_javascript_type(viewer):
    assert viewer.get("/app/worker.mjs").headers["content-type"].startswith("text/javascript")


def test_a_bundle_is_compressed(viewer):
    response = viewer.get(BUNDLE_PATH, headers={"Accept-Encoding": "gzip"})

    assert response.headers["content-encoding"] == "gzip"
    assert response.text == "console.log('bundle');\n" * 100


def test_a_client_without_gzip_gets_the_plain_bundle(viewer):
    response = viewer.get(BUNDLE_PATH, headers={"Accept-Encoding": "identity"})

    assert "content-encoding" not in response.headers
    assert response.headers["content-length"] == "2300"


def test_an_unchanged_page_is_not_sent_again(viewer):
    etag = viewer.get("/app/").headers["etag"]

    assert viewer.get("/app/", headers={"If-None-Match": etag}).status_code == 304


def test_a_new_export_is_served_without_a_restart(viewer, settings):
    viewer.get("/app/")
    (settings.web_directory / "index.html").write_text("<p>Version 2</p>")

    assert viewer.get("/app/").text == "<p>Version 2</p>"


@pytest.mark.parametrize("path", ["/app/", "/app/projects/7b1c6f0e-3d5a-4b8e-9c21-0f4a6d2e8b13"])
def test_a_server_without_an_export_answers_not_found(viewer, settings, path):
    shutil.rmtree(settings.web_directory)

    assert viewer.get(path).status_code == 404
