"""Sends, edits and closes offers."""

from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import bindparam, func, select, update

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.clock import to_local_time
from koupe.db.transaction import USER_ID, Transaction
from koupe.enums import PlaceType
from koupe.errors import (
    FieldErrorCode,
    InvalidInputError,
    OfferExistsError,
    OfferUnavailableError,
    RequestClosedError,
)
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import WITHDRAWAL_REASONS, Offer, OfferCloseReason, OfferStatus
from koupe.offers.queries import get_sent_offer, get_visible_offer
from koupe.offers.schemas import OfferInput, SentOffer
from koupe.professionals.models import ProfessionalProfile, get_profile
from koupe.quotas import service as quotas
from koupe.requests.matching import get_biddable_request
from koupe.requests.models import Request
from koupe.users.models import User

PENDING_OFFER_QUERY = select(Offer).filter_by(
    request_id=bindparam("request_id"), professional_id=USER_ID, status=OfferStatus.PENDING
)
OFFER_COUNT_UPDATE = (
    update(Request)
    .where(Request.id == bindparam("request_id"))
    .values(offer_count=Request.offer_count + bindparam("change"))
)
OVERLAPPING_APPOINTMENTS_QUERY = select(Appointment.id).where(
    Appointment.professional_id == USER_ID,
    Appointment.status == AppointmentStatus.SCHEDULED,
    Appointment.start < bindparam("end"),
    Appointment.end > bindparam("start"),
)


def find_pending_offer(transaction: Transaction, user: User, request_id: str) -> Offer | None:
    return transaction.fetch_first_value(
        PENDING_OFFER_QUERY, request_id=request_id, user_id=user.id
    )


def create_offer(transaction: Transaction, user: User, *, request_id: str, body: OfferInput) -> str:
    profile = get_profile(transaction, user.id)
    request = get_biddable_request(transaction, profile, request_id)
    if find_pending_offer(transaction, user, request_id):
        raise OfferExistsError
    terms = _validate_terms(transaction, profile, request, body)
    quotas.consume_quota(transaction, quotas.OFFERS, user.id)
    transaction.execute(OFFER_COUNT_UPDATE, request_id=request_id, change=1)
    offer = transaction.insert_row(
        Offer,
        **terms,
        request_id=request_id,
        professional_id=user.id,
        service_type=request.service_type,
        expires_at=request.expires_at,
        created_at=transaction.now,
    )
    _notify(transaction, request.client_id, NotificationKind.NEW_OFFER, offer, request)
    transaction.emit("offer:new", [request.client_id, user.id], offer.event_payload)
    return offer.id


def update_offer(
    transaction: Transaction, user: User, *, offer_id: str, body: OfferInput
) -> SentOffer:
    profile = get_profile(transaction, user.id)
    offer, request = _get_pending_offer(transaction, user, offer_id)
    terms = _validate_terms(transaction, profile, request, body)
    if any(getattr(offer, name) != value for name, value in terms.items()):
        # An edit notifies the client, so it counts as an offer.
        quotas.consume_quota(transaction, quotas.OFFERS, user.id)
        transaction.update_row(Offer, offer_id, **terms, version=offer.version + 1)
        offer, _ = get_visible_offer(transaction, user, offer_id)
        _notify(transaction, request.client_id, NotificationKind.OFFER_CHANGED, offer, request)
        transaction.emit("offer:changed", [request.client_id, user.id], offer.event_payload)
    return get_sent_offer(transaction, user, offer_id)


def withdraw_offer(transaction: Transaction, user: User, *, offer_id: str) -> SentOffer:
    offer, request = _get_pending_offer(transaction, user, offer_id)
    close_offer(transaction, offer, request, reason=OfferCloseReason.WITHDRAWN)
    return get_sent_offer(transaction, user, offer_id)


def close_offer(
    transaction: Transaction,
    offer: Offer,
    request: Request,
    *,
    reason: OfferCloseReason,
    is_silent: bool = False,
) -> None:
    """Withdraw or decline a pending offer, as `reason` implies, and notify the other party."""
    if reason in WITHDRAWAL_REASONS:
        status = OfferStatus.WITHDRAWN
        transaction.execute(OFFER_COUNT_UPDATE, request_id=request.id, change=-1)
        recipient_id, kind = request.client_id, NotificationKind.OFFER_WITHDRAWN
    else:
        status = OfferStatus.DECLINED
        recipient_id, kind = offer.professional_id, NotificationKind.OFFER_DECLINED
    transaction.update_row(Offer, offer.id, status=status, close_reason=reason)
    if not is_silent:
        _notify(transaction, recipient_id, kind, offer, request, close_reason=reason)
    user_ids = [request.client_id, offer.professional_id]
    transaction.emit("offer:changed", user_ids, offer.event_payload)


def recount_offers(transaction: Transaction, request: Request) -> None:
    """Recompute `offer_count` after an offer was hidden or restored."""
    request.offer_count = transaction.session.execute(
        select(func.count()).where(
            Offer.request_id == request.id, Offer.status != OfferStatus.WITHDRAWN, ~Offer.hidden
        )
    ).scalar_one()


def has_schedule_conflict(
    transaction: Transaction, professional_id: str, *, start: datetime, end: datetime
) -> bool:
    """Intervals are half-open, so an appointment may begin when another ends."""
    overlaps = transaction.fetch_rows(
        OVERLAPPING_APPOINTMENTS_QUERY, user_id=professional_id, start=start, end=end
    )
    return bool(overlaps)


def _get_pending_offer(
    transaction: Transaction, user: User, offer_id: str
) -> tuple[Offer, Request]:
    offer, request = get_visible_offer(transaction, user, offer_id)
    if not request.is_open(transaction.now):
        raise RequestClosedError
    if not offer.is_pending(transaction.now):
        raise OfferUnavailableError
    return offer, request


def _validate_terms(
    transaction: Transaction, profile: ProfessionalProfile, request: Request, body: OfferInput
) -> dict[str, Any]:
    """Return the Offer columns that `body` sets, or raise its field errors."""
    field_errors: dict[str, FieldErrorCode] = {}
    start = body.proposed_start
    end = start + timedelta(minutes=body.duration_min)
    if to_local_time(start, request.country).date() != request.date:
        field_errors["proposedStart"] = "not_on_request_date"
    elif start <= transaction.now:
        field_errors["proposedStart"] = "time_passed"
    elif has_schedule_conflict(transaction, profile.user_id, start=start, end=end):
        field_errors["proposedStart"] = "schedule_conflict"
    if body.place_type is PlaceType.PREMISES and profile.premises_position is None:
        field_errors["placeType"] = "premises_missing"
    if field_errors:
        raise InvalidInputError(field_errors)
    return body.model_dump() | {
        "message": body.message or None,
        "is_different_time": not request.starts_at <= start <= request.expires_at,
    }


def _notify(
    transaction: Transaction,
    user_id: str,
    kind: NotificationKind,
    offer: Offer,
    request: Request,
    *,
    close_reason: OfferCloseReason | None = None,
) -> None:
    details = NotificationDetails(
        request_id=request.id,
        service_type=request.service_type,
        country=request.country,
        start=offer.proposed_start,
        price_cents=offer.price_cents,
        variant=close_reason,
    )
    create_notification(transaction, user_id=user_id, kind=kind, details=details)
