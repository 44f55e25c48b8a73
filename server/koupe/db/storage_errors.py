"""Translates the errors of a full or unwritable disk into StorageUnavailableError."""

import errno
import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

from koupe.errors import StorageUnavailableError

OS_ERROR_NUMBERS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG, errno.EROFS, errno.EIO)
# Prefixes, since an extended result code's name adds a suffix, as in SQLITE_IOERR_WRITE.
SQLITE_ERROR_PREFIXES = ("SQLITE_FULL", "SQLITE_IOERR", "SQLITE_READONLY")


def _is_storage_error(error: BaseException | None) -> bool:
    """Return whether `error`, or an exception in its chain, is a storage failure."""
    if error is None:
        return False
    if isinstance(error, OSError):
        return error.errno in OS_ERROR_NUMBERS
    if isinstance(error, sqlite3.OperationalError) and error.sqlite_errorname.startswith(
        SQLITE_ERROR_PREFIXES
    ):
        return True
    return _is_storage_error(error.__cause__ or error.__context__)


@contextmanager
def translate_storage_errors() -> Iterator[None]:
    try:
        yield
    except Exception as error:
        if _is_storage_error(error):
            raise StorageUnavailableError from error
        raise
