from functools import partial
from typing import Annotated

from fastapi import APIRouter, Form, Query, Request
from fastapi.responses import RedirectResponse
from sqlalchemy.exc import IntegrityError

from tilik.accounts.schemas import SessionPublic
from tilik.dependencies import ServicesDep, run_in_transaction
from tilik.errors import ErrorBody
from tilik.settings import Settings
from tilik.social import service
from tilik.social.callback import ProviderAnswer, build_return_url
from tilik.social.providers import CALLBACK_PATH
from tilik.social.schemas import ProviderList, SocialSignIn

router = APIRouter(tags=["social"])


@router.get("/auth/providers")
async def list_providers(services: ServicesDep) -> ProviderList:
    return ProviderList(items=service.list_providers(services))


@router.post("/auth/social", responses={502: {"model": ErrorBody}})
async def sign_in_citizen(
    request: Request, services: ServicesDep, sign_in: SocialSignIn
) -> SessionPublic:
    verified = await service.verify_sign_in(services, sign_in)
    start_session = partial(service.sign_in_citizen, sign_in=sign_in, verified=verified)
    try:
        return await run_in_transaction(request, start_session)
    except IntegrityError:
        # A concurrent first sign-in has created the identity, which the second attempt finds.
        return await run_in_transaction(request, start_session)


@router.get(CALLBACK_PATH, include_in_schema=False)
async def relay_query_answer(
    services: ServicesDep, answer: Annotated[ProviderAnswer, Query()]
) -> RedirectResponse:
    return _redirect_to_app(services.settings, answer)


@router.post(CALLBACK_PATH, include_in_schema=False)
async def relay_form_answer(
    services: ServicesDep, answer: Annotated[ProviderAnswer, Form()]
) -> RedirectResponse:
    return _redirect_to_app(services.settings, answer)


def _redirect_to_app(settings: Settings, answer: ProviderAnswer) -> RedirectResponse:
    headers = {"Cache-Control": "no-store", "Referrer-Policy": "no-referrer"}
    return RedirectResponse(build_return_url(settings, answer), 303, headers)
