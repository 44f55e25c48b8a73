"""Comparison keys that make the spellings of a Dutch name or house number suffix equal."""

import re
import string

from koupe.places.spelling import compute_literal_key

# Costs are on the scale of `koupe.places.vocabulary`.
PREFIX_COST = 0.4
MIN_ERROR_LENGTH = 3
MAX_ERROR_LENGTH = 50

_DIGITS_OR_LETTERS = re.compile(r"[0-9]+|[a-z]+")
_ORDINAL_ENDING = re.compile(r"(?<=[0-9])(?:ste|de)\b")
_ORDINALS = ("eerste", "tweede", "derde", "vierde", "vijfde", "zesde", "zevende", "achtste")

# The register has both forms. Other abbreviations, such as "Wethoud.", match as a prefix.
_NAME_ABBREVIATIONS = {
    "burg": "burgemeester",
    "dr": "dokter",
    "doctor": "dokter",
    "ds": "dominee",
    "gen": "generaal",
    "ir": "ingenieur",
    "jhr": "jonkheer",
    "kon": "koningin",
    "mgr": "monseigneur",
    "mr": "meester",
    "past": "pastoor",
    "prof": "professor",
    "st": "sint",
    "weth": "wethouder",
} | {word: f"{number} e" for number, word in enumerate(_ORDINALS, start=1)}

_SUFFIX_SYNONYMS = {"hs": "h", "huis": "h", "bis": "bs", "rood": "rd", "zwart": "zw", "hoog": ""}
_ROMAN_FLOORS = {"i": "1", "ii": "2", "iii": "3", "iv": "4"}
_EDIT_LETTERS = (*string.ascii_lowercase, "ij")


def split_name(text: str) -> list[str]:
    """Return the normalised words of a name: "2de St. Janslaan" is 2, e, sint, janslaan."""
    literal_key = _ORDINAL_ENDING.sub("e", compute_literal_key(text).replace("y", "ij"))
    return [
        part
        for word in _DIGITS_OR_LETTERS.findall(literal_key)
        for part in _NAME_ABBREVIATIONS.get(word, word.lstrip("0") or word).split()
    ]


def compute_name_key(text: str) -> str:
    return "".join(split_name(text))


def compute_literal_suffix_key(suffix: str) -> str:
    """Ignore case and separators: "b", " B" and "-b" are equal."""
    return " ".join(_DIGITS_OR_LETTERS.findall(suffix.lower()))


def compute_suffix_key(suffix: str) -> str:
    """Also merge the notations of one floor: "-2", "-02", " II" and " 2 hoog" are equal."""
    return "".join(
        _SUFFIX_SYNONYMS.get(part, _ROMAN_FLOORS.get(part, part.lstrip("0") or part))
        for part in _DIGITS_OR_LETTERS.findall(suffix.lower())
    )


def list_edits(word: str) -> list[str]:
    """Return each string that is one insertion, deletion, change or swap from `word`.

    An "ij" also counts as one letter, since it may have been typed as "y".
    """
    if not MIN_ERROR_LENGTH <= len(word) <= MAX_ERROR_LENGTH:
        return []
    edits: set[str] = set()
    for index in range(len(word) + 1):
        head, tail = word[:index], word[index:]
        rests = {tail, tail[1:], tail.removeprefix("ij")}
        edits.update(head + letter + rest for letter in ("", *_EDIT_LETTERS) for rest in rests)
        edits.add(head + tail[1:2] + tail[:1] + tail[2:])
    return list(edits)
