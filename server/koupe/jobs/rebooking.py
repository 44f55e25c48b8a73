"""Prompts a client to book again, or to publish an unanswered direct request.

Each job returns whether more rows may be due.
"""

from sqlalchemy import exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.favourites.models import RebookingReminder
from koupe.jobs.lifecycle import BATCH_SIZE
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.invitations import prompt_publishing
from koupe.requests.models import Request
from koupe.users.models import Block, User


def prompt_unanswered_invitations(transaction: Transaction) -> bool:
    requests = transaction.session.scalars(
        select(Request).where(Request.prompt_due_at <= transaction.now).limit(BATCH_SIZE)
    ).all()
    for request in requests:
        request.prompt_due_at = None
        if request.is_open(transaction.now) and request.offer_count == 0:
            prompt_publishing(transaction, request)
    return len(requests) == BATCH_SIZE


def send_rebooking_reminders(transaction: Transaction) -> bool:
    reminders = transaction.session.scalars(
        select(RebookingReminder)
        .where(RebookingReminder.due_at <= transaction.now)
        .limit(BATCH_SIZE)
    ).all()
    for reminder in reminders:
        transaction.session.delete(reminder)
        if not _is_obsolete(transaction, reminder):
            create_notification(
                transaction,
                user_id=reminder.client_id,
                sender_id=None,
                kind=NotificationKind.REBOOKING_REMINDER,
                details=NotificationDetails(professional_id=reminder.professional_id),
            )
    return len(reminders) == BATCH_SIZE


def _is_obsolete(transaction: Transaction, reminder: RebookingReminder) -> bool:
    client_id, professional_id = reminder.client_id, reminder.professional_id
    is_booked = exists().where(
        Appointment.client_id == client_id,
        Appointment.professional_id == professional_id,
        Appointment.status == AppointmentStatus.SCHEDULED,
        Appointment.end > transaction.now,
    )
    is_blocked = exists().where(Block.blocker_id == client_id, Block.blocked_id == professional_id)
    is_suspended = exists().where(User.id == professional_id, User.suspended_at.is_not(None))
    if not transaction.session.get_one(ProfessionalProfile, professional_id).is_verified:
        return True
    return transaction.session.scalars(select(is_booked | is_blocked | is_suspended)).one()
