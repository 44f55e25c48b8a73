"""Applies time-based status changes. Each job returns whether more rows may be due."""

from sqlalchemy import select

from koupe.appointments.models import AUTO_COMPLETION_DELAY, Appointment, AppointmentStatus
from koupe.appointments.service import mark_completed
from koupe.auth.models import DeviceSession
from koupe.auth.service import revoke_sessions
from koupe.bookings.service import close_request
from koupe.db.transaction import Transaction
from koupe.enums import Country
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.requests.models import Request, RequestStatus
from koupe.requests.summaries import build_request_details

# Small, because other writers wait while a batch runs.
BATCH_SIZE = 20


def expire_requests(transaction: Transaction) -> bool:
    requests = transaction.session.scalars(
        select(Request)
        # `country` is the first column of the index of open requests.
        .where(Request.country.in_(Country))
        .where(Request.status == RequestStatus.OPEN, Request.expires_at <= transaction.now)
        .limit(BATCH_SIZE)
    ).all()
    for request in requests:
        close_request(transaction, request, status=RequestStatus.EXPIRED)
        create_notification(
            transaction,
            user_id=request.client_id,
            sender_id=None,
            kind=NotificationKind.REQUEST_EXPIRED,
            details=build_request_details(request),
        )
    return len(requests) == BATCH_SIZE


def complete_appointments(transaction: Transaction) -> bool:
    appointments = transaction.session.scalars(
        select(Appointment)
        .where(
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.end <= transaction.now - AUTO_COMPLETION_DELAY,
        )
        .limit(BATCH_SIZE)
    ).all()
    for appointment in appointments:
        completed_at = appointment.end + AUTO_COMPLETION_DELAY
        mark_completed(transaction, appointment, completed_at=completed_at)
    return len(appointments) == BATCH_SIZE


def revoke_expired_sessions(transaction: Transaction) -> bool:
    expired_ids = (
        select(DeviceSession.id)
        .where(DeviceSession.expires_at <= transaction.now)
        .limit(BATCH_SIZE)
    )
    revoke_sessions(transaction, DeviceSession.id.in_(expired_ids))
    return len(transaction.revoked_session_ids) == BATCH_SIZE
