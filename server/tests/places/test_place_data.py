import pytest

from koupe.enums import Country
from koupe.geometry import compute_distance_km
from koupe.places.dataset import load_localities, load_postcodes
from koupe.places.spelling import is_greek, romanize_name
from scripts.place_data.streets import format_street_name
from scripts.place_data.towns import modernize_greek_name


def test_every_greek_locality_has_a_greek_and_a_latin_name():
    misnamed = [
        locality.name_en
        for locality in load_localities().values()
        if locality.country is Country.GR
        and (is_greek(locality.name_en) or not is_greek(locality.name_el))
    ]
    assert misnamed == []


def test_every_postcode_lies_near_its_locality():
    distant_codes = [
        code
        for code, area in load_postcodes().items()
        if compute_distance_km(area.lat, area.lng, area.locality.lat, area.locality.lng) > 40
    ]
    assert distant_codes == []


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Νέα Σμύρνη", "Nea Smyrni"),
        ("Ναύπλιο", "Nafplio"),
        ("Εύοσμος", "Evosmos"),
        ("Μπουρνάζι", "Bournazi"),
        ("Μεσολόγγι", "Mesolongi"),
        ("Ταΰγετος", "Taygetos"),
    ],
)
def test_greek_name_is_romanized(name, expected_name):
    assert romanize_name(name) == expected_name


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [("Χαλάνδριον", "Χαλάνδρι"), ("Νέον Ψυχικόν", "Νέο Ψυχικό"), ("Ερμούπολις", "Ερμούπολη")],
)
def test_katharevousa_name_is_modernized(name, expected_name):
    assert modernize_greek_name(name) == expected_name


@pytest.mark.parametrize(
    ("source_name", "expected_name"),
    [
        ("Συγγρού Ανδρέα Λεωφ.", "Λεωφ. Ανδρέα Συγγρού"),
        ("Αγίου Δημητρίου", "Αγίου Δημητρίου"),
        ("Δημοσθένους (Κολωνός)", "Δημοσθένους"),
    ],
)
def test_street_name_is_reordered(source_name, expected_name):
    assert format_street_name(source_name) == expected_name
