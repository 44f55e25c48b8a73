"""Dutch postcodes, and the towns and neighbourhoods derived from them."""

import re
from collections import defaultdict

from scripts.place_data.records import (
    LocalityRecord,
    Position,
    PostcodeRecord,
    compute_centre,
    compute_name_key,
    find_nearest,
)
from scripts.place_data.sources import JsonObject

MAX_TOWN_DISTANCE_KM = 14
MAX_NEIGHBOURHOOD_DISTANCE_KM = 1.5
MIN_PARENT_POPULATION = 20_000
MAX_NEIGHBOUR_DISTANCE_KM = 25
# Estimates the size of a town that GeoNames lacks, for ranking only.
POPULATION_PER_FURTHER_POSTCODE = 3_000

# The source distinguishes homonyms by a province code: "Bergen (NH)", "Elst Ut".
_PROVINCE_SUFFIX = re.compile(r" \(?(?:AC|GLD|Gld|GN|Gn|L|NB|NH|Ut)\)?$")


def build_dutch_postcodes(
    rows: list[JsonObject], towns: list[LocalityRecord]
) -> list[PostcodeRecord]:
    """Return the postcodes, and append to `towns` each postal town that GeoNames lacks."""
    towns_by_name = defaultdict(list)
    for town in towns:
        for name_key in {compute_name_key(name) for name in town.list_names()}:
            towns_by_name[name_key].append(town)

    postcodes = []
    for city_rows in _group_by_city(_choose_rows(rows, towns)):
        centre = _find_median_position(city_rows)
        all_homonyms = towns_by_name[compute_name_key(city_rows[0]["city"])]
        homonyms = [
            town for town in all_homonyms if town.compute_distance_km(centre) < MAX_TOWN_DISTANCE_KM
        ]
        homonyms.sort(key=lambda town: town.name_en != city_rows[0]["city"])
        if not homonyms:
            homonyms.append(_build_postal_town(city_rows, centre, towns))
            all_homonyms.append(homonyms[0])
            towns.append(homonyms[0])
        postcodes += [_build_postcode(row, city_rows, homonyms[0]) for row in city_rows]
    return postcodes


def assign_dutch_parents(towns: list[LocalityRecord], postcodes: list[PostcodeRecord]) -> None:
    """Make a place that is no postal town a neighbourhood of the city whose postcode it lies in."""
    postal_towns = {postcode.locality for postcode in postcodes}
    for town in towns:
        if town in postal_towns:
            continue
        postcode = find_nearest(town, postcodes)
        is_inside = town.compute_distance_km(postcode) < MAX_NEIGHBOURHOOD_DISTANCE_KM
        if is_inside and postcode.locality.population > max(town.population, MIN_PARENT_POPULATION):
            town.parent = postcode.locality


def remove_misleading_aliases(towns: list[LocalityRecord]) -> None:
    """Remove an alias that is another town's name: Horn, as a foreign spelling of Hoorn.

    A part of the town's own name stays: Katwijk, for Katwijk aan Zee.
    """
    name_keys = {compute_name_key(town.name_en) for town in towns}
    for town in towns:
        town.aliases = [
            alias
            for alias in town.aliases
            if alias in town.name_en or compute_name_key(alias) not in name_keys
        ]


def _choose_rows(rows: list[JsonObject], towns: list[LocalityRecord]) -> dict[str, JsonObject]:
    """Return one row for each postcode: the most accurate, and of those the largest town's."""
    populations = {town.name_en: town.population for town in reversed(towns)}
    ranked_rows = sorted(rows, key=lambda row: (row["accuracy"], populations.get(row["city"], 0)))
    return {row["postal_code"]: row for row in ranked_rows}


def _group_by_city(best_rows: dict[str, JsonObject]) -> list[list[JsonObject]]:
    """Towns of one name differ in the first three digits of their postcodes."""
    groups = defaultdict(list)
    for code, row in sorted(best_rows.items()):
        if not _is_misfiled(row, best_rows):
            city = _PROVINCE_SUFFIX.sub("", row["city"])
            groups[city, code[:3]].append(row | {"city": city})
    return list(groups.values())


def _is_misfiled(row: JsonObject, rows_by_code: dict[str, JsonObject]) -> bool:
    """Whether the source assigns the code to a town far from all numerically close codes."""
    code = int(row["postal_code"])
    neighbours = [rows_by_code.get(str(other)) for other in range(code - 50, code + 51)]
    return all(
        other["city"] != row["city"]
        and _get_position(row).compute_distance_km(_get_position(other)) > MAX_NEIGHBOUR_DISTANCE_KM
        for other in neighbours
        if other and other is not row
    )


def _get_position(row: JsonObject) -> Position:
    return Position(lat=row["latitude"], lng=row["longitude"])


def _find_median_position(rows: list[JsonObject]) -> Position:
    positions = [_get_position(row) for row in rows]
    return find_nearest(compute_centre(positions), positions)


def _build_postal_town(
    rows: list[JsonObject], centre: Position, towns: list[LocalityRecord]
) -> LocalityRecord:
    return LocalityRecord(
        id=f"NL{rows[0]['postal_code']}",
        country="NL",
        name_en=rows[0]["city"],
        population=POPULATION_PER_FURTHER_POSTCODE * (len(rows) - 1),
        lat=centre.lat,
        lng=centre.lng,
        region_id=find_nearest(centre, towns).region_id,
    )


def _build_postcode(
    row: JsonObject, city_rows: list[JsonObject], town: LocalityRecord
) -> PostcodeRecord:
    def is_reliable(candidate: JsonObject) -> bool:
        distance_km = town.compute_distance_km(_get_position(candidate))
        return candidate["accuracy"] > 0 and distance_km < MAX_TOWN_DISTANCE_KM

    position = _get_position(row)
    if not is_reliable(row):
        adjacent_positions = [
            _get_position(other)
            for other in city_rows
            if is_reliable(other) and abs(int(other["postal_code"]) - int(row["postal_code"])) == 1
        ]
        position = compute_centre(adjacent_positions or [town])
    return PostcodeRecord(
        code=row["postal_code"],
        lat=position.lat,
        lng=position.lng,
        locality=town,
        is_urban=is_reliable(row),
    )
