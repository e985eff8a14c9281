import gzip
import hashlib
from dataclasses import dataclass
from typing import Self

from fastapi import Request, Response


@dataclass(frozen=True, slots=True)
class CachedResponse:
    """A JSON body that is compressed and hashed once, and sent many times."""

    gzipped_body: bytes
    etag: str

    @classmethod
    def from_json(cls, body: bytes) -> Self:
        gzipped_body = gzip.compress(body, compresslevel=5, mtime=0)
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
        if "gzip" not in request.headers.get("accept-encoding", ""):
            return Response(gzip.decompress(self.gzipped_body), 200, headers, "application/json")
        headers["Content-Encoding"] = "gzip"
        return Response(self.gzipped_body, 200, headers, "application/json")
