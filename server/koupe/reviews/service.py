"""Writes reviews and replies, and keeps each professional's rating current."""

from sqlalchemy import func, select

from koupe.appointments import service as appointments
from koupe.appointments.models import AUTO_COMPLETION_DELAY, AppointmentStatus
from koupe.appointments.queries import get_own_appointment
from koupe.db.transaction import Transaction
from koupe.errors import AlreadyReviewedError, InvalidStateError, NotFoundError
from koupe.notifications.details import NotificationDetails
from koupe.notifications.models import NotificationKind
from koupe.notifications.service import create_notification
from koupe.professionals.models import ProfessionalProfile
from koupe.reviews.models import Review
from koupe.reviews.schemas import ReplyInput, ReviewInput
from koupe.users.models import User


def create_review(
    transaction: Transaction, user: User, *, appointment_id: str, body: ReviewInput
) -> str:
    appointment = get_own_appointment(transaction, user, appointment_id)
    if transaction.session.scalar(select(Review.id).filter_by(appointment_id=appointment_id)):
        raise AlreadyReviewedError
    appointments.require_action(transaction, user, appointment, "review")
    if appointment.status is AppointmentStatus.SCHEDULED:
        completed_at = min(transaction.now, appointment.end + AUTO_COMPLETION_DELAY)
        appointments.mark_completed(transaction, appointment, completed_at=completed_at)
    appointment.next_reminder_at = None
    review = Review(
        appointment_id=appointment_id,
        professional_id=appointment.professional_id,
        client_id=user.id,
        service_type=appointment.service_type,
        stars=body.stars,
        text=body.text or None,
        created_at=transaction.now,
    )
    transaction.insert(review)
    recompute_rating(transaction, review.professional_id)
    _notify(transaction, review.professional_id, NotificationKind.NEW_REVIEW, review)
    transaction.emit("appointment:changed", appointment.party_ids, appointment.event_payload)
    return review.id


def create_reply(transaction: Transaction, user: User, *, review_id: str, body: ReplyInput) -> str:
    review = transaction.session.get(Review, review_id)
    if review is None or review.hidden or review.professional_id != user.id:
        raise NotFoundError
    if review.replied_at:
        raise InvalidStateError("The review already has a reply.")
    review.reply_text = body.text
    review.replied_at = transaction.now
    _notify(transaction, review.client_id, NotificationKind.REVIEW_REPLY, review)
    transaction.emit("profile:changed", [review.client_id, user.id], {"professionalId": user.id})
    return review.id


def recompute_rating(transaction: Transaction, professional_id: str) -> None:
    profile = transaction.session.get_one(ProfessionalProfile, professional_id)
    profile.rating_avg, profile.rating_count = transaction.session.execute(
        select(func.avg(Review.stars), func.count()).where(
            Review.professional_id == professional_id, ~Review.hidden
        )
    ).one()
    transaction.emit("profile:changed", [professional_id], {"professionalId": professional_id})


def _notify(transaction: Transaction, user_id: str, kind: NotificationKind, review: Review) -> None:
    details = NotificationDetails(
        professional_id=review.professional_id,
        service_type=review.service_type,
        stars=review.stars,
    )
    create_notification(transaction, user_id=user_id, kind=kind, details=details)
