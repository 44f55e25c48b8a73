"""Validates the settings and locks the data directory at the start of a command."""

from collections.abc import Iterator
from contextlib import closing, contextmanager

from filelock import FileLock, ReadWriteLock, Timeout
from pydantic import ValidationError

from koupe.settings import Settings


class StartupError(Exception):
    pass


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [
            f"KOUPE_{str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        raise StartupError("\n  ".join(["Invalid settings:", *problems])) from error


@contextmanager
def lock_data_directory(settings: Settings) -> Iterator[None]:
    """The operating system releases the lock when the process ends, even by SIGKILL."""
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    try:
        lock = FileLock(settings.data_directory / "koupe.lock").acquire(blocking=False)
    except Timeout as error:
        raise StartupError(
            f"KOUPE_DATA_DIRECTORY={settings.data_directory} is in use by another koupe process."
        ) from error
    with lock:
        yield


@contextmanager
def lock_schema(settings: Settings, *, is_exclusive: bool) -> Iterator[None]:
    """Read workers share this lock, and a migration or a restore excludes them."""
    lock = ReadWriteLock(settings.data_directory / "schema.lock", is_singleton=False)
    with closing(lock):
        try:
            acquire_lock = lock.acquire_write if is_exclusive else lock.acquire_read
            acquire_lock(blocking=False)
        except Timeout as error:
            holder = "`koupe serve-reads`" if is_exclusive else "a migration or a restore"
            raise StartupError(
                f"KOUPE_DATA_DIRECTORY={settings.data_directory} is in use by {holder}."
            ) from error
        yield
