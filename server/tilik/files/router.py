import re
from typing import Any
from uuid import UUID

from fastapi import APIRouter, Request, Response
from fastapi.concurrency import run_in_threadpool
from fastapi.staticfiles import StaticFiles

from tilik.dependencies import ServicesDep
from tilik.errors import NotFoundError
from tilik.files.service import PROJECTS_DIRECTORY
from tilik.files.urls import SIGNATURE_PERIOD_SECONDS, is_signature_valid
from tilik.projects.catalog import get_catalog

router = APIRouter(tags=["files"])

UUID_PATTERN = r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}"
FILE_NAME_PATTERN = r"[0-9a-f]{12}(\.[a-z0-9]{3,5}){1,3}"
PROJECT_KEY_PATTERN = re.compile(
    f"{PROJECTS_DIRECTORY}/(?P<project_id>{UUID_PATTERN})/{FILE_NAME_PATTERN}"
)
PUBLIC_MAX_AGE_SECONDS = 24 * 60 * 60
FILE_CONTENT: dict[str, Any] = {"content": {"image/jpeg": {}, "video/mp4": {}}}
FILE_RESPONSES: dict[int | str, dict[str, Any]] = {
    200: FILE_CONTENT,
    206: {**FILE_CONTENT, "description": "The bytes that `Range` asks for."},
    304: {"description": "The client's copy is current."},
    416: {"content": {"text/plain": {}}, "description": "`Range` starts past the end."},
}

# Answers conditional, HEAD and Range requests for a path that the route has authorised.
file_responder = StaticFiles()


@router.head("/files/{key:path}", include_in_schema=False)
@router.get("/files/{key:path}", response_class=Response, responses=FILE_RESPONSES)
async def get_file(
    request: Request, services: ServicesDep, key: str, expires: int = 0, signature: str = ""
) -> Response:
    """Serve a published project's file, or any file whose URL has a current signature."""
    if await _is_public(request, key):
        max_age_seconds = PUBLIC_MAX_AGE_SECONDS
    elif is_signature_valid(services, key, expires, signature):
        max_age_seconds = SIGNATURE_PERIOD_SECONDS
    else:
        raise NotFoundError("file", key)
    path = services.file_storage.get_path(key)
    try:
        file_status = await run_in_threadpool(path.stat)
    except FileNotFoundError:
        raise NotFoundError("file", key) from None
    response = file_responder.file_response(path, file_status, request.scope)
    # A shared cache would keep serving a file after its project is unpublished.
    response.headers["Cache-Control"] = f"private, max-age={max_age_seconds}, immutable"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response


async def _is_public(request: Request, key: str) -> bool:
    match = PROJECT_KEY_PATTERN.fullmatch(key)
    if match is None:
        return False
    entry = (await get_catalog(request).get_state()).entries.get(UUID(match["project_id"]))
    return entry is not None and entry.snapshot.published
