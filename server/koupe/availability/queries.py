"""Answers whether and when a professional is free, for every caller."""

import math
from bisect import bisect_left, bisect_right
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    SQLColumnExpression,
    and_,
    exists,
    null,
    select,
)

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.availability.intervals import Interval, build_overlap_condition, subtract_intervals
from koupe.availability.models import BusyPeriod, WorkingPeriod
from koupe.availability.schedule_fit import MIN_NOTICE, BusyInterval
from koupe.availability.working_hours import DEFAULT_WORKING_PERIODS, list_working_intervals
from koupe.db.transaction import Transaction
from koupe.geometry import to_position
from koupe.offers.models import MAX_DURATION_MIN
from koupe.professionals.models import ProfessionalProfile

SLOT_INTERVAL = timedelta(minutes=30)
MAX_APPOINTMENT_DURATION = timedelta(minutes=MAX_DURATION_MIN)


def is_professional_free(
    transaction: Transaction,
    professional_id: str,
    interval: Interval,
    ignored_appointment_id: str | None = None,
) -> bool:
    """Working hours have no effect on the result."""
    return not get_busy_intervals(transaction, professional_id, interval, ignored_appointment_id)


def get_busy_intervals(
    transaction: Transaction,
    professional_id: str,
    period: Interval,
    ignored_appointment_id: str | None = None,
) -> list[BusyInterval]:
    """Return the scheduled appointments and busy periods that overlap `period`, by start."""
    appointments = select(
        *(Appointment.start, Appointment.end, Appointment.lat, Appointment.lng),
        Appointment.service_type,
        null().label("label"),
    ).where(
        build_appointment_condition(professional_id, period),
        Appointment.status == AppointmentStatus.SCHEDULED,
    )
    if ignored_appointment_id:
        appointments = appointments.where(Appointment.id != ignored_appointment_id)
    busy_periods = select(
        *(BusyPeriod.start, BusyPeriod.end, BusyPeriod.lat, BusyPeriod.lng),
        null().label("service_type"),
        BusyPeriod.label,
    ).where(_build_busy_period_condition(professional_id, period))
    rows = transaction.session.execute(appointments.union_all(busy_periods))
    intervals = (
        BusyInterval(start, end, to_position(lat, lng), service_type, label)
        for start, end, lat, lng, service_type, label in rows
    )
    return sorted(intervals, key=lambda interval: interval.start)


def list_free_starts(
    transaction: Transaction,
    profile: ProfessionalProfile,
    *,
    period: Interval,
    duration: timedelta,
    ignored_appointment_id: str | None = None,
) -> list[datetime]:
    """Return each half hour from `period.start` on at which `duration` is free in working hours.

    A start lies in `period` and at least MIN_NOTICE ahead; its end may lie after `period`.
    """
    slot_range = Interval(period.start, period.end + duration)
    busy_intervals = get_busy_intervals(
        transaction, profile.user_id, slot_range, ignored_appointment_id
    )
    hours = list_working_periods(transaction, profile.user_id) or DEFAULT_WORKING_PERIODS
    free_intervals = (
        free_interval
        for row in list_working_intervals(hours, within=slot_range, country=profile.country)
        for free_interval in subtract_intervals(row, busy_intervals)
    )
    earliest = transaction.now + MIN_NOTICE
    starts = [start for start in list_slot_starts(period) if start >= earliest]
    return [
        start
        for row in free_intervals
        for start in starts[
            bisect_left(starts, row.start) : bisect_right(starts, row.end - duration)
        ]
    ]


def list_slot_starts(period: Interval) -> list[datetime]:
    slot_count = math.ceil(period.duration / SLOT_INTERVAL)
    return [period.start + index * SLOT_INTERVAL for index in range(slot_count)]


def list_busy_periods(
    transaction: Transaction, professional_id: str, period: Interval
) -> Sequence[BusyPeriod]:
    return transaction.session.scalars(
        select(BusyPeriod).where(_build_busy_period_condition(professional_id, period))
    ).all()


def list_working_periods(transaction: Transaction, professional_id: str) -> Sequence[WorkingPeriod]:
    return transaction.session.scalars(
        select(WorkingPeriod)
        .filter_by(professional_id=professional_id)
        .order_by(WorkingPeriod.weekday, WorkingPeriod.time_from)
    ).all()


def build_appointment_condition(
    professional_id: str, period: Interval
) -> ColumnExpressionArgument[bool]:
    """Build the condition that the professional's appointment, in any status, overlaps `period`."""
    start, end = period.start, period.end
    min_start, max_end = start - MAX_APPOINTMENT_DURATION, end + MAX_APPOINTMENT_DURATION
    return lambda: and_(
        Appointment.professional_id == professional_id,
        build_overlap_condition((Appointment.start, Appointment.end), start=start, end=end),
        # These follow from the overlap, and close the range of an index on `start` or on `end`.
        Appointment.start > min_start,
        Appointment.end < max_end,
    )


def build_time_off_condition(
    professional_id: SQLColumnExpression[str], period: Interval
) -> ColumnElement[bool]:
    """Build the condition that one of the professional's busy periods contains `period`."""
    return exists().where(
        BusyPeriod.professional_id == professional_id,
        BusyPeriod.start <= period.start,
        BusyPeriod.end >= period.end,
    )


def _build_busy_period_condition(
    professional_id: str, period: Interval
) -> ColumnExpressionArgument[bool]:
    start, end = period.start, period.end
    return lambda: and_(
        BusyPeriod.professional_id == professional_id,
        build_overlap_condition((BusyPeriod.start, BusyPeriod.end), start=start, end=end),
    )
