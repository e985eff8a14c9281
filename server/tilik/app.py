from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import anyio
from fastapi import APIRouter, FastAPI
from fastapi.middleware.gzip import GZipMiddleware

from tilik import health
from tilik.accounts import router as accounts
from tilik.accounts import staff_router as staff
from tilik.alerts import router as alerts
from tilik.body_limit import BodyLimitMiddleware
from tilik.cameras import router as cameras
from tilik.comments import router as comments
from tilik.error_handlers import ERROR_RESPONSES, add_error_handlers
from tilik.exports import router as exports
from tilik.files import router as files
from tilik.follows import router as follows
from tilik.geo import router as geo
from tilik.history import router as history
from tilik.imports import router as imports
from tilik.jobs.scheduler import JOBS, Job, run_scheduler
from tilik.legal import router as legal
from tilik.media import router as media
from tilik.open_data import router as open_data
from tilik.progress import router as progress
from tilik.projects import router as projects
from tilik.projects.catalog import Catalog
from tilik.push import router as push
from tilik.reports import router as reports
from tilik.services import Services
from tilik.social import router as social
from tilik.summary import router as summary
from tilik.web import mount_web_app

# Routes are matched in this order, so the busiest come first.
ROUTERS: list[APIRouter] = [
    projects.router,
    health.router,
    files.router,
    geo.router,
    accounts.router,
    social.router,
    staff.router,
    progress.router,
    history.router,
    media.router,
    cameras.router,
    comments.router,
    follows.router,
    reports.router,
    alerts.router,
    push.router,
    summary.router,
    imports.router,
    exports.router,
    open_data.router,
    legal.router,
]


def create_api() -> FastAPI:
    """Create the routes alone, which is all that the OpenAPI file needs."""
    app = FastAPI(
        title="Tilik",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        generate_unique_id_function=lambda route: route.name,
        docs=None,
    )
    for router in ROUTERS:
        app.include_router(router)
    add_error_handlers(app)
    app.add_middleware(GZipMiddleware, compresslevel=5)
    app.add_middleware(BodyLimitMiddleware)
    return app


def create_app(services: Services, jobs: Sequence[Job] = JOBS) -> FastAPI:
    @asynccontextmanager
    async def run_jobs(_app: FastAPI) -> AsyncIterator[None]:
        with run_scheduler(services, jobs):
            yield

    app = create_api()
    app.include_router(APIRouter(lifespan=run_jobs))
    app.state.services = services
    app.state.database_slots = anyio.Semaphore(services.settings.database_pool_size)
    app.state.catalog = Catalog(services)
    mount_web_app(app, services.settings)
    return app
