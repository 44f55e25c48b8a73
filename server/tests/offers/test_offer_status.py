"""The status of an offer after its start, an expiry or a cancelled appointment."""

import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import (
    LATER_START,
    OFFER_START,
    WINDOW_END,
    build_offer_body,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    read_json,
    send_acceptance,
)


def test_lowest_price_excludes_an_offer_whose_start_has_passed(api):
    client = create_client(api)
    request = create_request(client)
    create_offer(create_professional(api), request, priceCents=2000)
    create_offer(create_professional(api), request, priceCents=5000, proposedStart=LATER_START)

    move_clock_to(api, OFFER_START)

    assert client.list_items("/requests")[0]["lowestPriceCents"] == 5000


def test_offer_whose_start_has_passed_can_be_accepted_with_a_new_start(api):
    client, professional = create_client(api), create_professional(api)
    offer = create_offer(professional, create_request(client))
    move_clock_to(api, OFFER_START)

    body = build_offer_body(proposedStart=LATER_START)
    edited_offer = read_json(professional.put(f"/offers/{offer['id']}", body))

    assert send_acceptance(client, edited_offer).is_success


def test_accepted_offer_has_the_status_of_its_appointment(api):
    client, professional = create_client(api), create_professional(api)
    appointment = create_appointment(client, professional)

    read_json(send_cancellation(client, appointment))

    request = read_json(professional.get(f"/requests/{appointment['requestId']}"))
    assert request["ownOffer"]["appointmentStatus"] == "cancelled"
    assert professional.list_items("/offers")[0]["appointmentStatus"] == "cancelled"


@pytest.mark.parametrize("operation", ["accept", "cancel", "edit", "offer"])
def test_write_on_an_expired_request_returns_the_reason(api, operation):
    client, professional = create_client(api), create_professional(api)
    other_professional = create_professional(api)
    request = create_request(client)
    offer = create_offer(professional, request)
    move_clock_to(api, WINDOW_END)
    request_path, body = f"/requests/{request['id']}", build_offer_body()
    operations = {
        "accept": lambda: send_acceptance(client, offer),
        "cancel": lambda: client.post(f"{request_path}/cancel"),
        "edit": lambda: professional.put(f"/offers/{offer['id']}", body),
        "offer": lambda: other_professional.post(f"{request_path}/offers", body),
    }

    error = operations[operation]().json()

    assert (error["code"], error["reason"]) == ("request_closed", "expired")


def test_write_on_a_cancelled_request_returns_no_reason(api):
    client = create_client(api)
    request = create_request(client)
    offer = create_offer(create_professional(api), request)
    read_json(client.post(f"/requests/{request['id']}/cancel"))

    assert "reason" not in send_acceptance(client, offer).json()
