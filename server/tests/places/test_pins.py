import pytest

from koupe.enums import Country
from koupe.places.service import find_country, find_locality, list_towns
from tests.support.places import find_first_place


@pytest.mark.parametrize(
    ("lat", "lng", "expected_country"),
    [
        pytest.param(50.771, 6.018, Country.NL, id="Vaals"),
        pytest.param(36.149, 29.593, Country.GR, id="Kastellorizo"),
        pytest.param(52.118, 4.275, Country.NL, id="sea off Scheveningen"),
        pytest.param(50.776, 6.084, None, id="Aachen"),
        pytest.param(36.200, 29.640, None, id="Kaş"),
        pytest.param(12.150, -68.270, None, id="Bonaire"),
    ],
)
def test_country_is_resolved_from_the_borders(lat, lng, expected_country):
    assert find_country(lat=lat, lng=lng) is expected_country


def test_locality_is_named_in_each_language():
    assert find_locality(lat=37.968, lng=23.745, country=Country.GR) == {
        "en": "Pangrati, Athens",
        "el": "Παγκράτι, Αθήνα",
        "nl": "Pangrati, Athene",
    }


@pytest.mark.parametrize(
    ("lat", "lng", "country", "expected_name"),
    [
        (37.964, 23.722, Country.GR, "Koukaki, Athens"),
        (37.978, 23.742, Country.GR, "Kolonaki, Athens"),
        (38.020, 23.800, Country.GR, "Chalandri"),
        (36.149, 29.593, Country.GR, "Kastellorizo"),
        (52.354, 4.893, Country.NL, "De Pijp, Amsterdam"),
        (51.925, 4.510, Country.NL, "Kralingen, Rotterdam"),
        (52.108, 4.275, Country.NL, "Scheveningen, The Hague"),
        (50.771, 6.018, Country.NL, "Vaals"),
    ],
)
def test_pin_resolves_to_the_nearest_locality(lat, lng, country, expected_name):
    assert find_locality(lat=lat, lng=lng, country=country)["en"] == expected_name


def test_pin_on_the_outskirts_resolves_to_the_city():
    assert find_locality(lat=52.352, lng=4.790, country=Country.NL)["en"].endswith("Amsterdam")


def test_town_list_excludes_neighbourhoods():
    names = {town.name_en for town in list_towns(country=Country.NL)}
    assert names & {"Amsterdam", "Jordaan", "Athens"} == {"Amsterdam"}


@pytest.mark.parametrize("name", ["Galatsi", "Bunschoten"])
def test_pin_of_a_search_result_has_its_name(name):
    place = find_first_place(name)
    assert find_locality(lat=place.lat, lng=place.lng, country=place.country)["en"] == name
