"""Writers of the files that `koupe.places.dataset` reads."""

import csv
import json
from collections.abc import Iterable, Sequence

import shapely
from shapely.geometry import mapping, shape

from koupe.places.dataset import DATA_DIRECTORY
from scripts.place_data.records import LocalityRecord, PostcodeRecord, compute_name_key
from scripts.place_data.sources import JsonObject

COUNTRY_CODES = {"GRC": "GR", "NLD": "NL"}
# West, south, east, north. Excludes the Caribbean part of the Netherlands.
EUROPE_BOUNDS = (0, 30, 35, 60)
BORDER_TOLERANCE_DEGREES = 0.0001


def write_localities(localities: list[LocalityRecord]) -> None:
    # The reader needs a town before its neighbourhoods.
    ordered = sorted(localities, key=lambda row: (bool(row.parent), row.country, row.name_en))
    rows = [
        {
            "id": locality.id,
            "country": locality.country,
            "name_en": locality.name_en,
            "name_el": locality.name_el,
            "name_nl": locality.name_nl,
            "lat": f"{locality.lat:.4f}",
            "lng": f"{locality.lng:.4f}",
            "population": locality.population,
            "region_id": locality.region_id,
            "parent_id": locality.parent.id if locality.parent else "",
            "is_pin_anchor": int(locality.is_pin_anchor),
            "aliases": "|".join(_list_distinct_aliases(locality)),
        }
        for locality in ordered
    ]
    _write_table("localities.tsv", rows)


def write_postcodes(postcodes: list[PostcodeRecord]) -> None:
    rows = [
        {
            "code": postcode.code,
            "lat": f"{postcode.lat:.4f}",
            "lng": f"{postcode.lng:.4f}",
            "locality_id": postcode.locality.id,
            "is_urban": int(postcode.is_urban),
        }
        for postcode in sorted(postcodes, key=lambda row: (len(row.code), row.code))
    ]
    _write_table("postcodes.tsv", rows)


def write_streets(streets: dict[str, dict[str, list[str]]]) -> None:
    rows = [
        {
            "name": name,
            "postcodes": " ".join(sorted(sections)),
            "number_ranges": "|".join(",".join(sections[code]) for code in sorted(sections)),
        }
        for name, sections in sorted(streets.items())
    ]
    _write_table("streets.tsv", rows)


def write_borders(source_features: Iterable[JsonObject]) -> None:
    features = []
    for feature in source_features:
        if country := COUNTRY_CODES.get(feature["properties"]["A3"]):
            border = shapely.clip_by_rect(shape(feature["geometry"]), *EUROPE_BOUNDS)
            geometry = mapping(border.simplify(BORDER_TOLERANCE_DEGREES))
            features.append(
                {"type": "Feature", "properties": {"country": country}, "geometry": geometry}
            )
    collection = {
        "type": "FeatureCollection",
        "attribution": "© OpenStreetMap contributors, Open Database License 1.0",
        "features": features,
    }
    text = json.dumps(collection, ensure_ascii=False, separators=(",", ":"))
    (DATA_DIRECTORY / "borders.geojson").write_text(text + "\n", encoding="utf-8")


def _list_distinct_aliases(locality: LocalityRecord) -> list[str]:
    aliases_by_key = {compute_name_key(alias): alias for alias in locality.aliases}
    for name in (locality.name_en, locality.name_el, locality.name_nl):
        aliases_by_key.pop(compute_name_key(name), None)
    return sorted(aliases_by_key.values())


def _write_table(file_name: str, rows: Sequence[JsonObject]) -> None:
    with (DATA_DIRECTORY / file_name).open("w", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, list(rows[0]), delimiter="\t", lineterminator="\n")
        writer.writeheader()
        writer.writerows(rows)
