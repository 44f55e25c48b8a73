"""Address search, and the country and locality of a pin. All functions are thread-safe."""

import gc
import json
import math
from contextlib import nullcontext
from dataclasses import dataclass
from functools import cache
from operator import attrgetter
from pathlib import Path

import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from koupe.enums import Country, Language
from koupe.geometry import Position, snap_to_grid
from koupe.places.dataset import DATA_DIRECTORY, Locality, Postcode, load_localities, load_postcodes
from koupe.places.labels import describe_matches
from koupe.places.name_index import load_search_indexes
from koupe.places.register.labels import describe_register_matches, format_nearest_address
from koupe.places.register.reader import open_register
from koupe.places.register.search import RegisterMatch, find_register_matches
from koupe.places.schemas import PinLocation, Place
from koupe.places.search import MAX_RESULT_COUNT, find_matches

MAX_RESULTS_BEFORE_REGISTER = 5


@dataclass(frozen=True)
class _AnchorIndex:
    """Cells with a locality or postcode; point `i` of `tree` belongs to `localities[i]`."""

    tree: shapely.STRtree
    localities: list[Locality]


def load_place_data() -> None:
    """Read and index the data now, so that no request waits for it."""
    # Loading allocates many objects and no garbage; collections would add a quarter to its time.
    gc.disable()
    try:
        _load_borders()
        load_search_indexes()
        for country in Country:
            _load_anchor_index(country)
    finally:
        gc.enable()


def search_places(
    *,
    query: str,
    country: Country,
    language: Language,
    register_path: Path | None = None,
    position: Position | None = None,
) -> list[Place]:
    """Return the best results first. Places in `country` rank above the other country's."""
    register_matches, register_places = _search_register(register_path, query, country, position)
    if register_matches and register_matches[0].is_certain:
        return register_places[:MAX_RESULT_COUNT]

    matches = find_matches(text=query, country=country)
    places = describe_matches(matches=matches, language=language)
    if not register_matches:
        return places
    # "Utrecht" is the city before it is the start of Utrechtseweg.
    cheaper_count = sum(
        match.cost <= register_matches[0].cost and not match.typed_address for match in matches
    )
    leading_count = min(cheaper_count, MAX_RESULTS_BEFORE_REGISTER)
    return [*places[:leading_count], *register_places, *places[leading_count:]][:MAX_RESULT_COUNT]


def describe_pin(*, position: Position, language: Language, register_path: Path) -> PinLocation:
    country = find_country(lat=position.lat, lng=position.lng)
    if country is None:
        return PinLocation(country=None, locality=None, nearest_address=None)
    with open_register(register_path) as register:
        nearest_address = format_nearest_address(register, position) if register else None
    names = find_locality(lat=position.lat, lng=position.lng, country=country)
    return PinLocation(country=country, locality=names[language], nearest_address=nearest_address)


def resolve_pin_exactness(position: Position | None, stored_value: bool | None) -> bool | None:
    """Without `stored_value`, a pin is exact unless it is still where search put it."""
    if position is None:
        return None
    return position not in _load_area_centers() if stored_value is None else stored_value


def find_country(*, lat: float, lng: float) -> Country | None:
    """Return the country whose land or territorial sea contains the pin."""
    for country, border in _load_borders().items():
        if shapely.contains_xy(border, lng, lat):
            return country
    return None


def find_locality(*, lat: float, lng: float, country: Country) -> dict[str, str]:
    """Return the name of the locality in `country` of the pin's grid cell, keyed by language.

    In a cell that spans two localities, the exact pin's locality would leak its position.
    """
    cell = snap_to_grid(Position(lat, lng))
    anchors = _load_anchor_index(country)
    nearest_index = anchors.tree.nearest(shapely.Point(_project_position(*cell, country)))
    locality = anchors.localities[int(nearest_index)]
    return {language.value: locality.format_full_name(language) for language in Language}


def list_towns(*, country: Country) -> list[Locality]:
    return [
        locality
        for locality in load_localities().values()
        if locality.country is country and locality.parent is None
    ]


def _search_register(
    path: Path | None, query: str, country: Country, position: Position | None
) -> tuple[list[RegisterMatch], list[Place]]:
    with open_register(path) if path else nullcontext() as register:
        if register is None:
            return [], []
        # In Greece, only a complete Dutch address may displace the bundled results.
        is_dutch = country is Country.NL
        matches = find_register_matches(register, query, position=position, is_lenient=is_dutch)
        matches = [match for match in matches if is_dutch or match.is_certain]
        return matches, describe_register_matches(register, matches)


@cache
def _load_area_centers() -> frozenset[Position]:
    areas: list[Locality | Postcode] = [*load_localities().values(), *load_postcodes().values()]
    return frozenset(Position(area.lat, area.lng) for area in areas)


@cache
def _load_borders() -> dict[Country, BaseGeometry]:
    collection = json.loads((DATA_DIRECTORY / "borders.geojson").read_text(encoding="utf-8"))
    return {
        Country(feature["properties"]["country"]): shape(feature["geometry"])
        for feature in collection["features"]
    }


@cache
def _load_anchor_index(country: Country) -> _AnchorIndex:
    # Postcodes are anchors too, since a town's edge is often nearer to a village's centre.
    anchors = [
        (postcode.lat, postcode.lng, postcode.locality)
        for postcode in load_postcodes().values()
        if postcode.is_urban and postcode.locality.country is country
    ] + [
        (locality.lat, locality.lng, locality)
        for locality in sorted(load_localities().values(), key=attrgetter("population"))
        if locality.is_pin_anchor and locality.country is country
    ]
    # The last anchor in a cell names it, so a search result and its pin have the same name.
    cells = {snap_to_grid(Position(lat, lng)): locality for lat, lng, locality in anchors}
    points = shapely.points([_project_position(*cell, country) for cell in cells])
    return _AnchorIndex(shapely.STRtree(points), list(cells.values()))


def _project_position(lat: float, lng: float, country: Country) -> tuple[float, float]:
    """Return equirectangular coordinates, in which distances are comparable within `country`."""
    central_latitude = {Country.GR: 38.5, Country.NL: 52.2}[country]
    return lng * math.cos(math.radians(central_latitude)), lat
