"""Runs service functions in SQLite transactions on worker threads."""

import sqlite3
from collections.abc import Awaitable, Callable
from contextlib import AsyncExitStack, closing, suppress
from typing import Concatenate, Literal, ParamSpec, TypeVar

import anyio.to_thread
from pydantic_core import from_json
from sqlalchemy import Connection, Engine, QueuePool, create_engine, event
from sqlalchemy.orm import Session
from sqlalchemy.pool import ConnectionPoolEntry

from koupe.clock import Clock
from koupe.errors import StorageUnavailableError
from koupe.settings import Settings
from koupe.storage_errors import translate_storage_errors
from koupe.transaction import Transaction

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")

# More reader threads only contend for the GIL; two keep one slow read from blocking the rest.
READER_COUNT = 2
# The default of the sqlite3 driver.
BUSY_TIMEOUT_MS = 5000
# Each length of an IN list is another statement, so the driver's default of 128 is too low.
CACHED_STATEMENT_COUNT = 512

PRAGMAS = ("journal_mode=WAL", "synchronous=FULL", "foreign_keys=ON", "secure_delete=ON")


def create_sqlite_engine(
    url: str, *, begin_mode: Literal["DEFERRED", "IMMEDIATE"], pool_size: int = 1
) -> Engine:
    engine = create_engine(
        url,
        poolclass=QueuePool,
        pool_size=pool_size,
        hide_parameters=True,
        json_deserializer=from_json,
        # isolation_level=None stops the driver from deferring BEGIN until the first write.
        connect_args={
            "isolation_level": None,
            "check_same_thread": False,
            "cached_statements": CACHED_STATEMENT_COUNT,
        },
    )

    @event.listens_for(engine, "connect")
    def set_pragmas(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
        for pragma in PRAGMAS:
            connection.execute(f"PRAGMA {pragma}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.exec_driver_sql(f"BEGIN {begin_mode}")

    return engine


class Database:
    """Writers queue on the event loop, one at a time, holding no thread and blocking no reader."""

    def __init__(self, settings: Settings, clock: Clock) -> None:
        self.settings = settings
        self.clock = clock
        self.read_engine = create_sqlite_engine(
            settings.database_url, begin_mode="DEFERRED", pool_size=READER_COUNT
        )
        self.write_engine = create_sqlite_engine(settings.database_url, begin_mode="IMMEDIATE")
        self.commit_listeners: list[Callable[[Transaction], Awaitable[None]]] = []
        self._read_limiter = anyio.CapacityLimiter(READER_COUNT)
        self._write_limiter = anyio.CapacityLimiter(1)

    async def run_read_transaction(
        self,
        function: Callable[Concatenate[Transaction, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        def run() -> Result:
            with Session(self.read_engine, autoflush=False) as session:
                return function(Transaction(session, self.clock(), self.settings), *args, **kwargs)

        return await anyio.to_thread.run_sync(run, limiter=self._read_limiter)

    async def run_write_transaction(
        self,
        function: Callable[Concatenate[Transaction, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        def run() -> tuple[Transaction, Result]:
            with (
                translate_storage_errors(),
                Session(self.write_engine, expire_on_commit=False) as session,
                session.begin(),
            ):
                transaction = Transaction(session, self.clock(), self.settings)
                result = function(transaction, *args, **kwargs)
            for callback in transaction.commit_callbacks:
                callback()
            return transaction, result

        transaction, result = await anyio.to_thread.run_sync(run, limiter=self._write_limiter)
        for listener in self.commit_listeners:
            await listener(transaction)
        return result

    async def truncate_wal(self) -> None:
        """Empty the WAL, which otherwise keeps the bytes of erased rows.

        Overlapping readers could starve the checkpoint, so it takes every reader's slot. A reader
        in another process, such as a backup, is not waited for: the next call truncates instead.
        The same holds for a full disk, since the caller's transaction has already committed.
        """
        async with self._write_limiter, AsyncExitStack() as stack:
            for _ in range(READER_COUNT):
                borrower = object()
                await self._read_limiter.acquire_on_behalf_of(borrower)
                stack.callback(self._read_limiter.release_on_behalf_of, borrower)
            with suppress(StorageUnavailableError), translate_storage_errors():
                await anyio.to_thread.run_sync(self._run_checkpoint)

    def _run_checkpoint(self) -> None:
        # A raw connection skips the BEGIN, since a checkpoint cannot run inside a transaction.
        with closing(self.write_engine.raw_connection()) as connection:
            cursor = connection.cursor()
            cursor.execute("PRAGMA busy_timeout=0")
            try:
                cursor.execute("PRAGMA wal_checkpoint(TRUNCATE)")
            finally:
                cursor.execute(f"PRAGMA busy_timeout={BUSY_TIMEOUT_MS}")
                cursor.close()

    def close(self) -> None:
        self.read_engine.dispose()
        self.write_engine.dispose()
