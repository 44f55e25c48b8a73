"""Ranks the streets and houses that the parses of a query match."""

from collections.abc import Iterator
from dataclasses import dataclass

from rapidfuzz import fuzz

from koupe.geometry import Position, compute_distance_km
from koupe.places.register.doors import Door, find_door_by_suffix, find_doors
from koupe.places.register.keys import split_name
from koupe.places.register.parsing import HouseNumber, Parse, list_parses
from koupe.places.register.reader import Register
from koupe.places.register.streets import Street, find_streets_by_name, find_streets_by_postcode
from koupe.places.vocabulary import TYPING_ERROR_COST

NO_TOWN_COST = 0.25
UNKNOWN_SUFFIX_COST = 0.3
# Below `PREFIX_COST`: a new house on Spui must not become the one on Spuistraat.
UNKNOWN_NUMBER_COST = 0.35
# For a typed street or town that is not the postcode's, and for a postcode that is not the door's.
CONTRADICTION_COST = 0.6
OTHER_POSTCODE_COST = 0.3
MAX_COST_ABOVE_BEST = 0.6
MIN_STREET_SIMILARITY = 80
FULL_POSTCODE_LENGTH = 6
POSTCODE_DIGIT_COUNT = 4


@dataclass(frozen=True, slots=True)
class RegisterMatch:
    street: Street
    postcode: str
    """The typed or completed postcode if it is the street's, or else empty."""
    house_number: HouseNumber | None
    doors: list[Door]
    """Those that have the house number."""
    is_located: bool
    """Whether the query has a town or a postcode."""
    cost: float

    @property
    def is_certain(self) -> bool:
        """Whether the query has this street's postcode, or its name, town and a house number."""
        is_address = self.postcode or (self.is_located and self.house_number)
        return bool(is_address) and self.cost < CONTRADICTION_COST

    @property
    def lacks_number(self) -> bool:
        return self.house_number is not None and not self.doors


def find_register_matches(
    register: Register, text: str, *, position: Position | None, is_lenient: bool
) -> list[RegisterMatch]:
    """Return the best matches first, and among equals the nearest to `position`.

    Unless `is_lenient`, a match needs a town or a postcode, and no typing error.
    """
    parses = [
        parse
        for parse in list_parses(text, register.town_index, is_lenient=is_lenient)
        if is_lenient or parse.postcode or parse.town_costs
    ]
    matches = [match for parse in parses for match in _match_postcode(register, parse)]
    if not any(match.cost == 0 for match in matches):
        matches += _match_names(register, parses, position, allow_error=False)
    if is_lenient and all(
        match.lacks_number or match.cost > TYPING_ERROR_COST for match in matches
    ):
        matches += _match_names(register, parses, position, allow_error=True)

    matches.sort(key=lambda match: (round(match.cost, 2), _compute_rank(match, position)))
    distinct_matches: dict[object, RegisterMatch] = {}
    for match in matches:
        if match.cost <= matches[0].cost + MAX_COST_ABOVE_BEST:
            place = match.house_number.number if match.house_number else match.postcode
            distinct_matches.setdefault((match.street.id, place), match)
    return list(distinct_matches.values())


def _compute_rank(match: RegisterMatch, position: Position | None) -> float:
    if position is None:
        return -match.street.town.street_count
    return compute_distance_km(*position, *match.street.center)


def _match_postcode(register: Register, parse: Parse) -> Iterator[RegisterMatch]:
    """Match a full postcode, or complete one that lacks its last letter and any other word."""
    is_alone = not (parse.street_words or parse.house_number)
    if len(parse.postcode) < (POSTCODE_DIGIT_COUNT + 1 if is_alone else FULL_POSTCODE_LENGTH):
        return
    sections = find_streets_by_postcode(register, parse.postcode)
    doors = _find_typed_doors(register, [street for street, _ in sections], parse)
    typed_key = "".join(parse.street_words)
    for street, postcode in sections:
        # A number that is not in the street's name is the house number of another parse.
        if any(word.isdecimal() and word not in street.key for word in parse.street_words):
            continue
        cost = parse.cost
        if typed_key and fuzz.partial_ratio(typed_key, street.key) < MIN_STREET_SIMILARITY:
            cost += CONTRADICTION_COST
        if parse.town_costs and street.town not in parse.town_costs:
            cost += CONTRADICTION_COST
        own_doors = [door for door in doors.get(street.id, []) if door.postcode == postcode]
        cost += _compute_number_cost(parse.house_number, own_doors)
        yield RegisterMatch(street, postcode, parse.house_number, own_doors, True, cost)


def _match_names(
    register: Register, parses: list[Parse], position: Position | None, *, allow_error: bool
) -> list[RegisterMatch]:
    """Match the likeliest parses first, and stop at one that finds a house at the lowest cost."""
    lowest_cost = TYPING_ERROR_COST if allow_error else 0
    matches: list[RegisterMatch] = []
    for parse in sorted(parses, key=lambda parse: (not parse.house_number, not parse.town_costs)):
        matches += _match_name(register, parse, position, allow_error)
        if any(match.doors and match.cost <= lowest_cost for match in matches):
            break
    return matches


def _match_name(
    register: Register, parse: Parse, position: Position | None, allow_error: bool
) -> Iterator[RegisterMatch]:
    postcode_towns = register.town_index.find_by_postcode(parse.postcode)
    town_costs = parse.town_costs or dict.fromkeys(postcode_towns, 0)
    has_town_error = min(town_costs.values(), default=0) >= TYPING_ERROR_COST
    if not parse.street_words or (allow_error and has_town_error):
        return
    street_costs = find_streets_by_name(
        register, parse.street_words, towns=town_costs, position=position, allow_error=allow_error
    )
    doors = _find_typed_doors(register, list(street_costs), parse)
    for street, street_cost in street_costs.items():
        own_doors = doors.get(street.id, [])
        if not own_doors and _is_number_from_name(parse, street):
            continue
        cost = parse.cost + street_cost + town_costs.get(street.town, NO_TOWN_COST)
        cost += _compute_number_cost(parse.house_number, own_doors)
        has_postcode = any(door.postcode.startswith(parse.postcode) for door in own_doors)
        if parse.postcode and not has_postcode:
            cost += OTHER_POSTCODE_COST
        yield RegisterMatch(street, "", parse.house_number, own_doors, bool(town_costs), cost)


def _is_number_from_name(parse: Parse, street: Street) -> bool:
    """Whether "Plein 1944 12" was parsed as the number 1944 with a suffix, on Plein 1944."""
    if not (parse.house_number and parse.house_number.suffix):
        return False
    word = str(parse.house_number.number)
    return word in split_name(street.name) and word not in parse.street_words


def _find_typed_doors(
    register: Register, streets: list[Street], parse: Parse
) -> dict[int, list[Door]]:
    if not (streets and parse.house_number):
        return {}
    return find_doors(register, streets, parse.house_number.number)


def _compute_number_cost(house_number: HouseNumber | None, doors: list[Door]) -> float:
    if house_number is None:
        return 0
    if not doors:
        return UNKNOWN_NUMBER_COST
    if house_number.suffix and not find_door_by_suffix(doors, house_number.suffix):
        return UNKNOWN_SUFFIX_COST
    return 0
