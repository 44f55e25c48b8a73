"""Loads each type of reportable item as a common `Item`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass, field
from datetime import date, datetime
from typing import Any

from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.conversations.models import Conversation, Message
from koupe.db.transaction import Transaction
from koupe.enums import Country, Role, ServiceType
from koupe.moderation.models import Report, ReportTargetType
from koupe.offers.models import Offer
from koupe.professionals.models import PortfolioItem, ProfessionalProfile
from koupe.requests.models import Request
from koupe.reviews.models import Review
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
    request_date: date | None = None
    start: datetime | None = None
    request_id: str | None = None
    appointment_id: str | None = None
    # The zone of `start`.
    country: Country | None = None


def find_item(
    transaction: Transaction, target_type: ReportTargetType, target_id: str
) -> Item | None:
    """Return the item, hidden or not, or None when it does not exist."""
    return _load_items(transaction, target_type, [target_id]).get(target_id)


def find_reported_items(transaction: Transaction, reports: Sequence[Report]) -> list[Item | None]:
    """Return the item of each report, with one query for each type of item."""
    items = {
        target_type: _load_items(
            transaction,
            target_type,
            [report.item_id for report in reports if report.target_type is target_type],
        )
        for target_type in {report.target_type for report in reports}
    }
    return [items[report.target_type].get(report.item_id) for report in reports]


def _build_request_item(request: Request) -> Item:
    return Item(
        author_id=request.client_id,
        is_hidden=request.hidden,
        text="\n\n".join(filter(None, [request.description, *request.notes])) or None,
        created_at=request.created_at,
        images=[FileLink.from_upload_id(photo_id) for photo_id in request.photo_ids],
        service_type=request.service_type,
        request_date=request.date,
        request_id=request.id,
    )


def _build_offer_item(offer: Offer) -> Item:
    return Item(
        author_id=offer.professional_id,
        is_hidden=offer.hidden,
        text=offer.message,
        created_at=offer.created_at,
        service_type=offer.service_type,
        price_cents=offer.price_cents,
        start=offer.proposed_start,
        request_id=offer.request_id,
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
        appointment_id=review.appointment_id,
    )


def _build_reply_item(review: Review) -> Item | None:
    if review.reply_text is None or review.replied_at is None:
        return None
    return Item(
        author_id=review.professional_id,
        is_hidden=review.reply_hidden,
        text=review.reply_text,
        created_at=review.replied_at,
        appointment_id=review.appointment_id,
    )


def _build_appointment_item(appointment: Appointment) -> Item:
    return Item(
        author_id=appointment.professional_id,
        is_hidden=False,
        text=None,
        created_at=appointment.created_at,
        service_type=appointment.service_type,
        price_cents=appointment.price_cents,
        start=appointment.start,
        country=appointment.country,
    )


def _build_message_item(message: Message, conversation: Conversation) -> Item:
    is_from_client = message.sender_role is Role.CLIENT
    return Item(
        author_id=conversation.client_id if is_from_client else conversation.professional_id,
        is_hidden=message.hidden,
        text=message.text,
        created_at=message.created_at,
        images=[FileLink.from_upload_id(message.photo_id)] if message.photo_id else [],
    )


def _build_person_item(user: User, profile: ProfessionalProfile | None) -> Item:
    lines = [user.display_name, profile.salon_name, profile.bio] if profile else [user.display_name]
    avatar_id = profile.avatar_id if profile else None
    return Item(
        author_id=user.id,
        is_hidden=False,
        text="\n".join(filter(None, lines)),
        created_at=user.created_at,
        images=[FileLink.from_upload_id(avatar_id)] if avatar_id else [],
    )


ItemModel = type[Request | Offer | PortfolioItem | Review | Appointment]

ITEM_SOURCES: dict[ReportTargetType, tuple[ItemModel, Callable[[Any], Item | None]]] = {
    ReportTargetType.REQUEST: (Request, _build_request_item),
    ReportTargetType.OFFER: (Offer, _build_offer_item),
    ReportTargetType.PORTFOLIO: (PortfolioItem, _build_portfolio_item),
    ReportTargetType.REVIEW: (Review, _build_review_item),
    ReportTargetType.REPLY: (Review, _build_reply_item),
    ReportTargetType.APPOINTMENT: (Appointment, _build_appointment_item),
}


def _load_items(
    transaction: Transaction, target_type: ReportTargetType, target_ids: list[str]
) -> dict[str, Item | None]:
    if target_type is ReportTargetType.PERSON:
        return _load_people(transaction, target_ids)
    if target_type is ReportTargetType.MESSAGE:
        return _load_messages(transaction, target_ids)
    model, build_item = ITEM_SOURCES[target_type]
    rows = transaction.session.execute(select(model.id, model).where(model.id.in_(target_ids)))
    return {target_id: build_item(row) for target_id, row in rows}


def _load_people(transaction: Transaction, user_ids: list[str]) -> dict[str, Item | None]:
    rows = transaction.session.execute(
        select(User, ProfessionalProfile)
        .outerjoin(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(User.id.in_(user_ids), User.deletion_requested_at.is_(None))
    )
    return {user.id: _build_person_item(user, profile) for user, profile in rows}


def _load_messages(transaction: Transaction, message_ids: list[str]) -> dict[str, Item | None]:
    """Lines and quick replies hold nothing that their sender wrote."""
    rows = transaction.session.execute(
        select(Message, Conversation)
        .join_from(Message, Conversation)
        .where(
            Message.id.in_(message_ids), Message.line_kind.is_(None), Message.quick_reply.is_(None)
        )
    )
    return {
        message.id: _build_message_item(message, conversation) for message, conversation in rows
    }
