"""Deletes an account: deactivates it, then erases every copy of the user's personal data.

The caller runs `Database.truncate_wal` after the commit, which removes the bytes from the WAL.
"""

from datetime import timedelta

from sqlalchemy import delete, select, update

from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_party_condition
from koupe.auth.models import DeletedEmail
from koupe.auth.service import find_user_by_email
from koupe.auth.tokens import compute_keyed_hash
from koupe.availability.models import BusyPeriod, WorkingPeriod
from koupe.calendars.models import CalendarFeed
from koupe.conversations.erasure import erase_user_conversations
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.enums import PlaceType, Role
from koupe.errors import NotFoundError
from koupe.favourites.models import Favourite, RebookingReminder
from koupe.idempotency.models import IdempotencyRecord
from koupe.moderation.models import AccountLookup, Decision, Report, ReportTargetType
from koupe.moderation.reports import resolve_reports_on_deleted_account
from koupe.notifications.models import IS_INDEXED_BY_USER, Notification
from koupe.offers.models import Offer
from koupe.privacy.account_log import log_account_state
from koupe.privacy.deactivation import deactivate_account, list_open_requests
from koupe.privacy.erasure import ERASED_ADDRESS, erase_request_addresses
from koupe.professionals.models import (
    PortfolioItem,
    ProfessionalProfile,
    VerificationDocument,
    VerificationStatus,
)
from koupe.quotas.models import QuotaUsage
from koupe.requests.matching import list_matching_professional_ids
from koupe.requests.models import Request
from koupe.reschedules.models import RescheduleProposal
from koupe.reviews.models import Review
from koupe.statistics.models import FactorAnswer, FactorTotal
from koupe.uploads.models import Upload
from koupe.uploads.service import delete_uploads
from koupe.users.models import Block, NotificationPreferences, User
from koupe.users.moderators import emit_moderation_change

DELETED_EMAIL_RETENTION = timedelta(days=30)

ERASED_GRID_CELL = dict.fromkeys(["grid_lat", "grid_lng"])


def delete_account(transaction: Transaction, user: User) -> None:
    _broadcast_closing_requests(transaction, user)
    deactivate_account(transaction, user)
    if user.role is Role.CLIENT:
        _erase_client_data(transaction, user)
    if user.role is Role.PROFESSIONAL:
        _erase_profile(transaction, user)
        _erase_professional_history(transaction, user)
    _erase_appointment_texts(transaction, user)
    erase_user_conversations(transaction, user.id)
    _erase_moderation_data(transaction, user)
    _delete_owned_rows(transaction, user)
    _erase_identity(transaction, user)
    log_account_state(transaction, user)


def delete_account_by_email(transaction: Transaction, *, verified_email: str) -> None:
    user = find_user_by_email(transaction, verified_email)
    if user is None:
        raise NotFoundError
    delete_account(transaction, user)


def _broadcast_closing_requests(transaction: Transaction, user: User) -> None:
    """The outbox cannot match professionals to a request whose position has been erased."""
    for request in list_open_requests(transaction, user):
        professional_ids = list_matching_professional_ids(transaction, request)
        transaction.emit("request:changed", professional_ids, request.event_payload)


def _erase_client_data(transaction: Transaction, user: User) -> None:
    erase_request_addresses(transaction, Request.client_id == user.id)
    transaction.session.execute(
        update(Request)
        .filter_by(client_id=user.id)
        .values(
            **ERASED_GRID_CELL,
            description="",
            notes=[],
            hair_length=None,
            hair_texture=None,
            color_history=None,
        )
    )
    transaction.session.execute(
        update(Appointment)
        .filter_by(client_id=user.id)
        .values(**ERASED_GRID_CELL, next_reminder_at=None)
    )
    transaction.session.execute(delete(FactorAnswer).filter_by(client_id=user.id))


