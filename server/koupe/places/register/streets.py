"""Finds streets by name in the full-text index, and by postcode."""

import json
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Row, case, func, select

from koupe.geometry import Position, build_squared_distance
from koupe.places.name_index import PARTICLES
from koupe.places.register import tables
from koupe.places.register.keys import PREFIX_COST, list_edits
from koupe.places.register.reader import Register
from koupe.places.register.towns import Town
from koupe.places.vocabulary import TYPING_ERROR_COST

OTHER_WORDS_COST = 0.5
MIN_KEY_LENGTH = 3
MAX_INITIALS_LENGTH = 2
MAX_STREET_COUNT = 40

_IGNORED_WORDS = PARTICLES | {"vd"}
_COLUMNS = tables.streets.c


@dataclass(frozen=True, slots=True)
class Street:
    id: int
    name: str
    key: str
    town: Town
    center: Position


def find_streets_by_name(
    register: Register,
    words: tuple[str, ...],
    *,
    towns: Collection[Town],
    position: Position | None,
    allow_error: bool,
) -> dict[Street, float]:
    """Return the cheapest streets in `towns`, or anywhere if it is empty, with their costs.

    Among equals, those nearest to `position` are chosen, or else those in the largest towns.
    """
    key = "".join(words)
    if key in _IGNORED_WORDS or (len(key) < MIN_KEY_LENGTH and not towns):
        return {}
    required_words = _list_required_words(words)
    corrections = {
        word: _find_corrections(register, word) if allow_error else []
        for word in {key, *required_words}
    }
    expression = _build_match_expression(key, required_words, corrections)
    if towns:
        expression += f" AND town_id: {_join_alternatives(str(town.id) for town in towns)}"
    cost = _build_name_cost(key, corrections[key], allow_error).label("cost")
    statement = (
        select(tables.streets, cost)
        .join_from(tables.street_index, tables.streets, tables.street_index.c.rowid == _COLUMNS.id)
        .where(tables.street_index.c.street_index.match(expression))
        .limit(MAX_STREET_COUNT)
    )
    if position:
        distance = build_squared_distance((_COLUMNS.lat, _COLUMNS.lng), center=position)
        statement = statement.order_by(cost, distance)
    else:
        statement = statement.join(tables.towns, tables.towns.c.id == _COLUMNS.town_id).order_by(
            cost, tables.towns.c.street_count.desc()
        )
    return {build_street(register, row): row.cost for row in register.connection.execute(statement)}


def find_streets_by_postcode(register: Register, prefix: str) -> list[tuple[Street, str]]:
    """Return each street with a postcode that starts with `prefix`, and that postcode."""
    postcode = tables.sections.c.postcode
    rows = register.connection.execute(
        select(tables.streets, postcode)
        .join_from(tables.sections, tables.streets)
        .where(postcode.between(prefix, f"{prefix}Z"))
        .order_by(postcode)
        .limit(MAX_STREET_COUNT)
    )
    return [(build_street(register, row), row.postcode) for row in rows]


def build_street(register: Register, row: Row[*tuple[Any, ...]]) -> Street:
    town = register.town_index.towns[row.town_id]
    return Street(row.id, row.name, row.key, town, Position(row.lat, row.lng))


def _list_required_words(words: tuple[str, ...]) -> list[str]:
    """Omit initials and particles, which the register may spell out or lack."""
    return [
        word
        for word in words
        if word.isdecimal() or (len(word) > MAX_INITIALS_LENGTH and word not in _IGNORED_WORDS)
    ]


def _build_match_expression(key: str, words: list[str], corrections: dict[str, list[str]]) -> str:
    """Match the whole key or all `words`, each as a prefix or by one of its `corrections`.

    Keys and words hold only a-z and 0-9, which FTS5 never reads as syntax.
    """

    def build_term(word: str) -> str:
        return word if word.isdecimal() else _join_alternatives([f"{word}*", *corrections[word]])

    alternatives = [build_term(key)]
    if words and words != [key]:
        alternatives.append(f"({' AND '.join(map(build_term, words))})")
    return f"words: {_join_alternatives(alternatives)}"


def _join_alternatives(expressions: Iterable[str]) -> str:
    return f"({' OR '.join(expressions)})"


def _find_corrections(register: Register, word: str) -> list[str]:
    edits = func.json_each(json.dumps(list_edits(word))).table_valued("value")
    statement = select(tables.terms.c.term).join(edits, edits.c.value == tables.terms.c.term)
    return list(register.connection.scalars(statement))


def _build_name_cost(
    key: str, corrected_keys: list[str], allow_error: bool
) -> ColumnElement[float]:
    return case(
        (_COLUMNS.key == key, 0),
        (_COLUMNS.key.between(key, f"{key}~"), PREFIX_COST),
        (_COLUMNS.key.in_(corrected_keys), TYPING_ERROR_COST),
        else_=OTHER_WORDS_COST + (TYPING_ERROR_COST if allow_error else 0),
    )
