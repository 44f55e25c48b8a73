"""A Socket.IO server that closes the transport of a peer that it will not serve.

python-socketio only leaves the namespace, so such a peer could keep its connection and make the
server queue replies without limit.
"""

import asyncio
import re
from collections.abc import Mapping
from urllib.parse import parse_qs

from socketio import AsyncServer, packet
from starlette.types import Message, Receive, Scope, Send

NAMESPACE = "/"
AUTHENTICATION_TIMEOUT_SECONDS = 10
MAX_UNAUTHENTICATED_COUNT = 1000
MAX_QUEUED_PACKET_COUNT = 1000
# Engine.IO's close, probe, pong and upgrade, and Socket.IO's connect, disconnect and event.
CLIENT_FRAME_PATTERN = re.compile(r"1|2probe|3|5|4[012].*", re.DOTALL)


class GuardedServer(AsyncServer):
    """A peer may connect once, to the default namespace. Its events are ignored."""

    def __init__(self, **options: object) -> None:
        super().__init__(**options)
        # Keyed by Engine.IO session id, oldest first.
        self._authentication_timers: dict[str, asyncio.Task[None]] = {}

    async def close_transport(self, eio_sid: str) -> None:
        """Send what is queued, then close. `eio.disconnect` would wait for the peer to read."""
        if socket := self.eio.sockets.pop(eio_sid, None):
            await socket.close(wait=False)
            # Ends the WebSocket's writer task, which then closes the WebSocket.
            socket.queue.put_nowait(None)

    async def handle_request(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def receive_valid_frame() -> Message:
            message = await receive()
            is_frame = message["type"] == "websocket.receive"
            if is_frame and not CLIENT_FRAME_PATTERN.fullmatch(message.get("text") or ""):
                return {"type": "websocket.disconnect"}
            return message

        # A long-polling peer can fill its queue with replies by posting and never polling.
        for eio_sid in parse_qs(scope["query_string"].decode("latin-1")).get("sid", ()):
            await self._close_if_queue_is_full(eio_sid)
        await super().handle_request(scope, receive_valid_frame, send)

    async def _handle_eio_connect(self, eio_sid: str, environ: Mapping[str, object]) -> None:
        await super()._handle_eio_connect(eio_sid, environ)
        timers = self._authentication_timers
        timers[eio_sid] = asyncio.create_task(self._close_after_timeout(eio_sid))
        if len(timers) > MAX_UNAUTHENTICATED_COUNT:
            await self.close_transport(next(iter(timers)))

    async def _handle_eio_disconnect(self, eio_sid: str, reason: str) -> None:
        self._cancel_timer(eio_sid)
        await super()._handle_eio_disconnect(eio_sid, reason)

    async def _handle_eio_message(self, eio_sid: str, data: object) -> None:
        if eio_sid not in self.eio.sockets:
            return
        packet_type = _parse_packet_type(data)
        is_authenticated = eio_sid not in self._authentication_timers
        if packet_type == packet.CONNECT and not is_authenticated:
            await super()._handle_eio_message(eio_sid, data)
            socket_id = self.manager.sid_from_eio_sid(eio_sid, NAMESPACE)
            if self.manager.is_connected(socket_id, NAMESPACE):
                self._cancel_timer(eio_sid)
            else:
                await self.close_transport(eio_sid)
        elif packet_type != packet.EVENT or not is_authenticated:
            await self.close_transport(eio_sid)

    async def _send_eio_packet(self, eio_sid: str, eio_packet: object) -> None:
        await super()._send_eio_packet(eio_sid, eio_packet)
        await self._close_if_queue_is_full(eio_sid)

    async def _close_if_queue_is_full(self, eio_sid: str) -> None:
        socket = self.eio.sockets.get(eio_sid)
        if socket and socket.queue.qsize() > MAX_QUEUED_PACKET_COUNT:
            await self.close_transport(eio_sid)

    async def _close_after_timeout(self, eio_sid: str) -> None:
        await asyncio.sleep(AUTHENTICATION_TIMEOUT_SECONDS)
        # Removed first, so that the disconnect does not cancel this task.
        del self._authentication_timers[eio_sid]
        await self.close_transport(eio_sid)

    def _cancel_timer(self, eio_sid: str) -> None:
        if timer := self._authentication_timers.pop(eio_sid, None):
            timer.cancel()


def _parse_packet_type(data: object) -> int | None:
    """Return None for a malformed packet, or one for another namespace."""
    if not isinstance(data, str):
        return None
    try:
        parsed = packet.Packet(encoded_packet=data)
    except (ValueError, RecursionError):
        return None
    return parsed.packet_type if parsed.namespace in (None, NAMESPACE) else None
