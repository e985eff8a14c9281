"""Builds the real services from the environment, and the app that each worker runs."""

from starlette.types import ASGIApp

from tilik.app import create_app
from tilik.clock import SystemClock
from tilik.database import create_database_engine
from tilik.files.storage import DiskFileStorage
from tilik.geo.region import load_region
from tilik.production.logs import RequestLogMiddleware, configure_logging
from tilik.production.settings import ConfigurationError, load_production_settings
from tilik.push.expo import ExpoPushSender
from tilik.services import Services
from tilik.settings import Settings
from tilik.social.providers import create_identity_providers
from tilik.web.headers import ResponseHeadersMiddleware

# Browsers ignore Strict-Transport-Security over HTTP, so a local trial is unaffected.
COMMON_HEADERS = {
    "Strict-Transport-Security": "max-age=31536000",
    "X-Content-Type-Options": "nosniff",
}


def create_production_services(settings: Settings) -> Services:
    try:
        identity_providers = create_identity_providers(settings)
    except ValueError as error:
        raise ConfigurationError(str(error)) from None
    return Services(
        settings=settings,
        engine=create_database_engine(settings.database_url, settings.database_pool_size),
        clock=SystemClock(),
        file_storage=DiskFileStorage(settings.media_directory),
        push_sender=ExpoPushSender(settings),
        identity_providers=identity_providers,
        region=load_region(settings.region_code),
    )


def create_production_app() -> ASGIApp:
    configure_logging()
    app = create_app(create_production_services(load_production_settings()))
    # Wrapped from outside, so that the response to an unhandled exception is covered too.
    return RequestLogMiddleware(ResponseHeadersMiddleware(app, COMMON_HEADERS))
