import pytest

from tests.support.appointments import reload_appointment, send_cancellation
from tests.support.factories import (
    ATHENS,
    PREMISES,
    create_appointment,
    create_client,
    create_professional,
    move_clock_to,
    read_json,
)
from tests.support.offers import book_another_professional
from tests.support.requests import get_request

PHONE = "+306912345678"


def get_client_contacts(professional, appointment):
    detail = reload_appointment(professional, appointment)
    return [
        detail["client"]["phone"],
        detail["client"]["email"],
        detail["addressText"],
        detail["lat"],
    ]


def test_accepted_professional_gets_contacts_and_address(api):
    client, professional = create_client(api), create_professional(api)

    contacts = get_client_contacts(professional, create_appointment(client, professional))

    assert contacts == [PHONE, client.email, "Filolaou 84", ATHENS["lat"]]


def test_declined_professional_gets_no_contacts(client, professional):
    appointment = book_another_professional(client, professional)

    request_text = str(get_request(professional, appointment["request"]))

    assert [value for value in (PHONE, client.email, "Filolaou") if value in request_text] == []


def test_declined_professional_cannot_read_the_appointment(client, professional):
    appointment = book_another_professional(client, professional)

    assert professional.get(f"/appointments/{appointment['id']}").status_code == 404


def test_appointment_at_the_premises_hides_the_address_of_the_client(api):
    professional = create_professional(api, **PREMISES)
    appointment = create_appointment(create_client(api), professional, placeType="premises")

    detail_text = str(reload_appointment(professional, appointment))

    assert [value for value in ("Filolaou", str(ATHENS["lat"])) if value in detail_text] == []


def test_appointment_keeps_the_premises_address_that_was_booked(api):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    appointment = create_appointment(client, professional, placeType="premises")

    read_json(professional.put("/me/profile", PREMISES | {"premisesAddress": "Solonos 1"}))

    assert reload_appointment(client, appointment)["addressText"] == PREMISES["premisesAddress"]


def test_cancellation_hides_contacts_and_address(api):
    client, professional = create_client(api), create_professional(api)
    appointment = create_appointment(client, professional)

    send_cancellation(client, appointment)

    assert get_client_contacts(professional, appointment) == [None] * 4


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, True), (1, False)])
def test_contacts_are_shared_until_30_days_after_the_end(api, offset_seconds, expected):
    professional = create_professional(api)
    appointment = create_appointment(create_client(api), professional)

    move_clock_to(api, appointment["end"], days=30, seconds=offset_seconds)

    assert any(get_client_contacts(professional, appointment)) is expected


@pytest.mark.parametrize(("profile", "expected"), [({}, None), ({"sharesPhone": True}, PHONE)])
def test_phone_of_the_professional_requires_shares_phone(api, profile, expected):
    professional = create_professional(api, **profile)

    appointment = create_appointment(create_client(api), professional)

    assert appointment["professionalPhone"] == expected


@pytest.mark.parametrize(
    ("period", "expected_hours"), [("upcoming", ["10", "12"]), ("past", ["14", "08"])]
)
def test_period_selects_and_orders_the_list(api, client, professional, period, expected_hours):
    appointments = {
        hour: create_appointment(client, professional, proposedStart=f"2027-01-12T{hour}:00Z")
        for hour in ("12", "08", "10", "14")
    }
    send_cancellation(client, appointments["14"])
    move_clock_to(api, "2027-01-12T10:30Z")

    items = client.list_items("/appointments", period=period)

    assert [item["start"][11:13] for item in items] == expected_hours
