from datetime import datetime, timedelta

from koupe.clock import Clock, get_current_time


class FakeClock:
    """Returns `source` plus an adjustable offset."""

    def __init__(self, source: Clock = get_current_time) -> None:
        self._source = source
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return self._source() + self._offset

    def set_time(self, now: datetime) -> None:
        self._offset = now - self._source()

    def advance(self, duration: timedelta) -> None:
        self._offset += duration
