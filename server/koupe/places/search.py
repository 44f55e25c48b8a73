"""Address search: the matches of each parse candidate, in ascending order of cost."""

import heapq
import math
import re
from dataclasses import dataclass
from functools import cache
from operator import attrgetter

from koupe.enums import Country
from koupe.places.areas import compute_area_cost, compute_containment_cost
from koupe.places.candidates import ParseCandidate, list_candidates
from koupe.places.dataset import Locality, Postcode, Region, Street, load_localities, load_postcodes
from koupe.places.query import parse_query
from koupe.places.streets import (
    find_greek_postcodes,
    locate_streets,
    match_street_names,
)

STREET_COST = 0.5
STREET_WITHOUT_AREA_COST = 0.5
UNKNOWN_STREET_COST = 1.9
# Words before a house number are very likely a street, even if the town's list lacks it.
UNLISTED_STREET_COST = 0.7
MAX_COST_ABOVE_BEST = 1.0
MAX_RESULT_COUNT = 8
MAX_TOWNS_PER_REGION = 3

_POSTCODE_PREFIX = re.compile(
    r"\s*(?:[τt]\.?[κk]\.?\s*)?([0-9]{2,3}|[0-9]{3}\s?[0-9])\s*", re.IGNORECASE
)


@dataclass(frozen=True, slots=True)
class Match:
    locality: Locality
    cost: float
    postcode: Postcode | None = None
    postcode_letters: str = ""
    street: Street | None = None
    house_number: str = ""
    typed_address: str = ""
    """The street and number as typed, when the data has no such street."""
    is_area_typed: bool = True


def find_matches(*, text: str, country: Country) -> list[Match]:
    """Return the best matches of `text` for a user who lives in `country`."""
    if prefix := _POSTCODE_PREFIX.fullmatch(text):
        return _complete_postcode("".join(prefix[1].split()), country)
    candidates = [
        candidate for query in parse_query(text) for candidate in list_candidates(query, country)
    ]
    distinct_matches: dict[object, Match] = {}
    for match in _list_best_matches(candidates, country):
        place = match.locality.town if match.street else match.postcode or match.locality
        distinct_matches.setdefault((match.street, place), match)
    return list(distinct_matches.values())[:MAX_RESULT_COUNT]


def _complete_postcode(prefix: str, country: Country) -> list[Match]:
    postcodes = heapq.nsmallest(
        MAX_RESULT_COUNT,
        (postcode for code, postcode in load_postcodes().items() if code.startswith(prefix)),
        key=lambda postcode: (postcode.locality.country is not country, postcode.code),
    )
    return [Match(postcode.locality, 0, postcode) for postcode in postcodes]


def _list_best_matches(candidates: list[ParseCandidate], country: Country) -> list[Match]:
    match_streets = cache(match_street_names)
    matches: list[Match] = []
    max_cost = math.inf
    for candidate in sorted(candidates, key=lambda candidate: candidate.cost):
        # Without a locality, `cost` excludes the negative population term and is no lower bound.
        if candidate.cost > max_cost and isinstance(candidate.area, Locality):
            continue
        street_costs = (
            match_streets(candidate.street_words) if _may_lie_in_greece(candidate) else {}
        )
        street_matches = _list_street_matches(candidate, street_costs, country)
        new_matches = street_matches + _list_area_matches(candidate, street_matches, country)
        matches += new_matches
        max_cost = min([max_cost, *(match.cost + MAX_COST_ABOVE_BEST for match in new_matches)])
    best_matches = [match for match in matches if match.cost <= max_cost]
    return sorted(best_matches, key=attrgetter("cost"))


def _may_lie_in_greece(candidate: ParseCandidate) -> bool:
    place = candidate.postcode.locality if candidate.postcode else candidate.area
    return not isinstance(place, Locality) or place.country is Country.GR


def _list_street_matches(
    candidate: ParseCandidate, street_costs: dict[Street, float], country: Country
) -> list[Match]:
    if not street_costs:
        return []
    area = candidate.postcode or candidate.area
    digits = re.match(r"\d+", candidate.query.house_number)
    house_number = int(digits[0]) if digits else None
    matches = []
    for found in locate_streets(street_costs, find_greek_postcodes(area), house_number):
        locality = found.postcode.locality
        cost = candidate.cost + STREET_COST + found.cost
        if area is None or isinstance(area, Region):
            cost += compute_area_cost(locality.town, country)
        if area is None:
            cost += STREET_WITHOUT_AREA_COST
        matches.append(
            Match(
                locality=locality,
                cost=cost,
                postcode=found.postcode,
                street=found.street,
                house_number=candidate.query.house_number,
                is_area_typed=area is not None,
            )
        )
    return matches


def _list_area_matches(
    candidate: ParseCandidate, street_matches: list[Match], country: Country
) -> list[Match]:
    """Return the candidate's postcode or area itself, with any street kept as typed."""
    if candidate.street_words and not candidate.allows_unknown_street:
        return []
    cost = candidate.cost + _compute_unknown_street_cost(candidate, street_matches)
    address, number = candidate.typed_address, candidate.query.house_number
    if postcode := candidate.postcode:
        return [
            Match(
                locality=postcode.locality,
                cost=cost,
                postcode=postcode,
                postcode_letters=candidate.query.postcode_letters,
                house_number=number,
                typed_address=address,
            )
        ]
    if isinstance(candidate.area, Region):
        towns = _list_main_towns(candidate.area)
        costs = {town: cost + compute_area_cost(town, country) for town in towns}
    else:
        costs = {candidate.area: cost} if candidate.area else {}
    return [
        Match(locality, locality_cost, house_number=number, typed_address=address)
        for locality, locality_cost in costs.items()
    ]


def _compute_unknown_street_cost(candidate: ParseCandidate, street_matches: list[Match]) -> float:
    if not candidate.street_words:
        return 0
    if not (isinstance(candidate.area, Locality) and candidate.query.house_number):
        return UNKNOWN_STREET_COST
    # A suburb's street matches a query for the city, but not the reverse.
    population = candidate.area.town.population
    is_listed = any(match.locality.town.population <= population for match in street_matches)
    return UNKNOWN_STREET_COST if is_listed else UNLISTED_STREET_COST


@cache
def _list_main_towns(region: Region) -> list[Locality]:
    """Return the town that `region` is named after, or else its largest towns."""
    towns = [
        locality
        for locality in load_localities().values()
        if locality.parent is None and compute_containment_cost(region, locality) is not None
    ]
    homonyms = [town for town in towns if town.name_en == region.name_en]
    return heapq.nlargest(MAX_TOWNS_PER_REGION, homonyms or towns, key=attrgetter("population"))
