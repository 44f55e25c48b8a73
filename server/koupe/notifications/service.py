from sqlalchemy import and_, insert, select

from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import APPOINTMENT_CHANGE_KINDS, Notification, NotificationKind
from koupe.notifications.rendering import render_text
from koupe.users.models import User, build_unblocked_condition

EMAIL_KINDS = {
    NotificationKind.APPOINTMENT_BOOKED,
    NotificationKind.APPOINTMENT_CANCELLED,
    NotificationKind.APPOINTMENT_ADDRESS_CHANGED,
    NotificationKind.APPOINTMENT_RESCHEDULED,
    NotificationKind.RESCHEDULE_PROPOSED,
    NotificationKind.DISPUTE_DECIDED,
    NotificationKind.VERIFICATION_APPROVED,
    NotificationKind.VERIFICATION_REJECTED,
    NotificationKind.ITEM_HIDDEN,
    NotificationKind.ITEM_RESTORED,
    NotificationKind.ACCOUNT_SUSPENDED,
    NotificationKind.SUSPENSION_LIFTED,
    NotificationKind.QUEUE_DIGEST,
}


def create_notification(
    transaction: Transaction,
    *,
    user_id: str,
    sender_id: str | None,
    kind: NotificationKind,
    details: NotificationDetails,
    is_pushed: bool = True,
) -> None:
    """Store a notification in the caller's transaction; the outbox sends it after the commit.

    `sender_id` is the user whose action it reports. While either user blocks the other, only
    APPOINTMENT_CHANGE_KINDS are stored.
    """
    # Raises for details that have no text, which would otherwise fail the inbox and the outbox.
    render_text(kind, details, Language.EN)
    is_blockable = kind not in APPOINTMENT_CHANGE_KINDS
    if not _accepts_notification(transaction, user_id, sender_id if is_blockable else None):
        return
    transaction.session.add(
        Notification(
            user_id=user_id,
            sender_id=sender_id,
            kind=kind,
            details=details.model_dump(mode="json", exclude_none=True),
            is_read=not is_pushed,
            created_at=transaction.now,
            push_due_at=transaction.now if is_pushed else None,
            email_due_at=transaction.now if kind in EMAIL_KINDS else None,
        )
    )
    transaction.emit("notification:new", [user_id], {})
    if is_pushed:
        transaction.outbox_kinds.add("push")
    if kind in EMAIL_KINDS:
        transaction.outbox_kinds.add("email")


def _accepts_notification(transaction: Transaction, user_id: str, sender_id: str | None) -> bool:
    session = transaction.session
    # Otherwise a caller that closes many offers would flush once for each notification.
    with session.no_autoflush:
        # The recipient can be deleted, since its reviews, reports and ended appointments remain.
        if session.get_one(User, user_id).deletion_requested_at:
            return False
        if sender_id is None:
            return True
        unblocked_sender = select(User.id).where(
            lambda: and_(User.id == sender_id, build_unblocked_condition(user_id, User.id))
        )
        return session.scalar(unblocked_sender) is not None


def create_request_alerts(
    transaction: Transaction, *, user_ids: list[str], details: NotificationDetails
) -> None:
    """Queue a new-request push for each user, in one bulk insert."""
    if not user_ids:
        return
    # A common prefix keeps the rows together in the primary key's index.
    id_prefix = generate_id()
    transaction.session.execute(
        insert(Notification).values(
            kind=NotificationKind.NEW_REQUEST,
            details=details.model_dump(mode="json", exclude_none=True),
            is_read=True,
            created_at=transaction.now,
            push_due_at=transaction.now,
        ),
        [
            {"id": f"{id_prefix}-{index}", "user_id": user_id}
            for index, user_id in enumerate(user_ids)
        ],
    )
    transaction.outbox_kinds.add("push")
