"""Builds a professional's days: appointments, busy periods, the travel between them, and gaps."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, timedelta

from koupe.availability.intervals import Interval, get_day_interval, get_days_interval
from koupe.availability.queries import list_busy_periods, list_working_periods
from koupe.availability.schedule_fit import compute_travel_time
from koupe.availability.working_hours import DEFAULT_WORKING_PERIODS, list_working_intervals
from koupe.db.transaction import Transaction
from koupe.geometry import Position, compute_distance_km, to_position
from koupe.professionals.models import ProfessionalProfile
from koupe.schedules.appointments import list_appointments
from koupe.schedules.busy_periods import build_busy_period
from koupe.schedules.gaps import build_gap_entries, list_gaps
from koupe.schedules.schemas import (
    BusyPeriodEntry,
    GapEntry,
    Schedule,
    ScheduledAppointmentEntry,
    ScheduleDay,
    Travel,
)
from koupe.users.models import User

MINUTE = timedelta(minutes=1)


@dataclass(frozen=True)
class Stop(Interval):
    """An appointment or a busy period, with the position that its entry omits."""

    position: Position | None
    entry: ScheduledAppointmentEntry | BusyPeriodEntry


def get_schedule(
    transaction: Transaction, user: User, *, first_date: date, day_count: int
) -> Schedule:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    dates = [first_date + timedelta(days=index) for index in range(day_count)]
    days = {day: get_day_interval(day, profile.country) for day in dates}
    period = get_days_interval(dates[0], dates[-1], profile.country)
    stops = _list_stops(transaction, user, period)
    hours = list_working_intervals(
        list_working_periods(transaction, user.id) or DEFAULT_WORKING_PERIODS,
        within=period,
        country=profile.country,
    )
    hours_by_date = {day: _clip_intervals(hours, days[day]) for day in dates}
    gaps_by_date = {day: list_gaps(hours_by_date[day], stops, now=transaction.now) for day in dates}
    gap_entries = build_gap_entries(transaction, user, profile, gaps_by_date)
    return Schedule(
        days=[
            _build_day(day, days[day], stops, hours_by_date[day], gap_entries[day]) for day in dates
        ]
    )


def _list_stops(transaction: Transaction, user: User, period: Interval) -> list[Stop]:
    appointments = [
        Stop(
            row.start,
            row.end,
            to_position(row.lat, row.lng),
            ScheduledAppointmentEntry(**dict(summary), kind="appointment", travel=None),
        )
        for row, summary in list_appointments(transaction, user, period)
    ]
    busy_periods = [
        Stop(
            row.start,
            row.end,
            row.position,
            BusyPeriodEntry(**dict(build_busy_period(row)), kind="busy_period", travel=None),
        )
        for row in list_busy_periods(transaction, user.id, period)
    ]
    return sorted(busy_periods + appointments, key=lambda stop: stop.start)


def _clip_intervals(intervals: Sequence[Interval], period: Interval) -> list[Interval]:
    return [
        Interval(max(row.start, period.start), min(row.end, period.end))
        for row in intervals
        if row.overlaps(period)
    ]


def _build_day(
    day: date,
    interval: Interval,
    all_stops: Sequence[Stop],
    hours: Sequence[Interval],
    gaps: Sequence[GapEntry],
) -> ScheduleDay:
    stops = [stop for stop in all_stops if stop.overlaps(interval)]
    entries = [
        stop.entry.model_copy(update={"travel": _compute_travel(stop, stops)}) for stop in stops
    ]
    prices = [
        entry.price_cents
        for entry in entries
        if isinstance(entry, ScheduledAppointmentEntry) and entry.start >= interval.start
    ]
    busy_periods = [stop for stop in stops if isinstance(stop.entry, BusyPeriodEntry)]
    return ScheduleDay(
        date=day,
        start=interval.start,
        end=interval.end,
        is_off=_is_day_off(hours, busy_periods),
        appointment_count=len(prices),
        total_cents=sum(prices),
        entries=sorted([*entries, *gaps], key=lambda entry: entry.start),
    )


def _is_day_off(hours: Sequence[Interval], busy_periods: Sequence[Interval]) -> bool:
    if not hours:
        return True
    working_day = Interval(hours[0].start, hours[-1].end)
    return any(period.contains(working_day) for period in busy_periods)


def _compute_travel(stop: Stop, stops: Sequence[Stop]) -> Travel | None:
    """Return None without a known origin and destination, or where they are the same."""
    earlier_stops = (row for row in stops if row.position and row.end <= stop.start)
    origin = max(earlier_stops, key=lambda row: row.end, default=None)
    if origin is None or origin.position is None or stop.position is None:
        return None
    travel_time = compute_travel_time(compute_distance_km(*origin.position, *stop.position))
    if not travel_time:
        return None
    available_time = stop.start - origin.end
    return Travel(
        duration_min=travel_time // MINUTE,
        available_min=available_time // MINUTE,
        is_reachable=travel_time <= available_time,
    )
