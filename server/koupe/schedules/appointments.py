"""Reads appointments as the professional's schedule shows them."""

from sqlalchemy import exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.availability.intervals import Interval
from koupe.availability.queries import build_appointment_condition
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.professionals.visits import build_visit_condition
from koupe.schedules.schemas import ScheduledAppointment
from koupe.users.models import User

EarlierAppointment = create_shared_alias(Appointment)


def list_appointments(
    transaction: Transaction, user: User, period: Interval
) -> list[tuple[Appointment, ScheduledAppointment]]:
    """Return the scheduled and completed appointments that overlap `period`, by start."""
    is_returning = exists().where(
        EarlierAppointment.client_id == Appointment.client_id,
        build_visit_condition(transaction.now, EarlierAppointment),
        EarlierAppointment.end <= Appointment.start,
        EarlierAppointment.professional_id == Appointment.professional_id,
    )
    rows = transaction.session.execute(
        select(Appointment, User, is_returning)
        .join(User, User.id == Appointment.client_id)
        .where(
            build_appointment_condition(user.id, period),
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .order_by(Appointment.start)
    )
    return [
        (
            appointment,
            ScheduledAppointment(
                id=appointment.id,
                start=appointment.start,
                end=appointment.end,
                service_type=appointment.service_type,
                price_cents=appointment.price_cents,
                place_type=appointment.place_type,
                locality=appointment.locality[user.language],
                client_name=client.get_short_name(user.language),
                is_returning_client=is_returning_client,
            ),
        )
        for appointment, client, is_returning_client in rows
    ]
