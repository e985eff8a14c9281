"""Turns every exception into the API's error body."""

import errno
from collections.abc import Mapping
from decimal import Decimal
from http import HTTPStatus
from typing import Any

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import Response
from pymysql.constants import ER
from sqlalchemy import exc as database_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from tilik.errors import (
    ApiError,
    ConflictError,
    ErrorBody,
    FieldError,
    InvalidFieldsError,
    ValidationErrorBody,
)

logger = structlog.get_logger()


def _describe_error(model: type[ErrorBody], description: str) -> dict[str, Any]:
    # With "model", FastAPI would give the error the media type of a workbook or CSV route.
    schema = {"$ref": f"#/components/schemas/{model.__name__}"}
    return {"description": description, "content": {"application/json": {"schema": schema}}}


ERROR_RESPONSES: dict[int | str, dict[str, Any]] = {
    422: _describe_error(ValidationErrorBody, "One or more fields are invalid."),
    "4XX": _describe_error(ErrorBody, "Refused. A 429 sets Retry-After."),
    "5XX": _describe_error(ErrorBody, "Failed. The request can be repeated."),
}
MAX_REPORTED_FIELD_ERRORS = 50

# pydantic error type -> (field error code, key of the limit in the error's context)
FIELD_ERROR_CODES = {
    "missing": ("required", ""),
    "string_too_short": ("too_short", "min_length"),
    "too_short": ("too_short", "min_length"),
    "string_too_long": ("too_long", "max_length"),
    "too_long": ("too_long", "max_length"),
    "greater_than_equal": ("too_small", "ge"),
    "less_than_equal": ("too_large", "le"),
}


def convert_pydantic_error(error: Mapping[str, Any], skipped_location_count: int = 0) -> FieldError:
    location = error["loc"][skipped_location_count:] or error["loc"]
    field = ".".join(str(part) for part in location)
    code, limit_key = FIELD_ERROR_CODES.get(error["type"], ("invalid", ""))
    limit = error.get("ctx", {}).get(limit_key)
    message = f"{field}: {error['msg']}"
    if isinstance(limit, int | float | Decimal):
        return FieldError(field=field, code=code, message=message, limit=float(limit))
    return FieldError(field=field, code="invalid" if limit_key else code, message=message)


def create_error_response(error: ApiError) -> Response:
    return Response(
        error.body.model_dump_json(), error.status_code, error.headers, "application/json"
    )


def convert_exception(exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            errors = exception.errors()[:MAX_REPORTED_FIELD_ERRORS]
            return InvalidFieldsError([convert_pydantic_error(error, 1) for error in errors])
        case HTTPException(status_code=status_code):
            code = HTTPStatus(status_code).name.lower()
            return ApiError(status_code, code, exception.detail, dict(exception.headers or {}))
        case ClientDisconnect():
            return ApiError(400, "bad_request", "the client disconnected during the request")
        case database_errors.IntegrityError(orig=Exception(args=(ER.NO_REFERENCED_ROW_2, *_))):
            # A 409 would tell the client to give up, but a repeat sees the deletion.
            message = "a concurrent request deleted a related record; repeat the request"
            return ApiError(503, "database_unavailable", message, {"Retry-After": "5"})
        case database_errors.IntegrityError():
            return ConflictError("conflict", "a concurrent request changed the same record")
        case database_errors.OperationalError() | database_errors.TimeoutError():
            logger.error("database_unavailable", error=str(exception).partition("\n")[0])
            message = "the database is unavailable; repeat the request"
            return ApiError(503, "database_unavailable", message, {"Retry-After": "5"})
        case OSError(errno=errno.ENOSPC | errno.EDQUOT):
            logger.error("storage_full")
            return ApiError(507, "storage_full", "the server has no free disk space")
        case _:
            logger.error("unhandled_exception", exc_info=exception)
            return ApiError(500, "internal_error", "the server failed to handle the request")


def add_error_handlers(app: FastAPI) -> None:
    async def handle_exception(_request: Request, exception: Exception) -> Response:
        return create_error_response(convert_exception(exception))

    for exception_class in (
        HTTPException,
        RequestValidationError,
        ClientDisconnect,
        database_errors.SQLAlchemyError,
        OSError,
        Exception,
    ):
        app.add_exception_handler(exception_class, handle_exception)
