"""A clock that tests and developers can set."""

from datetime import UTC, datetime, timedelta


class SettableClock:
    """Keeps running after it is set, so that consecutive records have distinct timestamps."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - datetime.now(UTC)
