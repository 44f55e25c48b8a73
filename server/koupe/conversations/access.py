"""Selects the conversations that a user may read: their own, and unless booked, unblocked ones."""

from typing import TypeVarTuple

from sqlalchemy import ColumnElement, Select, and_, or_, select

from koupe.appointments.models import Appointment
from koupe.conversations.models import Conversation, Message, Participant
from koupe.conversations.rules import ConversationState
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request
from koupe.users.models import User, build_unblocked_condition

Columns = TypeVarTuple("Columns")

OtherParticipant = create_shared_alias(Participant)

StateSelect = Select[
    Conversation, Participant, Participant, User, ProfessionalProfile, Request, Appointment, bool
]


def filter_visible(statement: Select[*Columns], user: User) -> Select[*Columns]:
    is_booked = and_(
        Appointment.request_id == Conversation.request_id,
        Appointment.professional_id == Conversation.professional_id,
    )
    user_id, other_id = user.id, _get_other_party_column(user)
    return (
        statement.select_from(Participant)
        .join(Conversation, Conversation.id == Participant.conversation_id)
        .join(Request, Request.id == Conversation.request_id)
        .outerjoin(Appointment, is_booked)
        .where(
            lambda: and_(
                Participant.user_id == user_id,
                or_(
                    Appointment.id.is_not(None),
                    ~Request.hidden & build_unblocked_condition(user_id, other_id),
                ),
            )
        )
    )


def select_states(user: User) -> StateSelect:
    """Select the fields of ConversationState, in their order."""
    entities = (Conversation, Participant, OtherParticipant, User, ProfessionalProfile, Request)
    other_id = _get_other_party_column(user)
    is_unblocked = build_unblocked_condition(user.id, other_id)
    return (
        filter_visible(select(*entities, Appointment, is_unblocked), user)
        .join(
            OtherParticipant,
            and_(
                OtherParticipant.conversation_id == Conversation.id,
                OtherParticipant.user_id == other_id,
            ),
        )
        .join(User, User.id == other_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == Conversation.professional_id)
    )


def find_state(
    transaction: Transaction, user: User, conversation_id: str
) -> ConversationState | None:
    row = transaction.session.execute(
        select_states(user).where(Participant.conversation_id == conversation_id)
    ).first()
    return ConversationState(*row) if row else None


def get_state(transaction: Transaction, user: User, conversation_id: str) -> ConversationState:
    state = find_state(transaction, user, conversation_id)
    if state is None:
        raise NotFoundError
    return state


def get_visible_message(transaction: Transaction, user: User, message_id: str) -> Message:
    message = transaction.session.get(Message, message_id)
    if message is None or message.hidden:
        raise NotFoundError
    get_state(transaction, user, message.conversation_id)
    return message


def _get_other_party_column(user: User) -> ColumnElement[str]:
    column = Conversation.professional_id if user.role is Role.CLIENT else Conversation.client_id
    return column.expression
