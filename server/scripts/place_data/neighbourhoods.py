"""City neighbourhoods, placed by the postcodes that `tables/neighbourhoods.tsv` gives them."""

from koupe.places.dataset import read_table
from scripts.place_data.records import (
    TABLE_DIRECTORY,
    LocalityRecord,
    PostcodeRecord,
    compute_centre,
    compute_name_stem,
)

MAX_DUPLICATE_DISTANCE_KM = 3


def add_neighbourhoods(
    towns: list[LocalityRecord], postcodes: list[PostcodeRecord]
) -> list[LocalityRecord]:
    """Return `towns` with the table's neighbourhoods, which replace GeoNames' copies of them.

    A postcode belongs to the first row that lists it, and names the pins around it. A row
    with `is_search_only` takes no postcodes, because its town's name serves pins better.
    """
    postcodes_by_code = {postcode.code: postcode for postcode in postcodes}
    largest_towns = {town.name_en: town for town in sorted(towns, key=lambda t: t.population)}
    neighbourhoods: list[LocalityRecord] = []
    for row in read_table(TABLE_DIRECTORY / "neighbourhoods.tsv"):
        own_postcodes = [postcodes_by_code[code] for code in row["postcodes"].split()]
        town = largest_towns[row["town"]]
        neighbourhood = _build_neighbourhood(row, town, own_postcodes)
        if not row["is_search_only"]:
            town.is_pin_anchor = False
            for postcode in own_postcodes:
                if postcode.locality.parent is None:
                    postcode.locality = neighbourhood
        neighbourhoods.append(neighbourhood)

    postal_towns = {postcode.locality for postcode in postcodes}
    return [
        town
        for town in towns
        if town in postal_towns or not any(_is_duplicate(town, other) for other in neighbourhoods)
    ] + neighbourhoods


def _build_neighbourhood(
    row: dict[str, str], town: LocalityRecord, postcodes: list[PostcodeRecord]
) -> LocalityRecord:
    centre = compute_centre(postcodes)
    return LocalityRecord(
        id=f"{town.id}/{row['name']}",
        country=town.country,
        name_en=row["name"],
        name_el=row["name_el"],
        aliases=list(filter(None, row["aliases"].split("|"))),
        lat=centre.lat,
        lng=centre.lng,
        # An estimate that only ranks the neighbourhood among its homonyms.
        population=min(15_000 + 1_000 * len(postcodes), town.population // 4),
        region_id=town.region_id,
        parent=town,
        is_pin_anchor=False,
    )


def _is_duplicate(town: LocalityRecord, neighbourhood: LocalityRecord) -> bool:
    if town.compute_distance_km(neighbourhood) > MAX_DUPLICATE_DISTANCE_KM:
        return False
    stems = {compute_name_stem(name) for name in neighbourhood.list_names()}
    city_prefix = f"{neighbourhood.parent.name_en}-" if neighbourhood.parent else ""
    return compute_name_stem(town.name_en.removeprefix(city_prefix)) in stems
