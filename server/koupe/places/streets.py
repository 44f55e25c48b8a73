"""Matching of typed words against Greek streets, and the choice of a street's postcode."""

import heapq
from collections import defaultdict
from dataclasses import dataclass
from functools import cache, lru_cache

from koupe.enums import Country
from koupe.places.areas import Area, compute_containment_cost
from koupe.places.dataset import Locality, Postcode, Street, load_postcodes
from koupe.places.name_index import load_search_indexes
from koupe.places.query import Word

MISSING_NUMBER_COST = 0.15
NOT_AN_AVENUE_COST = 0.2
# Among streets of one name, the one that crosses more postcodes ranks higher.
COST_PER_SECTION = -0.03
MAX_COUNTED_SECTIONS = 5
MIN_STREET_NAME_LENGTH = 3
MAX_STREET_COUNT = 8
MAX_AREA_REACH_DEGREES = 0.3

_AVENUE_KEYS = frozenset({"leoforos", "leoforou", "lewforos", "leof", "lewf", "l", "avenue", "ave"})
_STREET_TYPE_KEYS = _AVENUE_KEYS | {"odos", "od", "street", "str", "road", "square", "sq"}


@dataclass(frozen=True, slots=True)
class StreetMatch:
    street: Street
    postcode: Postcode
    cost: float


def match_street_names(words: tuple[Word, ...]) -> dict[Street, float]:
    name_words = [word for word in words if word.key not in _STREET_TYPE_KEYS]
    if len(name_words) > 1 and name_words[-1].key == "st":
        name_words.pop()
    if not any(len(word.key + word.ending) >= MIN_STREET_NAME_LENGTH for word in name_words):
        return {}
    costs = load_search_indexes().streets.match_words(name_words)
    if any(word.key in _AVENUE_KEYS for word in words):
        return {
            street: cost + (0 if street.name.startswith("Λεωφ.") else NOT_AN_AVENUE_COST)
            for street, cost in costs.items()
        }
    return costs


def locate_streets(
    name_costs: dict[Street, float], postcode_costs: dict[Postcode, float], house_number: int | None
) -> list[StreetMatch]:
    """Return the lowest-cost streets that cross `postcode_costs`, once for each town."""
    postcodes = postcode_costs.keys()
    streets = heapq.nsmallest(
        MAX_STREET_COUNT,
        (street for street in name_costs if not postcodes.isdisjoint(street.postcodes)),
        key=lambda street: (name_costs[street], -len(street.postcodes)),
    )
    matches = []
    for street in streets:
        postcodes_by_town: dict[Locality, list[Postcode]] = defaultdict(list)
        for postcode in street.postcodes:
            if postcode in postcode_costs:
                postcodes_by_town[postcode.locality.town].append(postcode)
        for sections in postcodes_by_town.values():
            postcode, section_cost = _choose_section(street, sections, postcode_costs, house_number)
            matches.append(StreetMatch(street, postcode, name_costs[street] + section_cost))
    return matches


@lru_cache(maxsize=64)
def find_greek_postcodes(area: Area | Postcode | None) -> dict[Postcode, float]:
    """Return the containment cost of each Greek postcode in `area`; None means all areas."""
    if isinstance(area, Postcode):
        return {area: 0}
    postcodes = _list_greek_postcodes()
    if area is None:
        return dict.fromkeys(postcodes, 0)
    if isinstance(area, Locality):
        postcodes = [
            postcode
            for postcode in postcodes
            if abs(postcode.lat - area.lat) + abs(postcode.lng - area.lng) < MAX_AREA_REACH_DEGREES
        ]
    costs = {postcode: compute_containment_cost(area, postcode) for postcode in postcodes}
    return {postcode: cost for postcode, cost in costs.items() if cost is not None}


@cache
def _list_greek_postcodes() -> list[Postcode]:
    return [code for code in load_postcodes().values() if code.locality.country is Country.GR]


def _choose_section(
    street: Street,
    sections: list[Postcode],
    postcode_costs: dict[Postcode, float],
    house_number: int | None,
) -> tuple[Postcode, float]:
    def compute_cost(postcode: Postcode) -> float:
        is_missing = house_number is not None and not street.has_number(postcode, house_number)
        return postcode_costs[postcode] + is_missing * MISSING_NUMBER_COST

    postcode = min(sections, key=compute_cost)
    length_cost = COST_PER_SECTION * min(len(sections), MAX_COUNTED_SECTIONS)
    return postcode, compute_cost(postcode) + length_cost
