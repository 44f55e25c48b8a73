"""The Socket.IO server. A socket is in one room for its user and one for its device session."""

from collections.abc import Mapping, Sequence

from socketio import AsyncServer

from koupe.db.transaction import Transaction
from koupe.realtime.guarded_server import NAMESPACE, GuardedServer
from koupe.realtime.rooms import IndexedRoomManager

# A client sends only its handshake and heartbeats.
MAX_MESSAGE_BYTES = 8 * 1024


def create_socket_server() -> GuardedServer:
    return GuardedServer(
        async_mode="asgi",
        client_manager=IndexedRoomManager(),
        # No origin check: a socket authenticates with a bearer token, never with a cookie.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_MESSAGE_BYTES,
    )


def get_user_room(user_id: str) -> str:
    return f"user:{user_id}"


def get_session_room(session_id: str) -> str:
    return f"session:{session_id}"


def list_socket_ids(server: AsyncServer, room: str) -> list[str]:
    return [socket_id for socket_id, _eio_sid in server.manager.get_participants(NAMESPACE, room)]


async def emit_to_users(
    server: AsyncServer, name: str, user_ids: Sequence[str], payload: Mapping[str, object]
) -> None:
    # python-socketio broadcasts to every socket when `to` is empty.
    if user_ids:
        await server.emit(name, payload, to=[get_user_room(user_id) for user_id in user_ids])


async def publish_transaction(server: GuardedServer, transaction: Transaction) -> None:
    """Disconnect the sessions that a committed transaction revoked, then emit its events."""
    for session_id in transaction.revoked_session_ids:
        await _disconnect_session(server, session_id)
    for event in transaction.events:
        await emit_to_users(server, event.name, event.user_ids, event.payload)


async def _disconnect_session(server: GuardedServer, session_id: str) -> None:
    room = get_session_room(session_id)
    participants = list(server.manager.get_participants(NAMESPACE, room))
    # A socket that is still in its handshake is rejected when it finds itself outside the room.
    await server.close_room(room)
    for socket_id, eio_sid in participants:
        if server.manager.is_connected(socket_id, NAMESPACE):
            await server.disconnect(socket_id)
            await server.close_transport(eio_sid)
