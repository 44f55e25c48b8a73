"""Builds the client's view of requests."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple

from sqlalchemy import ColumnExpressionArgument, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer
from koupe.places.service import resolve_pin_exactness
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.requests.invitations import get_invitation_status
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request, RequestStatus
from koupe.requests.reposts import find_repostable_ids
from koupe.requests.schemas import (
    Booking,
    ClientAction,
    ClientRequest,
    Invitation,
    OfferAuthor,
    RequestFilter,
)
from koupe.requests.summaries import get_summary_fields
from koupe.uploads.schemas import FileLink
from koupe.users.models import User

PREVIEW_OFFER_COUNT = 3


class OfferPreview(NamedTuple):
    price_cents: int
    author: OfferAuthor
    is_new: bool


def list_requests(
    transaction: Transaction,
    user: User,
    *,
    status: RequestFilter | None,
    draft_id: str | None,
    page: PageParameters,
) -> Page[ClientRequest]:
    statement = select(Request).where(Request.client_id == user.id, ~Request.hidden)
    if status:
        statement = statement.where(_build_filter_condition(status, transaction.now))
    if draft_id is not None:
        statement = statement.where(Request.draft_id == draft_id)
    rows, next_cursor = fetch_page(
        transaction, statement, page, sort_key=(Request.created_at, Request.id)
    )
    items = _build_views(transaction, user, [request for (request,) in rows])
    return Page[ClientRequest](items=items, next_cursor=next_cursor)


def get_request(transaction: Transaction, user: User, request_id: str) -> ClientRequest:
    return _build_views(transaction, user, [get_visible_request(transaction, user, request_id)])[0]


def _build_filter_condition(status: RequestFilter, now: datetime) -> ColumnExpressionArgument[bool]:
    match status:
        case RequestFilter.OPEN:
            return Request.is_open(now)
        case RequestFilter.BOOKED:
            return Request.status == RequestStatus.BOOKED
        case RequestFilter.CLOSED:
            return ~Request.is_open(now) & (Request.status != RequestStatus.BOOKED)


def _build_views(
    transaction: Transaction, user: User, requests: Sequence[Request]
) -> list[ClientRequest]:
    now = transaction.now
    offers = _get_acceptable_offers(
        transaction, [row.id for row in requests if row.is_open(now) and row.offer_count]
    )
    bookings = _get_bookings(
        transaction, user, [row.id for row in requests if row.status is RequestStatus.BOOKED]
    )
    invitations = _get_invitations(
        transaction, user, [row for row in requests if row.is_direct and row.is_open(now)]
    )
    repostable_ids = find_repostable_ids(
        transaction, [request_id for request_id, row in bookings.items() if row.is_cancelled]
    )
    return [
        ClientRequest(
            **get_summary_fields(request, user.language, now),
            view="client",
            client_id=request.client_id,
            lat=request.lat,
            lng=request.lng,
            is_pin_exact=resolve_pin_exactness(request.position, request.is_pin_exact),
            address_text=request.address_text,
            address_details=request.address_details,
            notified_count=request.notified_count,
            lowest_price_cents=min(
                (offer.price_cents for offer in offers[request.id]), default=None
            ),
            bidders=[offer.author for offer in offers[request.id][:PREVIEW_OFFER_COUNT]],
            new_offer_count=sum(offer.is_new for offer in offers[request.id]),
            booking=bookings.get(request.id),
            invited_professional_id=request.invited_professional_id if request.is_direct else None,
            invitation=invitations.get(request.id),
            actions=_list_actions(request, now, is_repostable=request.id in repostable_ids),
        )
        for request in requests
    ]


def _list_actions(request: Request, now: datetime, *, is_repostable: bool) -> list[ClientAction]:
    is_open = request.is_open(now)
    is_allowed: dict[ClientAction, bool] = {
        "edit": is_open and request.offer_count == 0,
        "amend": is_open and request.offer_count > 0,
        "publish": is_open and request.is_direct,
        "cancel": is_open,
        "duplicate": not is_open,
        "repost": is_repostable,
    }
    return [action for action in is_allowed if is_allowed[action]]


def _get_invitations(
    transaction: Transaction, user: User, requests: Sequence[Request]
) -> dict[str, Invitation]:
    if not requests:
        return {}
    rows = transaction.session.execute(
        select(Request, User, ProfessionalProfile)
        .join(User, User.id == Request.invited_professional_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(Request.id.in_([request.id for request in requests]))
    )
    return {
        request.id: Invitation(
            professional=OfferAuthor.model_validate(
                build_summary(professional, profile, user.language)
            ),
            status=get_invitation_status(request, transaction.now),
        )
        for request, professional, profile in rows
    }


def _get_acceptable_offers(
    transaction: Transaction, request_ids: list[str]
) -> defaultdict[str, list[OfferPreview]]:
    """Return each acceptable offer, keyed by request id."""
    offers: defaultdict[str, list[OfferPreview]] = defaultdict(list)
    if not request_ids:
        return offers
    rows = transaction.session.execute(
        select(
            Offer.request_id,
            Offer.price_cents,
            Offer.seen_version,
            User.display_name,
            ProfessionalProfile.avatar_id,
        )
        .join(User, User.id == Offer.professional_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(Offer.request_id.in_(request_ids), Offer.is_acceptable(transaction.now))
        .order_by(Offer.created_at)
    )
    for request_id, price_cents, seen_version, display_name, avatar_id in rows:
        avatar = FileLink.from_upload_id(avatar_id) if avatar_id else None
        author = OfferAuthor(display_name=display_name, avatar=avatar)
        offers[request_id].append(OfferPreview(price_cents, author, is_new=seen_version is None))
    return offers


def _get_bookings(
    transaction: Transaction, user: User, request_ids: list[str]
) -> dict[str, Booking]:
    if not request_ids:
        return {}
    rows = transaction.session.execute(
        select(Appointment, User, ProfessionalProfile)
        .join(User, User.id == Appointment.professional_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(Appointment.request_id.in_(request_ids))
    )
    return {
        appointment.request_id: Booking(
            appointment_id=appointment.id,
            professional=OfferAuthor.model_validate(
                build_summary(professional, profile, user.language)
            ),
            price_cents=appointment.price_cents,
            start=appointment.start,
            end=appointment.end,
            is_cancelled=appointment.status is AppointmentStatus.CANCELLED,
        )
        for appointment, professional, profile in rows
    }
