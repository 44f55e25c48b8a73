"""Address search, and the country and locality of a pin. All functions are thread-safe."""

import gc
import json
import math
from dataclasses import dataclass
from functools import cache

import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from koupe.enums import Country, Language
from koupe.places.dataset import DATA_DIRECTORY, Locality, load_localities, load_postcodes
from koupe.places.labels import describe_matches
from koupe.places.name_index import load_search_indexes
from koupe.places.schemas import Place
from koupe.places.search import find_matches


@dataclass(frozen=True)
class _AnchorIndex:
    """Centres of localities and postcodes; point `i` of `tree` belongs to `localities[i]`."""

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


def search_places(*, query: str, country: Country, language: Language) -> list[Place]:
    """Return the best results first. Places in `country` rank above the other country's."""
    return describe_matches(matches=find_matches(text=query, country=country), language=language)


def find_country(*, lat: float, lng: float) -> Country | None:
    """Return the country whose land or territorial sea contains the pin."""
    for country, border in _load_borders().items():
        if shapely.contains_xy(border, lng, lat):
            return country
    return None


def find_locality(*, lat: float, lng: float, country: Country) -> dict[str, str]:
    """Return the name of the pin's locality in `country`, keyed by language."""
    anchors = _load_anchor_index(country)
    nearest_index = anchors.tree.nearest(shapely.Point(_project_position(lat, lng, country)))
    locality = anchors.localities[int(nearest_index)]
    return {language.value: locality.format_full_name(language) for language in Language}


def list_towns(*, country: Country) -> list[Locality]:
    return [
        locality
        for locality in load_localities().values()
        if locality.country is country and locality.parent is None
    ]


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
        for locality in load_localities().values()
        if locality.is_pin_anchor and locality.country is country
    ]
    points = shapely.points([_project_position(lat, lng, country) for lat, lng, _ in anchors])
    return _AnchorIndex(shapely.STRtree(points), [locality for _, _, locality in anchors])


def _project_position(lat: float, lng: float, country: Country) -> tuple[float, float]:
    """Return equirectangular coordinates, in which distances are comparable within `country`."""
    central_latitude = {Country.GR: 38.5, Country.NL: 52.2}[country]
    return lng * math.cos(math.radians(central_latitude)), lat
