"""The typed contents of the TOML files in `data/`."""

import tomllib
from datetime import time
from pathlib import Path
from typing import Annotated, Any, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, TypeAdapter

from koupe.enums import Country, Language, PlaceType, ServiceType
from koupe.professionals.models import SpokenLanguage
from koupe.requests.models import ColorHistory, HairLength, HairTexture
from koupe.statistics.models import DecidingFactor

DATA_DIRECTORY = Path(__file__).parent / "data"


def _fill_languages(text: str | dict[str, str]) -> dict[str, str]:
    """A missing language, as for a romanised name in Dutch, takes the English text."""
    texts = {Language.EN.value: text} if isinstance(text, str) else text
    return {language: texts.get(language, texts[Language.EN]) for language in Language}


LocalizedText = Annotated[dict[Language, str], BeforeValidator(_fill_languages)]


class Content(BaseModel):
    model_config = ConfigDict(extra="forbid")


class PersonContent(Content):
    name: LocalizedText
    email: str | None = None
    lat: float
    lng: float


class ClientContent(PersonContent):
    address: LocalizedText
    details: LocalizedText = {}


class ProfessionalContent(PersonContent):
    bio: LocalizedText
    avatar: str | None = None
    premises: LocalizedText = {}
    salon_name: LocalizedText = {}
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
    text: LocalizedText = {}
    reply: LocalizedText = {}


class ReputationContent(Content):
    professionals: dict[str, TrackRecordContent]
    captions: dict[str, LocalizedText]
    reviews: list[ReviewContent]


class OfferContent(Content):
    professional: str
    price: int
    duration_min: int
    start: time
    place_type: PlaceType = PlaceType.CLIENT
    message: LocalizedText = {}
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
    description: LocalizedText = {}
    hair_length: HairLength | None = None
    hair_texture: HairTexture | None = None
    color_history: ColorHistory | None = None
    offers: list[OfferContent] = []
    outcome: Literal[
        "open", "cancelled", "expired", "booked", "appointment_cancelled", "completed", "reviewed"
    ] = "open"
    cancellation_reason: LocalizedText = {}
    deciding_factor: DecidingFactor | None = None
    review: ReviewContent | None = None


def read_data_file(name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / name).read_text(encoding="utf-8"))


PEOPLE = TypeAdapter(dict[Country, PeopleContent]).validate_python(read_data_file("people.toml"))
REPUTATION = ReputationContent.model_validate(read_data_file("reputation.toml"))
REQUESTS = [
    RequestContent.model_validate(row) for row in read_data_file("requests.toml")["requests"]
]
MODERATION_REASONS = TypeAdapter(dict[str, LocalizedText]).validate_python(
    read_data_file("moderation.toml")
)
TEXTS = TypeAdapter(dict[str, LocalizedText]).validate_python(read_data_file("texts.toml"))
