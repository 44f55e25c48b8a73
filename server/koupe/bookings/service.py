"""Operations that close a request: accepting an offer, cancelling and expiring."""

from datetime import datetime, timedelta

from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.appointments.rules import get_first_reminder_time
from koupe.appointments.service import build_notification_details
from koupe.availability.intervals import Interval
from koupe.availability.queries import is_professional_free
from koupe.conversations.lines import add_appointment_line
from koupe.conversations.models import LineKind
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType, Role
from koupe.errors import (
    OfferChangedError,
    OfferStartPassedError,
    OfferUnavailableError,
    ProfessionalUnavailableError,
)
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer, OfferCloseReason, OfferStatus
from koupe.offers.queries import get_visible_offer
from koupe.offers.service import close_offer, withdraw_overlapping_offers
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.announcements import schedule_broadcast
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request, RequestStatus
from koupe.requests.status import require_open_request
from koupe.users.models import User

LOCATION_RETENTION = timedelta(days=90)

DECLINE_REASONS = {
    RequestStatus.BOOKED: OfferCloseReason.OTHER_OFFER_CHOSEN,
    RequestStatus.CANCELLED: OfferCloseReason.REQUEST_CANCELLED,
    RequestStatus.EXPIRED: OfferCloseReason.EXPIRED,
}


def accept_offer(transaction: Transaction, user: User, *, offer_id: str, version: int) -> str:
    """Book the offer and return the appointment's id."""
    offer, request = get_visible_offer(transaction, user, offer_id)
    _check_acceptable(transaction, offer, request, version)
    offer.status = OfferStatus.ACCEPTED
    appointment = _create_appointment(transaction, offer, request)
    add_appointment_line(transaction, appointment, LineKind.BOOKED, role=Role.CLIENT)
    close_request(transaction, request, status=RequestStatus.BOOKED, last_use_time=appointment.end)
    withdraw_overlapping_offers(
        transaction, appointment.professional_id, Interval(appointment.start, appointment.end)
    )
    parties = {Role.CLIENT: request.client_id, Role.PROFESSIONAL: offer.professional_id}
    for role, user_id in parties.items():
        create_notification(
            transaction,
            user_id=user_id,
            sender_id=appointment.client_id,
            kind=NotificationKind.APPOINTMENT_BOOKED,
            details=build_notification_details(appointment, variant=role),
            is_pushed=role is Role.PROFESSIONAL,
        )
    transaction.emit("offer:changed", appointment.party_ids, offer.event_payload)
    transaction.emit("appointment:new", appointment.party_ids, appointment.event_payload)
    return appointment.id


def cancel_request(transaction: Transaction, user: User, *, request_id: str) -> str:
    request = get_visible_request(transaction, user, request_id)
    require_open_request(request, transaction.now)
    close_request(transaction, request, status=RequestStatus.CANCELLED)
    return request_id


def close_request(
    transaction: Transaction,
    request: Request,
    *,
    status: RequestStatus,
    last_use_time: datetime | None = None,
) -> None:
    """Give an open request its final `status`, and decline its pending offers.

    The location's retention period starts at `last_use_time`, or else when the request closes.
    """
    pending_offers = transaction.session.scalars(
        select(Offer).filter_by(request_id=request.id, status=OfferStatus.PENDING)
    ).all()
    for offer in pending_offers:
        close_offer(transaction, offer, request, reason=DECLINE_REASONS[status])
    retention_start = last_use_time or min(transaction.now, request.expires_at)
    request.status = status
    request.erase_at = retention_start + LOCATION_RETENTION
    schedule_broadcast(transaction, request)
    transaction.emit("request:changed", [request.client_id], request.event_payload)


def _check_acceptable(
    transaction: Transaction, offer: Offer, request: Request, version: int
) -> None:
    require_open_request(request, transaction.now)
    if not is_professional_free(transaction, offer.professional_id, offer.proposed_interval):
        raise ProfessionalUnavailableError
    if offer.status is not OfferStatus.PENDING:
        raise OfferUnavailableError
    if offer.version != version:
        raise OfferChangedError
    if offer.proposed_start <= transaction.now:
        raise OfferStartPassedError


def _create_appointment(transaction: Transaction, offer: Offer, request: Request) -> Appointment:
    start, end = offer.proposed_start, offer.proposed_end
    appointment = Appointment(
        **_get_location_columns(transaction, offer, request),
        request_id=request.id,
        offer_id=offer.id,
        client_id=request.client_id,
        professional_id=offer.professional_id,
        service_type=request.service_type,
        price_cents=offer.price_cents,
        is_for_group=request.is_for_group,
        message=offer.message,
        start=start,
        end=end,
        place_type=offer.place_type,
        country=request.country,
        grid_lat=request.grid_lat,
        grid_lng=request.grid_lng,
        next_reminder_at=get_first_reminder_time(start, end, after=transaction.now),
        created_at=transaction.now,
    )
    return transaction.insert(appointment)


def _get_location_columns(
    transaction: Transaction, offer: Offer, request: Request
) -> dict[str, object]:
    if offer.place_type is PlaceType.PREMISES:
        profile = transaction.session.get_one(ProfessionalProfile, offer.professional_id)
        return {
            "address_text": profile.premises_address,
            "lat": profile.premises_lat,
            "lng": profile.premises_lng,
            "is_pin_exact": profile.is_premises_pin_exact,
            "locality": profile.premises_locality or request.locality,
        }
    return {
        "address_text": request.address_text,
        "address_details": request.address_details,
        "lat": request.lat,
        "lng": request.lng,
        "is_pin_exact": request.is_pin_exact,
        "locality": request.locality,
    }
