"""Erases data whose retention period has ended."""

import time
from contextlib import suppress
from datetime import datetime, timedelta
from pathlib import Path

import anyio.to_thread
from sqlalchemy import ColumnElement, Integer, delete, literal_column, select

from koupe.auth.codes import CODE_HISTORY_WINDOW
from koupe.auth.models import DeletedEmail, SignInCode
from koupe.availability.models import BUSY_PERIOD_RETENTION, BusyPeriod
from koupe.conversations.erasure import erase_request_conversations
from koupe.db.base import Base
from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.idempotency.models import IdempotencyRecord
from koupe.moderation.models import AccountLookup
from koupe.notifications.models import Notification
from koupe.privacy.erasure import erase_request_addresses
from koupe.professionals.models import VerificationDocument
from koupe.quotas.models import QuotaUsage
from koupe.requests.models import Request
from koupe.uploads import storage
from koupe.uploads.models import Upload
from koupe.uploads.service import delete_uploads

BATCH_SIZE = 100
UNUSED_UPLOAD_RETENTION = timedelta(hours=24)
NOTIFICATION_RETENTION = timedelta(days=90)
LOOKUP_RETENTION = timedelta(days=365)
# A file is written before its row, so a recent one may belong to an upload in flight.
MIN_ORPHAN_AGE = timedelta(hours=1)


async def erase_expired_data(database: Database) -> bool:
    """Erase one batch of each kind, and return whether more may be due."""
    erased_count = 0
    for erase in (_erase_requests, _erase_documents, _erase_unused_uploads, _erase_expired_rows):
        erased_count += await database.run_write_transaction(erase)
    if erased_count == 0:
        # After the last batch only, because writes wait for the checkpoint.
        await database.truncate_wal()
    return erased_count > 0


async def erase_orphaned_files(database: Database, *, min_age: timedelta = MIN_ORPHAN_AGE) -> bool:
    """Erase the files that a crash left without a row. One call covers every directory."""
    settings = database.settings
    directories = await anyio.to_thread.run_sync(_list_directories, settings.upload_directory)
    for directory in directories:
        upload_ids = await anyio.to_thread.run_sync(_list_old_upload_ids, directory, min_age)
        stored_ids = await database.run_read_transaction(_list_stored_ids, prefix=directory.name)
        await anyio.to_thread.run_sync(storage.delete_files, settings, upload_ids - stored_ids)
    return False


def _erase_requests(transaction: Transaction) -> int:
    """Erase the photos, conversations and exact location; the locality and the grid cell stay."""
    request_ids = transaction.session.scalars(
        select(Request.id).where(Request.erase_at <= transaction.now).limit(BATCH_SIZE)
    ).all()
    erase_request_addresses(transaction, Request.id.in_(request_ids))
    delete_uploads(transaction, Upload.parent_id.in_(request_ids))
    erase_request_conversations(transaction, request_ids)
    return len(request_ids)


def _erase_documents(transaction: Transaction) -> int:
    documents = transaction.session.scalars(
        select(VerificationDocument)
        .where(VerificationDocument.erase_at <= transaction.now)
        .limit(BATCH_SIZE)
    ).all()
    for document in documents:
        transaction.session.delete(document)
    delete_uploads(transaction, Upload.id.in_([document.upload_id for document in documents]))
    return len(documents)


def _erase_unused_uploads(transaction: Transaction) -> int:
    upload_ids = transaction.session.scalars(
        select(Upload.id)
        .where(
            Upload.parent_id.is_(None),
            Upload.created_at <= transaction.now - UNUSED_UPLOAD_RETENTION,
        )
        .limit(BATCH_SIZE)
    ).all()
    delete_uploads(transaction, Upload.id.in_(upload_ids))
    return len(upload_ids)


def _erase_expired_rows(transaction: Transaction) -> int:
    erased_count = 0
    row_id = literal_column("rowid", Integer)
    for model, is_expired in _build_expiry_conditions(transaction.now).items():
        batch = select(row_id).select_from(model).where(is_expired).limit(BATCH_SIZE)
        statement = delete(model).where(row_id.in_(batch))
        erased_count += transaction.session.connection().execute(statement).rowcount
    return erased_count


def _build_expiry_conditions(now: datetime) -> dict[type[Base], ColumnElement[bool]]:
    return {
        SignInCode: SignInCode.created_at <= now - CODE_HISTORY_WINDOW,
        DeletedEmail: DeletedEmail.expires_at <= now,
        BusyPeriod: BusyPeriod.end <= now - BUSY_PERIOD_RETENTION,
        QuotaUsage: QuotaUsage.expires_at <= now,
        IdempotencyRecord: IdempotencyRecord.expires_at <= now,
        AccountLookup: AccountLookup.created_at <= now - LOOKUP_RETENTION,
        Notification: Notification.created_at <= now - NOTIFICATION_RETENTION,
    }


def _list_directories(upload_directory: Path) -> list[Path]:
    return list(upload_directory.glob("??/"))


def _list_old_upload_ids(directory: Path, min_age: timedelta) -> set[str]:
    # Modification times come from the system clock, not from the injected one.
    threshold = time.time() - min_age.total_seconds()
    upload_ids = set()
    for path in directory.iterdir():
        # Another transaction may erase the file after it was listed.
        with suppress(FileNotFoundError):
            if path.stat().st_mtime <= threshold:
                upload_ids.add(path.stem)
    return upload_ids


def _list_stored_ids(transaction: Transaction, *, prefix: str) -> set[str]:
    # Unlike LIKE, GLOB uses the primary key's index.
    statement = select(Upload.id).where(Upload.id.bool_op("GLOB")(f"{prefix}*"))
    return set(transaction.session.scalars(statement))
