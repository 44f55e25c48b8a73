from concurrent.futures import ThreadPoolExecutor

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.places import find_first_place, list_places


@pytest.mark.parametrize(
    ("query", "country", "language", "expected_label"),
    [
        ("αθηνα", "GR", "el", "Αθήνα"),
        ("ΒΟΛΟΣ", "GR", "el", "Βόλος"),
        ("xalandri", "GR", "el", "Χαλάνδρι"),
        ("den bosch", "NL", "nl", "'s-Hertogenbosch"),
        ("’s-Hertogenbosch", "NL", "nl", "'s-Hertogenbosch"),
        ("1054 MK", "NL", "nl", "1054 MK Amsterdam"),
        ("106 75", "GR", "el", "106 75 Αθήνα"),
        ("Αθήναι", "GR", "el", "Αθήνα"),
        ("'s-Gravenhage", "NL", "nl", "Den Haag"),
    ],
)
def test_first_label_has_the_modern_spelling(query, country, language, expected_label):
    assert find_first_place(query, country, language).label == expected_label


@pytest.mark.parametrize(
    "query", ["Βόλος", "βολος", "βολοσ", "ΒΟΛΟΣ", "Βο\u0301λος", " Βό\u200bλος "]
)
def test_search_ignores_accents_case_and_final_sigma(query):
    assert find_first_place(query).label == "Volos"


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("halandri", "Chalandri"),
        ("8essalonikh", "Thessaloniki"),
        ("3anthi", "Xanthi"),
        ("glufada", "Glyfada"),
        ("bolos", "Volos"),
        ("pagkrati", "Pangrati"),
    ],
)
def test_greeklish_finds_the_greek_name(query, expected_label):
    assert find_first_place(query).label == expected_label


@pytest.mark.parametrize(
    ("query", "country", "expected_label"),
    [("Athene", "GR", "Athens"), ("Χάγη", "NL", "The Hague"), ("Τίλμπουργκ", "NL", "Tilburg")],
)
def test_name_in_another_language_is_found(query, country, expected_label):
    assert find_first_place(query, country).label == expected_label


@pytest.mark.parametrize(
    ("language", "expected_text"),
    [
        ("en", ("Athens", "Attica, Greece")),
        ("el", ("Αθήνα", "Αττική, Ελλάδα")),
        ("nl", ("Athene", "Attica, Griekenland")),
    ],
)
def test_result_is_in_the_requested_language(language, expected_text):
    place = find_first_place("athina", language=language)
    assert (place.label, place.detail) == expected_text


@pytest.mark.parametrize(
    ("query", "country", "expected_label"),
    [
        ("θεσσ", "GR", "Thessaloniki"),
        ("νεα φιλ", "GR", "Nea Filadelfeia"),
        ("den h", "NL", "The Hague"),
    ],
)
def test_prefix_is_completed(query, country, expected_label):
    assert find_first_place(query, country).label == expected_label


@pytest.mark.parametrize(
    ("query", "country", "expected_label"),
    [
        ("Amsterdm", "NL", "Amsterdam"),
        ("Utrehct", "NL", "Utrecht"),
        ("Sroningen", "NL", "Groningen"),
        ("Leeuwaarden", "NL", "Leeuwarden"),
        ("Μαορύσι", "GR", "Marousi"),
        ("Ναα Ερυθραία", "GR", "Nea Erythraia"),
    ],
)
def test_one_typing_error_is_corrected(query, country, expected_label):
    assert find_first_place(query, country).label == expected_label


def test_exact_village_ranks_above_a_similar_city():
    assert find_first_place("Horn", "NL").label == "Horn"


@pytest.mark.parametrize(
    ("query", "country", "expected_label"),
    [
        ("Αγ. Παρασκευή", "GR", "Agia Paraskevi"),
        ("Ν.Σμύρνη", "GR", "Nea Smyrni"),
        ("Θεσ/νίκη", "GR", "Thessaloniki"),
        ("St. Oedenrode", "NL", "Sint-Oedenrode"),
        ("Alphen a/d Rijn", "NL", "Alphen aan den Rijn"),
        ("A'dam", "NL", "Amsterdam"),
    ],
)
def test_abbreviation_is_expanded(query, country, expected_label):
    assert find_first_place(query, country).label == expected_label


