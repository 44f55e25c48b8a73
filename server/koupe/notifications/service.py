from sqlalchemy import JSON, String, func, insert, literal, select

from koupe.enums import Language
from koupe.models import generate_id
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import Notification, NotificationKind
from koupe.notifications.rendering import render_text
from koupe.transaction import NOW, Transaction
from koupe.users.models import User

EMAIL_KINDS = {
    NotificationKind.APPOINTMENT_BOOKED,
    NotificationKind.APPOINTMENT_CANCELLED,
    NotificationKind.VERIFICATION_APPROVED,
    NotificationKind.VERIFICATION_REJECTED,
    NotificationKind.ITEM_HIDDEN,
    NotificationKind.ITEM_RESTORED,
    NotificationKind.ACCOUNT_SUSPENDED,
    NotificationKind.SUSPENSION_LIFTED,
}


def create_notification(
    transaction: Transaction,
    *,
    user_id: str,
    kind: NotificationKind,
    details: NotificationDetails,
    is_pushed: bool = True,
) -> None:
    """Store a notification in the caller's transaction; the outbox sends it after the commit."""
    # A deleted account's reviews, reports and ended appointments can still be acted on.
    if transaction.session.get_one(User, user_id).deletion_requested_at:
        return
    # Raises for details that have no text, which would otherwise fail the inbox and the outbox.
    render_text(kind, details, Language.EN)
    transaction.session.add(
        Notification(
            user_id=user_id,
            kind=kind,
            details=details.model_dump(mode="json", exclude_none=True),
            is_read=not is_pushed,
            created_at=transaction.now,
            push_due_at=transaction.now if is_pushed else None,
            email_due_at=transaction.now if kind in EMAIL_KINDS else None,
        )
    )
    transaction.emit("notification:new", [user_id], {})
    transaction.has_outbox_work = True


def create_request_alerts(
    transaction: Transaction, *, user_ids: list[str], details: NotificationDetails
) -> None:
    """Queue a new-request push for each user, in one statement."""
    if not user_ids:
        return
    recipients = func.json_each(literal(user_ids, JSON)).table_valued("key", "value")
    columns = {
        # A common prefix keeps the rows together in the primary key's index.
        "id": literal(f"{generate_id()}-") + recipients.c.key.cast(String),
        "user_id": recipients.c.value,
        "kind": literal(NotificationKind.NEW_REQUEST.value),
        "details": literal(details.model_dump(mode="json", exclude_none=True), JSON),
        "is_read": literal(True),
        "created_at": NOW,
        "push_due_at": NOW,
    }
    statement = insert(Notification).from_select(list(columns), select(*columns.values()))
    transaction.session.connection().execute(statement, {"now": transaction.now})
    transaction.has_outbox_work = True
