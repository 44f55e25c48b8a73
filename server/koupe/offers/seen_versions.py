"""Records which version of an offer its client has seen."""

from sqlalchemy import select

from koupe.db.transaction import Transaction
from koupe.offers.models import Offer
from koupe.offers.schemas import SeenOffersInput
from koupe.requests.matching import get_visible_request
from koupe.users.models import User


def mark_offers_seen(
    transaction: Transaction, user: User, *, request_id: str, body: SeenOffersInput
) -> None:
    """Ignore an offer that has been edited since the given version, or is no longer pending."""
    request = get_visible_request(transaction, user, request_id)
    seen_versions = {(offer.id, offer.version) for offer in body.offers}
    offers = transaction.session.scalars(
        select(Offer).where(Offer.request_id == request.id, Offer.is_pending(transaction.now))
    )
    for offer in offers.all():
        if (offer.id, offer.version) in seen_versions and not offer.is_seen:
            offer.seen_version = offer.version
            transaction.emit("offer:changed", [offer.professional_id], offer.event_payload)
