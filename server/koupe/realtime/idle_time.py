"""Tells a socket how long ago its user's last event was.

Events are not replayed. The app fetches while it connects, and fetches again only if an event is
more recent than the start of that fetch.
"""

import time
from collections import deque
from collections.abc import Callable

from socketio import AsyncServer

from koupe.db.transaction import Transaction

HISTORY_SECONDS = 10


class EventHistory:
    def __init__(self, get_time: Callable[[], float] = time.monotonic) -> None:
        self._get_time = get_time
        self._start_time = get_time()
        self._recipients: deque[tuple[float, set[str]]] = deque()

    async def record_events(self, transaction: Transaction) -> None:
        now = self._get_time()
        while self._recipients and self._recipients[0][0] < now - HISTORY_SECONDS:
            self._recipients.popleft()
        if user_ids := set[str]().union(*(event.user_ids for event in transaction.events)):
            self._recipients.append((now, user_ids))

    def get_idle_seconds(self, user_id: str) -> float:
        """Return a lower bound, since the history starts with the process and is pruned."""
        event_times = (at for at, user_ids in reversed(self._recipients) if user_id in user_ids)
        return min(self._get_time() - next(event_times, self._start_time), HISTORY_SECONDS)


def add_idle_time_handler(server: AsyncServer, history: EventHistory) -> None:
    async def get_idle_ms(socket_id: str, *_arguments: object) -> int:
        session = await server.get_session(socket_id)
        return int(history.get_idle_seconds(session.get("user_id", "")) * 1000)

    server.on("idle-time", get_idle_ms)
