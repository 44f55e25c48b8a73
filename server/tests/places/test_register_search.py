import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from koupe.enums import Language
from koupe.geometry import Position
from koupe.places.register.importer import import_addresses
from koupe.places.service import describe_pin
from tests.support.places import list_places, write_address_file


@pytest.fixture(scope="module")
def register_path(tmp_path_factory):
    directory = tmp_path_factory.mktemp("register")
    import_addresses(write_address_file(directory), directory / "addresses.sqlite3")
    return directory / "addresses.sqlite3"


@pytest.fixture(scope="module")
def search_register(register_path):
    return lambda query, country="NL", position=None: list_places(
        query, country, register_path=register_path, position=position
    )


@pytest.mark.parametrize(
    "query",
    [
        "1074 ZX 125",
        "1074zx125",
        "125, 1074-ZX",
        "1074 ZX Amsterdam, nr. 125",
        "Van Kamstraat 125 Amsterdam",
        "van kamstraat 125 , 1074zx amsterdam, Nederland",
        "Amsterdam, Van Kamstraat 125",
        "125 Van Kamstraat, Amsterdam",
        "Van Kamstraat 125",
        "Van Kamstraat 125 1074",
        "Van Kamstraat 125 Amst",
        "v. Kamstr. 125 A'dam",
        "Vankamstraat 125 De Pijp",
        "Van Kamstarat 125 Amsterdam",
        "Van Kamsytraat 125 Amsterdam",
        "Van Kamstraat 125 Amsterdsm",
        "Van Kamstraat 125, 1074 ZT Amsterdam",
    ],
)
def test_notations_of_an_address_find_its_door(search_register, query):
    place = search_register(query)[0]

    assert place.address_text == "Van Kamstraat 125, 1074 ZX Amsterdam"
    assert (place.lat, place.lng, place.precision) == (52.354301, 4.903001, "address")


@pytest.mark.parametrize(
    ("query", "expected_label"),
    [
        ("1074 ZY 118b", "Van Kamstraat 118B"),
        ("1074 ZY 118 B", "Van Kamstraat 118B"),
        ("Van Kamstraat 118-b Amsterdam", "Van Kamstraat 118B"),
        ("1074zx 123-2", "Van Kamstraat 123-2"),
        ("1074zx 123 II", "Van Kamstraat 123-2"),
        ("1074zx 123 hs", "Van Kamstraat 123-H"),
        ("1074 NR 14 D-1", "Van Kamstraat 14D-1"),
        ("1074 NR 14", "Van Kamstraat 14"),
        ("1074 ZX 123-9", "Van Kamstraat 123-9"),
        ("Van Kamstraat 125 achterom Amsterdam", "Van Kamstraat 125 achterom"),
        ("Krultang 12 34 Lelystad", "Krultang 12 34"),
        ("2de Burg. Vlechtdyk 5 Amsterdam", "Tweede Burgemeester Vlechtdijk 5"),
        ("Schaarweg 7, 2511 ZX 's-Gravenhage", "Schaarweg 7"),
        ("fohnpark 1-200", "Föhnpark 1-200"),
    ],
)
def test_suffixes_and_names_find_the_house(search_register, query, expected_label):
    place = search_register(query)[0]
    assert (place.label, place.precision) == (expected_label, "address")


def test_units_follow_their_house(search_register):
    assert [place.house_number for place in search_register("1074 ZY 118")] == [
        "118",
        "118A",
        "118B",
    ]


def test_number_with_distant_units_is_approximate(search_register):
    assert search_register("8243 ZY 1")[0].precision == "street"


def test_unknown_number_has_the_position_of_the_nearest_number_on_its_street(search_register):
    place = search_register("Van Kamstraat 127 Amsterdam")[0]
    assert (place.label, place.lat, place.precision) == ("Van Kamstraat 127", 52.354301, "street")


def test_postcode_alone_gives_its_street_without_a_number(search_register):
    place = search_register("1074 ZX")[0]
    assert (place.street, place.house_number) == ("Van Kamstraat", None)


@pytest.mark.parametrize(
    ("position", "expected_town"),
    [(Position(52.07, 4.3), "'s-Gravenhage"), (Position(51.5, 6.0), "Bergen L")],
)
@pytest.mark.parametrize("query", ["Schaarweg", "schaarw", "Schaarweg 7"])
def test_street_without_a_town_lists_the_nearest_first(
    search_register, query, position, expected_town
):
    assert search_register(query, position=position)[0].area_text.endswith(expected_town)


@pytest.mark.parametrize(
    ("town", "expected_area"),
    [("Den Haag", "2511 ZX 's-Gravenhage"), ("Bergen, Limburg", "5854 ZX Bergen L")],
)
def test_town_matches_by_its_everyday_name(search_register, town, expected_area):
    assert search_register(f"Schaarweg 7 {town}")[0].area_text == expected_area


def test_town_ranks_above_a_street_that_starts_with_its_name(search_register):
    assert [place.label for place in search_register("Utrecht")] == ["Utrecht", "Utrechtse Kruin"]


@pytest.mark.parametrize("query", ["Coolsingel 40 Rotterdam", "9991 BR 24", "ermou 25 athina"])
def test_address_outside_the_register_keeps_its_bundled_results(search_register, query):
    assert search_register(query) == list_places(query, "NL")


def test_partial_dutch_street_does_not_change_results_in_greece(search_register):
    assert search_register("Scha", "GR") == list_places("Scha", "GR")


def test_complete_dutch_address_is_found_from_greece(search_register):
    assert search_register("1074 ZX 125", "GR")[0].precision == "address"


@settings(max_examples=100, derandomize=True, deadline=None)
@given(
    st.lists(
        st.sampled_from(["Schaarweg", "7", "1074 ZX", "Amsterdam", '"', "*", "OR", "NEAR(", "٣"])
        | st.text(max_size=6),
        max_size=6,
    )
)
def test_any_text_gives_at_most_eight_results(search_register, words):
    assert len(search_register(" ".join(words))) <= 8


@pytest.mark.parametrize(
    ("position", "expected_address"),
    [
        (Position(52.35421, 4.90352), "Van Kamstraat 118B, 1074 ZY Amsterdam"),
        (Position(52.35399, 4.90299), "Van Kamstraat 123, 1074 ZX Amsterdam"),
        (Position(52.5225, 5.45), None),
    ],
    ids=["own door", "one of several floors", "no address within 100 m"],
)
def test_pin_suggests_the_nearest_address(register_path, position, expected_address):
    pin = describe_pin(position=position, language=Language.NL, register_path=register_path)
    assert pin.nearest_address == expected_address


def test_number_in_a_streets_name_is_not_repeated_as_the_house_number(search_register):
    assert [place.label for place in search_register("Krultang 12 99 Lelystad")] == [
        "Krultang 12 99"
    ]
