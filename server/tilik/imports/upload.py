"""Receives the file and options that every import route takes."""

from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from starlette.datastructures import UploadFile

from tilik.accounts.dependencies import DetachedProfileDep, check_role
from tilik.accounts.models import Profile, Role
from tilik.body_limit import MEGABYTE, set_body_limit
from tilik.error_handlers import MAX_REPORTED_FIELD_ERRORS, convert_pydantic_error
from tilik.errors import InvalidFieldError, InvalidFieldsError, PayloadTooLargeError
from tilik.imports.reading.files import MAX_FILE_BYTES, FileError
from tilik.imports.reading.table import Table, read_table
from tilik.imports.schemas import ImportOptions

FILE_TOO_LARGE_MESSAGE = f"file exceeds the limit of {MAX_FILE_BYTES // MEGABYTE} MB"

# The form is read by hand, after authentication, so FastAPI cannot infer this.
UPLOAD_OPENAPI: dict[str, Any] = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "options": {"type": "string", "description": "`ImportOptions` as JSON."},
                    },
                }
            }
        },
    }
}


@dataclass(frozen=True)
class Upload:
    admin: Profile
    table: Table
    options: ImportOptions


async def receive_upload(request: Request, profile: DetachedProfileDep) -> Upload:
    admin = check_role(profile, Role.ADMIN)
    set_body_limit(request, MAX_FILE_BYTES + MEGABYTE, "sheet_too_large", FILE_TOO_LARGE_MESSAGE)
    async with request.form(max_files=2, max_fields=10) as form:
        file, options_part = form.get("file"), form.get("options") or "{}"
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "required", "the form has no file part named file")
        content = await file.read()
        options_json = options_part if isinstance(options_part, str) else await options_part.read()
    if len(content) > MAX_FILE_BYTES:
        raise PayloadTooLargeError(FILE_TOO_LARGE_MESSAGE, "sheet_too_large")

    options = _parse_options(options_json)
    try:
        table = await run_in_threadpool(
            read_table, content, options.sheet_name, options.column_fields
        )
    except FileError as error:
        raise InvalidFieldError("file", error.code, str(error)) from error
    return Upload(admin, table, options)


def _parse_options(options_json: str | bytes) -> ImportOptions:
    try:
        options = ImportOptions.model_validate_json(options_json)
    except ValidationError as error:
        details = error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        raise InvalidFieldsError(
            [
                convert_pydantic_error({**item, "loc": item["loc"] or ("options",)})
                for item in details
            ]
        ) from error
    fields = list(filter(None, options.column_fields.values()))
    if len(fields) != len(set(fields)):
        raise InvalidFieldError("column_fields", "invalid", "column_fields repeats a field")
    return options


UploadDep = Annotated[Upload, Depends(receive_upload)]
