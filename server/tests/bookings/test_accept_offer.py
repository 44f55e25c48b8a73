from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    send_acceptance,
)


def test_accept_offer_declines_other_offers(api):
    client = create_client(api)
    request = create_request(client)
    offers = [create_offer(create_professional(api), request) for _ in range(3)]

    send_acceptance(client, offers[1])

    statuses = [offer["status"] for offer in client.list_items(f"/requests/{request['id']}/offers")]
    assert statuses == ["declined", "accepted", "declined"]


def test_accept_offer_adds_appointment_to_both_calendars(api):
    client, professional = create_client(api), create_professional(api)

    appointment = create_appointment(client, professional)

    for actor in (client, professional):
        assert [item["id"] for item in actor.list_items("/appointments")] == [appointment["id"]]
