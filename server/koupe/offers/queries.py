"""Reads offers. A professional can read only their own."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, case, or_, select

from koupe.api.pagination import PageParameters, fetch_page, list_cursor_conditions
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType, Role
from koupe.errors import NotFoundError
from koupe.geometry import compute_display_distance_km, snap_to_grid
from koupe.offers.models import Offer, OfferStatus
from koupe.offers.schemas import ReceivedOffer, SentOffer
from koupe.professionals import portfolio
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.professionals.schemas import PortfolioImage
from koupe.requests.matching import get_visible_request
from koupe.requests.models import PlacePreference, Request
from koupe.requests.professional_queries import get_own_offer_fields
from koupe.requests.schemas import RequestSummary
from koupe.requests.summaries import get_summary_fields
from koupe.users.models import User, build_unblocked_condition

STATUS_RANKS = {
    OfferStatus.PENDING: 3,
    OfferStatus.ACCEPTED: 2,
    OfferStatus.DECLINED: 1,
    OfferStatus.WITHDRAWN: 0,
}


def get_visible_offer(transaction: Transaction, user: User, offer_id: str) -> tuple[Offer, Request]:
    row = transaction.session.execute(
        _select_party_offers(user).where(Offer.id == offer_id, ~Offer.hidden)
    ).first()
    if row is None:
        raise NotFoundError
    return row


def get_sent_offer(transaction: Transaction, user: User, offer_id: str) -> SentOffer:
    row = transaction.session.execute(_select_sent_offers(user).where(Offer.id == offer_id)).first()
    if row is None:
        raise NotFoundError
    return _build_sent_offer(transaction, user, *row)


def list_sent_offers(
    transaction: Transaction, user: User, *, status: OfferStatus | None, page: PageParameters
) -> Page[SentOffer]:
    """List offers grouped by status (pending, accepted, declined, withdrawn), newest first."""
    status_rank = _build_status_rank(transaction.now)
    sort_key = (status_rank, Offer.created_at, Offer.id)
    conditions = [status_rank == STATUS_RANKS[status]] if status else []
    # The rank depends on the time, so no index has its order. For an offer that is not pending,
    # it is the alphabetical order of `status`, by which an index finds the page's candidates.
    closed_ids = (
        _select_party_offers(user)
        .with_only_columns(Offer.id)
        .where(Offer.status != OfferStatus.PENDING)
        .where(*conditions, *list_cursor_conditions(page, sort_key))
        .order_by(Offer.status, Offer.created_at.desc(), Offer.id.desc())
        .limit(page.limit + 1)
        .correlate(None)
    )
    is_candidate = or_(Offer.status == OfferStatus.PENDING, Offer.id.in_(closed_ids))
    statement = _select_sent_offers(user).where(is_candidate, *conditions)
    rows, next_cursor = fetch_page(transaction, statement, page, sort_key=sort_key)
    items = [_build_sent_offer(transaction, user, *row) for row in rows]
    return Page[SentOffer](items=items, next_cursor=next_cursor)


def list_received_offers(
    transaction: Transaction, user: User, *, request_id: str, page: PageParameters
) -> Page[ReceivedOffer]:
    request = get_visible_request(transaction, user, request_id)
    statement = (
        _select_party_offers(user)
        .with_only_columns(Offer, User, ProfessionalProfile)
        .join(User, User.id == Offer.professional_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(Offer.request_id == request_id, Offer.status != OfferStatus.WITHDRAWN, ~Offer.hidden)
    )
    rows, next_cursor = fetch_page(
        transaction, statement, page, sort_key=(Offer.created_at, Offer.id), is_descending=False
    )
    previews = portfolio.get_previews(transaction, {offer.professional_id for offer, _, _ in rows})
    items = [
        _build_received_offer(
            transaction, user, request, offer, professional, profile, previews[professional.id]
        )
        for offer, professional, profile in rows
    ]
    return Page[ReceivedOffer](items=items, next_cursor=next_cursor)


def _select_party_offers(user: User) -> Select[Offer, Request]:
    """Select the offers on a client's requests, or a professional's own, hidden ones included."""
    own_id, other_id = Offer.professional_id, Request.client_id
    if user.role is Role.CLIENT:
        own_id, other_id = other_id, own_id
    user_id = user.id
    return (
        select(Offer, Request)
        .join_from(Offer, Request)
        .where(
            lambda: and_(
                own_id == user_id,
                ~Request.hidden,
                or_(
                    Offer.status == OfferStatus.ACCEPTED,
                    build_unblocked_condition(user_id, other_id),
                ),
            )
        )
    )


def _select_sent_offers(user: User) -> Select[Offer, Request, str, AppointmentStatus]:
    return (
        _select_party_offers(user)
        .with_only_columns(Offer, Request, Appointment.id, Appointment.status)
        .outerjoin(Appointment, Appointment.offer_id == Offer.id)
    )


def _build_status_rank(now: datetime) -> ColumnElement[int]:
    return case(
        (Offer.is_pending(now), STATUS_RANKS[OfferStatus.PENDING]),
        (Offer.status == OfferStatus.ACCEPTED, STATUS_RANKS[OfferStatus.ACCEPTED]),
        (Offer.status == OfferStatus.WITHDRAWN, STATUS_RANKS[OfferStatus.WITHDRAWN]),
        else_=STATUS_RANKS[OfferStatus.DECLINED],
    )


def _build_sent_offer(
    transaction: Transaction,
    user: User,
    offer: Offer,
    request: Request,
    appointment_id: str | None,
    appointment_status: AppointmentStatus | None,
) -> SentOffer:
    return SentOffer(
        **get_own_offer_fields(offer, appointment_id, appointment_status, now=transaction.now),
        request=RequestSummary(**get_summary_fields(request, user.language, transaction.now)),
    )


def _build_received_offer(
    transaction: Transaction,
    user: User,
    request: Request,
    offer: Offer,
    professional: User,
    profile: ProfessionalProfile,
    portfolio_preview: list[PortfolioImage],
) -> ReceivedOffer:
    now = transaction.now
    summary = build_summary(professional, profile, user.language)
    is_at_premises = offer.place_type is PlaceType.PREMISES
    premises = profile.premises_position if is_at_premises else None
    locality = profile.premises_locality if is_at_premises else None
    # Three distances to the exact premises would allow trilateration.
    distance_km = compute_display_distance_km(premises and snap_to_grid(premises), request.position)
    radius_km = request.travel_radius_km
    is_preferred_place = request.place_preference in (PlacePreference.EITHER, offer.place_type)
    return ReceivedOffer(
        id=offer.id,
        request_id=offer.request_id,
        professional_id=offer.professional_id,
        professional=summary,
        portfolio_preview=portfolio_preview if summary.is_active else [],
        price_cents=offer.price_cents,
        duration_min=offer.duration_min,
        proposed_start=offer.proposed_start,
        place_type=offer.place_type,
        premises_locality=locality and locality[user.language],
        premises_distance_km=distance_km,
        message=offer.message,
        status=offer.get_status(now),
        version=offer.version,
        is_seen=offer.is_seen,
        is_different_time=offer.is_different_time,
        is_different_place=not is_preferred_place,
        exceeds_travel_radius=bool(distance_km and radius_km and distance_km > radius_km),
        created_at=offer.created_at,
        actions=["accept"] if offer.is_acceptable(now) else [],
    )
