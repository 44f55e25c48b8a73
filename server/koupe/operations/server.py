"""Serves an application with uvicorn."""

import gc
import signal
import socket
from collections.abc import Sequence
from types import FrameType

import structlog
import uvicorn
from starlette.types import ASGIApp
from uvicorn.protocols.websockets.websockets_sansio_impl import WebSocketsSansIOProtocol

from koupe.realtime.sockets import MAX_MESSAGE_BYTES

logger = structlog.get_logger()

# Longer than the app's 15 s timeout, after which the client has disconnected.
REQUEST_SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than nginx's `keepalive_timeout`, so that it never reuses a connection that is closing.
KEEP_ALIVE_TIMEOUT_SECONDS = 75
# With the default of 700, each list response starts several collections of live objects.
GC_ALLOCATION_THRESHOLD = 10_000
# A client sends one handshake, then a few bytes of heartbeat in each window.
MAX_SOCKET_INPUT_BYTES = 32 * 1024
SOCKET_INPUT_WINDOW_SECONDS = 10


class BoundedWebSocketProtocol(WebSocketsSansIOProtocol):
    """Aborts the connection of a peer that floods the server or does not read."""

    _window_end = 0.0
    _window_byte_count = 0

    def data_received(self, data: bytes) -> None:
        """Count before parsing, which blocks the event loop and continues after a close frame."""
        if self.loop.time() >= self._window_end:
            self._window_end = self.loop.time() + SOCKET_INPUT_WINDOW_SECONDS
            self._window_byte_count = 0
        self._window_byte_count += len(data)
        if self._window_byte_count > MAX_SOCKET_INPUT_BYTES:
            self.transport.abort()
        else:
            super().data_received(data)

    def pause_writing(self) -> None:
        """Abort when the send buffer is full, since uvicorn would still buffer a pong per ping."""
        self.transport.abort()


class Server(uvicorn.Server):
    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        # Modules and place data are never freed, so garbage collections can skip them.
        gc.freeze()
        gc.set_threshold(GC_ALLOCATION_THRESHOLD)
        logger.info("server_started", port=self.servers[0].sockets[0].getsockname()[1])

    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Stop gracefully on a repeated SIGINT too, which a terminal and a supervisor both send."""
        super().handle_exit(signal.SIGTERM, frame)


def build_server_config(
    app: ASGIApp, *, host: str, port: int, trusted_proxies: Sequence[str] = ()
) -> uvicorn.Config:
    return uvicorn.Config(
        app,
        host=host,
        port=port,
        lifespan="on",
        # The sans-I/O protocol without compression more than halves the memory per socket.
        ws=BoundedWebSocketProtocol,
        ws_per_message_deflate=False,
        ws_max_size=MAX_MESSAGE_BYTES,
        forwarded_allow_ips=list(trusted_proxies),
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=REQUEST_SHUTDOWN_TIMEOUT_SECONDS,
        server_header=False,
        # DateHeaderMiddleware sets it.
        date_header=False,
        # uvicorn's access log and INFO messages hold addresses and query strings.
        access_log=False,
        log_level="warning",
        log_config=None,
    )


def run_server(app: ASGIApp, *, host: str, port: int, trusted_proxies: Sequence[str] = ()) -> None:
    Server(build_server_config(app, host=host, port=port, trusted_proxies=trusted_proxies)).run()
