import unicodedata
from datetime import date, datetime
from typing import Annotated

from email_validator import EmailNotValidError
from pydantic import AfterValidator, Field, field_validator
from pydantic_core import PydanticCustomError

from koupe.api.schemas import SINGLE_LINE, Schema, WallClockTime, remove_format_characters
from koupe.enums import Country, Language, Role
from koupe.mailer import parse_address

CONFUSABLE_SCRIPTS = {"LATIN", "GREEK", "CYRILLIC"}


def normalize_email(value: str) -> str:
    try:
        address = parse_address(remove_format_characters(value).strip())
    except EmailNotValidError as error:
        raise PydanticCustomError("invalid_email", "expected an email address") from error
    if any(_has_mixed_scripts(part) for part in [address.local_part, *address.domain.split(".")]):
        raise PydanticCustomError(
            "mixed_alphabets", "expected one script in each part of the address"
        )
    return address.normalized.lower()


def _has_mixed_scripts(text: str) -> bool:
    """Detect a look-alike letter from another keyboard layout, such as a Greek omicron."""
    scripts = {unicodedata.name(character, "").partition(" ")[0] for character in text}
    return len(scripts & CONFUSABLE_SCRIPTS) > 1


EmailAddress = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
DisplayName = Annotated[str, Field(min_length=1, max_length=80), SINGLE_LINE]
PhoneNumber = Annotated[str, Field(min_length=1, max_length=40)]


class NotificationSettings(Schema):
    new_requests: bool
    offers: bool
    messages: bool
    reminders: bool
    email: bool
    only_my_services: bool
    quiet_from: WallClockTime | None
    quiet_to: WallClockTime | None
    paused_until: date | None = Field(description="The day on which alerts resume.")


class NotificationSettingsUpdate(Schema):
    """Omitted fields keep their values. Null removes the quiet hours or the pause."""

    new_requests: bool | None = None
    offers: bool | None = None
    messages: bool | None = None
    reminders: bool | None = None
    email: bool | None = None
    only_my_services: bool | None = None
    quiet_from: WallClockTime | None = None
    quiet_to: WallClockTime | None = None
    paused_until: date | None = None

    @field_validator("new_requests", "offers", "messages", "reminders", "email", "only_my_services")
    @classmethod
    def reject_null(cls, value: bool | None) -> bool:
        if value is None:
            raise ValueError("expected true or false")
        return value


class Account(Schema):
    id: str
    role: Role
    email: str
    display_name: str
    phone: str | None
    country: Country
    language: Language
    created_at: datetime
    is_name_locked: bool
    notification_preferences: NotificationSettings


class AccountUpdate(Schema):
    """Omitted fields keep their values."""

    display_name: DisplayName | None = None
    phone: PhoneNumber | None = None
    language: Language | None = None
    notification_preferences: NotificationSettingsUpdate | None = None
