"""Injected failures, to see how the app handles a refusal or a lost response."""

from typing import Literal

import anyio
from pydantic import BaseModel, Field
from starlette.responses import JSONResponse
from starlette.types import ASGIApp, Receive, Scope, Send

FaultKind = Literal["429", "422", "timeout"]

# Longer than the app's request timeout, and a bound for clients that never disconnect.
TIMEOUT_FAULT_SECONDS = 120
RETRY_AFTER_SECONDS = 5


class Fault(BaseModel):
    path: str = Field(pattern=r"^/")
    fault: FaultKind
    request_count: int = Field(default=1, ge=0)


class FaultRegistry:
    def __init__(self) -> None:
        self._faults_by_path: dict[str, Fault] = {}

    def set_fault(self, fault: Fault) -> None:
        self._faults_by_path[fault.path] = fault

    def clear_faults(self) -> None:
        self._faults_by_path.clear()

    def consume_fault(self, path: str) -> FaultKind | None:
        fault = self._faults_by_path.get(path)
        if fault is None or fault.request_count == 0:
            return None
        fault.request_count -= 1
        return fault.fault


class FaultMiddleware:
    """Answers in place of the application, so a failed request changes no data."""

    def __init__(self, app: ASGIApp, faults: FaultRegistry) -> None:
        self.app = app
        self.faults = faults

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault = self.faults.consume_fault(scope["path"]) if scope["type"] == "http" else None
        if fault is None:
            await self.app(scope, receive, send)
            return
        if fault == "timeout":
            await _wait_for_disconnect(receive)
        await _build_fault_response(fault)(scope, receive, send)


async def _wait_for_disconnect(receive: Receive) -> None:
    with anyio.move_on_after(TIMEOUT_FAULT_SECONDS):
        while (await receive())["type"] != "http.disconnect":
            pass


def _build_fault_response(fault: FaultKind) -> JSONResponse:
    message = f"injected fault: {fault}"
    match fault:
        case "429":
            return JSONResponse(
                {"code": "rate_limited", "message": message},
                status_code=429,
                headers={"Retry-After": str(RETRY_AFTER_SECONDS)},
            )
        case "422":
            errors = [{"field": "body", "code": "invalid", "message": message}]
            return JSONResponse(
                {"code": "validation_failed", "message": message, "errors": errors}, status_code=422
            )
        case "timeout":
            return JSONResponse({"code": "timeout", "message": message}, status_code=504)
