from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ColumnElement, ForeignKey, Index, and_
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, PrimaryKey
from koupe.enums import Role


class ProposalStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()
    # Either party made a newer proposal.
    SUPERSEDED = auto()
    EXPIRED = auto()
    # The appointment was cancelled.
    CANCELLED = auto()


class RescheduleProposal(Base):
    """A new start for an appointment, which has at most one pending proposal."""

    __tablename__ = "reschedule_proposals"
    __table_args__ = (
        Index(None, "appointment_id", "status", "expires_at"),
        Index(None, "status", "expires_at"),
    )

    id: Mapped[PrimaryKey]
    appointment_id: Mapped[str] = mapped_column(ForeignKey("appointments.id"))
    proposed_by: Mapped[Role]
    start: Mapped[datetime]
    message: Mapped[str | None]
    status: Mapped[ProposalStatus] = mapped_column(default=ProposalStatus.PENDING)
    # The earlier of `start` and the appointment's start.
    expires_at: Mapped[datetime]
    created_at: Mapped[datetime]

    @classmethod
    def is_pending(cls, now: datetime) -> ColumnElement[bool]:
        return and_(cls.status == ProposalStatus.PENDING, cls.expires_at > now)

    def get_status(self, now: datetime) -> ProposalStatus:
        """Return EXPIRED from `expires_at` on, even before the expiry job has run."""
        has_expired = self.status is ProposalStatus.PENDING and now >= self.expires_at
        return ProposalStatus.EXPIRED if has_expired else self.status
