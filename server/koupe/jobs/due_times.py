"""Corrects the outbox's due times after the system clock has been set back."""

from datetime import timedelta

from sqlalchemy import update

from koupe.db.transaction import Transaction
from koupe.jobs import emails, pushes
from koupe.notifications.models import Notification

CHANNELS = (
    (Notification.push_due_at, Notification.push_attempt_count, pushes.RETRY_DELAYS),
    (Notification.email_due_at, Notification.email_attempt_count, emails.RETRY_DELAYS),
)


def clamp_due_times(transaction: Transaction) -> bool:
    """Limit each entry's remaining wait to the delay of its attempt. Needs only one batch."""
    for due_at_column, attempt_count_column, retry_delays in CHANNELS:
        for attempt_count, delay in enumerate((timedelta(), *retry_delays)):
            latest_due_at = transaction.now + delay
            transaction.session.execute(
                update(Notification)
                .where(due_at_column > latest_due_at, attempt_count_column == attempt_count)
                .values({due_at_column: latest_due_at})
            )
    return False
