"""Appends to a conversation. Other features record their changes here, if the pair has one."""

from datetime import datetime

from sqlalchemy import select, update

from koupe.appointments.models import Appointment
from koupe.conversations.models import Conversation, LineKind, Message, Participant
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.offers.models import Offer


def find_conversation(
    transaction: Transaction, *, request_id: str, professional_id: str
) -> Conversation | None:
    return transaction.session.scalar(
        select(Conversation).filter_by(request_id=request_id, professional_id=professional_id)
    )


def append_message(transaction: Transaction, conversation: Conversation, message: Message) -> None:
    conversation.last_sequence += 1
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    message.created_at = transaction.now
    transaction.insert(message)
    for participant in transaction.session.scalars(
        select(Participant).filter_by(conversation_id=conversation.id)
    ):
        if participant.last_activity_at or message.line_kind is None:
            participant.last_activity_at = transaction.now
    transaction.emit(
        "message:new",
        conversation.party_ids,
        conversation.event_payload | {"messageId": message.id},
    )


def add_offer_line(
    transaction: Transaction,
    offer: Offer,
    kind: LineKind,
    *,
    previous_price_cents: int | None = None,
) -> None:
    """`previous_price_cents` is the price before an edit."""
    conversation = _find_pair_conversation(transaction, offer)
    if conversation is None:
        return
    if previous_price_cents != offer.price_cents:
        conversation.previous_price_cents = previous_price_cents
    line = Message(
        line_kind=kind,
        sender_role=Role.PROFESSIONAL,
        price_cents=offer.price_cents,
        previous_price_cents=previous_price_cents,
        start=offer.proposed_start,
    )
    append_message(transaction, conversation, line)


def add_appointment_line(
    transaction: Transaction,
    appointment: Appointment,
    kind: LineKind,
    *,
    role: Role,
    start: datetime | None = None,
) -> None:
    """`role` is the party that acted, and `start` defaults to the appointment's.

    A line holds no typed text, so it is also added between users with a block.
    """
    conversation = _find_pair_conversation(transaction, appointment)
    if conversation is None:
        return
    line = Message(
        line_kind=kind,
        sender_role=role,
        price_cents=appointment.price_cents,
        start=start or appointment.start,
    )
    append_message(transaction, conversation, line)


def revert_cancellation_line(transaction: Transaction, appointment: Appointment) -> None:
    conversation = _find_pair_conversation(transaction, appointment)
    if conversation is None:
        return
    transaction.session.execute(
        update(Message)
        .filter_by(conversation_id=conversation.id, line_kind=LineKind.CANCELLED)
        .values(line_kind=LineKind.CANCELLATION_REVERTED)
    )
    invalidate_history(transaction, conversation)


def invalidate_history(transaction: Transaction, conversation: Conversation) -> None:
    """Make both parties refetch the conversation, after a change to a stored message."""
    conversation.history_version += 1
    transaction.emit("conversation:changed", conversation.party_ids, conversation.event_payload)


def _find_pair_conversation(
    transaction: Transaction, subject: Offer | Appointment
) -> Conversation | None:
    return find_conversation(
        transaction, request_id=subject.request_id, professional_id=subject.professional_id
    )
