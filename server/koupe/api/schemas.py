"""Base classes and field types of the JSON API."""

import re
import unicodedata
from datetime import UTC, datetime, time
from typing import Annotated, Generic, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

Item = TypeVar("Item")

# Unicode's assigned default-ignorable code points outside category Cf: variation selectors, fillers
# and the combining grapheme joiner.
INVISIBLE_MARK_PATTERN = re.compile(
    r"[\u034f\u115f\u1160\u17b4\u17b5\u180b-\u180f\u3164\ufe00-\ufe0f\uffa0\U000e0100-\U000e01ef]"
)


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


class Page(Schema, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


def normalize_text(value: object) -> object:
    """Compose accents, unify line breaks, and drop control characters and outer whitespace."""
    if not isinstance(value, str):
        return value
    text = "\n".join(unicodedata.normalize("NFC", value).splitlines())
    text = "".join(
        character
        for character in text
        if character in "\n\t" or unicodedata.category(character) not in ("Cc", "Cs")
    ).strip()
    # Zero-width characters join emoji, so they are removed only from otherwise empty text.
    return text if remove_format_characters(text).strip() else ""


def normalize_line(value: object) -> object:
    text = normalize_text(value)
    return " ".join(text.split()) if isinstance(text, str) else text


def remove_format_characters(value: str) -> str:
    """Drop the invisible characters that pasted values contain."""
    return "".join(
        character
        for character in INVISIBLE_MARK_PATTERN.sub("", value)
        if unicodedata.category(character) != "Cf"
    )


def _require_whole_minute(value: time) -> time:
    if value.tzinfo or value.second or value.microsecond:
        raise ValueError("expected a wall-clock time in the form HH:MM")
    return value


def _convert_to_utc(value: datetime) -> datetime:
    if not 2000 <= value.year < 3000:
        raise ValueError("expected a year from 2000 to 2999")
    return value.astimezone(UTC)


# Length constraints count code points after normalisation, as the app's counters do.
MULTILINE = BeforeValidator(normalize_text)
SINGLE_LINE = BeforeValidator(normalize_line)

Id = Annotated[str, Field(max_length=36)]
Address = Annotated[str, Field(min_length=1, max_length=200), SINGLE_LINE]
ShortText = Annotated[str, Field(max_length=500), MULTILINE]
LongText = Annotated[str, Field(max_length=1000), MULTILINE]
RequiredLongText = Annotated[str, Field(min_length=1, max_length=1000), MULTILINE]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
WallClockTime = Annotated[
    time,
    AfterValidator(_require_whole_minute),
    PlainSerializer(lambda value: value.isoformat("minutes"), when_used="json"),
    WithJsonSchema({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"}),
]
