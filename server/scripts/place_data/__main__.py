"""Rebuild `koupe/places/data` from its sources: `poetry run python -m scripts.place_data`."""

import sqlite3
from contextlib import closing
from pathlib import Path
from tempfile import TemporaryDirectory

from scripts.place_data import output
from scripts.place_data.greece import build_greek_postcodes
from scripts.place_data.neighbourhoods import add_neighbourhoods
from scripts.place_data.netherlands import (
    assign_dutch_parents,
    build_dutch_postcodes,
    remove_misleading_aliases,
)
from scripts.place_data.sources import Sources, download_sources
from scripts.place_data.streets import build_streets
from scripts.place_data.towns import build_towns


def build_extract(sources: Sources) -> None:
    towns = build_towns(sources.geonames_places)
    greek_towns = [town for town in towns if town.country == "GR"]
    dutch_towns = [town for town in towns if town.country == "NL"]

    dutch_postcodes = build_dutch_postcodes(sources.dutch_postcodes, dutch_towns)
    assign_dutch_parents(dutch_towns, dutch_postcodes)
    remove_misleading_aliases(dutch_towns)
    with closing(sqlite3.connect(sources.greek_database_path)) as database:
        greek_postcodes = build_greek_postcodes(database, greek_towns)
        streets = build_streets(database, greek_postcodes, greek_towns)

    postcodes = greek_postcodes + dutch_postcodes
    output.write_localities(add_neighbourhoods(greek_towns + dutch_towns, postcodes))
    output.write_postcodes(postcodes)
    output.write_streets(streets)
    output.write_borders(sources.border_features)


if __name__ == "__main__":
    with TemporaryDirectory() as directory:
        build_extract(download_sources(Path(directory)))
