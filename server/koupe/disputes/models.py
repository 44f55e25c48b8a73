from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey
from koupe.enums import Role


class DisputeOutcome(StrEnum):
    TOOK_PLACE = auto()
    CLIENT_ABSENT = auto()
    PROFESSIONAL_ABSENT = auto()
    NO_FAULT = auto()


class Dispute(Base):
    """An objection to a cancellation that was made from the start time on."""

    __tablename__ = "disputes"
    __table_args__ = (Index(None, "outcome", "created_at", "id"),)

    id: Mapped[PrimaryKey]
    appointment_id: Mapped[str] = mapped_column(ForeignKey("appointments.id"), unique=True)
    opened_by: Mapped[Role]
    # Null once either party has deleted their account.
    text: Mapped[str | None]
    created_at: Mapped[datetime]
    # These three are null while the dispute is open.
    outcome: Mapped[DisputeOutcome | None]
    moderator_id: Mapped[str | None] = mapped_column(ForeignKey("users.id"))
    decided_at: Mapped[datetime | None]
