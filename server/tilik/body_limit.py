"""Caps request bodies while they stream in.

Starlette's own limiter answers in plain text and does not name the limit.
"""

from dataclasses import dataclass

from fastapi import Request
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tilik.errors import PayloadTooLargeError

MEGABYTE = 1024 * 1024
SCOPE_KEY = "tilik.body_limit"


@dataclass
class BodyLimit:
    max_bytes: int = MEGABYTE
    code: str = "payload_too_large"
    message: str = "the request body exceeds the limit of 1 MB"

    def check_size(self, byte_count: int) -> None:
        if byte_count > self.max_bytes:
            raise PayloadTooLargeError(self.message, self.code)


def set_body_limit(request: Request, max_bytes: int, code: str, message: str) -> None:
    """Replace the default limit. An upload route calls this after it authenticates."""
    limit: BodyLimit = request.scope[SCOPE_KEY]
    limit.max_bytes, limit.code, limit.message = max_bytes, code, message


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        limit = scope[SCOPE_KEY] = BodyLimit()
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if received_bytes == 0:
                limit.check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            limit.check_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)
