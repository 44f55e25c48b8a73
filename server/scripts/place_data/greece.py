"""Greek postcodes, and the regional unit of each Greek town."""

import math
import re
import sqlite3
from collections import defaultdict
from dataclasses import dataclass, replace

from koupe.places.dataset import read_table
from scripts.place_data.records import (
    TABLE_DIRECTORY,
    LocalityRecord,
    Position,
    PostcodeRecord,
    compute_name_stem,
    find_nearest,
)

MAX_LISTED_TOWN_DISTANCE_KM = 25
MAX_SEAT_DISTANCE_KM = 8
MAX_URBAN_SPACING_KM = 1.8
MAX_METROPOLITAN_SPACING_KM = 4
MAX_RURAL_SPACING_KM = 100
MAX_PEER_POPULATION_RATIO = 6

_METROPOLITAN_CODE = re.compile(r"(1[0-7]|5[4-6])[1-9]\d\d")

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
    source_areas = _read_areas(database)
    post_offices = _find_post_offices(source_areas, towns)
    areas = [_move_area(area, post_offices.get(area.code), source_areas) for area in source_areas]
    areas_by_town = _find_town_areas(towns, areas)
    for town, area in areas_by_town.items():
        town.region_id = area.region_id
    _assign_islands(towns)
    postcodes = {
        area.code: PostcodeRecord(
            code=area.code,
            lat=area.lat,
            lng=area.lng,
            locality=post_offices.get(area.code) or _find_surrounding_town(area, areas_by_town),
            is_urban=_is_urban(area, areas),
        )
        for area in areas
    }
    _correct_towns(postcodes, towns)
    # A city that was divided into codes from xx131 on is still addressed by its former code, xx100.
    for code, postcode in postcodes.items():
        if code.endswith("100") and (successor := postcodes.get(f"{code[:2]}131")):
            postcode.locality = successor.locality
            postcode.lat, postcode.lng = successor.locality.lat, successor.locality.lng
            postcode.is_urban = False
    return list(postcodes.values())


def is_post_office_name(name: str) -> bool:
    """Capitals mark a post office, except in abbreviations and Patras' numbered streets."""
    return name.isupper() and re.fullmatch(r"[^\d.]{3,}", name) is not None


def _read_areas(database: sqlite3.Connection) -> list[PostalArea]:
    names = defaultdict(list)
    for code, name in database.execute("SELECT postcode, name FROM streets"):
        names[code].append(name)
    source_areas = [
        PostalArea(
            code=code,
            lat=lat,
            lng=lng,
            municipality_id=municipality_id,
            region_id=region_id,
            names=names[code],
        )
        for code, lat, lng, municipality_id, region_id in database.execute(_AREA_QUERY)
    ]
    areas = {area.code: area for area in source_areas if not _is_misplaced(area, source_areas)}

    def estimate_area(code: str) -> PostalArea:
        closest_code = min(areas, key=lambda other: abs(int(other) - int(code)))
        return replace(areas[closest_code], code=code, names=names[code])

    codes = sorted({*names, *(area.code for area in source_areas)})
    return [areas.get(code) or estimate_area(code) for code in codes]


def _is_misplaced(area: PostalArea, areas: list[PostalArea]) -> bool:
    """Whether the source locates `area` far from every area with the same code prefix."""
    is_metropolitan = _METROPOLITAN_CODE.fullmatch(area.code) is not None
    prefix = area.code[:3] if is_metropolitan else area.code[:2]
    max_spacing_km = MAX_METROPOLITAN_SPACING_KM if is_metropolitan else MAX_RURAL_SPACING_KM
    distances_km = [
        area.compute_distance_km(other)
        for other in areas
        if other is not area and other.code.startswith(prefix)
    ]
    return min(distances_km, default=0) > max_spacing_km


def _find_town_areas(
    towns: list[LocalityRecord], areas: list[PostalArea]
) -> dict[LocalityRecord, PostalArea]:
    """Give each town the area that lists it as a village, or else the nearest area."""
    rural_areas_by_stem = defaultdict(list)
    for area in areas:
        if any(map(is_post_office_name, area.names)):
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


def _assign_islands(towns: list[LocalityRecord]) -> None:
    """A small island's regional unit has a larger island's name, so use the island's own."""
    for row in read_table(TABLE_DIRECTORY / "islands.tsv"):
        centre = Position(lat=float(row["lat"]), lng=float(row["lng"]))
        for town in towns:
            if town.compute_distance_km(centre) < float(row["radius_km"]):
                town.region_id = row["region_id"]


def _correct_towns(postcodes: dict[str, PostcodeRecord], towns: list[LocalityRecord]) -> None:
    """Apply the table of postcodes whose position suggests a neighbouring town."""
    for row in read_table(TABLE_DIRECTORY / "postcode_towns.tsv"):
        postcode = postcodes[row["postcode"]]
        town = find_nearest(postcode, (town for town in towns if town.name_en == row["town"]))
        postcode.locality = town
        if not postcode.is_urban:
            postcode.lat, postcode.lng = town.lat, town.lng


def _is_urban(area: PostalArea, areas: list[PostalArea]) -> bool:
    return not any(map(is_post_office_name, area.names)) and any(
        0 < area.compute_distance_km(other) < MAX_URBAN_SPACING_KM for other in areas
    )


def _find_post_offices(
    areas: list[PostalArea], towns: list[LocalityRecord]
) -> dict[str, LocalityRecord]:
    """Return the town of each rural postcode's post office, where GeoNames has it."""
    towns_by_stem = defaultdict(list)
    for town in towns:
        for stem in {compute_name_stem(name) for name in town.list_names()}:
            towns_by_stem[stem].append(town)

    post_offices = {}
    for area in areas:
        homonyms = [
            town
            for name in filter(is_post_office_name, area.names)
            for town in towns_by_stem[compute_name_stem(name)]
        ]
        candidates = [
            town
            for town in homonyms
            if area.compute_distance_km(town) < MAX_LISTED_TOWN_DISTANCE_KM
        ] or [town for town in homonyms if find_nearest(town, areas).code[:2] == area.code[:2]]
        if candidates:
            post_offices[area.code] = candidates[0]
    return post_offices


def _move_area(
    area: PostalArea, post_office: LocalityRecord | None, areas: list[PostalArea]
) -> PostalArea:
    """Centre `area` on its post office. If that is distant, also correct its region."""
    if post_office is None:
        return area
    is_far = area.compute_distance_km(post_office) > MAX_LISTED_TOWN_DISTANCE_KM
    template = find_nearest(post_office, areas) if is_far else area
    return replace(
        template, code=area.code, names=area.names, lat=post_office.lat, lng=post_office.lng
    )


def _find_surrounding_town(
    area: PostalArea, areas_by_town: dict[LocalityRecord, PostalArea]
) -> LocalityRecord:
    """Return the nearest town of the area's municipality whose size is near its main town's."""
    towns = [
        town
        for town, town_area in areas_by_town.items()
        if town_area.municipality_id == area.municipality_id
        and area.compute_distance_km(town) < MAX_SEAT_DISTANCE_KM
    ]
    main_town = min(
        towns or areas_by_town,
        key=lambda town: area.compute_distance_km(town) - math.sqrt(town.population) / 100,
    )
    min_population = main_town.population / MAX_PEER_POPULATION_RATIO
    peers = [town for town in towns if town.population >= min_population]
    return find_nearest(area, peers or [main_town])
