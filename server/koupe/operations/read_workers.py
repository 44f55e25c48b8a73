"""Runs read-only worker processes that share one port."""

import multiprocessing
import os
import signal
import socket
import sys
from collections.abc import Callable
from multiprocessing.connection import wait

import structlog
from starlette.types import ASGIApp

from koupe.operations.migration import require_migrated_database
from koupe.operations.server import Server, build_server_config
from koupe.operations.startup import lock_schema
from koupe.settings import Settings

logger = structlog.get_logger()


def run_read_workers(
    settings: Settings, build_app: Callable[[], ASGIApp], *, worker_count: int, host: str, port: int
) -> int:
    """Block until SIGTERM, SIGINT or a worker's exit. Return the exit code for the command."""
    # SO_REUSEPORT spreads connections evenly. On one shared socket, a worker accepts a whole burst.
    listeners = [socket.create_server((host, port), reuse_port=True)]
    port = listeners[0].getsockname()[1]
    listeners += [
        socket.create_server((host, port), reuse_port=True) for _ in range(1, worker_count)
    ]
    # Forked, so that the workers share the memory of the imported modules.
    workers = [
        multiprocessing.get_context("fork").Process(
            target=_run_worker, args=(settings, build_app, listeners, index)
        )
        for index in range(worker_count)
    ]
    for worker in workers:
        worker.start()
    # A listener without a worker would accept connections and never answer them.
    for listener in listeners:
        listener.close()
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        wait([worker.sentinel for worker in workers])
    except KeyboardInterrupt:
        return 0
    else:
        logger.error("read_worker_exited")
        return 1
    finally:
        for worker in workers:
            worker.terminate()
        for worker in workers:
            worker.join()


def _run_worker(
    settings: Settings, build_app: Callable[[], ASGIApp], listeners: list[socket.socket], index: int
) -> None:
    listener = listeners.pop(index)
    for other_listener in listeners:
        other_listener.close()
    _pin_to_core(index)
    with lock_schema(settings, is_exclusive=False):
        require_migrated_database(settings)
        host, port = listener.getsockname()
        proxies = [str(settings.trusted_proxy)]
        config = build_server_config(build_app(), host=host, port=port, trusted_proxies=proxies)
        Server(config).run([listener])


def _pin_to_core(index: int) -> None:
    """The GIL runs one thread at a time, and transferring it between cores reduces throughput."""
    if sys.platform == "linux":
        cores = sorted(os.sched_getaffinity(0))
        os.sched_setaffinity(0, {cores[index % len(cores)]})
