"""Records which professionals have been told of an open request, so that each is told once."""

from sqlalchemy import delete

from koupe.db.transaction import Transaction
from koupe.requests.models import Announcement, Request


def schedule_broadcast(transaction: Transaction, request: Request) -> None:
    request.needs_broadcast = True
    transaction.outbox_kinds.add("broadcast")


def add_recipients(
    transaction: Transaction, request: Request, professional_ids: list[str]
) -> list[str]:
    """Record `professional_ids`, and return those of them that were not recorded before."""
    announcement = transaction.session.get(Announcement, request.id) or Announcement(
        request_id=request.id, professional_ids=[]
    )
    recorded_ids = set(announcement.professional_ids)
    new_ids = [user_id for user_id in professional_ids if user_id not in recorded_ids]
    announcement.professional_ids = [*announcement.professional_ids, *new_ids]
    transaction.session.add(announcement)
    return new_ids


def delete_announcement(transaction: Transaction, request: Request) -> None:
    transaction.session.execute(delete(Announcement).filter_by(request_id=request.id))
