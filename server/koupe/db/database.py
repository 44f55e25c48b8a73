"""Runs service functions in SQLite transactions on worker threads."""

import asyncio
import sqlite3
import time
from collections import Counter
from collections.abc import Awaitable, Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager, suppress
from typing import Concatenate, Literal, ParamSpec, TypeVar

import anyio
import structlog
from pydantic_core import from_json
from sqlalchemy import Connection, Engine, QueuePool, create_engine, event
from sqlalchemy.orm import Session
from sqlalchemy.pool import ConnectionPoolEntry

from koupe.clock import Clock
from koupe.db.storage_errors import translate_storage_errors
from koupe.db.transaction import Transaction
from koupe.errors import StorageUnavailableError
from koupe.settings import Settings

logger = structlog.get_logger()

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result")
QueueName = Literal["read", "write"]

# More reader threads only contend for the GIL; two keep one slow read from blocking the rest.
READER_COUNT = 2
# The default of the sqlite3 driver.
BUSY_TIMEOUT_MS = 5000
# Other writes wait this long at most.
WAL_TRUNCATION_TIMEOUT_SECONDS = 0.5
CHECKPOINT_RETRY_SECONDS = 0.002

PRAGMAS = (
    "journal_mode=WAL",
    "synchronous=FULL",
    "foreign_keys=ON",
    "secure_delete=ON",
    # Keeps statement journals, which hold erased rows, off the disk.
    "temp_store=MEMORY",
)


def create_sqlite_engine(
    url: str,
    *,
    begin_mode: Literal["DEFERRED", "IMMEDIATE"],
    pool_size: int = 1,
    is_read_only: bool = False,
) -> Engine:
    engine = create_engine(
        url,
        poolclass=QueuePool,
        pool_size=pool_size,
        hide_parameters=True,
        json_deserializer=from_json,
        # isolation_level=None stops the driver from deferring BEGIN until the first write.
        connect_args={"isolation_level": None, "check_same_thread": False},
    )

    @event.listens_for(engine, "connect")
    def set_pragmas(connection: sqlite3.Connection, _entry: ConnectionPoolEntry) -> None:
        for pragma in PRAGMAS:
            connection.execute(f"PRAGMA {pragma}")
        connection.execute(f"PRAGMA query_only={is_read_only}")

    @event.listens_for(engine, "begin")
    def begin_transaction(connection: Connection) -> None:
        connection.connection.cursor().execute(f"BEGIN {begin_mode}")

    return engine


@contextmanager
def _log_effect_failure() -> Iterator[None]:
    """The transaction has committed, so a failed effect must fail neither it nor the others."""
    try:
        yield
    except Exception as error:
        logger.error("commit_effect_failed", exc_info=error)


class Database:
    """Reads and writes have separate queues and threads, so no reader waits for a writer."""

    def __init__(self, settings: Settings, clock: Clock, *, is_read_only: bool = False) -> None:
        self.settings = settings
        self.clock = clock
        self.read_engine = create_sqlite_engine(
            settings.database_url, begin_mode="DEFERRED", pool_size=READER_COUNT, is_read_only=True
        )
        self.write_engine = create_sqlite_engine(
            settings.database_url, begin_mode="IMMEDIATE", is_read_only=is_read_only
        )
        # Called on the writer thread, at the start of each write transaction.
        self.begin_listeners: list[Callable[[Transaction], None]] = []
        self.commit_listeners: list[Callable[[Transaction], Awaitable[None]]] = []
        # The transactions that are queued or running.
        self.pending_counts: Counter[QueueName] = Counter()
        self._readers = ThreadPoolExecutor(READER_COUNT, "reader")
        self._writer = ThreadPoolExecutor(1, "writer")

    async def run_read_transaction(
        self,
        function: Callable[Concatenate[Transaction, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        def run_read() -> Result:
            with Session(self.read_engine) as session:
                return function(Transaction(session, self.clock(), self.settings), *args, **kwargs)

        with self._count_pending("read"):
            return await asyncio.get_running_loop().run_in_executor(self._readers, run_read)

    async def run_write_transaction(
        self,
        function: Callable[Concatenate[Transaction, Parameters], Result],
        *args: Parameters.args,
        **kwargs: Parameters.kwargs,
    ) -> Result:
        def run_write() -> tuple[Transaction, Result]:
            with (
                translate_storage_errors(),
                Session(self.write_engine, expire_on_commit=False) as session,
                session.begin(),
            ):
                transaction = Transaction(session, self.clock(), self.settings)
                for listener in self.begin_listeners:
                    listener(transaction)
                result = function(transaction, *args, **kwargs)
            for callback in transaction.commit_callbacks:
                with _log_effect_failure():
                    callback()
            return transaction, result

        loop = asyncio.get_running_loop()
        # Shielded, because cancellation would not stop the commit but would skip its effects.
        with anyio.CancelScope(shield=True):
            with self._count_pending("write"):
                transaction, result = await loop.run_in_executor(self._writer, run_write)
            for listener in self.commit_listeners:
                with _log_effect_failure():
                    await listener(transaction)
        return result

    @contextmanager
    def _count_pending(self, queue_name: QueueName) -> Iterator[None]:
        self.pending_counts[queue_name] += 1
        try:
            yield
        finally:
            self.pending_counts[queue_name] -= 1

    async def truncate_wal(self) -> None:
        """Empty the WAL, which otherwise keeps the bytes of erased rows.

        A read that outlasts WAL_TRUNCATION_TIMEOUT_SECONDS, such as a backup, leaves this to the
        retention job's next call. So does a full disk, since the erasure has already committed.
        """

        def retry_checkpoint() -> None:
            deadline = time.monotonic() + WAL_TRUNCATION_TIMEOUT_SECONDS
            with suppress(StorageUnavailableError), translate_storage_errors():
                # Retried, because SQLite's busy handler keeps waiting for a read lock that newer
                # readers have taken over. No write runs meanwhile, so only old readers matter.
                while not self._run_checkpoint() and time.monotonic() < deadline:
                    time.sleep(CHECKPOINT_RETRY_SECONDS)

        await asyncio.get_running_loop().run_in_executor(self._writer, retry_checkpoint)

    def _run_checkpoint(self) -> bool:
        """Return whether the WAL was truncated."""
        # A raw connection skips the BEGIN, since a checkpoint cannot run inside a transaction.
        with closing(self.write_engine.raw_connection()) as connection:
            cursor = connection.cursor()
            cursor.execute("PRAGMA busy_timeout=0")
            try:
                cursor.execute("PRAGMA wal_checkpoint(TRUNCATE)")
                [(is_busy, _, _)] = cursor.fetchall()
                return not is_busy
            finally:
                cursor.execute(f"PRAGMA busy_timeout={BUSY_TIMEOUT_MS}")
                cursor.close()

    def close(self) -> None:
        self._writer.shutdown(cancel_futures=True)
        self._readers.shutdown(cancel_futures=True)
        self.read_engine.dispose()
        self.write_engine.dispose()
