"""Receives a multipart upload and stages it. Call these after the route has authenticated.

FastAPI's `File()` parameters read the whole body before any dependency runs, so upload routes
parse the form here and declare it with `describe_upload_body`.
"""

import asyncio
from collections.abc import AsyncIterator, Callable
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any, BinaryIO, TypeVar

from fastapi import Request
from pydantic import BaseModel, ValidationError
from starlette.datastructures import UploadFile

from tilik.body_limit import MEGABYTE, set_body_limit
from tilik.error_handlers import convert_pydantic_error
from tilik.errors import InvalidFieldError, InvalidFieldsError, PayloadTooLargeError
from tilik.files.photos import MAX_PHOTO_BYTES, process_photo
from tilik.files.processed import ProcessedFile
from tilik.files.storage import FileStorage
from tilik.files.videos import MAX_VIDEO_BYTES, process_video

MAX_FIELD_COUNT = 16
MAX_FIELD_BYTES = 8 * 1024
MULTIPART_OVERHEAD_BYTES = 64 * 1024

Fields = TypeVar("Fields", bound=BaseModel)


@dataclass(frozen=True)
class UploadType:
    name: str
    max_bytes: int
    process: Callable[[BinaryIO, Path], ProcessedFile]
    # One thread, so that a worker's memory holds one decoded file however many are uploading.
    executor: ThreadPoolExecutor

    @property
    def size_error_code(self) -> str:
        return f"{self.name}_too_large"

    @property
    def size_error_message(self) -> str:
        return f"file exceeds the limit of {self.max_bytes // MEGABYTE} MB for a {self.name}"


PHOTO = UploadType("photo", MAX_PHOTO_BYTES, process_photo, ThreadPoolExecutor(1))
VIDEO = UploadType("video", MAX_VIDEO_BYTES, process_video, ThreadPoolExecutor(1))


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
    request: Request, fields_model: type[Fields], largest_type: UploadType
) -> AsyncIterator[tuple[Fields, UploadFile]]:
    """Yield the validated fields, and `file` in a temporary file that has no name on disk."""
    set_body_limit(
        request,
        largest_type.max_bytes + MULTIPART_OVERHEAD_BYTES,
        largest_type.size_error_code,
        largest_type.size_error_message,
    )
    async with request.form(
        max_files=1, max_fields=MAX_FIELD_COUNT, max_part_size=MAX_FIELD_BYTES
    ) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise InvalidFieldError("file", "required", "file must be a multipart file part")
        values = {name: value for name, value in form.items() if name != "file" and value != ""}
        try:
            fields = fields_model.model_validate(values)
        except ValidationError as error:
            field_errors = [convert_pydantic_error(item) for item in error.errors()]
            raise InvalidFieldsError(field_errors) from None
        yield fields, file


@asynccontextmanager
async def stage_upload(
    storage: FileStorage, file: UploadFile, upload_type: UploadType
) -> AsyncIterator[ProcessedFile]:
    """Check and convert `file`. Whatever `store_file` has not taken is deleted on exit."""
    if (file.size or 0) > upload_type.max_bytes:
        raise PayloadTooLargeError(upload_type.size_error_message, upload_type.size_error_code)
    with storage.create_staging_directory() as directory:
        yield await asyncio.get_running_loop().run_in_executor(
            upload_type.executor, upload_type.process, file.file, Path(directory)
        )
