"""The Nearby rule as a query on requests and on professionals, and access to a request.

The exact pin is compared only with an area that was saved before that pin was set. A later
area is compared with the grid position, so moving an area reveals no more than the grid cell.
"""

from datetime import datetime

from sqlalchemy import (
    ColumnElement,
    ColumnExpressionArgument,
    Select,
    and_,
    case,
    exists,
    false,
    func,
    or_,
    select,
)

from koupe.conversations.models import Conversation
from koupe.db.transaction import Transaction
from koupe.enums import Country, Role
from koupe.errors import NotFoundError
from koupe.geometry import (
    GRID_CELL_KM,
    Position,
    SqlPosition,
    build_box_condition,
    build_radius_condition,
    build_squared_distance,
)
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.models import (
    MAX_AREA_RADIUS_KM,
    ProfessionalProfile,
    VerificationStatus,
)
from koupe.requests.models import Request
from koupe.requests.status import require_open_request
from koupe.users.models import User, build_unblocked_condition

AREA_CENTER = (ProfessionalProfile.area_lat, ProfessionalProfile.area_lng)
AREA_GRID_POSITION = (ProfessionalProfile.area_grid_lat, ProfessionalProfile.area_grid_lng)


def build_nearby_condition(
    profile: ProfessionalProfile, now: datetime
) -> ColumnExpressionArgument[bool]:
    """Build the condition that a request is open and in the professional's area.

    It excludes the requests that invite the professional: see `build_invited_condition`.
    """
    center, radius_km = profile.area_center, profile.area_radius_km
    if not profile.is_verified or center is None or radius_km is None:
        return false()
    user_id, country, area_saved_at = profile.user_id, profile.country, profile.area_saved_at
    lat, lng = center
    return lambda: and_(
        Request.country == country,
        Request.is_open(now),
        # With a margin of one cell, the box never excludes a matching grid position.
        build_box_condition(
            (Request.lat, Request.lng), center=(lat, lng), radius_km=radius_km + GRID_CELL_KM
        ),
        build_radius_condition(
            _build_compared_position(area_saved_at), center=(lat, lng), radius_km=radius_km
        ),
        ~Request.is_direct,
        Request.invited_professional_id.is_distinct_from(user_id),
        build_unblocked_condition(user_id, Request.client_id),
    )


def build_invited_condition(
    profile: ProfessionalProfile, now: datetime
) -> ColumnExpressionArgument[bool]:
    """Build the condition that a request is open and invites the professional, at any distance."""
    if not profile.is_verified:
        return false()
    user_id = profile.user_id
    return lambda: and_(
        Request.invited_professional_id == user_id,
        Request.is_open(now),
        ~Request.is_invitation_declined,
        build_unblocked_condition(user_id, Request.client_id),
    )


def select_matching_professionals(request: Request) -> Select[str]:
    """Select the ids of the professionals for whom the request is nearby while it is open."""
    statement = select(ProfessionalProfile.user_id)
    pin, grid_position = request.position, request.grid_position
    if request.is_direct or pin is None or grid_position is None:
        return statement.where(false())
    radius_km = ProfessionalProfile.area_radius_km
    return statement.where(
        _build_candidate_condition(pin, country=request.country, client_id=request.client_id),
        case(
            (
                ProfessionalProfile.area_saved_at <= request.pin_saved_at,
                build_radius_condition(AREA_CENTER, center=pin, radius_km=radius_km),
            ),
            else_=build_radius_condition(AREA_CENTER, center=grid_position, radius_km=radius_km),
        ),
        ProfessionalProfile.user_id.is_distinct_from(request.invited_professional_id),
    )


def count_covering_professionals(
    transaction: Transaction, position: Position, *, country: Country, client_id: str
) -> int:
    """Count the areas that contain `position`, for display to a client.

    Each area is centred on its grid position, so counts at many positions reveal only its cell.
    """
    lat, lng = position
    statement = (
        select(func.count())
        .select_from(ProfessionalProfile)
        .where(
            lambda: and_(
                build_squared_distance(AREA_GRID_POSITION, center=(lat, lng))
                <= ProfessionalProfile.area_radius_km * ProfessionalProfile.area_radius_km,
                _build_candidate_condition((lat, lng), country=country, client_id=client_id),
            )
        )
    )
    return transaction.session.scalars(statement).one()