@pytest.mark.parametrize("apostrophe", ["'", "’", "‘", "`", "´", ""])
def test_any_apostrophe_matches(apostrophe):
    assert find_first_place(f"{apostrophe}s-Gravenzande", "NL").label == "'s-Gravenzande"


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("10675", "106 75 Athens"),
        ("ΤΚ 106 75", "106 75 Athens"),
        ("τ.κ.10675", "106 75 Athens"),
        ("1054mk", "1054 MK Amsterdam"),
        ("1072 De Pijp", "1072 Amsterdam"),
    ],
)
def test_postcode_is_parsed_in_any_format(query, expected_label):
    assert find_first_place(query).label == expected_label


@pytest.mark.parametrize(
    ("country", "expected_label"), [("GR", "106 71 Athens"), ("NL", "1067 Amsterdam")]
)
def test_postcode_prefix_is_completed_in_the_users_country(country, expected_label):
    assert find_first_place("1067", country).label == expected_label


@pytest.mark.parametrize(
    ("query", "country", "expected_detail"),
    [
        ("Ηράκλειο Αττικής", "GR", "Attica, Greece"),
        ("Νέα Ιωνία Βόλου", "GR", "Magnesia, Greece"),
        ("Naousa Paros", "GR", "Paros, Greece"),
        ("Hengelo (Gld)", "NL", "Gelderland, Netherlands"),
        ("Gelderland, Hengelo", "NL", "Gelderland, Netherlands"),
    ],
)
def test_region_selects_among_homonyms(query, country, expected_detail):
    assert find_first_place(query, country).detail == expected_detail


def test_larger_homonym_ranks_first():
    details = [place.detail for place in list_places("Ηράκλειο")]
    assert details[:2] == ["Crete, Greece", "Attica, Greece"]


@pytest.mark.parametrize("country", ["GR", "NL"])
def test_users_country_ranks_first(country):
    assert find_first_place("al", country).country == country


def test_other_country_is_still_found():
    assert find_first_place("Rotterdam", "GR").country == "NL"


def test_homonyms_in_one_region_have_different_details():
    details = [place.detail for place in list_places("Serooskerke", "NL")]
    assert details == [
        "Near Middelburg, Zeeland, Netherlands",
        "Near Zierikzee, Zeeland, Netherlands",
    ]


def test_island_query_returns_its_main_town():
    assert find_first_place("Σύρος").label == "Ermoupoli"


@pytest.mark.parametrize(
    ("query", "country", "expected_address"),
    [
        ("Κουκάκι", "GR", "Koukaki, Athens"),
        ("de pijp", "NL", "De Pijp, Amsterdam"),
        ("Rotterdam-Noord", "NL", "Noord, Rotterdam"),
        ("Eindhoven centrum", "NL", "Eindhoven"),
    ],
)
def test_neighbourhood_is_found_in_its_own_town(query, country, expected_address):
    assert find_first_place(query, country).address_text == expected_address


@pytest.mark.parametrize("query", ["", "   ", '"', "*", "%", "\x00", "99999", "東京"])
def test_query_without_a_name_returns_no_results(query):
    assert list_places(query) == []


def test_operator_word_is_treated_as_text():
    assert list_places("a OR") == list_places("a or")


@settings(max_examples=150)
@given(st.text(max_size=200) | st.text("aeinrs αγθου0123459.,'/-ΤΚ", max_size=30))
def test_any_query_returns_a_bounded_list_of_distinct_results(query):
    texts = [(place.label, place.detail) for place in list_places(query)]
    assert len(set(texts)) == len(texts) <= 8


def test_concurrent_searches_equal_sequential_ones():
    queries = ["Ερμού 25 Αθήνα", "den bosch", "καλ", "1054 MK"] * 5
    with ThreadPoolExecutor(4) as executor:
        assert list(executor.map(list_places, queries)) == [list_places(query) for query in queries]
