"""Greek postcodes, and the regional unit of each Greek town."""

import math
import sqlite3
from collections import defaultdict
from dataclasses import dataclass, replace

from scripts.place_data.records import (
    LocalityRecord,
    Position,
    PostcodeRecord,
    compute_name_stem,
    find_nearest,
)

MAX_LISTED_TOWN_DISTANCE_KM = 25
MAX_SEAT_DISTANCE_KM = 8
MAX_URBAN_SPACING_KM = 1.8

_AREA_QUERY = """
    SELECT postcode, latitude, longitude, municipality_id,
           iif(regions.name = 'Αττικής', regions.name, regional_units.name)
    FROM locations
    JOIN municipalities ON municipalities.id = municipality_id
    JOIN regional_units ON regional_units.id = regional_unit_id
    JOIN regions ON regions.id = region_id
    ORDER BY postcode
"""


@dataclass(kw_only=True, eq=False)
class PostalArea(Position):
    code: str
    municipality_id: int
    region_id: str
    names: list[str]
    """Streets in a city; elsewhere villages, with the post office's own in capitals."""


def build_greek_postcodes(
    database: sqlite3.Connection, towns: list[LocalityRecord]
) -> list[PostcodeRecord]:
    """Return the postcodes, and set the `region_id` of each of `towns`."""
    areas = _read_areas(database)
    areas_by_town = _find_town_areas(towns, areas)
    for town, area in areas_by_town.items():
        town.region_id = area.region_id
    return [_build_postcode(area, areas, areas_by_town) for area in areas]


def _read_areas(database: sqlite3.Connection) -> list[PostalArea]:
    names = defaultdict(list)
    for code, name in database.execute("SELECT postcode, name FROM streets"):
        names[code].append(name)
    areas = [
        PostalArea(
            code=code,
            lat=lat,
            lng=lng,
            municipality_id=municipality_id,
            region_id=region_id,
            names=names.pop(code, []),
        )
        for code, lat, lng, municipality_id, region_id in database.execute(_AREA_QUERY)
    ]
    # A postcode that has streets but no position takes that of the numerically closest one.
    return areas + [
        replace(min(areas, key=lambda area: abs(int(area.code) - int(code))), code=code, names=rest)
        for code, rest in names.items()
    ]


def _find_town_areas(
    towns: list[LocalityRecord], areas: list[PostalArea]
) -> dict[LocalityRecord, PostalArea]:
    """Give each town the area that lists it as a village, or else the nearest area."""
    rural_areas_by_stem = defaultdict(list)
    for area in areas:
        if any(name.isupper() for name in area.names):
            for name in area.names:
                rural_areas_by_stem[compute_name_stem(name)].append(area)

    def find_area(town: LocalityRecord) -> PostalArea:
        nearest_area = find_nearest(town, areas)
        if town.compute_distance_km(nearest_area) < MAX_URBAN_SPACING_KM:
            return nearest_area
        listing_areas = [
            area
            for area in rural_areas_by_stem[compute_name_stem(town.name_el)]
            if town.compute_distance_km(area) < MAX_LISTED_TOWN_DISTANCE_KM
        ]
        return find_nearest(town, listing_areas or [nearest_area])

    return {town: find_area(town) for town in towns}


def _build_postcode(
    area: PostalArea, areas: list[PostalArea], areas_by_town: dict[LocalityRecord, PostalArea]
) -> PostcodeRecord:
    post_office_town = _find_post_office_town(area, list(areas_by_town))
    town = post_office_town or _find_surrounding_town(area, areas_by_town)
    position = post_office_town or area
    is_urban = post_office_town is None and any(
        0 < area.compute_distance_km(other) < MAX_URBAN_SPACING_KM for other in areas
    )
    return PostcodeRecord(
        code=area.code, lat=position.lat, lng=position.lng, locality=town, is_urban=is_urban
    )


def _find_post_office_town(area: PostalArea, towns: list[LocalityRecord]) -> LocalityRecord | None:
    stems = {compute_name_stem(name) for name in area.names if name.isupper()}
    namesakes = (
        town
        for town in towns
        if stems
        and area.compute_distance_km(town) < MAX_LISTED_TOWN_DISTANCE_KM
        and any(compute_name_stem(name) in stems for name in town.list_names())
    )
    return next(namesakes, None)


def _find_surrounding_town(
    area: PostalArea, areas_by_town: dict[LocalityRecord, PostalArea]
) -> LocalityRecord:
    """Return the town of the area's municipality whose estimated edge is nearest."""
    towns = [
        town
        for town, town_area in areas_by_town.items()
        if town_area.municipality_id == area.municipality_id
        and area.compute_distance_km(town) < MAX_SEAT_DISTANCE_KM
    ]
    return min(
        towns or areas_by_town,
        key=lambda town: area.compute_distance_km(town) - math.sqrt(town.population) / 100,
    )
