from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey, UserId
from koupe.enums import DecisionReason


class ReportTargetType(StrEnum):
    REQUEST = auto()
    OFFER = auto()
    PORTFOLIO = auto()
    REVIEW = auto()
    REPLY = auto()
    MESSAGE = auto()
    PERSON = auto()
    APPOINTMENT = auto()


# These have nothing to hide: a moderator acts on the account instead.
CONDUCT_TARGET_TYPES = {ReportTargetType.PERSON, ReportTargetType.APPOINTMENT}


class Violation(StrEnum):
    SPAM = auto()
    OFFENSIVE = auto()
    OFF_TOPIC = auto()
    MISLEADING = auto()
    COPIED = auto()
    PERSONAL_DATA = auto()
    HARASSMENT = auto()
    IMPERSONATION = auto()
    UNSAFE = auto()
    OVERCHARGED = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    RESOLVED = auto()


class DecisionKind(StrEnum):
    APPROVE_VERIFICATION = auto()
    REJECT_VERIFICATION = auto()
    WITHDRAW_VERIFICATION = auto()
    APPROVE_REPORTED_ITEM = auto()
    DISMISS_REPORT = auto()
    HIDE_ITEM = auto()
    RESTORE_ITEM = auto()
    SUSPEND_ACCOUNT = auto()
    LIFT_SUSPENSION = auto()


class LookupMethod(StrEnum):
    EMAIL = auto()
    PHONE = auto()
    ID = auto()


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "status", "created_at", "id"),
        Index(None, "target_id", "target_type", "status"),
    )

    id: Mapped[PrimaryKey]
    # Null for a match of the word list, whose `reason` holds the matched words.
    reporter_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"), index=True)
    author_id: Mapped[UserId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    # Not a foreign key: the author can delete the item. A reply has the id of its review.
    # A client has the id of the conversation or appointment that they were reported from, because
    # the reporter can export this row and must not learn who an anonymous client is.
    target_id: Mapped[str]
    # Both are null once the reporter or the author has deleted their account.
    reason_code: Mapped[Violation | None]
    reason: Mapped[str | None]
    # A copy that the author cannot edit, kept while the report is open.
    reported_text: Mapped[str | None]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)
    created_at: Mapped[datetime]

    @property
    def item_id(self) -> str:
        return self.author_id if self.target_type is ReportTargetType.PERSON else self.target_id


class Decision(Base):
    """A moderator's decision on the user `subject_id` or one of their items."""

    __tablename__ = "decisions"
    __table_args__ = (Index(None, "kind", "is_in_effect", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[DecisionKind]
    moderator_id: Mapped[UserId]
    subject_id: Mapped[UserId] = mapped_column(index=True)
    report_id: Mapped[str | None] = mapped_column(ForeignKey("reports.id"))
    reason_code: Mapped[DecisionReason | None]
    note: Mapped[str | None]
    # True while a hiding or a suspension can be reverted.
    is_in_effect: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]


class AccountLookup(Base):
    """A moderator's search for an account, or view of one. The typed query is not stored."""

    __tablename__ = "account_lookups"
    __table_args__ = (Index(None, "subject_id", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    moderator_id: Mapped[UserId]
    # Null when no account matched, or the account has been deleted.
    subject_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    method: Mapped[LookupMethod]
    created_at: Mapped[datetime] = mapped_column(index=True)
