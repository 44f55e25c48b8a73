"""The typed contents of the TOML files in `data/`."""

import tomllib
from datetime import time
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict, TypeAdapter

from koupe.enums import Country, PlaceType, ServiceType
from koupe.professionals.models import SpokenLanguage
from koupe.requests.models import ColorHistory, HairLength, HairTexture
from koupe.statistics.models import DecidingFactor

DATA_DIRECTORY = Path(__file__).parent / "data"

MarketText = dict[Country, str]


class Content(BaseModel):
    model_config = ConfigDict(extra="forbid")


class PersonContent(Content):
    name: str
    email: str | None = None
    lat: float
    lng: float


class ClientContent(PersonContent):
    address: str
    details: str | None = None


class ProfessionalContent(PersonContent):
    bio: str
    avatar: str | None = None
    premises: str | None = None
    salon_name: str | None = None
    languages: list[SpokenLanguage] = []


class PeopleContent(Content):
    phone: str
    clients: dict[str, ClientContent]
    professionals: dict[str, ProfessionalContent]


class TrackRecordContent(Content):
    services: list[ServiceType]
    review_count: int = 0
    portfolio: list[str] = []


class ReviewContent(Content):
    stars: int
    text: MarketText = {}
    reply: MarketText = {}


class ReputationContent(Content):
    professionals: dict[str, TrackRecordContent]
    captions: dict[str, MarketText]
    reviews: list[ReviewContent]


class OfferContent(Content):
    professional: str
    price: int
    duration_min: int
    start: time
    place_type: PlaceType = PlaceType.CLIENT
    message: MarketText = {}
    is_withdrawn: bool = False


class RequestContent(Content):
    """An outcome that involves an appointment books the first offer."""

    client: str
    service_type: ServiceType
    posted_hours_ago: float
    day: int
    window: tuple[time, time]
    has_recently_ended: bool = False
    photos: list[str] = []
    description: MarketText = {}
    hair_length: HairLength | None = None
    hair_texture: HairTexture | None = None
    color_history: ColorHistory | None = None
    offers: list[OfferContent] = []
    outcome: Literal[
        "open", "cancelled", "expired", "booked", "appointment_cancelled", "completed", "reviewed"
    ] = "open"
    cancellation_reason: MarketText = {}
    deciding_factor: DecidingFactor | None = None
    review: ReviewContent | None = None


def _read_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / name).read_text(encoding="utf-8"))


PEOPLE = TypeAdapter(dict[Country, PeopleContent]).validate_python(_read_file("people.toml"))
REPUTATION = ReputationContent.model_validate(_read_file("reputation.toml"))
REQUESTS = [RequestContent.model_validate(row) for row in _read_file("requests.toml")["requests"]]
MODERATION_REASONS = TypeAdapter(dict[str, MarketText]).validate_python(
    _read_file("moderation.toml")
)
