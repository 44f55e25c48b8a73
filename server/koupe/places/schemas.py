from enum import StrEnum

from pydantic import Field

from koupe.api.schemas import Schema
from koupe.enums import Country


class PlacePrecision(StrEnum):
    """The area whose centre is a result's position. No result locates a building."""

    STREET = "street"
    POSTCODE = "postcode"
    LOCALITY = "locality"


class Place(Schema):
    label: str
    detail: str = Field(description="A second line that tells results apart.")
    address_text: str = Field(description="The address to keep, with the street and number.")
    lat: float
    lng: float
    country: Country
    precision: PlacePrecision


class PinLocation(Schema):
    """Both fields are null for a pin outside Greece and the Netherlands."""

    country: Country | None
    locality: str | None
