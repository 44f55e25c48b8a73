"""Builds the details that identify a reported item in a notification."""

from koupe.clock import to_local_time
from koupe.db.transaction import Transaction
from koupe.moderation.items import Item
from koupe.moderation.models import ReportTargetType
from koupe.notifications.details import NotificationDetails
from koupe.users.models import User

MAX_EXCERPT_LENGTH = 60


def build_item_details(
    transaction: Transaction, target_type: ReportTargetType, item: Item, *, variant: str
) -> NotificationDetails:
    """The details hold no text of the item, so any recipient may store them."""
    if target_type is ReportTargetType.PERSON:
        # The date of the sign-up would link an anonymous client's requests.
        return NotificationDetails(variant=variant, item_type=target_type)
    country = transaction.session.get_one(User, item.author_id).country
    return NotificationDetails(
        variant=variant,
        item_type=target_type,
        service_type=item.service_type,
        price_cents=item.price_cents,
        stars=item.stars,
        date=item.request_date or to_local_time(item.start or item.created_at, country).date(),
    )


def build_author_details(
    transaction: Transaction, target_type: ReportTargetType, item: Item
) -> NotificationDetails:
    """Add an excerpt of the author's own text, and the id of a screen that the author can open."""
    details = build_item_details(transaction, target_type, item, variant=target_type)
    if target_type is ReportTargetType.MESSAGE:
        # An excerpt would outlast the erasure of its conversation.
        return details
    excerpt = " ".join((item.text or "").split())
    if len(excerpt) > MAX_EXCERPT_LENGTH:
        excerpt = f"{excerpt[:MAX_EXCERPT_LENGTH].rstrip()}…"
    is_hidden_request = target_type is ReportTargetType.REQUEST and item.is_hidden
    return details.model_copy(
        update={
            "item_excerpt": excerpt or None,
            "request_id": None if is_hidden_request else item.request_id,
            "appointment_id": item.appointment_id,
        }
    )
