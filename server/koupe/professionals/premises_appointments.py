"""Upcoming appointments that were booked at a previous address of the premises."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, func, or_, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType
from koupe.errors import InvalidInputError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.professionals.models import ProfessionalProfile


def count_movable_appointments(transaction: Transaction, profile: ProfessionalProfile) -> int:
    if profile.premises_position is None:
        return 0
    return transaction.session.execute(
        select(func.count()).where(_build_movable_condition(profile, transaction.now))
    ).scalar_one()


def move_appointments(transaction: Transaction, profile: ProfessionalProfile) -> None:
    """Copy the current premises to each of the appointments, and notify its client."""
    if profile.premises_locality is None:
        raise InvalidInputError({"movesAppointments": "premises_missing"})
    appointments = transaction.session.scalars(
        select(Appointment).where(_build_movable_condition(profile, transaction.now))
    ).all()
    for appointment in appointments:
        appointment.address_text = profile.premises_address
        appointment.lat, appointment.lng = profile.premises_lat, profile.premises_lng
        appointment.is_pin_exact = profile.is_premises_pin_exact
        appointment.locality = profile.premises_locality
        create_notification(
            transaction,
            user_id=appointment.client_id,
            sender_id=profile.user_id,
            kind=NotificationKind.APPOINTMENT_ADDRESS_CHANGED,
            details=NotificationDetails(
                appointment_id=appointment.id,
                service_type=appointment.service_type,
                country=appointment.country,
                start=appointment.start,
            ),
        )
        transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def _build_movable_condition(profile: ProfessionalProfile, now: datetime) -> ColumnElement[bool]:
    return and_(
        Appointment.professional_id == profile.user_id,
        Appointment.status == AppointmentStatus.SCHEDULED,
        Appointment.start > now,
        Appointment.place_type == PlaceType.PREMISES,
        or_(
            Appointment.address_text != profile.premises_address,
            Appointment.lat != profile.premises_lat,
            Appointment.lng != profile.premises_lng,
        ),
    )
