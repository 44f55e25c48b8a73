"""A bounded FIFO queue for each caller, so that one caller cannot occupy a shared resource."""

import asyncio
from collections import Counter
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from koupe.errors import OverloadedError


class KeyedQueue:
    def __init__(self, *, max_running_count: int, max_depth: int) -> None:
        """Both limits apply to each key. The depth counts running and waiting entries."""
        self._max_running_count = max_running_count
        self._max_depth = max_depth
        self._depths: Counter[str] = Counter()
        self._semaphores: dict[str, asyncio.Semaphore] = {}

    @asynccontextmanager
    async def acquire_slot(self, key: str) -> AsyncIterator[None]:
        """Wait for a slot, or raise OverloadedError if the queue of `key` is full."""
        if self._depths[key] >= self._max_depth:
            raise OverloadedError
        semaphore = self._semaphores.setdefault(key, asyncio.Semaphore(self._max_running_count))
        self._depths[key] += 1
        try:
            async with semaphore:
                yield
        finally:
            self._depths[key] -= 1
            if self._depths[key] == 0:
                del self._depths[key], self._semaphores[key]
