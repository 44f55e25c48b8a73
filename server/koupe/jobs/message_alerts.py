"""Queues a push or an email for each conversation whose messages have stayed unread."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal

from sqlalchemy import select
from sqlalchemy.orm import Mapped

from koupe.conversations.access import find_state
from koupe.conversations.models import Participant
from koupe.db.transaction import Transaction
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import Notification, NotificationKind
from koupe.users.models import User

BATCH_SIZE = 50


def queue_message_alerts(transaction: Transaction) -> bool:
    """Queue one batch of each channel, and return whether more may be due."""
    now = transaction.now
    push_recipients = _list_due_recipients(transaction, Participant.push_due_at)
    for recipient in push_recipients:
        recipient.push_due_at, recipient.pushed_at = None, now
        _queue_alert(transaction, recipient, "push")
    email_recipients = _list_due_recipients(transaction, Participant.email_due_at)
    for recipient in email_recipients:
        recipient.email_due_at = None
        _queue_alert(transaction, recipient, "email")
    return bool(push_recipients or email_recipients)


def _list_due_recipients(
    transaction: Transaction, due_at_column: Mapped[datetime | None]
) -> Sequence[Participant]:
    return transaction.session.scalars(
        select(Participant).where(due_at_column <= transaction.now).limit(BATCH_SIZE)
    ).all()


def _queue_alert(
    transaction: Transaction, recipient: Participant, channel: Literal["push", "email"]
) -> None:
    user = transaction.session.get_one(User, recipient.user_id)
    state = find_state(transaction, user, recipient.conversation_id)
    if state is None or not state.is_unblocked or user.suspended_at:
        return
    details = NotificationDetails(
        conversation_id=recipient.conversation_id, service_type=state.request.service_type
    )
    transaction.session.add(
        Notification(
            user_id=user.id,
            kind=NotificationKind.NEW_MESSAGE,
            details=details.model_dump(mode="json", exclude_none=True),
            is_read=True,
            created_at=transaction.now,
            push_due_at=transaction.now if channel == "push" else None,
            email_due_at=transaction.now if channel == "email" else None,
        )
    )
    transaction.outbox_kinds.add(channel)
