"""Posts a request again after its professional has cancelled the appointment."""

from collections.abc import Sequence
from datetime import date, time, timedelta
from typing import NamedTuple

from sqlalchemy import exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.availability.intervals import Interval
from koupe.availability.queries import is_professional_free
from koupe.clock import to_instant, to_local_time
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import InvalidStateError
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer, OfferCloseReason
from koupe.requests import announcements
from koupe.requests.matching import get_visible_request, select_matching_professionals
from koupe.requests.models import Request
from koupe.requests.schemas import RequestInput
from koupe.requests.service import create_request
from koupe.requests.summaries import build_request_details
from koupe.users.models import User

Repost = create_shared_alias(Request)


class Window(NamedTuple):
    date: date
    time_from: time
    time_to: time


def find_repostable_ids(transaction: Transaction, request_ids: Sequence[str]) -> set[str]:
    if not request_ids:
        return set()
    rows = transaction.session.execute(
        select(Request, Appointment)
        .join(Appointment, Appointment.request_id == Request.id)
        .where(
            Request.id.in_(request_ids),
            Appointment.status == AppointmentStatus.CANCELLED,
            Appointment.cancelled_by == Role.PROFESSIONAL,
            ~exists().where(Repost.reposted_from_id == Request.id),
        )
    )

    def has_time_left(request: Request, appointment: Appointment) -> bool:
        window = _get_window(request, appointment)
        return to_instant(window.date, window.time_to, request.country) > transaction.now

    return {request.id for request, appointment in rows if has_time_left(request, appointment)}


def repost_request(transaction: Transaction, user: User, *, request_id: str) -> str:
    """Return the id of the copy, which is open to everyone nearby."""
    session = transaction.session
    source = get_visible_request(transaction, user, request_id)
    if repost_id := session.scalar(select(Request.id).filter_by(reposted_from_id=request_id)):
        return repost_id
    if not find_repostable_ids(transaction, [request_id]):
        raise InvalidStateError
    appointment = session.scalars(select(Appointment).filter_by(request_id=request_id)).one()
    body = RequestInput.model_validate(source).model_copy(
        update={
            **_get_window(source, appointment)._asdict(),
            "draft_id": None,
            "invited_professional_id": None,
        }
    )
    request = session.get_one(Request, create_request(transaction, user, body=body))
    request.notes = source.notes
    request.pin_saved_at = source.pin_saved_at
    request.reposted_from_id = source.id
    offerer_ids = _notify_free_offerers(transaction, request, source)
    # The broadcast then alerts neither these nor the professional who cancelled.
    announcements.add_recipients(transaction, request, [appointment.professional_id, *offerer_ids])
    return request.id


def _get_window(request: Request, appointment: Appointment) -> Window:
    """Return the request's window, or the appointment's own time if it was moved out of that."""
    start = to_local_time(appointment.start, request.country)
    is_in_window = request.starts_at <= appointment.start <= request.expires_at
    if is_in_window or appointment.previous_start is None:
        return Window(request.date, request.time_from, request.time_to)
    end = to_local_time(appointment.end, request.country)
    time_to = end.time() if end.date() == start.date() else time(23, 59)
    return Window(start.date(), start.time(), time_to)


def _notify_free_offerers(transaction: Transaction, request: Request, source: Request) -> list[str]:
    """Notify those who lost with an offer on `source` and are still free, and return their ids."""
    offers = transaction.session.scalars(
        select(Offer).where(
            Offer.request_id == source.id,
            Offer.close_reason == OfferCloseReason.OTHER_OFFER_CHOSEN,
            Offer.professional_id.in_(select_matching_professionals(request)),
            ~Offer.hidden,
        )
    ).all()
    professional_ids = [
        offer.professional_id
        for offer in offers
        if _is_still_free(transaction, offer, request, source)
    ]
    for professional_id in professional_ids:
        create_notification(
            transaction,
            user_id=professional_id,
            sender_id=request.client_id,
            kind=NotificationKind.REQUEST_REPOSTED,
            details=build_request_details(request),
        )
    return professional_ids


def _is_still_free(
    transaction: Transaction, offer: Offer, request: Request, source: Request
) -> bool:
    """Check the time that was offered, or the start of `request` if its window is another."""
    start = offer.proposed_start if request.starts_at == source.starts_at else request.starts_at
    interval = Interval(start, start + timedelta(minutes=offer.duration_min))
    return start > transaction.now and is_professional_free(
        transaction, offer.professional_id, interval
    )