def list_matching_professional_ids(transaction: Transaction, request: Request) -> list[str]:
    """List the professionals to whom the request appears while it is open."""
    user_ids: list[str] = []
    if not request.is_direct:
        user_ids += transaction.session.scalars(select_matching_professionals(request))
    if request.invited_professional_id and not request.is_invitation_declined:
        user_ids.append(request.invited_professional_id)
    return user_ids


def get_visible_request(transaction: Transaction, user: User, request_id: str) -> Request:
    """Return a client's own request, or one that the professional may read."""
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
    session, now = transaction.session, transaction.now
    statement = select(Request).where(Request.id == request_id, ~Request.hidden)
    # The usual case has its own statement, which saves building the other conditions.
    if request := session.scalar(statement.where(build_nearby_condition(profile, now))):
        return request
    has_own_offer = exists().where(
        Offer.request_id == Request.id, Offer.professional_id == profile.user_id
    )
    is_visible = or_(
        build_invited_condition(profile, now),
        _build_discussed_condition(profile, now),
        has_own_offer & build_unblocked_condition(profile.user_id, Request.client_id),
        has_own_offer.where(Offer.status == OfferStatus.ACCEPTED),
    )
    if request := session.scalar(statement.where(is_visible)):
        return request
    raise NotFoundError


def get_open_request(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    """Raise RequestClosedError for a closed request, regardless of the service area.

    A direct request does not exist for anyone but the invited professional, even when closed.
    """
    request = transaction.session.get(Request, request_id)
    if request and (not request.is_direct or request.invited_professional_id == profile.user_id):
        require_open_request(request, transaction.now)
        if request.is_invitation_declined and request.invited_professional_id == profile.user_id:
            raise NotFoundError
    return get_professional_request(transaction, profile, request_id)


def get_request_for_offer(
    transaction: Transaction, profile: ProfessionalProfile, request_id: str
) -> Request:
    """An earlier offer keeps a request readable for a professional who may no longer offer."""
    request = get_open_request(transaction, profile, request_id)
    if not profile.can_offer_in(request.country):
        raise NotFoundError
    return request


def _build_discussed_condition(profile: ProfessionalProfile, now: datetime) -> ColumnElement[bool]:
    """Build the condition that a request is open and has a conversation of the professional.

    That conversation stays writable, with its offer action, after the pin or the area has moved.
    """
    if not profile.is_verified:
        return false()
    return and_(
        exists().where(
            Conversation.request_id == Request.id,
            Conversation.professional_id == profile.user_id,
        ),
        Request.is_open(now),
        Request.country == profile.country,
        ~Request.is_invitation_declined
        | Request.invited_professional_id.is_distinct_from(profile.user_id),
        build_unblocked_condition(profile.user_id, Request.client_id),
    )


def _build_compared_position(area_saved_at: datetime) -> SqlPosition:
    is_area_older = Request.pin_saved_at >= area_saved_at
    return (
        case((is_area_older, Request.lat), else_=Request.grid_lat),
        case((is_area_older, Request.lng), else_=Request.grid_lng),
    )


def _build_candidate_condition(
    position: tuple[float, float], *, country: Country, client_id: str
) -> ColumnElement[bool]:
    """Build every condition of the Nearby rule on a professional, except for the distance."""
    return and_(
        ProfessionalProfile.verification == VerificationStatus.VERIFIED,
        ProfessionalProfile.country == country,
        build_box_condition(
            AREA_CENTER, center=position, radius_km=MAX_AREA_RADIUS_KM + GRID_CELL_KM
        ),
        ProfessionalProfile.user_id.not_in(
            select(User.id).where(User.role == Role.PROFESSIONAL, User.suspended_at.is_not(None))
        ),
        build_unblocked_condition(client_id, ProfessionalProfile.user_id),
    )
