"""Reads requests as their client sees them."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import select, true

from koupe.api.pagination import PagedQuery, PageParameters
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import NOW, USER_ID, Transaction, build_in_condition
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request, RequestStatus
from koupe.requests.schemas import Bidder, Booking, ClientRequest, RequestFilter
from koupe.requests.summaries import get_summary_fields
from koupe.uploads.schemas import FileLink
from koupe.users.models import User

PREVIEW_BIDDER_COUNT = 3

IS_BOOKED = Request.status == RequestStatus.BOOKED
FILTER_CONDITIONS = {
    None: true(),
    RequestFilter.OPEN: Request.is_open(NOW),
    RequestFilter.BOOKED: IS_BOOKED,
    RequestFilter.CLOSED: ~Request.is_open(NOW) & ~IS_BOOKED,
}
LIST_QUERIES = {
    status: PagedQuery(
        select(Request).where(Request.client_id == USER_ID, ~Request.hidden, condition),
        sort_key=(Request.created_at, Request.id),
    )
    for status, condition in FILTER_CONDITIONS.items()
}
BIDS_QUERY = (
    select(Offer.request_id, Offer.price_cents, User.display_name, ProfessionalProfile.avatar_id)
    .join(User, User.id == Offer.professional_id)
    .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
    .where(build_in_condition(Offer.request_id, "request_ids"), Offer.is_pending(NOW))
    .order_by(Offer.created_at)
)
BOOKINGS_QUERY = (
    select(Appointment, User, ProfessionalProfile)
    .join(User, User.id == Appointment.professional_id)
    .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
    .where(build_in_condition(Appointment.request_id, "request_ids"))
)


def list_requests(
    transaction: Transaction, user: User, *, status: RequestFilter | None, page: PageParameters
) -> Page[ClientRequest]:
    rows, next_cursor = LIST_QUERIES[status].fetch_page(transaction, page, user_id=user.id)
    items = _build_views(transaction, user, [request for (request,) in rows])
    return Page[ClientRequest](items=items, next_cursor=next_cursor)


def get_request(transaction: Transaction, user: User, request_id: str) -> ClientRequest:
    return _build_views(transaction, user, [get_visible_request(transaction, user, request_id)])[0]


def _build_views(
    transaction: Transaction, user: User, requests: Sequence[Request]
) -> list[ClientRequest]:
    now = transaction.now
    bids = _get_bids(
        transaction, [row.id for row in requests if row.is_open(now) and row.offer_count]
    )
    bookings = _get_bookings(
        transaction, user, [row.id for row in requests if row.status is RequestStatus.BOOKED]
    )
    return [
        ClientRequest(
            **get_summary_fields(request, user.language, now),
            view="client",
            client_id=request.client_id,
            lat=request.lat,
            lng=request.lng,
            address_text=request.address_text,
            address_details=request.address_details,
            notified_count=request.notified_count,
            lowest_price_cents=min((price for price, _ in bids[request.id]), default=None),
            bidders=[bidder for _, bidder in bids[request.id][:PREVIEW_BIDDER_COUNT]],
            booking=bookings.get(request.id),
            actions=["cancel"] if request.is_open(now) else ["duplicate"],
        )
        for request in requests
    ]


def _get_bids(
    transaction: Transaction, request_ids: list[str]
) -> defaultdict[str, list[tuple[int, Bidder]]]:
    """Return the price and bidder of each pending offer, keyed by request id."""
    bids: defaultdict[str, list[tuple[int, Bidder]]] = defaultdict(list)
    if not request_ids:
        return bids
    rows = transaction.fetch_rows(BIDS_QUERY, request_ids=request_ids)
    for request_id, price_cents, display_name, avatar_id in rows:
        avatar = FileLink.from_upload_id(avatar_id) if avatar_id else None
        bids[request_id].append((price_cents, Bidder(display_name=display_name, avatar=avatar)))
    return bids


def _get_bookings(
    transaction: Transaction, user: User, request_ids: list[str]
) -> dict[str, Booking]:
    if not request_ids:
        return {}
    rows = transaction.fetch_rows(BOOKINGS_QUERY, request_ids=request_ids)
    return {
        appointment.request_id: Booking(
            appointment_id=appointment.id,
            professional=Bidder.model_validate(build_summary(professional, profile, user.language)),
            price_cents=appointment.price_cents,
            start=appointment.start,
            end=appointment.end,
            is_cancelled=appointment.status is AppointmentStatus.CANCELLED,
        )
        for appointment, professional, profile in rows
    }
