"""A visit is an appointment that has ended and was not cancelled. It makes a returning client."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, func, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction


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


def count_returning_clients(transaction: Transaction, professional_id: str) -> int:
    """Count the clients with more than one visit."""
    client_ids = (
        select(Appointment.client_id)
        .where(
            Appointment.professional_id == professional_id, build_visit_condition(transaction.now)
        )
        .group_by(Appointment.client_id)
        .having(func.count() > 1)
    )
    return transaction.session.execute(
        select(func.count()).select_from(client_ids.subquery())
    ).scalar_one()
