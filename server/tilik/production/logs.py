"""JSON logs that carry a request ID and hold no tokens or personal data."""

import logging
import sys
import time
import traceback
import uuid
from typing import Any

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import EventDict, Processor, WrappedLogger

logger = structlog.get_logger()


def configure_logging() -> None:
    """Writes the records of structlog and of the standard library as JSON lines on stdout."""
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso", utc=True),
        _replace_exception_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    # structlog writes directly: through the logging module, a line costs a fifth of a cached read.
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(sys.stdout),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=renderer,
            foreign_pre_chain=[structlog.stdlib.add_logger_name, *shared_processors],
        )
    )
    logging.basicConfig(level=logging.INFO, handlers=[handler], force=True)
    # At INFO, httpx logs each URL with its query string, and APScheduler logs every run.
    for logger_name in ("httpx", "apscheduler", "alembic"):
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def _replace_exception_info(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    exception_info = event.pop("exc_info", None)
    if exception_info is True:
        exception_info = sys.exc_info()
    error = exception_info[1] if isinstance(exception_info, tuple) else exception_info
    if isinstance(error, BaseException):
        event["exception"] = _describe_exception(error)
    return event


def _describe_exception(error: BaseException) -> dict[str, Any]:
    """Omits the message, in which MySQL, Pydantic and httpx quote the values that they received."""
    description: dict[str, Any] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "frames": [
            f"{frame.filename}:{frame.lineno} in {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ],
    }
    # OSError and the MySQL driver both put their error number first.
    if error.args and isinstance(error.args[0], int):
        description["error_number"] = error.args[0]
    if error.__cause__ is not None:
        description["cause"] = _describe_exception(error.__cause__)
    return description


class RequestLogMiddleware:
    """Logs one line a request, and returns that line's ID in the X-Request-ID header."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = uuid.uuid4().hex
        # Each request runs in its own task. The ID stays bound so that Uvicorn's log of an
        # unhandled exception has it too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message)["X-Request-ID"] = request_id
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                # The route's template, since a path or a query string can hold a token.
                route=getattr(scope.get("route"), "path", None),
                status_code=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
