from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal

from pydantic import Field

from koupe.api.schemas import SINGLE_LINE, Schema
from koupe.appointments.models import AppointmentStatus
from koupe.enums import Country, Role, ServiceType
from koupe.moderation.models import (
    DecisionKind,
    LookupMethod,
    ReportStatus,
    ReportTargetType,
    Violation,
)
from koupe.moderation.schemas import RENDERED_REASON, ModeratedUser
from koupe.professionals.models import VerificationStatus

AccountAction = Literal["suspend", "lift", "withdrawVerification"]


class LookupInput(Schema):
    query: Annotated[str, Field(min_length=1, max_length=320), SINGLE_LINE] = Field(
        description="A whole email address or phone number."
    )


class FoundAccount(ModeratedUser):
    email: str | None = Field(description="Null once the account is deleted.")
    phone: str | None
    country: Country
    created_at: datetime


class LookupResult(Schema):
    accounts: list[FoundAccount] = Field(description="Accounts can share a phone number.")


class HistoryKind(StrEnum):
    APPOINTMENTS = auto()
    NO_SHOWS = auto()
    REPORTS = auto()
    DECISIONS = auto()
    LOOKUPS = auto()


class ModeratedAccount(FoundAccount):
    verification: VerificationStatus | None
    appointment_count: int
    no_show_count: int
    report_count: int = Field(description="Reports about the account, not by it.")
    actions: list[AccountAction]


class AppointmentEntry(Schema):
    type: Literal["appointment"]
    id: str
    service_type: ServiceType
    price_cents: int
    start: datetime
    country: Country
    status: AppointmentStatus
    cancelled_by: Role | None
    absent_role: Role | None
    other_party: ModeratedUser


class ReportEntry(Schema):
    type: Literal["report"]
    id: str
    target_type: ReportTargetType
    is_automatic: bool
    reason_code: Violation | None
    reason: str | None
    status: ReportStatus
    created_at: datetime


class DecisionEntry(Schema):
    type: Literal["decision"]
    id: str
    kind: DecisionKind
    reason: str | None = Field(description=RENDERED_REASON)
    moderator_name: str
    created_at: datetime


class LookupEntry(Schema):
    type: Literal["lookup"]
    id: str
    method: LookupMethod
    moderator_name: str
    created_at: datetime


class HistoryPage(Schema):
    items: list[AppointmentEntry | ReportEntry | DecisionEntry | LookupEntry]
    next_cursor: str | None


class MarketFigures(Schema):
    request_count: int
    answered_count: int = Field(description="Requests that got an offer.")
    median_first_offer_seconds: int | None = Field(description="Among the answered requests.")
    booking_count: int
    active_professional_count: int = Field(description="Those who sent one of the offers.")
    unreached_count: int = Field(description="Requests that no professional's area covered.")


class TownOverview(Schema):
    name: str
    country: Country
    figures: MarketFigures


class Overview(Schema):
    """The requests of the last 30 days, without hidden ones."""

    total: MarketFigures
    towns: list[TownOverview] = Field(description="Most requests first.")
