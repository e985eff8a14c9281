from contextlib import suppress
from urllib.parse import urlsplit

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tilik.cameras.validation import normalize_stream_url
from tilik.errors import InvalidFieldError


@pytest.mark.parametrize(
    ("stream_url", "expected_url"),
    [
        ("https://example.org:8443/a.m3u8?key=1", "https://example.org:8443/a.m3u8?key=1"),
        ("HTTPS://Example.org/Pintu Air.M3U8", "https://example.org/Pintu%20Air.M3U8"),
    ],
)
def test_hls_url_is_normalized(stream_url, expected_url):
    assert normalize_stream_url(stream_url, allow_http=False) == expected_url


@pytest.mark.parametrize(
    ("stream_url", "expected_code"),
    [
        ("example.org/a.m3u8", "stream_url_not_https"),
        ("rtsp://example.org/a.m3u8", "stream_url_not_https"),
        ("https://admin:secret@example.org/a.m3u8", "stream_url_has_credentials"),
        ("https://admin@example.org/a.m3u8", "stream_url_has_credentials"),
        ("https://example.org/a.mp4", "stream_url_not_hls"),
        ("https://example.org/watch?v=a.m3u8", "stream_url_not_hls"),
        (f"https://example.org/{'é' * 200}.m3u8", "too_long"),
    ],
)
def test_other_url_is_refused_without_repeating_it(stream_url, expected_code):
    with pytest.raises(InvalidFieldError) as raised:
        normalize_stream_url(stream_url, allow_http=True)

    assert raised.value.errors[0].code == expected_code
    assert "example.org" not in raised.value.errors[0].message


@given(st.text("a.:@/\\ é?#%", max_size=12))
def test_accepted_url_is_https_without_credentials(authority):
    with suppress(InvalidFieldError):
        url = urlsplit(normalize_stream_url(f"https://{authority}/a.m3u8", allow_http=False))

        assert (url.scheme, url.username, url.password) == ("https", None, None)
