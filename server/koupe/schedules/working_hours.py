"""Saves and reads a professional's weekly working hours."""

from collections.abc import Sequence
from datetime import time

from sqlalchemy import delete

from koupe.availability.models import WorkingPeriod
from koupe.availability.queries import list_working_periods
from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError
from koupe.schedules.schemas import WeeklyPeriod, WorkingHours
from koupe.users.models import User

MINUTES_PER_DAY = 24 * 60
MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY


def get_working_hours(transaction: Transaction, user: User) -> WorkingHours:
    periods = list_working_periods(transaction, user.id)
    return WorkingHours(periods=[WeeklyPeriod.model_validate(period) for period in periods])


def save_working_hours(transaction: Transaction, user: User, *, body: WorkingHours) -> WorkingHours:
    if _has_overlap(body.periods):
        raise InvalidInputError({"periods": "periods_overlap"})
    transaction.session.execute(delete(WorkingPeriod).filter_by(professional_id=user.id))
    transaction.session.add_all(
        WorkingPeriod(professional_id=user.id, **period.model_dump()) for period in body.periods
    )
    transaction.emit("schedule:changed", [user.id], {})
    return get_working_hours(transaction, user)


def _has_overlap(periods: Sequence[WeeklyPeriod]) -> bool:
    minutes = [minute for period in periods for minute in _list_week_minutes(period)]
    return len(set(minutes)) < len(minutes)


def _list_week_minutes(period: WeeklyPeriod) -> list[int]:
    """Return the minutes since Monday 00:00 that `period` covers; Sunday's can wrap around."""
    first_minute, end_minute = _to_minutes(period.time_from), _to_minutes(period.time_to)
    minute_count = (end_minute - first_minute) % MINUTES_PER_DAY or MINUTES_PER_DAY
    offset = (period.weekday - 1) * MINUTES_PER_DAY + first_minute
    return [(offset + index) % MINUTES_PER_WEEK for index in range(minute_count)]


def _to_minutes(time_of_day: time) -> int:
    return time_of_day.hour * 60 + time_of_day.minute
