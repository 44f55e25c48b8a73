"""Authenticates a socket by the session token of its handshake."""

from collections.abc import Mapping

from fastapi.security.utils import get_authorization_scheme_param
from socketio import AsyncServer, exceptions

from koupe.auth.service import authenticate_session
from koupe.auth.tokens import decode_session_token
from koupe.db.database import Database
from koupe.errors import UnauthenticatedError
from koupe.realtime.sockets import get_session_room, get_user_room, list_socket_ids


def add_handshake_handler(server: AsyncServer, database: Database) -> None:
    async def handle_connect(socket_id: str, environ: Mapping[str, str], auth: object) -> None:
        try:
            await _join_rooms(server, database, socket_id, _read_token(environ, auth))
        except UnauthenticatedError as error:
            raise exceptions.ConnectionRefusedError(error.code) from error

    server.on("connect", handle_connect)


def _read_token(environ: Mapping[str, str], auth: object) -> str:
    """Read `auth.token`, since a browser's WebSocket cannot set headers, or the bearer header."""
    token = auth.get("token") if isinstance(auth, dict) else None
    if token is None:
        scheme, credentials = get_authorization_scheme_param(environ.get("HTTP_AUTHORIZATION"))
        token = credentials if scheme.lower() == "bearer" else None
    if not isinstance(token, str) or not token.isascii():
        raise UnauthenticatedError
    return token


async def _join_rooms(server: AsyncServer, database: Database, socket_id: str, token: str) -> None:
    session_id = decode_session_token(database.settings, token).session_id
    session_room = get_session_room(session_id)
    # Joined before the lookup, so that a revocation that commits meanwhile removes the socket.
    await server.enter_room(socket_id, session_room)
    user_id = await database.run_read_transaction(
        lambda transaction: authenticate_session(transaction, session_id=session_id).id
    )
    if socket_id not in list_socket_ids(server, session_room):
        raise UnauthenticatedError
    await server.enter_room(socket_id, get_user_room(user_id))
