import datetime as dt
from enum import StrEnum, auto

from pydantic import Field

from koupe.api.schemas import Id, Schema
from koupe.enums import ServiceType


class BlockTargetType(StrEnum):
    REQUEST = auto()
    PROFESSIONAL = auto()
    APPOINTMENT = auto()
    CONVERSATION = auto()


class BlockInput(Schema):
    target_type: BlockTargetType
    target_id: Id


class BlockedRequest(Schema):
    service_type: ServiceType
    locality: str
    date: dt.date


class BlockedPerson(Schema):
    """Exactly one of `displayName` and `request` is set."""

    id: str = Field(description="The id of the block.")
    display_name: str | None
    request: BlockedRequest | None = Field(description="Set when the name was never shared.")
    created_at: dt.datetime
