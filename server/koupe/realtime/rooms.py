"""A client manager whose disconnect does not depend on the number of sockets."""

from collections import defaultdict
from collections.abc import Iterator, Sequence

from socketio import AsyncManager


class IndexedRoomManager(AsyncManager):
    """python-socketio visits every room on a disconnect, so this class keeps the rooms itself.

    It serves one namespace, and a socket is not in a room named after its own id.
    """

    def __init__(self) -> None:
        super().__init__()
        self._socket_ids_by_room: defaultdict[str, set[str]] = defaultdict(set)
        self._rooms_by_socket_id: defaultdict[str, set[str]] = defaultdict(set)

    async def pre_connect(self, eio_sid: str, namespace: str) -> str | None:
        sid: str | None = await super().pre_connect(eio_sid, namespace)
        await super().leave_room(sid, namespace, sid)
        return sid

    async def disconnect(self, sid: str, namespace: str, **options: object) -> None:
        for room in list(self._rooms_by_socket_id.get(sid, ())):
            await self.leave_room(sid, namespace, room)
        await super().disconnect(sid, namespace, **options)

    async def enter_room(self, sid: str, namespace: str, room: str) -> None:
        self._socket_ids_by_room[room].add(sid)
        self._rooms_by_socket_id[sid].add(room)

    async def leave_room(self, sid: str, namespace: str, room: str) -> None:
        _remove_member(self._socket_ids_by_room, room, sid)
        _remove_member(self._rooms_by_socket_id, sid, room)

    async def close_room(self, room: str, namespace: str) -> None:
        for sid in list(self._socket_ids_by_room.get(room, ())):
            await self.leave_room(sid, namespace, room)

    def get_participants(
        self, namespace: str, room: str | Sequence[str]
    ) -> Iterator[tuple[str, str]]:
        rooms = [room] if isinstance(room, str) else room
        for sid in {sid for name in rooms for sid in self._socket_ids_by_room.get(name, ())}:
            yield sid, self.eio_sid_from_sid(sid, namespace)


def _remove_member(groups: defaultdict[str, set[str]], key: str, member: str) -> None:
    groups[key].discard(member)
    if not groups[key]:
        del groups[key]
