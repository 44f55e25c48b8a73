"""Closes an account's requests, offers and appointments, on suspension, deletion or a block."""

from sqlalchemy import ColumnElement, delete, select

from koupe.appointments.models import Appointment, AppointmentStatus, CancellationReason
from koupe.appointments.queries import build_party_condition
from koupe.appointments.service import mark_cancelled
from koupe.auth.models import DeviceSession
from koupe.auth.service import revoke_sessions
from koupe.bookings.service import close_request
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer, OfferCloseReason
from koupe.offers.service import close_offer
from koupe.privacy.models import PendingDeactivation
from koupe.requests.invitations import decline_open_invitations
from koupe.requests.models import Request, RequestStatus
from koupe.users.models import User

# Small, because other writes wait while a batch runs.
BATCH_SIZE = 25


def deactivate_account(transaction: Transaction, user: User) -> None:
    """Revoke sessions, and close open requests, pending offers and unfinished appointments.

    Offers and appointments beyond the first batch are left to `continue_deactivation`.
    """
    revoke_sessions(transaction, DeviceSession.user_id == user.id)
    for request in list_open_requests(transaction, user):
        close_request(transaction, request, status=RequestStatus.CANCELLED)
    decline_open_invitations(transaction, Request.invited_professional_id == user.id)
    if _close_batch(transaction, user):
        transaction.session.merge(PendingDeactivation(user_id=user.id))
        transaction.outbox_kinds.add("deactivation")


def continue_deactivation(transaction: Transaction) -> bool:
    """Close one batch for one account, and return whether more may be pending."""
    user = transaction.session.scalar(
        select(User).where(User.id.in_(select(PendingDeactivation.user_id).limit(1)))
    )
    if user and not _close_batch(transaction, user):
        stop_deactivation(transaction, user)
    return user is not None


def stop_deactivation(transaction: Transaction, user: User) -> None:
    transaction.session.execute(delete(PendingDeactivation).filter_by(user_id=user.id))


def _close_batch(transaction: Transaction, user: User) -> bool:
    """Return whether more offers or appointments may remain."""
    offer_count = withdraw_pending_offers(
        transaction, Offer.professional_id == user.id, is_silent=False, limit=BATCH_SIZE
    )
    appointments = transaction.session.scalars(
        select(Appointment)
        .where(
            build_party_condition(user),
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.end > transaction.now,
        )
        .order_by(Appointment.end)
        .limit(BATCH_SIZE)
    ).all()
    for appointment in appointments:
        mark_cancelled(
            transaction, appointment, role=user.role, reason_code=CancellationReason.ACCOUNT_CLOSED
        )
    return BATCH_SIZE in (offer_count, len(appointments))


def list_open_requests(transaction: Transaction, user: User) -> list[Request]:
    return list(
        transaction.session.scalars(
            select(Request).where(Request.client_id == user.id, Request.is_open(transaction.now))
        )
    )


def withdraw_pending_offers(
    transaction: Transaction,
    *conditions: ColumnElement[bool],
    is_silent: bool,
    limit: int | None = None,
) -> int:
    """Return the withdrawn count. `conditions` may name columns of Offer and of its Request."""
    rows = transaction.session.execute(
        select(Offer, Request)
        .join(Request, Request.id == Offer.request_id)
        .where(Offer.is_pending(transaction.now), *conditions)
        .limit(limit)
    ).all()
    for offer, request in rows:
        close_offer(
            transaction, offer, request, reason=OfferCloseReason.UNAVAILABLE, is_silent=is_silent
        )
    return len(rows)
