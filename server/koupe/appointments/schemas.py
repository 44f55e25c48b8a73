from datetime import datetime
from enum import StrEnum, auto
from typing import Literal

from pydantic import Field

from koupe.api.schemas import Schema, ShortText
from koupe.appointments.models import AppointmentStatus, CancellationReason
from koupe.enums import Country, PlaceType, Role, ServiceType
from koupe.professionals.schemas import ProfessionalSummary
from koupe.requests.schemas import RequestSummary

AppointmentAction = Literal["cancel", "report_no_show", "complete", "review", "duplicate"]


class AppointmentPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class CancellationInput(Schema):
    reason_code: (
        Literal[
            CancellationReason.PLANS_CHANGED, CancellationReason.ILLNESS, CancellationReason.NO_SHOW
        ]
        | None
    ) = None
    reason: ShortText | None = None


class AppointmentClient(Schema):
    display_name: str
    short_name: str
    is_active: bool
    phone: str | None
    email: str | None


class Reply(Schema):
    text: str
    created_at: datetime


class AppointmentReview(Schema):
    stars: int
    text: str | None
    reply: Reply | None


class AppointmentDetail(Schema):
    """Contact details and the address are null where the caller may not see them."""

    id: str
    request_id: str
    offer_id: str
    client_id: str
    professional_id: str
    service_type: ServiceType
    price_cents: int
    start: datetime
    end: datetime
    place_type: PlaceType
    address_text: str | None
    address_details: str | None
    lat: float | None
    lng: float | None
    locality: str
    country: Country
    status: AppointmentStatus
    cancelled_by: Role | None
    cancellation_reason_code: CancellationReason | None
    cancellation_reason: str | None
    client: AppointmentClient
    professional: ProfessionalSummary
    professional_phone: str | None
    request: RequestSummary | None = Field(description="Null when a moderator has hidden it.")
    review: AppointmentReview | None
    block_id: str | None = Field(description="The caller's block of the other party.")
    actions: list[AppointmentAction]
