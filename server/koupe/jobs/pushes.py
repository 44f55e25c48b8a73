"""Sends the outbox's pushes. An attempt is recorded after the send, so a crash loses none."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import cache, partial

from sqlalchemy import Boolean, bindparam, case, delete, select, type_coerce, update

from koupe.auth.models import DeviceSession
from koupe.db.base import UtcDateTime
from koupe.db.database import Database
from koupe.db.transaction import NOW, Transaction, build_in_condition
from koupe.enums import Language
from koupe.jobs.attempts import commit_attempt
from koupe.jobs.reminders import is_reminder_current
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import IS_INBOX_ENTRY, Notification, NotificationKind
from koupe.notifications.preferences import IS_PUSH_ENABLED, REMINDER_KINDS
from koupe.notifications.push import Push, PushDevice, PushGateway, PushResult
from koupe.notifications.rendering import render_push_text
from koupe.requests.models import Request
from koupe.users.models import NotificationPreferences, User

BATCH_SIZE = 500
RETRY_DELAYS = (timedelta(seconds=3), timedelta(seconds=20))

DUE_ENTRIES_QUERY = (
    select(
        Notification.id,
        Notification.user_id,
        Notification.kind,
        Notification.details,
        Notification.created_at,
        User.language,
        User.deletion_requested_at.is_(None) & IS_PUSH_ENABLED,
    )
    .join(User, User.id == Notification.user_id)
    .outerjoin(NotificationPreferences, NotificationPreferences.user_id == User.id)
    .where(Notification.push_due_at <= NOW)
    .order_by(Notification.push_due_at)
    .limit(bindparam("batch_size"))
)
IS_REQUEST_OPEN_QUERY = select(type_coerce(Request.is_open(NOW), Boolean)).where(
    Request.id == bindparam("request_id")
)
DEVICES_QUERY = select(
    DeviceSession.user_id, DeviceSession.push_token, DeviceSession.platform
).where(build_in_condition(DeviceSession.user_id, "user_ids"), DeviceSession.expires_at > NOW)

RETRY_TIME = case(
    {
        index: bindparam(f"retry_time_{index}", type_=UtcDateTime)
        for index in range(len(RETRY_DELAYS))
    },
    value=Notification.push_attempt_count,
)
# Null, which ends the attempts, after a success or once RETRY_DELAYS is used up.
NEXT_DUE_TIME = case((build_in_condition(Notification.id, "failed_ids"), RETRY_TIME))
IS_ATTEMPTED = build_in_condition(Notification.id, "due_ids")
FINISHED_ALERTS_DELETE = delete(Notification).where(
    IS_ATTEMPTED, ~IS_INBOX_ENTRY, NEXT_DUE_TIME.is_(None)
)
ATTEMPT_UPDATE = (
    update(Notification)
    .where(IS_ATTEMPTED)
    .values(push_due_at=NEXT_DUE_TIME, push_attempt_count=Notification.push_attempt_count + 1)
)
DEAD_TOKENS_UPDATE = (
    update(DeviceSession)
    .where(build_in_condition(DeviceSession.push_token, "tokens"))
    .values(push_token=None, platform=None)
)


@dataclass(frozen=True)
class OutboxEntry:
    id: str
    user_id: str
    kind: NotificationKind
    details: NotificationDetails
    created_at: datetime
    language: Language
    is_enabled: bool


async def send_due_pushes(database: Database, gateway: PushGateway) -> bool:
    """Send one batch, and return whether more pushes may be due."""
    due_ids, pushes = await database.run_read_transaction(_load_due_pushes)
    if not due_ids:
        return False
    result = await gateway.send(pushes)
    await commit_attempt(database, partial(_record_attempt, due_ids=due_ids, result=result))
    return True


def _load_due_pushes(transaction: Transaction) -> tuple[list[str], list[Push]]:
    """Return the ids of a batch of due entries, and the pushes of those that are to be sent."""
    entries = _list_due_entries(transaction)
    if not entries:
        return [], []
    devices = _load_devices(transaction, {entry.user_id for entry in entries})
    pushes = [
        _build_push(entry, devices[entry.user_id])
        for entry in _filter_current_entries(transaction, entries)
    ]
    return [entry.id for entry in entries], pushes


def _list_due_entries(transaction: Transaction) -> list[OutboxEntry]:
    rows = transaction.fetch_rows(DUE_ENTRIES_QUERY, batch_size=BATCH_SIZE)
    return [
        OutboxEntry(
            entry_id,
            user_id,
            kind,
            NotificationDetails(**details),
            created_at,
            language,
            is_enabled,
        )
        for entry_id, user_id, kind, details, created_at, language, is_enabled in rows
    ]


def _filter_current_entries(
    transaction: Transaction, entries: list[OutboxEntry]
) -> list[OutboxEntry]:
    """Drop disabled entries, and those that events have overtaken since they were queued."""

    @cache
    def is_request_open(request_id: str) -> bool:
        return transaction.fetch_only_value(IS_REQUEST_OPEN_QUERY, request_id=request_id)

    def is_current(entry: OutboxEntry) -> bool:
        if entry.kind is NotificationKind.NEW_REQUEST and entry.details.request_id:
            return is_request_open(entry.details.request_id)
        if entry.kind in REMINDER_KINDS and entry.details.appointment_id:
            return is_reminder_current(
                transaction,
                appointment_id=entry.details.appointment_id,
                created_at=entry.created_at,
            )
        return True

    return [entry for entry in entries if entry.is_enabled and is_current(entry)]


def _load_devices(
    transaction: Transaction, user_ids: set[str]
) -> defaultdict[str, list[PushDevice]]:
    rows = transaction.fetch_rows(DEVICES_QUERY, user_ids=list(user_ids))
    devices = defaultdict(list)
    for user_id, token, platform in rows:
        if token and platform:
            devices[user_id].append(PushDevice(token, platform))
    return devices


def _build_push(entry: OutboxEntry, devices: list[PushDevice]) -> Push:
    text = render_push_text(entry.kind, entry.details, entry.language)
    data = {
        "kind": entry.kind.value,
        "requestId": entry.details.request_id,
        "appointmentId": entry.details.appointment_id,
        "professionalId": entry.details.professional_id,
    }
    return Push(
        id=entry.id,
        user_id=entry.user_id,
        devices=devices,
        title=text.title,
        body=text.body,
        data={name: value for name, value in data.items() if value},
    )


def _record_attempt(transaction: Transaction, *, due_ids: list[str], result: PushResult) -> None:
    parameters: dict[str, object] = {
        "due_ids": due_ids,
        "failed_ids": list(result.failed_push_ids),
        **{
            f"retry_time_{index}": transaction.now + delay
            for index, delay in enumerate(RETRY_DELAYS)
        },
    }
    transaction.execute(FINISHED_ALERTS_DELETE, **parameters)
    transaction.execute(ATTEMPT_UPDATE, **parameters)
    transaction.execute(DEAD_TOKENS_UPDATE, tokens=list(result.dead_tokens))
