from typing import Annotated

from fastapi import APIRouter, Query

from koupe.api.schemas import Latitude, Longitude, Page
from koupe.auth.dependencies import AnyCaller
from koupe.enums import Country, Language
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
) -> Page[Place]:
    """Find places by name, postcode or address. Those in `country` rank first."""
    places = await caller.run_read_transaction(
        lambda _transaction, user: service.search_places(
            query=query, country=country, language=language or user.language
        )
    )
    return Page(items=places, next_cursor=None)


@router.get("/places/reverse")
async def get_pin_location(caller: AnyCaller, lat: Latitude, lng: Longitude) -> PinLocation:
    """Return the country and the locality of a pin, in the caller's language."""
    language = await caller.run_read_transaction(lambda _transaction, user: user.language)
    country = service.find_country(lat=lat, lng=lng)
    if country is None:
        return PinLocation(country=None, locality=None)
    locality_names = service.find_locality(lat=lat, lng=lng, country=country)
    return PinLocation(country=country, locality=locality_names[language])
