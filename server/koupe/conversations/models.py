from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId
from koupe.enums import Role


class QuickReply(StrEnum):
    """Stored as a code, so that the app shows it in the reader's language."""

    ASK_PHOTO = auto()
    ASK_INCLUDED = auto()
    ON_MY_WAY = auto()
    RUNNING_LATE = auto()
    ARRIVED = auto()


class LineKind(StrEnum):
    """A change to the offer or the appointment, shown as a line between the messages."""

    OFFER_SENT = auto()
    OFFER_CHANGED = auto()
    OFFER_WITHDRAWN = auto()
    BOOKED = auto()
    RESCHEDULE_PROPOSED = auto()
    RESCHEDULE_ACCEPTED = auto()
    RESCHEDULE_DECLINED = auto()
    RESCHEDULE_WITHDRAWN = auto()
    CANCELLED = auto()
    CANCELLATION_REVERTED = auto()


class Conversation(Base):
    __tablename__ = "conversations"
    __table_args__ = (UniqueConstraint("request_id", "professional_id"),)

    id: Mapped[PrimaryKey]
    request_id: Mapped[str] = mapped_column(ForeignKey("requests.id"))
    client_id: Mapped[UserId]
    professional_id: Mapped[UserId]
    last_sequence: Mapped[int] = mapped_column(default=0)
    # Incremented when a stored message changes, which makes the app discard its copy.
    history_version: Mapped[int] = mapped_column(default=1)
    # The price that the current offer had before its last price change.
    previous_price_cents: Mapped[int | None]
    created_at: Mapped[datetime]

    @property
    def party_ids(self) -> list[str]:
        return [self.client_id, self.professional_id]

    @property
    def event_payload(self) -> dict[str, str]:
        return {"conversationId": self.id, "requestId": self.request_id}


class Participant(Base):
    """One party's state in a conversation. With the counters, a list reads no messages."""

    __tablename__ = "conversation_participants"
    __table_args__ = (
        Index(None, "user_id", "last_activity_at", "conversation_id"),
        Index(None, "user_id", "unread_count"),
        Index(None, "push_due_at", sqlite_where=text("push_due_at IS NOT NULL")),
        Index(None, "email_due_at", sqlite_where=text("email_due_at IS NOT NULL")),
    )

    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id"), primary_key=True)
    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    # Null until either party has written, which keeps the conversation out of the list.
    last_activity_at: Mapped[datetime | None]
    sent_count: Mapped[int] = mapped_column(default=0)
    unread_count: Mapped[int] = mapped_column(default=0)
    read_sequence: Mapped[int] = mapped_column(default=0)
    read_at: Mapped[datetime | None]
    # Reading every message clears both due times.
    push_due_at: Mapped[datetime | None]
    email_due_at: Mapped[datetime | None]
    pushed_at: Mapped[datetime | None]


class Message(Base):
    """What a party wrote, or a line about their action if `line_kind` is set."""

    __tablename__ = "messages"
    __table_args__ = (UniqueConstraint("conversation_id", "sequence"),)

    id: Mapped[PrimaryKey]
    conversation_id: Mapped[str] = mapped_column(ForeignKey("conversations.id"))
    # Counts from 1 in each conversation, without gaps.
    sequence: Mapped[int]
    # A role rather than a user id, which would identify an anonymous client.
    sender_role: Mapped[Role]
    text: Mapped[str | None]
    photo_id: Mapped[str | None]
    quick_reply: Mapped[QuickReply | None]
    idempotency_key: Mapped[str | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]

    line_kind: Mapped[LineKind | None]
    price_cents: Mapped[int | None]
    previous_price_cents: Mapped[int | None]
    start: Mapped[datetime | None]
