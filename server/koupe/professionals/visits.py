"""A visit is an appointment that has ended and was not cancelled. It makes a returning client."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, select

from koupe.appointments.models import Appointment, AppointmentStatus


def build_visit_condition(
    now: datetime, appointment: type[Appointment] = Appointment
) -> ColumnElement[bool]:
    """Build the condition that a row of `appointment`, which may be an alias, is a visit."""
    return and_(appointment.status != AppointmentStatus.CANCELLED, appointment.end <= now)


def select_visits(*, client_id: str, professional_id: str, now: datetime) -> Select[Appointment]:
    """Select the pair's visits, latest first."""
    return (
        select(Appointment)
        .filter_by(client_id=client_id, professional_id=professional_id)
        .where(build_visit_condition(now))
        .order_by(Appointment.start.desc())
    )
