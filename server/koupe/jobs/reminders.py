"""Reminders before an appointment, and the prompt to rate it afterwards."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.rules import get_next_reminder_time
from koupe.appointments.service import build_notification_details
from koupe.db.transaction import Transaction
from koupe.jobs.lifecycle import BATCH_SIZE
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.reviews.models import Review

# The maximum time between the due time and the send, after downtime or in a retry.
MAX_REMINDER_DELAY = timedelta(hours=1)
MAX_REVIEW_PROMPT_DELAY = timedelta(hours=24)


def create_reminders(transaction: Transaction) -> bool:
    """Queue a batch of due reminders, skip late ones, and return whether more may be due."""
    appointments = transaction.session.scalars(
        select(Appointment).where(Appointment.next_reminder_at <= transaction.now).limit(BATCH_SIZE)
    ).all()
    for appointment in appointments:
        if _find_current_due_time(appointment, transaction.now):
            _notify_parties(transaction, appointment)
        appointment.next_reminder_at = get_next_reminder_time(appointment, after=transaction.now)
    return len(appointments) == BATCH_SIZE


def is_reminder_current(
    transaction: Transaction, *, appointment_id: str, created_at: datetime
) -> bool:
    """Return whether a reminder or prompt that was queued at `created_at` may still be pushed."""
    appointment = transaction.session.scalar(
        select(Appointment).where(
            Appointment.id == appointment_id,
            Appointment.status != AppointmentStatus.CANCELLED,
            ~exists().where(Review.appointment_id == Appointment.id),
        )
    )
    due_time = _find_current_due_time(appointment, transaction.now) if appointment else None
    return due_time is not None and due_time <= created_at


def _find_current_due_time(appointment: Appointment, now: datetime) -> datetime | None:
    """Return the due time of the reminder or prompt that is due at `now` and not yet late."""
    has_ended = now >= appointment.end
    if has_ended:
        earliest_time = max(appointment.end, now - MAX_REVIEW_PROMPT_DELAY)
    else:
        earliest_time = now - MAX_REMINDER_DELAY
    due_time = get_next_reminder_time(appointment, after=earliest_time)
    return due_time if due_time and due_time <= now else None


def _notify_parties(transaction: Transaction, appointment: Appointment) -> None:
    if transaction.now >= appointment.end:
        kind, user_ids = NotificationKind.REVIEW_PROMPT, [appointment.client_id]
    else:
        kind, user_ids = NotificationKind.APPOINTMENT_REMINDER, appointment.party_ids
    details = build_notification_details(appointment)
    for user_id in user_ids:
        create_notification(
            transaction, user_id=user_id, sender_id=None, kind=kind, details=details
        )
