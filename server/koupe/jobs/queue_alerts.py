"""Notifies the moderators of new items in the queue."""

from datetime import datetime, timedelta

from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.moderation.queue import find_newest_queue_time
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import IS_INBOX_ENTRY, Notification, NotificationKind
from koupe.notifications.service import create_notification
from koupe.users.moderators import list_moderator_ids

EMAIL_INTERVAL = timedelta(hours=1)


def notify_moderators(transaction: Transaction) -> bool:
    """One push, and one email, covers every waiting item that was queued since the last."""
    queued_at = find_newest_queue_time(transaction)
    if queued_at is None:
        return False
    for moderator_id in list_moderator_ids(transaction):
        last_push = _find_last_alert(transaction, moderator_id, NotificationKind.QUEUE_ALERT)
        if last_push is None or last_push.created_at < queued_at:
            _create_alert(transaction, moderator_id, NotificationKind.QUEUE_ALERT)
        last_email = _find_last_alert(transaction, moderator_id, NotificationKind.QUEUE_DIGEST)
        if last_email is None or _is_next_email_due(last_email, queued_at, transaction.now):
            _create_alert(transaction, moderator_id, NotificationKind.QUEUE_DIGEST)
    return False


def _is_next_email_due(last_email: Notification, queued_at: datetime, now: datetime) -> bool:
    """An email that is still being retried also covers the newer items."""
    return (
        last_email.email_due_at is None
        and last_email.created_at < queued_at
        and last_email.created_at + EMAIL_INTERVAL <= now
    )


def _find_last_alert(
    transaction: Transaction, moderator_id: str, kind: NotificationKind
) -> Notification | None:
    return transaction.session.scalar(
        select(Notification)
        .where(Notification.user_id == moderator_id, IS_INBOX_ENTRY, Notification.kind == kind)
        .order_by(Notification.created_at.desc())
        .limit(1)
    )


def _create_alert(transaction: Transaction, moderator_id: str, kind: NotificationKind) -> None:
    create_notification(
        transaction,
        user_id=moderator_id,
        sender_id=None,
        kind=kind,
        details=NotificationDetails(),
        is_pushed=kind is NotificationKind.QUEUE_ALERT,
    )