def _erase_profile(transaction: Transaction, user: User) -> None:
    """Resetting `verification` excludes the professional from matching and the moderation queue."""
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    profile.verification = VerificationStatus.UNSUBMITTED
    profile.bio, profile.services, profile.shares_phone = "", [], False
    profile.salon_name, profile.spoken_languages = None, []
    profile.avatar_id = profile.submitted_at = None
    profile.rejection_reason_code = profile.rejection_reason = None
    profile.premises_address = profile.premises_lat = profile.premises_lng = None
    profile.area_center = profile.area_radius_km = None
    profile.is_premises_pin_exact = None
    profile.premises_locality = profile.area_locality = None
    for model in (
        BusyPeriod,
        WorkingPeriod,
        PortfolioItem,
        VerificationDocument,
        CalendarFeed,
        FactorTotal,
    ):
        transaction.session.execute(delete(model).filter_by(professional_id=user.id))


def _erase_professional_history(transaction: Transaction, user: User) -> None:
    session = transaction.session
    session.execute(update(Offer).filter_by(professional_id=user.id).values(message=None))
    session.execute(update(Appointment).filter_by(professional_id=user.id).values(message=None))
    session.execute(update(Review).filter_by(professional_id=user.id).values(reply_text=None))
    request_locality = select(Request.locality).where(Request.id == Appointment.request_id)
    session.execute(
        update(Appointment)
        .filter_by(professional_id=user.id, place_type=PlaceType.PREMISES)
        .values(**ERASED_ADDRESS, locality=request_locality.scalar_subquery())
    )


def _erase_appointment_texts(transaction: Transaction, user: User) -> None:
    """Erase what either party wrote about an appointment, since it can describe the person."""
    session, is_party = transaction.session, build_party_condition(user)
    session.execute(
        update(Appointment).where(is_party).values(cancellation_reason=None, withheld_reason=None)
    )
    appointment_ids = select(Appointment.id).where(is_party)
    session.execute(
        update(RescheduleProposal)
        .where(RescheduleProposal.appointment_id.in_(appointment_ids))
        .values(message=None)
    )
    session.execute(
        update(Dispute).where(Dispute.appointment_id.in_(appointment_ids)).values(text=None)
    )


def _erase_moderation_data(transaction: Transaction, user: User) -> None:
    """Erase report and decision text by or about `user`. Reports on their reviews stay open."""
    session = transaction.session
    reports_without_reason = update(Report).values(reason_code=None, reason=None)
    session.execute(reports_without_reason.filter_by(reporter_id=user.id))
    reports = reports_without_reason.filter_by(author_id=user.id)
    is_on_review = Report.target_type == ReportTargetType.REVIEW
    session.execute(reports.values(reported_text=None))
    resolve_reports_on_deleted_account(transaction, user.id)
    decisions = update(Decision).filter_by(subject_id=user.id)
    review_report = select(Report).where(Report.id == Decision.report_id, is_on_review)
    session.execute(decisions.values(reason_code=None, note=None))
    session.execute(decisions.where(~review_report.exists()).values(is_in_effect=False))
    session.execute(update(AccountLookup).filter_by(subject_id=user.id).values(subject_id=None))
    emit_moderation_change(transaction)


def _delete_owned_rows(transaction: Transaction, user: User) -> None:
    session = transaction.session
    delete_uploads(transaction, Upload.owner_id == user.id)
    # An index covers each of these two groups, and every notification is in one of them.
    for is_in_group in (IS_INDEXED_BY_USER, Notification.push_due_at.is_not(None)):
        session.execute(delete(Notification).where(Notification.user_id == user.id, is_in_group))
    for model in (NotificationPreferences, IdempotencyRecord):
        session.execute(delete(model).filter_by(user_id=user.id))
    for table in (Favourite, RebookingReminder):
        is_own = (table.client_id == user.id) | (table.professional_id == user.id)
        session.execute(delete(table).where(is_own))
    session.execute(delete(QuotaUsage).filter_by(subject=user.id))
    session.execute(
        delete(Block).where((Block.blocker_id == user.id) | (Block.blocked_id == user.id))
    )


def _erase_identity(transaction: Transaction, user: User) -> None:
    if user.email:
        transaction.session.merge(
            DeletedEmail(
                email_hash=compute_keyed_hash(transaction.settings, user.email),
                expires_at=transaction.now + DELETED_EMAIL_RETENTION,
            )
        )
    user.email = user.display_name = user.phone = None
    user.suspended_at = None
    user.deletion_requested_at = transaction.now
