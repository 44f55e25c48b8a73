"""Reads reviews."""

from sqlalchemy import bindparam, select

from koupe.api.pagination import PagedQuery, PageParameters
from koupe.api.schemas import Page
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.professionals.queries import get_visible_professional
from koupe.reviews.models import Review
from koupe.reviews.schemas import PublicReview, Reply
from koupe.users.models import User

VISIBLE_REVIEWS_QUERY = (
    select(Review, User).join(User, User.id == Review.client_id).where(~Review.hidden)
)
REVIEW_QUERY = VISIBLE_REVIEWS_QUERY.where(Review.id == bindparam("review_id"))
LIST_QUERY = PagedQuery(
    VISIBLE_REVIEWS_QUERY.where(Review.professional_id == bindparam("professional_id")),
    sort_key=(Review.created_at, Review.id),
)


def list_reviews(
    transaction: Transaction, user: User, *, professional_id: str, page: PageParameters
) -> Page[PublicReview]:
    get_visible_professional(transaction, user, professional_id)
    rows, next_cursor = LIST_QUERY.fetch_page(transaction, page, professional_id=professional_id)
    items = [_build_review(user, review, author) for review, author in rows]
    return Page[PublicReview](items=items, next_cursor=next_cursor)


def get_review(transaction: Transaction, user: User, review_id: str) -> PublicReview:
    row = transaction.fetch_first_row(REVIEW_QUERY, review_id=review_id)
    if row is None:
        raise NotFoundError
    return _build_review(user, *row)


def _build_review(user: User, review: Review, author: User) -> PublicReview:
    has_visible_reply = review.reply_text is not None and not review.reply_hidden
    can_report = user.role is not Role.MODERATOR
    is_allowed = {
        "reply": user.id == review.professional_id and review.replied_at is None,
        "report": can_report and user.id != review.client_id,
        "report_reply": can_report and has_visible_reply and user.id != review.professional_id,
    }
    return PublicReview(
        id=review.id,
        professional_id=review.professional_id,
        author_name=author.get_short_name(user.language),
        service_type=review.service_type,
        stars=review.stars,
        text=review.text,
        created_at=review.created_at,
        reply=Reply(text=review.reply_text, created_at=review.replied_at)
        if has_visible_reply
        else None,
        actions=[action for action in is_allowed if is_allowed[action]],
    )
