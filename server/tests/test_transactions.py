import asyncio
import sqlite3
from contextlib import closing

import pytest

from koupe.auth.models import DeletedEmail
from koupe.db.base import Base
from koupe.db.database import Database
from koupe.errors import NotFoundError, StorageUnavailableError
from tests.support.api import START_TIME, build_test_settings


@pytest.fixture
def database(tmp_path):
    with closing(Database(build_test_settings(tmp_path), lambda: START_TIME)) as database:
        Base.metadata.create_all(database.write_engine, tables=[DeletedEmail.__table__])
        yield database


def run_writes(database, *functions):
    """Submit `functions` concurrently, and return the result or exception of each."""

    async def gather_writes():
        writes = map(database.run_write_transaction, functions)
        return await asyncio.gather(*writes, return_exceptions=True)

    return asyncio.run(gather_writes())


def build_insert(key):
    def insert_key(transaction):
        transaction.insert(DeletedEmail(email_hash=key, expires_at=START_TIME))

    return insert_key


def list_committed_keys(database):
    with closing(sqlite3.connect(database.settings.database_path)) as connection:
        return sorted(key for (key,) in connection.execute("SELECT email_hash FROM deleted_emails"))


def test_exception_rolls_back_only_its_own_write(database):
    def insert_and_raise(transaction):
        build_insert("b")(transaction)
        raise NotFoundError

    run_writes(database, build_insert("a"), insert_and_raise, build_insert("c"))

    assert list_committed_keys(database) == ["a", "c"]


def test_constraint_violation_rolls_back_only_its_own_write(database):
    run_writes(database, build_insert("a"), build_insert("a"), build_insert("b"))

    assert list_committed_keys(database) == ["a", "b"]


def test_commit_callback_runs_after_the_commit(database):
    seen_keys = []

    def insert_with_callback(transaction):
        transaction.commit_callbacks.append(lambda: seen_keys.extend(list_committed_keys(database)))
        build_insert("a")(transaction)

    run_writes(database, insert_with_callback)

    assert seen_keys == ["a"]


def test_full_disk_fails_only_the_write_that_does_not_fit(database):
    with database.write_engine.connect() as connection:
        connection.exec_driver_sql("PRAGMA max_page_count=20")

    results = run_writes(database, *map(build_insert, ["a", "b" * 100_000, "c"]))

    assert isinstance(results[1], StorageUnavailableError)
    assert list_committed_keys(database) == ["a", "c"]


def test_failed_commit_callback_does_not_skip_later_effects(database):
    effects = []

    async def record_commit(_transaction):
        effects.append("listener")

    def add_callbacks(transaction):
        transaction.commit_callbacks += [lambda: 1 / 0, lambda: effects.append("callback")]

    database.commit_listeners.append(record_commit)

    run_writes(database, add_callbacks)

    assert effects == ["callback", "listener"]
