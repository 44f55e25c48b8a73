from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field

from koupe.api.schemas import SINGLE_LINE, Address, Id, Latitude, Longitude, LongText, Schema
from koupe.enums import Country, ServiceType
from koupe.places.schemas import PinExactnessInput
from koupe.professionals.models import (
    MAX_AREA_RADIUS_KM,
    DocumentKind,
    SpokenLanguage,
    VerificationStatus,
)
from koupe.uploads.schemas import FileLink

Caption = Annotated[str, Field(max_length=200), SINGLE_LINE]
SalonName = Annotated[str, Field(max_length=80), SINGLE_LINE]


class VerificationStep(StrEnum):
    BIO = auto()
    SERVICES = auto()
    AREA = auto()
    ID = auto()
    LICENCE = auto()


class ProfileUpdate(Schema):
    """Omitted fields keep their values. Null removes the avatar, salon name or premises."""

    bio: LongText | None = None
    avatar_id: Id | None = None
    services: list[ServiceType] | None = None
    salon_name: SalonName | None = None
    spoken_languages: list[SpokenLanguage] | None = None
    shares_phone: bool | None = None
    premises_address: Address | None = None
    premises_lat: Latitude | None = None
    premises_lng: Longitude | None = None
    is_premises_pin_exact: PinExactnessInput = None
    moves_appointments: bool | None = Field(
        default=None,
        description="True moves the appointments of `movableAppointmentCount` to the premises, "
        "and notifies their clients.",
    )
    area_lat: Latitude | None = None
    area_lng: Longitude | None = None
    area_radius_km: Annotated[int, Field(ge=1, le=MAX_AREA_RADIUS_KM)] | None = None


class DocumentInput(Schema):
    upload_id: Id


class Document(Schema):
    id: str
    kind: DocumentKind
    file: FileLink
    content_type: str
    submitted_at: datetime


class PortfolioInput(Schema):
    upload_id: Id
    caption: Caption | None = None


class CaptionInput(Schema):
    caption: Caption | None


class PortfolioImage(Schema):
    id: str
    image: FileLink
    caption: str | None
    created_at: datetime


class PriceRecord(Schema):
    kept_count: int = Field(description="Clients who say that they paid the agreed price.")
    answer_count: int


class ProfessionalSummary(Schema):
    id: str
    display_name: str
    avatar: FileLink | None
    is_verified: bool
    is_active: bool = Field(description="False for a deleted or suspended account.")
    rating_avg: float | None
    rating_count: int
    completed_count: int
    cancelled_count: int
    salon_name: str | None
    spoken_languages: list[SpokenLanguage]
    price_record: PriceRecord | None = Field(description="Null below 5 answers.")


class PublicProfile(ProfessionalSummary):
    bio: str
    services: list[ServiceType]
    area_locality: str | None
    premises_locality: str | None
    portfolio: list[PortfolioImage]
    returning_client_count: int
    rating_distribution: list[int] = Field(description="Review counts for 1 to 5 stars.")
    created_at: datetime
    block_id: str | None = Field(description="The caller's block of this professional.")


class OwnProfile(ProfessionalSummary):
    country: Country
    bio: str
    services: list[ServiceType]
    shares_phone: bool
    premises_address: str | None
    premises_lat: float | None
    premises_lng: float | None
    is_premises_pin_exact: bool | None
    movable_appointment_count: int = Field(
        description="Appointments that have not started and are at a previous premises address."
    )
    area_lat: float | None
    area_lng: float | None
    area_radius_km: int | None
    area_locality: str | None
    portfolio_count: int
    documents: list[Document]
    verification: VerificationStatus
    rejection_reason: str | None = Field(
        description="The listed reason in the caller's language, then the typed text."
    )
    missing_steps: list[VerificationStep]
    can_submit: bool
    can_edit_documents: bool
