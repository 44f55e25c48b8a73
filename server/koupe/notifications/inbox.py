"""Lists a user's notifications and marks them read."""

from sqlalchemy import bindparam, func, select, tuple_, update

from koupe.api.pagination import PagedQuery, PageParameters
from koupe.api.schemas import Page
from koupe.db.transaction import Transaction
from koupe.enums import Language
from koupe.errors import NotFoundError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import IS_INBOX_ENTRY, Notification
from koupe.notifications.rendering import render_text
from koupe.notifications.schemas import InboxItem, UnreadCount
from koupe.users.models import User

SORT_KEY = (Notification.created_at, Notification.id)
# An UPDATE reserves its table's column names, so this parameter cannot be USER_ID.
IS_IN_INBOX = (Notification.user_id == bindparam("owner_id")) & IS_INBOX_ENTRY
LIST_QUERY = PagedQuery(select(Notification).where(IS_IN_INBOX), sort_key=SORT_KEY)
UNREAD_COUNT_QUERY = select(func.count()).where(IS_IN_INBOX, ~Notification.is_read)
SORT_KEY_QUERY = select(*SORT_KEY).where(
    IS_IN_INBOX, Notification.id == bindparam("notification_id")
)


def list_notifications(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[InboxItem]:
    rows, next_cursor = LIST_QUERY.fetch_page(transaction, page, owner_id=user.id)
    items = [_build_item(notification, user.language) for (notification,) in rows]
    return Page[InboxItem](items=items, next_cursor=next_cursor)


def count_unread(transaction: Transaction, user: User) -> UnreadCount:
    unread_count = transaction.fetch_only_value(UNREAD_COUNT_QUERY, owner_id=user.id)
    return UnreadCount(unread_count=unread_count)


def mark_read(transaction: Transaction, user: User, *, notification_id: str) -> UnreadCount:
    """Mark the notification and all older ones read; one that arrived later stays unread."""
    last_key = transaction.fetch_first_row(
        SORT_KEY_QUERY, notification_id=notification_id, owner_id=user.id
    )
    if last_key is None:
        raise NotFoundError
    transaction.session.execute(
        update(Notification)
        .where(IS_IN_INBOX, ~Notification.is_read, tuple_(*SORT_KEY) <= tuple(last_key))
        .values(is_read=True),
        {"owner_id": user.id},
        execution_options={"synchronize_session": False},
    )
    return count_unread(transaction, user)


def _build_item(notification: Notification, language: Language) -> InboxItem:
    details = NotificationDetails.model_validate(notification.details)
    text = render_text(notification.kind, details, language)
    return InboxItem(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        is_read=notification.is_read,
        created_at=notification.created_at,
        request_id=details.request_id,
        appointment_id=details.appointment_id,
        professional_id=details.professional_id,
    )
