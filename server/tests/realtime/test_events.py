import pytest

from koupe.errors import NotFoundError
from tests.support.appointments import send_cancellation
from tests.support.factories import (
    ATHENS,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
)
from tests.support.live_server import connect_socket, flush_events, wait_until
from tests.support.notifications import create_second_session, notify_actor, set_preferences
from tests.support.offers import send_withdrawal
from tests.support.requests import cancel_request


def test_matching_professional_receives_new_request(live_api):
    with connect_socket(live_api, create_professional(live_api).token) as socket:
        request = create_request(create_client(live_api))

        assert socket.wait_for_event("request:new") == {"requestId": request["id"]}


def test_connected_professional_receives_the_push(live_api):
    with connect_socket(live_api, create_professional(live_api).token) as socket:
        request = create_request(create_client(live_api))

        push = socket.wait_for_event("push")

    assert push == {
        "id": push["id"],
        "title": "New request near you",
        "body": "Cut · Tue 12 Jan. Send your offer.",
        "data": {"kind": "new_request", "requestId": request["id"]},
    }


def test_professional_with_alerts_off_receives_the_event_but_no_push(live_api):
    professional = create_professional(live_api)
    set_preferences(professional, newRequests=False)

    with connect_socket(live_api, professional.token) as socket:
        request = create_request(create_client(live_api))
        live_api.run_jobs()
        flush_events(live_api, professional, socket)

    assert socket.events == [("request:new", {"requestId": request["id"]})]


@pytest.mark.parametrize(
    "profile", [{"areaLat": ATHENS["lat"] + 0.36}, {"verification": "pending"}]
)
def test_request_without_matches_reaches_no_professional(live_api, profile):
    professional = create_professional(live_api, **profile)

    with connect_socket(live_api, professional.token) as socket:
        create_request(create_client(live_api))
        live_api.run_jobs()
        flush_events(live_api, professional, socket)

    assert socket.events == []


def test_client_receives_events_for_creation_and_broadcast(live_api):
    client = create_client(live_api)

    with connect_socket(live_api, client.token) as socket:
        request = create_request(client)
        wait_until(lambda: len(socket.events) == 2)

    assert socket.events == [("request:changed", {"requestId": request["id"]})] * 2


def test_matching_professional_receives_request_cancellation(live_api):
    client = create_client(live_api)
    request = create_request(client)

    with connect_socket(live_api, create_professional(live_api).token) as socket:
        cancel_request(client, request)

        assert socket.wait_for_event("request:changed") == {"requestId": request["id"]}


def test_matching_professional_receives_request_change_on_client_deletion(live_api):
    client = create_client(live_api)
    request = create_request(client)

    with connect_socket(live_api, create_professional(live_api).token) as socket:
        client.delete("/me")

        assert socket.wait_for_event("request:changed") == {"requestId": request["id"]}


def test_client_receives_new_offer(live_api):
    client = create_client(live_api)
    request = create_request(client)

    with connect_socket(live_api, client.token) as socket:
        offer = create_offer(create_professional(live_api), request)

        expected = {"offerId": offer["id"], "requestId": request["id"]}
        assert socket.wait_for_event("offer:new") == expected


def test_client_receives_withdrawal(live_api):
    client, professional = create_client(live_api), create_professional(live_api)
    offer = create_offer(professional, create_request(client))

    with connect_socket(live_api, client.token) as socket:
        send_withdrawal(professional, offer)

        assert socket.wait_for_event("offer:changed")["offerId"] == offer["id"]


def test_competitor_receives_no_offer_event(live_api):
    competitor = create_professional(live_api)
    request = create_request(create_client(live_api))

    with connect_socket(live_api, competitor.token) as socket:
        create_offer(create_professional(live_api), request)
        flush_events(live_api, competitor, socket)

    assert socket.list_payloads("offer:new") == []


def test_other_party_receives_cancellation(live_api):
    client, professional = create_client(live_api), create_professional(live_api)
    appointment = create_appointment(client, professional)

    with connect_socket(live_api, professional.token) as socket:
        send_cancellation(client, appointment)

        assert socket.wait_for_event("appointment:cancelled")["appointmentId"] == appointment["id"]


def test_event_reaches_every_device_of_the_user(live_api):
    client = create_client(live_api)

    with (
        connect_socket(live_api, client.token) as phone,
        connect_socket(live_api, create_second_session(client).token) as tablet,
    ):
        notify_actor(client)

        assert phone.wait_for_event("push") == tablet.wait_for_event("push")


def test_event_of_a_rolled_back_transaction_is_dropped(live_api):
    client = create_client(live_api)

    def emit_then_fail(transaction):
        transaction.emit("notification:new", [client.id], {})
        raise NotFoundError

    with connect_socket(live_api, client.token) as socket:
        with pytest.raises(NotFoundError):
            live_api.run_transaction(emit_then_fail)
        flush_events(live_api, client, socket)

    assert socket.events == []
