import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from koupe.api.schemas import (
    SINGLE_LINE,
    Address,
    Id,
    Latitude,
    Longitude,
    LongText,
    Schema,
    WallClockTime,
)
from koupe.appointments.models import AppointmentStatus
from koupe.enums import Country, PlaceType, ServiceType
from koupe.offers.models import OfferCloseReason, OfferStatus
from koupe.requests.models import (
    ColorHistory,
    HairLength,
    HairTexture,
    PlacePreference,
    RequestStatus,
)
from koupe.uploads.schemas import FileLink


class RequestFilter(StrEnum):
    OPEN = auto()
    BOOKED = auto()
    CLOSED = auto()


def _convert_midnight_to_end_of_day(value: dt.time) -> dt.time:
    return dt.time(23, 59) if value == dt.time.min else value


class RequestInput(Schema):
    draft_id: Annotated[Id, Field(min_length=1)] | None = Field(
        default=None,
        description="The caller's id for this request. If one of their requests already has it,"
        " that request is returned unchanged.",
    )
    service_type: ServiceType
    description: LongText = ""
    photo_ids: list[Id] = Field(default_factory=list, max_length=5)
    date: dt.date
    time_from: WallClockTime
    time_to: Annotated[WallClockTime, AfterValidator(_convert_midnight_to_end_of_day)] = Field(
        description="00:00 is the end of `date`, and is stored as 23:59."
    )
    lat: Latitude
    lng: Longitude
    address_text: Address
    address_details: Annotated[str, Field(max_length=200), SINGLE_LINE] | None = None
    place_preference: PlacePreference = PlacePreference.EITHER
    travel_radius_km: Annotated[int, Field(ge=2, le=30)] | None = None
    hair_length: HairLength | None = None
    hair_texture: HairTexture | None = None
    color_history: ColorHistory | None = None


class RequestSummary(Schema):
    """The fields that are visible to both the client and professionals."""

    id: str
    service_type: ServiceType
    description: str
    photos: list[FileLink]
    photo_urls: list[str]
    hair_length: HairLength | None
    hair_texture: HairTexture | None
    color_history: ColorHistory | None
    date: dt.date
    time_from: WallClockTime
    time_to: WallClockTime
    locality: str
    country: Country
    place_preference: PlacePreference
    travel_radius_km: int | None
    status: RequestStatus
    offer_count: int
    created_at: dt.datetime


class OfferAuthor(Schema):
    display_name: str
    avatar: FileLink | None


class Booking(Schema):
    appointment_id: str
    professional: OfferAuthor
    price_cents: int
    start: dt.datetime
    end: dt.datetime
    is_cancelled: bool


class ClientRequest(RequestSummary):
    """The owner's view. The exact location is null once it has been erased."""

    view: Literal["client"]
    client_id: str
    lat: float | None
    lng: float | None
    address_text: str | None
    address_details: str | None
    notified_count: int | None = Field(description="Null until professionals have been matched.")
    lowest_price_cents: int | None = Field(description="Of the offers that can be accepted.")
    bidders: list[OfferAuthor] = Field(description="The first three whose offer can be accepted.")
    booking: Booking | None
    actions: list[Literal["cancel", "duplicate"]]


class OwnOffer(Schema):
    id: str
    request_id: str
    professional_id: str
    price_cents: int
    duration_min: int
    proposed_start: dt.datetime
    place_type: PlaceType
    message: str | None
    is_hidden: bool = Field(description="A moderator has hidden the offer and its message.")
    status: OfferStatus
    close_reason: OfferCloseReason | None
    version: int
    is_different_time: bool
    appointment_id: str | None
    appointment_status: AppointmentStatus | None
    created_at: dt.datetime
    actions: list[Literal["edit", "withdraw"]]


class ProfessionalRequest(RequestSummary):
    """A professional's view: no name or address, and a position snapped to the grid."""

    view: Literal["professional"]
    lat: float | None
    lng: float | None
    distance_km: float | None
    own_offer: OwnOffer | None = Field(description="The caller's latest offer.")
    has_schedule_fit: bool
    actions: list[Literal["offer"]]


class PriceRange(Schema):
    low_cents: int
    high_cents: int


class RequestEstimate(Schema):
    locality: str = Field(description="As professionals will see it: that of the pin's grid cell.")
    matching_professional_count: int
    price_range: PriceRange | None
