"""The errors that services raise, and the bodies that report them."""

from collections.abc import Sequence

from fastapi import HTTPException

from tilik.schemas import ResponseModel


class FieldError(ResponseModel):
    field: str
    code: str
    message: str
    limit: float | None = None


class ErrorBody(ResponseModel):
    code: str
    message: str


class ValidationErrorBody(ErrorBody):
    errors: list[FieldError]


class ApiError(HTTPException):
    def __init__(
        self, status_code: int, code: str, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(status_code, message, headers)
        self.body = ErrorBody(code=code, message=message)


class UnauthorizedError(ApiError):
    def __init__(self, message: str, code: str = "unauthorized") -> None:
        super().__init__(401, code, message, {"WWW-Authenticate": "Bearer"})


class ForbiddenError(ApiError):
    def __init__(self, message: str, code: str = "forbidden") -> None:
        super().__init__(403, code, message)


class NotFoundError(ApiError):
    def __init__(self, resource: str, resource_id: object) -> None:
        super().__init__(404, "not_found", f"{resource} {resource_id} was not found")


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(409, code, message)


class IdConflictError(ConflictError):
    def __init__(self, record_id: object) -> None:
        super().__init__("id_conflict", f"id {record_id} belongs to another record")


class PayloadTooLargeError(ApiError):
    def __init__(self, message: str, code: str = "payload_too_large") -> None:
        super().__init__(413, code, message)


class InvalidFieldsError(ApiError):
    def __init__(self, errors: Sequence[FieldError]) -> None:
        message = "; ".join(error.message for error in errors)
        super().__init__(422, "validation_failed", message)
        self.errors = list(errors)
        self.body = ValidationErrorBody(code=self.body.code, message=message, errors=self.errors)


class InvalidFieldError(InvalidFieldsError):
    def __init__(self, field: str, code: str, message: str, limit: float | None = None) -> None:
        super().__init__([FieldError(field=field, code=code, message=message, limit=limit)])


class RateLimitedError(ApiError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        super().__init__(429, "rate_limited", message, {"Retry-After": str(retry_after_seconds)})
