"""Sends, edits and closes offers."""

from datetime import timedelta
from typing import Any

from sqlalchemy import func, select

from koupe.availability.intervals import Interval
from koupe.availability.queries import is_professional_free
from koupe.clock import to_local_time
from koupe.conversations.lines import add_offer_line
from koupe.conversations.models import LineKind
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType
from koupe.errors import (
    FieldErrorCode,
    InvalidInputError,
    OfferExistsError,
    OfferUnavailableError,
)
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import WITHDRAWAL_REASONS, Offer, OfferCloseReason, OfferStatus
from koupe.offers.queries import get_sent_offer, get_visible_offer
from koupe.offers.schemas import OfferInput, SentOffer
from koupe.professionals.models import ProfessionalProfile
from koupe.quotas import service as quotas
from koupe.requests.matching import get_request_for_offer
from koupe.requests.models import Request
from koupe.requests.status import require_open_request, require_request_version
from koupe.users.models import User


def find_pending_offer(transaction: Transaction, user: User, request_id: str) -> Offer | None:
    return transaction.session.scalar(
        select(Offer).filter_by(
            request_id=request_id, professional_id=user.id, status=OfferStatus.PENDING
        )
    )


def create_offer(transaction: Transaction, user: User, *, request_id: str, body: OfferInput) -> str:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    request = get_request_for_offer(transaction, profile, request_id)
    if find_pending_offer(transaction, user, request_id):
        raise OfferExistsError
    terms = _validate_terms(transaction, profile, request, body)
    quotas.consume_quota(transaction, quotas.OFFERS, user.id)
    request.offer_count += 1
    request.first_offer_at = request.first_offer_at or transaction.now
    request.offerer_ids = sorted({*request.offerer_ids, user.id})
    offer = Offer(
        **terms,
        request_id=request_id,
        professional_id=user.id,
        service_type=request.service_type,
        expires_at=request.expires_at,
        created_at=transaction.now,
    )
    transaction.insert(offer)
    add_offer_line(transaction, offer, LineKind.OFFER_SENT)
    _notify_party(transaction, request.client_id, NotificationKind.NEW_OFFER, offer, request)
    transaction.emit("offer:new", [request.client_id, user.id], offer.event_payload)
    return offer.id


def update_offer(
    transaction: Transaction, user: User, *, offer_id: str, body: OfferInput
) -> SentOffer:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    offer, request = _get_pending_offer(transaction, user, offer_id)
    terms = _validate_terms(transaction, profile, request, body)
    if any(getattr(offer, name) != value for name, value in terms.items()):
        # An edit notifies the client, so it consumes the offer quota.
        quotas.consume_quota(transaction, quotas.OFFERS, user.id)
        previous_price_cents = offer.price_cents
        for name, value in terms.items():
            setattr(offer, name, value)
        offer.version += 1
        add_offer_line(
            transaction, offer, LineKind.OFFER_CHANGED, previous_price_cents=previous_price_cents
        )
        _notify_party(
            transaction, request.client_id, NotificationKind.OFFER_CHANGED, offer, request
        )
        transaction.emit("offer:changed", [request.client_id, user.id], offer.event_payload)
    return get_sent_offer(transaction, user, offer_id)


def withdraw_offer(transaction: Transaction, user: User, *, offer_id: str) -> str:
    offer, request = _get_pending_offer(transaction, user, offer_id)
    close_offer(transaction, offer, request, reason=OfferCloseReason.WITHDRAWN)
    return offer_id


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
        offer.status = OfferStatus.WITHDRAWN
        request.offer_count -= 1
        recipient_id, kind = request.client_id, NotificationKind.OFFER_WITHDRAWN
    else:
        offer.status = OfferStatus.DECLINED
        recipient_id, kind = offer.professional_id, NotificationKind.OFFER_DECLINED
    offer.close_reason = reason
    if reason in WITHDRAWAL_REASONS and not is_silent:
        add_offer_line(transaction, offer, LineKind.OFFER_WITHDRAWN)
    if not is_silent:
        _notify_party(transaction, recipient_id, kind, offer, request, close_reason=reason)
    user_ids = [request.client_id, offer.professional_id]
    transaction.emit("offer:changed", user_ids, offer.event_payload)


def list_overlapping_offers(
    transaction: Transaction, professional_id: str, interval: Interval
) -> list[tuple[Offer, Request]]:
    """Return the professional's pending offers that overlap `interval`, by start."""
    rows = transaction.session.execute(
        select(Offer, Request)
        .join(Request, Request.id == Offer.request_id)
        .where(Offer.professional_id == professional_id, Offer.is_pending(transaction.now))
        .order_by(Offer.proposed_start)
    )
    return [
        (offer, request) for offer, request in rows if offer.proposed_interval.overlaps(interval)
    ]


def withdraw_overlapping_offers(
    transaction: Transaction, professional_id: str, interval: Interval
) -> None:
    for offer, request in list_overlapping_offers(transaction, professional_id, interval):
        close_offer(transaction, offer, request, reason=OfferCloseReason.SCHEDULE_CONFLICT)


def notify_start_passed(transaction: Transaction, offer: Offer, request: Request) -> None:
    _notify_party(
        transaction, offer.professional_id, NotificationKind.OFFER_START_PASSED, offer, request
    )
    user_ids = [request.client_id, offer.professional_id]
    transaction.emit("offer:changed", user_ids, offer.event_payload)


def recount_offers(transaction: Transaction, request: Request) -> None:
    """Recompute `offer_count` after an offer was hidden or restored."""
    request.offer_count = transaction.session.execute(
        select(func.count()).where(
            Offer.request_id == request.id, Offer.status != OfferStatus.WITHDRAWN, ~Offer.hidden
        )
    ).scalar_one()


def find_start_error(
    transaction: Transaction, professional_id: str, request: Request, interval: Interval
) -> FieldErrorCode | None:
    if to_local_time(interval.start, request.country).date() != request.date:
        return "not_on_request_date"
    if interval.start <= transaction.now:
        return "time_passed"
    if not is_professional_free(transaction, professional_id, interval):
        return "schedule_conflict"
    return None


def _get_pending_offer(
    transaction: Transaction, user: User, offer_id: str
) -> tuple[Offer, Request]:
    offer, request = get_visible_offer(transaction, user, offer_id)
    require_open_request(request, transaction.now)
    if not offer.is_pending(transaction.now):
        raise OfferUnavailableError
    return offer, request


def _validate_terms(
    transaction: Transaction, profile: ProfessionalProfile, request: Request, body: OfferInput
) -> dict[str, Any]:
    """Return the Offer columns that `body` sets, or raise its field errors."""
    require_request_version(request, body.request_version)
    field_errors: dict[str, FieldErrorCode] = {}
    start = body.proposed_start
    end = start + timedelta(minutes=body.duration_min)
    if start_error := find_start_error(transaction, profile.user_id, request, Interval(start, end)):
        field_errors["proposedStart"] = start_error
    if body.place_type is PlaceType.PREMISES and profile.premises_position is None:
        field_errors["placeType"] = "premises_missing"
    if field_errors:
        raise InvalidInputError(field_errors)
    return body.model_dump(exclude={"request_version"}) | {
        "message": body.message or None,
        "start_notice_due_at": start,
        "is_different_time": not request.starts_at <= start <= request.expires_at,
    }


def _notify_party(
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
    sender_id = offer.professional_id if user_id == request.client_id else request.client_id
    create_notification(
        transaction, user_id=user_id, sender_id=sender_id, kind=kind, details=details
    )
