import json
from contextlib import contextmanager, suppress

import pytest
from websockets.exceptions import ConnectionClosed
from websockets.sync.client import connect

from koupe.operations.server import MAX_SOCKET_INPUT_BYTES
from koupe.realtime import guarded_server
from tests.support.factories import create_client
from tests.support.live_server import TIMEOUT_SECONDS, start_live_api
from tests.support.notifications import notify_actor

CLOSE_TIMEOUT_SECONDS = guarded_server.AUTHENTICATION_TIMEOUT_SECONDS - 1
POLLING_PATH = "/socket.io/?EIO=4&transport=polling"


@pytest.fixture(scope="module")
def api(tmp_path_factory):
    with start_live_api(tmp_path_factory.mktemp("api"), is_scheduler_paused=True) as live_api:
        yield live_api


@contextmanager
def open_websocket(api, token=None):
    """Yield a raw WebSocket, which unlike a Socket.IO client never closes by itself."""
    url = f"ws://127.0.0.1:{api.client.base_url.port}/socket.io/?EIO=4&transport=websocket"
    with connect(url, proxy=None) as websocket:
        websocket.recv(TIMEOUT_SECONDS)
        if token:
            websocket.send(build_connect_packet(token))
            assert websocket.recv(TIMEOUT_SECONDS).startswith("40")
        yield websocket


def build_connect_packet(token):
    return "40" + json.dumps({"token": token})


def assert_closed_by_server(websocket):
    """Raises TimeoutError, before the authentication timeout, if the connection stays open."""
    with suppress(ConnectionClosed):
        while True:
            websocket.recv(CLOSE_TIMEOUT_SECONDS)


def open_polling_session(api):
    session_id = json.loads(api.client.get(POLLING_PATH).text.removeprefix("0"))["sid"]
    url = f"{POLLING_PATH}&sid={session_id}"
    client = create_client(api)
    api.client.post(url, content=build_connect_packet(client.token))
    return client, url


@pytest.mark.parametrize(
    "frame",
    ["40", build_connect_packet("invalid"), "40/unknown,", '42["event"]'],
    ids=["no token", "invalid token", "unknown namespace", "event"],
)
def test_unauthenticated_packet_closes_the_transport(api, frame):
    with open_websocket(api) as websocket:
        websocket.send(frame)

        assert_closed_by_server(websocket)


@pytest.mark.parametrize(
    "frame",
    ["", "x", "9", "4", "42{", "42" + "[" * 5000, "41e5", b"\0", "40"],
    ids=lambda frame: ascii(frame[:4]),
)
def test_malformed_or_repeated_packet_closes_the_transport_without_a_log_record(api, frame, caplog):
    with open_websocket(api, create_client(api).token) as websocket:
        websocket.send(frame)

        assert_closed_by_server(websocket)
    assert [record for record in caplog.records if record.levelname == "ERROR"] == []


def test_event_of_an_authenticated_socket_is_ignored(api):
    client = create_client(api)
    with open_websocket(api, client.token) as websocket:
        websocket.send('421["idle-time"]')
        websocket.ping().wait(TIMEOUT_SECONDS)

        notify_actor(client)

        assert "notification:new" in websocket.recv(TIMEOUT_SECONDS)


def test_input_over_the_rate_limit_aborts_the_connection(api):
    event = "42" + json.dumps(["event", "x" * 4096])
    with open_websocket(api, create_client(api).token) as websocket:
        with suppress(ConnectionClosed):
            for _ in range(MAX_SOCKET_INPUT_BYTES // 4096):
                websocket.send(event)

        assert_closed_by_server(websocket)


def test_revocation_closes_the_transport(api):
    client = create_client(api)
    with open_websocket(api, client.token) as websocket:
        client.delete("/auth/sessions/current")

        assert_closed_by_server(websocket)


def test_authentication_timeout_closes_the_transport(api, monkeypatch):
    monkeypatch.setattr(guarded_server, "AUTHENTICATION_TIMEOUT_SECONDS", 0.01)

    with open_websocket(api) as websocket:
        assert_closed_by_server(websocket)


def test_only_the_oldest_unauthenticated_socket_is_closed_over_the_limit(api, monkeypatch):
    monkeypatch.setattr(guarded_server, "MAX_UNAUTHENTICATED_COUNT", 1)
    client = create_client(api)

    with (
        open_websocket(api, client.token) as authenticated,
        open_websocket(api) as oldest,
        open_websocket(api),
    ):
        assert_closed_by_server(oldest)
        notify_actor(client)
        assert "notification:new" in authenticated.recv(TIMEOUT_SECONDS)


def test_full_send_buffer_aborts_the_connection(api):
    client = create_client(api)
    payload = {"padding": "x" * 1_000_000}
    with open_websocket(api, client.token) as websocket:
        # More than the buffers of both kernels and of the client library hold.
        for _ in range(40):
            api.run_transaction(lambda transaction: transaction.emit("large", [client.id], payload))

        assert_closed_by_server(websocket)


def test_polling_session_with_a_full_event_queue_is_closed(api, monkeypatch):
    monkeypatch.setattr(guarded_server, "MAX_QUEUED_PACKET_COUNT", 2)
    client, url = open_polling_session(api)

    for _ in range(2):
        notify_actor(client)

    assert api.client.get(url).status_code == 400


def test_polling_session_that_posts_and_never_polls_is_closed(api, monkeypatch):
    monkeypatch.setattr(guarded_server, "MAX_QUEUED_PACKET_COUNT", 2)
    _client, url = open_polling_session(api)

    # The server replies to each upgrade packet.
    statuses = [api.client.post(url, content="5").status_code for _ in range(3)]

    assert statuses == [200, 200, 400]
