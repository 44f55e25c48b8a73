"""Notifies a professional when the start of their pending offer has passed."""

from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.jobs.lifecycle import BATCH_SIZE
from koupe.offers.models import Offer
from koupe.offers.service import notify_start_passed
from koupe.requests.models import Request


def notify_passed_starts(transaction: Transaction) -> bool:
    """Return whether more offers may be due."""
    rows = transaction.session.execute(
        select(Offer, Request)
        .join(Request, Request.id == Offer.request_id)
        .where(Offer.start_notice_due_at <= transaction.now)
        .limit(BATCH_SIZE)
    ).all()
    for offer, request in rows:
        offer.start_notice_due_at = None
        if offer.is_pending(transaction.now):
            notify_start_passed(transaction, offer, request)
    return len(rows) == BATCH_SIZE
