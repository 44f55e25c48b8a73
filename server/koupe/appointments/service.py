"""Cancels and completes appointments."""

from datetime import datetime

from koupe.appointments import rules
from koupe.appointments.models import Appointment, AppointmentStatus, CancellationReason
from koupe.appointments.queries import get_appointment, get_own_appointment
from koupe.appointments.schemas import AppointmentAction, AppointmentDetail, CancellationInput
from koupe.conversations.lines import add_appointment_line
from koupe.conversations.models import LineKind
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import InvalidStateError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.professionals.models import ProfessionalProfile
from koupe.users.models import User


def cancel_appointment(
    transaction: Transaction, user: User, *, appointment_id: str, body: CancellationInput
) -> AppointmentDetail:
    appointment = get_own_appointment(transaction, user, appointment_id)
    is_no_show = body.reason_code is CancellationReason.NO_SHOW
    require_action(transaction, user, appointment, "report_no_show" if is_no_show else "cancel")
    mark_cancelled(
        transaction, appointment, role=user.role, reason_code=body.reason_code, reason=body.reason
    )
    return get_appointment(transaction, user, appointment_id)


def complete_appointment(
    transaction: Transaction, user: User, *, appointment_id: str
) -> AppointmentDetail:
    appointment = get_own_appointment(transaction, user, appointment_id)
    require_action(transaction, user, appointment, "complete")
    mark_completed(transaction, appointment, completed_at=transaction.now)
    return get_appointment(transaction, user, appointment_id)


def require_action(
    transaction: Transaction, user: User, appointment: Appointment, action: AppointmentAction
) -> None:
    actions = rules.list_actions(appointment, user.role, has_review=False, now=transaction.now)
    if action not in actions:
        raise InvalidStateError(f"action={action} is not among the allowed actions {actions}.")


def mark_cancelled(
    transaction: Transaction,
    appointment: Appointment,
    *,
    role: Role,
    reason_code: CancellationReason | None,
    reason: str | None = None,
) -> None:
    """Cancel on behalf of the party with `role`, and notify the other. The request stays booked."""
    appointment.status = AppointmentStatus.CANCELLED
    appointment.cancelled_at = transaction.now
    appointment.cancelled_by = role
    appointment.cancellation_reason_code = reason_code
    appointment.cancellation_reason = reason or None
    appointment.next_reminder_at = None
    if role is Role.PROFESSIONAL:
        profile = transaction.session.get_one(ProfessionalProfile, appointment.professional_id)
        profile.cancelled_count += 1
    create_notification(
        transaction,
        user_id=appointment.professional_id if role is Role.CLIENT else appointment.client_id,
        sender_id=appointment.client_id if role is Role.CLIENT else appointment.professional_id,
        kind=NotificationKind.APPOINTMENT_CANCELLED,
        details=build_notification_details(appointment, variant=role),
    )
    add_appointment_line(transaction, appointment, LineKind.CANCELLED, role=role)
    transaction.emit("appointment:cancelled", appointment.party_ids, appointment.event_payload)


def mark_completed(
    transaction: Transaction, appointment: Appointment, *, completed_at: datetime
) -> None:
    appointment.status = AppointmentStatus.COMPLETED
    appointment.completed_at = completed_at
    profile = transaction.session.get_one(ProfessionalProfile, appointment.professional_id)
    profile.completed_count += 1
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def build_notification_details(
    appointment: Appointment, *, variant: str | None = None
) -> NotificationDetails:
    return NotificationDetails(
        appointment_id=appointment.id,
        service_type=appointment.service_type,
        country=appointment.country,
        start=appointment.start,
        price_cents=appointment.price_cents,
        variant=variant,
    )
