"""Crashes and concurrency, against one `koupe serve` process under write load."""

import asyncio

import pytest

from tests.support import durability
from tests.support.server_process import start_server_process
from tests.support.write_load import RAISED_LIMITS, WriteLoad

CRASH_ROUND_COUNT = 2
CONNECTION_COUNT = 256
WRITER_COUNT = 200


@pytest.fixture(scope="module")
def load(tmp_path_factory):
    with start_server_process(tmp_path_factory.mktemp("data"), **RAISED_LIMITS) as server:
        yield WriteLoad(server)


def list_violations(load):
    return [
        (check.__name__, value) for check in durability.VIOLATION_CHECKS for value in check(load)
    ]


def test_sigkill_loses_no_acknowledged_write(load):
    durability.run_crash_rounds(load, round_count=CRASH_ROUND_COUNT)

    assert load.open_request_ids
    assert list_violations(load) == []


def test_256_connections_with_200_writers_all_succeed(load):
    """A response that is not a success raises, and so does a deadlock, by its timeout."""
    booked_count = len(load.acknowledged_ids["appointments"])

    async def run_connections():
        async with load.open_session() as session, asyncio.TaskGroup() as task_group:
            for _ in range(WRITER_COUNT):
                task_group.create_task(load.book_appointment(session))
            for _ in range(CONNECTION_COUNT - WRITER_COUNT):
                task_group.create_task(read_repeatedly(session))

    async def read_repeatedly(session):
        for _ in range(4):
            await load.read_nearby_requests(session)

    asyncio.run(run_connections())

    assert len(load.acknowledged_ids["appointments"]) == booked_count + WRITER_COUNT
    assert load.server.list_log_entries(level="error") == []
