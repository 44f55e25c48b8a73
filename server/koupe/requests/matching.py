"""The Nearby rule, from both sides, and which requests a user may open."""

from collections.abc import Sequence

from sqlalchemy import Integer, Select, and_, bindparam, exists, or_, select

from koupe.db.transaction import NOW, USER_ID, Transaction
from koupe.enums import Country, Role
from koupe.errors import NotFoundError, RequestClosedError
from koupe.geometry import Position, build_radius_condition, get_center_parameters
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.models import (
    MAX_AREA_RADIUS_KM,
    ProfessionalProfile,
    VerificationStatus,
    get_profile,
)
from koupe.requests.models import Request
from koupe.users.models import User, build_unblocked_condition

AREA_RADIUS_KM = bindparam("area_radius_km", type_=Integer)

# A request appears to a professional for as long as it is open. Takes `get_area_parameters`.
IS_IN_AREA = and_(
    Request.country == bindparam("country"),
    build_radius_condition(
        Request.lat, Request.lng, radius_km=AREA_RADIUS_KM, max_radius_km=AREA_RADIUS_KM
    ),
    build_unblocked_condition(Request.client_id),
)
IS_NEARBY = IS_IN_AREA & Request.is_open(NOW)

# The professionals to whom an open request appears. Takes `get_pin_parameters`.
MATCHING_PROFESSIONALS_QUERY = select(ProfessionalProfile.user_id).where(
    ProfessionalProfile.verification == VerificationStatus.VERIFIED,
    ProfessionalProfile.country == bindparam("country"),
    build_radius_condition(
        ProfessionalProfile.area_lat,
        ProfessionalProfile.area_lng,
        radius_km=ProfessionalProfile.area_radius_km,
        max_radius_km=MAX_AREA_RADIUS_KM,
    ),
    ProfessionalProfile.user_id.not_in(
        select(User.id).where(User.role == Role.PROFESSIONAL, User.suspended_at.is_not(None))
    ),
    build_unblocked_condition(ProfessionalProfile.user_id),
)

HAS_OWN_OFFER = exists().where(Offer.request_id == Request.id, Offer.professional_id == USER_ID)
REQUEST_QUERY = select(Request).where(Request.id == bindparam("request_id"), ~Request.hidden)
CLIENT_REQUEST_QUERY = REQUEST_QUERY.where(Request.client_id == USER_ID)
PROFESSIONAL_REQUEST_QUERY = REQUEST_QUERY.where(
    or_(
        IS_NEARBY,
        HAS_OWN_OFFER & build_unblocked_condition(Request.client_id),
        HAS_OWN_OFFER.where(Offer.status == OfferStatus.ACCEPTED),
    )
)
WAS_NEARBY_QUERY = select(Request.id).where(Request.id == bindparam("request_id"), IS_IN_AREA)


def get_area_parameters(profile: ProfessionalProfile) -> dict[str, object]:
    """An unverified professional's area holds no request."""
    return {
        **get_center_parameters(profile.area_center if profile.is_verified else None),
        "area_radius_km": profile.area_radius_km,
        "country": profile.country,
        "user_id": profile.user_id,
    }


def get_pin_parameters(
    *, position: Position | None, country: Country, client_id: str
) -> dict[str, object]:
    return {**get_center_parameters(position), "country": country, "user_id": client_id}


def list_matching_professional_ids(transaction: Transaction, request: Request) -> Sequence[str]:
    """A request whose position has been erased matches nobody."""
    parameters = get_pin_parameters(
        position=request.position, country=request.country, client_id=request.client_id
    )
    return transaction.fetch_values(MATCHING_PROFESSIONALS_QUERY, **parameters)


def get_visible_request(transaction: Transaction, user: User, request_id: str) -> Request:
    """A client sees their own requests; a professional, nearby ones and those they bid on."""
    if user.role is Role.PROFESSIONAL:
        return get_professional_request(transaction, get_profile(transaction, user.id), request_id)
    return _get_request(transaction, CLIENT_REQUEST_QUERY, request_id=request_id, user_id=user.id)


def get_professional_request(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    area = get_area_parameters(profile)
    return _get_request(transaction, PROFESSIONAL_REQUEST_QUERY, request_id=request_id, **area)


def get_biddable_request(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    """Return an open request. One that closed in the professional's area is a conflict, not 404."""
    try:
        request = get_professional_request(transaction, profile, request_id)
    except NotFoundError:
        area = get_area_parameters(profile)
        if transaction.fetch_rows(WAS_NEARBY_QUERY, request_id=request_id, **area):
            raise RequestClosedError from None
        raise
    if not request.is_open(transaction.now):
        raise RequestClosedError
    return request


def _get_request(
    transaction: Transaction, statement: Select[Request], **parameters: object
) -> Request:
    request = transaction.fetch_first_value(statement, **parameters)
    if request is None:
        raise NotFoundError
    return request
