"""The Nearby rule, from both sides, and which requests a user may open."""

from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, exists, false, or_, select

from koupe.db.transaction import Transaction
from koupe.enums import Country, Role
from koupe.errors import NotFoundError, RequestClosedError
from koupe.geometry import Position, build_radius_condition
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.models import (
    MAX_AREA_RADIUS_KM,
    ProfessionalProfile,
    VerificationStatus,
)
from koupe.requests.models import Request
from koupe.users.models import User, build_unblocked_condition


def build_nearby_condition(profile: ProfessionalProfile, now: datetime) -> ColumnElement[bool]:
    """Build the condition that a request is open and appears to the professional."""
    return _build_area_condition(profile) & Request.is_open(now)


def select_matching_professionals(request: Request) -> Select[str]:
    """Select the ids of the professionals to whom the request appears while it is open."""
    return select_covering_professionals(
        position=request.position, country=request.country, client_id=request.client_id
    )


def select_covering_professionals(
    *, position: Position | None, country: Country, client_id: str
) -> Select[str]:
    """Select the ids of the professionals whose area contains `position`; none if it is erased."""
    statement = select(ProfessionalProfile.user_id)
    if position is None:
        return statement.where(false())
    return statement.where(
        ProfessionalProfile.verification == VerificationStatus.VERIFIED,
        ProfessionalProfile.country == country,
        build_radius_condition(
            ProfessionalProfile.area_lat,
            ProfessionalProfile.area_lng,
            center=position,
            radius_km=ProfessionalProfile.area_radius_km,
            max_radius_km=MAX_AREA_RADIUS_KM,
        ),
        ProfessionalProfile.user_id.not_in(
            select(User.id).where(User.role == Role.PROFESSIONAL, User.suspended_at.is_not(None))
        ),
        build_unblocked_condition(client_id, ProfessionalProfile.user_id),
    )


def list_matching_professional_ids(transaction: Transaction, request: Request) -> Sequence[str]:
    return transaction.session.scalars(select_matching_professionals(request)).all()


def get_visible_request(transaction: Transaction, user: User, request_id: str) -> Request:
    """A client sees their own requests; a professional, nearby ones and those with their offer."""
    if user.role is Role.PROFESSIONAL:
        return get_professional_request(
            transaction, transaction.session.get_one(ProfessionalProfile, user.id), request_id
        )
    request = transaction.session.get(Request, request_id)
    if request is None or request.hidden or request.client_id != user.id:
        raise NotFoundError
    return request


def get_professional_request(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    has_own_offer = exists().where(
        Offer.request_id == Request.id, Offer.professional_id == profile.user_id
    )
    is_visible = or_(
        build_nearby_condition(profile, transaction.now),
        has_own_offer & build_unblocked_condition(profile.user_id, Request.client_id),
        has_own_offer.where(Offer.status == OfferStatus.ACCEPTED),
    )
    request = transaction.session.scalar(
        select(Request).where(Request.id == request_id, ~Request.hidden, is_visible)
    )
    if request is None:
        raise NotFoundError
    return request


def get_open_request(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    """Return an open request. One that closed in the professional's area is a conflict, not 404."""
    try:
        request = get_professional_request(transaction, profile, request_id)
    except NotFoundError:
        was_nearby = exists().where(Request.id == request_id, _build_area_condition(profile))
        if transaction.session.scalar(select(was_nearby)):
            raise RequestClosedError from None
        raise
    if not request.is_open(transaction.now):
        raise RequestClosedError
    return request


def _build_area_condition(profile: ProfessionalProfile) -> ColumnElement[bool]:
    center, radius_km = profile.area_center, profile.area_radius_km
    if not profile.is_verified or center is None or radius_km is None:
        return false()
    return and_(
        Request.country == profile.country,
        build_radius_condition(
            Request.lat, Request.lng, center=center, radius_km=radius_km, max_radius_km=radius_km
        ),
        build_unblocked_condition(profile.user_id, Request.client_id),
    )
