from datetime import datetime, timedelta

from tilik.push.sender import PushOutcome, PushTicket


class FakeClock:
    """Starts on 1 July 2027 at 10:00 WIB, and ticks a microsecond at each reading."""

    def __init__(self):
        self.set_time("2027-07-01T10:00:00+07:00")

    def set_time(self, iso_time):
        self._time = datetime.fromisoformat(iso_time)

    def advance(self, **duration):
        self._time += timedelta(**duration)

    def now(self):
        self.advance(microseconds=1)
        return self._time


class FakePushSender:
    def __init__(self):
        self.messages = []

    def send_messages(self, messages):
        self.messages.extend(messages)
        return [PushTicket(PushOutcome.ACCEPTED, message.token) for message in messages]

    def fetch_receipts(self, ticket_ids):
        return dict.fromkeys(ticket_ids, PushOutcome.ACCEPTED)
