"""Writes reviews and replies, and recomputes the professional's rating."""

from sqlalchemy import func, select

from koupe.appointments import service as appointments
from koupe.appointments.models import AUTO_COMPLETION_DELAY, Appointment, AppointmentStatus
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
        paid_agreed_price=body.paid_agreed_price,
        created_at=transaction.now,
    )
    transaction.insert(review)
    recompute_rating(transaction, review.professional_id)
    create_notification(
        transaction,
        user_id=review.professional_id,
        sender_id=user.id,
        kind=NotificationKind.NEW_REVIEW,
        details=_build_details(review),
    )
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
    create_notification(
        transaction,
        user_id=review.client_id,
        sender_id=user.id,
        kind=NotificationKind.REVIEW_REPLY,
        details=_build_details(review, appointment_id=review.appointment_id),
    )
    emit_reply_change(transaction, review)
    return review.id


def emit_reply_change(transaction: Transaction, review: Review) -> None:
    """Both the professional's profile and the appointment show the reply."""
    appointment = transaction.session.get_one(Appointment, review.appointment_id)
    party_ids = appointment.party_ids
    transaction.emit("profile:changed", party_ids, {"professionalId": review.professional_id})
    transaction.emit("appointment:changed", party_ids, appointment.event_payload)


def recompute_rating(transaction: Transaction, professional_id: str) -> None:
    profile = transaction.session.get_one(ProfessionalProfile, professional_id)
    visible_reviews = select(Review).where(
        Review.professional_id == professional_id, ~Review.hidden
    )
    profile.rating_avg, profile.rating_count = transaction.session.execute(
        visible_reviews.with_only_columns(func.avg(Review.stars), func.count())
    ).one()
    profile.price_answer_count, profile.price_kept_count = transaction.session.execute(
        visible_reviews.with_only_columns(
            func.count(Review.paid_agreed_price),
            func.count().filter(Review.paid_agreed_price.is_(True)),
        )
    ).one()
    transaction.emit("profile:changed", [professional_id], {"professionalId": professional_id})


def _build_details(review: Review, *, appointment_id: str | None = None) -> NotificationDetails:
    return NotificationDetails(
        appointment_id=appointment_id,
        professional_id=review.professional_id,
        service_type=review.service_type,
        stars=review.stars,
    )
