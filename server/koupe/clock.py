"""The injected clock, and conversions between instants and wall-clock values."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time
from zoneinfo import ZoneInfo

from koupe.enums import Country

Clock = Callable[[], datetime]

TIME_ZONES = {
    Country.GR: ZoneInfo("Europe/Athens"),
    Country.NL: ZoneInfo("Europe/Amsterdam"),
}


def get_current_time() -> datetime:
    return datetime.now(UTC)


def to_local_time(instant: datetime, country: Country) -> datetime:
    return instant.astimezone(TIME_ZONES[country])


def to_instant(day: date, time_of_day: time, country: Country) -> datetime:
    """Return the UTC instant of a wall-clock time; a repeated time is its first occurrence."""
    return datetime.combine(day, time_of_day, TIME_ZONES[country]).astimezone(UTC)


def is_skipped_time(day: date, time_of_day: time, country: Country) -> bool:
    """Return whether the start of daylight saving skips `time_of_day` on `day`."""
    return to_local_time(to_instant(day, time_of_day, country), country).time() != time_of_day
