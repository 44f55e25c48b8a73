"""Cancels and completes appointments."""

from datetime import datetime

from sqlalchemy import select, update

from koupe.appointments import rules
from koupe.appointments.models import (
    OTHER_PARTY,
    Appointment,
    AppointmentStatus,
    CancellationReason,
)
from koupe.appointments.queries import get_own_appointment, has_block
from koupe.appointments.schemas import AppointmentAction, CancellationInput
from koupe.conversations.lines import add_appointment_line
from koupe.conversations.models import LineKind
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import InvalidStateError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.professionals.models import ProfessionalProfile
from koupe.reschedules.models import ProposalStatus, RescheduleProposal
from koupe.reviews.models import Review
from koupe.users.models import User

# The reasons that a party can give only from the start time on.
POST_START_REASONS = (
    CancellationReason.NO_SHOW,
    CancellationReason.COULD_NOT_ATTEND,
    CancellationReason.AGREED,
)


def cancel_appointment(
    transaction: Transaction, user: User, *, appointment_id: str, body: CancellationInput
) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    if body.reason_code in POST_START_REASONS:
        require_action(transaction, user, appointment, "report_no_show")
    if body.reason_code is not CancellationReason.NO_SHOW:
        require_action(transaction, user, appointment, "cancel")
    mark_cancelled(
        transaction, appointment, role=user.role, reason_code=body.reason_code, reason=body.reason
    )
    return appointment_id


def complete_appointment(transaction: Transaction, user: User, *, appointment_id: str) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    require_action(transaction, user, appointment, "complete")
    mark_completed(transaction, appointment, completed_at=transaction.now)
    return appointment_id


def require_action(
    transaction: Transaction, user: User, appointment: Appointment, action: AppointmentAction
) -> None:
    review_id = transaction.session.scalar(
        select(Review.id).filter_by(appointment_id=appointment.id)
    )
    actions = rules.list_actions(
        appointment, user.role, has_review=review_id is not None, now=transaction.now
    )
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
    if appointment.status is AppointmentStatus.COMPLETED:
        _get_profile(transaction, appointment).completed_count -= 1
        appointment.completed_at = None
    appointment.status = AppointmentStatus.CANCELLED
    appointment.cancelled_at = transaction.now
    appointment.cancelled_by = role
    appointment.cancellation_reason_code = reason_code
    if reason and has_block(transaction, appointment):
        appointment.withheld_reason = reason
    else:
        appointment.cancellation_reason = reason or None
    appointment.next_reminder_at = None
    if transaction.now >= appointment.start:
        appointment.dispute_deadline = transaction.now + rules.DISPUTE_PERIOD
    is_own_cancellation = reason_code not in (CancellationReason.NO_SHOW, CancellationReason.AGREED)
    set_counted_as_cancelled(
        transaction, appointment, role is Role.PROFESSIONAL and is_own_cancellation
    )
    close_pending_proposal(transaction, appointment, ProposalStatus.CANCELLED)
    notify_other_party(
        transaction,
        appointment,
        role=role,
        kind=NotificationKind.APPOINTMENT_CANCELLED,
        details=build_notification_details(
            appointment, variant=_get_cancellation_variant(appointment, role)
        ),
    )
    if transaction.now < appointment.start and reason_code is not CancellationReason.ACCOUNT_CLOSED:
        _confirm_cancellation(transaction, appointment, role)
    add_appointment_line(transaction, appointment, LineKind.CANCELLED, role=role)
    transaction.emit("appointment:cancelled", appointment.party_ids, appointment.event_payload)


def _confirm_cancellation(transaction: Transaction, appointment: Appointment, role: Role) -> None:
    """Its email removes the event from the calendar of the party who cancelled."""
    create_notification(
        transaction,
        user_id=appointment.get_party_id(role),
        sender_id=None,
        kind=NotificationKind.APPOINTMENT_CANCELLED,
        details=build_notification_details(appointment, variant="own"),
        is_pushed=False,
    )


def mark_completed(
    transaction: Transaction, appointment: Appointment, *, completed_at: datetime
) -> None:
    appointment.status = AppointmentStatus.COMPLETED
    appointment.completed_at = completed_at
    _get_profile(transaction, appointment).completed_count += 1
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def set_counted_as_cancelled(
    transaction: Transaction, appointment: Appointment, is_counted: bool
) -> None:
    """Add the appointment to the professional's public `cancelled_count`, or remove it."""
    if is_counted != appointment.is_counted_as_cancelled:
        appointment.is_counted_as_cancelled = is_counted
        _get_profile(transaction, appointment).cancelled_count += 1 if is_counted else -1


def close_pending_proposal(
    transaction: Transaction, appointment: Appointment, status: ProposalStatus
) -> None:
    transaction.session.execute(
        update(RescheduleProposal)
        .filter_by(appointment_id=appointment.id, status=ProposalStatus.PENDING)
        .values(status=status)
    )


def notify_other_party(
    transaction: Transaction,
    appointment: Appointment,
    *,
    role: Role,
    kind: NotificationKind,
    details: NotificationDetails,
) -> None:
    """Notify of an action by the party with `role`."""
    create_notification(
        transaction,
        user_id=appointment.get_party_id(OTHER_PARTY[role]),
        sender_id=appointment.get_party_id(role),
        kind=kind,
        details=details,
    )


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


def _get_cancellation_variant(appointment: Appointment, role: Role) -> str:
    if appointment.cancellation_reason_code in POST_START_REASONS:
        return f"{role}_{appointment.cancellation_reason_code}"
    return f"{role}_after_start" if appointment.dispute_deadline else role


def _get_profile(transaction: Transaction, appointment: Appointment) -> ProfessionalProfile:
    return transaction.session.get_one(ProfessionalProfile, appointment.professional_id)
