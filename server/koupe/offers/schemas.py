from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from koupe.api.schemas import Instant, Schema, ShortText
from koupe.availability.schedule_fit import SlotStatus
from koupe.enums import PlaceType, ServiceType
from koupe.offers.models import MAX_DURATION_MIN, OfferStatus
from koupe.professionals.schemas import PortfolioImage, ProfessionalSummary
from koupe.requests.schemas import OwnOffer, RequestSummary

DurationMinutes = Annotated[int, Field(ge=15, le=MAX_DURATION_MIN, multiple_of=5)]


class OfferInput(Schema):
    price_cents: int = Field(ge=500, le=200_000)
    duration_min: DurationMinutes
    proposed_start: Instant
    place_type: PlaceType
    message: ShortText | None = None


class SentOffer(OwnOffer):
    request: RequestSummary


class ReceivedOffer(Schema):
    id: str
    request_id: str
    professional_id: str
    professional: ProfessionalSummary
    portfolio_preview: list[PortfolioImage]
    price_cents: int
    duration_min: int
    proposed_start: datetime
    place_type: PlaceType
    premises_locality: str | None
    premises_distance_km: float | None
    message: str | None
    status: OfferStatus
    version: int
    is_different_time: bool
    is_different_place: bool
    exceeds_travel_radius: bool
    created_at: datetime
    actions: list[Literal["accept"]]


class OfferDefaults(Schema):
    price_cents: int | None = Field(description="Null without an earlier offer for the service.")
    duration_min: int
    place_type: PlaceType


class SlotNeighbor(Schema):
    start: datetime
    end: datetime
    service_type: ServiceType
    distance_km: float
    travel_min: int
    is_reachable: bool


class StartSlot(Schema):
    start: datetime
    status: SlotStatus
    has_schedule_fit: bool
    is_short_notice: bool = Field(
        description="Less than 30 minutes plus the travel time away, and so never suggested."
    )
    previous: SlotNeighbor | None
    next: SlotNeighbor | None


class OfferOptions(Schema):
    offer_defaults: OfferDefaults
    premises_distance_km: float | None = Field(
        description="To the request's position on the grid. Null without premises."
    )
    slots: list[StartSlot]
    suggested_start: datetime | None
    travel_speed_kmh: int
