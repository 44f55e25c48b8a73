"""Time intervals and their overlap, in Python and in SQL."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta

from sqlalchemy import ColumnElement, SQLColumnExpression

from koupe.clock import to_instant
from koupe.enums import Country


@dataclass(frozen=True)
class Interval:
    """Half-open, so an interval that starts at another's `end` does not overlap it."""

    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end

    def overlaps(self, other: "Interval") -> bool:
        return other.start < self.end and other.end > self.start


def build_overlap_condition(
    columns: tuple[SQLColumnExpression[datetime], SQLColumnExpression[datetime]],
    *,
    start: datetime,
    end: datetime,
) -> ColumnElement[bool]:
    """Build the SQL equivalent of `Interval.overlaps`. `columns` are a row's start and end."""
    row_start, row_end = columns
    return (row_start < end) & (row_end > start)


def get_day_interval(day: date, country: Country) -> Interval:
    """Return the local `day`, which has 23 or 25 hours when daylight saving starts or ends."""
    return get_days_interval(day, day, country)


def get_days_interval(first_day: date, last_day: date, country: Country) -> Interval:
    end_day = last_day + timedelta(days=1)
    return Interval(
        to_instant(first_day, time.min, country), to_instant(end_day, time.min, country)
    )


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return the union of `intervals` in order, with no two that overlap or touch."""
    merged: list[Interval] = []
    for interval in sorted(intervals, key=lambda row: row.start):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        elif interval.start < interval.end:
            merged.append(Interval(interval.start, interval.end))
    return merged


def subtract_intervals(period: Interval, intervals: Iterable[Interval]) -> list[Interval]:
    """Return the parts of `period` that none of `intervals` overlaps, in order."""
    removed = merge_intervals(row for row in intervals if row.overlaps(period))
    starts = [period.start, *(row.end for row in removed)]
    ends = [*(row.start for row in removed), period.end]
    return [Interval(start, end) for start, end in zip(starts, ends, strict=True) if start < end]
