"""The register's towns, which are few enough to match in memory."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

from sqlalchemy import Connection, select

from koupe.places.dataset import load_postcodes
from koupe.places.name_index import ALIAS_COST
from koupe.places.register import tables
from koupe.places.register.keys import PREFIX_COST, compute_name_key, list_edits
from koupe.places.vocabulary import TYPING_ERROR_COST, SortedKeys

MUNICIPALITY_COST = 0.3
MIN_PREFIX_LENGTH = 2
MAX_TOWN_COUNT = 30

_CONTRACTIONS = {"Amsterdam": "A'dam", "Rotterdam": "R'dam"}
# What tells homonyms apart in the register: "Bergen L", "Elst Ut", "Hengelo (Gld)".
_QUALIFIER = re.compile(r" (?:\(.*\)|[A-Z]{1,2}|Gn|Ut|ca)$")


@dataclass(frozen=True, slots=True, eq=False)
class Town:
    id: int
    name: str
    municipality: str
    province: str
    street_count: int


class TownIndex:
    def __init__(self, connection: Connection) -> None:
        self.towns = {row.id: Town(*row) for row in connection.execute(select(tables.towns))}
        self._costs: defaultdict[str, dict[Town, float]] = defaultdict(dict)
        self._postcode_towns: defaultdict[str, list[Town]] = defaultdict(list)
        for digits, town_id in connection.execute(select(tables.town_postcodes)):
            self._postcode_towns[digits].append(self.towns[town_id])
        for name, town, cost in sorted(set(self._list_names()), key=lambda item: -item[2]):
            if key := compute_name_key(name):
                self._costs[key][town] = cost
        self._keys = SortedKeys(self._costs, list(self._costs))

    def find_by_postcode(self, postcode: str) -> list[Town]:
        return self._postcode_towns.get(postcode[:4], [])

    def match_name(self, key: str, *, allow_prefix: bool, allow_error: bool) -> dict[Town, float]:
        """Return the cost of each town that `key` may name, at most `MAX_TOWN_COUNT`."""
        key_costs: dict[str, float] = {}
        if allow_error:
            key_costs |= dict.fromkeys(self._costs.keys() & list_edits(key), TYPING_ERROR_COST)
        if allow_prefix and len(key) >= MIN_PREFIX_LENGTH:
            key_costs |= dict.fromkeys(self._keys.find_by_prefix(key), PREFIX_COST)
        key_costs |= dict.fromkeys(self._keys.find_equal(key), 0)
        matches = [
            (town, key_cost + name_cost)
            for matched_key, key_cost in key_costs.items()
            for town, name_cost in self._costs[matched_key].items()
        ]
        matches.sort(key=lambda match: (match[1], -match[0].street_count, match[0].id))
        return dict(reversed(matches[:MAX_TOWN_COUNT]))

    def _list_names(self) -> Iterator[tuple[str, Town, float]]:
        for town in self.towns.values():
            short_name = _QUALIFIER.sub("", town.name)
            yield town.name, town, 0
            yield short_name, town, 0
            yield f"{short_name} {town.province}", town, 0
            yield town.municipality, town, MUNICIPALITY_COST
            if town.name in _CONTRACTIONS:
                yield _CONTRACTIONS[town.name], town, 0
        # The bundled data knows neighbourhoods and everyday names, such as Den Haag.
        for digits, towns in self._postcode_towns.items():
            if postcode := load_postcodes().get(digits):
                for locality in {postcode.locality, postcode.locality.town}:
                    names = [locality.name_nl, locality.name_en, locality.name_el]
                    for name in [*names, *locality.aliases.split("|")]:
                        yield from ((name, town, ALIAS_COST) for town in towns)
