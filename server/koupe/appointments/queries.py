"""Reads appointments, omitting the contact details that the caller may not read."""

from datetime import datetime

from sqlalchemy import ColumnElement, Select, and_, exists, literal, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments import rules
from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.appointments.schemas import (
    AppointmentClient,
    AppointmentDetail,
    AppointmentDispute,
    AppointmentPeriod,
    AppointmentReview,
    ProposalDetail,
    Reply,
)
from koupe.availability.queries import MAX_APPOINTMENT_DURATION
from koupe.db.aliases import create_shared_alias
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.enums import PlaceType, Role
from koupe.errors import NotFoundError
from koupe.geometry import to_position
from koupe.offers.models import Offer
from koupe.places.service import resolve_pin_exactness
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.requests.models import Request
from koupe.requests.schemas import RequestSummary
from koupe.requests.summaries import get_summary_fields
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
    return _build_detail(transaction, user, *row)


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
    items = [_build_detail(transaction, user, *row) for row in rows]
    return Page[AppointmentDetail](items=items, next_cursor=next_cursor)


def has_block(transaction: Transaction, appointment: Appointment) -> bool:
    """Return whether either party has blocked the other."""
    is_unblocked = build_unblocked_condition(
        appointment.client_id, literal(appointment.professional_id)
    )
    return not transaction.session.scalar(select(is_unblocked))


def build_reply(review: Review) -> Reply | None:
    if not review.has_visible_reply:
        return None
    return Reply(text=review.reply_text, created_at=review.replied_at)


def build_proposal(
    proposal: RescheduleProposal, appointment: Appointment, role: Role, now: datetime
) -> ProposalDetail:
    return ProposalDetail(
        id=proposal.id,
        appointment_id=appointment.id,
        proposed_by=proposal.proposed_by,
        start=proposal.start,
        end=proposal.start + appointment.duration,
        message=proposal.message,
        status=proposal.get_status(now),
        expires_at=proposal.expires_at,
        actions=rules.list_proposal_actions(proposal, role, now),
    )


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


def _build_detail(
    transaction: Transaction,
    user: User,
    appointment: Appointment,
    request: Request,
    client: User,
    professional: User,
    profile: ProfessionalProfile,
    review: Review | None,
    proposal: RescheduleProposal | None,
    dispute: Dispute | None,
    block_id: str | None,
    is_offer_hidden: bool,
) -> AppointmentDetail:
    now, language = transaction.now, user.language
    is_shared = rules.are_contacts_shared(appointment, now)
    shows_client_contacts = is_shared and user.role is Role.PROFESSIONAL
    shows_professional_phone = is_shared and user.role is Role.CLIENT and profile.shares_phone
    shows_address = (
        is_shared or user.role is Role.CLIENT or appointment.place_type is PlaceType.PREMISES
    )
    own_withheld_reason = (
        appointment.withheld_reason if user.role is appointment.cancelled_by else None
    )
    return AppointmentDetail(
        id=appointment.id,
        request_id=appointment.request_id,
        offer_id=appointment.offer_id,
        client_id=appointment.client_id,
        professional_id=appointment.professional_id,
        service_type=appointment.service_type,
        price_cents=appointment.price_cents,
        message=None if is_offer_hidden else appointment.message,
        is_message_hidden=is_offer_hidden and appointment.message is not None,
        start=appointment.start,
        end=appointment.end,
        previous_start=appointment.previous_start,
        reschedule_proposal=proposal and build_proposal(proposal, appointment, user.role, now),
        place_type=appointment.place_type,
        address_text=appointment.address_text if shows_address else None,
        address_details=appointment.address_details if shows_address else None,
        lat=appointment.lat if shows_address else None,
        lng=appointment.lng if shows_address else None,
        is_pin_exact=resolve_pin_exactness(
            to_position(appointment.lat, appointment.lng), appointment.is_pin_exact
        )
        if shows_address
        else None,
        locality=appointment.locality[language],
        country=appointment.country,
        status=appointment.status,
        cancelled_by=appointment.cancelled_by,
        cancellation_reason_code=appointment.cancellation_reason_code,
        cancellation_reason=appointment.cancellation_reason or own_withheld_reason,
        dispute_deadline=appointment.dispute_deadline,
        dispute=dispute and _build_dispute(dispute, user.role),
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
        review=_build_review(review) if review and not review.hidden else None,
        block_id=block_id,
        actions=rules.list_actions(appointment, user.role, has_review=review is not None, now=now),
    )


def _build_review(review: Review) -> AppointmentReview:
    return AppointmentReview(stars=review.stars, text=review.text, reply=build_reply(review))


def _build_dispute(dispute: Dispute, role: Role) -> AppointmentDispute:
    return AppointmentDispute(
        id=dispute.id,
        opened_by=dispute.opened_by,
        text=dispute.text if role is dispute.opened_by else None,
        outcome=dispute.outcome,
    )
