"""Matching of one typed word against the words of many names.

A match has a cost, 0 for the same spelling and about 1 for a typing error. All of search adds
costs on this scale.
"""

import sys
from bisect import bisect_left
from collections.abc import Iterable

from rapidfuzz import process
from rapidfuzz.distance import OSA

from koupe.places.query import Word
from koupe.places.spelling import (
    compute_keystroke_key,
    compute_phonetic_key,
    compute_stem_key,
    list_phonetic_keys,
)

ABBREVIATION_COST = 0.15
GREEK_PHONETIC_COST = 0.2
# The phonetic key also merges different Dutch names, such as Horn and Hoorn.
DUTCH_PHONETIC_COST = 0.7
STEM_COST = 0.5
PREFIX_COST = 0.55
INNER_PREFIX_COST = 0.9
TYPING_ERROR_COST = 1.0
MIN_PHONETIC_ERROR_LENGTH = 5
MAX_ABBREVIATION_LENGTH = 2

_SAINT_WORDS = ("sint", "agios", "agia", "agiou", "agias", "agioi")
_SYNONYMS = {"st": _SAINT_WORDS, "saint": _SAINT_WORDS, "sint": ("st",), "ad": ("aan",)}


class SortedKeys:
    """A map from a key to the words that have it, with look-up by prefix."""

    def __init__(self, keys: Iterable[str], words: list[str]) -> None:
        # Reuses the word's string where the key equals it, which saves memory.
        unsorted_keys = [
            word if key == word else key for key, word in zip(keys, words, strict=True)
        ]
        order = sorted(range(len(words)), key=unsorted_keys.__getitem__)
        self._keys = [unsorted_keys[index] for index in order]
        self._words = [words[index] for index in order]
        # The first letters that can precede three others, which excludes most candidates.
        self._initials: dict[str, str] = {}
        for head in dict.fromkeys(key[:4] for key in self._keys):
            rest = sys.intern(head[1:])
            self._initials[rest] = sys.intern(self._initials.get(rest, "") + head[:1])

    def find_equal(self, key: str) -> list[str]:
        start, end = self._find_bounds(key, key + " ")
        return self._words[start:end]

    def find_by_prefix(self, prefix: str) -> list[str]:
        start, end = self._find_bounds(prefix, prefix + "~")
        return self._words[start:end]

    def find_similar(self, key: str) -> list[str]:
        """Return the words whose key is one insertion, deletion, change or swap from `key`."""
        # Comparing `key` with every key is too slow, so an error in its first letter is looked up.
        start, end = self._find_bounds(key[0], key[0] + "~")
        matches = process.extract(
            key, self._keys[start:end], scorer=OSA.distance, score_cutoff=1, limit=None
        )
        corrections = [key[1:], key[1:2] + key[0] + key[2:]]
        corrections += [
            letter + rest
            for rest in (key, key[1:])
            for letter in self._initials.get(rest[:3], "")
            if letter.isalpha()
        ]
        return [self._words[start + index] for _, _, index in matches] + [
            word for correction in corrections for word in self.find_equal(correction)
        ]

    def _find_bounds(self, first_key: str, end_key: str) -> tuple[int, int]:
        return bisect_left(self._keys, first_key), bisect_left(self._keys, end_key)


class Vocabulary:
    def __init__(self, words: list[str], *, is_greek: bool) -> None:
        literal_text = "\n".join(words)
        phonetic_text = compute_phonetic_key(literal_text)
        self._literal = SortedKeys(words, words)
        self._phonetic = SortedKeys(phonetic_text.splitlines(), words)
        self._phonetic_cost = GREEK_PHONETIC_COST if is_greek else DUTCH_PHONETIC_COST
        self._stems = self._keystrokes = SortedKeys([], [])
        if is_greek:
            self._stems = SortedKeys(compute_stem_key(phonetic_text).splitlines(), words)
            self._keystrokes = SortedKeys(compute_keystroke_key(literal_text).splitlines(), words)

    def match_word(self, word: Word, *, allow_prefix: bool, allow_error: bool) -> dict[str, float]:
        """Return the lowest cost of each vocabulary word that matches `word`."""
        phonetic_keys = list_phonetic_keys(word.key)
        if word.ending:
            matches = self._match_contraction(word, phonetic_keys)
        else:
            matches = self._match_whole_word(word, phonetic_keys)
            if allow_prefix:
                matches += self._match_prefix(word, phonetic_keys)
            if allow_error:
                matches += self._match_typing_error(word)
        costs: dict[str, float] = {}
        for cost, words in sorted(matches, key=lambda match: -match[0]):
            costs.update(dict.fromkeys(words, cost))
        return costs

    def _match_whole_word(self, word: Word, keys: set[str]) -> list[tuple[float, list[str]]]:
        return [
            (0, self._literal.find_equal(word.key)),
            *((self._phonetic_cost, self._phonetic.find_equal(key)) for key in keys),
            *((STEM_COST, self._stems.find_equal(compute_stem_key(key))) for key in keys),
            *(
                (ABBREVIATION_COST, self._literal.find_equal(synonym))
                for synonym in _SYNONYMS.get(word.key, ())
            ),
        ]

    def _match_prefix(self, word: Word, keys: set[str]) -> list[tuple[float, list[str]]]:
        if word.is_last:
            cost = PREFIX_COST
        elif word.is_abbreviated or len(word.key) <= MAX_ABBREVIATION_LENGTH:
            cost = ABBREVIATION_COST
        else:
            cost = INNER_PREFIX_COST
        return [
            (cost, self._literal.find_by_prefix(word.key)),
            *((cost + self._phonetic_cost, self._phonetic.find_by_prefix(key)) for key in keys),
        ]

    def _match_typing_error(self, word: Word) -> list[tuple[float, list[str]]]:
        matches = [
            (TYPING_ERROR_COST, self._literal.find_similar(word.key)),
            (TYPING_ERROR_COST, self._keystrokes.find_similar(compute_keystroke_key(word.key))),
        ]
        phonetic_key = compute_phonetic_key(word.key)
        if len(phonetic_key) >= MIN_PHONETIC_ERROR_LENGTH:
            cost = TYPING_ERROR_COST + self._phonetic_cost
            matches.append((cost, self._phonetic.find_similar(phonetic_key)))
        return matches

    def _match_contraction(self, word: Word, keys: set[str]) -> list[tuple[float, list[str]]]:
        candidates = [match for key in keys for match in self._phonetic.find_by_prefix(key)]
        candidates += self._literal.find_by_prefix(word.key)
        return [(ABBREVIATION_COST, [match for match in candidates if match.endswith(word.ending)])]
