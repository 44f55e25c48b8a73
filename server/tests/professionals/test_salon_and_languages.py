import pytest

from tests.support.factories import (
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_field_errors,
    read_json,
)


def test_offer_has_the_salon_name_and_languages(api):
    client = create_client(api)
    request = create_request(client)
    author = create_professional(
        api, salonName=" Studio  Chalkos", spokenLanguages=["el", "en", "el"]
    )
    create_offer(author, request)

    [offer] = client.list_items(f"/requests/{request['id']}/offers")

    assert offer["professional"]["salonName"] == "Studio Chalkos"
    assert offer["professional"]["spokenLanguages"] == ["el", "en"]


@pytest.mark.parametrize(
    ("body", "expected_name"),
    [({"salonName": None}, None), ({"salonName": " "}, None), ({"bio": "Barber."}, "Chalkos")],
)
def test_only_an_empty_salon_name_removes_it(api, body, expected_name):
    professional = create_professional(api, salonName="Chalkos")

    assert read_json(professional.put("/me/profile", body))["salonName"] == expected_name


def test_unknown_language_is_a_field_error(api):
    response = create_professional(api).put("/me/profile", {"spokenLanguages": ["xx"]})

    [field_name] = read_field_errors(response)
    assert field_name.startswith("spokenLanguages")
