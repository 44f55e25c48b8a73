"""Matching of a run of typed words against names, in any word order."""

import sys
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from functools import cache, lru_cache
from typing import Generic, TypeVar

from koupe.enums import Country
from koupe.places.dataset import (
    Locality,
    NamedPlace,
    Region,
    Street,
    load_localities,
    load_regions,
    load_streets,
)
from koupe.places.query import Word
from koupe.places.spelling import compute_literal_key, split_words
from koupe.places.vocabulary import Vocabulary

ALIAS_COST = 0.2
JOINED_WORDS_COST = 0.1
MISSING_WORD_COST = 0.6
# Queries often omit the given name in a street's name.
MISSING_STREET_WORD_COST = 0.2
MISSING_PARTICLE_COST = 0.05
MIN_ERROR_LENGTH = 4
MIN_ERROR_LENGTH_IN_PHRASE = 3
WORD_CACHE_SIZE = 32

PARTICLES = frozenset(
    {"aan", "bij", "de", "den", "der", "en", "het", "in", "op", "s", "t", "the", "van"}
    | {"leof", "tis", "ton", "tou"}
)

ItemT = TypeVar("ItemT")
PlaceT = TypeVar("PlaceT", bound=NamedPlace)


@dataclass(slots=True)
class _Name(Generic[ItemT]):
    item: ItemT
    words: tuple[str, ...]
    cost: float


class NameIndex(Generic[ItemT]):
    def __init__(
        self, names: Iterable[_Name[ItemT]], *, is_greek: bool, missing_word_cost: float
    ) -> None:
        names_by_word = defaultdict(list)
        for name in names:
            for word in name.words:
                names_by_word[word].append(name)
        self._names_by_word = {word: tuple(names) for word, names in names_by_word.items()}
        self._missing_word_cost = missing_word_cost
        # One query matches each of its words in several runs.
        vocabulary = Vocabulary(list(names_by_word), is_greek=is_greek)
        self._match_word = lru_cache(WORD_CACHE_SIZE)(vocabulary.match_word)

    def match_words(self, words: Sequence[Word]) -> dict[ItemT, float]:
        """Return the lowest cost of each item that has a name with all of `words`."""
        is_phrase = len(words) > 1
        has_only_initials = is_phrase and all(len(word.key + word.ending) == 1 for word in words)
        if has_only_initials or words[0].segment != words[-1].segment:
            return {}
        min_error_length = MIN_ERROR_LENGTH_IN_PHRASE if is_phrase else MIN_ERROR_LENGTH
        readings = [
            [
                self._match_word(
                    word,
                    allow_prefix=is_phrase or word.is_last,
                    allow_error=len(word.key) >= min_error_length,
                )
                for word in words
            ]
        ]
        if is_phrase:
            joined = replace(words[-1], key="".join(word.key for word in words))
            readings.append(
                [self._match_word(joined, allow_prefix=joined.is_last, allow_error=False)]
            )

        costs: dict[ItemT, float] = {}
        for word_costs in readings:
            for vocabulary_word in min(word_costs, key=len):
                for name in self._names_by_word[vocabulary_word]:
                    cost = self._compute_cost(name, word_costs)
                    if cost is not None:
                        costs[name.item] = min(cost, costs.get(name.item, cost))
        return costs

    def _compute_cost(self, name: _Name[ItemT], word_costs: list[dict[str, float]]) -> float | None:
        """Pair each typed word with a different word of `name`, or return None."""
        cost = name.cost
        remaining_words = list(name.words)
        for costs in word_costs:
            candidates = [word for word in remaining_words if word in costs]
            if not candidates:
                return None
            best_word = min(candidates, key=costs.__getitem__)
            remaining_words.remove(best_word)
            cost += costs[best_word]
        for word in remaining_words:
            cost += MISSING_PARTICLE_COST if word in PARTICLES else self._missing_word_cost
        return cost


@dataclass(frozen=True)
class SearchIndexes:
    localities: dict[Country, NameIndex[Locality]]
    regions: NameIndex[Region]
    streets: NameIndex[Street]


@cache
def load_search_indexes() -> SearchIndexes:
    localities = load_localities().values()
    streets = load_streets()
    street_words = _split_names(street.name for street in streets)
    street_names = [
        _Name(street, words, 0) for street, words in zip(streets, street_words, strict=True)
    ]
    return SearchIndexes(
        localities={
            country: _index_places(
                (locality for locality in localities if locality.country is country),
                is_greek=country is Country.GR,
            )
            for country in Country
        },
        regions=_index_places(load_regions().values(), is_greek=True),
        streets=NameIndex(street_names, is_greek=True, missing_word_cost=MISSING_STREET_WORD_COST),
    )


def _index_places(places: Iterable[PlaceT], *, is_greek: bool) -> NameIndex[PlaceT]:
    names = (name for place in places for name in _list_names(place))
    return NameIndex(names, is_greek=is_greek, missing_word_cost=MISSING_WORD_COST)


def _list_names(place: PlaceT) -> list[_Name[PlaceT]]:
    """A name of several words is also indexed as one word: denhaag, shertogenbosch."""
    costs = dict.fromkeys(_split_names(place.aliases.split("|")), ALIAS_COST)
    costs |= dict.fromkeys(_split_names([place.name_en, place.name_el, place.name_nl]), 0)
    joined_costs = {("".join(words),): cost + JOINED_WORDS_COST for words, cost in costs.items()}
    return [_Name(place, words, cost) for words, cost in (joined_costs | costs).items()]


def _split_names(names: Iterable[str]) -> list[tuple[str, ...]]:
    """Return the words of each name. One conversion for all is faster than one for each."""
    keys = compute_literal_key("\n".join(names)).splitlines()
    return [tuple(map(sys.intern, split_words(key))) for key in keys]
