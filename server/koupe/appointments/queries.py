"""Reads the appointments of one party."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, exists, literal, select
from sqlalchemy.orm import Mapped

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.schemas import (
    AppointmentDetail,
    AppointmentPeriod,
)
from koupe.appointments.views import build_detail
from koupe.availability.queries import MAX_APPOINTMENT_DURATION
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request
from koupe.reschedules.models import RescheduleProposal
from koupe.reviews.models import Review
from koupe.users.models import Block, User, build_unblocked_condition

Client = create_shared_alias(User)
BlockAppointment = create_shared_alias(Appointment)

DetailRow = tuple[
    Appointment,
    Request,
    User,
    User,
    ProfessionalProfile,
    Review,
    RescheduleProposal,
    Dispute,
    str,
    bool,
]


def build_party_condition(user: User) -> ColumnElement[bool]:
    column = Appointment.client_id if user.role is Role.CLIENT else Appointment.professional_id
    return column == user.id


def get_other_party_column(user: User) -> Mapped[str]:
    return Appointment.professional_id if user.role is Role.CLIENT else Appointment.client_id


def get_own_appointment(transaction: Transaction, user: User, appointment_id: str) -> Appointment:
    appointment = transaction.session.get(Appointment, appointment_id)
    if appointment is None or user.id not in appointment.party_ids:
        raise NotFoundError
    return appointment


def get_appointment(transaction: Transaction, user: User, appointment_id: str) -> AppointmentDetail:
    row = transaction.session.execute(
        _select_details(user, transaction.now).where(Appointment.id == appointment_id)
    ).first()
    if row is None:
        raise NotFoundError
    return build_detail(transaction, user, *row)


def list_appointments(
    transaction: Transaction, user: User, *, period: AppointmentPeriod | None, page: PageParameters
) -> Page[AppointmentDetail]:
    """List upcoming appointments soonest first, and past or cancelled ones latest first."""
    statement = _select_details(user, transaction.now)
    if period:
        is_upcoming = and_(
            Appointment.status == AppointmentStatus.SCHEDULED,
            Appointment.end > transaction.now,
            # This follows from `end`, and lets the index on `start` skip the history.
            Appointment.start > transaction.now - MAX_APPOINTMENT_DURATION,
        )
        statement = statement.where(
            ~is_upcoming if period is AppointmentPeriod.PAST else is_upcoming
        )
    rows, next_cursor = fetch_page(
        transaction,
        statement,
        page,
        sort_key=(Appointment.start, Appointment.id),
        is_descending=period is not AppointmentPeriod.UPCOMING,
    )
    items = [build_detail(transaction, user, *row) for row in rows]
    return Page[AppointmentDetail](items=items, next_cursor=next_cursor)


def has_block(transaction: Transaction, appointment: Appointment) -> bool:
    """Return whether either party has blocked the other."""
    is_unblocked = build_unblocked_condition(
        appointment.client_id, literal(appointment.professional_id)
    )
    return not transaction.session.scalar(select(is_unblocked))


def _select_details(user: User, now: datetime) -> Select[*DetailRow]:
    is_pending_proposal = and_(
        RescheduleProposal.appointment_id == Appointment.id, RescheduleProposal.is_pending(now)
    )
    return (
        select(
            Appointment,
            Request,
            Client,
            User,
            ProfessionalProfile,
            Review,
            RescheduleProposal,
            Dispute,
            Block.id,
            Offer.hidden,
        )
        .join_from(Appointment, Request, Request.id == Appointment.request_id)
        .join(Offer, Offer.id == Appointment.offer_id)
        .join(Client, Client.id == Appointment.client_id)
        .join(User, User.id == Appointment.professional_id)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == Appointment.professional_id)
        .outerjoin(Review, Review.appointment_id == Appointment.id)
        .outerjoin(RescheduleProposal, is_pending_proposal)
        .outerjoin(Dispute, Dispute.appointment_id == Appointment.id)
        .outerjoin(Block, _build_block_condition(user))
        .where(build_party_condition(user))
    )


def _build_block_condition(user: User) -> ColumnElement[bool]:
    if user.role is Role.CLIENT:
        return and_(Block.blocker_id == user.id, Block.blocked_id == Appointment.professional_id)
    # A block from a request that was not booked with `user` would identify its anonymous client.
    is_named = exists().where(
        BlockAppointment.request_id == Block.request_id, BlockAppointment.professional_id == user.id
    )
    return and_(Block.blocker_id == user.id, Block.blocked_id == Appointment.client_id, is_named)
