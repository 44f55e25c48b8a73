"""Uploaded files on disk, named by their upload id."""

import os
import shutil
from collections.abc import Iterable
from pathlib import Path

import structlog

from koupe.db.storage_errors import translate_storage_errors
from koupe.settings import Settings
from koupe.uploads.encoding import EncodedFile

logger = structlog.get_logger()

BYTES_PER_MB = 1024 * 1024


def is_disk_space_low(settings: Settings) -> bool:
    free_bytes = shutil.disk_usage(settings.data_directory).free
    return free_bytes < settings.min_free_disk_mb * BYTES_PER_MB


def get_file_path(settings: Settings, upload_id: str) -> Path:
    return settings.upload_directory / upload_id[:2] / upload_id


def get_thumbnail_path(settings: Settings, upload_id: str) -> Path:
    return get_file_path(settings, upload_id).with_suffix(".thumbnail")


def write_files(settings: Settings, upload_id: str, encoded: EncodedFile) -> None:
    _write_durably(get_file_path(settings, upload_id), encoded.content)
    if encoded.thumbnail:
        _write_durably(get_thumbnail_path(settings, upload_id), encoded.thumbnail)


def copy_image_files(settings: Settings, *, source_id: str, target_id: str) -> None:
    for get_path in (get_file_path, get_thumbnail_path):
        _write_durably(get_path(settings, target_id), get_path(settings, source_id).read_bytes())


def delete_files(settings: Settings, upload_ids: Iterable[str]) -> None:
    """Log a failure and continue. The job that erases orphaned files retries it."""
    for upload_id in upload_ids:
        for get_path in (get_file_path, get_thumbnail_path):
            try:
                get_path(settings, upload_id).unlink(missing_ok=True)
            except OSError as error:
                logger.error("file_deletion_failed", exc_info=error)


@translate_storage_errors()
def _write_durably(path: Path, content: bytes) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
