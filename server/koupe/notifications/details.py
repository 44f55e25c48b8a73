import datetime as dt

from pydantic import BaseModel, ConfigDict

from koupe.enums import Country, ServiceType


class NotificationDetails(BaseModel):
    """What a notification's text and link are built from. It holds no name, contact or address."""

    model_config = ConfigDict(frozen=True)

    request_id: str | None = None
    appointment_id: str | None = None
    professional_id: str | None = None
    service_type: ServiceType | None = None
    country: Country | None = None
    date: dt.date | None = None
    start: dt.datetime | None = None
    price_cents: int | None = None
    stars: int | None = None
    # Selects a wording within the kind, such as an offer's close reason.
    variant: str | None = None
    moderator_note: str | None = None
