from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_method
from sqlalchemy.orm import Mapped, mapped_column

from koupe.availability.intervals import Interval
from koupe.db.base import Base, PrimaryKey, UserId
from koupe.enums import PlaceType, ServiceType

MAX_DURATION_MIN = 480


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()
    WITHDRAWN = auto()


class OfferCloseReason(StrEnum):
    OTHER_OFFER_CHOSEN = auto()
    REQUEST_CANCELLED = auto()
    EXPIRED = auto()
    HIDDEN = auto()
    WITHDRAWN = auto()
    SCHEDULE_CONFLICT = auto()
    # A block, a suspension or a deletion; the response does not distinguish them.
    UNAVAILABLE = auto()


WITHDRAWAL_REASONS = {
    OfferCloseReason.WITHDRAWN,
    OfferCloseReason.SCHEDULE_CONFLICT,
    OfferCloseReason.UNAVAILABLE,
}


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        Index(None, "request_id", "professional_id", "status"),
        Index(None, "professional_id", "service_type", "created_at"),
        Index(None, "start_notice_due_at", sqlite_where=text("start_notice_due_at IS NOT NULL")),
        # Covers pending and accepted offers. A condition on `status` would make SQLite compile
        # every statement that compares `status` with a parameter again at each execution.
        Index(
            "uq_offers_unclosed",
            *("request_id", "professional_id"),
            unique=True,
            sqlite_where=text("close_reason IS NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[str] = mapped_column(ForeignKey("requests.id"))
    professional_id: Mapped[UserId]
    price_cents: Mapped[int]
    duration_min: Mapped[int]
    proposed_start: Mapped[datetime]
    # Equals `proposed_start` until the job `notify_passed_starts` has processed it.
    start_notice_due_at: Mapped[datetime | None]
    place_type: Mapped[PlaceType]
    message: Mapped[str | None]
    is_different_time: Mapped[bool]
    version: Mapped[int] = mapped_column(default=1)
    # The last `version` that the client's app has displayed.
    seen_version: Mapped[int | None]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    close_reason: Mapped[OfferCloseReason | None]
    hidden: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    # Copies of the request's columns, which cannot change while the offer is pending.
    service_type: Mapped[ServiceType]
    expires_at: Mapped[datetime]

    @hybrid_method
    def is_pending(self, now: datetime) -> bool:
        """False from `expires_at` on, even before the expiry job has updated `status`."""
        return (self.status == OfferStatus.PENDING) & (self.expires_at > now)

    @hybrid_method
    def is_acceptable(self, now: datetime) -> bool:
        """An offer stays pending after `proposed_start`, so that its start can be edited."""
        return self.is_pending(now) & (self.proposed_start > now)

    def get_status(self, now: datetime) -> OfferStatus:
        return OfferStatus.DECLINED if self._has_expired(now) else self.status

    def get_close_reason(self, now: datetime) -> OfferCloseReason | None:
        return OfferCloseReason.EXPIRED if self._has_expired(now) else self.close_reason

    @property
    def is_seen(self) -> bool:
        return self.seen_version == self.version or self.status is OfferStatus.ACCEPTED

    @property
    def proposed_end(self) -> datetime:
        return self.proposed_start + timedelta(minutes=self.duration_min)

    @property
    def proposed_interval(self) -> Interval:
        return Interval(self.proposed_start, self.proposed_end)

    @property
    def event_payload(self) -> dict[str, str]:
        return {"requestId": self.request_id, "offerId": self.id}

    def _has_expired(self, now: datetime) -> bool:
        return self.status is OfferStatus.PENDING and not self.is_pending(now)


Index(
    "ix_offers_sent", Offer.professional_id, Offer.status, Offer.created_at.desc(), Offer.id.desc()
)
