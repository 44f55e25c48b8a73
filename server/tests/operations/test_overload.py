import asyncio
import threading
from contextlib import ExitStack, contextmanager

import pytest

from koupe.db.database import READER_COUNT
from koupe.errors import OverloadedError
from koupe.middleware import overload
from koupe.middleware.keyed_queue import KeyedQueue
from tests.support.factories import create_client, read_error, read_json
from tests.support.live_server import start_live_api, wait_until
from tests.support.raw_http import build_bearer_header, open_request


@pytest.fixture(scope="module")
def api(tmp_path_factory):
    with start_live_api(tmp_path_factory.mktemp("api"), is_scheduler_paused=True) as live_api:
        yield live_api


@contextmanager
def block_queue(api, queue_name):
    """Occupy every thread of the database's "read" or "write" queue."""
    database, release_event = api.context.database, threading.Event()
    run_transaction, thread_count = {
        "read": (database.run_read_transaction, READER_COUNT),
        "write": (database.run_write_transaction, 1),
    }[queue_name]
    for _ in range(thread_count):
        api.portal.start_task_soon(run_transaction, lambda _transaction: release_event.wait())
    try:
        wait_until(lambda: database.pending_counts[queue_name] == thread_count)
        yield
    finally:
        release_event.set()
        wait_until(lambda: database.pending_counts[queue_name] == 0)


def count_waiting_reads(api):
    return api.context.database.pending_counts["read"] - READER_COUNT


def open_read(actor):
    return open_request(actor.api, "GET", "/v1/me", build_bearer_header(actor))


def test_full_read_queue_returns_503_with_retry_after(api, monkeypatch):
    monkeypatch.setattr(overload, "MAX_QUEUED_READS", READER_COUNT)
    client = create_client(api)

    with block_queue(api, "read"):
        response = client.get("/me")

    assert (*read_error(response), response.headers["Retry-After"]) == (503, "overloaded", "2")


def test_full_write_queue_rejects_a_write_without_applying_it(api, monkeypatch):
    monkeypatch.setattr(overload, "MAX_QUEUED_WRITES", 1)
    client = create_client(api)

    with block_queue(api, "write"):
        assert read_error(client.patch("/me", {"language": "nl"})) == (503, "overloaded")

    assert read_json(client.get("/me"))["language"] == "en"


def test_full_write_queue_does_not_reject_reads(api, monkeypatch):
    monkeypatch.setattr(overload, "MAX_QUEUED_WRITES", 1)
    client = create_client(api)

    with block_queue(api, "write"):
        assert client.get("/me").status_code == 200


def test_abandoned_read_leaves_the_database_queue(api):
    client = create_client(api)

    with block_queue(api, "read"):
        with open_read(client):
            wait_until(lambda: count_waiting_reads(api) == 1)

        assert wait_until(lambda: count_waiting_reads(api) == 0)


def test_one_caller_occupies_a_bounded_part_of_the_database_queue(api):
    client, limit = create_client(api), overload.MAX_RUNNING_REQUESTS_PER_CALLER

    with block_queue(api, "read"), ExitStack() as connections:
        for _ in range(limit * 2):
            connections.enter_context(open_read(client))
        # Returns after the server has parsed the earlier requests, and needs no database.
        api.client.get("/v1/me")

        assert wait_until(lambda: count_waiting_reads(api) == limit)


def test_full_queue_of_one_key_rejects_only_that_key():
    async def run_scenario():
        queue = KeyedQueue(max_running_count=1, max_depth=1)
        async with queue.acquire_slot("first"), queue.acquire_slot("second"):
            with pytest.raises(OverloadedError):
                await queue.acquire_slot("first").__aenter__()

    asyncio.run(run_scenario())
