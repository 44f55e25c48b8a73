from datetime import timedelta

from tests.support.factories import (
    build_offer_body,
    build_request_body,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_error,
    read_json,
    send_acceptance,
)

HEADERS = {"Idempotency-Key": "key-1"}


def send_keyed_request(client, **overrides):
    return client.post("/requests", build_request_body(**overrides), headers=HEADERS)


def test_repeated_post_creates_one_request(api):
    client = create_client(api)

    first, second = read_json(send_keyed_request(client)), read_json(send_keyed_request(client))

    assert [row["id"] for row in client.list_items("/requests")] == [first["id"]] == [second["id"]]


def test_repeated_acceptance_returns_the_appointment(api):
    client = create_client(api)
    offer = create_offer(create_professional(api), create_request(client))

    first, second = (read_json(send_acceptance(client, offer, headers=HEADERS)) for _ in range(2))

    assert first == second


def test_repeat_returns_the_current_state(api):
    client = create_client(api)
    client.post(f"/requests/{read_json(send_keyed_request(client))['id']}/cancel")

    assert read_json(send_keyed_request(client))["status"] == "cancelled"


def test_key_with_another_body_is_a_conflict(api):
    client = create_client(api)
    send_keyed_request(client)

    assert read_error(send_keyed_request(client, timeTo="15:00")) == (409, "idempotency_key_reused")


def test_key_with_another_path_is_a_conflict(api):
    client, professional = create_client(api), create_professional(api)

    _first, second = (
        professional.post(
            f"/requests/{create_request(client)['id']}/offers", build_offer_body(), headers=HEADERS
        )
        for _ in range(2)
    )

    assert read_error(second) == (409, "idempotency_key_reused")


def test_keys_of_different_users_are_separate(api):
    first, second = (read_json(send_keyed_request(create_client(api))) for _ in range(2))

    assert first["id"] != second["id"]


def test_error_response_does_not_consume_the_key(api):
    client = create_client(api)
    send_keyed_request(client, date="2020-01-01")

    assert send_keyed_request(client).status_code == 201


def test_key_expires_after_24_hours(api):
    client = create_client(api)
    first = read_json(send_keyed_request(client))
    api.clock.advance(timedelta(hours=24))

    assert read_json(send_keyed_request(client))["id"] != first["id"]
