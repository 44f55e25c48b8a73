"""Whether a conversation is writable, and what it offers each party now."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.rules import are_contacts_shared
from koupe.clock import to_local_time
from koupe.conversations.models import Conversation, Participant, QuickReply
from koupe.conversations.schemas import ClosedReason
from koupe.enums import Role
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request, RequestStatus
from koupe.users.models import User

MAX_UNANSWERED_MESSAGES = 3
CANCELLATION_GRACE_PERIOD = timedelta(hours=24)
# Covers an appointment that starts shortly after midnight.
TRAVEL_PERIOD = timedelta(hours=3)

REASONS_BY_REQUEST_STATUS = {
    RequestStatus.BOOKED: ClosedReason.OTHER_OFFER_CHOSEN,
    RequestStatus.CANCELLED: ClosedReason.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: ClosedReason.REQUEST_EXPIRED,
}


@dataclass(frozen=True)
class ConversationState:
    """A conversation and the rows that its rules depend on, as one party sees them."""

    conversation: Conversation
    own: Participant
    other: Participant
    other_user: User
    profile: ProfessionalProfile
    request: Request
    # Set only if the request was booked with this conversation's professional.
    appointment: Appointment | None
    is_unblocked: bool

    @property
    def role(self) -> Role:
        is_client = self.own.user_id == self.conversation.client_id
        return Role.CLIENT if is_client else Role.PROFESSIONAL

    @property
    def is_invited(self) -> bool:
        return self.request.invited_professional_id == self.conversation.professional_id

    @property
    def is_client_named(self) -> bool:
        """An earlier booking alone does not count: it must not name an anonymous request."""
        is_returning = self.is_invited and self.request.is_returning_client
        return self.appointment is not None or is_returning


def get_closed_reason(state: ConversationState, now: datetime) -> ClosedReason | None:
    is_available = state.is_unblocked and state.other_user.suspended_at is None
    if state.appointment:
        # An ended conversation keeps its reason, so that a block from an anonymous request
        # identifies its client only where messages have to stop.
        reason = _get_booked_closed_reason(state.appointment, now)
        return reason or (None if is_available else ClosedReason.UNAVAILABLE)
    has_declined = state.is_invited and state.request.is_invitation_declined
    can_offer = state.profile.can_offer_in(state.request.country)
    if has_declined or not (is_available and can_offer):
        return ClosedReason.UNAVAILABLE
    return REASONS_BY_REQUEST_STATUS.get(state.request.get_status(now))


def count_remaining_messages(state: ConversationState) -> int | None:
    """Return None when the caller has no limit."""
    if state.role is Role.CLIENT or state.appointment or state.other.sent_count > 0:
        return None
    return MAX_UNANSWERED_MESSAGES - state.own.sent_count


def list_quick_replies(
    state: ConversationState, now: datetime, *, has_offer: bool
) -> list[QuickReply]:
    if state.appointment:
        if not _is_appointment_day(state.appointment, now):
            return []
        return [QuickReply.ON_MY_WAY, QuickReply.RUNNING_LATE, QuickReply.ARRIVED]
    if state.own.sent_count > 0:
        return []
    if state.role is Role.PROFESSIONAL:
        return [QuickReply.ASK_PHOTO]
    return [QuickReply.ASK_INCLUDED] if has_offer and state.other.sent_count == 0 else []


def _get_booked_closed_reason(appointment: Appointment, now: datetime) -> ClosedReason | None:
    if appointment.status is AppointmentStatus.CANCELLED:
        cancelled_at = appointment.cancelled_at
        is_recent = cancelled_at is not None and now < cancelled_at + CANCELLATION_GRACE_PERIOD
        return None if is_recent else ClosedReason.APPOINTMENT_CANCELLED
    return None if are_contacts_shared(appointment, now) else ClosedReason.CONTACT_ENDED


def _is_appointment_day(appointment: Appointment, now: datetime) -> bool:
    local_start = to_local_time(appointment.start, appointment.country)
    day_start = local_start.replace(hour=0, minute=0)
    is_scheduled = appointment.status is AppointmentStatus.SCHEDULED
    return (
        is_scheduled and min(day_start, appointment.start - TRAVEL_PERIOD) <= now < appointment.end
    )
