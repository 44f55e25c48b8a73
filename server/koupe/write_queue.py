"""Group commit: writes that queued while the writer was busy share one commit.

Each write runs in its own savepoint, and its caller gets no answer until the commit is durable.
"""

from collections import deque
from collections.abc import Callable
from concurrent.futures import Executor, Future
from contextlib import closing
from dataclasses import dataclass, field
from typing import Any, Generic, TypeVar

from sqlalchemy import Connection, Engine

from koupe.storage_errors import translate_storage_errors
from koupe.transaction import Transaction

Result = TypeVar("Result")

# Bounds how long the first write of a group waits for the others.
MAX_GROUP_SIZE = 16


@dataclass
class Write(Generic[Result]):
    function: Callable[[Transaction], Result]
    future: Future[tuple[Transaction, Result]] = field(default_factory=Future)
    outcome: tuple[Transaction, Result] | Exception = field(init=False)

    def resolve_future(self) -> None:
        if isinstance(self.outcome, Exception):
            self.future.set_exception(self.outcome)
            return
        transaction, _ = self.outcome
        try:
            for callback in transaction.commit_callbacks:
                callback()
        except Exception as error:
            self.future.set_exception(error)
        else:
            self.future.set_result(self.outcome)


class WriteQueue:
    """`writer` must have one thread."""

    def __init__(
        self,
        engine: Engine,
        writer: Executor,
        create_transaction: Callable[[Connection], Transaction],
    ) -> None:
        self._engine = engine
        self._writer = writer
        self._create_transaction = create_transaction
        self._writes: deque[Write[Any]] = deque()

    def submit(
        self, function: Callable[[Transaction], Result]
    ) -> Future[tuple[Transaction, Result]]:
        write = Write(function)
        self._writes.append(write)
        self._writer.submit(self._commit_next_group)
        return write.future

    def _commit_next_group(self) -> None:
        queued = [self._writes.popleft() for _ in range(min(len(self._writes), MAX_GROUP_SIZE))]
        group = [write for write in queued if write.future.set_running_or_notify_cancel()]
        if not group:
            return
        try:
            with translate_storage_errors(), self._engine.begin() as connection:
                for write in group:
                    self._run_in_savepoint(connection, write)
        except Exception as error:
            for write in group:
                write.outcome = error
        for write in group:
            write.resolve_future()

    def _run_in_savepoint(self, connection: Connection, write: Write[Any]) -> None:
        cursor = connection.connection.cursor()
        cursor.execute("SAVEPOINT queued_write")
        try:
            with (
                translate_storage_errors(),
                closing(self._create_transaction(connection)) as transaction,
            ):
                write.outcome = transaction, write.function(transaction)
                transaction.save_session()
        except Exception as error:
            # After a storage error SQLite may have rolled back the whole group.
            if not connection.connection.in_transaction:
                raise
            write.outcome = error
            cursor.execute("ROLLBACK TO queued_write")
        cursor.execute("RELEASE queued_write")
