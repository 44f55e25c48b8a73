from datetime import datetime, timedelta
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, Locality, PrimaryKey, UserId
from koupe.enums import Country, PlaceType, Role, ServiceType

AUTO_COMPLETION_DELAY = timedelta(hours=24)

OTHER_PARTY = {Role.CLIENT: Role.PROFESSIONAL, Role.PROFESSIONAL: Role.CLIENT}


class AppointmentStatus(StrEnum):
    SCHEDULED = auto()
    COMPLETED = auto()
    CANCELLED = auto()


class CancellationReason(StrEnum):
    PLANS_CHANGED = auto()
    ILLNESS = auto()
    # The other party was absent.
    NO_SHOW = auto()
    COULD_NOT_ATTEND = auto()
    AGREED = auto()
    ACCOUNT_CLOSED = auto()


class Appointment(Base):
    """Stores a copy of the price, service, message and location at the time of booking."""

    __tablename__ = "appointments"
    __table_args__ = (
        Index(None, "client_id", "start", "id"),
        Index(None, "professional_id", "start", "id"),
        Index(None, "client_id", "status", "end"),
        Index(None, "professional_id", "status", "end"),
        Index(None, "status", "end"),
        Index("ix_appointments_earnings", "professional_id", "status", "start", "price_cents"),
        Index("ix_appointments_visits", "professional_id", "client_id", "status", "end"),
        Index(
            "ix_appointments_prices",
            *("country", "service_type", "created_at", "grid_lat", "grid_lng"),
            *("status", "is_for_group", "price_cents", "professional_id"),
        ),
        Index(None, "next_reminder_at", sqlite_where=text("next_reminder_at IS NOT NULL")),
        Index(None, "dispute_deadline", sqlite_where=text("dispute_deadline IS NOT NULL")),
    )

    id: Mapped[PrimaryKey]
    request_id: Mapped[str] = mapped_column(ForeignKey("requests.id"), unique=True)
    offer_id: Mapped[str] = mapped_column(ForeignKey("offers.id"), unique=True)
    client_id: Mapped[UserId]
    professional_id: Mapped[UserId]
    service_type: Mapped[ServiceType]
    price_cents: Mapped[int]
    # Whether the request was for several people, which excludes the price from estimates.
    is_for_group: Mapped[bool] = mapped_column(server_default="0")
    message: Mapped[str | None]
    start: Mapped[datetime]
    end: Mapped[datetime]
    # The start before the latest reschedule.
    previous_start: Mapped[datetime | None]
    reschedule_count: Mapped[int] = mapped_column(default=0, server_default="0")

    place_type: Mapped[PlaceType]
    address_text: Mapped[str | None]
    address_details: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    is_pin_exact: Mapped[bool | None]
    locality: Mapped[Locality]
    country: Mapped[Country]
    # The request's grid cell, by which price estimates select appointments.
    grid_lat: Mapped[float | None]
    grid_lng: Mapped[float | None]

    status: Mapped[AppointmentStatus] = mapped_column(default=AppointmentStatus.SCHEDULED)
    completed_at: Mapped[datetime | None]
    # Null for a cancellation made with release 1.0.0.
    cancelled_at: Mapped[datetime | None]
    cancelled_by: Mapped[Role | None]
    cancellation_reason_code: Mapped[CancellationReason | None]
    cancellation_reason: Mapped[str | None]
    # Replaces `cancellation_reason` during a block. Its author and moderators can read it.
    withheld_reason: Mapped[str | None]
    # Set while the other party can dispute the cancellation.
    dispute_deadline: Mapped[datetime | None]
    is_disputed: Mapped[bool] = mapped_column(default=False, server_default="0")
    # The party of a no-show that was undisputed or upheld.
    absent_role: Mapped[Role | None]
    # Whether the professional's `cancelled_count` includes this appointment.
    is_counted_as_cancelled: Mapped[bool] = mapped_column(default=False, server_default="0")
    next_reminder_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @property
    def party_ids(self) -> list[str]:
        return [self.client_id, self.professional_id]

    @property
    def duration(self) -> timedelta:
        return self.end - self.start

    def get_party_id(self, role: Role) -> str:
        return self.client_id if role is Role.CLIENT else self.professional_id

    @property
    def event_payload(self) -> dict[str, str]:
        return {"appointmentId": self.id, "requestId": self.request_id}
