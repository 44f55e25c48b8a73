"""Marks the seeded history as processed, so that the background jobs send nothing."""

from collections import Counter

from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.appointments.rules import get_next_reminder_time
from koupe.db.transaction import Transaction
from koupe.jobs.queue_alerts import notify_moderators
from koupe.notifications.models import Notification
from koupe.requests.matching import list_matching_professional_ids
from koupe.requests.models import Request

INBOX_SIZE = 7
UNREAD_COUNT = 2


def drain_outbox(transaction: Transaction) -> None:
    _mark_requests_broadcast(transaction)
    _skip_past_reminders(transaction)
    notify_moderators(transaction)
    _trim_inboxes(transaction)
    transaction.events.clear()
    transaction.outbox_kinds.clear()


def _mark_requests_broadcast(transaction: Transaction) -> None:
    session = transaction.session
    for request in session.scalars(select(Request)).all():
        request.needs_broadcast = False
        if request.position:
            request.notified_count = len(list_matching_professional_ids(transaction, request))


def _skip_past_reminders(transaction: Transaction) -> None:
    overdue = select(Appointment).where(Appointment.next_reminder_at <= transaction.now)
    for appointment in transaction.session.scalars(overdue):
        appointment.next_reminder_at = get_next_reminder_time(appointment, after=transaction.now)


def _trim_inboxes(transaction: Transaction) -> None:
    counts: Counter[str] = Counter()
    newest_first = select(Notification).order_by(Notification.created_at.desc())
    for notification in transaction.session.scalars(newest_first).all():
        counts[notification.user_id] += 1
        if counts[notification.user_id] > INBOX_SIZE:
            transaction.session.delete(notification)
        else:
            notification.is_read = counts[notification.user_id] > UNREAD_COUNT
            notification.push_due_at = notification.email_due_at = None
