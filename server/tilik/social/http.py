"""HTTP calls to a sign-in provider."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache
from typing import TypeVar

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from tilik.social.identity import ProviderUnavailableError, SignInRefusedError

# For all calls of one sign-in together. The app's own timeout is 15 s.
TIMEOUT_SECONDS = 12

Body = TypeVar("Body", bound=BaseModel)

logger = structlog.get_logger()
# Loading the CA bundle blocks the event loop, so it is done once.
_get_ssl_context = cache(httpx.create_ssl_context)


@asynccontextmanager
async def open_provider_client(
    transport: httpx.AsyncBaseTransport | None,
) -> AsyncIterator[httpx.AsyncClient]:
    try:
        async with (
            asyncio.timeout(TIMEOUT_SECONDS),
            httpx.AsyncClient(
                transport=transport, verify=_get_ssl_context(), timeout=TIMEOUT_SECONDS
            ) as client,
        ):
            yield client
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        logger.warning("identity_provider_unavailable", error_type=type(error).__name__)
        # The exception's own message can quote a URL that holds the client secret.
        raise ProviderUnavailableError(
            f"the call to the provider failed with {type(error).__name__}"
        ) from None


def parse_response(response: httpx.Response, body_type: type[Body]) -> Body:
    if response.status_code in (400, 401):
        url = response.request.url
        logger.warning("identity_provider_refused", host=url.host, status_code=response.status_code)
        raise SignInRefusedError(f"{url.host}{url.path} answered {response.status_code}")
    return body_type.model_validate_json(response.raise_for_status().content)
