"""Runs image work on other cores than the one that the server is pinned to."""

import os
import sys
from collections.abc import Callable
from contextlib import suppress
from typing import TypeVar

import anyio.to_thread

Result = TypeVar("Result")


async def run_on_other_core(function: Callable[[], Result]) -> Result:
    """libvips releases the GIL, so `function` runs in parallel with the requests."""

    def run_pinned() -> Result:
        _pin_thread_to_other_cores()
        return function()

    return await anyio.to_thread.run_sync(run_pinned)


def _pin_thread_to_other_cores() -> None:
    """Linux keeps an affinity for each thread, and the threads that libvips starts inherit it."""
    if sys.platform == "linux":
        other_cores = set(range(os.cpu_count() or 1)) - os.sched_getaffinity(os.getpid())
        # EINVAL if the server is not pinned, or its cgroup allows no other core.
        with suppress(OSError):
            os.sched_setaffinity(0, other_cores)
