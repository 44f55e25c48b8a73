"""Erases conversations, with their messages and photos."""

from collections.abc import Sequence

from sqlalchemy import Select, delete, select

from koupe.conversations.models import Conversation, Message, Participant
from koupe.db.transaction import Transaction
from koupe.moderation.models import Report
from koupe.uploads.models import Upload
from koupe.uploads.service import delete_uploads


def erase_user_conversations(transaction: Transaction, user_id: str) -> None:
    _erase_conversations(
        transaction, select(Participant.conversation_id).filter_by(user_id=user_id)
    )


def erase_request_conversations(transaction: Transaction, request_ids: Sequence[str]) -> None:
    _erase_conversations(
        transaction, select(Conversation.id).where(Conversation.request_id.in_(request_ids))
    )


def _erase_conversations(transaction: Transaction, selected_ids: Select[str]) -> None:
    session = transaction.session
    conversations = session.scalars(
        select(Conversation).where(Conversation.id.in_(selected_ids))
    ).all()
    for conversation in conversations:
        transaction.emit("conversation:changed", conversation.party_ids, conversation.event_payload)
    ids = [conversation.id for conversation in conversations]
    message_ids = select(Message.id).where(Message.conversation_id.in_(ids))
    delete_uploads(transaction, Upload.parent_id.in_(message_ids))
    for report in session.scalars(select(Report).where(Report.target_id.in_(message_ids))):
        report.reported_text = None
    session.execute(delete(Message).where(Message.conversation_id.in_(ids)))
    session.execute(delete(Participant).where(Participant.conversation_id.in_(ids)))
    session.execute(delete(Conversation).where(Conversation.id.in_(ids)))
