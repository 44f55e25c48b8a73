"""Towns and villages from GeoNames, with a display name in each language."""

import re
from collections import defaultdict

from rapidfuzz.distance import Levenshtein

from koupe.places.dataset import read_table
from koupe.places.spelling import compute_phonetic_key, is_greek, remove_accents, romanize_name
from scripts.place_data.records import TABLE_DIRECTORY, LocalityRecord, compute_name_key
from scripts.place_data.sources import JsonObject

# Excludes other scripts, their lower-case romanisations, and airport codes.
_USEFUL_ALIAS = re.compile(r"(?![a-z]|[A-Z]{3}$)[A-Za-zÀ-ž\u0386-\u03ce'’ .-]{3,}")

# Some Greek aliases contain a Latin homoglyph.
_LATIN_TO_GREEK_LOOKALIKES = str.maketrans("ABEHIKMNOPTXYZo", "ΑΒΕΗΙΚΜΝΟΡΤΧΥΖο")
MAX_DUPLICATE_DISTANCE_KM = 3

# Katharevousa endings and their modern forms.
_MODERN_ENDINGS = [
    (r"(?<=[άέήίόύώ])([^\Wαεηιουω]+)ιον\b", r"\1ι"),
    (r"(?<=[οό])ν\b", ""),
    (r"(πολ|[σψξ])ις\b", r"\1η"),
    (r"^(\w+πολη)ς$", r"\1"),
    (r"αι\b", "ες"),
    (r"αί\b", "ές"),
]


def build_towns(geonames_places: list[JsonObject]) -> list[LocalityRecord]:
    towns = {str(place["geonameid"]): _build_town(place) for place in geonames_places}
    for row in read_table(TABLE_DIRECTORY / "names.tsv"):
        town = towns[row["geonames_id"]]
        town.aliases = [*filter(None, row["aliases"].split("|")), *town.list_names()]
        town.name_en, town.name_el, town.name_nl = row["name_en"], row["name_el"], row["name_nl"]
    return _remove_duplicates(list(towns.values()))


def modernize_greek_name(name: str) -> str:
    for pattern, replacement in _MODERN_ENDINGS:
        name = re.sub(pattern, replacement, name)
    return name


def _remove_duplicates(towns: list[LocalityRecord]) -> list[LocalityRecord]:
    """Return `towns`, largest first, without those that GeoNames lists a second time."""
    towns_by_name: dict[str, list[LocalityRecord]] = defaultdict(list)
    distinct_towns = []
    for town in sorted(towns, key=lambda town: (-town.population, town.id)):
        homonyms = towns_by_name[town.name_en]
        if all(town.compute_distance_km(other) > MAX_DUPLICATE_DISTANCE_KM for other in homonyms):
            homonyms.append(town)
            distinct_towns.append(town)
    return distinct_towns


def _build_town(place: JsonObject) -> LocalityRecord:
    aliases = [
        alias.translate(_LATIN_TO_GREEK_LOOKALIKES) if is_greek(alias) else alias
        for alias in place["alternatenames"]
        if _USEFUL_ALIAS.fullmatch(alias)
    ]
    name_el = _choose_greek_name(place["name"], [alias for alias in aliases if is_greek(alias)])
    if place["countrycode"] == "GR":
        name_el = name_el and _choose_modern_form(name_el, aliases)
        name_en = romanize_name(name_el) or remove_accents(place["name"])
    else:
        name_en = re.sub(r"^(?=[st][ -])", "'", place["name"])
    return LocalityRecord(
        id=str(place["geonameid"]),
        country=place["countrycode"],
        name_en=name_en,
        name_el=name_el,
        aliases=[place["name"], *aliases],
        lat=place["latitude"],
        lng=place["longitude"],
        population=place["population"],
        region_id=f"NL{place['admin1code']}" if place["countrycode"] == "NL" else "",
    )


def _choose_greek_name(latin_name: str, greek_names: list[str]) -> str:
    """Return the accented Greek alias that sounds most like GeoNames' main name."""
    latin_key = compute_phonetic_key(compute_name_key(latin_name))

    def rank_name(name: str) -> tuple[int, bool, int]:
        name_key = compute_name_key(name)
        return (
            Levenshtein.distance(latin_key, compute_phonetic_key(name_key)),
            remove_accents(name) == name,
            Levenshtein.distance(compute_name_key(latin_name), name_key),
        )

    return min(greek_names, key=rank_name, default="")


def _choose_modern_form(name: str, aliases: list[str]) -> str:
    """Prefer a modern form that GeoNames lists, since -ιον became -ι or -ιο by no rule."""
    modern_name = modernize_greek_name(name)
    if modern_name == name:
        return name
    forms = [modern_name, re.sub(r"(?<=[οό])ν\b", "", name), re.sub(r"(?<=α)ι\b", "", name)]
    return next((form for form in forms if form != name and form in aliases), modern_name)
