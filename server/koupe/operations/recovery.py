"""Repairs a data directory after a crash or a restore, before the server accepts requests."""

import shutil
from contextlib import closing, suppress
from dataclasses import replace
from datetime import timedelta

from sqlalchemy import delete, select

from koupe.auth.models import DeviceSession, SignInCode
from koupe.calendars.models import CalendarFeed
from koupe.clock import get_current_time
from koupe.db.database import Database
from koupe.db.storage_errors import translate_storage_errors
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import StorageUnavailableError
from koupe.jobs.retention import erase_orphaned_files
from koupe.moderation.suspensions import lift_suspension, suspend_account
from koupe.privacy import account_log
from koupe.privacy.account_log import LogEntry
from koupe.privacy.deletion import delete_account
from koupe.settings import Settings
from koupe.users.models import User

RESTORE_DIRECTORY_PREFIX = "restore-"


def delete_restore_directories(settings: Settings) -> None:
    """Delete the staged copies of interrupted restores. The caller holds the directory's lock."""
    for path in settings.data_directory.glob(f"{RESTORE_DIRECTORY_PREFIX}{'?' * 8}/"):
        shutil.rmtree(path)


async def finish_interrupted_erasures(settings: Settings) -> None:
    """Repeat the effects that follow a deletion's commit, which a crash may have skipped."""
    with closing(Database(settings, get_current_time)) as database:
        # No upload is in flight yet, so a file of any age without a row is an orphan.
        await erase_orphaned_files(database, min_age=timedelta(0))
        await database.truncate_wal()
        # A full disk must not keep the server from serving reads; the next start repeats this.
        with suppress(StorageUnavailableError), translate_storage_errors():
            await database.run_read_transaction(account_log.log_missing_states)


async def update_restored_data(settings: Settings, entries: list[LogEntry]) -> None:
    """Revoke all credentials of a snapshot, and give its accounts their logged state."""
    with closing(Database(settings, get_current_time)) as database:
        await database.run_write_transaction(_revoke_credentials)
        for entry in entries:
            await database.run_write_transaction(_apply_entry, entry)


def _revoke_credentials(transaction: Transaction) -> None:
    for model in (DeviceSession, SignInCode, CalendarFeed):
        transaction.session.execute(delete(model))


def _apply_entry(transaction: Transaction, entry: LogEntry) -> None:
    user = transaction.session.get(User, entry.user_id)
    if user is None or account_log.get_account_state(user) in (entry.state, "deleted"):
        return
    transaction = replace(transaction, now=entry.changed_at)
    if entry.state == "deleted":
        delete_account(transaction, user)
    elif entry.state == "suspended":
        suspend_account(transaction, _get_moderator(transaction, entry), user_id=user.id, body=None)
    else:
        lift_suspension(transaction, _get_moderator(transaction, entry), user_id=user.id)


def _get_moderator(transaction: Transaction, entry: LogEntry) -> User:
    """A moderator who was created after the snapshot is stored as a former one."""
    moderator = transaction.session.scalar(select(User).filter_by(id=entry.moderator_id))
    if moderator:
        return moderator
    subject = transaction.session.get_one(User, entry.user_id)
    return transaction.insert(
        User(
            role=Role.MODERATOR,
            country=subject.country,
            language=subject.language,
            created_at=transaction.now,
            deletion_requested_at=transaction.now,
        )
    )
