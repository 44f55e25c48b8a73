import pytest

from tests.support.factories import (
    WINDOW_END,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
)
from tests.support.offers import mark_offer_seen
from tests.support.requests import cancel_request, get_request


def test_request_of_another_client_is_not_found(api):
    request = create_request(create_client(api))

    assert create_client(api).get(f"/requests/{request['id']}").status_code == 404


def test_status_filter_splits_open_booked_and_closed(api):
    client = create_client(api)
    create_appointment(client, create_professional(api))
    create_request(client)
    cancel_request(client, create_request(client))
    create_request(client, date="2027-01-13")
    move_clock_to(api, WINDOW_END)

    statuses = {
        status: [request["status"] for request in client.list_items("/requests", status=status)]
        for status in ("open", "booked", "closed")
    }

    assert statuses == {"open": ["open"], "booked": ["booked"], "closed": ["cancelled", "expired"]}


@pytest.mark.parametrize(
    ("offset_seconds", "expected"),
    [(-1, ("open", ["edit", "cancel"])), (0, ("expired", ["duplicate"]))],
)
def test_request_expires_at_the_end_of_its_window(api, offset_seconds, expected):
    client = create_client(api)
    create_request(client)
    move_clock_to(api, WINDOW_END, seconds=offset_seconds)

    [request] = client.list_items("/requests")

    assert (request["status"], request["actions"]) == expected


def test_offer_count_and_lowest_price_exclude_withdrawn_offers(api):
    client, withdrawer = create_client(api), create_professional(api)
    request = create_request(client)
    for price_cents in (4800, 6200):
        create_offer(create_professional(api), request, priceCents=price_cents)
    withdrawer.post(f"/offers/{create_offer(withdrawer, request, priceCents=900)['id']}/withdraw")

    request = get_request(client, request)

    assert (request["offerCount"], request["lowestPriceCents"]) == (2, 4800)


def test_booked_request_includes_its_appointment(api):
    client = create_client(api)
    appointment = create_appointment(client, create_professional(api))

    assert client.list_items("/requests")[0]["booking"]["appointmentId"] == appointment["id"]


def test_locality_is_in_the_language_of_the_reader(api):
    assert "Αθήνα" in create_request(create_client(api, language="el"))["locality"]


def test_new_offer_count_excludes_seen_offers(api, client, professional):
    request = create_request(client)
    mark_offer_seen(client, create_offer(professional, request))

    create_offer(create_professional(api), request)

    assert client.list_items("/requests")[0]["newOfferCount"] == 1
