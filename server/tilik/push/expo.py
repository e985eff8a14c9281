"""The client of Expo's push service."""

from collections.abc import Mapping, Sequence
from typing import Any, TypeVar

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from tilik.push.sender import PushMessage, PushOutcome, PushTicket, PushUnavailableError
from tilik.settings import Settings

logger = structlog.get_logger()

ANDROID_CHANNEL_ID = "default"
ERROR_OUTCOMES = {
    "DeviceNotRegistered": PushOutcome.DEVICE_NOT_REGISTERED,
    "MessageRateExceeded": PushOutcome.RETRY,
}


class ExpoResult(BaseModel):
    """A ticket or a receipt."""

    status: str
    id: str | None = None
    details: dict[str, Any] = {}

    @property
    def outcome(self) -> PushOutcome:
        if self.status == "ok":
            return PushOutcome.ACCEPTED
        logger.warning("push_error", error=self.details.get("error"))
        return ERROR_OUTCOMES.get(self.details.get("error", ""), PushOutcome.REFUSED)


class TicketsBody(BaseModel):
    data: list[ExpoResult]


class ReceiptsBody(BaseModel):
    data: dict[str, ExpoResult]


Body = TypeVar("Body", bound=BaseModel)


class ExpoPushSender:
    def __init__(self, settings: Settings) -> None:
        token = settings.expo_access_token
        headers = {"Authorization": f"Bearer {token.get_secret_value()}"} if token else {}
        self._client = httpx.Client(base_url=settings.expo_push_url, headers=headers, timeout=15)

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        response = self._post_json("/send", [_convert_message(message) for message in messages])
        if response.status_code != httpx.codes.BAD_REQUEST:
            results = _parse_body(response, TicketsBody).data
            return [PushTicket(result.outcome, result.id) for result in results]
        if len(messages) == 1:
            logger.warning("push_error", error="BadRequest")
            return [PushTicket(PushOutcome.REFUSED)]
        # One token of another Expo project refuses its whole batch, so isolate it.
        return [self._send_isolated_message(message) for message in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> Mapping[str, PushOutcome]:
        response = self._post_json("/getReceipts", {"ids": list(ticket_ids)})
        results = _parse_body(response, ReceiptsBody).data
        return {ticket_id: result.outcome for ticket_id, result in results.items()}

    def _send_isolated_message(self, message: PushMessage) -> PushTicket:
        try:
            return self.send_messages([message])[0]
        except PushUnavailableError:
            return PushTicket(PushOutcome.RETRY)

    def _post_json(self, path: str, body: object) -> httpx.Response:
        try:
            return self._client.post(path, json=body)
        except httpx.HTTPError as error:
            raise PushUnavailableError(f"POST {path} failed: {error!r}") from error


def _convert_message(message: PushMessage) -> dict[str, object]:
    return {
        "to": message.token,
        "title": message.title,
        "body": message.body,
        "data": {"url": message.url},
        "channelId": ANDROID_CHANNEL_ID,
        "priority": "high",
        "sound": "default",
    }


def _parse_body(response: httpx.Response, body_class: type[Body]) -> Body:
    try:
        return body_class.model_validate_json(response.raise_for_status().content)
    except (httpx.HTTPStatusError, ValidationError) as error:
        message = f"POST {response.url.path} answered {response.status_code} without results"
        raise PushUnavailableError(message) from error
