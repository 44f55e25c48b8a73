"""Reads when a professional is busy."""

from sqlalchemy import ColumnElement, exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.availability.intervals import Interval
from koupe.availability.schedule_fit import BusyInterval
from koupe.db.transaction import Transaction
from koupe.geometry import Position


def is_professional_free(
    transaction: Transaction,
    professional_id: str,
    interval: Interval,
    *,
    ignored_appointment_id: str | None = None,
) -> bool:
    has_overlap = exists().where(
        _build_scheduled_condition(professional_id),
        Appointment.id.is_distinct_from(ignored_appointment_id),
        interval.build_overlap_condition(Appointment.start, Appointment.end),
    )
    return not transaction.session.scalar(select(has_overlap))


def get_busy_intervals(transaction: Transaction, professional_id: str) -> list[BusyInterval]:
    """Return the professional's scheduled appointments, in chronological order."""
    rows = transaction.session.execute(
        select(
            Appointment.start,
            Appointment.end,
            Appointment.lat,
            Appointment.lng,
            Appointment.service_type,
        )
        .where(_build_scheduled_condition(professional_id))
        # A professional's appointments never overlap, and the index is in the order of their ends.
        .order_by(Appointment.end)
    )
    return [
        BusyInterval(start, end, Position(lat, lng), service_type)
        for start, end, lat, lng, service_type in rows
        if lat is not None and lng is not None
    ]


def _build_scheduled_condition(professional_id: str) -> ColumnElement[bool]:
    return (Appointment.professional_id == professional_id) & (
        Appointment.status == AppointmentStatus.SCHEDULED
    )
