"""Edits an open request: any field without offers, and only additions with them."""

from typing import Any

from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.errors import RequestHasOffersError
from koupe.geometry import Position
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.offers.models import Offer, OfferStatus
from koupe.quotas import service as quotas
from koupe.requests import announcements, invitations, terms
from koupe.requests.matching import get_visible_request, list_matching_professional_ids
from koupe.requests.models import Request
from koupe.requests.schemas import RequestUpdate
from koupe.requests.status import require_open_request
from koupe.requests.summaries import build_request_details
from koupe.users.models import User

EXTENSIBLE_FIELDS = {"notes", "photo_ids"}


def update_request(
    transaction: Transaction, user: User, *, request_id: str, body: RequestUpdate
) -> str:
    request = get_visible_request(transaction, user, request_id)
    require_open_request(request, transaction.now)
    values = body.model_dump(exclude_unset=True)
    changes = {name: value for name, value in values.items() if value != getattr(request, name)}
    if not changes:
        return request.id
    if changes.keys() & {"lat", "lng"}:
        changes["is_pin_exact"] = body.is_pin_exact
    if request.offer_count and not _are_additions(request, changes):
        raise RequestHasOffersError
    quotas.consume_quota(transaction, quotas.REQUESTS, user.id)
    viewer_ids = list_matching_professional_ids(transaction, request)
    if not request.needs_broadcast and not request.is_direct:
        # Includes professionals whose area began to cover the request after its broadcast.
        announcements.add_recipients(transaction, request, viewer_ids)
    _apply_changes(transaction, user, request, changes)
    request.version += 1
    if request.invited_professional_id and not request.is_invitation_declined:
        _recheck_invitation(transaction, request)
    offerer_ids = _notify_offerers(transaction, request)
    announcements.schedule_broadcast(transaction, request)
    transaction.emit("request:changed", {user.id, *viewer_ids, *offerer_ids}, request.event_payload)
    return request.id


def _are_additions(request: Request, changes: dict[str, Any]) -> bool:
    def is_extension(name: str) -> bool:
        stored_items = getattr(request, name)
        return bool(changes[name][: len(stored_items)] == stored_items)

    return all(name in EXTENSIBLE_FIELDS and is_extension(name) for name in changes)


def _apply_changes(
    transaction: Transaction, user: User, request: Request, changes: dict[str, Any]
) -> None:
    for name in changes.keys() - {"lat", "lng", "photo_ids"}:
        setattr(request, name, changes[name])
    if changes.keys() & {"lat", "lng"}:
        pin: dict[str, Any] = {"lat": request.lat, "lng": request.lng} | changes
        terms.set_pin(request, Position(pin["lat"], pin["lng"]), transaction.now)
    terms.resolve_window(request, transaction.now)
    terms.clear_unused_details(request)
    terms.set_photos(transaction, user, request, changes.get("photo_ids", request.photo_ids))


def _recheck_invitation(transaction: Transaction, request: Request) -> None:
    """The pin may have left the invited professional's country."""
    if not invitations.is_invitee_available(transaction, request):
        invitations.mark_declined(transaction, request)


def _notify_offerers(transaction: Transaction, request: Request) -> list[str]:
    """Notify the professionals who have a pending offer, and return their ids."""
    professional_ids = transaction.session.scalars(
        select(Offer.professional_id).filter_by(request_id=request.id, status=OfferStatus.PENDING)
    ).all()
    for professional_id in professional_ids:
        create_notification(
            transaction,
            user_id=professional_id,
            sender_id=request.client_id,
            kind=NotificationKind.REQUEST_AMENDED,
            details=build_request_details(request),
        )
    return list(professional_ids)
