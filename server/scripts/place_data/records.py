"""The rows of the extract while it is being built."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from pathlib import Path
from statistics import fmean
from typing import TypeVar

from koupe.geometry import compute_distance_km
from koupe.places.spelling import compute_phonetic_key, compute_stem_key, split_literal_words

TABLE_DIRECTORY = Path(__file__).parent / "tables"


@dataclass(kw_only=True, eq=False)
class Position:
    lat: float
    lng: float

    def compute_distance_km(self, other: "Position") -> float:
        return compute_distance_km(self.lat, self.lng, other.lat, other.lng)


@dataclass(kw_only=True, eq=False)
class LocalityRecord(Position):
    id: str
    country: str
    name_en: str
    name_el: str = ""
    name_nl: str = ""
    aliases: list[str] = field(default_factory=list)
    population: int = 0
    region_id: str = ""
    parent: "LocalityRecord | None" = None
    is_pin_anchor: bool = True

    def list_names(self) -> list[str]:
        return [name for name in (self.name_en, self.name_el, self.name_nl, *self.aliases) if name]


@dataclass(kw_only=True, eq=False)
class PostcodeRecord(Position):
    code: str
    locality: LocalityRecord
    is_urban: bool


PositionT = TypeVar("PositionT", bound=Position)


def find_nearest(origin: Position, candidates: Iterable[PositionT]) -> PositionT:
    return min(candidates, key=origin.compute_distance_km)


def compute_centre(positions: Iterable[Position]) -> Position:
    lats, lngs = zip(*((position.lat, position.lng) for position in positions), strict=True)
    return Position(lat=fmean(lats), lng=fmean(lngs))


def compute_name_key(name: str) -> str:
    return "".join(split_literal_words(name))


def compute_name_stem(name: str) -> str:
    return compute_stem_key(compute_phonetic_key(" ".join(split_literal_words(name))))
