"""Serves the files of the web export."""

import gzip
import re
from functools import lru_cache
from pathlib import Path

from starlette.concurrency import run_in_threadpool
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.responses import FileResponse, Response
from starlette.staticfiles import StaticFiles
from starlette.types import Scope

INDEX_FILE_NAME = "index.html"

# Metro puts an MD5 content hash in the name of each bundle and asset.
HASHED_NAME_PATTERN = re.compile(r"[.-][0-9a-f]{32}[.@]")
IMMUTABLE_CACHE_CONTROL = "public, max-age=31536000, immutable"
COMPRESSIBLE_SUFFIXES = {".css", ".html", ".ico", ".js", ".json", ".mjs", ".svg", ".ttf"}


class WebExportFiles(StaticFiles):
    """Static files with cache lifetimes, gzip, and index.html for every screen URL."""

    async def check_config(self) -> None:
        """Allow a missing directory: in development the API runs before any export exists."""

    async def get_response(self, path: str, scope: Scope) -> Response:
        try:
            response = await super().get_response(path, scope)
        except HTTPException as error:
            # A missing bundle stays a 404: a browser must not cache HTML under its name.
            if error.status_code != 404 or Path(path).suffix:
                raise
            path = INDEX_FILE_NAME
            response = await super().get_response(path, scope)

        is_hashed = HASHED_NAME_PATTERN.search(path) is not None
        response.headers["Cache-Control"] = IMMUTABLE_CACHE_CONTROL if is_hashed else "no-cache"
        if Path(path).suffix not in COMPRESSIBLE_SUFFIXES:
            return response

        response.headers["Vary"] = "Accept-Encoding"
        accepts_gzip = "gzip" in Headers(scope=scope).get("accept-encoding", "")
        if isinstance(response, FileResponse) and accepts_gzip:
            return await _compress_response(response)
        return response


async def _compress_response(response: FileResponse) -> Response:
    etag = response.headers["etag"]
    body = await run_in_threadpool(_read_compressed_file, Path(response.path), etag)
    headers = response.headers.mutablecopy()
    del headers["accept-ranges"]
    headers.update(
        {"Content-Encoding": "gzip", "Content-Length": str(len(body)), "ETag": f"W/{etag}"}
    )
    return Response(body, headers=headers)


@lru_cache(maxsize=64)
def _read_compressed_file(path: Path, etag: str) -> bytes:
    """Compresses a file once, not once a visitor. `etag` invalidates the entry on a deploy."""
    return gzip.compress(path.read_bytes())
