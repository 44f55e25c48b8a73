"""Dutch postcodes, and the towns and neighbourhoods that they reveal."""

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


def build_dutch_postcodes(
    rows: list[JsonObject], towns: list[LocalityRecord]
) -> list[PostcodeRecord]:
    """Return the postcodes, and append to `towns` each postal town that GeoNames lacks."""
    towns_by_name = defaultdict(list)
    for town in towns:
        for name_key in {compute_name_key(name) for name in town.list_names()}:
            towns_by_name[name_key].append(town)

    postcodes = []
    for city_rows in _group_by_city(rows):
        centre = _find_median_position(city_rows)
        namesakes = [
            town
            for town in towns_by_name[compute_name_key(city_rows[0]["city"])]
            if town.compute_distance_km(centre) < MAX_TOWN_DISTANCE_KM
        ]
        if not namesakes:
            namesakes.append(_build_postal_town(city_rows[0], centre, towns))
            towns.append(namesakes[0])
        postcodes += [_build_postcode(row, city_rows, namesakes[0]) for row in city_rows]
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


def _group_by_city(rows: list[JsonObject]) -> list[list[JsonObject]]:
    """Keep each postcode's most accurate row. Namesakes differ in the postcode's first digit."""
    best_rows = {row["postal_code"]: row for row in sorted(rows, key=lambda row: row["accuracy"])}
    groups = defaultdict(list)
    for code, row in sorted(best_rows.items()):
        groups[row["city"], code[0], row["state"]].append(row)
    return list(groups.values())


def _get_position(row: JsonObject) -> Position:
    return Position(lat=row["latitude"], lng=row["longitude"])


def _find_median_position(rows: list[JsonObject]) -> Position:
    positions = [_get_position(row) for row in rows]
    return find_nearest(compute_centre(positions), positions)


def _build_postal_town(
    row: JsonObject, centre: Position, towns: list[LocalityRecord]
) -> LocalityRecord:
    return LocalityRecord(
        id=f"NL{row['postal_code']}",
        country="NL",
        name_en=row["city"],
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
