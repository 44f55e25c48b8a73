"""Reads a client's stylists: the professionals whom they have visited or made a favourite."""

from sqlalchemy import ColumnElement, Select, and_, func, select, union

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment
from koupe.db.aliases import create_shared_alias
from koupe.db.base import UtcDateTime
from koupe.db.transaction import Transaction
from koupe.favourites.models import Favourite, RebookingReminder
from koupe.favourites.schemas import Reminder, Stylist, StylistDetail, Visit
from koupe.professionals.models import ProfessionalProfile, VerificationStatus
from koupe.professionals.queries import build_summary, get_visible_professional
from koupe.professionals.visits import build_visit_condition
from koupe.requests import client_queries
from koupe.requests.models import Request
from koupe.requests.schemas import ClientRequest
from koupe.users.models import Block, User

AnyVisit = create_shared_alias(Appointment)
UNVERIFIED_STATUSES = set(VerificationStatus) - {VerificationStatus.VERIFIED}
LOCATION_FIELDS = (
    "lat",
    "lng",
    "is_pin_exact",
    "address_text",
    "address_details",
    "locality",
    "country",
)


def list_stylists(transaction: Transaction, user: User, *, page: PageParameters) -> Page[Stylist]:
    """List by the last visit, or without one by the time of the favourite, latest first."""
    stylist_ids = union(
        select(Favourite.professional_id).filter_by(client_id=user.id),
        select(AnyVisit.professional_id).where(_build_own_visit_condition(transaction, user)),
    )
    statement = _select_stylists(transaction, user).where(
        ProfessionalProfile.user_id.in_(stylist_ids),
        User.suspended_at.is_(None),
        # With `==`, SQLite would read every verified profile through the index of areas.
        ProfessionalProfile.verification.not_in(UNVERIFIED_STATUSES),
        # A professional who blocks the client stays listed, since disappearing would reveal it.
        User.id.not_in(select(Block.blocked_id).filter_by(blocker_id=user.id)),
    )
    last_contact_time = func.coalesce(Appointment.start, Favourite.created_at, type_=UtcDateTime)
    rows, next_cursor = fetch_page(
        transaction, statement, page, sort_key=(last_contact_time, User.id)
    )
    return Page[Stylist](
        items=[_build_stylist(user, *row) for row in rows], next_cursor=next_cursor
    )


def get_stylist(transaction: Transaction, user: User, professional_id: str) -> StylistDetail:
    """Return any professional whose profile the client can open."""
    get_visible_professional(transaction, user, professional_id)
    professional, profile, favourite, last_visit, reminder = transaction.session.execute(
        _select_stylists(transaction, user).where(User.id == professional_id)
    ).one()
    return StylistDetail(
        **dict(_build_stylist(user, professional, profile, favourite, last_visit, reminder)),
        template=_find_template(transaction, user, last_visit),
    )


def _build_own_visit_condition(transaction: Transaction, user: User) -> ColumnElement[bool]:
    return and_(AnyVisit.client_id == user.id, build_visit_condition(transaction.now, AnyVisit))


def _select_stylists(
    transaction: Transaction, user: User
) -> Select[User, ProfessionalProfile, Favourite, Appointment, RebookingReminder]:
    last_visit_id = (
        select(AnyVisit.id)
        .where(_build_own_visit_condition(transaction, user), AnyVisit.professional_id == User.id)
        .order_by(AnyVisit.start.desc())
        .limit(1)
        .scalar_subquery()
    )
    is_favourite = and_(Favourite.client_id == user.id, Favourite.professional_id == User.id)
    is_reminder = and_(
        RebookingReminder.client_id == user.id, RebookingReminder.professional_id == User.id
    )
    return (
        select(User, ProfessionalProfile, Favourite, Appointment, RebookingReminder)
        .join_from(User, ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .outerjoin(Favourite, is_favourite)
        .outerjoin(Appointment, Appointment.id == last_visit_id)
        .outerjoin(RebookingReminder, is_reminder)
    )


def _build_stylist(
    user: User,
    professional: User,
    profile: ProfessionalProfile,
    favourite: Favourite | None,
    last_visit: Appointment | None,
    reminder: RebookingReminder | None,
) -> Stylist:
    return Stylist(
        professional=build_summary(professional, profile, user.language),
        is_favourite=favourite is not None,
        last_visit=last_visit and Visit.model_validate(last_visit),
        reminder=reminder and Reminder.model_validate(reminder),
    )


def _find_template(
    transaction: Transaction, user: User, last_visit: Appointment | None
) -> ClientRequest | None:
    latest_page = client_queries.list_requests(
        transaction, user, status=None, draft_id=None, page=PageParameters(limit=1)
    )
    latest = next(iter(latest_page.items), None)
    visited = transaction.session.get(Request, last_visit.request_id) if last_visit else None
    if latest is None or visited is None or visited.hidden:
        return latest
    template = client_queries.get_request(transaction, user, visited.id)
    if template.lat is not None:
        return template
    return template.model_copy(update={name: getattr(latest, name) for name in LOCATION_FIELDS})
