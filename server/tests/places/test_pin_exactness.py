import pytest

from tests.support.appointments import reload_appointment
from tests.support.factories import (
    PREMISES,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_json,
    send_acceptance,
)
from tests.support.places import find_first_place


@pytest.mark.parametrize("is_exact", [True, False])
def test_home_appointment_has_the_exactness_of_its_request(api, is_exact):
    client = create_client(api)
    offer = create_offer(create_professional(api), create_request(client, isPinExact=is_exact))

    assert read_json(send_acceptance(client, offer))["isPinExact"] is is_exact


@pytest.mark.parametrize("is_exact", [True, False])
def test_premises_appointment_has_the_exactness_of_the_premises(api, is_exact):
    professional = create_professional(api, **PREMISES, isPremisesPinExact=is_exact)

    appointment = create_appointment(create_client(api), professional, placeType="premises")

    assert appointment["isPinExact"] is is_exact


def test_moved_appointment_has_the_exactness_of_the_new_premises(api):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    appointment = create_appointment(client, professional, placeType="premises")
    update = {"premisesAddress": "Ermou 5", "isPremisesPinExact": False, "movesAppointments": True}

    read_json(professional.put("/me/profile", PREMISES | update))

    assert reload_appointment(client, appointment)["isPinExact"] is False


@pytest.mark.parametrize(("lat_offset", "expected"), [(0, False), (0.0002, True)])
def test_pin_without_a_stated_exactness_is_exact_once_moved_from_the_search_result(
    api, lat_offset, expected
):
    place = find_first_place("Ermou 25 Athens")

    request = create_request(create_client(api), lat=place.lat + lat_offset, lng=place.lng)

    assert request["isPinExact"] is expected


def test_edit_that_moves_the_pin_discards_its_previous_exactness(api):
    client = create_client(api)
    request = create_request(client, isPinExact=False)

    response = client.patch(f"/requests/{request['id']}", {"lat": request["lat"] + 0.001})

    assert read_json(response)["isPinExact"] is True
