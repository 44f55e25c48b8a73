import asyncio
import sqlite3
import threading
from contextlib import closing

import pytest
from sqlalchemy import event
from sqlalchemy.exc import IntegrityError

from koupe.auth.models import DeletedEmail
from koupe.database import Database
from koupe.errors import NotFoundError, StorageUnavailableError
from koupe.models import Base
from tests.support.api import START_TIME, build_test_settings


@pytest.fixture
def database(tmp_path):
    with closing(Database(build_test_settings(tmp_path), lambda: START_TIME)) as database:
        Base.metadata.create_all(database.write_engine, tables=[DeletedEmail.__table__])
        yield database


def run_group(database, *functions):
    """Queue `functions` while the writer is busy, and return the result or exception of each."""
    has_started, may_finish = threading.Event(), threading.Event()

    def occupy_writer(_transaction):
        has_started.set()
        may_finish.wait()

    async def run():
        first_task = asyncio.create_task(database.run_write_transaction(occupy_writer))
        await asyncio.to_thread(has_started.wait)
        tasks = [asyncio.create_task(database.run_write_transaction(item)) for item in functions]
        await asyncio.sleep(0)
        may_finish.set()
        await first_task
        return await asyncio.gather(*tasks, return_exceptions=True)

    return asyncio.run(run())


def build_insert(key):
    def insert_key(transaction):
        transaction.insert_row(DeletedEmail, email_hash=key, expires_at=START_TIME)

    return insert_key


def build_orm_insert(key):
    def insert_key(transaction):
        transaction.session.add(DeletedEmail(email_hash=key, expires_at=START_TIME))

    return insert_key


def list_committed_keys(database):
    with closing(sqlite3.connect(database.settings.database_path)) as connection:
        return sorted(key for (key,) in connection.execute("SELECT email_hash FROM deleted_emails"))


def test_queued_writes_share_one_commit(database):
    commits = []
    event.listen(database.write_engine, "commit", commits.append)

    run_group(database, build_insert("a"), build_orm_insert("b"), build_insert("c"))

    # The other commit is that of the write that occupied the writer.
    assert (len(commits), list_committed_keys(database)) == (2, ["a", "b", "c"])


def test_refused_write_is_rolled_back_alone(database):
    def insert_and_refuse(transaction):
        build_orm_insert("b")(transaction)
        build_insert("c")(transaction)
        raise NotFoundError

    results = run_group(database, build_insert("a"), insert_and_refuse, build_insert("d"))

    assert isinstance(results[1], NotFoundError)
    assert list_committed_keys(database) == ["a", "d"]


def test_failed_flush_is_rolled_back_alone(database):
    results = run_group(database, build_insert("a"), build_orm_insert("a"), build_orm_insert("b"))

    assert isinstance(results[1], IntegrityError)
    assert list_committed_keys(database) == ["a", "b"]


def test_commit_callback_runs_after_the_whole_group_is_committed(database):
    seen_keys = []

    def add_callback(transaction):
        transaction.commit_callbacks.append(lambda: seen_keys.extend(list_committed_keys(database)))

    run_group(database, add_callback, build_insert("a"))

    assert seen_keys == ["a"]


@pytest.mark.parametrize("build_large_insert", [build_insert, build_orm_insert])
def test_full_disk_keeps_exactly_the_acknowledged_writes(database, build_large_insert):
    with database.write_engine.connect() as connection:
        connection.exec_driver_sql("PRAGMA max_page_count=20")

    results = run_group(
        database, build_insert("a"), build_large_insert("b" * 100_000), build_insert("c")
    )

    assert isinstance(results[1], StorageUnavailableError)
    assert list_committed_keys(database) == [
        key for key, result in zip("abc", results, strict=True) if result is None
    ]


def test_rollback_of_the_group_fails_its_earlier_writes(database):
    def abort_group(transaction):
        transaction.connection.connection.rollback()
        raise StorageUnavailableError

    results = run_group(database, build_insert("a"), abort_group, build_insert("b"))

    assert [type(result) for result in results] == [StorageUnavailableError] * 3
    assert list_committed_keys(database) == []
