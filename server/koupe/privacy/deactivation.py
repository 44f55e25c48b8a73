"""Closes what an account has open. Suspension, deletion and blocking build on it."""

from sqlalchemy import ColumnElement, select

from koupe.appointments.models import Appointment, AppointmentStatus, CancellationReason
from koupe.appointments.queries import build_party_condition
from koupe.appointments.service import mark_cancelled
from koupe.auth.models import DeviceSession
from koupe.auth.service import revoke_sessions
from koupe.bookings.service import close_request
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer, OfferCloseReason
from koupe.offers.service import close_offer
from koupe.requests.models import Request, RequestStatus
from koupe.users.models import User


def deactivate_account(transaction: Transaction, user: User) -> None:
    """Revoke sessions, and close open requests, pending offers and unfinished appointments."""
    revoke_sessions(transaction, DeviceSession.user_id == user.id)
    for request in list_open_requests(transaction, user):
        close_request(transaction, request, status=RequestStatus.CANCELLED)
    withdraw_pending_offers(transaction, Offer.professional_id == user.id, is_silent=False)
    appointments = transaction.session.scalars(
        select(Appointment).where(
            build_party_condition(user),
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.end > transaction.now,
        )
    ).all()
    for appointment in appointments:
        mark_cancelled(
            transaction, appointment, role=user.role, reason_code=CancellationReason.ACCOUNT_CLOSED
        )


def list_open_requests(transaction: Transaction, user: User) -> list[Request]:
    return list(
        transaction.session.scalars(
            select(Request).where(Request.client_id == user.id, Request.is_open(transaction.now))
        )
    )


def withdraw_pending_offers(
    transaction: Transaction, *conditions: ColumnElement[bool], is_silent: bool
) -> None:
    """`conditions` may name columns of Offer and of its Request."""
    rows = transaction.session.execute(
        select(Offer, Request)
        .join(Request, Request.id == Offer.request_id)
        .where(Offer.is_pending(transaction.now), *conditions)
    ).all()
    for offer, request in rows:
        close_offer(
            transaction, offer, request, reason=OfferCloseReason.UNAVAILABLE, is_silent=is_silent
        )
