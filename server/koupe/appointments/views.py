"""Builds the responses for one reader, omitting the contact details that they may not read."""

from datetime import datetime

from koupe.appointments import rules
from koupe.appointments.models import Appointment
from koupe.appointments.schemas import (
    AppointmentClient,
    AppointmentDetail,
    AppointmentDispute,
    AppointmentReview,
    ProposalDetail,
    Reply,
)
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.enums import PlaceType, Role
from koupe.geometry import to_position
from koupe.places.service import resolve_pin_exactness
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.queries import build_summary
from koupe.requests.models import Request
from koupe.requests.schemas import RequestSummary
from koupe.requests.summaries import get_summary_fields
from koupe.reschedules.models import RescheduleProposal
from koupe.reviews.models import Review
from koupe.users.models import User


def build_detail(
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
    position = to_position(appointment.lat, appointment.lng) if shows_address else None
    request_summary = (
        None if request.hidden else RequestSummary(**get_summary_fields(request, language, now))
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
        is_pin_exact=resolve_pin_exactness(position, appointment.is_pin_exact),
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
        request=request_summary,
        review=_build_review(review) if review and not review.hidden else None,
        block_id=block_id,
        actions=rules.list_actions(appointment, user.role, has_review=review is not None, now=now),
    )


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


def build_reply(review: Review) -> Reply | None:
    if not review.has_visible_reply:
        return None
    return Reply(text=review.reply_text, created_at=review.replied_at)


def _build_review(review: Review) -> AppointmentReview:
    return AppointmentReview(stars=review.stars, text=review.text, reply=build_reply(review))


def _build_dispute(dispute: Dispute, role: Role) -> AppointmentDispute:
    return AppointmentDispute(
        id=dispute.id,
        opened_by=dispute.opened_by,
        text=dispute.text if role is dispute.opened_by else None,
        outcome=dispute.outcome,
    )
