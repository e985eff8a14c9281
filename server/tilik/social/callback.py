"""Relays a provider's answer to the app. It stores and verifies nothing."""

from urllib.parse import urlencode

from pydantic import BaseModel, Field, ValidationError

from tilik.errors import InvalidFieldError
from tilik.settings import Settings
from tilik.social.service import MAX_DISPLAY_NAME_LENGTH

WEB_RETURN_PATH = "/app/sign-in"


class ProviderAnswer(BaseModel):
    # "<random value>.<the app's return URI>"
    state: str = Field(max_length=1000)
    code: str | None = Field(default=None, max_length=4000)
    error: str | None = Field(default=None, max_length=200)
    # Apple sends the user's name here as JSON, at the first sign-in only.
    user: str | None = Field(default=None, max_length=2000)


class AppleName(BaseModel):
    first_name: str = Field(default="", alias="firstName")
    last_name: str = Field(default="", alias="lastName")


class AppleUser(BaseModel):
    name: AppleName


def build_return_url(settings: Settings, answer: ProviderAnswer) -> str:
    return_uri = answer.state.partition(".")[2]
    if return_uri not in (*settings.app_redirect_uris, settings.public_url + WEB_RETURN_PATH):
        raise InvalidFieldError(
            "state", "unknown_return_uri", "the return URI in state is not in APP_REDIRECT_URIS"
        )
    params = {
        "state": answer.state,
        "code": answer.code,
        "error": answer.error,
        "display_name": answer.user and _parse_apple_name(answer.user),
    }
    return f"{return_uri}?{urlencode({name: value for name, value in params.items() if value})}"


def _parse_apple_name(user_json: str) -> str | None:
    try:
        name = AppleUser.model_validate_json(user_json).name
    except ValidationError:
        return None
    return f"{name.first_name} {name.last_name}".strip()[:MAX_DISPLAY_NAME_LENGTH]
