"""Parsing of a typed query into words, a postcode and a house number."""

import re
import unicodedata
from dataclasses import dataclass

from koupe.places.dataset import Postcode, load_postcodes
from koupe.places.spelling import split_literal_words

MAX_WORD_COUNT = 12

NUMBER_LABEL = re.compile(
    r"\b(?:nr|no|nummer|huisnummer|huisnr|αρ)\b\.?(?=\s*[0-9])", re.IGNORECASE
)
_POSTCODE = re.compile(
    r"""
    (?:\b(?i:[τt]\.?\s?[κk]\.?:?|gr-|nl-)\s*|\b)
    (?: (?P<greek>[1-8]\d\d\s?\d\d)
      # In "1072 De Pijp" the two letters start the locality's name.
      | (?P<dutch>[1-9]\d{3}) (?:\s?(?!De\s|St[\s.])(?P<letters>[A-Za-z]{2}|[A-Za-z]$))?
    )\b
    """,
    re.VERBOSE,
)
_TOKEN = re.compile(
    r"""
      (?P<separator>[,;\n])
    | (?P<ordinal>\d+(?:ης|ου|ος|is|hs|th)\b | [1-4](?:e|de|ste)(?=\s[^\W\d]))
    | (?P<number>\d{1,4}(?:[^\W\d_]{1,3})? (?:[-/]\w{1,3})?
                 (?:\s(?:hs|bis|huis|[a-dα-δ](?=[\s,])))? \b)
    | (?P<contraction>[^\W\d_]{1,5}[/'][^\W\d_]{3,})
    | [^\W_]+
    """,
    re.VERBOSE | re.IGNORECASE,
)
_APOSTROPHES = str.maketrans(dict.fromkeys("’‘`´ʼ΄′", "'"))
_COUNTRY_SUFFIX = re.compile(
    r"(?<=\w)[\s,]+(?:greece|hellas|ellada|ελλ[αά]δα|griekenland|nederland|ολλανδ[ιί]α"
    r"|(?:the\s)?netherlands|nl)\W*$",
    re.IGNORECASE,
)


@dataclass(frozen=True, slots=True)
class Word:
    key: str
    """The literal key, or for a contraction the key of its start."""
    ending: str = ""
    """The end of a contraction: "dam" in A'dam, "niki" in Θεσ/νίκη."""
    is_abbreviated: bool = False
    is_last: bool = False
    """Whether the word ends the query, and so may be a prefix."""
    segment: int = 0
    """Increases at each comma, number and postcode. A name lies within one segment."""
    start: int = 0
    end: int = 0


@dataclass(frozen=True, slots=True)
class Query:
    text: str
    """The query with its postcode blanked out; the offsets of `words` refer to it."""
    words: tuple[Word, ...]
    postcode: Postcode | None
    postcode_letters: str
    house_number: str
    house_number_segment: int
    """The segment that the house number ends."""


def normalize_query(typed_text: str) -> str:
    """Unify look-alike characters, and remove invisible ones and a trailing country."""
    text = unicodedata.normalize("NFKC", typed_text.translate(_APOSTROPHES))
    text = "".join(letter for letter in text if unicodedata.category(letter) != "Cf")
    return _COUNTRY_SUFFIX.sub("", text).strip()


def parse_query(typed_text: str) -> list[Query]:
    """Return the query, and again without its postcode if that may be a house number or a year."""
    text = normalize_query(typed_text)
    query = _build_query(*_extract_postcode(text))
    is_ambiguous = query.postcode and len(query.postcode.code + query.postcode_letters) == 4
    return [query, _build_query(text, None, "")] if is_ambiguous and query.words else [query]


def _build_query(text: str, postcode: Postcode | None, postcode_letters: str) -> Query:
    tokens = list(_TOKEN.finditer(text))
    number_token = _find_house_number(tokens)

    words = []
    segment = house_number_segment = 0
    for token in tokens:
        if token is number_token:
            house_number_segment = segment
        if token is number_token or token["separator"]:
            segment += 1
        elif keys := split_literal_words(token[0]):
            words.append(_build_word(token, keys, segment))
    return Query(
        text=text,
        words=tuple(words[:MAX_WORD_COUNT]),
        postcode=postcode,
        postcode_letters=postcode_letters,
        house_number=number_token[0] if number_token else "",
        house_number_segment=house_number_segment,
    )


def _extract_postcode(text: str) -> tuple[str, Postcode | None, str]:
    """Replace the postcode with a comma. The last candidate with letters has priority."""
    matches = sorted(
        _POSTCODE.finditer(text), key=lambda match: (not match["letters"], -match.start())
    )
    for match in matches:
        postcode = load_postcodes().get("".join((match["greek"] or match["dutch"]).split()))
        letters = (match["letters"] or "").upper()
        if postcode or match["greek"] or letters:
            remaining_text = f"{text[: match.start()]},{text[match.end() :]}"
            return remaining_text, postcode, letters if len(letters) == 2 else ""
    return text, None, ""


def _find_house_number(tokens: list[re.Match[str]]) -> re.Match[str] | None:
    """Prefer a number after the first token: in "25 Μαρτίου 10" the first is part of the name."""
    return next((token for token in tokens[1:] + tokens[:1] if token["number"]), None)


def _build_word(token: re.Match[str], keys: list[str], segment: int) -> Word:
    is_contraction = token["contraction"] is not None and len(keys) == 2
    following_text = token.string[token.end() :]
    return Word(
        key=keys[0] if is_contraction else "".join(keys),
        ending=keys[1] if is_contraction else "",
        is_abbreviated=following_text.startswith((".", "/")) or token[0].isdigit(),
        is_last=not following_text,
        segment=segment,
        start=token.start(),
        end=token.end() + following_text.startswith("."),
    )
