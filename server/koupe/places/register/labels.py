"""The results and the text of the register's matches."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import chain, islice

from koupe.enums import Country
from koupe.geometry import Position, compute_distance_km
from koupe.places.register.doors import (
    Door,
    find_door_by_suffix,
    find_doors,
    find_nearest_door,
    find_neighbor_door,
    list_similar_doors,
)
from koupe.places.register.parsing import HouseNumber
from koupe.places.register.reader import Register
from koupe.places.register.search import RegisterMatch
from koupe.places.register.streets import Street
from koupe.places.schemas import Place, PlacePrecision
from koupe.places.search import MAX_RESULT_COUNT

# The units of one number can be a building, or the chalets of a whole holiday park.
MAX_HOUSE_RADIUS_KM = 0.05
# Closer units, such as the floors of a house, cannot be told apart by a pin.
MIN_UNIT_DISTANCE_KM = 0.01


def describe_register_matches(register: Register, matches: list[RegisterMatch]) -> list[Place]:
    """Return a result for each match, with the units of the best one after it."""
    places: dict[tuple[str, str], Place] = {}
    for match in matches:
        units = _describe_units(match) if match is matches[0] and match.is_located else []
        for place in islice(chain([_describe_match(register, match)], units), MAX_RESULT_COUNT):
            place.is_area_typed = match.is_located
            places.setdefault((place.label, place.detail), place)
        if len(places) >= MAX_RESULT_COUNT:
            break
    return list(places.values())


def _describe_match(register: Register, match: RegisterMatch) -> Place:
    street, house_number = match.street, match.house_number
    if house_number is None and not match.postcode:
        return _build_place(street, "", "", street.center, PlacePrecision.STREET)
    if house_number is None or not match.doors:
        number = house_number.number if house_number else 0
        position = find_neighbor_door(register, street, number, match.postcode).position
        number_text = _format_typed_number(house_number) if house_number else ""
        return _build_place(street, number_text, match.postcode, position, PlacePrecision.STREET)
    if door := find_door_by_suffix(match.doors, house_number.suffix):
        return _describe_door(street, door)

    first_door, *other_doors = list_similar_doors(match.doors, house_number.suffix)
    is_one_house = all(
        compute_distance_km(*first_door.position, *door.position) <= MAX_HOUSE_RADIUS_KM
        for door in other_doors
    )
    return _build_place(
        street,
        _format_typed_number(house_number),
        first_door.postcode,
        first_door.position,
        PlacePrecision.ADDRESS if is_one_house else PlacePrecision.STREET,
    )


def _describe_units(match: RegisterMatch) -> Iterator[Place]:
    """Yield the doors whose suffix may complete the typed one: 123-1 and 123-H for 123."""
    suffix = match.house_number.suffix if match.house_number else ""
    if match.doors and not (suffix and find_door_by_suffix(match.doors, suffix)):
        for door in list_similar_doors(match.doors, suffix):
            yield _describe_door(match.street, door)


def format_nearest_address(register: Register, position: Position) -> str | None:
    """Return the nearest address, without a suffix that the position does not determine."""
    nearest = find_nearest_door(register, position)
    if nearest is None:
        return None
    street, door = nearest
    is_ambiguous = any(
        other != door
        and compute_distance_km(*other.position, *door.position) < MIN_UNIT_DISTANCE_KM
        for other in find_doors(register, [street], door.number)[street.id]
    )
    return _describe_door(street, replace(door, suffix="") if is_ambiguous else door).address_text


def _describe_door(street: Street, door: Door) -> Place:
    number_text = f"{door.number}{door.suffix}"
    return _build_place(street, number_text, door.postcode, door.position, PlacePrecision.ADDRESS)


def _format_typed_number(house_number: HouseNumber) -> str:
    letter = house_number.suffix.strip(" -")
    is_letter = len(letter) == 1 and letter.isalpha()
    return f"{house_number.number}{letter.upper() if is_letter else house_number.suffix}"


def _build_place(
    street: Street, number_text: str, postcode: str, position: Position, precision: PlacePrecision
) -> Place:
    street_line = f"{street.name} {number_text}".strip()
    town_line = f"{postcode[:4]} {postcode[4:]} {street.town.name}".strip()
    return Place(
        label=street_line,
        detail=town_line if postcode else f"{town_line}, {street.town.province}",
        address_text=f"{street_line}, {town_line}",
        street=street.name,
        house_number=number_text or None,
        area_text=town_line,
        is_area_typed=True,
        lat=position.lat,
        lng=position.lng,
        country=Country.NL,
        precision=precision,
    )
