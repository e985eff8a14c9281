"""Receives the file and options that every import route takes."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel, Field, ValidationError

from tilik.accounts.dependencies import DetachedProfileDep, check_role
from tilik.accounts.models import Profile, Role
from tilik.body_limit import MEGABYTE
from tilik.error_handlers import MAX_REPORTED_FIELD_ERRORS, convert_pydantic_error
from tilik.errors import InvalidFieldError, InvalidFieldsError
from tilik.imports.reading.files import MAX_FILE_BYTES, FileError
from tilik.imports.reading.table import Table, read_table
from tilik.imports.schemas import ImportOptions
from tilik.upload_form import FileLimit, describe_upload_body, receive_upload

SHEET_LIMIT = FileLimit("sheet", MAX_FILE_BYTES)
# Enough for a completion date on every row.
MAX_OPTIONS_BYTES = MEGABYTE


class ImportForm(BaseModel):
    options: str = Field(default="{}", description="`ImportOptions` as JSON.")


UPLOAD_OPENAPI = describe_upload_body(ImportForm)


@dataclass(frozen=True)
class Upload:
    admin: Profile
    table: Table
    options: ImportOptions


async def receive_sheet(request: Request, profile: DetachedProfileDep) -> Upload:
    admin = check_role(profile, Role.ADMIN)
    async with receive_upload(request, ImportForm, SHEET_LIMIT, MAX_OPTIONS_BYTES) as (form, file):
        content = await file.read()
    options = _parse_options(form.options)
    try:
        table = await run_in_threadpool(
            read_table, content, options.sheet_name, options.column_fields
        )
    except FileError as error:
        raise InvalidFieldError("file", error.code, str(error)) from error
    return Upload(admin, table, options)


def _parse_options(options_json: str) -> ImportOptions:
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


UploadDep = Annotated[Upload, Depends(receive_sheet)]
