import datetime as dt
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, field_validator

from koupe.api.schemas import (
    MULTILINE,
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
from koupe.places.schemas import PinExactnessInput
from koupe.requests.models import (
    ColorHistory,
    HairLength,
    HairTexture,
    PlacePreference,
    RequestStatus,
)
from koupe.uploads.schemas import FileLink

MAX_NOTE_LENGTH = 500


class RequestFilter(StrEnum):
    OPEN = auto()
    BOOKED = auto()
    CLOSED = auto()


def _convert_midnight_to_end_of_day(value: dt.time) -> dt.time:
    return dt.time(23, 59) if value == dt.time.min else value


WindowEnd = Annotated[WallClockTime, AfterValidator(_convert_midnight_to_end_of_day)]
PhotoIds = Annotated[list[Id], Field(max_length=5)]
AddressDetails = Annotated[str, Field(max_length=200), SINGLE_LINE]
TravelRadius = Annotated[int, Field(ge=2, le=30)]
PersonCount = Annotated[int, Field(ge=1, le=6)]
Note = Annotated[str, Field(min_length=1, max_length=MAX_NOTE_LENGTH), MULTILINE]


class RequestInput(Schema):
    draft_id: Annotated[Id, Field(min_length=1)] | None = Field(
        default=None,
        description="The caller's id for this request. If one of their requests already has it,"
        " that request is returned unchanged.",
    )
    invited_professional_id: Id | None = Field(
        default=None, description="Only this professional sees the request, until it is published."
    )
    service_type: ServiceType
    description: LongText = ""
    photo_ids: PhotoIds = Field(default_factory=list)
    person_count: PersonCount | None = None
    date: dt.date
    time_from: WallClockTime
    time_to: WindowEnd = Field(description="00:00 is the end of `date`, and is stored as 23:59.")
    lat: Latitude
    lng: Longitude
    is_pin_exact: PinExactnessInput = None
    address_text: Address
    address_details: AddressDetails | None = None
    place_preference: PlacePreference = PlacePreference.EITHER
    travel_radius_km: TravelRadius | None = None
    hair_length: HairLength | None = None
    hair_texture: HairTexture | None = None
    color_history: ColorHistory | None = None


class RequestUpdate(Schema):
    """Omitted fields keep their values. With offers, only `notes` and `photoIds` can grow."""

    service_type: ServiceType | None = None
    description: LongText | None = None
    notes: Annotated[list[Note], Field(max_length=5)] | None = None
    photo_ids: PhotoIds | None = None
    person_count: PersonCount | None = None
    date: dt.date | None = None
    time_from: WallClockTime | None = None
    time_to: WindowEnd | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    is_pin_exact: PinExactnessInput = None
    address_text: Address | None = None
    address_details: AddressDetails | None = None
    place_preference: PlacePreference | None = None
    travel_radius_km: TravelRadius | None = None
    hair_length: HairLength | None = None
    hair_texture: HairTexture | None = None
    color_history: ColorHistory | None = None

    @field_validator(
        *("service_type", "description", "notes", "photo_ids", "date", "time_from", "time_to"),
        *("lat", "lng", "address_text", "place_preference"),
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("expected a value")
        return value


class RequestSummary(Schema):
    """The fields that are visible to both the client and professionals."""

    id: str
    version: int = Field(description="Raised by each edit.")
    service_type: ServiceType
    description: str
    notes: list[str]
    person_count: int | None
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


class InvitationStatus(StrEnum):
    PENDING = auto()
    # Pending for at least 12 hours.
    UNANSWERED = auto()
    OFFERED = auto()
    # Also an unavailable professional; the response does not distinguish the two.
    DECLINED = auto()


class Invitation(Schema):
    professional: OfferAuthor
    status: InvitationStatus


ClientAction = Literal["edit", "amend", "publish", "cancel", "duplicate", "repost"]
ProfessionalAction = Literal["offer", "decline"]


class ClientRequest(RequestSummary):
    """The owner's view. The exact location is null once it has been erased."""

    view: Literal["client"]
    client_id: str
    lat: float | None
    lng: float | None
    is_pin_exact: bool | None
    address_text: str | None
    address_details: str | None
    notified_count: int | None = Field(description="Null until professionals have been matched.")
    lowest_price_cents: int | None = Field(description="Of the offers that can be accepted.")
    bidders: list[OfferAuthor] = Field(description="The first three whose offer can be accepted.")
    new_offer_count: int = Field(description="Acceptable offers that the client has not seen.")
    booking: Booking | None
    invited_professional_id: str | None = Field(description="Null unless the request is direct.")
    invitation: Invitation | None = Field(description="Null unless it is direct and open.")
    actions: list[ClientAction] = Field(
        description="`edit` allows any change, and `amend` only more notes and photos."
    )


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
    is_seen: bool = Field(description="The client has seen this version.")
    is_different_time: bool
    appointment_id: str | None
    appointment_status: AppointmentStatus | None
    created_at: dt.datetime
    actions: list[Literal["edit", "withdraw"]]


class ProfessionalRequest(RequestSummary):
    """A professional's view: no full name or address, and a position snapped to the grid."""

    view: Literal["professional"]
    lat: float | None
    lng: float | None
    distance_km: float | None
    own_offer: OwnOffer | None = Field(description="The caller's latest offer.")
    has_schedule_fit: bool
    is_direct: bool = Field(description="Only the caller sees the request.")
    returning_client_name: str | None = Field(
        description="The short name of a client who has visited the caller and invited them."
    )
    actions: list[ProfessionalAction]


class PriceRange(Schema):
    low_cents: int
    high_cents: int


class RequestEstimate(Schema):
    locality: str = Field(description="As professionals will see it: that of the pin's grid cell.")
    matching_professional_count: int
    price_range: PriceRange | None
