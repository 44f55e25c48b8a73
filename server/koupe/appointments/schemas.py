from datetime import datetime
from enum import StrEnum, auto
from typing import Literal

from pydantic import Field

from koupe.api.schemas import Schema, ShortText
from koupe.appointments.models import AppointmentStatus, CancellationReason
from koupe.disputes.models import DisputeOutcome
from koupe.enums import Country, PlaceType, Role, ServiceType
from koupe.professionals.schemas import ProfessionalSummary
from koupe.requests.schemas import RequestSummary
from koupe.reschedules.models import ProposalStatus

AppointmentAction = Literal[
    "cancel", "reschedule", "report_no_show", "dispute", "complete", "review", "duplicate"
]
ProposalAction = Literal["accept", "decline", "withdraw"]


class AppointmentPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class CancellationInput(Schema):
    reason_code: (
        Literal[
            CancellationReason.PLANS_CHANGED,
            CancellationReason.ILLNESS,
            CancellationReason.NO_SHOW,
            CancellationReason.COULD_NOT_ATTEND,
            CancellationReason.AGREED,
        ]
        | None
    ) = Field(
        default=None,
        description="`no_show` (the other party was absent), `could_not_attend` and `agreed` "
        "apply from the start time on.",
    )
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


class ProposalDetail(Schema):
    id: str
    appointment_id: str
    proposed_by: Role
    start: datetime
    end: datetime
    message: str | None
    status: ProposalStatus
    expires_at: datetime
    actions: list[ProposalAction]


class AppointmentDispute(Schema):
    id: str
    opened_by: Role
    text: str | None = Field(description="Only its author and moderators can read it.")
    outcome: DisputeOutcome | None = Field(description="Null until a moderator has decided.")


class AppointmentDetail(Schema):
    """Contact details and the address are null where the caller may not see them."""

    id: str
    request_id: str
    offer_id: str
    client_id: str
    professional_id: str
    service_type: ServiceType
    price_cents: int
    message: str | None = Field(description="The message of the accepted offer.")
    is_message_hidden: bool = Field(description="True if a moderator has hidden that message.")
    start: datetime
    end: datetime
    previous_start: datetime | None = Field(description="The start before the latest reschedule.")
    reschedule_proposal: ProposalDetail | None = Field(description="The pending proposal.")
    place_type: PlaceType
    address_text: str | None
    address_details: str | None
    lat: float | None
    lng: float | None
    is_pin_exact: bool | None = Field(description="When false, directions use `addressText`.")
    locality: str
    country: Country
    status: AppointmentStatus
    cancelled_by: Role | None
    cancellation_reason_code: CancellationReason | None
    cancellation_reason: str | None
    dispute_deadline: datetime | None
    dispute: AppointmentDispute | None
    client: AppointmentClient
    professional: ProfessionalSummary
    professional_phone: str | None
    request: RequestSummary | None = Field(description="Null when a moderator has hidden it.")
    review: AppointmentReview | None
    block_id: str | None = Field(description="The caller's block of the other party.")
    actions: list[AppointmentAction]
