"""Erases conversations, with their messages and photos."""

from collections.abc import Sequence

from sqlalchemy import Select, delete, select, update

from koupe.conversations.models import Conversation, Message, Participant
from koupe.db.transaction import Transaction
from koupe.moderation.models import Decision, Report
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
    _erase_moderation_copies(transaction, message_ids)
    session.execute(delete(Message).where(Message.conversation_id.in_(ids)))
    session.execute(delete(Participant).where(Participant.conversation_id.in_(ids)))
    session.execute(delete(Conversation).where(Conversation.id.in_(ids)))


def _erase_moderation_copies(transaction: Transaction, message_ids: Select[str]) -> None:
    """An erased message leaves no text in its reports, and can no longer be restored."""
    session = transaction.session
    for report in session.scalars(select(Report).where(Report.target_id.in_(message_ids))).all():
        report.reported_text = None
        session.execute(
            update(Decision)
            .filter_by(subject_id=report.author_id, report_id=report.id)
            .values(is_in_effect=False)
        )
