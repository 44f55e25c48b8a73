"""Lists a user's notifications, marks them read and deletes them."""

from sqlalchemy import ColumnElement, delete, func, select, tuple_, update

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.db.transaction import Transaction
from koupe.enums import Country, Language
from koupe.errors import NotFoundError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import APPOINTMENT_CHANGE_KINDS, IS_INBOX_ENTRY, Notification
from koupe.notifications.rendering import render_text
from koupe.notifications.schemas import InboxItem, MarkReadInput, UnreadCount
from koupe.notifications.time_zones import list_countries_at_offset
from koupe.users.models import User

SORT_KEY = (Notification.created_at, Notification.id)


def list_notifications(
    transaction: Transaction, user: User, *, page: PageParameters, utc_offset_min: int | None
) -> Page[InboxItem]:
    rows, next_cursor = fetch_page(
        transaction,
        select(Notification).where(_build_inbox_condition(user)),
        page,
        sort_key=SORT_KEY,
    )
    local_countries = list_countries_at_offset(transaction.now, utc_offset_min)
    items = [_build_item(notification, user.language, local_countries) for (notification,) in rows]
    return Page[InboxItem](items=items, next_cursor=next_cursor)


def count_unread(transaction: Transaction, user: User) -> UnreadCount:
    unread_count = transaction.session.scalars(
        select(func.count()).where(_build_inbox_condition(user), ~Notification.is_read)
    ).one()
    return UnreadCount(unread_count=unread_count)


def mark_read(transaction: Transaction, user: User, *, body: MarkReadInput) -> UnreadCount:
    is_in_inbox = _build_inbox_condition(user)
    last_key = transaction.session.execute(
        select(*SORT_KEY).where(is_in_inbox, Notification.id == body.notification_id)
    ).first()
    if last_key is None:
        raise NotFoundError
    is_marked = (
        tuple_(*SORT_KEY) <= tuple(last_key)
        if body.includes_older
        else Notification.id == body.notification_id
    )
    transaction.session.execute(
        update(Notification)
        .where(is_in_inbox, ~Notification.is_read, is_marked)
        .values(is_read=True),
        execution_options={"synchronize_session": False},
    )
    return count_unread(transaction, user)


def delete_notifications_from(
    transaction: Transaction, user: User, sender_id: str, *conditions: ColumnElement[bool]
) -> None:
    """Delete the sender's notifications to `user` and their unsent pushes, as after a block."""
    transaction.session.execute(
        delete(Notification).where(
            _build_inbox_condition(user),
            Notification.sender_id == sender_id,
            Notification.kind.not_in(APPOINTMENT_CHANGE_KINDS),
            *conditions,
        )
    )
    transaction.emit("notification:new", [user.id], {})


def _build_inbox_condition(user: User) -> ColumnElement[bool]:
    return (Notification.user_id == user.id) & IS_INBOX_ENTRY


def _build_item(
    notification: Notification, language: Language, local_countries: list[Country]
) -> InboxItem:
    details = NotificationDetails.model_validate(notification.details)
    text = render_text(
        notification.kind, details, language, names_zone=details.country not in local_countries
    )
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
