"""Reads reviews."""

from sqlalchemy import Select, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.appointments.views import build_reply
from koupe.db.transaction import Transaction
from koupe.enums import Role
from koupe.errors import NotFoundError
from koupe.professionals.queries import get_visible_professional
from koupe.reviews.models import Review
from koupe.reviews.schemas import PublicReview
from koupe.users.models import User


def list_reviews(
    transaction: Transaction, user: User, *, professional_id: str, page: PageParameters
) -> Page[PublicReview]:
    get_visible_professional(transaction, user, professional_id)
    statement = _select_visible_reviews().where(Review.professional_id == professional_id)
    rows, next_cursor = fetch_page(
        transaction, statement, page, sort_key=(Review.created_at, Review.id)
    )
    items = [_build_review(user, review, author) for review, author in rows]
    return Page[PublicReview](items=items, next_cursor=next_cursor)


def get_review(transaction: Transaction, user: User, review_id: str) -> PublicReview:
    row = transaction.session.execute(
        _select_visible_reviews().where(Review.id == review_id)
    ).first()
    if row is None:
        raise NotFoundError
    return _build_review(user, *row)


def _select_visible_reviews() -> Select[Review, User]:
    return select(Review, User).join(User, User.id == Review.client_id).where(~Review.hidden)


def _build_review(user: User, review: Review, author: User) -> PublicReview:
    can_report = user.role is not Role.MODERATOR
    is_reviewed_professional = user.id == review.professional_id
    is_allowed = {
        "reply": is_reviewed_professional and review.replied_at is None,
        "report": can_report and user.id != review.client_id,
        "report_reply": can_report and review.has_visible_reply and not is_reviewed_professional,
    }
    return PublicReview(
        id=review.id,
        professional_id=review.professional_id,
        author_name=author.get_short_name(user.language),
        service_type=review.service_type,
        stars=review.stars,
        text=review.text,
        created_at=review.created_at,
        reply=build_reply(review),
        actions=[action for action in is_allowed if is_allowed[action]],
    )
