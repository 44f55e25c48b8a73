"""Operations that close a request: accepting an offer, cancelling and expiring."""

from datetime import datetime, timedelta

from sqlalchemy import bindparam, select

from koupe.appointments.models import Appointment
from koupe.appointments.rules import get_first_reminder_time
from koupe.appointments.service import build_notification_details
from koupe.db.transaction import NOW, USER_ID, Transaction
from koupe.enums import PlaceType, Role
from koupe.errors import (
    OfferChangedError,
    OfferStartPassedError,
    OfferUnavailableError,
    ProfessionalUnavailableError,
    RequestClosedError,
)
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer, OfferCloseReason, OfferStatus
from koupe.offers.queries import get_visible_offer
from koupe.offers.service import close_offer, has_schedule_conflict
from koupe.professionals.models import get_profile
from koupe.requests import client_queries
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request, RequestStatus
from koupe.requests.schemas import ClientRequest
from koupe.users.models import User

LOCATION_RETENTION = timedelta(days=90)

DECLINE_REASONS = {
    RequestStatus.BOOKED: OfferCloseReason.OTHER_OFFER_CHOSEN,
    RequestStatus.CANCELLED: OfferCloseReason.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: OfferCloseReason.EXPIRED,
}

PENDING_OFFERS_QUERY = select(Offer).filter_by(
    request_id=bindparam("request_id"), status=OfferStatus.PENDING
)
EARLIER_OFFERS_QUERY = (
    select(Offer, Request)
    .join(Request, Request.id == Offer.request_id)
    .where(
        Offer.professional_id == USER_ID,
        Offer.is_pending(NOW),
        Offer.proposed_start < bindparam("end"),
    )
)


def accept_offer(transaction: Transaction, user: User, *, offer_id: str, version: int) -> str:
    """Book the offer and return the appointment's id."""
    offer, request = get_visible_offer(transaction, user, offer_id)
    _check_acceptable(transaction, offer, request, version)
    transaction.update_row(Offer, offer_id, status=OfferStatus.ACCEPTED)
    appointment = _create_appointment(transaction, offer, request)
    close_request(transaction, request, status=RequestStatus.BOOKED, last_use_time=appointment.end)
    _withdraw_overlapping_offers(transaction, appointment)
    parties = {Role.CLIENT: request.client_id, Role.PROFESSIONAL: offer.professional_id}
    for role, user_id in parties.items():
        create_notification(
            transaction,
            user_id=user_id,
            kind=NotificationKind.APPOINTMENT_BOOKED,
            details=build_notification_details(appointment, variant=role),
            is_pushed=role is Role.PROFESSIONAL,
        )
    transaction.emit("offer:changed", appointment.party_ids, offer.event_payload)
    transaction.emit("appointment:new", appointment.party_ids, appointment.event_payload)
    return appointment.id


def cancel_request(transaction: Transaction, user: User, *, request_id: str) -> ClientRequest:
    request = get_visible_request(transaction, user, request_id)
    if not request.is_open(transaction.now):
        raise RequestClosedError
    close_request(transaction, request, status=RequestStatus.CANCELLED)
    return client_queries.get_request(transaction, user, request_id)


def close_request(
    transaction: Transaction,
    request: Request,
    *,
    status: RequestStatus,
    last_use_time: datetime | None = None,
) -> None:
    """Give an open request its final `status`, and decline its pending offers.

    The retention of its location counts from `last_use_time`, or else from its closing.
    """
    for offer in transaction.fetch_values(PENDING_OFFERS_QUERY, request_id=request.id):
        close_offer(transaction, offer, request, reason=DECLINE_REASONS[status])
    erase_at = (last_use_time or min(transaction.now, request.expires_at)) + LOCATION_RETENTION
    transaction.update_row(
        Request, request.id, status=status, erase_at=erase_at, needs_broadcast=True
    )
    transaction.outbox_kinds.add("broadcast")
    transaction.emit("request:changed", [request.client_id], {"requestId": request.id})


def _check_acceptable(
    transaction: Transaction, offer: Offer, request: Request, version: int
) -> None:
    if not request.is_open(transaction.now):
        raise RequestClosedError
    if has_schedule_conflict(
        transaction, offer.professional_id, start=offer.proposed_start, end=offer.proposed_end
    ):
        raise ProfessionalUnavailableError
    if offer.status is not OfferStatus.PENDING:
        raise OfferUnavailableError
    if offer.version != version:
        raise OfferChangedError
    if offer.proposed_start <= transaction.now:
        raise OfferStartPassedError


def _create_appointment(transaction: Transaction, offer: Offer, request: Request) -> Appointment:
    start, end = offer.proposed_start, offer.proposed_end
    return transaction.insert_row(
        Appointment,
        **_get_location_columns(transaction, offer, request),
        request_id=request.id,
        offer_id=offer.id,
        client_id=request.client_id,
        professional_id=offer.professional_id,
        service_type=request.service_type,
        price_cents=offer.price_cents,
        start=start,
        end=end,
        place_type=offer.place_type,
        country=request.country,
        grid_lat=request.grid_lat,
        grid_lng=request.grid_lng,
        next_reminder_at=get_first_reminder_time(start, end, after=transaction.now),
        created_at=transaction.now,
    )


def _get_location_columns(
    transaction: Transaction, offer: Offer, request: Request
) -> dict[str, object]:
    if offer.place_type is PlaceType.PREMISES:
        profile = get_profile(transaction, offer.professional_id)
        return {
            "address_text": profile.premises_address,
            "lat": profile.premises_lat,
            "lng": profile.premises_lng,
            "locality": profile.premises_locality or request.locality,
        }
    return {
        "address_text": request.address_text,
        "address_details": request.address_details,
        "lat": request.lat,
        "lng": request.lng,
        "locality": request.locality,
    }


def _withdraw_overlapping_offers(transaction: Transaction, appointment: Appointment) -> None:
    rows = transaction.fetch_rows(
        EARLIER_OFFERS_QUERY, user_id=appointment.professional_id, end=appointment.end
    )
    for offer, request in rows:
        if offer.proposed_end > appointment.start:
            close_offer(transaction, offer, request, reason=OfferCloseReason.SCHEDULE_CONFLICT)
