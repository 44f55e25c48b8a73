"""The push gateway's interface, and its implementation over Socket.IO."""

from abc import ABC, abstractmethod
from collections.abc import Sequence
from dataclasses import dataclass, field

from socketio import AsyncServer
from sqlalchemy import update

from koupe.auth.models import DevicePlatform, DeviceSession
from koupe.db.transaction import Transaction
from koupe.realtime.sockets import emit_to_users


@dataclass(frozen=True)
class PushDevice:
    token: str
    platform: DevicePlatform


@dataclass(frozen=True)
class Push:
    # The notification's id, which is the same in every attempt.
    id: str
    user_id: str
    devices: Sequence[PushDevice]
    title: str
    body: str
    # The notification's kind and the ids of what it opens.
    data: dict[str, str]


@dataclass(frozen=True)
class PushResult:
    failed_push_ids: set[str] = field(default_factory=set)
    dead_tokens: set[str] = field(default_factory=set)


class PushGateway(ABC):
    @property
    def is_healthy(self) -> bool:
        return True

    def register(self, transaction: Transaction, *, session_id: str, device: PushDevice) -> None:
        """Store the token on the session, and clear it on any other session."""
        transaction.session.execute(
            update(DeviceSession)
            .where(DeviceSession.push_token == device.token)
            .values(push_token=None, platform=None)
        )
        transaction.session.execute(
            update(DeviceSession)
            .where(DeviceSession.id == session_id)
            .values(push_token=device.token, platform=device.platform)
        )

    @abstractmethod
    async def send(self, pushes: Sequence[Push]) -> PushResult:
        """Deliver `pushes`. A failure is reported in the result, not raised."""


class SocketPushGateway(PushGateway):
    """Reaches only running apps. A disconnected user does not count as a failure."""

    def __init__(self, socket_server: AsyncServer) -> None:
        self._socket_server = socket_server

    async def send(self, pushes: Sequence[Push]) -> PushResult:
        for push in pushes:
            payload = {"id": push.id, "title": push.title, "body": push.body, "data": push.data}
            await emit_to_users(self._socket_server, "push", [push.user_id], payload)
        return PushResult()
