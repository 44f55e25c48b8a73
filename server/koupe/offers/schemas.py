from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field

from koupe.api.schemas import Id, Instant, Schema, ShortText
from koupe.availability.schedule_fit import SlotStatus
from koupe.availability.suggestions import SuggestionReason
from koupe.enums import PlaceType, ServiceType
from koupe.offers.models import MAX_DURATION_MIN, OfferStatus
from koupe.professionals.schemas import PortfolioImage, ProfessionalSummary
from koupe.requests.schemas import OwnOffer, PriceRange, RequestSummary

DurationMinutes = Annotated[int, Field(ge=15, le=MAX_DURATION_MIN, multiple_of=5)]


class OfferInput(Schema):
    price_cents: int = Field(ge=500, le=200_000)
    duration_min: DurationMinutes
    proposed_start: Instant
    place_type: PlaceType
    message: ShortText | None = None
    request_version: int | None = Field(
        default=None, description="If the request has another version, the call fails."
    )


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
    is_seen: bool
    is_different_time: bool
    is_different_place: bool
    exceeds_travel_radius: bool
    created_at: datetime
    actions: list[Literal["accept"]]


class OfferVersion(Schema):
    id: Id
    version: int


class SeenOffersInput(Schema):
    offers: list[OfferVersion] = Field(max_length=100)


class OfferDefaults(Schema):
    """The repeated offer is the pending one, or that on the request which this one reposts."""

    price_cents: int | None = Field(description="Null without an earlier offer for the service.")
    duration_min: int
    place_type: PlaceType
    proposed_start: datetime | None = Field(description="Of the repeated offer, if still free.")
    message: str | None


class SlotNeighbor(Schema):
    start: datetime
    end: datetime
    service_type: ServiceType = Field(description="`other` for a busy period.")
    is_busy_period: bool
    label: str | None
    distance_km: float = Field(description="0 for a busy period without a place.")
    travel_min: int
    is_reachable: bool


class StartSlot(Schema):
    start: datetime
    status: SlotStatus
    has_schedule_fit: bool
    is_short_notice: bool = Field(
        description="Less than 30 minutes plus the travel time away, and so never suggested."
    )
    is_outside_hours: bool
    previous: SlotNeighbor | None
    next: SlotNeighbor | None


class StartSuggestion(Schema):
    start: datetime
    reason: SuggestionReason


class OfferOptions(Schema):
    offer_defaults: OfferDefaults
    premises_distance_km: float | None = Field(
        description="To the request's position on the grid. Null without premises."
    )
    slots: list[StartSlot]
    suggested_start: datetime | None
    suggestions: list[StartSuggestion] = Field(description="Up to three, `suggestedStart` first.")
    usual_price: PriceRange | None = Field(
        description="Of other professionals' bookings nearby. Null with fewer than 10."
    )
    travel_speed_kmh: int
