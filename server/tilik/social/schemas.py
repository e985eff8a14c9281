from typing import Annotated

from pydantic import Field

from tilik.accounts.schemas import DisplayName
from tilik.pagination import Page
from tilik.schemas import RequestModel, ResponseModel
from tilik.social.identity import ProviderName


class ProviderPublic(ResponseModel):
    name: ProviderName
    client_id: str
    authorization_endpoint: str
    scopes: list[str]
    extra_params: dict[str, str]
    redirect_uri: str


class ProviderList(Page[ProviderPublic]):
    pass


class SocialSignIn(RequestModel):
    provider: ProviderName
    code: Annotated[str, Field(min_length=1, max_length=4000)]
    code_verifier: Annotated[str, Field(min_length=1, max_length=128)]
    nonce: Annotated[str, Field(min_length=1, max_length=200)]
    redirect_uri: Annotated[str, Field(min_length=1, max_length=500)]
    display_name: Annotated[
        DisplayName | None,
        Field(description="For a new account whose provider's token has no name, as Apple's."),
    ] = None
