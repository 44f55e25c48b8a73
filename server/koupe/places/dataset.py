"""Readers of the extract in `data/`, which `scripts/place_data` builds."""

import csv
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache
from pathlib import Path

from koupe.enums import Country, Language

DATA_DIRECTORY = Path(__file__).parent / "data"


@dataclass(frozen=True, slots=True, eq=False)
class NamedPlace:
    name_en: str
    name_el: str
    name_nl: str
    aliases: str
    """Other names, separated by `|`."""

    def get_name(self, language: Language) -> str:
        names = {Language.EN: self.name_en, Language.EL: self.name_el, Language.NL: self.name_nl}
        return names[language]


@dataclass(frozen=True, slots=True, eq=False)
class Region(NamedPlace):
    parent: "Region | None"


@dataclass(frozen=True, slots=True, eq=False)
class Locality(NamedPlace):
    """A town or village, or a neighbourhood of the town `parent`."""

    country: Country
    lat: float
    lng: float
    population: int
    region: Region
    parent: "Locality | None"
    is_pin_anchor: bool

    @property
    def town(self) -> "Locality":
        return self.parent or self

    def format_full_name(self, language: Language) -> str:
        places = [self, self.parent] if self.parent else [self]
        return ", ".join(place.get_name(language) for place in places)


@dataclass(frozen=True, slots=True, eq=False)
class Postcode:
    code: str
    """Five digits in Greece, four in the Netherlands."""
    lat: float
    lng: float
    locality: Locality
    is_urban: bool
    """Whether the area is small enough for its centre to stand for a street in it."""


@dataclass(frozen=True, slots=True, eq=False)
class Street:
    """Every Greek street of one name, or the villages of that name that have no position."""

    name: str
    postcodes: tuple[Postcode, ...]
    number_ranges: str
    """For each of `postcodes`, a range for each side of the street, if known: "1-9,2-8|11-15"."""

    def has_number(self, postcode: Postcode, house_number: int) -> bool:
        ranges = self.number_ranges.split("|")[self.postcodes.index(postcode)]
        bounds = (map(int, text.split("-")) for text in ranges.split(",") if text)
        return any(house_number in range(start, end + 1, 2) for start, end in bounds)


def read_table(path: Path) -> Iterator[dict[str, str]]:
    with path.open(encoding="utf-8", newline="") as file:
        yield from csv.DictReader(file, delimiter="\t")


@cache
def load_regions() -> dict[str, Region]:
    regions: dict[str, Region] = {}
    for row in read_table(DATA_DIRECTORY / "regions.tsv"):
        regions[row["id"]] = Region(
            name_en=row["name_en"],
            name_el=row["name_el"],
            name_nl=row["name_nl"],
            aliases=row["aliases"],
            parent=regions[row["parent_id"]] if row["parent_id"] else None,
        )
    return regions


@cache
def load_localities() -> dict[str, Locality]:
    localities: dict[str, Locality] = {}
    for row in read_table(DATA_DIRECTORY / "localities.tsv"):
        localities[row["id"]] = Locality(
            name_en=row["name_en"],
            name_el=row["name_el"] or row["name_en"],
            name_nl=row["name_nl"] or row["name_en"],
            aliases=row["aliases"],
            country=Country(row["country"]),
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            population=int(row["population"]),
            region=load_regions()[row["region_id"]],
            parent=localities[row["parent_id"]] if row["parent_id"] else None,
            is_pin_anchor=row["is_pin_anchor"] == "1",
        )
    return localities


@cache
def load_postcodes() -> dict[str, Postcode]:
    return {
        row["code"]: Postcode(
            code=row["code"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
            locality=load_localities()[row["locality_id"]],
            is_urban=row["is_urban"] == "1",
        )
        for row in read_table(DATA_DIRECTORY / "postcodes.tsv")
    }


@cache
def load_streets() -> list[Street]:
    postcodes = load_postcodes()
    return [
        Street(
            name=row["name"],
            postcodes=tuple([postcodes[code] for code in row["postcodes"].split()]),
            number_ranges=row["number_ranges"],
        )
        for row in read_table(DATA_DIRECTORY / "streets.tsv")
    ]
