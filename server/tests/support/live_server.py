"""Runs the application under uvicorn on a loopback port, with real Socket.IO clients."""

import time
from contextlib import contextmanager

import httpx
import socketio
import uvicorn
from anyio.from_thread import start_blocking_portal

from koupe.operations.server import build_server_config
from tests.support.api import Api, create_test_app

TIMEOUT_SECONDS = 10


def wait_until(condition):
    """Poll `condition` and return its first truthy value."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (value := condition()):
        assert time.monotonic() < deadline, f"The condition was false for {TIMEOUT_SECONDS} s."
        time.sleep(0.01)
    return value


@contextmanager
def start_live_api(data_directory, *, is_scheduler_paused=False, **options):
    """Yield an Api that the factories accept, over a database file, with the scheduler running."""
    app = create_test_app(data_directory, is_scheduler_paused=is_scheduler_paused, **options)
    server = uvicorn.Server(build_server_config(app, host="127.0.0.1", port=0))
    with start_blocking_portal() as portal:
        serve_task = portal.start_task_soon(server.serve)
        try:
            wait_until(lambda: server.started)
            host, port = server.servers[0].sockets[0].getsockname()
            with httpx.Client(
                base_url=f"http://{host}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
            ) as client:
                yield Api(app, client, portal)
        finally:
            server.should_exit = True
            serve_task.result()


class SocketClient:
    """Records the events that it receives, in order, as (name, payload)."""

    def __init__(self):
        self.events = []
        self.connect_error = None
        self.disconnect_reason = None
        self.client = socketio.AsyncClient(reconnection=False, handle_sigint=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.on("connect_error", lambda error: setattr(self, "connect_error", error))
        self.client.on("disconnect", lambda reason: setattr(self, "disconnect_reason", reason))

    def list_payloads(self, name):
        return [payload for event_name, payload in self.events if event_name == name]

    def wait_for_event(self, name):
        """Return the payload of the first event called `name`."""
        return wait_until(lambda: self.list_payloads(name))[0]


@contextmanager
def connect_socket(api, token=None, *, headers=None):
    """Yield a SocketClient once the server has accepted or rejected its handshake."""
    socket = SocketClient()
    api.portal.call(
        lambda: socket.client.connect(
            str(api.client.base_url),
            auth={"token": token} if token else None,
            headers=headers or {},
            transports=["websocket"],
            wait=False,
        )
    )
    try:
        wait_until(lambda: socket.client.namespaces or socket.connect_error)
        yield socket
    finally:
        api.portal.call(socket.client.disconnect)


def flush_events(api, actor, socket):
    """Wait until the actor's socket has received everything that was emitted before this call."""
    marker = {"marker": str(len(socket.events))}
    api.run_transaction(lambda transaction: transaction.emit("marker", [actor.id], marker))
    wait_until(lambda: marker in socket.list_payloads("marker"))
    socket.events.remove(("marker", marker))
