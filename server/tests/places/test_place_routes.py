import pytest

from tests.support.factories import create_client, read_json

PATHS = ["/places?query=athens&country=GR&language=en", "/places/reverse?lat=38&lng=23.7"]


def test_search_returns_a_page_of_places(api):
    page = read_json(create_client(api).get("/places", query="Ermou 25 Athens", country="GR"))

    assert page["nextCursor"] is None
    assert page["items"][0] == {
        "label": "Ermou 25",
        "detail": "Syntagma, 105 63 Athens, Attica",
        "addressText": "Ermou 25, 105 63 Athens",
        "street": "Ermou",
        "houseNumber": "25",
        "areaText": "105 63 Athens",
        "isAreaTyped": True,
        "lat": pytest.approx(37.976, abs=0.005),
        "lng": pytest.approx(23.731, abs=0.005),
        "country": "GR",
        "precision": "street",
    }


def test_search_defaults_to_the_callers_language(api):
    items = create_client(api, language="el").list_items("/places", query="athens", country="GR")
    assert items[0]["label"] == "Αθήνα"


def test_language_parameter_overrides_the_callers_language(api):
    client = create_client(api, language="el")
    items = client.list_items("/places", query="athens", country="GR", language="nl")
    assert items[0]["label"] == "Athene"


@pytest.mark.parametrize(("length", "expected_status"), [(0, 200), (200, 200), (201, 422)])
def test_query_length_is_limited(api, length, expected_status):
    response = create_client(api).get("/places", query="q" * length, country="GR")
    assert response.status_code == expected_status


def test_pin_is_named_in_the_callers_language(api):
    response = create_client(api, language="el").get("/places/reverse", lat=37.968, lng=23.745)
    assert read_json(response) == {
        "country": "GR",
        "locality": "Παγκράτι, Αθήνα",
        "nearestAddress": None,
    }


def test_pin_abroad_has_no_country_or_locality(api):
    response = create_client(api).get("/places/reverse", lat=50.776, lng=6.084)
    assert read_json(response) == {"country": None, "locality": None, "nearestAddress": None}


@pytest.mark.parametrize("lat", ["91", "nan", "inf", "north"])
def test_invalid_latitude_is_rejected(api, lat):
    assert create_client(api).get("/places/reverse", lat=lat, lng=6).status_code == 422


@pytest.mark.parametrize("path", PATHS)
def test_anonymous_caller_is_rejected(api, path):
    assert api.client.get(f"/v1{path}").status_code == 401


@pytest.mark.parametrize("path", PATHS)
def test_revoked_session_is_rejected(api, path):
    client = create_client(api)
    client.delete("/auth/sessions/current")

    assert client.request("GET", path).status_code == 401
