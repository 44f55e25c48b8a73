from pydantic import Field

from koupe.api.schemas import Schema
from koupe.statistics.models import DecidingFactor


class MonthlyEarnings(Schema):
    month: str = Field(description="YYYY-MM, in the zone of the professional's country.")
    earned_cents: int = Field(description="The agreed prices of completed appointments.")
    completed_count: int


class FactorCount(Schema):
    factor: DecidingFactor
    count: int


class Statistics(Schema):
    months: list[MonthlyEarnings] = Field(description="Twelve months, ending with the current one.")
    booked_cents: int = Field(description="The agreed prices of all scheduled appointments.")
    booked_count: int
    won_offer_count: int
    decided_offer_count: int = Field(description="Accepted and declined offers.")
    hourly_rate_cents: int | None = Field(description="Over the latest completed appointments.")
    returning_client_count: int
    lost_offer_factors: list[FactorCount] = Field(
        description="What decided the bookings that went to others, most frequent first. "
        "Empty below 5 answers, and updated once for each 5 further answers."
    )


class FactorInput(Schema):
    factor: DecidingFactor


class FactorQuestion(Schema):
    is_applicable: bool = Field(description="False for a booking without competing offers.")
    factor: DecidingFactor | None


class AreaDemand(Schema):
    request_count: int = Field(
        description="Requests posted in the 30 days before today, rounded down to a multiple of 5."
    )
