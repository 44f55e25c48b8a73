"""Runs the main process and the read workers as real processes on one data directory."""

import threading
from concurrent.futures import ThreadPoolExecutor

import psutil
import pytest

from koupe.operations.migration import migrate_database
from tests.support.factories import create_client
from tests.support.read_workers import start_read_workers
from tests.support.server_process import TIMEOUT_SECONDS, start_server_process

READER_COUNT = 6


@pytest.fixture(scope="module")
def server(tmp_path_factory):
    with start_server_process(tmp_path_factory.mktemp("server")) as server_process:
        yield server_process


@pytest.fixture(scope="module")
def workers(server):
    with start_read_workers(server.settings) as read_workers:
        yield read_workers


def test_read_sees_each_write_that_was_answered_before_it(server, workers):
    client = create_client(server)
    expected_names = [f"Eleni {letter}" for letter in "ABCDEFGHIJ"]

    def rename_and_read(name):
        client.patch("/me", {"displayName": name})
        return workers.get(client, "/me").json()["displayName"]

    assert [rename_and_read(name) for name in expected_names] == expected_names


def test_revoked_session_gets_401_at_once(server, workers):
    client = create_client(server)
    assert workers.get(client, "/me").status_code == 200

    client.delete("/auth/sessions/current")

    assert workers.get(client, "/me").status_code == 401


def test_write_gets_405(workers):
    assert workers.client.post("/v1/auth/codes", json={}).status_code == 405


def test_erased_bytes_leave_the_wal_under_constant_reading(server, workers):
    reader, client = create_client(server), create_client(server, name="Xenia Erasable")
    is_done, all_started = threading.Event(), threading.Barrier(READER_COUNT + 1)

    def read_until_done():
        all_started.wait()
        while not is_done.is_set():
            workers.get(reader, "/requests").raise_for_status()

    with ThreadPoolExecutor(READER_COUNT) as executor:
        futures = [executor.submit(read_until_done) for _ in range(READER_COUNT)]
        all_started.wait()
        client.delete("/me")
        paths = server.settings.data_directory.glob("koupe.sqlite3*")
        content = b"".join(path.read_bytes() for path in paths)
        is_done.set()

    assert b"Erasable" not in content
    assert [future.exception() for future in futures] == [None] * READER_COUNT


@pytest.fixture
def standalone_workers(settings):
    migrate_database(settings)
    with start_read_workers(settings) as read_workers:
        yield read_workers


@pytest.mark.usefixtures("standalone_workers")
@pytest.mark.parametrize("arguments", [["migrate"], ["restore-backup", "backup", "--replace"]])
def test_exclusive_command_fails_while_a_worker_runs(run_command, arguments):
    assert "in use by `koupe serve-reads`" in run_command(*arguments).output


def test_exit_of_one_worker_ends_the_command_with_an_error(standalone_workers):
    psutil.Process(standalone_workers.process.pid).children()[0].kill()

    assert standalone_workers.process.wait(TIMEOUT_SECONDS) == 1


def test_workers_do_not_start_on_an_unmigrated_database(run_command):
    assert "Run `koupe migrate`" in run_command("serve-reads").output
