"""A backup is a directory with the layout of the data directory."""

import asyncio
import os
import shutil
import sqlite3
from contextlib import closing
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory

from koupe.operations import recovery
from koupe.operations.migration import migrate_database
from koupe.privacy import account_log
from koupe.settings import Settings
from koupe.uploads import storage
from koupe.uploads.encoding import JPEG_CONTENT_TYPE

NAME_FORMAT = "koupe-%Y%m%dT%H%M%SZ"
# The temporary directory of a run that was killed has a suffix after this.
NAME_PATTERN = f"koupe-{'[0-9]' * 8}T{'[0-9]' * 6}Z"
# With a daily run, no backup reaches the 30 days within which personal data must be erased.
MAX_RETENTION_DAYS = 28


class BackupError(Exception):
    pass


def create_backup(settings: Settings, output_directory: Path, *, now: datetime) -> Path:
    """Return the new backup's path, which exists only once the backup is complete."""
    backup_path = output_directory / now.strftime(NAME_FORMAT)
    if backup_path.exists():
        raise BackupError(f"{backup_path} already exists.")
    output_directory.mkdir(parents=True, exist_ok=True)
    with TemporaryDirectory(".partial", backup_path.name, output_directory) as staging_directory:
        target = _relocate_settings(settings, Path(staging_directory, "data"))
        _copy_data(settings, target)
        entries = account_log.read_latest_entries([settings.data_directory])
        account_log.append_entries(target.data_directory, entries)
        target.data_directory.rename(backup_path)
    return backup_path


def prune_backups(output_directory: Path, *, retention_days: int, now: datetime) -> None:
    """The newest complete backup is kept for MAX_RETENTION_DAYS, in case later runs fail."""
    newest_paths = _list_backups(output_directory)[-1:]
    for path in output_directory.glob(f"{NAME_PATTERN}*"):
        max_age = timedelta(days=MAX_RETENTION_DAYS if path in newest_paths else retention_days)
        name = path.name[: path.name.index("Z") + 1]
        created_at = datetime.strptime(name, NAME_FORMAT).replace(tzinfo=UTC)
        if path.is_dir() and now - created_at >= max_age:
            shutil.rmtree(path)


def restore_backup(settings: Settings, backup_path: Path, *, is_replacing: bool) -> None:
    """Existing data is deleted only if `is_replacing`, and only after the copy has succeeded."""
    source = _relocate_settings(settings, backup_path)
    if not source.database_path.is_file():
        raise BackupError(f"{backup_path} is not a backup: {source.database_path} is missing.")
    if not is_replacing and (settings.database_path.exists() or settings.upload_directory.exists()):
        raise BackupError(
            f"KOUPE_DATA_DIRECTORY={settings.data_directory} already holds data. "
            "Use an empty directory, or pass --replace to delete that data."
        )
    # The other backups' logs hold the later entries when the data directory's own log is lost.
    entries = account_log.read_latest_entries(
        [backup_path, *_list_backups(source.data_directory.parent), settings.data_directory]
    )
    with TemporaryDirectory(
        prefix=recovery.RESTORE_DIRECTORY_PREFIX, dir=settings.data_directory
    ) as staging_directory:
        staged = _relocate_settings(settings, Path(staging_directory))
        _copy_data(source, staged)
        migrate_database(staged)
        asyncio.run(recovery.update_restored_data(staged, entries))
        account_log.append_entries(settings.data_directory, entries)
        _delete_data(settings)
        staged.upload_directory.rename(settings.upload_directory)
        # Last, so that the server does not start after an interrupted restore.
        staged.database_path.rename(settings.database_path)


def count_missing_files(settings: Settings, data_directory: Path) -> int:
    """Count the files that the database in `data_directory` names and its uploads lack."""
    located = _relocate_settings(settings, data_directory)
    return sum(not (data_directory / path).exists() for path in _list_upload_paths(located))


def _list_backups(output_directory: Path) -> list[Path]:
    """Return the complete backups, oldest first."""
    return sorted(output_directory.glob(f"{NAME_PATTERN}/"))


def _relocate_settings(settings: Settings, data_directory: Path) -> Settings:
    return settings.model_copy(update={"data_directory": data_directory.resolve()})


def _copy_data(source: Settings, target: Settings) -> None:
    """Copy a snapshot of the database, and exactly the files that its rows name.

    The server writes a file before its row and deletes it after its row. So a missing file was
    either erased after the snapshot, which the next snapshot shows, or is lost in `source` too.
    """
    target.upload_directory.mkdir(parents=True)
    copied_paths: set[Path] = set()
    missing_paths: set[Path] = set()
    while True:
        _copy_database(source.database_path, target.database_path)
        required_paths = _list_upload_paths(target)
        for path in required_paths - copied_paths:
            if _copy_file(source.data_directory / path, target.data_directory / path):
                copied_paths.add(path)
        if required_paths - copied_paths <= missing_paths:
            break
        missing_paths = required_paths - copied_paths
    for path in copied_paths - required_paths:
        (target.data_directory / path).unlink()


def _copy_database(source_path: Path, target_path: Path) -> None:
    """Use SQLite's backup API, since a copy of the file would miss the commits in the WAL."""
    with (
        closing(sqlite3.connect(source_path)) as source,
        closing(sqlite3.connect(target_path)) as target,
    ):
        source.backup(target)
        # A database in WAL mode cannot be opened on read-only media.
        target.execute("PRAGMA journal_mode=DELETE")
        if target.execute("PRAGMA integrity_check").fetchall() != [("ok",)]:
            raise BackupError(f"{source_path} failed SQLite's integrity check.")


def _list_upload_paths(settings: Settings) -> set[Path]:
    """Return the paths relative to the data directory."""
    with closing(sqlite3.connect(settings.database_path)) as connection:
        rows = connection.execute("SELECT id, content_type FROM uploads").fetchall()
    paths = [storage.get_file_path(settings, upload_id) for upload_id, _content_type in rows]
    paths += [
        storage.get_thumbnail_path(settings, upload_id)
        for upload_id, content_type in rows
        if content_type == JPEG_CONTENT_TYPE
    ]
    return {path.relative_to(settings.data_directory) for path in paths}


def _copy_file(source_path: Path, target_path: Path) -> bool:
    """Return whether `source_path` existed."""
    target_path.parent.mkdir(exist_ok=True)
    try:
        shutil.copyfile(source_path, target_path)
    except FileNotFoundError:
        return False
    with target_path.open("rb") as file:
        os.fsync(file.fileno())
    return True


def _delete_data(settings: Settings) -> None:
    # The WAL is deleted too, or SQLite would apply it to the restored database.
    for suffix in ("", "-wal", "-shm"):
        Path(f"{settings.database_path}{suffix}").unlink(missing_ok=True)
    if settings.upload_directory.exists():
        shutil.rmtree(settings.upload_directory)
