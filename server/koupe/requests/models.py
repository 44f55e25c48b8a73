import datetime as dt
from enum import StrEnum, auto

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.ext.hybrid import hybrid_method
from sqlalchemy.orm import Mapped, mapped_column

from koupe.db.base import Base, Locality, PrimaryKey, UserId
from koupe.enums import Country, ServiceType
from koupe.geometry import Position, to_position


class RequestStatus(StrEnum):
    OPEN = auto()
    BOOKED = auto()
    CANCELLED = auto()
    EXPIRED = auto()


class PlacePreference(StrEnum):
    CLIENT = auto()
    PREMISES = auto()
    EITHER = auto()


class HairLength(StrEnum):
    SHORT = auto()
    MEDIUM = auto()
    LONG = auto()
    VERY_LONG = auto()


class HairTexture(StrEnum):
    STRAIGHT = auto()
    WAVY = auto()
    CURLY = auto()
    COILY = auto()


class ColorHistory(StrEnum):
    NATURAL = auto()
    DYED = auto()
    BLEACHED = auto()


class Request(Base):
    __tablename__ = "requests"
    __table_args__ = (
        Index(None, "client_id", "created_at", "id"),
        # Partial, so that the query planner considers it only for a lookup by `draft_id`.
        Index(
            None, "draft_id", "client_id", unique=True, sqlite_where=text("draft_id IS NOT NULL")
        ),
        # With `status` first, SQLite would prefer this index for one client's open requests too.
        Index(
            "ix_requests_nearby",
            *("country", "status", "created_at", "id", "lat", "lng", "expires_at"),
        ),
        Index(
            "ix_requests_demand",
            *("country", "created_at", "grid_lat", "grid_lng", "hidden", "is_direct"),
        ),
        Index(
            "ix_requests_overview",
            *("created_at", "country", "locality", "status", "notified_count", "hidden"),
            *("first_offer_at", "offerer_ids"),
        ),
        Index(None, "needs_broadcast", sqlite_where=text("needs_broadcast = 1")),
        Index(None, "erase_at", sqlite_where=text("erase_at IS NOT NULL")),
        Index(
            None,
            *("invited_professional_id", "status"),
            sqlite_where=text("invited_professional_id IS NOT NULL"),
        ),
        Index(None, "prompt_due_at", sqlite_where=text("prompt_due_at IS NOT NULL")),
        Index(
            None, "reposted_from_id", unique=True, sqlite_where=text("reposted_from_id IS NOT NULL")
        ),
    )

    id: Mapped[PrimaryKey]
    client_id: Mapped[UserId]
    draft_id: Mapped[str | None]
    service_type: Mapped[ServiceType]
    description: Mapped[str]
    # Additions to `description`, which cannot change once an offer has priced it.
    notes: Mapped[list[str]] = mapped_column(default=list)
    photo_ids: Mapped[list[str]]
    person_count: Mapped[int | None]
    hair_length: Mapped[HairLength | None]
    hair_texture: Mapped[HairTexture | None]
    color_history: Mapped[ColorHistory | None]

    # Wall-clock values in the zone of `country`, and the same window as instants.
    date: Mapped[dt.date]
    time_from: Mapped[dt.time]
    time_to: Mapped[dt.time]
    starts_at: Mapped[dt.datetime]
    expires_at: Mapped[dt.datetime]

    # The exact location is for the client and the Nearby rule; professionals get the grid cell.
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    pin_saved_at: Mapped[dt.datetime]
    is_pin_exact: Mapped[bool | None]
    address_text: Mapped[str | None]
    address_details: Mapped[str | None]
    grid_lat: Mapped[float | None]
    grid_lng: Mapped[float | None]
    locality: Mapped[Locality]
    country: Mapped[Country]
    place_preference: Mapped[PlacePreference]
    travel_radius_km: Mapped[int | None]

    # While `is_direct`, only the invited professional sees the request. They keep their access
    # after it is published, unless the invitation is declined.
    invited_professional_id: Mapped[str | None]
    is_direct: Mapped[bool] = mapped_column(default=False)
    is_invitation_declined: Mapped[bool] = mapped_column(default=False)
    # Decided at posting, when the form tells the client that their name will be shown.
    is_returning_client: Mapped[bool] = mapped_column(default=False)
    # When to prompt the client to publish an unanswered direct request.
    prompt_due_at: Mapped[dt.datetime | None]
    reposted_from_id: Mapped[str | None]

    version: Mapped[int] = mapped_column(default=1)
    status: Mapped[RequestStatus] = mapped_column(default=RequestStatus.OPEN)
    offer_count: Mapped[int] = mapped_column(default=0)
    # Of every offer, also a withdrawn one. They save the overview and Nearby from reading offers.
    first_offer_at: Mapped[dt.datetime | None]
    offerer_ids: Mapped[list[str]] = mapped_column(server_default="[]")
    hidden: Mapped[bool] = mapped_column(default=False)
    # Set when the request opens, changes or closes, until the broadcast job has processed it.
    needs_broadcast: Mapped[bool] = mapped_column(default=True)
    notified_count: Mapped[int | None]
    created_at: Mapped[dt.datetime]
    # When the photos and the exact location are due for erasure.
    erase_at: Mapped[dt.datetime | None]

    @hybrid_method
    def is_open(self, now: dt.datetime) -> bool:
        """False from `expires_at` on, even before the expiry job has updated `status`."""
        return (self.status == RequestStatus.OPEN) & (self.expires_at > now)

    def get_status(self, now: dt.datetime) -> RequestStatus:
        has_expired = self.status is RequestStatus.OPEN and not self.is_open(now)
        return RequestStatus.EXPIRED if has_expired else self.status

    @property
    def is_for_group(self) -> bool:
        return (self.person_count or 1) > 1

    @property
    def position(self) -> Position | None:
        return to_position(self.lat, self.lng)

    @property
    def grid_position(self) -> Position | None:
        return to_position(self.grid_lat, self.grid_lng)

    @property
    def event_payload(self) -> dict[str, str]:
        return {"requestId": self.id}


class Announcement(Base):
    """The professionals who have been told of an open request, so that none is told twice."""

    __tablename__ = "request_announcements"

    request_id: Mapped[str] = mapped_column(ForeignKey("requests.id"), primary_key=True)
    # One value, because a row for each of thousands of professionals would delay the pushes.
    professional_ids: Mapped[list[str]]
