import datetime as dt

from pydantic import Field

from koupe.api.schemas import Instant, Schema, ShortText


class ProposalInput(Schema):
    start: Instant
    message: ShortText | None = None


class RescheduleDay(Schema):
    date: dt.date
    starts: list[dt.datetime] = Field(description="When the professional is free and working.")


class RescheduleOptions(Schema):
    days: list[RescheduleDay] = Field(description="Every day that a proposal may name.")
