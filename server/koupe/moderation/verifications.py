"""The moderator's side of verification."""

from sqlalchemy import update

from koupe.db.transaction import Transaction
from koupe.errors import InvalidStateError, NotFoundError
from koupe.moderation.decisions import notify_user, record_decision
from koupe.moderation.models import Decision, DecisionKind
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
    notify_user(transaction, professional_id, NotificationKind.VERIFICATION_APPROVED)
    decision = Decision(kind=DecisionKind.APPROVE_VERIFICATION, subject_id=professional_id)
    record_decision(transaction, moderator, decision)


def reject_verification(
    transaction: Transaction, moderator: User, *, professional_id: str, reason: str
) -> None:
    _record_rejection(transaction, moderator, professional_id, reason)
    notify_user(transaction, professional_id, NotificationKind.VERIFICATION_REJECTED, note=reason)


def hide_verification(
    transaction: Transaction, moderator: User, *, professional_id: str, reason: str
) -> None:
    """Reject and suspend. Only the suspension is notified: a rejection invites resubmitting."""
    _record_rejection(transaction, moderator, professional_id, reason)
    suspend_account(transaction, moderator, user_id=professional_id, reason=reason)


def _record_rejection(
    transaction: Transaction, moderator: User, professional_id: str, reason: str
) -> None:
    profile = _close_submission(transaction, professional_id, VerificationStatus.REJECTED)
    profile.rejection_reason = reason
    decision = Decision(
        kind=DecisionKind.REJECT_VERIFICATION, subject_id=professional_id, note=reason
    )
    record_decision(transaction, moderator, decision)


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
