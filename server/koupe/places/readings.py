"""The ways to divide a query into an area, a street and a postcode."""

import re
from collections import Counter
from dataclasses import dataclass

from koupe.enums import Country
from koupe.places.areas import Area, AreaReading, compute_containment_cost, list_area_readings
from koupe.places.dataset import Postcode
from koupe.places.name_index import PARTICLES
from koupe.places.query import Query, Word

AREA_FIRST_COST = 0.3
IGNORED_WORDS_COST = 1.2
# A street in another town is a worse answer than the typed town without the street.
IGNORED_AREA_COST = 2.6
MISPLACED_NUMBER_COST = 1.0
POSTCODE_COST = -1.0
CONFIRMED_POSTCODE_COST = -2.0
CONTRADICTED_POSTCODE_COST = 1.5
MAX_READINGS_PER_RUN = 8
# Leaves room for the postcode and the locality in an address of 200 characters.
MAX_TYPED_ADDRESS_LENGTH = 120

# Beside an unknown street, a loosely spelled area is more likely a part of that street's name,
# unless it is a large town or follows the house number.
MAX_CERTAIN_SPELLING_COST = 0.45
MAX_LARGE_TOWN_COST = -0.35
MAX_SPELLING_COST_AFTER_NUMBER = 1.25


@dataclass(frozen=True, slots=True)
class Reading:
    query: Query
    area: Area | None
    postcode: Postcode | None
    """The typed postcode, unless it lies outside `area`."""
    street_words: tuple[Word, ...]
    typed_address: str
    """What the query holds besides the area and the postcode."""
    allows_unknown_street: bool
    cost: float


def list_readings(query: Query, country: Country) -> list[Reading]:
    readings = [_build_reading(query, None)]
    area_counts: Counter[tuple[int, int]] = Counter()
    for area_reading in list_area_readings(query.words, country):
        area_counts[area_reading.run] += 1
        if area_counts[area_reading.run] <= MAX_READINGS_PER_RUN:
            readings.append(_build_reading(query, area_reading))
    return readings


def _build_reading(query: Query, area_reading: AreaReading | None) -> Reading:
    start, end = area_reading.run if area_reading else (0, 0)
    other_words = query.words[:start] + query.words[end:]
    street_words = _select_street_words(query, other_words)
    postcode, cost = _check_postcode(query, area_reading)
    if area_reading and end < len(query.words):
        cost += AREA_FIRST_COST
    if len(street_words) < len(other_words):
        cost += IGNORED_WORDS_COST if area_reading or postcode else IGNORED_AREA_COST
    if _is_number_misplaced(query, street_words):
        cost += MISPLACED_NUMBER_COST

    has_street = any(word.key not in PARTICLES for word in street_words)
    has_address = has_street or query.house_number
    return Reading(
        query=query,
        area=area_reading.area if area_reading else None,
        postcode=postcode,
        street_words=street_words if has_street else (),
        typed_address=_remove_words(query.text, query.words[start:end]) if has_address else "",
        allows_unknown_street=_is_area_certain(query, area_reading),
        cost=cost,
    )


def _select_street_words(query: Query, words: tuple[Word, ...]) -> tuple[Word, ...]:
    """Return the segment of `words` before the house number, or else their first segment."""
    segments = [word.segment for word in words]
    has_number = query.house_number and query.house_number_segment in segments
    segment = query.house_number_segment if has_number else min(segments, default=0)
    return tuple(word for word in words if word.segment == segment)


def _check_postcode(query: Query, reading: AreaReading | None) -> tuple[Postcode | None, float]:
    """Return the postcode that agrees with the area, and the cost of the two together."""
    if reading is None:
        return query.postcode, POSTCODE_COST if query.postcode else 0
    if query.postcode is None:
        return None, reading.cost
    if compute_containment_cost(reading.area, query.postcode) is None:
        return None, reading.cost + CONTRADICTED_POSTCODE_COST
    return query.postcode, reading.spelling_cost + CONFIRMED_POSTCODE_COST


def _is_number_misplaced(query: Query, street_words: tuple[Word, ...]) -> bool:
    """Whether the house number follows the area: "Αγίας Παρασκευής 40" names a street."""
    words_before = [word for word in query.words if word.segment == query.house_number_segment]
    return bool(query.house_number and words_before and words_before[-1] not in street_words)


def _is_area_certain(query: Query, reading: AreaReading | None) -> bool:
    if reading is None:
        return query.postcode is not None
    if reading.spelling_cost <= MAX_CERTAIN_SPELLING_COST:
        return True
    if reading.run[1] < len(query.words):
        return False
    if query.house_number:
        return reading.spelling_cost <= MAX_SPELLING_COST_AFTER_NUMBER
    return reading.cost <= MAX_LARGE_TOWN_COST


def _remove_words(text: str, words: tuple[Word, ...]) -> str:
    for word in reversed(words):
        text = f"{text[: word.start]},{text[word.end :]}"
    parts = (" ".join(part.split()).strip("-'() ") for part in re.split(r"[,;\n]", text))
    return ", ".join(part for part in parts if re.search(r"\w", part))[:MAX_TYPED_ADDRESS_LENGTH]
