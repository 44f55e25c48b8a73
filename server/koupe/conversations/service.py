"""Opens conversations, sends messages and marks them read."""

from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import func, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.conversations import lines, rules
from koupe.conversations.access import get_state
from koupe.conversations.models import Conversation, LineKind, Message, Participant
from koupe.conversations.queries import get_conversation
from koupe.conversations.rules import ConversationState
from koupe.conversations.schemas import ConversationDetail, ConversationInput, MessageInput
from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import (
    ConversationClosedError,
    InvalidInputError,
    NotFoundError,
    UnansweredMessageLimitError,
)
from koupe.offers.models import Offer
from koupe.quotas import service as quotas
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request
from koupe.reschedules.models import RescheduleProposal
from koupe.uploads.models import UploadPurpose
from koupe.uploads.service import attach_upload
from koupe.users.models import User

# A conversation that is on screen is marked read within this delay, which cancels the push.
PUSH_DELAY = timedelta(seconds=2)
MIN_PUSH_INTERVAL = timedelta(minutes=5)
EMAIL_DELAY = timedelta(minutes=30)


def open_conversation(
    transaction: Transaction, user: User, *, body: ConversationInput
) -> ConversationDetail:
    professional_id = _resolve_professional_id(transaction, user, body)
    conversation = lines.find_conversation(
        transaction, request_id=body.request_id, professional_id=professional_id
    ) or _create_conversation(transaction, user, body.request_id, professional_id)
    return get_conversation(transaction, user, conversation.id)


def send_message(
    transaction: Transaction,
    user: User,
    *,
    conversation_id: str,
    body: MessageInput,
    idempotency_key: str | None = None,
) -> str:
    state = get_state(transaction, user, conversation_id)
    _validate_content(body)
    _require_writable(transaction, state)
    if rules.count_remaining_messages(state) == 0:
        raise UnansweredMessageLimitError
    quotas.consume_quota(transaction, quotas.MESSAGES, user.id)
    message = Message(
        id=generate_id(),
        sender_role=user.role,
        text=body.text or None,
        photo_id=body.photo_id,
        quick_reply=body.quick_reply,
        idempotency_key=idempotency_key,
    )
    if body.photo_id is not None:
        attach_upload(
            transaction,
            user,
            upload_id=body.photo_id,
            purpose=UploadPurpose.MESSAGE,
            parent_id=message.id,
            field_name="photoId",
        )
    state.own.sent_count += 1
    _add_unread_message(transaction, state.other)
    lines.append_message(transaction, state.conversation, message)
    return message.id


def mark_read(
    transaction: Transaction, user: User, *, conversation_id: str, sequence: int | None
) -> None:
    """Mark the messages up to `sequence` read, or all of them when it is None."""
    state = get_state(transaction, user, conversation_id)
    conversation, participant = state.conversation, state.own
    newest = conversation.last_sequence
    read_sequence = newest if sequence is None else min(sequence, newest)
    if participant.unread_count == 0 or read_sequence <= participant.read_sequence:
        return
    participant.read_sequence, participant.read_at = read_sequence, transaction.now
    participant.unread_count = transaction.session.scalars(
        select(func.count()).where(
            Message.conversation_id == conversation_id,
            Message.sequence > read_sequence,
            Message.sender_role != user.role,
            Message.line_kind.is_(None),
        )
    ).one()
    if participant.unread_count == 0:
        participant.push_due_at = participant.email_due_at = None
    user_ids = conversation.party_ids if state.is_unblocked else [user.id]
    transaction.emit("conversation:changed", user_ids, conversation.event_payload)


def set_message_hidden(transaction: Transaction, target_id: str, *, is_hidden: bool) -> None:
    message = transaction.session.get_one(Message, target_id)
    conversation = transaction.session.get_one(Conversation, message.conversation_id)
    message.hidden = is_hidden
    lines.invalidate_history(transaction, conversation)


