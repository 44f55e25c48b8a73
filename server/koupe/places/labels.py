"""The text of search results, in the user's language."""

from collections import Counter

from koupe.enums import Country, Language
from koupe.geometry import compute_distance_km
from koupe.places.dataset import Locality, load_localities
from koupe.places.query import NUMBER_LABEL
from koupe.places.schemas import Place, PlacePrecision
from koupe.places.search import Match
from koupe.places.spelling import romanize_name

MIN_REFERENCE_POPULATION = 2_000

_COUNTRY_NAMES = {
    Country.GR: {Language.EN: "Greece", Language.EL: "Ελλάδα", Language.NL: "Griekenland"},
    Country.NL: {Language.EN: "Netherlands", Language.EL: "Ολλανδία", Language.NL: "Nederland"},
}
_NEAR_TEMPLATES = {Language.EN: "Near {}", Language.EL: "Περιοχή: {}", Language.NL: "Bij {}"}


def describe_matches(*, matches: list[Match], language: Language) -> list[Place]:
    places = [_describe_match(match, language) for match in matches]
    text_counts = Counter((place.label, place.detail) for place in places)
    for place, match in zip(places, matches, strict=True):
        if text_counts[place.label, place.detail] > 1:
            town_name = _find_reference_town(match.locality).get_name(language)
            place.detail = f"{_NEAR_TEMPLATES[language].format(town_name)}, {place.detail}"
    distinct_places: dict[tuple[str, str], Place] = {}
    for place in places:
        distinct_places.setdefault((place.label, place.detail), place)
    return list(distinct_places.values())


def _describe_match(match: Match, language: Language) -> Place:
    locality = match.locality
    position = match.postcode or locality
    street_line = _format_street_line(match, language)
    town_name = locality.town.get_name(language)
    parent_names = _list_parent_names(locality, language)

    if match.postcode:
        area_name = area_line = f"{_format_postcode(match, match.postcode.code)} {town_name}"
        area_details = [locality.get_name(language)] if locality.parent else []
    else:
        area_name, area_line = locality.get_name(language), locality.format_full_name(language)
        area_details = [town_name] if locality.parent else []

    # The label describes the position, so it omits a street that is not in the dataset.
    if match.street:
        label, details = street_line, [*area_details, area_line, parent_names[0]]
    else:
        label, details = area_name, [*area_details, *parent_names]
    return Place(
        label=label,
        detail=", ".join(details),
        address_text=_format_address(match, street_line, area_line),
        street=_remove_house_number(street_line, match.house_number) or None,
        house_number=match.house_number or None,
        area_text=area_line,
        is_area_typed=match.is_area_typed,
        lat=position.lat,
        lng=position.lng,
        country=locality.country,
        precision=_get_precision(match),
    )


def _list_parent_names(locality: Locality, language: Language) -> list[str]:
    """Return the region, or its parent if it has the town's name, and the country."""
    regions = filter(None, [locality.region, locality.region.parent])
    names = [
        region.get_name(language) for region in regions if region.name_en != locality.town.name_en
    ]
    return [*names[:1], _COUNTRY_NAMES[locality.country][language]]


def _get_precision(match: Match) -> PlacePrecision:
    if match.postcode is None:
        return PlacePrecision.LOCALITY
    if match.street and match.postcode.is_urban:
        return PlacePrecision.STREET
    return PlacePrecision.POSTCODE


def _format_street_line(match: Match, language: Language) -> str:
    if match.street is None:
        return match.typed_address[:1].upper() + match.typed_address[1:]
    name = match.street.name if language is Language.EL else romanize_name(match.street.name)
    return f"{name} {match.house_number}".strip()


def _remove_house_number(street_line: str, house_number: str) -> str:
    text = NUMBER_LABEL.sub("", street_line).replace(house_number, "", 1)
    return " ".join(text.split()).strip(", ")


def _format_address(match: Match, street_line: str, area_line: str) -> str:
    # A full Dutch postcode and a house number identify an address without a street.
    if match.postcode_letters and street_line and street_line == match.house_number:
        return f"{area_line}, nr. {street_line}"
    return ", ".join(filter(None, [street_line, area_line]))


def _format_postcode(match: Match, code: str) -> str:
    if match.locality.country is Country.GR:
        return f"{code[:3]} {code[3:]}"
    return f"{code} {match.postcode_letters}".strip()


def _find_reference_town(locality: Locality) -> Locality:
    """Return the nearest town that distinguishes `locality` from a homonym in its region."""
    return min(
        (
            town
            for town in load_localities().values()
            if town.parent is None
            and town.region is locality.region
            and town.population >= MIN_REFERENCE_POPULATION
            and town.name_en != locality.name_en
        ),
        key=lambda town: compute_distance_km(locality.lat, locality.lng, town.lat, town.lng),
        default=locality,
    )
