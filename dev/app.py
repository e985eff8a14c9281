import re
from urllib.parse import urlsplit

from starlette.middleware.cors import CORSMiddleware
from starlette.types import ASGIApp

from dev.faults import FaultMiddleware, FaultRegistry
from dev.routes import create_dev_router
from dev.services import DevServices
from dev.stand_ins import camera
from tilik.app import create_app


def create_dev_app(services: DevServices) -> ASGIApp:
    """The real app, plus the /dev routes, the test camera, faults and CORS."""
    faults = FaultRegistry()
    app = create_app(services)
    app.include_router(create_dev_router(services, faults), include_in_schema=False)
    app.include_router(camera.router, include_in_schema=False)

    # Metro serves the web version from another port of this machine.
    public_host = re.escape(urlsplit(services.settings.public_url).hostname or "localhost")
    return CORSMiddleware(
        FaultMiddleware(app, faults),
        allow_origin_regex=rf"http://(localhost|127\.0\.0\.1|{public_host}):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
