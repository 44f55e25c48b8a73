"""Greek streets with their house number ranges. Rural postcodes list villages instead."""

import re
import sqlite3
from collections import defaultdict

from koupe.places.dataset import read_table
from scripts.place_data.greece import is_post_office_name
from scripts.place_data.records import (
    TABLE_DIRECTORY,
    LocalityRecord,
    PostcodeRecord,
    compute_name_stem,
)
from scripts.place_data.towns import modernize_greek_name

MAX_DUPLICATE_DISTANCE_KM = 25
LAST_HOUSE_NUMBER = 9999

_GIVEN_NAMES = frozenset((TABLE_DIRECTORY / "given_names.txt").read_text(encoding="utf-8").split())
_STREET_TYPES = ("Λεωφ.", "Πλατεία", "Πάροδος", "Στοά", "Ακτή")
# After one of these, a given name needs no reordering: Αγίου Δημητρίου.
_TITLE = re.compile(
    r"Αγί(ου|ας|ων)|Οσί(ου|ας)|Βασιλ(έως|ίσσης)|Μεγάλου|Μον[ήη]ς?|Μητροπολίτ(ου|η)|Πατριάρχ(ου|η)"
    r"|(Αρχιε|Ε)πισκόπου|Προφήτ(ου|η)|Αποστόλου|Καπετάν|Αδελφών|Στρατηγού|Αυτοκράτορ(ος|α)|Ιερέως"
)
_HOUSE_NUMBER = re.compile(r"(\d+)[α-ε]?")


def build_streets(
    database: sqlite3.Connection, postcodes: list[PostcodeRecord], towns: list[LocalityRecord]
) -> dict[str, dict[str, list[str]]]:
    """Return the number ranges ("1-65") of each street name, by postcode."""
    postcodes_by_code = {postcode.code: postcode for postcode in postcodes}
    towns_by_stem = defaultdict(list)
    for town in towns:
        towns_by_stem[compute_name_stem(town.name_el)].append(town)
    common_names = list(read_table(TABLE_DIRECTORY / "street_names.tsv"))
    rows = database.execute(
        "SELECT postcode, name, odd_start, odd_end, even_start, even_end FROM streets"
    ).fetchall()
    rural_codes = {code for code, source_name, *_ in rows if is_post_office_name(source_name)}

    streets: dict[str, dict[str, list[str]]] = defaultdict(lambda: defaultdict(list))
    for code, source_name, *bounds in rows:
        name = format_street_name(source_name)
        if code in rural_codes:
            postcode = postcodes_by_code[code]
            if is_post_office_name(name) or _is_known_town(name, postcode, towns_by_stem):
                continue
            name = modernize_greek_name(name)
        for street_name in [name, *_list_common_names(name, code, common_names)]:
            streets[street_name][code] += _format_ranges(bounds)
    return streets


def format_street_name(source_name: str) -> str:
    """Turn the post office's "Συγγρού Ανδρέα Λεωφ. (Κέντρο)" into "Λεωφ. Ανδρέα Συγγρού"."""
    source_words = re.sub(r"\(.*\)", "", source_name).split()
    street_types = [word for word in source_words if word in _STREET_TYPES]
    words = [word for word in source_words if word not in _STREET_TYPES]
    titles = words[:1] if words and _TITLE.fullmatch(words[0]) else []
    words = words[len(titles) :]
    if len(words) == 2 and words[1] in _GIVEN_NAMES:
        words.reverse()
    return " ".join(street_types + titles + words)


def _is_known_town(
    name: str, postcode: PostcodeRecord, towns_by_stem: dict[str, list[LocalityRecord]]
) -> bool:
    """The post office may add a district to a village's name: Άνω Μερά Μυκόνου."""
    return any(
        postcode.compute_distance_km(town) < MAX_DUPLICATE_DISTANCE_KM
        for form in (name, name.rpartition(" ")[0] or name)
        for town in towns_by_stem[compute_name_stem(form)]
    )


def _list_common_names(name: str, code: str, common_names: list[dict[str, str]]) -> list[str]:
    return [
        row["common_name"]
        for row in common_names
        if name.removeprefix("Λεωφ. ") == row["official_name"]
        and code[:3] in row["postcode_prefixes"].split()
    ]


def _format_ranges(bounds: list[str | None]) -> list[str]:
    ranges = []
    for start_text, end_text in (bounds[:2], bounds[2:]):
        if start := _HOUSE_NUMBER.fullmatch(start_text or ""):
            end = _HOUSE_NUMBER.fullmatch(end_text or start[1])
            ranges.append(f"{start[1]}-{end[1] if end else LAST_HOUSE_NUMBER}")
    return ranges
