import pytest

from tilik.web.headers import build_content_security_policy


def parse_policy(policy):
    return {name: sources for name, *sources in map(str.split, policy.split(";"))}


@pytest.mark.parametrize("path", ["/app/", "/app/projects/7b1c6f0e-3d5a-4b8e-9c21-0f4a6d2e8b13"])
def test_a_page_runs_only_its_own_scripts(viewer, path):
    policy = parse_policy(viewer.get(path).headers["content-security-policy"])

    assert policy["script-src"] == ["'self'"]


def test_a_page_cannot_be_framed(viewer):
    policy = parse_policy(viewer.get("/app/").headers["content-security-policy"])

    assert policy["frame-ancestors"] == ["'none'"]


def test_streams_need_https_by_default(viewer):
    policy = parse_policy(viewer.get("/app/").headers["content-security-policy"])

    assert policy["media-src"] == policy["connect-src"] == ["'self'", "blob:", "data:", "https:"]


def test_http_streams_play_when_the_setting_allows_them():
    policy = parse_policy(build_content_security_policy(allow_http_cameras=True))

    assert "http:" in policy["media-src"]


def test_the_sign_in_popup_keeps_its_opener(viewer):
    assert "cross-origin-opener-policy" not in viewer.get("/app/").headers
