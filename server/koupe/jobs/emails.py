"""Sends the outbox's emails. An attempt is recorded after the send, so a crash loses none."""

import asyncio
from datetime import timedelta
from functools import partial

import structlog
from sqlalchemy import select

from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.emails.rendering import build_email
from koupe.errors import EmailUnavailableError
from koupe.jobs.attempts import commit_attempt
from koupe.mailer import Email, Mailer, RecipientRejectedError
from koupe.notifications.models import Notification
from koupe.notifications.preferences import IS_EMAIL_ENABLED
from koupe.notifications.time_zones import list_time_zones
from koupe.users.models import NotificationPreferences, User

logger = structlog.get_logger()

# Also the number of concurrent SMTP connections.
BATCH_SIZE = 5
RETRY_DELAYS = tuple(timedelta(minutes=minutes) for minutes in (1, 5, 15, 60, 240, 720))


async def send_due_emails(database: Database, mailer: Mailer) -> bool:
    """Send one batch, and return whether more emails may be due."""
    emails = await database.run_read_transaction(_load_due_emails)
    if not emails:
        return False
    failed_ids: set[str] = set()

    async def send_email(notification_id: str, email: Email) -> None:
        try:
            await mailer.send(email)
        except RecipientRejectedError:
            logger.warning("notification_email_rejected", notification_id=notification_id)
        except EmailUnavailableError:
            logger.warning("notification_email_failed", notification_id=notification_id)
            failed_ids.add(notification_id)

    await asyncio.gather(*(send_email(key, email) for key, email in emails.items() if email))
    await commit_attempt(
        database, partial(_record_attempt, due_ids=list(emails), failed_ids=failed_ids)
    )
    return True


def _load_due_emails(transaction: Transaction) -> dict[str, Email | None]:
    """Map the ids of a batch of due entries to their emails; None where none is to be sent."""
    rows = transaction.session.execute(
        select(Notification, User, IS_EMAIL_ENABLED)
        .join(User, User.id == Notification.user_id)
        .outerjoin(NotificationPreferences, NotificationPreferences.user_id == User.id)
        .where(Notification.email_due_at <= transaction.now)
        .order_by(Notification.email_due_at)
        .limit(BATCH_SIZE)
    )
    return {
        notification.id: (
            build_email(
                transaction,
                notification,
                recipient=user.email,
                language=user.language,
                time_zones=list_time_zones(transaction, user),
            )
            if is_enabled and user.email
            else None
        )
        for notification, user, is_enabled in rows
    }


def _record_attempt(transaction: Transaction, *, due_ids: list[str], failed_ids: set[str]) -> None:
    entries = transaction.session.scalars(select(Notification).where(Notification.id.in_(due_ids)))
    for entry in entries:
        attempt_count = entry.email_attempt_count
        is_retried = entry.id in failed_ids and attempt_count < len(RETRY_DELAYS)
        entry.email_due_at = transaction.now + RETRY_DELAYS[attempt_count] if is_retried else None
        entry.email_attempt_count += 1
