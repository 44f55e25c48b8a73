"""Finds the doors of a house number, and the door nearest to a position."""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from rapidfuzz.distance import Prefix
from sqlalchemy import Row, func, select

from koupe.geometry import (
    KM_PER_DEGREE,
    MIN_KM_PER_LONGITUDE_DEGREE,
    Position,
    build_squared_distance,
    compute_distance_km,
)
from koupe.places.register import tables
from koupe.places.register.keys import compute_literal_suffix_key, compute_suffix_key
from koupe.places.register.reader import Register
from koupe.places.register.streets import Street, build_street
from koupe.places.register.tables import MICRODEGREES_PER_DEGREE

MAX_NEAREST_DISTANCE_KM = 0.1

_ADDRESS, _SECTION = tables.addresses.c, tables.sections.c
_SELECT_DOORS = select(tables.addresses, _SECTION.street_id, _SECTION.postcode).join_from(
    tables.sections, tables.addresses
)


@dataclass(frozen=True, slots=True)
class Door:
    number: int
    suffix: str
    postcode: str
    position: Position


def find_doors(register: Register, streets: Iterable[Street], number: int) -> dict[int, list[Door]]:
    """Return the doors that have `number`, keyed by street id and sorted by suffix."""
    rows = register.connection.execute(
        _SELECT_DOORS.where(
            _SECTION.street_id.in_([street.id for street in streets]), _ADDRESS.number == number
        ).order_by(func.length(_ADDRESS.suffix), _ADDRESS.suffix)
    )
    doors = defaultdict(list)
    for row in rows:
        doors[row.street_id].append(_build_door(row))
    return doors


def find_door_by_suffix(doors: list[Door], suffix: str) -> Door | None:
    for compute_key in (str.lower, compute_literal_suffix_key, compute_suffix_key):
        key = compute_key(suffix)
        if door := next((door for door in doors if compute_key(door.suffix) == key), None):
            return door
    return None


def list_similar_doors(doors: list[Door], suffix: str) -> list[Door]:
    """Return the doors whose suffix shares the longest prefix with `suffix`: D-1 for D-7."""
    key = compute_suffix_key(suffix)
    lengths = [Prefix.similarity(key, compute_suffix_key(door.suffix)) for door in doors]
    max_length = max(lengths)
    return [door for door, length in zip(doors, lengths, strict=True) if length == max_length]


def find_neighbor_door(register: Register, street: Street, number: int, postcode: str) -> Door:
    """Return the door with the nearest number, preferring `postcode` and the same side."""
    difference = func.abs(_ADDRESS.number - number)
    statement = (
        _SELECT_DOORS.where(_SECTION.street_id == street.id)
        .order_by(_SECTION.postcode != postcode, difference % 2, difference)
        .limit(1)
    )
    return _build_door(register.connection.execute(statement).one())


def find_nearest_door(register: Register, position: Position) -> tuple[Street, Door] | None:
    center = Position(*(degrees * MICRODEGREES_PER_DEGREE for degrees in position))
    lat_margin = MAX_NEAREST_DISTANCE_KM / KM_PER_DEGREE * MICRODEGREES_PER_DEGREE
    lng_margin = MAX_NEAREST_DISTANCE_KM / MIN_KM_PER_LONGITUDE_DEGREE * MICRODEGREES_PER_DEGREE
    bounds = tables.section_bounds.c
    nearby_section_ids = select(bounds.id).where(
        bounds.max_lat >= center.lat - lat_margin,
        bounds.min_lat <= center.lat + lat_margin,
        bounds.max_lng >= center.lng - lng_margin,
        bounds.min_lng <= center.lng + lng_margin,
    )
    distance = build_squared_distance(
        (_ADDRESS.lat / MICRODEGREES_PER_DEGREE, _ADDRESS.lng / MICRODEGREES_PER_DEGREE),
        center=position,
    )
    row = register.connection.execute(
        _SELECT_DOORS.where(_SECTION.id.in_(nearby_section_ids)).order_by(distance).limit(1)
    ).first()
    if row is None:
        return None
    door = _build_door(row)
    if compute_distance_km(*position, *door.position) > MAX_NEAREST_DISTANCE_KM:
        return None
    street_row = register.connection.execute(
        select(tables.streets).where(tables.streets.c.id == row.street_id)
    ).one()
    return build_street(register, street_row), door


def _build_door(row: Row[*tuple[Any, ...]]) -> Door:
    position = Position(row.lat / MICRODEGREES_PER_DEGREE, row.lng / MICRODEGREES_PER_DEGREE)
    return Door(row.number, row.suffix, row.postcode, position)
