"""Records a moderator's decision, and notifies the user whom it affects."""

from koupe.db.transaction import Transaction
from koupe.errors import InvalidInputError
from koupe.moderation.models import Decision, DecisionKind
from koupe.moderation.schemas import DecisionInput, ReportInput
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change

REVERSIBLE_KINDS = {DecisionKind.HIDE_ITEM, DecisionKind.SUSPEND_ACCOUNT}


def require_reason(body: DecisionInput | ReportInput) -> None:
    if not (body.reason_code or body.reason):
        raise InvalidInputError({"reason": "required"})


def record_decision(
    transaction: Transaction,
    moderator: User,
    kind: DecisionKind,
    *,
    subject_id: str,
    report_id: str | None = None,
    body: DecisionInput | None = None,
) -> Decision:
    decision = Decision(
        kind=kind,
        moderator_id=moderator.id,
        subject_id=subject_id,
        report_id=report_id,
        is_in_effect=kind in REVERSIBLE_KINDS,
        created_at=transaction.now,
    )
    if body:
        require_reason(body)
        decision.reason_code, decision.note = body.reason_code, body.reason or None
    emit_moderation_change(transaction)
    return transaction.insert(decision)


def notify_subject(
    transaction: Transaction,
    decision: Decision,
    kind: NotificationKind,
    details: NotificationDetails | None = None,
) -> None:
    """Add the decision's reason to `details`, and notify its `subject_id`."""
    reason = {"reason_code": decision.reason_code, "moderator_note": decision.note}
    create_notification(
        transaction,
        user_id=decision.subject_id,
        sender_id=None,
        kind=kind,
        details=(details or NotificationDetails()).model_copy(update=reason),
    )
