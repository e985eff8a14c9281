from typing import Self

from fastapi import Response


class WorkbookResponse(Response):
    media_type = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet"

    @classmethod
    def create_attachment(cls, content: bytes, file_name: str) -> Self:
        headers = {
            "Content-Disposition": f'attachment; filename="{file_name}"',
            "Cache-Control": "private, no-store",
        }
        return cls(content, headers=headers)
