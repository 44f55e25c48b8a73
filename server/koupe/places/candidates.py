"""Lists the candidate parses of a query into an area, a street and a postcode."""

import re
from collections import Counter
from dataclasses import dataclass

from koupe.enums import Country
from koupe.places.areas import Area, AreaCandidate, compute_containment_cost, list_area_candidates
from koupe.places.dataset import Postcode
from koupe.places.name_index import PARTICLES
from koupe.places.query import Query, Word

AREA_FIRST_COST = 0.3
IGNORED_WORDS_COST = 1.2
# Ranks a street in another town below the typed town without the street.
IGNORED_AREA_COST = 2.6
MISPLACED_NUMBER_COST = 1.0
POSTCODE_COST = -1.0
CONFIRMED_POSTCODE_COST = -2.0
CONTRADICTED_POSTCODE_COST = 1.5
MAX_CANDIDATES_PER_RUN = 8
# With the postcode and the locality appended, the address is at most 200 characters.
MAX_TYPED_ADDRESS_LENGTH = 120

# With an unknown street, an inexact area match is treated as part of the street's name,
# unless it is a large town or follows the house number.
MAX_CERTAIN_SPELLING_COST = 0.45
MAX_LARGE_TOWN_COST = -0.35
MAX_SPELLING_COST_AFTER_NUMBER = 1.25


@dataclass(frozen=True, slots=True)
class ParseCandidate:
    query: Query
    area: Area | None
    postcode: Postcode | None
    """The typed postcode, unless it lies outside `area`."""
    street_words: tuple[Word, ...]
    typed_address: str
    """The query text without the area and the postcode."""
    allows_unknown_street: bool
    cost: float


def list_candidates(query: Query, country: Country) -> list[ParseCandidate]:
    candidates = [_build_candidate(query, None)]
    area_counts: Counter[tuple[int, int]] = Counter()
    for area_candidate in list_area_candidates(query.words, country):
        area_counts[area_candidate.run] += 1
        if area_counts[area_candidate.run] <= MAX_CANDIDATES_PER_RUN:
            candidates.append(_build_candidate(query, area_candidate))
    return candidates


def _build_candidate(query: Query, area_candidate: AreaCandidate | None) -> ParseCandidate:
    start, end = area_candidate.run if area_candidate else (0, 0)
    other_words = query.words[:start] + query.words[end:]
    street_words = _select_street_words(query, other_words)
    postcode, cost = _check_postcode(query, area_candidate)
    if area_candidate and end < len(query.words):
        cost += AREA_FIRST_COST
    if len(street_words) < len(other_words):
        cost += IGNORED_WORDS_COST if area_candidate or postcode else IGNORED_AREA_COST
    if _is_number_misplaced(query, street_words):
        cost += MISPLACED_NUMBER_COST

    has_street = any(word.key not in PARTICLES for word in street_words)
    has_address = has_street or query.house_number
    return ParseCandidate(
        query=query,
        area=area_candidate.area if area_candidate else None,
        postcode=postcode,
        street_words=street_words if has_street else (),
        typed_address=_remove_words(query.text, query.words[start:end]) if has_address else "",
        allows_unknown_street=_is_area_certain(query, area_candidate),
        cost=cost,
    )


def _select_street_words(query: Query, words: tuple[Word, ...]) -> tuple[Word, ...]:
    """Return the segment of `words` before the house number, or else their first segment."""
    segments = [word.segment for word in words]
    has_number = query.house_number and query.house_number_segment in segments
    segment = query.house_number_segment if has_number else min(segments, default=0)
    return tuple(word for word in words if word.segment == segment)


def _check_postcode(query: Query, candidate: AreaCandidate | None) -> tuple[Postcode | None, float]:
    """Return the postcode if the area contains it, and the combined cost of the two."""
    if candidate is None:
        return query.postcode, POSTCODE_COST if query.postcode else 0
    if query.postcode is None:
        return None, candidate.cost
    if compute_containment_cost(candidate.area, query.postcode) is None:
        return None, candidate.cost + CONTRADICTED_POSTCODE_COST
    return query.postcode, candidate.spelling_cost + CONFIRMED_POSTCODE_COST


def _is_number_misplaced(query: Query, street_words: tuple[Word, ...]) -> bool:
    """Whether the house number follows the area: "Αγίας Παρασκευής 40" names a street."""
    words_before = [word for word in query.words if word.segment == query.house_number_segment]
    return bool(query.house_number and words_before and words_before[-1] not in street_words)


def _is_area_certain(query: Query, candidate: AreaCandidate | None) -> bool:
    if candidate is None:
        return query.postcode is not None
    if candidate.spelling_cost <= MAX_CERTAIN_SPELLING_COST:
        return True
    if candidate.run[1] < len(query.words):
        return False
    if query.house_number:
        return candidate.spelling_cost <= MAX_SPELLING_COST_AFTER_NUMBER
    return candidate.cost <= MAX_LARGE_TOWN_COST


def _remove_words(text: str, words: tuple[Word, ...]) -> str:
    for word in reversed(words):
        text = f"{text[: word.start]},{text[word.end :]}"
    parts = (" ".join(part.split()).strip("-'() ") for part in re.split(r"[,;\n]", text))
    return ", ".join(part for part in parts if re.search(r"\w", part))[:MAX_TYPED_ADDRESS_LENGTH]
