"""The rule for a stream URL, which every viewer receives. The server never fetches it."""

from pydantic import HttpUrl, ValidationError

from tilik.cameras.models import MAX_STREAM_URL_LENGTH
from tilik.errors import InvalidFieldError


def normalize_stream_url(stream_url: str, allow_http: bool) -> str:
    """Return `stream_url` as a browser would request it, or raise its field error."""
    try:
        url = HttpUrl(stream_url)
    except ValidationError:
        raise _create_error("stream_url_not_https", "is not an HTTPS URL") from None
    if url.scheme != "https" and not allow_http:
        raise _create_error("stream_url_not_https", "is not an HTTPS URL")
    if url.username or url.password:
        raise _create_error("stream_url_has_credentials", "contains a user name or password")
    if not (url.path or "").lower().endswith(".m3u8"):
        raise _create_error("stream_url_not_hls", "has a path that does not end in .m3u8")
    if len(str(url)) > MAX_STREAM_URL_LENGTH:
        message = f"stream_url exceeds {MAX_STREAM_URL_LENGTH} characters when percent-encoded"
        raise InvalidFieldError("stream_url", "too_long", message, limit=MAX_STREAM_URL_LENGTH)
    return str(url)


def _create_error(code: str, cause: str) -> InvalidFieldError:
    # The message omits the value, which may hold a password.
    return InvalidFieldError("stream_url", code, f"stream_url {cause}")
