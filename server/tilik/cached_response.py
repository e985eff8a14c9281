import gzip
import hashlib
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from io import BytesIO
from typing import Self

from fastapi import Request, Response
from fastapi.responses import StreamingResponse

# A client without gzip gets a larger body in chunks: the OC4IDS feed unpacks to tens of megabytes.
MAX_BUFFERED_GZIP_BYTES = 128 * 1024
STREAM_CHUNK_BYTES = 512 * 1024


@dataclass(frozen=True, slots=True)
class CachedResponse:
    """A body that is compressed and hashed once, and sent many times."""

    gzipped_body: bytes
    etag: str

    @classmethod
    def from_json(cls, body: bytes) -> Self:
        return cls.from_chunks([body])

    @classmethod
    def from_chunks(cls, chunks: Iterable[bytes]) -> Self:
        output = BytesIO()
        with gzip.GzipFile(fileobj=output, mode="wb", compresslevel=5, mtime=0) as gzip_file:
            gzip_file.writelines(chunks)
        gzipped_body = output.getvalue()
        return cls(gzipped_body, f'W/"{hashlib.sha256(gzipped_body).hexdigest()[:32]}"')

    @property
    def size_bytes(self) -> int:
        return len(self.gzipped_body)

    def create_response(self, request: Request) -> Response:
        headers = {
            "ETag": self.etag,
            "Cache-Control": "private, no-cache",
            "Vary": "Authorization, Accept-Encoding",
        }
        if self.etag in request.headers.get("if-none-match", ""):
            return Response(status_code=304, headers=headers)
        if "gzip" in request.headers.get("accept-encoding", ""):
            headers["Content-Encoding"] = "gzip"
            return Response(self.gzipped_body, 200, headers, "application/json")
        if self.size_bytes > MAX_BUFFERED_GZIP_BYTES:
            return StreamingResponse(self._stream_body(), 200, headers, "application/json")
        return Response(gzip.decompress(self.gzipped_body), 200, headers, "application/json")

    def _stream_body(self) -> Iterator[bytes]:
        with gzip.GzipFile(fileobj=BytesIO(self.gzipped_body)) as gzip_file:
            while chunk := gzip_file.read(STREAM_CHUNK_BYTES):
                yield chunk
