from datetime import datetime
from typing import Literal

from pydantic import Field

from koupe.api.schemas import Schema
from koupe.enums import ServiceType
from koupe.professionals.schemas import ProfessionalSummary
from koupe.requests.schemas import ClientRequest


class Visit(Schema):
    request_id: str
    service_type: ServiceType
    start: datetime
    end: datetime


class ReminderInput(Schema):
    week_count: Literal[4, 6, 8]


class Reminder(Schema):
    week_count: int
    due_at: datetime


class Stylist(Schema):
    """A professional, as one client knows them."""

    professional: ProfessionalSummary
    is_favourite: bool
    last_visit: Visit | None
    reminder: Reminder | None


class StylistDetail(Stylist):
    template: ClientRequest | None = Field(
        description="The request to prefill a direct one from: that of the last visit, or else the"
        " caller's latest. If its location has been erased, it has that of the latest request."
    )
