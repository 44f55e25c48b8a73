import json
from datetime import timedelta

import pytest

from koupe.auth.models import DeviceSession
from koupe.auth.service import SESSION_LIFETIME, revoke_sessions
from tests.support.factories import create_client
from tests.support.live_server import connect_socket, start_live_api, wait_until
from tests.support.notifications import create_second_session, notify_actor, run_jobs_after

CONNECT_ERROR = {"message": "unauthenticated"}
CONNECT_PACKET_TYPE = "40"


def test_auth_token_is_accepted(live_api):
    client = create_client(live_api)

    with connect_socket(live_api, client.token) as socket:
        notify_actor(client)

        assert socket.wait_for_event("notification:new") == {}


def test_bearer_header_is_accepted(live_api):
    client = create_client(live_api)

    with connect_socket(live_api, headers={"Authorization": f"Bearer {client.token}"}) as socket:
        notify_actor(client)

        assert socket.wait_for_event("notification:new") == {}


def test_handshake_over_http_polling_is_accepted(live_api):
    url = "/socket.io/?EIO=4&transport=polling"
    url += "&sid=" + json.loads(live_api.client.get(url).text.removeprefix("0"))["sid"]
    auth = json.dumps({"token": create_client(live_api).token})

    live_api.client.post(url, content=CONNECT_PACKET_TYPE + auth)

    assert live_api.client.get(url).text.startswith(CONNECT_PACKET_TYPE)


def test_origin_header_of_a_phone_behind_a_proxy_is_accepted(live_api):
    headers = {"Origin": "https://api.example.com"}

    with connect_socket(live_api, create_client(live_api).token, headers=headers) as socket:
        assert socket.connect_error is None


@pytest.mark.parametrize("token", [None, "not-a-token", 7, "\ud800"], ids=ascii)
def test_missing_or_malformed_token_is_rejected(live_api, token):
    with connect_socket(live_api, token) as socket:
        assert socket.connect_error == CONNECT_ERROR


def test_signed_out_session_is_rejected(live_api):
    client = create_client(live_api)
    client.delete("/auth/sessions/current")

    with connect_socket(live_api, client.token) as socket:
        assert socket.connect_error == CONNECT_ERROR


def test_session_revoked_during_the_handshake_is_rejected(tmp_path, monkeypatch):
    with start_live_api(tmp_path, is_scheduler_paused=True) as api:
        client, database = create_client(api), api.context.database
        run_read_transaction = database.run_read_transaction

        async def read_then_revoke(function):
            result = await run_read_transaction(function)
            await database.run_write_transaction(
                revoke_sessions, DeviceSession.user_id == client.id
            )
            return result

        monkeypatch.setattr(database, "run_read_transaction", read_then_revoke)

        with connect_socket(api, client.token) as socket:
            assert socket.connect_error == CONNECT_ERROR


@pytest.mark.parametrize("path", ["/auth/sessions/current", "/me"])
def test_revocation_disconnects_the_socket(live_api, path):
    client = create_client(live_api)

    with connect_socket(live_api, client.token) as socket:
        client.delete(path)

        assert wait_until(lambda: socket.disconnect_reason) == "server disconnect"


def test_sign_out_keeps_the_other_device_connected(live_api):
    client = create_client(live_api)

    with connect_socket(live_api, create_second_session(client).token) as socket:
        client.delete("/auth/sessions/current")
        notify_actor(client)

        assert socket.wait_for_event("notification:new") == {}


def test_expired_session_is_disconnected(live_api):
    with connect_socket(live_api, create_client(live_api).token) as socket:
        run_jobs_after(live_api, SESSION_LIFETIME + timedelta(seconds=1))

        assert wait_until(lambda: socket.disconnect_reason) == "server disconnect"