def _resolve_professional_id(transaction: Transaction, user: User, body: ConversationInput) -> str:
    if user.role is Role.PROFESSIONAL:
        if body.professional_id not in (None, user.id):
            raise NotFoundError
        return user.id
    if body.professional_id is not None:
        return body.professional_id
    booked_id = transaction.session.scalar(
        select(Appointment.professional_id).filter_by(request_id=body.request_id, client_id=user.id)
    )
    if booked_id is None:
        raise InvalidInputError({"professionalId": "required"})
    return booked_id


def _create_conversation(
    transaction: Transaction, user: User, request_id: str, professional_id: str
) -> Conversation:
    session = transaction.session
    pair = {"request_id": request_id, "professional_id": professional_id}
    appointment = session.scalar(select(Appointment).filter_by(**pair))
    offers = session.scalars(select(Offer).filter_by(**pair, hidden=False)).all()
    if appointment and user.id in appointment.party_ids:
        # The booking stays even if a moderator has hidden its request.
        request = session.get_one(Request, request_id)
    else:
        request = get_visible_request(transaction, user, request_id)
        if user.role is Role.CLIENT and not offers:
            raise NotFoundError
    conversation = transaction.insert(
        Conversation(**pair, client_id=request.client_id, created_at=transaction.now)
    )
    session.add_all(
        Participant(conversation_id=conversation.id, user_id=user_id)
        for user_id in conversation.party_ids
    )
    # If this raises, the rows are rolled back.
    _require_writable(transaction, get_state(transaction, user, conversation.id))
    quotas.consume_quota(transaction, quotas.CONVERSATIONS, user.id)
    _add_opening_line(transaction, offers, appointment)
    return conversation


def _add_opening_line(
    transaction: Transaction, offers: Sequence[Offer], appointment: Appointment | None
) -> None:
    """State what the pair had agreed or offered before the conversation existed."""
    if appointment is None:
        for offer in offers:
            if offer.is_pending(transaction.now):
                lines.add_offer_line(transaction, offer, LineKind.OFFER_SENT)
    elif appointment.status is AppointmentStatus.CANCELLED and appointment.cancelled_by:
        role = appointment.cancelled_by
        lines.add_appointment_line(transaction, appointment, LineKind.CANCELLED, role=role)
    else:
        lines.add_appointment_line(transaction, appointment, LineKind.BOOKED, role=Role.CLIENT)
        _add_pending_proposal_line(transaction, appointment)


def _add_pending_proposal_line(transaction: Transaction, appointment: Appointment) -> None:
    proposal = transaction.session.scalar(
        select(RescheduleProposal).where(
            RescheduleProposal.appointment_id == appointment.id,
            RescheduleProposal.is_pending(transaction.now),
        )
    )
    if proposal:
        lines.add_appointment_line(
            transaction,
            appointment,
            LineKind.RESCHEDULE_PROPOSED,
            role=proposal.proposed_by,
            start=proposal.start,
        )


def _require_writable(transaction: Transaction, state: ConversationState) -> None:
    if reason := rules.get_closed_reason(state, transaction.now):
        raise ConversationClosedError(f"The conversation is read-only: closedReason={reason}.")


def _validate_content(body: MessageInput) -> None:
    has_content = bool(body.text) or body.photo_id is not None
    if body.quick_reply and has_content:
        raise InvalidInputError({"quickReply": "invalid"})
    if not (body.quick_reply or has_content):
        raise InvalidInputError({"text": "required"})


def _add_unread_message(transaction: Transaction, recipient: Participant) -> None:
    now = transaction.now
    if recipient.unread_count == 0:
        recipient.email_due_at = now + EMAIL_DELAY
    recipient.unread_count += 1
    if recipient.push_due_at is None:
        allowed_at = recipient.pushed_at + MIN_PUSH_INTERVAL if recipient.pushed_at else now
        recipient.push_due_at = max(now + PUSH_DELAY, allowed_at)
