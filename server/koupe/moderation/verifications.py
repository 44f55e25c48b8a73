"""Approves or rejects a pending verification, or withdraws an approved one."""

from sqlalchemy import update

from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError, NotFoundError
from koupe.moderation.decisions import notify_subject, record_decision
from koupe.moderation.models import Decision, DecisionKind
from koupe.moderation.reports import resolve_conduct_reports
from koupe.moderation.schemas import DecisionInput
from koupe.moderation.suspensions import suspend_account
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.offers.models import Offer
from koupe.privacy.deactivation import withdraw_pending_offers
from koupe.professionals.models import (
    DOCUMENT_RETENTION,
    ProfessionalProfile,
    VerificationDocument,
    VerificationStatus,
)
from koupe.requests.invitations import decline_open_invitations
from koupe.requests.models import Request
from koupe.users.models import User


def approve_verification(
    transaction: Transaction, moderator: User, *, professional_id: str
) -> None:
    _close_submission(transaction, professional_id, VerificationStatus.VERIFIED)
    decision = record_decision(
        transaction, moderator, DecisionKind.APPROVE_VERIFICATION, subject_id=professional_id
    )
    notify_subject(transaction, decision, NotificationKind.VERIFICATION_APPROVED)


def reject_verification(
    transaction: Transaction, moderator: User, *, professional_id: str, body: DecisionInput
) -> None:
    decision = _record_rejection(transaction, moderator, professional_id, body)
    notify_subject(transaction, decision, NotificationKind.VERIFICATION_REJECTED)


def hide_verification(
    transaction: Transaction, moderator: User, *, professional_id: str, body: DecisionInput
) -> None:
    """Reject and suspend. Only the suspension is notified, since resubmission is impossible."""
    _record_rejection(transaction, moderator, professional_id, body)
    suspend_account(transaction, moderator, user_id=professional_id, body=body)


def withdraw_verification(
    transaction: Transaction, moderator: User, *, professional_id: str, body: DecisionInput
) -> None:
    profile = _get_profile(transaction, professional_id, expected=VerificationStatus.VERIFIED)
    profile.verification = VerificationStatus.REJECTED
    profile.rejection_reason_code, profile.rejection_reason = body.reason_code, body.reason or None
    withdraw_pending_offers(transaction, Offer.professional_id == professional_id, is_silent=False)
    decline_open_invitations(transaction, Request.invited_professional_id == professional_id)
    resolve_conduct_reports(transaction, professional_id)
    transaction.emit("profile:changed", [professional_id], {"professionalId": professional_id})
    decision = record_decision(
        transaction,
        moderator,
        DecisionKind.WITHDRAW_VERIFICATION,
        subject_id=professional_id,
        body=body,
    )
    details = NotificationDetails(variant="withdrawn")
    notify_subject(transaction, decision, NotificationKind.VERIFICATION_REJECTED, details)


def _get_profile(
    transaction: Transaction, professional_id: str, *, expected: VerificationStatus
) -> ProfessionalProfile:
    profile = transaction.session.get(ProfessionalProfile, professional_id)
    if profile is None:
        raise NotFoundError
    if profile.verification is not expected:
        raise InvalidStateError(f"verification={profile.verification}, expected {expected}.")
    return profile


def _record_rejection(
    transaction: Transaction, moderator: User, professional_id: str, body: DecisionInput
) -> Decision:
    profile = _close_submission(transaction, professional_id, VerificationStatus.REJECTED)
    profile.rejection_reason_code, profile.rejection_reason = body.reason_code, body.reason or None
    return record_decision(
        transaction,
        moderator,
        DecisionKind.REJECT_VERIFICATION,
        subject_id=professional_id,
        body=body,
    )


def _close_submission(
    transaction: Transaction, professional_id: str, status: VerificationStatus
) -> ProfessionalProfile:
    profile = _get_profile(transaction, professional_id, expected=VerificationStatus.PENDING)
    profile.verification = status
    transaction.session.execute(
        update(VerificationDocument)
        .filter_by(professional_id=professional_id)
        .values(erase_at=transaction.now + DOCUMENT_RETENTION)
    )
    transaction.emit("profile:changed", [professional_id], {"professionalId": professional_id})
    return profile
