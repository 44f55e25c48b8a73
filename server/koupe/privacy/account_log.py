"""An append-only file of deletions and suspensions, which a restore reapplies to its snapshot.

It holds ids and times only, one JSON object a line.
"""

import os
from collections.abc import Iterable
from contextlib import suppress
from datetime import datetime
from pathlib import Path
from typing import Literal

from pydantic import BaseModel, ValidationError
from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.moderation.models import Decision, DecisionKind
from koupe.users.models import User

FILE_NAME = "account-log.jsonl"

AccountState = Literal["active", "suspended", "deleted"]


class LogEntry(BaseModel):
    user_id: str
    state: AccountState
    changed_at: datetime
    moderator_id: str | None


def get_account_state(user: User) -> AccountState:
    if user.deletion_requested_at:
        return "deleted"
    return "suspended" if user.suspended_at else "active"


def log_account_state(transaction: Transaction, user: User) -> None:
    """Append the user's state to the log after the commit."""
    entry = _build_entry(transaction, user)
    transaction.commit_callbacks.append(
        lambda: append_entries(transaction.settings.data_directory, [entry])
    )


def log_missing_states(transaction: Transaction) -> None:
    """Append the changes that were committed but not logged, as after a crash between the two."""
    data_directory = transaction.settings.data_directory
    states = {entry.user_id: entry.state for entry in read_latest_entries([data_directory])}
    suspended_ids = [user_id for user_id, state in states.items() if state == "suspended"]
    users = transaction.session.scalars(
        select(User).where(
            User.deletion_requested_at.is_not(None)
            | User.suspended_at.is_not(None)
            | User.id.in_(suspended_ids)
        )
    ).all()
    unlogged_users = [user for user in users if states.get(user.id) != get_account_state(user)]
    append_entries(data_directory, [_build_entry(transaction, user) for user in unlogged_users])


def append_entries(data_directory: Path, entries: Iterable[LogEntry]) -> None:
    with (data_directory / FILE_NAME).open("a") as file:
        # The leading newline ends a line that a crash or a full disk truncated.
        file.writelines(f"\n{entry.model_dump_json()}" for entry in entries)
        file.flush()
        os.fsync(file.fileno())


def read_latest_entries(data_directories: Iterable[Path]) -> list[LogEntry]:
    """Return each user's last entry. `data_directories` is ordered from oldest to newest."""
    entries: dict[str, LogEntry] = {}
    paths = [directory / FILE_NAME for directory in data_directories]
    for path in filter(Path.exists, paths):
        for line in path.read_bytes().splitlines():
            with suppress(ValidationError):
                entry = LogEntry.model_validate_json(line)
                entries[entry.user_id] = entry
    return list(entries.values())


def _build_entry(transaction: Transaction, user: User) -> LogEntry:
    moderator_id = transaction.session.scalar(
        select(Decision.moderator_id)
        .filter_by(subject_id=user.id, kind=DecisionKind.SUSPEND_ACCOUNT)
        .order_by(Decision.created_at.desc())
        .limit(1)
    )
    return LogEntry(
        user_id=user.id,
        state=get_account_state(user),
        changed_at=user.deletion_requested_at or user.suspended_at or transaction.now,
        moderator_id=moderator_id,
    )
