import pytest

from tests.support.factories import (
    ATHENS,
    PREMISES,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    read_json,
    send_acceptance,
)

PHONE = "+306912345678"


def get_detail(actor, appointment):
    return read_json(actor.get(f"/appointments/{appointment['id']}"))


def get_client_contacts(professional, appointment):
    detail = get_detail(professional, appointment)
    return [
        detail["client"]["phone"],
        detail["client"]["email"],
        detail["addressText"],
        detail["lat"],
    ]


def test_accepted_professional_gets_contacts_and_address(module_api):
    client, professional = create_client(module_api), create_professional(module_api)

    contacts = get_client_contacts(professional, create_appointment(client, professional))

    assert contacts == [PHONE, client.email, "Filolaou 84", ATHENS["lat"]]


def test_declined_professional_gets_no_contacts(module_api):
    client, declined = create_client(module_api), create_professional(module_api)
    request = create_request(client)
    create_offer(declined, request)
    offer = create_offer(create_professional(module_api), request)
    appointment = read_json(send_acceptance(client, offer))

    request_text = str(read_json(declined.get(f"/requests/{request['id']}")))

    assert [value for value in (PHONE, client.email, "Filolaou") if value in request_text] == []
    assert declined.get(f"/appointments/{appointment['id']}").status_code == 404


def test_appointment_at_the_premises_hides_the_address_of_the_client(module_api):
    professional = create_professional(module_api, **PREMISES)
    appointment = create_appointment(create_client(module_api), professional, placeType="premises")

    detail_text = str(get_detail(professional, appointment))

    assert [value for value in ("Filolaou", str(ATHENS["lat"])) if value in detail_text] == []


def test_appointment_keeps_the_premises_address_that_was_booked(module_api):
    client, professional = create_client(module_api), create_professional(module_api, **PREMISES)
    appointment = create_appointment(client, professional, placeType="premises")

    read_json(professional.put("/me/profile", PREMISES | {"premisesAddress": "Solonos 1"}))

    assert get_detail(client, appointment)["addressText"] == PREMISES["premisesAddress"]


def test_cancellation_hides_contacts_and_address(module_api):
    client, professional = create_client(module_api), create_professional(module_api)
    appointment = create_appointment(client, professional)

    client.post(f"/appointments/{appointment['id']}/cancel")

    assert get_client_contacts(professional, appointment) == [None] * 4


@pytest.mark.parametrize(("offset_seconds", "expected"), [(-1, True), (1, False)])
def test_contacts_are_shared_until_30_days_after_the_end(api, offset_seconds, expected):
    professional = create_professional(api)
    appointment = create_appointment(create_client(api), professional)

    move_clock_to(api, appointment["end"], days=30, seconds=offset_seconds)

    assert any(get_client_contacts(professional, appointment)) is expected


@pytest.mark.parametrize(("profile", "expected"), [({}, None), ({"sharesPhone": True}, PHONE)])
def test_phone_of_the_professional_requires_shares_phone(module_api, profile, expected):
    professional = create_professional(module_api, **profile)

    appointment = create_appointment(create_client(module_api), professional)

    assert appointment["professionalPhone"] == expected


def test_upcoming_is_soonest_first_and_past_is_latest_first(api):
    client, professional = create_client(api), create_professional(api)
    appointments = {
        hour: create_appointment(client, professional, proposedStart=f"2027-01-12T{hour}:00Z")
        for hour in ("12", "08", "10", "14")
    }
    client.post(f"/appointments/{appointments['14']['id']}/cancel")
    move_clock_to(api, "2027-01-12T10:30Z")

    start_hours = {
        period: [row["start"][11:13] for row in client.list_items("/appointments", period=period)]
        for period in ("upcoming", "past")
    }

    assert start_hours == {"upcoming": ["10", "12"], "past": ["14", "08"]}
