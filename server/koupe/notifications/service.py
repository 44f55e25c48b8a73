from typing import Any

from sqlalchemy import (
    JSON,
    ColumnElement,
    Insert,
    SQLColumnExpression,
    String,
    bindparam,
    func,
    insert,
    literal,
    select,
)

from koupe.db.base import generate_id
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import Notification, NotificationKind
from koupe.notifications.rendering import render_text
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


def _build_insert(*conditions: ColumnElement[bool], **columns: SQLColumnExpression[Any]) -> Insert:
    """Build an INSERT from a SELECT. A column that `columns` omits is the parameter of its name."""
    names = ("id", "kind", "details", "is_read", "created_at", "push_due_at", "email_due_at")
    values = {name: bindparam(name, type_=Notification.__table__.c[name].type) for name in names}
    attempt_counts = dict.fromkeys(("push_attempt_count", "email_attempt_count"), literal(0))
    selected = {**values, **attempt_counts, **columns}
    rows = select(*selected.values()).where(*conditions)
    return insert(Notification).from_select(list(selected), rows)


# A deleted account's reviews, reports and ended appointments can still be acted on.
NOTIFICATION_INSERT = _build_insert(
    User.id == bindparam("recipient_id"), User.deletion_requested_at.is_(None), user_id=User.id
)
RECIPIENTS = func.json_each(bindparam("recipient_ids", type_=JSON)).table_valued("key", "value")
ALERTS_INSERT = _build_insert(
    # A common prefix keeps the rows together in the primary key's index.
    id=bindparam("id_prefix", type_=String) + RECIPIENTS.c.key.cast(String),
    user_id=RECIPIENTS.c.value,
)


def create_notification(
    transaction: Transaction,
    *,
    user_id: str,
    kind: NotificationKind,
    details: NotificationDetails,
    is_pushed: bool = True,
) -> None:
    """Store a notification in the caller's transaction; the outbox sends it after the commit."""
    # Raises for details that have no text, which would otherwise fail the inbox and the outbox.
    render_text(kind, details, Language.EN)
    row_count = transaction.execute(
        NOTIFICATION_INSERT,
        id=generate_id(),
        recipient_id=user_id,
        kind=kind,
        details=details.model_dump(mode="json", exclude_none=True),
        is_read=not is_pushed,
        created_at=transaction.now,
        push_due_at=transaction.now if is_pushed else None,
        email_due_at=transaction.now if kind in EMAIL_KINDS else None,
    )
    if row_count:
        transaction.emit("notification:new", [user_id], {})
        if is_pushed:
            transaction.outbox_kinds.add("push")
        if kind in EMAIL_KINDS:
            transaction.outbox_kinds.add("email")


def create_request_alerts(
    transaction: Transaction, *, user_ids: list[str], details: NotificationDetails
) -> None:
    """Queue a new-request push for each user, in one statement."""
    if not user_ids:
        return
    transaction.execute(
        ALERTS_INSERT,
        id_prefix=f"{generate_id()}-",
        recipient_ids=user_ids,
        kind=NotificationKind.NEW_REQUEST,
        details=details.model_dump(mode="json", exclude_none=True),
        is_read=True,
        created_at=transaction.now,
        push_due_at=transaction.now,
        email_due_at=None,
    )
    transaction.outbox_kinds.add("push")
