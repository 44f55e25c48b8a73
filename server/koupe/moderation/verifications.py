"""Approves or rejects a pending verification."""

from sqlalchemy import update

from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError, NotFoundError
from koupe.moderation.decisions import notify_subject, record_decision
from koupe.moderation.models import Decision, DecisionKind
from koupe.moderation.schemas import DecisionInput
from koupe.moderation.suspensions import suspend_account
from koupe.notifications.models import NotificationKind
from koupe.professionals.models import (
    DOCUMENT_RETENTION,
    ProfessionalProfile,
    VerificationDocument,
    VerificationStatus,
)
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
    profile = transaction.session.get(ProfessionalProfile, professional_id)
    if profile is None:
        raise NotFoundError
    if profile.verification is not VerificationStatus.PENDING:
        raise InvalidStateError(f"verification={profile.verification} awaits no decision.")
    profile.verification = status
    transaction.session.execute(
        update(VerificationDocument)
        .filter_by(professional_id=professional_id)
        .values(erase_at=transaction.now + DOCUMENT_RETENTION)
    )
    transaction.emit("profile:changed", [professional_id], {"professionalId": professional_id})
    return profile
