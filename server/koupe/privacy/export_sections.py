"""The queries of a data export, one for each JSON file of the archive."""

from typing import Any

from sqlalchemy import Select, select

from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_party_condition
from koupe.auth.models import DeviceSession
from koupe.conversations.export import select_conversation_sections
from koupe.db.transaction import Transaction
from koupe.moderation.models import Decision, Report
from koupe.notifications.models import IS_INBOX_ENTRY, Notification
from koupe.offers.models import Offer
from koupe.professionals.models import PortfolioItem, ProfessionalProfile, VerificationDocument
from koupe.requests.models import Request
from koupe.reviews.models import Review
from koupe.uploads.models import Upload
from koupe.users.models import Block, NotificationPreferences, User

SectionQuery = Select[*tuple[Any, ...]]


def build_section_queries(_transaction: Transaction, user: User) -> dict[str, SectionQuery]:
    return (
        _select_own_tables(user) | _select_shared_tables(user) | select_conversation_sections(user)
    )


def _select_own_tables(user: User) -> dict[str, SectionQuery]:
    """Select whole rows, from tables whose rows contain no other user's data."""
    owner_columns = {
        "account": User.id,
        "notification-preferences": NotificationPreferences.user_id,
        "uploads": Upload.owner_id,
        "requests": Request.client_id,
        "offers": Offer.professional_id,
        "profile": ProfessionalProfile.user_id,
        "portfolio": PortfolioItem.professional_id,
        "documents": VerificationDocument.professional_id,
    }
    queries: dict[str, SectionQuery] = {
        name: select(column.table).where(column == user.id)
        for name, column in owner_columns.items()
    }
    # `sender_id` would link an anonymous client's requests.
    columns = [column for column in Notification.__table__.c if column.name != "sender_id"]
    inbox = select(*columns).where(Notification.user_id == user.id, IS_INBOX_ENTRY)
    return queries | {"notifications": inbox}


def _select_shared_tables(user: User) -> dict[str, SectionQuery]:
    """Select explicit columns, from tables that also contain credentials or other users' data."""
    reviews = select(Review.appointment_id, Review.stars, Review.text, Review.created_at)
    return {
        "appointments": select(
            Appointment.id,
            Appointment.request_id,
            Appointment.offer_id,
            Appointment.service_type,
            Appointment.price_cents,
            Appointment.start,
            Appointment.end,
            Appointment.place_type,
            Appointment.locality,
            Appointment.status,
            Appointment.cancelled_by,
            Appointment.cancellation_reason_code,
            Appointment.cancellation_reason,
        ).where(build_party_condition(user)),
        "reviews-written": reviews.filter_by(client_id=user.id),
        "reviews-received": reviews.filter_by(professional_id=user.id, hidden=False),
        "replies": select(Review.appointment_id, Review.reply_text, Review.replied_at).where(
            Review.professional_id == user.id, Review.reply_text.is_not(None)
        ),
        "reports": select(
            Report.target_type,
            Report.target_id,
            Report.reason_code,
            Report.reason,
            Report.status,
            Report.created_at,
        ).filter_by(reporter_id=user.id),
        "moderation-decisions": select(
            Decision.kind, Decision.reason_code, Decision.note, Decision.created_at
        ).where(Decision.subject_id == user.id),
        "blocks": select(Block.id, Block.request_id, Block.created_at).filter_by(
            blocker_id=user.id
        ),
        "devices": select(
            DeviceSession.platform, DeviceSession.created_at, DeviceSession.expires_at
        ).filter_by(user_id=user.id),
    }
