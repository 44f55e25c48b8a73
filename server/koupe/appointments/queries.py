"""Reads appointments, giving each party only the contact details that are theirs to see."""

from functools import cache

from sqlalchemy import ColumnElement, Select, bindparam, select
from sqlalchemy.orm import aliased

from koupe.api.pagination import PagedQuery, PageParameters
from koupe.api.schemas import Page
from koupe.appointments import rules
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.schemas import (
    AppointmentClient,
    AppointmentDetail,
    AppointmentPeriod,
    AppointmentReview,
)
from koupe.db.transaction import NOW, USER_ID, Transaction
from koupe.enums import PlaceType, Role
from koupe.errors import NotFoundError
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.requests.models import Request
from koupe.requests.schemas import RequestSummary
from koupe.requests.summaries import get_summary_fields
from koupe.reviews.models import Review
from koupe.users.models import User

Client = aliased(User)

APPOINTMENT_QUERY = select(Appointment).where(Appointment.id == bindparam("appointment_id"))
DETAILS_QUERY: Select[Appointment, Request, User, User, ProfessionalProfile, Review] = (
    select(Appointment, Request, Client, User, ProfessionalProfile, Review)
    .join_from(Appointment, Request, Request.id == Appointment.request_id)
    .join(Client, Client.id == Appointment.client_id)
    .join(User, User.id == Appointment.professional_id)
    .join(ProfessionalProfile, ProfessionalProfile.user_id == Appointment.professional_id)
    .outerjoin(Review, Review.appointment_id == Appointment.id)
)
PARTY_COLUMNS = {
    Role.CLIENT: Appointment.client_id,
    Role.PROFESSIONAL: Appointment.professional_id,
}
DETAIL_QUERIES = {
    role: DETAILS_QUERY.where(Appointment.id == bindparam("appointment_id"), column == USER_ID)
    for role, column in PARTY_COLUMNS.items()
}


def build_party_condition(user: User) -> ColumnElement[bool]:
    return PARTY_COLUMNS.get(user.role, Appointment.professional_id) == user.id


def get_own_appointment(transaction: Transaction, user: User, appointment_id: str) -> Appointment:
    appointment = transaction.fetch_first_value(APPOINTMENT_QUERY, appointment_id=appointment_id)
    if appointment is None or user.id not in appointment.party_ids:
        raise NotFoundError
    return appointment


def get_appointment(transaction: Transaction, user: User, appointment_id: str) -> AppointmentDetail:
    row = transaction.fetch_first_row(
        DETAIL_QUERIES[user.role], appointment_id=appointment_id, user_id=user.id
    )
    if row is None:
        raise NotFoundError
    return _build_detail(transaction, user, *row)


def list_appointments(
    transaction: Transaction, user: User, *, period: AppointmentPeriod | None, page: PageParameters
) -> Page[AppointmentDetail]:
    """List upcoming appointments soonest first, and past or cancelled ones latest first."""
    query = _build_list_query(user.role, period)
    rows, next_cursor = query.fetch_page(transaction, page, user_id=user.id)
    items = [_build_detail(transaction, user, *row) for row in rows]
    return Page[AppointmentDetail](items=items, next_cursor=next_cursor)


@cache
def _build_list_query(role: Role, period: AppointmentPeriod | None) -> PagedQuery:
    statement = DETAILS_QUERY.where(PARTY_COLUMNS[role] == USER_ID)
    if period:
        is_upcoming = (Appointment.status == AppointmentStatus.SCHEDULED) & (Appointment.end > NOW)
        statement = statement.where(
            ~is_upcoming if period is AppointmentPeriod.PAST else is_upcoming
        )
    return PagedQuery(
        statement,
        sort_key=(Appointment.start, Appointment.id),
        is_descending=period is not AppointmentPeriod.UPCOMING,
    )


def _build_detail(
    transaction: Transaction,
    user: User,
    appointment: Appointment,
    request: Request,
    client: User,
    professional: User,
    profile: ProfessionalProfile,
    review: Review | None,
) -> AppointmentDetail:
    now, language = transaction.now, user.language
    is_shared = rules.are_contacts_shared(appointment, now)
    shows_client_contacts = is_shared and user.role is Role.PROFESSIONAL
    shows_professional_phone = is_shared and user.role is Role.CLIENT and profile.shares_phone
    shows_address = (
        is_shared or user.role is Role.CLIENT or appointment.place_type is PlaceType.PREMISES
    )
    return AppointmentDetail(
        id=appointment.id,
        request_id=appointment.request_id,
        offer_id=appointment.offer_id,
        client_id=appointment.client_id,
        professional_id=appointment.professional_id,
        service_type=appointment.service_type,
        price_cents=appointment.price_cents,
        start=appointment.start,
        end=appointment.end,
        place_type=appointment.place_type,
        address_text=appointment.address_text if shows_address else None,
        address_details=appointment.address_details if shows_address else None,
        lat=appointment.lat if shows_address else None,
        lng=appointment.lng if shows_address else None,
        locality=appointment.locality[language],
        country=appointment.country,
        status=appointment.status,
        cancelled_by=appointment.cancelled_by,
        cancellation_reason_code=appointment.cancellation_reason_code,
        cancellation_reason=appointment.cancellation_reason,
        client=AppointmentClient(
            display_name=client.get_full_name(language),
            short_name=client.get_short_name(language),
            is_active=client.deletion_requested_at is None,
            phone=client.phone if shows_client_contacts else None,
            email=client.email if shows_client_contacts else None,
        ),
        professional=build_summary(professional, profile, language),
        professional_phone=professional.phone if shows_professional_phone else None,
        request=None
        if request.hidden
        else RequestSummary(**get_summary_fields(request, language, now)),
        review=AppointmentReview.model_validate(review) if review and not review.hidden else None,
        actions=rules.list_actions(appointment, user.role, has_review=review is not None, now=now),
    )
