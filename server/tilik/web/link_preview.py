"""Puts a project's name and progress in its page, for the link previews of chat apps."""

import html
import re

import anyio
from babel.numbers import format_decimal
from fastapi import HTTPException, Request
from fastapi.responses import HTMLResponse
from sqlalchemy.exc import SQLAlchemyError

from tilik.projects.catalog import get_catalog
from tilik.projects.snapshots import ProjectSnapshot
from tilik.settings import Settings
from tilik.web.static_files import INDEX_FILE_NAME

DEFAULT_TAGS_PATTERN = re.compile(
    r'<title>.*?</title>|<meta (?:name="description"|property="og:)[^>]*>', re.DOTALL
)


async def get_project_page(request: Request) -> HTMLResponse:
    settings: Settings = request.app.state.services.settings
    try:
        page = await anyio.Path(settings.web_directory / INDEX_FILE_NAME).read_text("utf-8")
    except FileNotFoundError:
        raise HTTPException(404) from None
    if project := await _find_published_project(request):
        tags = _build_preview_tags(project, settings.public_url)
        page = DEFAULT_TAGS_PATTERN.sub("", page).replace("</head>", f"{tags}</head>", 1)
    return HTMLResponse(page, headers={"Cache-Control": "no-cache"})


async def _find_published_project(request: Request) -> ProjectSnapshot | None:
    try:
        state = await get_catalog(request).get_state()
    except SQLAlchemyError:
        # The page still loads, and the app then shows its own error state or its cache.
        return None
    entry = state.entries.get(request.path_params["project_id"])
    return entry.snapshot if entry and entry.snapshot.published else None


def _build_preview_tags(project: ProjectSnapshot, public_url: str) -> str:
    # A crawler sends no reader's language, so the preview is in the region's.
    actual_pct = format_decimal(project.actual_pct, locale="id")
    planned_pct = format_decimal(project.planned_pct, locale="id")
    description = f"Realisasi fisik {actual_pct}% dari rencana {planned_pct}%. Pantau di Tilik."
    properties = {
        "og:type": "website",
        "og:site_name": "Tilik",
        "og:title": project.name,
        "og:description": description,
        "og:url": f"{public_url}/app/projects/{project.id}",
    }
    if project.cover_path:
        properties["og:image"] = public_url + project.cover_path
    return "".join(
        [
            f"<title>{html.escape(project.name)} · Tilik</title>",
            f'<meta name="description" content="{html.escape(description)}">',
            *(
                f'<meta property="{name}" content="{html.escape(content)}">'
                for name, content in properties.items()
            ),
        ]
    )
