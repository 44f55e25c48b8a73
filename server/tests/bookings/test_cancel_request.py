from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
    read_error,
    read_json,
)


def test_cancelled_request_can_be_duplicated(api):
    client = create_client(api)

    request = read_json(client.post(f"/requests/{create_request(client)['id']}/cancel"))

    assert (request["status"], request["actions"]) == ("cancelled", ["duplicate"])


def test_cancel_request_declines_pending_offers(api):
    client, professional = create_client(api), create_professional(api)
    offer = create_offer(professional, create_request(client))

    client.post(f"/requests/{offer['requestId']}/cancel")

    [offer] = professional.list_items("/offers")
    assert (offer["status"], offer["closeReason"]) == ("declined", "request_cancelled")


def test_cancel_request_notifies_professionals_with_pending_offers(api):
    client, professional = create_client(api), create_professional(api)
    offer = create_offer(professional, create_request(client))

    client.post(f"/requests/{offer['requestId']}/cancel")

    assert list_notification_kinds(professional) == ["offer_declined"]


def test_booked_request_cannot_be_cancelled(api):
    client = create_client(api)
    appointment = create_appointment(client, create_professional(api))

    response = client.post(f"/requests/{appointment['requestId']}/cancel")

    assert read_error(response) == (409, "request_closed")


def test_request_of_another_client_cannot_be_cancelled(api):
    request = create_request(create_client(api))

    assert create_client(api).post(f"/requests/{request['id']}/cancel").status_code == 404
