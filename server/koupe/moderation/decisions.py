"""What every decision does: it is recorded, and the people whom it affects are told."""

from koupe.db.transaction import Transaction
from koupe.moderation.models import Decision
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.users.models import User
from koupe.users.moderators import emit_moderation_change


def record_decision(transaction: Transaction, moderator: User, decision: Decision) -> None:
    decision.moderator_id = moderator.id
    decision.created_at = transaction.now
    transaction.insert(decision)
    emit_moderation_change(transaction)


def notify_user(
    transaction: Transaction,
    user_id: str,
    kind: NotificationKind,
    *,
    variant: str | None = None,
    note: str | None = None,
) -> None:
    details = NotificationDetails(variant=variant, moderator_note=note)
    create_notification(transaction, user_id=user_id, kind=kind, details=details)
