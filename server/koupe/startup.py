"""The checks that a command makes before it touches any data."""

from collections.abc import Iterator
from contextlib import contextmanager

from filelock import FileLock, Timeout
from pydantic import ValidationError
from sqlalchemy import inspect, text

from koupe.database import create_sqlite_engine
from koupe.settings import Settings

# The newest migration. Asking Alembic would keep 8 MB of its modules in the server's memory.
SCHEMA_REVISION = "0001"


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


def require_migrated_database(settings: Settings) -> None:
    if _read_schema_revision(settings) != SCHEMA_REVISION:
        raise StartupError(
            f"KOUPE_DATA_DIRECTORY={settings.data_directory} has no database with this version's "
            "schema. Run `koupe migrate`."
        )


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


def _read_schema_revision(settings: Settings) -> str | None:
    # Connecting would create the file.
    if not settings.database_path.exists():
        return None
    engine = create_sqlite_engine(settings.database_url, begin_mode="DEFERRED")
    with engine.connect() as connection:
        has_table = inspect(connection).has_table("alembic_version")
        statement = text("SELECT version_num FROM alembic_version")
        revision: str | None = connection.scalar(statement) if has_table else None
    engine.dispose()
    return revision
