from collections.abc import Sequence

from socketio import AsyncServer

from koupe.notifications.push import Push, PushResult, SocketPushGateway


class FakePushGateway(SocketPushGateway):
    """Records each push, and forwards it over Socket.IO."""

    def __init__(self, socket_server: AsyncServer) -> None:
        super().__init__(socket_server)
        self.pushes: list[Push] = []

    async def send(self, pushes: Sequence[Push]) -> PushResult:
        self.pushes += pushes
        return await super().send(pushes)

    def list_pushes(self, user_id: str) -> list[Push]:
        return [push for push in self.pushes if push.user_id == user_id]
