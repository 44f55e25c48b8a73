"""The sections that conversations add to a data export. None holds the other party's account id."""

from typing import Any

from sqlalchemy import Select, select

from koupe.conversations.models import Conversation, Message, Participant
from koupe.uploads.models import Upload
from koupe.users.models import User


def select_conversation_sections(user: User) -> dict[str, Select[*tuple[Any, ...]]]:
    is_listed = (Participant.user_id == user.id) & Participant.last_activity_at.is_not(None)
    own_ids = select(Participant.conversation_id).where(is_listed)
    is_exported = Message.conversation_id.in_(own_ids) & (
        ~Message.hidden | (Message.sender_role == user.role)
    )
    columns = [column for column in Message.__table__.c if column.name != "idempotency_key"]
    return {
        "conversations": select(Conversation.id, Conversation.request_id, Participant.read_at)
        .join_from(Participant, Conversation)
        .where(is_listed),
        "messages": select(*columns)
        .where(is_exported)
        .order_by(Message.conversation_id, Message.sequence),
        "received-photos": select(Upload.id, Upload.purpose, Upload.content_type)
        .join_from(Message, Upload, Upload.id == Message.photo_id)
        .where(is_exported, Message.sender_role != user.role),
    }
