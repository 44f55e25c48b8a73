import pytest

from tests.support.places import find_first_place


@pytest.mark.parametrize(
    "query",
    [
        "Ερμού 25, Αθήνα",
        "ερμου 25 105 63 αθηνα",
        "Αθήνα, Ερμού 25",
        "10563 Ερμού 25",
        "25 Ermou Street, Athens, Greece",
        "Οδός Ερμού 25, Σύνταγμα, Αθήνα",
        "Ερμού 25",
    ],
)
def test_address_is_parsed_in_any_usual_order(query):
    assert find_first_place(query, language="el").address_text == "Ερμού 25, 105 63 Αθήνα"


@pytest.mark.parametrize(
    ("number", "expected_postcode"), [(65, "105 63"), (66, "105 51"), (67, "105 55")]
)
def test_house_number_selects_the_postcode(number, expected_postcode):
    place = find_first_place(f"Ermou {number} Athens")
    assert place.address_text == f"Ermou {number}, {expected_postcode} Athens"


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("Λεωφ. Συγγρού 100 Αθήνα", "Λεωφ. Ανδρέα Συγγρού 100"),
        ("Λεωφόρος Ποσειδώνος 10 Αθήνα", "Λεωφ. Ποσειδώνος 10"),
        ("Βασ. Σοφίας 50 Αθήνα", "Βασιλίσσης Σοφίας 50"),
        ("25 Μαρτίου 10 Περιστέρι", "25ης Μαρτίου 10"),
        ("Πανεπιστημίου 30 Αθήνα", "Πανεπιστημίου 30"),
        ("Αγίας Παρασκευής 40 Χαλάνδρι", "Αγίας Παρασκευής 40"),
    ],
)
def test_street_is_found_by_its_short_name(query, expected_label):
    assert find_first_place(query, language="el").label == expected_label


@pytest.mark.parametrize(
    ("query", "country", "expected_address"),
    [
        ("Overtoom 301-2, 1054hw", "NL", "Overtoom 301-2, 1054 HW Amsterdam"),
        ("Prinsengracht 263 A Amsterdam", "NL", "Prinsengracht 263 A, Amsterdam"),
        ("1054 MK 12", "NL", "1054 MK Amsterdam, nr. 12"),
        ("Rotterdam Coolsingel 40", "NL", "Coolsingel 40, Rotterdam"),
        ("Amsterdamseweg 10 Arnhem", "NL", "Amsterdamseweg 10, Arnhem"),
        ("Plein 1944 12 Nijmegen", "NL", "Plein 1944 12, Nijmegen"),
        ("Ανύπαρκτη 12 Χαλάνδρι", "GR", "Ανύπαρκτη 12, Chalandri"),
    ],
)
def test_address_text_includes_an_unknown_street(query, country, expected_address):
    assert find_first_place(query, country).address_text == expected_address


def test_label_omits_an_unknown_street():
    assert find_first_place("Coolsingel 40 Rotterdam", "NL").label == "Rotterdam"


def test_typed_town_outranks_the_same_street_in_another_town():
    assert find_first_place("Κύπρου 12 Έδεσσα").label == "Edessa"


@pytest.mark.parametrize(
    ("query", "expected_precision"),
    [
        ("Ερμού 25 Αθήνα", "street"),
        ("Damrak 1, 1012 LG", "postcode"),
        ("Ψαρρού Μύκονος", "postcode"),
        ("Damrak 1 Amsterdam", "locality"),
    ],
)
def test_precision_names_the_area_of_the_position(query, expected_precision):
    assert find_first_place(query).precision == expected_precision


def test_address_text_fits_the_address_field():
    place = find_first_place(f"{'Lange' * 37} 1 Amsterdam", "NL")
    assert len(place.address_text) <= 200


@pytest.mark.parametrize(
    ("query", "expected_parts"),
    [
        ("9991 BR nr. 24", (None, "24", "9991 BR Middelstum")),
        ("Coolsingel Rotterdam", ("Coolsingel", None, "Rotterdam")),
        ("Coolsingel 40 Rotterdam", ("Coolsingel", "40", "Rotterdam")),
        ("Rotterdam", (None, None, "Rotterdam")),
    ],
)
def test_result_names_the_parts_of_the_address_that_it_has(query, expected_parts):
    place = find_first_place(query, "NL")
    assert (place.street, place.house_number, place.area_text) == expected_parts


@pytest.mark.parametrize(("query", "expected"), [("Ermou 25", False), ("Ermou 25 Volos", True)])
def test_result_tells_whether_the_query_names_its_area(query, expected):
    assert find_first_place(query).is_area_typed is expected
