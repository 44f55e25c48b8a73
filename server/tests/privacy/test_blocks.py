import pytest

from tests.support.blocks import create_block, send_block
from tests.support.factories import (
    AMSTERDAM,
    TOMORROW,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_json,
)
from tests.support.notifications import list_notification_details


def test_blocked_professional_does_not_see_requests(client, professional):
    create_request(client)

    create_block(client, "professional", professional.id)

    assert professional.list_items("/requests/nearby") == []


def test_block_from_request_hides_all_requests_of_that_client(api, client, professional):
    request, _ = create_request(client), create_request(client)
    other_request = create_request(create_client(api))

    create_block(professional, "request", request["id"])

    nearby_ids = [entry["id"] for entry in professional.list_items("/requests/nearby")]
    assert nearby_ids == [other_request["id"]]


def test_blocked_professional_is_not_notified_of_requests(api, client, professional):
    create_block(client, "professional", professional.id)

    create_request(client)
    api.run_jobs()

    assert [request["notifiedCount"] for request in client.list_items("/requests")] == [0]


def test_block_withdraws_pairs_pending_offer_silently(client, professional):
    request = create_request(client)
    create_offer(professional, request)

    create_block(professional, "request", request["id"])

    assert [entry["offerCount"] for entry in client.list_items("/requests")] == [0]
    assert list_notification_details(client, "offer_withdrawn") == []


def test_block_keeps_offers_outside_pair(api, client, professional):
    other_client, other_professional = create_client(api), create_professional(api)
    create_offer(professional, create_request(other_client))
    create_offer(other_professional, create_request(client))

    create_block(client, "professional", professional.id)

    offers = professional.list_items("/offers") + other_professional.list_items("/offers")
    assert [offer["status"] for offer in offers] == ["pending", "pending"]


def test_block_keeps_appointment(client, professional):
    appointment = create_appointment(client, professional)

    create_block(client, "appointment", appointment["id"])

    assert [entry["status"] for entry in professional.list_items("/appointments")] == ["scheduled"]


def test_client_sees_blocked_professionals_name(client, professional):
    create_block(client, "professional", professional.id)

    assert [block["displayName"] for block in client.list_items("/me/blocks")] == ["Sofia Nikolaou"]


def test_professional_sees_name_of_booked_client(client, professional):
    appointment = create_appointment(client, professional)

    block = create_block(professional, "appointment", appointment["id"])

    assert (block["displayName"], block["request"]) == ("Eleni Papadaki", None)


def test_professional_sees_request_instead_of_unshared_name(client, professional):
    request = create_request(client)

    create_block(professional, "request", request["id"])

    [block] = professional.list_items("/me/blocks")
    expected = {"serviceType": "cut", "locality": request["locality"], "date": TOMORROW}
    assert (block["displayName"], block["request"]) == (None, expected)


def test_earlier_booking_does_not_name_anonymous_request(client, professional):
    create_appointment(client, professional)

    block = create_block(professional, "request", create_request(client)["id"])

    assert block["displayName"] is None


def test_blocked_person_does_not_see_block(client, professional):
    create_block(client, "professional", professional.id)

    assert professional.list_items("/me/blocks") == []


def test_blocked_person_cannot_delete_block(client, professional):
    block = create_block(client, "professional", professional.id)

    assert professional.delete(f"/me/blocks/{block['id']}").status_code == 404


def test_repeated_block_is_listed_once(client, professional):
    for _ in range(2):
        create_block(client, "professional", professional.id)

    assert len(client.list_items("/me/blocks")) == 1


def test_retry_with_idempotency_key_returns_block(client, professional):
    request, headers = create_request(client), {"Idempotency-Key": "first"}
    block = read_json(send_block(professional, "request", request["id"], headers=headers))

    assert send_block(professional, "request", request["id"], headers=headers).json() == block


def test_unblocking_shows_requests_again(client, professional):
    create_request(client)
    block = create_block(client, "professional", professional.id)

    client.delete(f"/me/blocks/{block['id']}")

    assert len(professional.list_items("/requests/nearby")) == 1


def test_client_cannot_block_own_request(client):
    assert send_block(client, "request", create_request(client)["id"]).status_code == 403


def test_professional_cannot_block_professional(api, professional):
    assert send_block(professional, "professional", create_professional(api).id).status_code == 403


def test_request_outside_area_cannot_be_blocked(client, professional):
    request = create_request(client, **AMSTERDAM)

    assert send_block(professional, "request", request["id"]).status_code == 404


def test_other_peoples_appointment_cannot_be_blocked(api, client, professional):
    appointment = create_appointment(client, professional)

    assert send_block(create_client(api), "appointment", appointment["id"]).status_code == 404


@pytest.mark.parametrize("target_type", ["request", "professional", "appointment"])
def test_unknown_target_is_not_found(client, target_type):
    assert send_block(client, target_type, "unknown").status_code == 404


def test_profile_has_callers_block_id(client, professional):
    block = create_block(client, "professional", professional.id)

    assert read_json(client.get(f"/professionals/{professional.id}"))["blockId"] == block["id"]


@pytest.mark.parametrize("is_client_blocking", [True, False])
def test_appointment_has_block_id_only_for_blocker(client, professional, is_client_blocking):
    blocker, blocked = (client, professional) if is_client_blocking else (professional, client)
    appointment = create_appointment(client, professional)

    block = create_block(blocker, "appointment", appointment["id"])

    block_ids = [actor.list_items("/appointments")[0]["blockId"] for actor in (blocker, blocked)]
    assert block_ids == [block["id"], None]


def test_appointment_omits_block_of_anonymous_request(client, professional):
    create_appointment(client, professional)

    create_block(professional, "request", create_request(client)["id"])

    assert professional.list_items("/appointments")[0]["blockId"] is None
