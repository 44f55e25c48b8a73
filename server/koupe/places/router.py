from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.schemas import Latitude, Longitude, Page
from koupe.auth.dependencies import AnyCaller
from koupe.enums import Country, Language
from koupe.geometry import Position, to_position
from koupe.places import service
from koupe.places.schemas import PinLocation, Place

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["places"])


@router.get("/places", openapi_extra={"x-limits": {"maxQueryLength": MAX_QUERY_LENGTH}})
async def search_places(
    caller: AnyCaller,
    query: Annotated[str, Query(max_length=MAX_QUERY_LENGTH)],
    country: Country,
    language: Language | None = None,
    lat: Latitude | None = None,
    lng: Longitude | None = None,
) -> Page[Place]:
    """Find places by name, postcode or address.

    Those in `country` rank first, and Dutch streets of one name by distance from `lat` and `lng`.
    """
    places = await caller.run_read_transaction(
        lambda transaction, user: service.search_places(
            query=query,
            country=country,
            language=language or user.language,
            register_path=transaction.settings.address_register_path,
            position=to_position(lat, lng),
        )
    )
    return Page(items=places, next_cursor=None)


@router.get("/places/reverse")
async def get_pin_location(caller: AnyCaller, lat: Latitude, lng: Longitude) -> PinLocation:
    """Return a pin's country, its locality in the caller's language, and the nearest address."""
    return await caller.run_read_transaction(
        lambda transaction, user: service.describe_pin(
            position=Position(lat, lng),
            language=user.language,
            register_path=transaction.settings.address_register_path,
        )
    )
