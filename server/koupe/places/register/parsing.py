"""Lists the parses of a query into a postcode, a town, a street and a house number."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from koupe.places.query import NUMBER_LABEL, normalize_query
from koupe.places.register.keys import compute_name_key, split_name
from koupe.places.register.towns import Town, TownIndex

UNUSUAL_ORDER_COST = 0.2
DETACHED_SUFFIX_COST = 0.2
REMARK_COST = 0.9
MAX_TOKEN_COUNT = 16
MAX_TOWN_TOKEN_COUNT = 6
MAX_NUMBER_LENGTH = 5
# The register allows one letter and an addition of four characters, as in "14 D-1".
MAX_SUFFIX_TOKEN_LENGTH = 4
MAX_SUFFIX_LENGTH = 6
MAX_REMARK_LENGTH = 40

_POSTCODE = re.compile(
    r"(?<![0-9])([1-9][0-9]{3})(?:[\s-]*([A-Z]{2}(?![^\W\d])|[A-Z]$)|(?![0-9]))", re.IGNORECASE
)
_TOKEN = re.compile(r"[0-9]+(?:ste|de)\b|[0-9]+|[^\W\d_]+")

Tokens = list[re.Match[str]]


@dataclass(frozen=True, slots=True)
class HouseNumber:
    number: int
    suffix: str
    """As typed, with its separator."""


@dataclass(frozen=True, slots=True)
class Parse:
    postcode: str
    """Four digits and up to two letters, or empty."""
    town_costs: dict[Town, float]
    """The towns that the query names, if any."""
    street_words: tuple[str, ...]
    house_number: HouseNumber | None
    cost: float


def list_parses(typed_text: str, town_index: TownIndex, *, is_lenient: bool) -> list[Parse]:
    """Unless `is_lenient`, a town is matched only by a complete name without a typing error."""
    parses = []
    for postcode, text in _split_postcode(normalize_query(typed_text), town_index):
        tokens = list(_TOKEN.finditer(NUMBER_LABEL.sub("", text)))[:MAX_TOKEN_COUNT]
        for town_costs, other_tokens, town_cost in _split_town(tokens, town_index, is_lenient):
            is_located = bool(postcode or town_costs)
            for street_tokens, house_number, cost in _split_number(other_tokens, is_located):
                words = tuple(split_name(_join_tokens(street_tokens)))
                if any(len(word) > 1 and word.isalpha() for word in words) or not words:
                    parses.append(
                        Parse(postcode, town_costs, words, house_number, town_cost + cost)
                    )
    return parses


def _split_postcode(text: str, town_index: TownIndex) -> Iterator[tuple[str, str]]:
    """Yield the last two known postcodes and none, since "Plein 1944" only looks like one."""
    matches = [match for match in _POSTCODE.finditer(text) if town_index.find_by_postcode(match[1])]
    for match in matches[-2:]:
        yield (
            (match[1] + (match[2] or "")).upper(),
            f"{text[: match.start()]} {text[match.end() :]}",
        )
    yield "", text


def _split_town(
    tokens: Tokens, town_index: TownIndex, is_lenient: bool
) -> Iterator[tuple[dict[Town, float], Tokens, float]]:
    yield {}, tokens, 0
    for count in range(1, min(len(tokens), MAX_TOWN_TOKEN_COUNT) + 1):
        last_key = compute_name_key(_join_tokens(tokens[-count:]))
        if last_key.isalpha() and (
            costs := town_index.match_name(
                last_key, allow_prefix=is_lenient, allow_error=is_lenient
            )
        ):
            yield costs, tokens[:-count], 0
        first_key = compute_name_key(_join_tokens(tokens[:count]))
        if count < len(tokens) and (
            costs := town_index.match_name(first_key, allow_prefix=False, allow_error=False)
        ):
            yield costs, tokens[count:], UNUSUAL_ORDER_COST


def _split_number(
    tokens: Tokens, allow_remark: bool
) -> Iterator[tuple[Tokens, HouseNumber | None, float]]:
    """Yield each number as the house number, and none: "Kogge 12" is a street in Lelystad."""
    yield tokens, None, 0
    for index, token in enumerate(tokens):
        if not (token[0].isdecimal() and len(token[0]) <= MAX_NUMBER_LENGTH):
            continue
        number = int(token[0])
        suffix = re.sub(r"\s+", " ", token.string[token.end() : tokens[-1].end()])
        lengths = [len(suffix_token[0]) for suffix_token in tokens[index + 1 :]]
        if max(lengths, default=0) <= MAX_SUFFIX_TOKEN_LENGTH and sum(lengths) <= MAX_SUFFIX_LENGTH:
            # In "356, 's-Gravenhage" the s is more likely the town's than the number's.
            is_detached = "," in suffix or "'" in suffix
            cost = DETACHED_SUFFIX_COST if is_detached else 0
            yield tokens[:index], HouseNumber(number, suffix), cost
            continue
        # A remark, such as "achterom", would otherwise absorb a town that is not in the register.
        if allow_remark and len(suffix) <= MAX_REMARK_LENGTH:
            yield tokens[:index], HouseNumber(number, suffix), REMARK_COST
        if index == 0:
            yield tokens[1:], HouseNumber(number, ""), UNUSUAL_ORDER_COST


def _join_tokens(tokens: Tokens) -> str:
    return " ".join(token[0] for token in tokens)
