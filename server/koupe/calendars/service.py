"""Creates, revokes and serves a professional's iCalendar feed."""

import hmac
from datetime import timedelta

from sqlalchemy import delete, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.auth.tokens import compute_keyed_hash
from koupe.calendars.events import render_feed
from koupe.calendars.models import CalendarFeed
from koupe.calendars.schemas import CalendarFeedLink
from koupe.db.transaction import Transaction
from koupe.errors import NotFoundError
from koupe.settings import Settings
from koupe.users.models import User

FEED_HISTORY = timedelta(days=30)


def get_feed_link(transaction: Transaction, user: User) -> CalendarFeedLink:
    feed_id = transaction.session.scalar(select(CalendarFeed.id).filter_by(professional_id=user.id))
    if feed_id is None:
        return CalendarFeedLink(url=None)
    token = _build_token(transaction.settings, feed_id)
    return CalendarFeedLink(url=f"/v1/calendar-feeds/{token}.ics")


def create_feed(transaction: Transaction, user: User) -> CalendarFeedLink:
    """An existing feed keeps its URL."""
    if get_feed_link(transaction, user).url is None:
        transaction.insert(CalendarFeed(professional_id=user.id, created_at=transaction.now))
    return get_feed_link(transaction, user)


def delete_feed(transaction: Transaction, user: User) -> None:
    transaction.session.execute(delete(CalendarFeed).filter_by(professional_id=user.id))


def read_feed(transaction: Transaction, token: str) -> bytes:
    """Cancelled appointments are omitted, which removes them from a subscribed calendar."""
    professional = _get_feed_owner(transaction, token)
    appointments = transaction.session.scalars(
        select(Appointment)
        .where(
            Appointment.professional_id == professional.id,
            Appointment.start >= transaction.now - FEED_HISTORY,
            Appointment.status != AppointmentStatus.CANCELLED,
        )
        .order_by(Appointment.start)
    )
    return render_feed(appointments, professional.language, now=transaction.now)


def _get_feed_owner(transaction: Transaction, token: str) -> User:
    feed_id, _, _ = token.partition("_")
    if not hmac.compare_digest(
        token.encode(), _build_token(transaction.settings, feed_id).encode()
    ):
        raise NotFoundError
    professional = transaction.session.scalar(
        select(User)
        .join(CalendarFeed, CalendarFeed.professional_id == User.id)
        .where(CalendarFeed.id == feed_id, User.suspended_at.is_(None))
    )
    if professional is None:
        raise NotFoundError
    return professional


def _build_token(settings: Settings, feed_id: str) -> str:
    return f"{feed_id}_{compute_keyed_hash(settings, f'calendar-feed:{feed_id}')}"
