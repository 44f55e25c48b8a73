import datetime as dt
from enum import StrEnum, auto
from typing import Literal

from pydantic import Field

from koupe.api.schemas import Id, LongText, Page, Schema
from koupe.appointments.models import AppointmentStatus
from koupe.conversations.models import LineKind, QuickReply
from koupe.enums import Country, PlaceType, Role, ServiceType
from koupe.uploads.schemas import FileLink

ConversationAction = Literal["send", "offer", "edit_offer", "accept_offer"]


class ClosedReason(StrEnum):
    OTHER_OFFER_CHOSEN = auto()
    REQUEST_CANCELLED = auto()
    REQUEST_EXPIRED = auto()
    APPOINTMENT_CANCELLED = auto()
    CONTACT_ENDED = auto()
    # A block, a suspension or a declined invitation; the response does not distinguish them.
    UNAVAILABLE = auto()


class ConversationInput(Schema):
    request_id: Id
    professional_id: Id | None = Field(
        default=None, description="For a client. Defaults to the booked professional."
    )


class MessageInput(Schema):
    """Needs `text`, `photoId` or both, or else `quickReply` alone."""

    text: LongText | None = None
    photo_id: Id | None = Field(default=None, description="An upload with `purpose=message`.")
    quick_reply: QuickReply | None = None


class ReadInput(Schema):
    sequence: int | None = Field(
        default=None, ge=0, description="The last message that was shown. Defaults to the newest."
    )


class MessageLine(Schema):
    kind: LineKind
    price_cents: int
    previous_price_cents: int | None
    start: dt.datetime


class MessageDetail(Schema):
    id: str
    sequence: int = Field(description="Counts from 1 in each conversation, without gaps.")
    sender_role: Role
    text: str | None
    photo: FileLink | None
    quick_reply: QuickReply | None
    line: MessageLine | None = Field(description="Set for a change to the offer or appointment.")
    is_hidden: bool = Field(description="A moderator has hidden the content.")
    idempotency_key: str | None = Field(description="Of the caller's own messages only.")
    created_at: dt.datetime


class ConversationOffer(Schema):
    id: str
    price_cents: int
    previous_price_cents: int | None = Field(description="Before its last price change.")
    duration_min: int
    proposed_start: dt.datetime
    place_type: PlaceType


class ConversationAppointment(Schema):
    id: str
    price_cents: int
    start: dt.datetime
    place_type: PlaceType
    status: AppointmentStatus


class ConversationDetail(Schema):
    id: str
    request_id: str
    professional_id: str
    party_name: str | None = Field(description="Null while the other party is anonymous.")
    is_client_named: bool = Field(description="Whether the professional sees the short name.")
    image: FileLink | None = Field(description="The professional's avatar or the request's photo.")
    service_type: ServiceType
    date: dt.date
    locality: str
    country: Country
    offer: ConversationOffer | None = Field(description="The pending offer.")
    appointment: ConversationAppointment | None
    last_message: MessageDetail | None
    last_written_message: MessageDetail | None = Field(description="The last that is not a line.")
    unread_count: int
    seen_sequence: int = Field(description="The last message that the other party has read.")
    seen_at: dt.datetime | None
    history_version: int = Field(description="Changes when a stored message changes.")
    closed_reason: ClosedReason | None
    remaining_message_count: int | None = Field(
        description="What a professional may still send until the client answers or books."
    )
    quick_replies: list[QuickReply]
    actions: list[ConversationAction]


class ConversationPage(Page[ConversationDetail]):
    unread_count: int = Field(description="The unread messages of all the caller's conversations.")


class MessagePage(Page[MessageDetail]):
    conversation: ConversationDetail
