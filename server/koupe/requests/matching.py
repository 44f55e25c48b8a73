"""The Nearby rule, from both sides, and which requests a user may open."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, exists, false, or_, select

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
from koupe.transaction import Transaction
from koupe.users.models import User, build_unblocked_condition


def build_nearby_condition(profile: ProfessionalProfile, now: datetime) -> ColumnElement[bool]:
    """Build the condition that a request appears to the professional."""
    return build_area_condition(profile) & Request.is_open(now)


def build_area_condition(profile: ProfessionalProfile) -> ColumnElement[bool]:
    """Build the condition that a request appears to the professional for as long as it is open."""
    center, radius_km = profile.area_center, profile.area_radius_km
    if not profile.is_verified or center is None or radius_km is None:
        return false()
    return and_(
        Request.country == profile.country,
        build_radius_condition(
            Request.lat, Request.lng, center=center, radius_km=radius_km, max_radius_km=radius_km
        ),
        build_unblocked_condition(Request.client_id, profile.user_id),
    )


def select_matching_professional_ids(
    *, position: Position, country: Country, client_id: str
) -> Select[str]:
    """Select the professionals to whom an open request at `position` appears."""
    return (
        select(ProfessionalProfile.user_id)
        .join(User, User.id == ProfessionalProfile.user_id)
        .where(
            ProfessionalProfile.verification == VerificationStatus.VERIFIED,
            ProfessionalProfile.country == country,
            build_radius_condition(
                ProfessionalProfile.area_lat,
                ProfessionalProfile.area_lng,
                center=position,
                radius_km=ProfessionalProfile.area_radius_km,
                max_radius_km=MAX_AREA_RADIUS_KM,
            ),
            User.suspended_at.is_(None),
            build_unblocked_condition(ProfessionalProfile.user_id, client_id),
        )
    )


def get_visible_request(transaction: Transaction, user: User, request_id: str) -> Request:
    """A client sees their own requests; a professional, nearby ones and those they bid on."""
    if user.role is Role.PROFESSIONAL:
        profile = transaction.session.get_one(ProfessionalProfile, user.id)
        own_offer = exists().where(Offer.request_id == Request.id, Offer.professional_id == user.id)
        is_visible = or_(
            build_nearby_condition(profile, transaction.now),
            own_offer & build_unblocked_condition(Request.client_id, user.id),
            own_offer.where(Offer.status == OfferStatus.ACCEPTED),
        )
    else:
        is_visible = Request.client_id == user.id
    request = transaction.session.scalar(
        select(Request).where(Request.id == request_id, ~Request.hidden, is_visible)
    )
    if request is None:
        raise NotFoundError
    return request


def get_biddable_request(transaction: Transaction, user: User, request_id: str) -> Request:
    """Return an open request. One that closed in the professional's area is a conflict, not 404."""
    try:
        request = get_visible_request(transaction, user, request_id)
    except NotFoundError:
        profile = transaction.session.get_one(ProfessionalProfile, user.id)
        was_nearby = exists().where(Request.id == request_id, build_area_condition(profile))
        if transaction.session.scalar(select(was_nearby)):
            raise RequestClosedError from None
        raise
    if not request.is_open(transaction.now):
        raise RequestClosedError
    return request
