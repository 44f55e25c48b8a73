"""Address search: every reading of a query as an area, a street and a postcode, cheapest first."""

import heapq
import re
from collections import Counter
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from koupe.enums import Country
from koupe.places.areas import (
    AreaReading,
    compute_area_cost,
    compute_containment_cost,
    list_area_readings,
)
from koupe.places.dataset import Locality, Postcode, Region, Street, load_localities, load_postcodes
from koupe.places.name_index import PARTICLES
from koupe.places.query import Query, Word, parse_query
from koupe.places.streets import find_greek_postcodes, locate_streets, match_street_names

STREET_COST = 0.5
STREET_WITHOUT_AREA_COST = 0.5
UNKNOWN_STREET_COST = 1.9
IGNORED_WORD_COST = 1.2
MISPLACED_NUMBER_COST = 1.0
AREA_FIRST_COST = 0.3
CONFIRMED_POSTCODE_COST = -1.0
CONTRADICTED_POSTCODE_COST = 1.5
# Beside an unknown street, a loosely spelled area is more likely a part of that street's name.
MAX_LEADING_AREA_SPELLING_COST = 0.45
MAX_TRAILING_AREA_SPELLING_COST = 1.25
MAX_COST_ABOVE_BEST = 1.0
MAX_READINGS_PER_STREET = 8
MAX_RESULT_COUNT = 8

_POSTCODE_PREFIX = re.compile(r"\s*(?:[τt]\.?[κk]\.?\s*)?(\d{2,3}\s?\d?)\s*", re.IGNORECASE)


@dataclass(frozen=True, slots=True)
class Match:
    locality: Locality
    cost: float
    postcode: Postcode | None = None
    postcode_letters: str = ""
    street: Street | None = None
    typed_street: str = ""
    """The street as typed, when the data does not have it."""
    house_number: str = ""


def find_matches(*, text: str, country: Country) -> list[Match]:
    """Return the best matches of `text` for a user who lives in `country`."""
    if prefix := _POSTCODE_PREFIX.fullmatch(text):
        return _complete_postcode("".join(prefix[1].split()), country)
    matches = sorted(_list_matches(parse_query(text), country), key=lambda match: match.cost)
    distinct_matches: dict[object, Match] = {}
    for match in matches:
        if match.cost <= matches[0].cost + MAX_COST_ABOVE_BEST:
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


def _list_matches(query: Query, country: Country) -> Iterator[Match]:
    match_streets = cache(match_street_names)
    reading_counts: Counter[tuple[int, int]] = Counter()
    for reading in [*list_area_readings(query.words, country), None]:
        start, end = reading.run if reading else (0, 0)
        reading_counts[start, end] += 1
        if reading_counts[start, end] > MAX_READINGS_PER_STREET:
            continue
        other_words = query.words[:start] + query.words[end:]
        street_words = _select_street_words(query, other_words)
        postcode, cost = _check_postcode(query, reading)
        cost += _compute_order_cost(query, reading, street_words)

        if street_costs := match_streets(street_words):
            street_cost = cost + IGNORED_WORD_COST * (len(other_words) > len(street_words))
            yield from _list_street_matches(
                query, reading, postcode, street_costs, street_cost, country
            )
        if not other_words or _allows_unknown_street(reading, postcode, query):
            yield from _list_area_matches(query, reading, postcode, other_words, cost, country)


def _select_street_words(query: Query, words: tuple[Word, ...]) -> tuple[Word, ...]:
    """Return the segment of `words` before the house number, or else their first segment."""
    segments = [word.segment for word in words]
    has_number = query.house_number and query.house_number_segment in segments
    segment = query.house_number_segment if has_number else min(segments, default=0)
    return tuple(word for word in words if word.segment == segment)


def _check_postcode(query: Query, reading: AreaReading | None) -> tuple[Postcode | None, float]:
    """Return the typed postcode unless it lies outside the reading's area, and the cost so far."""
    if reading is None:
        return query.postcode, CONFIRMED_POSTCODE_COST if query.postcode else 0
    if query.postcode is None:
        return None, reading.cost
    if compute_containment_cost(reading.area, query.postcode) is None:
        return None, reading.cost + CONTRADICTED_POSTCODE_COST
    return query.postcode, reading.spelling_cost + 2 * CONFIRMED_POSTCODE_COST


def _compute_order_cost(
    query: Query, reading: AreaReading | None, street_words: tuple[Word, ...]
) -> float:
    """The usual order is street, number, area. A number may also start the query's street."""
    cost = AREA_FIRST_COST if reading and reading.run[1] < len(query.words) else 0
    words_before_number = [
        word
        for word in query.words
        if query.house_number and word.segment == query.house_number_segment
    ]
    if words_before_number and words_before_number[-1] not in street_words:
        cost += MISPLACED_NUMBER_COST
    return cost


def _allows_unknown_street(
    reading: AreaReading | None, postcode: Postcode | None, query: Query
) -> bool:
    if reading is None:
        return postcode is not None
    if reading.run[1] < len(query.words):
        return reading.spelling_cost <= MAX_LEADING_AREA_SPELLING_COST
    return reading.spelling_cost <= MAX_TRAILING_AREA_SPELLING_COST


def _list_street_matches(
    query: Query,
    reading: AreaReading | None,
    postcode: Postcode | None,
    street_costs: dict[Street, float],
    cost: float,
    country: Country,
) -> Iterator[Match]:
    area = postcode or (reading.area if reading else None)
    digits = re.match(r"\d+", query.house_number)
    house_number = int(digits[0]) if digits else None
    for match in locate_streets(street_costs, find_greek_postcodes(area), house_number):
        locality = match.postcode.locality
        area_cost = (
            0 if area else STREET_WITHOUT_AREA_COST + compute_area_cost(locality.town, country)
        )
        yield Match(
            locality=locality,
            cost=cost + STREET_COST + match.cost + area_cost,
            postcode=match.postcode,
            street=match.street,
            house_number=query.house_number,
        )


def _list_area_matches(
    query: Query,
    reading: AreaReading | None,
    postcode: Postcode | None,
    other_words: tuple[Word, ...],
    cost: float,
    country: Country,
) -> Iterator[Match]:
    """Yield the postcode or the area itself, with `other_words` kept as the typed street."""
    typed_street = ""
    if any(word.key not in PARTICLES for word in other_words):
        typed_street = _format_typed_street(query, other_words)
        cost += UNKNOWN_STREET_COST
    localities = [postcode.locality] if postcode else _list_localities(reading)
    is_region = postcode is None and reading is not None and isinstance(reading.area, Region)
    for locality in localities:
        yield Match(
            locality=locality,
            cost=cost + (compute_area_cost(locality, country) + STREET_COST if is_region else 0),
            postcode=postcode,
            postcode_letters=query.postcode_letters if postcode else "",
            typed_street=typed_street,
            house_number=query.house_number,
        )


def _list_localities(reading: AreaReading | None) -> list[Locality]:
    if reading is None:
        return []
    return _list_largest_towns(reading.area) if isinstance(reading.area, Region) else [reading.area]


@cache
def _list_largest_towns(region: Region) -> list[Locality]:
    towns = (
        locality
        for locality in load_localities().values()
        if compute_containment_cost(region, locality) is not None
    )
    return heapq.nlargest(3, towns, key=lambda town: town.population)


def _format_typed_street(query: Query, words: tuple[Word, ...]) -> str:
    segments: dict[int, list[Word]] = {}
    for word in words:
        segments.setdefault(word.segment, []).append(word)
    return ", ".join(query.text[run[0].start : run[-1].end] for run in segments.values())
