from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import JSON, ForeignKey, Index, literal_column, text
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId


class NotificationKind(StrEnum):
    NEW_REQUEST = auto()
    REQUEST_EXPIRED = auto()
    REQUEST_AMENDED = auto()
    REQUEST_REPOSTED = auto()
    INVITATION = auto()
    PUBLISH_PROMPT = auto()
    REBOOKING_REMINDER = auto()
    NEW_OFFER = auto()
    OFFER_CHANGED = auto()
    OFFER_WITHDRAWN = auto()
    OFFER_DECLINED = auto()
    OFFER_START_PASSED = auto()
    NEW_MESSAGE = auto()
    APPOINTMENT_BOOKED = auto()
    APPOINTMENT_CANCELLED = auto()
    APPOINTMENT_ADDRESS_CHANGED = auto()
    APPOINTMENT_REMINDER = auto()
    APPOINTMENT_RESCHEDULED = auto()
    RESCHEDULE_PROPOSED = auto()
    RESCHEDULE_DECLINED = auto()
    RESCHEDULE_WITHDRAWN = auto()
    RESCHEDULE_EXPIRED = auto()
    DISPUTE_OPENED = auto()
    DISPUTE_DECIDED = auto()
    REVIEW_PROMPT = auto()
    NEW_REVIEW = auto()
    REVIEW_REPLY = auto()
    VERIFICATION_APPROVED = auto()
    VERIFICATION_REJECTED = auto()
    ITEM_HIDDEN = auto()
    ITEM_RESTORED = auto()
    REPORT_RESOLVED = auto()
    ACCOUNT_SUSPENDED = auto()
    SUSPENSION_LIFTED = auto()
    QUEUE_ALERT = auto()
    QUEUE_DIGEST = auto()


OUTBOX_ONLY_KINDS = (NotificationKind.NEW_REQUEST, NotificationKind.NEW_MESSAGE)

# The only kinds that are delivered between users with a block, whose appointments stay booked.
APPOINTMENT_CHANGE_KINDS = {
    NotificationKind.APPOINTMENT_BOOKED,
    NotificationKind.APPOINTMENT_CANCELLED,
    NotificationKind.APPOINTMENT_ADDRESS_CHANGED,
    NotificationKind.APPOINTMENT_RESCHEDULED,
    NotificationKind.RESCHEDULE_PROPOSED,
    NotificationKind.RESCHEDULE_DECLINED,
    NotificationKind.RESCHEDULE_WITHDRAWN,
}


class Notification(Base):
    """An inbox entry, and an outbox entry while `push_due_at` or `email_due_at` is set.

    A row of OUTBOX_ONLY_KINDS is not in the inbox, and is deleted once it has been pushed.
    """

    __tablename__ = "notifications"
    __table_args__ = (
        # Excludes NEW_REQUEST rows: a bulk insert would write one index page for each recipient.
        Index(None, "user_id", "created_at", "id", sqlite_where=text("kind != 'new_request'")),
        Index(None, "user_id", "is_read", "kind", sqlite_where=text("is_read = 0")),
        Index(None, "push_due_at", sqlite_where=text("push_due_at IS NOT NULL")),
        Index(None, "email_due_at", sqlite_where=text("email_due_at IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    user_id: Mapped[UserId]
    # The user whose action it reports. Null for the server's and moderators' notifications.
    sender_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[NotificationKind]
    # A NotificationDetails, rendered in the recipient's language when it is read or sent.
    details: Mapped[dict[str, Any]] = mapped_column(JSON)
    is_read: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(index=True)
    push_due_at: Mapped[datetime | None]
    push_attempt_count: Mapped[int] = mapped_column(default=0)
    email_due_at: Mapped[datetime | None]
    email_attempt_count: Mapped[int] = mapped_column(default=0)


# A literal, because with a parameter SQLite compiles the statement again at each execution to see
# whether the partial index applies.
IS_INDEXED_BY_USER = Notification.kind != literal_column("'new_request'")
IS_INBOX_ENTRY = IS_INDEXED_BY_USER & (Notification.kind != literal_column("'new_message'"))
