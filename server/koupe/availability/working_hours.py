"""Converts weekly wall-clock hours to instants. No database access."""

from collections.abc import Sequence
from datetime import date, datetime, time, timedelta

from koupe.availability.intervals import Interval, merge_intervals
from koupe.availability.models import WorkingPeriod
from koupe.clock import is_skipped_time, to_instant, to_local_time
from koupe.enums import Country

DAY = timedelta(days=1)
# Bounds the client's picker and the calendar's gaps for a professional without working hours.
DEFAULT_WORKING_PERIODS = [
    WorkingPeriod(weekday=weekday, time_from=time(8), time_to=time(21)) for weekday in range(1, 8)
]


def list_working_intervals(
    periods: Sequence[WorkingPeriod], *, within: Interval, country: Country
) -> list[Interval]:
    """Return the merged occurrences of `periods` that overlap `within`, without clipping them."""
    # A period of the previous day can cross midnight.
    first_day = to_local_time(within.start, country).date() - DAY
    day_count = (to_local_time(within.end, country).date() - first_day).days + 1
    occurrences = (
        _get_occurrence(period, day, country)
        for day in (first_day + index * DAY for index in range(day_count))
        for period in periods
        if period.weekday == day.isoweekday()
    )
    return [interval for interval in merge_intervals(occurrences) if interval.overlaps(within)]


def _get_occurrence(period: WorkingPeriod, day: date, country: Country) -> Interval:
    end_day = day if period.time_to > period.time_from else day + DAY
    return Interval(
        _resolve_time(day, period.time_from, country),
        _resolve_time(end_day, period.time_to, country),
    )


def _resolve_time(day: date, time_of_day: time, country: Country) -> datetime:
    """Resolve a time that daylight saving skips to the transition, which is on the hour."""
    is_skipped = is_skipped_time(day, time_of_day, country)
    return to_instant(day, time_of_day.replace(minute=0) if is_skipped else time_of_day, country)
