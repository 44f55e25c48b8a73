import datetime as dt

from pydantic import BaseModel, ConfigDict

from koupe.enums import Country, DecisionReason, ServiceType


class NotificationDetails(BaseModel):
    """The inputs of a notification's text and link. No field is a name, contact or address."""

    model_config = ConfigDict(frozen=True)

    request_id: str | None = None
    appointment_id: str | None = None
    professional_id: str | None = None
    conversation_id: str | None = None
    service_type: ServiceType | None = None
    country: Country | None = None
    date: dt.date | None = None
    start: dt.datetime | None = None
    price_cents: int | None = None
    stars: int | None = None
    # Selects a wording within the kind, such as an offer's close reason.
    variant: str | None = None
    # The type of a reported item, and the start of its text for its author.
    item_type: str | None = None
    item_excerpt: str | None = None
    reason_code: DecisionReason | None = None
    moderator_note: str | None = None
