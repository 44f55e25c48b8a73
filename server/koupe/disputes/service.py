"""Settles a cancellation that was made from the start time on, with or without a dispute."""

from koupe.appointments.models import OTHER_PARTY, Appointment, CancellationReason
from koupe.appointments.queries import get_own_appointment
from koupe.appointments.service import (
    build_notification_details,
    mark_completed,
    require_action,
    set_counted_as_cancelled,
)
from koupe.conversations.lines import revert_cancellation_line
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute, DisputeOutcome
from koupe.disputes.schemas import DisputeInput
from koupe.enums import Role
from koupe.errors import InvalidStateError, NotFoundError
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change

ABSENT_ROLES = {
    DisputeOutcome.CLIENT_ABSENT: Role.CLIENT,
    DisputeOutcome.PROFESSIONAL_ABSENT: Role.PROFESSIONAL,
}


def create_dispute(
    transaction: Transaction, user: User, *, appointment_id: str, body: DisputeInput
) -> str:
    """Return the appointment's id."""
    appointment = get_own_appointment(transaction, user, appointment_id)
    require_action(transaction, user, appointment, "dispute")
    appointment.dispute_deadline = None
    appointment.is_disputed = True
    transaction.insert(
        Dispute(
            appointment_id=appointment.id,
            opened_by=user.role,
            text=body.text,
            created_at=transaction.now,
        )
    )
    _notify_party(transaction, appointment, OTHER_PARTY[user.role], NotificationKind.DISPUTE_OPENED)
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)
    emit_moderation_change(transaction)
    return appointment.id


def decide_dispute(
    transaction: Transaction, moderator: User, *, dispute_id: str, outcome: DisputeOutcome
) -> None:
    dispute = transaction.session.get(Dispute, dispute_id)
    if dispute is None:
        raise NotFoundError
    if dispute.outcome:
        raise InvalidStateError(f"The dispute already has outcome={dispute.outcome}.")
    dispute.outcome = outcome
    dispute.moderator_id = moderator.id
    dispute.decided_at = transaction.now
    appointment = transaction.session.get_one(Appointment, dispute.appointment_id)
    _record_absence(transaction, appointment, ABSENT_ROLES.get(outcome))
    if outcome is DisputeOutcome.TOOK_PLACE:
        _revert_cancellation(transaction, appointment)
    for role in (Role.CLIENT, Role.PROFESSIONAL):
        variant = _get_outcome_variant(outcome, role)
        _notify_party(transaction, appointment, role, NotificationKind.DISPUTE_DECIDED, variant)
    emit_moderation_change(transaction)


def end_dispute_period(transaction: Transaction, appointment: Appointment) -> None:
    """Confirm a reported no-show that the other party has not disputed."""
    appointment.dispute_deadline = None
    reporter_role = appointment.cancelled_by
    if reporter_role and appointment.cancellation_reason_code is CancellationReason.NO_SHOW:
        _record_absence(transaction, appointment, OTHER_PARTY[reporter_role])


def _record_absence(transaction: Transaction, appointment: Appointment, role: Role | None) -> None:
    appointment.absent_role = role
    set_counted_as_cancelled(transaction, appointment, role is Role.PROFESSIONAL)
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def _revert_cancellation(transaction: Transaction, appointment: Appointment) -> None:
    """Complete the appointment now, which starts the client's review period."""
    appointment.cancelled_at = appointment.cancelled_by = None
    appointment.cancellation_reason_code = None
    appointment.cancellation_reason = appointment.withheld_reason = None
    mark_completed(transaction, appointment, completed_at=transaction.now)
    revert_cancellation_line(transaction, appointment)


def _get_outcome_variant(outcome: DisputeOutcome, recipient_role: Role) -> str:
    if ABSENT_ROLES.get(outcome) is recipient_role:
        return "recipient_absent"
    if outcome is DisputeOutcome.TOOK_PLACE:
        return f"{outcome}_{recipient_role}"
    return outcome


def _notify_party(
    transaction: Transaction,
    appointment: Appointment,
    recipient_role: Role,
    kind: NotificationKind,
    variant: str | None = None,
) -> None:
    create_notification(
        transaction,
        user_id=appointment.get_party_id(recipient_role),
        sender_id=None,
        kind=kind,
        details=build_notification_details(appointment, variant=variant),
    )
