"""Receives a multipart form with one file. Call it after the route has authenticated.

FastAPI's `File()` parameters read the whole body before any dependency runs, so upload routes
parse the form here and declare it with `describe_upload_body`.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any, TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from starlette.datastructures import UploadFile

from tilik.body_limit import MEGABYTE, set_body_limit
from tilik.error_handlers import convert_pydantic_error
from tilik.errors import InvalidFieldError, InvalidFieldsError, PayloadTooLargeError

MAX_FIELD_COUNT = 16
MAX_FIELD_BYTES = 8 * 1024
MULTIPART_OVERHEAD_BYTES = 56 * 1024

Fields = TypeVar("Fields", bound=BaseModel)


@dataclass(frozen=True)
class FileLimit:
    name: str
    max_bytes: int

    @property
    def error_code(self) -> str:
        return f"{self.name}_too_large"

    @property
    def error_message(self) -> str:
        return f"file exceeds the limit of {self.max_bytes // MEGABYTE} MB for a {self.name}"

    def check_size(self, file: UploadFile) -> None:
        if (file.size or 0) > self.max_bytes:
            raise PayloadTooLargeError(self.error_message, self.error_code)


def describe_upload_body(fields_model: type[BaseModel]) -> dict[str, Any]:
    """Return the `openapi_extra` of a route that takes `file` and the fields of the model."""
    schema = fields_model.model_json_schema(ref_template="#/components/schemas/{model}")
    schema.pop("$defs", None)  # Its enums must also appear in a response model.
    schema["properties"]["file"] = {"type": "string", "format": "binary"}
    schema["required"] = [*schema.get("required", []), "file"]
    return {
        "requestBody": {"required": True, "content": {"multipart/form-data": {"schema": schema}}}
    }


@asynccontextmanager
async def receive_upload(
    request: Request,
    fields_model: type[Fields],
    limit: FileLimit,
    max_field_bytes: int = MAX_FIELD_BYTES,
) -> AsyncIterator[tuple[Fields, UploadFile]]:
    """Yield the validated fields, and `file` in a temporary file that has no name on disk."""
    max_body_bytes = limit.max_bytes + max_field_bytes + MULTIPART_OVERHEAD_BYTES
    set_body_limit(request, max_body_bytes, limit.error_code, limit.error_message)
    async with request.form(
        max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=max_field_bytes
    ) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "required", "file must be a multipart file part")
        limit.check_size(file)
        values = {name: value for name, value in form.items() if name != "file" and value != ""}
        try:
            fields = fields_model.model_validate(values)
        except ValidationError as error:
            field_errors = [convert_pydantic_error(item) for item in error.errors()]
            raise InvalidFieldsError(field_errors) from None
        yield fields, file
