import pytest

from tests.support.factories import create_client
from tests.support.notifications import create_second_session, notify_actor, register_push_token


def list_pushed_tokens(actor):
    notify_actor(actor)
    actor.api.run_jobs()
    push = actor.api.push_gateway.list_pushes(actor.id)[-1]
    return sorted(device.token for device in push.devices)


def test_push_is_sent_to_every_device(api):
    client = create_client(api)

    register_push_token(client, "phone")
    register_push_token(create_second_session(client), "tablet", "ios")

    assert list_pushed_tokens(client) == ["phone", "tablet"]


def test_new_token_replaces_the_sessions_token(api):
    client = create_client(api)
    register_push_token(client, "old")

    register_push_token(client, "new")

    assert list_pushed_tokens(client) == ["new"]


def test_repeated_registration_keeps_the_token(api):
    client = create_client(api)
    register_push_token(client, "phone")

    register_push_token(client, "phone")

    assert list_pushed_tokens(client) == ["phone"]


def test_token_of_shared_phone_moves_to_the_next_user(api):
    first_user, second_user = create_client(api), create_client(api)
    register_push_token(first_user, "phone")

    register_push_token(second_user, "phone")

    assert (list_pushed_tokens(first_user), list_pushed_tokens(second_user)) == ([], ["phone"])


def test_sign_out_removes_the_token(api):
    client = create_client(api)
    register_push_token(client, "phone")

    client.delete("/auth/sessions/current")

    assert list_pushed_tokens(client) == []


@pytest.mark.parametrize("token", ["", "two words", "x" * 4097])
def test_malformed_token_is_a_field_error(api, token):
    response = create_client(api).put("/me/push-token", {"token": token, "platform": "ios"})

    assert list(response.json()["fields"]) == ["token"]
