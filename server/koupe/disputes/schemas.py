from datetime import datetime

from pydantic import Field

from koupe.api.schemas import RequiredLongText, Schema
from koupe.appointments.models import CancellationReason
from koupe.disputes.models import DisputeOutcome
from koupe.enums import Country, PlaceType, Role, ServiceType


class DisputeInput(Schema):
    text: RequiredLongText


class DisputeDecisionInput(Schema):
    outcome: DisputeOutcome


class DisputeParty(Schema):
    id: str
    display_name: str
    no_show_count: int = Field(description="The party's undisputed or upheld no-shows.")


class OpenDispute(Schema):
    id: str
    appointment_id: str
    service_type: ServiceType
    price_cents: int
    start: datetime
    place_type: PlaceType
    country: Country
    client: DisputeParty
    professional: DisputeParty
    cancelled_at: datetime
    cancellation_reason_code: CancellationReason | None
    cancellation_reason: str | None
    opened_by: Role = Field(description="The other party cancelled.")
    text: str | None = Field(
        description="An account deletion erases this and `cancellationReason`."
    )
    created_at: datetime
