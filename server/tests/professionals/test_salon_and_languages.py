import pytest

from tests.support.factories import (
    create_offer,
    create_professional,
    create_request,
    read_field_errors,
    read_json,
)


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("salonName", " Studio  Chalkos", "Studio Chalkos"),
        ("spokenLanguages", ["el", "en", "el"], ["el", "en"]),
    ],
)
def test_offer_has_the_normalized_profile_field(api, client, field_name, value, expected):
    request = create_request(client)

    create_offer(create_professional(api, **{field_name: value}), request)

    [offer] = client.list_items(f"/requests/{request['id']}/offers")
    assert offer["professional"][field_name] == expected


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
