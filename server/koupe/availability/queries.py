"""Reads when a professional is busy."""

from collections import defaultdict
from datetime import date

from sqlalchemy import ColumnElement, exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.availability.intervals import Interval
from koupe.availability.schedule_fit import BusyInterval
from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.geometry import Position
from koupe.professionals.models import ProfessionalProfile


def is_professional_free(
    transaction: Transaction, professional_id: str, interval: Interval
) -> bool:
    has_overlap = exists().where(
        _build_scheduled_condition(professional_id),
        interval.build_overlap_condition(Appointment.start, Appointment.end),
    )
    return not transaction.session.scalar(select(has_overlap))


def get_busy_intervals(
    transaction: Transaction, profile: ProfessionalProfile
) -> defaultdict[date, list[BusyInterval]]:
    """Return the professional's scheduled appointments, keyed by each local day they overlap."""
    rows = transaction.session.execute(
        select(
            Appointment.start,
            Appointment.end,
            Appointment.lat,
            Appointment.lng,
            Appointment.service_type,
        )
        .where(_build_scheduled_condition(profile.user_id))
        # A professional's appointments never overlap, and the index is in the order of their ends.
        .order_by(Appointment.end)
    )
    intervals: defaultdict[date, list[BusyInterval]] = defaultdict(list)
    for start, end, lat, lng, service_type in rows:
        if lat is None or lng is None:
            continue
        for day in {to_local_time(instant, profile.country).date() for instant in (start, end)}:
            intervals[day].append(BusyInterval(start, end, Position(lat, lng), service_type))
    return intervals


def _build_scheduled_condition(professional_id: str) -> ColumnElement[bool]:
    return (Appointment.professional_id == professional_id) & (
        Appointment.status == AppointmentStatus.SCHEDULED
    )
