"""Security headers of the web version."""

from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send


def build_content_security_policy(*, allow_http_cameras: bool) -> str:
    # Cameras, avatars and the optional map style live on hosts that are unknown at start-up.
    remote_sources = "https: http:" if allow_http_cameras else "https:"
    directives = {
        "default-src": "'self'",
        "script-src": "'self'",
        # react-native-web and MapLibre insert their styles at run time.
        "style-src": "'self' 'unsafe-inline'",
        "font-src": "'self' data:",
        # Picked files are blob: or data: URLs, and hls.js plays through a blob: media source.
        "img-src": f"'self' blob: data: {remote_sources}",
        "media-src": f"'self' blob: data: {remote_sources}",
        "connect-src": f"'self' blob: data: {remote_sources}",
        "worker-src": "'self' blob:",
        "object-src": "'none'",
        "base-uri": "'none'",
        "form-action": "'self'",
        "frame-ancestors": "'none'",
    }
    return "; ".join(f"{name} {sources}" for name, sources in directives.items())


def build_security_headers(*, allow_http_cameras: bool) -> dict[str, str]:
    # Cross-Origin-Opener-Policy is left unset: either of its values clears window.opener when
    # the sign-in popup navigates back from the provider.
    return {
        "Content-Security-Policy": build_content_security_policy(
            allow_http_cameras=allow_http_cameras
        ),
        "Permissions-Policy": "camera=(self), geolocation=(self), microphone=(self)",
        "Referrer-Policy": "strict-origin-when-cross-origin",
        "X-Content-Type-Options": "nosniff",
        "X-Frame-Options": "DENY",
    }


class ResponseHeadersMiddleware:
    """Sets `headers` on every response."""

    def __init__(self, app: ASGIApp, headers: dict[str, str]) -> None:
        self.app = app
        self.headers = headers

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(self.headers)
            await send(message)

        await self.app(scope, receive, send_with_headers)
