"""Serves the web version under /app/."""

from fastapi import APIRouter, FastAPI
from fastapi.responses import RedirectResponse
from starlette.routing import Mount, Route, Router

from tilik.settings import Settings
from tilik.web import app_links
from tilik.web.headers import ResponseHeadersMiddleware, build_security_headers
from tilik.web.link_preview import get_project_page
from tilik.web.static_files import WebExportFiles

router = APIRouter()


@router.api_route("/", methods=["GET", "HEAD"])
async def redirect_to_web_app() -> RedirectResponse:
    return RedirectResponse("/app/")


@router.get("/favicon.ico")
async def redirect_to_favicon() -> RedirectResponse:
    """Browsers request this path for pages that name no icon, such as the legal pages."""
    return RedirectResponse("/app/favicon.ico")


def mount_web_app(app: FastAPI, settings: Settings) -> None:
    pages = Router(
        [
            Route("/projects/{project_id:uuid}", get_project_page),
            Mount("", WebExportFiles(directory=settings.web_directory, check_dir=False)),
        ]
    )
    headers = build_security_headers(allow_http_cameras=settings.allow_http_cameras)
    app.include_router(router, include_in_schema=False)
    app.include_router(app_links.router, include_in_schema=False)
    app.mount("/app", ResponseHeadersMiddleware(pages, headers))
