from contextlib import suppress

import pytest
import pyzstd
from filelock import FileLock

from koupe.places.register.csv_rows import AddressFileError
from koupe.places.register.importer import import_addresses
from tests.support.factories import create_client, read_json
from tests.support.places import REGISTER_HEADER, REGISTER_ROWS, list_places, write_address_file

CONTENT = f"{REGISTER_HEADER}\n{REGISTER_ROWS}"
OTHER_ROW = "Lokkenlaan;125;;;1074ZX;Amsterdam;Amsterdam;Noord-Holland;52.354301;4.903001\n"


@pytest.fixture
def register_path(tmp_path):
    return tmp_path / "data directory?" / "addresses.sqlite3"


def import_bytes(register_path, content, name="source.csv"):
    source_path = register_path.parent.parent / name
    source_path.write_bytes(content)
    return import_addresses(source_path, register_path)


def find_first_label(register_path):
    return list_places("1074 ZX 125", "NL", register_path=register_path)[0].label


@pytest.mark.parametrize(
    ("content", "name"),
    [
        pytest.param(CONTENT.encode(), "source.csv", id="published"),
        pytest.param(pyzstd.compress(CONTENT.encode()), "source.csv.zst", id="compressed"),
        pytest.param(CONTENT.replace(";", ",").encode(), "source.csv", id="commas"),
        pytest.param(CONTENT.encode("utf-8-sig"), "source.csv", id="BOM"),
        pytest.param(CONTENT.replace("\n", "\r\n").encode(), "source.csv", id="CRLF"),
        pytest.param(CONTENT.replace(".", ",").encode(), "source.csv", id="decimal commas"),
        pytest.param(CONTENT.rstrip().encode(), "source.csv", id="no final line break"),
        pytest.param(f"{CONTENT}\n;;;;;;;;;\n".encode(), "source.csv", id="blank rows"),
        pytest.param((CONTENT + REGISTER_ROWS).encode(), "source.csv", id="repeated rows"),
    ],
)
def test_variants_of_the_file_load_the_same(register_path, content, name):
    assert import_bytes(register_path, content, name) == len(REGISTER_ROWS.splitlines())
    assert find_first_label(register_path) == "Van Kamstraat 125"


INVALID_FILES = pytest.mark.parametrize(
    ("content", "name", "expected_message"),
    [
        (b"", "source.csv", "lacks the columns straat"),
        (CONTENT.replace(";lon", ";x").encode(), "source.csv", "lacks the columns lon"),
        (f"{REGISTER_HEADER}\n".encode(), "source.csv", "no addresses"),
        (CONTENT.encode()[:-30], "source.csv", "truncated"),
        (CONTENT.encode()[:-5], "source.csv", "truncated"),
        (pyzstd.compress(CONTENT.encode())[:-10], "source.csv.zst", "truncated"),
        (CONTENT.encode(), "source.csv.zst", "not valid Zstandard"),
        (CONTENT.encode("cp1252"), "source.csv", "not UTF-8"),
        (CONTENT.replace("lat;lon", "lon;lat").encode(), "source.csv", "Line 2: lat='4.903001'"),
        (CONTENT.replace(";125;", ";12b;").encode(), "source.csv", "Line 5: huisnummer='12b'"),
        (CONTENT.replace("1074NR", "1074").encode(), "source.csv", "Line 8: postcode='1074'"),
        (f"{CONTENT}Schaarweg;9\n".encode(), "source.csv", "expected 10 fields, found 2"),
    ],
    ids=lambda value: value if isinstance(value, str) else "",
)


@INVALID_FILES
def test_error_names_the_cause(register_path, content, name, expected_message):
    with pytest.raises(AddressFileError, match=expected_message):
        import_bytes(register_path, content, name)


@INVALID_FILES
def test_failed_import_leaves_only_the_previous_register(
    register_path, content, name, expected_message
):
    import_bytes(register_path, f"{REGISTER_HEADER}\n{OTHER_ROW}".encode())

    with suppress(AddressFileError):
        import_bytes(register_path, content, name)

    assert find_first_label(register_path) == "Lokkenlaan 125"
    assert not register_path.with_suffix(".partial").exists()


def test_import_replaces_the_file_that_a_killed_import_left(register_path):
    register_path.parent.mkdir()
    register_path.with_suffix(".partial").write_text("incomplete")

    import_bytes(register_path, CONTENT.encode())

    assert find_first_label(register_path) == "Van Kamstraat 125"


def test_concurrent_import_is_rejected(register_path):
    with (
        FileLock(register_path.with_suffix(".lock")),
        pytest.raises(AddressFileError, match="Another import"),
    ):
        import_bytes(register_path, CONTENT.encode())


def test_unreadable_register_leaves_the_bundled_results(register_path):
    register_path.parent.mkdir()
    register_path.write_text("not a database")

    assert find_first_label(register_path) == "1074 ZX Amsterdam"


def test_running_server_searches_each_import(api, tmp_path):
    client = create_client(api)
    register_path = api.context.settings.address_register_path

    def get_first_label():
        return client.list_items("/places", query="1074 ZX 125", country="NL")[0]["label"]

    labels = [get_first_label()]
    for rows in (REGISTER_ROWS, OTHER_ROW):
        import_addresses(write_address_file(tmp_path, rows), register_path)
        labels.append(get_first_label())

    assert labels == ["1074 ZX Amsterdam", "Van Kamstraat 125", "Lokkenlaan 125"]


def test_search_route_ranks_streets_by_the_given_position(api, tmp_path):
    import_addresses(write_address_file(tmp_path), api.context.settings.address_register_path)

    items = create_client(api).list_items(
        "/places", query="Schaarweg", country="NL", lat=51.6, lng=6.0
    )

    assert items[0]["addressText"] == "Schaarweg, Bergen L"


def test_pin_route_suggests_the_nearest_address(api, tmp_path):
    import_addresses(write_address_file(tmp_path), api.context.settings.address_register_path)

    pin = read_json(create_client(api).get("/places/reverse", lat=52.3543, lng=4.903))

    assert pin["nearestAddress"] == "Van Kamstraat 125, 1074 ZX Amsterdam"
