"""The interface to a push service."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum, auto
from typing import Protocol


@dataclass(frozen=True)
class PushMessage:
    token: str
    title: str
    body: str
    # The path in the app that a tap opens.
    url: str


class PushOutcome(Enum):
    ACCEPTED = auto()
    RETRY = auto()
    DEVICE_NOT_REGISTERED = auto()
    REFUSED = auto()


@dataclass(frozen=True)
class PushTicket:
    outcome: PushOutcome
    # Set when the message was accepted; the receipt is fetched with it.
    id: str | None = None


class PushUnavailableError(Exception):
    """The whole request failed and may be repeated."""


class PushSender(Protocol):
    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        """Send at most 100 messages, and return their tickets in the same order."""

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> Mapping[str, PushOutcome]:
        """Return the outcomes that are known yet, for at most 1,000 tickets."""
