import pytest

from tests.support.appointments import reload_appointment
from tests.support.blocks import insert_block
from tests.support.factories import (
    PREMISES,
    create_appointment,
    create_client,
    create_professional,
    move_clock_to,
    read_field_errors,
    read_json,
)
from tests.support.notifications import list_inbox_kinds

NEW_PREMISES = {"premisesAddress": "Ermou 5", "premisesLat": 37.976, "premisesLng": 23.732}
MOVE = {"movesAppointments": True}


def book_and_change_premises(api, place_type="premises"):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    appointment = create_appointment(client, professional, placeType=place_type)
    read_json(professional.put("/me/profile", NEW_PREMISES))
    return client, professional, appointment


def get_location(client, appointment):
    detail = reload_appointment(client, appointment)
    return detail["addressText"], detail["lat"], detail["lng"]


def count_notices(client):
    return list_inbox_kinds(client).count("appointment_address_changed")


def test_changing_the_premises_keeps_the_location_of_an_appointment(api):
    client, _, appointment = book_and_change_premises(api)

    assert get_location(client, appointment) == tuple(PREMISES.values())


@pytest.mark.parametrize(("place_type", "expected"), [("premises", 1), ("client", 0)])
def test_profile_counts_the_appointments_at_previous_premises(api, place_type, expected):
    _, professional, _ = book_and_change_premises(api, place_type)

    assert read_json(professional.get("/me/profile"))["movableAppointmentCount"] == expected


def test_move_copies_the_premises_to_the_appointment(api):
    client, professional, appointment = book_and_change_premises(api)

    read_json(professional.put("/me/profile", MOVE))

    assert get_location(client, appointment) == tuple(NEW_PREMISES.values())


def test_repeated_move_notifies_the_client_once(api):
    client, professional, _ = book_and_change_premises(api)

    read_json(professional.put("/me/profile", MOVE))
    read_json(professional.put("/me/profile", MOVE))

    assert count_notices(client) == 1


def test_move_notifies_a_client_who_blocked_the_professional(api):
    client, professional, _ = book_and_change_premises(api)
    insert_block(client, professional)

    read_json(professional.put("/me/profile", MOVE))

    assert count_notices(client) == 1


def test_move_excludes_an_appointment_that_has_started(api):
    client, professional, appointment = book_and_change_premises(api)
    move_clock_to(api, appointment["start"])

    read_json(professional.put("/me/profile", MOVE))

    assert get_location(client, appointment) == tuple(PREMISES.values())


def test_move_without_premises_is_a_field_error(api):
    response = create_professional(api).put("/me/profile", MOVE)

    assert read_field_errors(response) == {"movesAppointments": "premises_missing"}
