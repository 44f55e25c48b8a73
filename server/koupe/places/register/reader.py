"""Read access to the register's file, which an import may replace at any time."""

import threading
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import lru_cache
from pathlib import Path

import structlog
from sqlalchemy import URL, Connection, NullPool, create_engine
from sqlalchemy.exc import DatabaseError

from koupe.places.register.towns import TownIndex

logger = structlog.get_logger()


@dataclass(frozen=True)
class Register:
    """One version of the file. Its ids mean nothing in another, so it has a single connection."""

    connection: Connection
    town_index: TownIndex


class _RegisterFile:
    def __init__(self, path: Path) -> None:
        self.lock = threading.Lock()
        self._path = path
        self._version: tuple[int, int] | None = None
        self._register: Register | None = None

    def load_current_version(self) -> Register | None:
        version = self._read_version()
        if version != self._version:
            if self._register:
                self._register.connection.close()
            self._version = version
            self._register = self._connect() if version else None
        return self._register

    def _read_version(self) -> tuple[int, int] | None:
        try:
            status = self._path.stat()
        except FileNotFoundError:
            return None
        # The change time also covers a corrected owner or mode.
        return status.st_ino, status.st_ctime_ns

    def _connect(self) -> Register | None:
        # An import never writes to a published file, so SQLite need not lock it.
        options = {"uri": "true", "mode": "ro", "immutable": "1"}
        engine = create_engine(
            URL.create("sqlite", database=self._path.resolve().as_uri(), query=options),
            poolclass=NullPool,
            hide_parameters=True,
            connect_args={"check_same_thread": False},
        )
        try:
            connection = engine.connect()
            return Register(connection, TownIndex(connection))
        except DatabaseError as error:
            logger.error("address_register_unreadable", exc_info=error)
            return None


_get_register_file = lru_cache(maxsize=1)(_RegisterFile)


@contextmanager
def open_register(path: Path) -> Iterator[Register | None]:
    """Yield the file's current version to one thread at a time, or None without a readable file.

    Each call checks the file, so every process picks up an import without a signal.
    """
    file = _get_register_file(path)
    with file.lock:
        yield file.load_current_version()
