"""Lists the localities and regions that a prefix or suffix of the query may name."""

import heapq
import math
from collections.abc import Iterator
from dataclasses import dataclass

from koupe.enums import Country
from koupe.geometry import compute_distance_km
from koupe.places.dataset import Locality, Postcode, Region
from koupe.places.name_index import load_search_indexes
from koupe.places.query import Word

OTHER_COUNTRY_COST = 0.8
COST_PER_POPULATION_DECADE = 0.2
MIN_RANKED_POPULATION = 200
REGION_COST = 0.3
NEARBY_CITY_COST = 0.3
GENERIC_WORD_COST = 0.45
MIN_REGION_NAME_LENGTH = 4
MAX_NAME_WORD_COUNT = 5
MAX_AREAS_PER_RUN = 24

# Generic words that accompany a town's name: "Corfu Town", "Δήμος Χανίων", "Tilburg centrum".
_GENERIC_KEYS = frozenset(
    {"center", "centre", "city", "town", "chora", "dimos", "kentro", "nomos", "nomou", "poli"}
    | {"binnenstad", "centrum", "gemeente", "noord", "oost", "provincie", "stad", "west", "zuid"}
)

Area = Locality | Region
Run = tuple[int, int]
"""The start and end index of consecutive words."""
RunMatches = dict[Run, dict[Area, float]]


@dataclass(frozen=True, slots=True)
class AreaCandidate:
    area: Area
    run: Run
    """The words that name the area and its parents: "Νέα Ιωνία Βόλου"."""
    spelling_cost: float
    cost: float
    """`spelling_cost` plus the area's population and country costs."""


def list_area_candidates(words: tuple[Word, ...], country: Country) -> list[AreaCandidate]:
    """Return the candidates by ascending cost. The words outside a `run` are consecutive."""
    matches = _match_runs(words, country)
    candidates = [
        AreaCandidate(
            area=area,
            run=(start, end),
            spelling_cost=name_cost + qualifier_cost,
            cost=name_cost + qualifier_cost + compute_area_cost(area, country),
        )
        for name_run, costs in matches.items()
        for area, name_cost in costs.items()
        if isinstance(area, Locality) or _count_letters(words, name_run) >= MIN_REGION_NAME_LENGTH
        for (start, end), qualifier_cost in _extend_run(area, name_run, words, matches)
        if start == 0 or end == len(words)
    ]
    return sorted(candidates, key=lambda candidate: candidate.cost)


def compute_area_cost(area: Area, country: Country) -> float:
    """Rank the larger locality first, and `country` before the other."""
    if isinstance(area, Region):
        return REGION_COST
    decades = math.log10(max(area.population, MIN_RANKED_POPULATION))
    country_cost = 0 if area.country is country else OTHER_COUNTRY_COST
    return country_cost - COST_PER_POPULATION_DECADE * decades


def compute_containment_cost(area: Area, place: Locality | Postcode) -> float | None:
    """Return 0 if `area` contains `place`, a cost if it is within `radius_km`, or None."""
    locality = place.locality if isinstance(place, Postcode) else place
    if isinstance(area, Region):
        return 0 if area in (locality.region, locality.region.parent) else None
    if area in (locality, locality.parent):
        return 0
    # A city's name also matches its suburbs: within 18 km for Athens and 4 km for 10,000 people.
    radius_km = 1.5 if area.parent else 2 + math.sqrt(area.population) / 50
    distance_km = compute_distance_km(area.lat, area.lng, place.lat, place.lng)
    return NEARBY_CITY_COST * (1 + distance_km / radius_km) if distance_km < radius_km else None


def _match_runs(words: tuple[Word, ...], country: Country) -> RunMatches:
    indexes = load_search_indexes()
    matches = {}
    for start in range(len(words)):
        for end in range(start + 1, min(start + MAX_NAME_WORD_COUNT, len(words)) + 1):
            costs: list[tuple[Area, float]] = []
            for index in indexes.localities.values():
                costs.extend(index.match_words(words[start:end]).items())
            costs.extend(indexes.regions.match_words(words[start:end]).items())
            best_costs = heapq.nsmallest(
                MAX_AREAS_PER_RUN,
                costs,
                key=lambda match: match[1] + compute_area_cost(match[0], country),
            )
            if best_costs:
                matches[start, end] = dict(best_costs)
    return matches


def _extend_run(
    area: Area, run: Run, words: tuple[Word, ...], matches: RunMatches, depth: int = 2
) -> Iterator[tuple[Run, float]]:
    """Yield `run`, and `run` with up to `depth` adjacent qualifiers, each with their cost."""
    yield run, 0
    if depth == 0:
        return
    for (start, end), cost in _list_qualifiers(area, run, words, matches):
        longer_run = (min(start, run[0]), max(end, run[1]))
        for longest_run, further_cost in _extend_run(area, longer_run, words, matches, depth - 1):
            yield longest_run, cost + further_cost


def _list_qualifiers(
    area: Area, run: Run, words: tuple[Word, ...], matches: RunMatches
) -> Iterator[tuple[Run, float]]:
    """Yield each run adjacent to `run` that is a generic word or a parent of `area`."""
    for index in (run[0] - 1, run[1]):
        if 0 <= index < len(words) and words[index].key in _GENERIC_KEYS:
            yield (index, index + 1), GENERIC_WORD_COST
    if isinstance(area, Region):
        return
    for (start, end), name_costs in matches.items():
        if start != run[1] and end != run[0]:
            continue
        costs = [
            name_cost + containment_cost
            for qualifier, name_cost in name_costs.items()
            if isinstance(qualifier, Region) or qualifier.population > area.population
            if (containment_cost := compute_containment_cost(qualifier, area)) is not None
        ]
        if costs:
            yield (start, end), min(costs)


def _count_letters(words: tuple[Word, ...], run: Run) -> int:
    return sum(len(word.key) for word in words[run[0] : run[1]])
