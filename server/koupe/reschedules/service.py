"""Proposes a new start for an appointment, and answers the proposal."""

from datetime import datetime, timedelta

from sqlalchemy import delete, func, select

from koupe.appointments.models import Appointment
from koupe.appointments.queries import get_own_appointment, has_block
from koupe.appointments.rules import get_next_reminder_time, list_proposal_actions
from koupe.appointments.schemas import ProposalAction
from koupe.appointments.service import (
    build_notification_details,
    close_pending_proposal,
    notify_other_party,
    require_action,
)
from koupe.availability.intervals import Interval
from koupe.availability.queries import is_professional_free
from koupe.bookings.service import LOCATION_RETENTION
from koupe.clock import to_local_time
from koupe.conversations.lines import add_appointment_line
from koupe.conversations.models import LineKind
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import (
    InvalidInputError,
    InvalidStateError,
    ProfessionalUnavailableError,
    RescheduleLimitError,
)
from koupe.notifications.models import IS_INBOX_ENTRY, Notification, NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer
from koupe.offers.service import withdraw_overlapping_offers
from koupe.requests.models import Request
from koupe.reschedules.models import ProposalStatus, RescheduleProposal
from koupe.reschedules.queries import get_own_proposal, list_allowed_dates
from koupe.reschedules.schemas import ProposalInput
from koupe.users.models import User

# For one party and appointment. Each proposal notifies the other party, even across a block.
MAX_PROPOSALS_PER_DAY = 10

ANNOUNCEMENTS = {
    ProposalStatus.PENDING: (NotificationKind.RESCHEDULE_PROPOSED, LineKind.RESCHEDULE_PROPOSED),
    ProposalStatus.DECLINED: (NotificationKind.RESCHEDULE_DECLINED, LineKind.RESCHEDULE_DECLINED),
    ProposalStatus.WITHDRAWN: (
        NotificationKind.RESCHEDULE_WITHDRAWN,
        LineKind.RESCHEDULE_WITHDRAWN,
    ),
}


def create_proposal(
    transaction: Transaction, user: User, *, appointment_id: str, body: ProposalInput
) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    require_action(transaction, user, appointment, "reschedule")
    _check_proposal_limit(transaction, appointment, user.role)
    _validate_start(transaction, appointment, body.start)
    close_pending_proposal(transaction, appointment, ProposalStatus.SUPERSEDED)
    proposal = RescheduleProposal(
        appointment_id=appointment.id,
        proposed_by=user.role,
        start=body.start,
        message=None if has_block(transaction, appointment) else body.message or None,
        expires_at=min(body.start, appointment.start),
        created_at=transaction.now,
    )
    transaction.insert(proposal)
    _announce_proposal(transaction, proposal, appointment, user.role)
    return proposal.id


def accept_proposal(transaction: Transaction, user: User, *, proposal_id: str) -> str:
    """Move the appointment and return its id."""
    proposal, appointment = _get_pending_proposal(transaction, user, proposal_id, "accept")
    if not _is_free(transaction, appointment, proposal.start):
        raise ProfessionalUnavailableError
    proposal.status = ProposalStatus.ACCEPTED
    _move_appointment(transaction, appointment, proposal.start)
    add_appointment_line(transaction, appointment, LineKind.RESCHEDULE_ACCEPTED, role=user.role)
    for party_id in appointment.party_ids:
        create_notification(
            transaction,
            user_id=party_id,
            sender_id=user.id,
            kind=NotificationKind.APPOINTMENT_RESCHEDULED,
            details=build_notification_details(appointment),
            is_pushed=party_id != user.id,
        )
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)
    return appointment.id


def decline_proposal(transaction: Transaction, user: User, *, proposal_id: str) -> str:
    proposal, appointment = _get_pending_proposal(transaction, user, proposal_id, "decline")
    proposal.status = ProposalStatus.DECLINED
    _announce_proposal(transaction, proposal, appointment, user.role)
    return proposal.id


def withdraw_proposal(transaction: Transaction, user: User, *, proposal_id: str) -> str:
    proposal, appointment = _get_pending_proposal(transaction, user, proposal_id, "withdraw")
    proposal.status = ProposalStatus.WITHDRAWN
    _announce_proposal(transaction, proposal, appointment, user.role)
    return proposal.id


