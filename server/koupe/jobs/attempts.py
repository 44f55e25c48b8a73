"""Commits the record of a delivery attempt."""

from collections.abc import Callable

import anyio
import structlog

from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.errors import StorageUnavailableError

logger = structlog.get_logger()

RETRY_DELAY_SECONDS = 1


async def commit_attempt(database: Database, record: Callable[[Transaction], None]) -> None:
    """Retry `record` while the disk is full, or each run of the job would send the batch again."""
    while True:
        try:
            return await database.run_write_transaction(record)
        except StorageUnavailableError:
            logger.error("outbox_write_failed")
            await anyio.sleep(RETRY_DELAY_SECONDS)
