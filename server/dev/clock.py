import itertools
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


def create_frozen_clock(now: datetime) -> FakeClock:
    """Return a clock that advances only one microsecond a call, so that rows keep their order."""
    call_counts = itertools.count()
    return FakeClock(lambda: now + timedelta(microseconds=next(call_counts)))
