import datetime as dt
from typing import Annotated, Literal

from pydantic import Field

from koupe.api.schemas import (
    SINGLE_LINE,
    Address,
    Instant,
    Latitude,
    Longitude,
    Schema,
    WallClockTime,
)
from koupe.enums import PlaceType, ServiceType

MAX_PERIODS_PER_WEEKDAY = 4


class BusyPeriodPlace(Schema):
    address_text: Address
    lat: Latitude
    lng: Longitude


class BusyPeriodInput(Schema):
    start: Instant
    end: Instant
    label: Annotated[str, Field(max_length=80), SINGLE_LINE] | None = None
    place: BusyPeriodPlace | None = Field(default=None, description="Used for travel times.")


class BusyPeriodDetail(Schema):
    id: str
    start: dt.datetime
    end: dt.datetime
    label: str | None
    place: BusyPeriodPlace | None


class WeeklyPeriod(Schema):
    weekday: int = Field(ge=1, le=7, description="1 is Monday.")
    time_from: WallClockTime
    time_to: WallClockTime = Field(description="On the next day, unless later than `timeFrom`.")


class WorkingHours(Schema):
    periods: list[WeeklyPeriod] = Field(
        max_length=7 * MAX_PERIODS_PER_WEEKDAY,
        description="Empty without working hours. A break is the time between two periods.",
    )


class ScheduledAppointment(Schema):
    id: str
    start: dt.datetime
    end: dt.datetime
    service_type: ServiceType
    price_cents: int
    place_type: PlaceType
    locality: str
    client_name: str
    is_returning_client: bool


class OverlappingOffer(Schema):
    id: str
    start: dt.datetime
    service_type: ServiceType
    price_cents: int
    locality: str


class Overlaps(Schema):
    offers: list[OverlappingOffer] = Field(description="Pending; saving the period withdraws them.")
    appointments: list[ScheduledAppointment] = Field(description="Upcoming; they stay scheduled.")
    busy_periods: list[BusyPeriodDetail] = Field(description="By start; they stay as they are.")


class Travel(Schema):
    """The journey from the previous entry that has a position."""

    duration_min: int
    available_min: int
    is_reachable: bool


class ScheduledAppointmentEntry(ScheduledAppointment):
    kind: Literal["appointment"]
    travel: Travel | None


class BusyPeriodEntry(BusyPeriodDetail):
    kind: Literal["busy_period"]
    travel: Travel | None


class GapRequest(Schema):
    id: str
    service_type: ServiceType
    locality: str
    start: dt.datetime = Field(description="The first start in the gap, for the default duration.")


class GapEntry(Schema):
    kind: Literal["gap"]
    start: dt.datetime
    end: dt.datetime
    requests: list[GapRequest] = Field(description="The open requests that fit, travel included.")


class ScheduleDay(Schema):
    date: dt.date
    start: dt.datetime
    end: dt.datetime
    is_off: bool = Field(description="It has no working hours, or one busy period covers them.")
    appointment_count: int = Field(description="Of the appointments that start on this day.")
    total_cents: int
    entries: list[ScheduledAppointmentEntry | BusyPeriodEntry | GapEntry] = Field(
        description="By start. An entry that crosses midnight is in each of its days."
    )


class Schedule(Schema):
    days: list[ScheduleDay]
