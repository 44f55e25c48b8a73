"""Builds the professional's view of requests."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlalchemy import select

from koupe.api.pagination import MAX_PAGE_SIZE, PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.enums import ServiceType
from koupe.geometry import compute_display_distance_km
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.matching import (
    build_invited_condition,
    build_nearby_condition,
    get_professional_request,
)
from koupe.requests.models import Request
from koupe.requests.schedule import find_fitting_request_ids
from koupe.requests.schemas import OwnOffer, ProfessionalAction, ProfessionalRequest
from koupe.requests.summaries import get_summary_fields
from koupe.users.models import User


def list_nearby_requests(
    transaction: Transaction, user: User, *, service_type: ServiceType | None, page: PageParameters
) -> Page[ProfessionalRequest]:
    """List newest first. The first page also starts with the requests that invite the user."""
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    statement = select(Request)
    if service_type:
        statement = statement.where(Request.service_type == service_type)
    rows, next_cursor = fetch_page(
        transaction,
        statement.where(build_nearby_condition(profile, transaction.now)),
        page,
        sort_key=(Request.created_at, Request.id),
    )
    requests = [request for (request,) in rows]
    if page.cursor is None:
        invitations = transaction.session.scalars(
            statement.where(build_invited_condition(profile, transaction.now))
            .order_by(Request.created_at.desc())
            .limit(MAX_PAGE_SIZE)
        )
        requests = [*invitations, *requests]
    items = _build_views(transaction, user, profile, requests)
    return Page[ProfessionalRequest](items=items, next_cursor=next_cursor)


def list_nearby_requests_by_id(
    transaction: Transaction, user: User, request_ids: Sequence[str]
) -> Page[ProfessionalRequest]:
    """Return those of `request_ids` that `list_nearby_requests` has, in no particular order."""
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    session, now = transaction.session, transaction.now
    statement = select(Request).where(Request.id.in_(request_ids))
    requests = [
        *session.scalars(statement.where(build_invited_condition(profile, now))),
        *session.scalars(statement.where(build_nearby_condition(profile, now))),
    ]
    items = _build_views(transaction, user, profile, requests)
    return Page[ProfessionalRequest](items=items, next_cursor=None)


def get_request(transaction: Transaction, user: User, request_id: str) -> ProfessionalRequest:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    request = get_professional_request(transaction, profile, request_id)
    return _build_views(transaction, user, profile, [request])[0]


def get_own_offer_fields(
    offer: Offer,
    appointment_id: str | None,
    appointment_status: AppointmentStatus | None,
    *,
    now: datetime,
) -> dict[str, Any]:
    """Return the fields of OwnOffer, which SentOffer extends."""
    return {
        "id": offer.id,
        "request_id": offer.request_id,
        "professional_id": offer.professional_id,
        "price_cents": offer.price_cents,
        "duration_min": offer.duration_min,
        "proposed_start": offer.proposed_start,
        "place_type": offer.place_type,
        "message": None if offer.hidden else offer.message,
        "is_hidden": offer.hidden,
        "status": offer.get_status(now),
        "close_reason": offer.get_close_reason(now),
        "version": offer.version,
        "is_seen": offer.is_seen,
        "is_different_time": offer.is_different_time,
        "appointment_id": appointment_id,
        "appointment_status": appointment_status,
        "created_at": offer.created_at,
        "actions": ["edit", "withdraw"] if offer.is_pending(now) else [],
    }


def _build_views(
    transaction: Transaction, user: User, profile: ProfessionalProfile, requests: Sequence[Request]
) -> list[ProfessionalRequest]:
    if not requests:
        return []
    now = transaction.now
    own_offers = _get_latest_offers(transaction, user, requests)
    offered_ids = {offer.request_id for offer in own_offers.values() if offer.actions}
    available = [
        row
        for row in requests
        if row.is_open(now) and profile.can_offer_in(row.country) and row.id not in offered_ids
    ]
    available_ids = {request.id for request in available}
    fitting_ids = find_fitting_request_ids(transaction, profile, available)
    client_names = _get_returning_client_names(transaction, user, requests)
    return [
        ProfessionalRequest(
            **get_summary_fields(request, user.language, now),
            view="professional",
            lat=request.grid_lat,
            lng=request.grid_lng,
            distance_km=compute_display_distance_km(profile.area_center, request.grid_position),
            own_offer=own_offers.get(request.id),
            has_schedule_fit=request.id in fitting_ids,
            is_direct=request.is_direct,
            returning_client_name=client_names.get(request.id),
            actions=_list_actions(request, user) if request.id in available_ids else [],
        )
        for request in requests
    ]


def _list_actions(request: Request, user: User) -> list[ProfessionalAction]:
    """List the actions on an open request that has no pending offer of `user`."""
    if request.invited_professional_id != user.id:
        return ["offer"]
    return [] if request.is_invitation_declined else ["offer", "decline"]


def _get_returning_client_names(
    transaction: Transaction, user: User, requests: Sequence[Request]
) -> dict[str, str]:
    request_ids = [
        request.id
        for request in requests
        if request.is_returning_client and request.invited_professional_id == user.id
    ]
    if not request_ids:
        return {}
    rows = transaction.session.execute(
        select(Request.id, User)
        .join(User, User.id == Request.client_id)
        .where(Request.id.in_(request_ids))
    )
    return {request_id: client.get_short_name(user.language) for request_id, client in rows}


def _get_latest_offers(
    transaction: Transaction, user: User, requests: Sequence[Request]
) -> dict[str, OwnOffer]:
    request_ids = [request.id for request in requests if user.id in request.offerer_ids]
    if not request_ids:
        return {}
    rows = transaction.session.execute(
        select(Offer, Appointment.id, Appointment.status)
        .outerjoin_from(Offer, Appointment)
        .where(Offer.request_id.in_(request_ids), Offer.professional_id == user.id)
        .order_by(Offer.created_at)
    )
    return {
        offer.request_id: OwnOffer(
            **get_own_offer_fields(offer, appointment_id, appointment_status, now=transaction.now)
        )
        for offer, appointment_id, appointment_status in rows
    }