def expire_proposal(transaction: Transaction, proposal: RescheduleProposal) -> None:
    appointment = transaction.session.get_one(Appointment, proposal.appointment_id)
    proposal.status = ProposalStatus.EXPIRED
    if transaction.now < appointment.start:
        create_notification(
            transaction,
            user_id=appointment.get_party_id(proposal.proposed_by),
            sender_id=None,
            kind=NotificationKind.RESCHEDULE_EXPIRED,
            details=build_notification_details(appointment),
        )
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def _get_pending_proposal(
    transaction: Transaction, user: User, proposal_id: str, action: ProposalAction
) -> tuple[RescheduleProposal, Appointment]:
    proposal, appointment = get_own_proposal(transaction, user, proposal_id)
    actions = list_proposal_actions(proposal, user.role, transaction.now)
    if action not in actions:
        raise InvalidStateError(f"action={action} is not among the allowed actions {actions}.")
    return proposal, appointment


def _check_proposal_limit(transaction: Transaction, appointment: Appointment, role: Role) -> None:
    recent_count = transaction.session.scalars(
        select(func.count()).where(
            RescheduleProposal.appointment_id == appointment.id,
            RescheduleProposal.proposed_by == role,
            RescheduleProposal.created_at > transaction.now - timedelta(days=1),
        )
    ).one()
    if recent_count >= MAX_PROPOSALS_PER_DAY:
        raise RescheduleLimitError(
            f"The limit of {MAX_PROPOSALS_PER_DAY} proposals a day is reached."
        )


def _validate_start(transaction: Transaction, appointment: Appointment, start: datetime) -> None:
    if start <= transaction.now:
        raise InvalidInputError({"start": "time_passed"})
    day = to_local_time(start, appointment.country).date()
    if day not in list_allowed_dates(appointment, transaction.now):
        raise InvalidInputError({"start": "date_out_of_range"})
    if start == appointment.start:
        raise InvalidInputError({"start": "start_unchanged"})
    if not _is_free(transaction, appointment, start):
        raise InvalidInputError({"start": "schedule_conflict"})


def _is_free(transaction: Transaction, appointment: Appointment, start: datetime) -> bool:
    return is_professional_free(
        transaction,
        appointment.professional_id,
        Interval(start, start + appointment.duration),
        ignored_appointment_id=appointment.id,
    )


def _move_appointment(transaction: Transaction, appointment: Appointment, start: datetime) -> None:
    session = transaction.session
    appointment.previous_start = appointment.start
    appointment.start, appointment.end = start, start + appointment.duration
    appointment.reschedule_count += 1
    _replace_reminders(transaction, appointment)
    session.get_one(Request, appointment.request_id).erase_at = appointment.end + LOCATION_RETENTION
    # Both parties still see the accepted offer in their lists.
    offer = session.get_one(Offer, appointment.offer_id)
    offer.proposed_start = start
    transaction.emit("offer:changed", appointment.party_ids, offer.event_payload)
    withdraw_overlapping_offers(
        transaction, appointment.professional_id, Interval(appointment.start, appointment.end)
    )


def _replace_reminders(transaction: Transaction, appointment: Appointment) -> None:
    """Delete the reminders that name the previous start, with their unsent pushes."""
    transaction.session.execute(
        delete(Notification).where(
            Notification.user_id.in_(appointment.party_ids),
            IS_INBOX_ENTRY,
            Notification.kind == NotificationKind.APPOINTMENT_REMINDER,
            Notification.details["appointment_id"].as_string() == appointment.id,
        )
    )
    appointment.next_reminder_at = get_next_reminder_time(appointment, after=transaction.now)


def _announce_proposal(
    transaction: Transaction, proposal: RescheduleProposal, appointment: Appointment, role: Role
) -> None:
    """Tell the other party that the party with `role` made, declined or withdrew the proposal."""
    notification_kind, line_kind = ANNOUNCEMENTS[proposal.status]
    details = build_notification_details(appointment)
    if proposal.status is ProposalStatus.PENDING:
        details = details.model_copy(update={"start": proposal.start, "variant": role})
    notify_other_party(transaction, appointment, role=role, kind=notification_kind, details=details)
    add_appointment_line(transaction, appointment, line_kind, role=role, start=proposal.start)
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)
