from collections.abc import Mapping, Sequence
from uuid import uuid4

from tilik.push.sender import PushMessage, PushOutcome, PushTicket


class RecordingPushSender:
    """Accepts every message and keeps it for GET /dev/pushes."""

    def __init__(self) -> None:
        self.messages: list[PushMessage] = []

    def send_messages(self, messages: Sequence[PushMessage]) -> list[PushTicket]:
        self.messages += messages
        return [PushTicket(PushOutcome.ACCEPTED, uuid4().hex) for _ in messages]

    def fetch_receipts(self, ticket_ids: Sequence[str]) -> Mapping[str, PushOutcome]:
        return dict.fromkeys(ticket_ids, PushOutcome.ACCEPTED)
