"""Reads conversations and messages. No response holds the client's account id or address."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, func, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment
from koupe.conversations.access import filter_visible, get_state, select_states
from koupe.conversations.lines import find_conversation
from koupe.conversations.models import Conversation, Message, Participant
from koupe.conversations.rules import ConversationState
from koupe.conversations.schemas import (
    ConversationDetail,
    ConversationPage,
    MessageDetail,
    MessagePage,
)
from koupe.conversations.views import build_conversation, build_message
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.offers.models import Offer
from koupe.users.models import User

WrittenMessage = create_shared_alias(Message)
CandidateMessage = create_shared_alias(Message)


def list_conversations(
    transaction: Transaction, user: User, *, request_id: str | None, page: PageParameters
) -> ConversationPage:
    """List the conversations in which somebody has written, the most recently active first."""
    statement = select_states(user).where(Participant.last_activity_at.is_not(None))
    if request_id:
        statement = statement.where(Conversation.request_id == request_id)
    rows, next_cursor = fetch_page(
        transaction,
        statement,
        page,
        sort_key=(Participant.last_activity_at, Participant.conversation_id),
    )
    total = filter_visible(select(func.sum(Participant.unread_count)), user)
    return ConversationPage(
        items=_build_conversations(transaction, user, [ConversationState(*row) for row in rows]),
        next_cursor=next_cursor,
        unread_count=transaction.session.scalar(total.where(Participant.unread_count > 0)) or 0,
    )


def get_conversation(
    transaction: Transaction, user: User, conversation_id: str
) -> ConversationDetail:
    state = get_state(transaction, user, conversation_id)
    return _build_conversations(transaction, user, [state])[0]


def list_messages(
    transaction: Transaction,
    user: User,
    *,
    conversation_id: str,
    after: int,
    before: int,
    page: PageParameters,
) -> MessagePage:
    conversation = get_conversation(transaction, user, conversation_id)
    condition = and_(
        Message.conversation_id == conversation_id,
        Message.sequence > after,
        Message.sequence < before,
    )
    messages = _fetch_messages(transaction, condition, page, reader_role=user.role)
    return MessagePage(
        items=messages.items, next_cursor=messages.next_cursor, conversation=conversation
    )


def get_own_message(transaction: Transaction, user: User, message_id: str) -> MessageDetail:
    message = transaction.session.get(Message, message_id)
    # The conversation can be erased between a call and its repetition.
    if message is None:
        raise NotFoundError
    return build_message(message, user.role)


def list_appointment_messages(
    transaction: Transaction, appointment: Appointment, page: PageParameters
) -> Page[MessageDetail]:
    """List the booked pair's messages for a moderator, newest first. The caller authorises it."""
    conversation = find_conversation(
        transaction, request_id=appointment.request_id, professional_id=appointment.professional_id
    )
    if conversation is None:
        return Page[MessageDetail](items=[], next_cursor=None)
    condition = Message.conversation_id == conversation.id
    return _fetch_messages(transaction, condition, page, reader_role=Role.MODERATOR)


def _fetch_messages(
    transaction: Transaction,
    condition: ColumnElement[bool],
    page: PageParameters,
    *,
    reader_role: Role,
) -> Page[MessageDetail]:
    rows, next_cursor = fetch_page(
        transaction, select(Message).where(condition), page, sort_key=(Message.sequence,)
    )
    items = [build_message(message, reader_role) for (message,) in rows]
    return Page[MessageDetail](items=items, next_cursor=next_cursor)


def _build_conversations(
    transaction: Transaction, user: User, states: Sequence[ConversationState]
) -> list[ConversationDetail]:
    is_last = and_(
        Message.conversation_id == Conversation.id, Message.sequence == Conversation.last_sequence
    )
    last_written_id = (
        select(CandidateMessage.id)
        .where(
            CandidateMessage.conversation_id == Conversation.id,
            CandidateMessage.line_kind.is_(None),
        )
        .order_by(CandidateMessage.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )
    is_pending_offer = and_(
        Offer.request_id == Conversation.request_id,
        Offer.professional_id == Conversation.professional_id,
        Offer.is_pending(transaction.now),
    )
    rows = transaction.session.execute(
        select(Conversation.id, Message, WrittenMessage, Offer)
        .outerjoin_from(Conversation, Message, is_last)
        .outerjoin(WrittenMessage, WrittenMessage.id == last_written_id)
        .outerjoin(Offer, is_pending_offer)
        .where(Conversation.id.in_([state.conversation.id for state in states]))
    )
    related = {row[0]: row[1:] for row in rows}
    return [
        build_conversation(state, *related[state.conversation.id], user.language, transaction.now)
        for state in states
    ]
