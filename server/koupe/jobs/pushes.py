"""Sends the outbox's pushes. An attempt is recorded after the send, so a crash loses none."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from functools import cache, partial

from sqlalchemy import delete, select, update

from koupe.auth.models import DeviceSession
from koupe.db.database import Database
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.jobs.attempts import commit_attempt
from koupe.jobs.reminders import is_reminder_current
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import (
    IS_INBOX_ENTRY,
    OUTBOX_ONLY_KINDS,
    Notification,
    NotificationKind,
)
from koupe.notifications.preferences import IS_PUSH_ENABLED, REMINDER_KINDS
from koupe.notifications.push import Push, PushDevice, PushGateway, PushResult
from koupe.notifications.rendering import render_push_text
from koupe.notifications.time_zones import needs_zone_name
from koupe.requests.models import Request
from koupe.users.models import NotificationPreferences, User

BATCH_SIZE = 500
RETRY_DELAYS = (timedelta(seconds=3), timedelta(seconds=20))


@dataclass(frozen=True)
class OutboxEntry:
    id: str
    user_id: str
    kind: NotificationKind
    details: NotificationDetails
    created_at: datetime
    language: Language
    is_enabled: bool


@dataclass(frozen=True)
class Recipient:
    devices: list[PushDevice] = field(default_factory=list)
    # Includes the devices without a token, which receive pushes over the socket.
    time_zones: list[str | None] = field(default_factory=list)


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
    recipients = _load_recipients(transaction, {entry.user_id for entry in entries})
    pushes = [
        _build_push(entry, recipients[entry.user_id])
        for entry in _filter_current_entries(transaction, entries)
    ]
    return [entry.id for entry in entries], pushes


def _list_due_entries(transaction: Transaction) -> list[OutboxEntry]:
    rows = transaction.session.execute(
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
        .where(Notification.push_due_at <= transaction.now)
        .order_by(Notification.push_due_at)
        .limit(BATCH_SIZE)
    )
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
    """Drop disabled entries, alerts for closed requests, and reminders that are no longer due."""

    @cache
    def is_request_open(request_id: str) -> bool:
        return transaction.session.get_one(Request, request_id).is_open(transaction.now)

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


def _load_recipients(transaction: Transaction, user_ids: set[str]) -> defaultdict[str, Recipient]:
    rows = transaction.session.execute(
        select(
            DeviceSession.user_id,
            DeviceSession.push_token,
            DeviceSession.platform,
            DeviceSession.time_zone,
        ).where(DeviceSession.user_id.in_(user_ids), DeviceSession.expires_at > transaction.now)
    )
    recipients: defaultdict[str, Recipient] = defaultdict(Recipient)
    for user_id, token, platform, time_zone in rows:
        recipients[user_id].time_zones.append(time_zone)
        if token and platform:
            recipients[user_id].devices.append(PushDevice(token, platform))
    return recipients


def _build_push(entry: OutboxEntry, recipient: Recipient) -> Push:
    names_zone = needs_zone_name(entry.details.start, entry.details.country, recipient.time_zones)
    text = render_push_text(entry.kind, entry.details, entry.language, names_zone=names_zone)
    data = {
        "kind": entry.kind.value,
        # Only an inbox entry can be marked read.
        "notificationId": None if entry.kind in OUTBOX_ONLY_KINDS else entry.id,
        "requestId": entry.details.request_id,
        "appointmentId": entry.details.appointment_id,
        "professionalId": entry.details.professional_id,
        "conversationId": entry.details.conversation_id,
    }
    return Push(
        id=entry.id,
        user_id=entry.user_id,
        devices=recipient.devices,
        title=text.title,
        body=text.body,
        data={name: value for name, value in data.items() if value},
    )


def _record_attempt(transaction: Transaction, *, due_ids: list[str], result: PushResult) -> None:
    session = transaction.session
    retried_entries = session.scalars(
        select(Notification).where(
            Notification.id.in_(result.failed_push_ids),
            Notification.push_attempt_count < len(RETRY_DELAYS),
        )
    ).all()
    for entry in retried_entries:
        entry.push_due_at = transaction.now + RETRY_DELAYS[entry.push_attempt_count]
        entry.push_attempt_count += 1
    is_finished = Notification.id.in_(set(due_ids) - {entry.id for entry in retried_entries})
    session.execute(delete(Notification).where(is_finished, ~IS_INBOX_ENTRY))
    session.execute(
        update(Notification)
        .where(is_finished)
        .values(push_due_at=None, push_attempt_count=Notification.push_attempt_count + 1)
    )
    session.execute(
        update(DeviceSession)
        .where(DeviceSession.push_token.in_(result.dead_tokens))
        .values(push_token=None, platform=None)
    )
