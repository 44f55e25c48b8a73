"""Hides or restores an item. Restoring does not change the item's status."""

from sqlalchemy import select

from koupe.appointments.models import Appointment
from koupe.bookings.service import close_request
from koupe.conversations.service import set_message_hidden
from koupe.db.transaction import Transaction
from koupe.moderation.models import ReportTargetType
from koupe.offers.models import Offer, OfferCloseReason
from koupe.offers.service import close_offer, recount_offers
from koupe.professionals.models import PortfolioItem
from koupe.requests.models import Request, RequestStatus
from koupe.reviews.models import Review
from koupe.reviews.service import emit_reply_change, recompute_rating


def set_item_hidden(
    transaction: Transaction, target_type: ReportTargetType, target_id: str, *, is_hidden: bool
) -> None:
    setters = {
        ReportTargetType.REQUEST: _set_request_hidden,
        ReportTargetType.OFFER: _set_offer_hidden,
        ReportTargetType.PORTFOLIO: _set_portfolio_image_hidden,
        ReportTargetType.REVIEW: _set_review_hidden,
        ReportTargetType.REPLY: _set_reply_hidden,
        ReportTargetType.MESSAGE: set_message_hidden,
    }
    setters[target_type](transaction, target_id, is_hidden=is_hidden)


def _set_request_hidden(transaction: Transaction, target_id: str, *, is_hidden: bool) -> None:
    session = transaction.session
    request = session.get_one(Request, target_id)
    request.hidden = is_hidden
    if request.is_open(transaction.now):
        close_request(transaction, request, status=RequestStatus.CANCELLED)
    professional_ids = session.scalars(
        select(Offer.professional_id).where(Offer.request_id == target_id)
    )
    transaction.emit(
        "request:changed", {request.client_id, *professional_ids}, request.event_payload
    )
    if appointment := session.scalar(select(Appointment).filter_by(request_id=target_id)):
        transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def _set_offer_hidden(transaction: Transaction, target_id: str, *, is_hidden: bool) -> None:
    offer = transaction.session.get_one(Offer, target_id)
    request = transaction.session.get_one(Request, offer.request_id)
    offer.hidden = is_hidden
    if offer.is_pending(transaction.now):
        close_offer(transaction, offer, request, reason=OfferCloseReason.HIDDEN, is_silent=True)
    else:
        user_ids = [request.client_id, offer.professional_id]
        transaction.emit("offer:changed", user_ids, offer.event_payload)
    recount_offers(transaction, request)


def _set_portfolio_image_hidden(
    transaction: Transaction, target_id: str, *, is_hidden: bool
) -> None:
    image = transaction.session.get_one(PortfolioItem, target_id)
    image.hidden = is_hidden
    owner_id = image.professional_id
    transaction.emit("profile:changed", [owner_id], {"professionalId": owner_id})


def _set_review_hidden(transaction: Transaction, target_id: str, *, is_hidden: bool) -> None:
    review = transaction.session.get_one(Review, target_id)
    review.hidden = is_hidden
    recompute_rating(transaction, review.professional_id)
    appointment = transaction.session.get_one(Appointment, review.appointment_id)
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)


def _set_reply_hidden(transaction: Transaction, target_id: str, *, is_hidden: bool) -> None:
    review = transaction.session.get_one(Review, target_id)
    review.reply_hidden = is_hidden
    emit_reply_change(transaction, review)
