"""One view of the five kinds of item that can be reported."""

from dataclasses import dataclass, field
from datetime import datetime

from koupe.enums import ServiceType
from koupe.errors import NotFoundError
from koupe.moderation.models import ReportTargetType
from koupe.offers.models import Offer
from koupe.offers.queries import get_visible_offer
from koupe.professionals.models import PortfolioItem
from koupe.professionals.queries import get_visible_professional
from koupe.requests.matching import get_visible_request
from koupe.requests.models import Request
from koupe.reviews.models import Review
from koupe.transaction import Transaction
from koupe.uploads.schemas import FileLink
from koupe.users.models import User


@dataclass(frozen=True)
class Item:
    author_id: str
    is_hidden: bool
    text: str | None
    created_at: datetime
    images: list[FileLink] = field(default_factory=list)
    service_type: ServiceType | None = None
    price_cents: int | None = None
    stars: int | None = None


def find_item(
    transaction: Transaction, target_type: ReportTargetType, target_id: str
) -> Item | None:
    """Return the item, hidden or not, or None when it does not exist."""
    session = transaction.session
    match target_type:
        case ReportTargetType.REQUEST:
            request = session.get(Request, target_id)
            return _build_request_item(request) if request else None
        case ReportTargetType.OFFER:
            offer = session.get(Offer, target_id)
            return _build_offer_item(offer) if offer else None
        case ReportTargetType.PORTFOLIO:
            image = session.get(PortfolioItem, target_id)
            return _build_portfolio_item(image) if image else None
        case ReportTargetType.REVIEW:
            review = session.get(Review, target_id)
            return _build_review_item(review) if review else None
        case ReportTargetType.REPLY:
            review = session.get(Review, target_id)
            return _build_reply_item(review) if review else None


def get_visible_item(
    transaction: Transaction, user: User, target_type: ReportTargetType, target_id: str
) -> Item:
    item = find_item(transaction, target_type, target_id)
    if item is None or item.is_hidden:
        raise NotFoundError
    match target_type:
        case ReportTargetType.REQUEST:
            get_visible_request(transaction, user, target_id)
        case ReportTargetType.OFFER:
            get_visible_offer(transaction, user, target_id)
        case ReportTargetType.PORTFOLIO:
            get_visible_professional(transaction, user, item.author_id)
        case ReportTargetType.REVIEW | ReportTargetType.REPLY:
            review = transaction.session.get_one(Review, target_id)
            if review.hidden:
                raise NotFoundError
            get_visible_professional(transaction, user, review.professional_id)
    return item


def _build_request_item(request: Request) -> Item:
    return Item(
        author_id=request.client_id,
        is_hidden=request.hidden,
        text=request.description or None,
        created_at=request.created_at,
        images=[FileLink.from_upload_id(photo_id) for photo_id in request.photo_ids],
        service_type=request.service_type,
    )


def _build_offer_item(offer: Offer) -> Item:
    return Item(
        author_id=offer.professional_id,
        is_hidden=offer.hidden,
        text=offer.message,
        created_at=offer.created_at,
        service_type=offer.service_type,
        price_cents=offer.price_cents,
    )


def _build_portfolio_item(image: PortfolioItem) -> Item:
    return Item(
        author_id=image.professional_id,
        is_hidden=image.hidden,
        text=image.caption,
        created_at=image.created_at,
        images=[FileLink.from_upload_id(image.upload_id)],
    )


def _build_review_item(review: Review) -> Item:
    return Item(
        author_id=review.client_id,
        is_hidden=review.hidden,
        text=review.text,
        created_at=review.created_at,
        service_type=review.service_type,
        stars=review.stars,
    )


def _build_reply_item(review: Review) -> Item | None:
    if review.reply_text is None or review.replied_at is None:
        return None
    return Item(
        author_id=review.professional_id,
        is_hidden=review.reply_hidden,
        text=review.reply_text,
        created_at=review.replied_at,
    )
