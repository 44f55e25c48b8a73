from enum import StrEnum
from typing import Annotated

from pydantic import Field

from koupe.api.schemas import Schema
from koupe.enums import Country

PinExactnessInput = Annotated[
    bool | None,
    Field(
        description="Whether the pin is at the door. When null, it is unless the pin is the "
        "position of a search result for a postcode or locality."
    ),
]


class PlacePrecision(StrEnum):
    """What a result's position is the centre of. Only `address` locates a building."""

    ADDRESS = "address"
    STREET = "street"
    POSTCODE = "postcode"
    LOCALITY = "locality"


class Place(Schema):
    label: str
    detail: str = Field(description="A second line that tells results apart.")
    address_text: str = Field(description="The address to keep, with the street and number.")
    street: str | None = Field(description="Null when neither the data nor the query has one.")
    house_number: str | None
    area_text: str = Field(description="The postcode and town, which follow the house number.")
    is_area_typed: bool = Field(description="False when the query names no town or postcode.")
    lat: float
    lng: float
    country: Country
    precision: PlacePrecision


class PinLocation(Schema):
    """All fields are null for a pin outside Greece and the Netherlands."""

    country: Country | None
    locality: str | None
    nearest_address: str | None = Field(description="Within 100 m, from the Dutch register.")
