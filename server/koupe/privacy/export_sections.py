"""The queries of a data export, one for each JSON file of the archive.

Each names its columns, so a column that a model gains is exported only once it is listed here.
"""

from typing import Any

from sqlalchemy import Select, select

from koupe.appointments.models import Appointment
from koupe.appointments.queries import build_party_condition, get_other_party_column
from koupe.auth.models import DeviceSession
from koupe.availability.models import BusyPeriod, WorkingPeriod
from koupe.calendars.models import CalendarFeed
from koupe.conversations.export import select_conversation_sections
from koupe.db.transaction import Transaction
from koupe.disputes.models import Dispute
from koupe.favourites.models import Favourite, RebookingReminder
from koupe.moderation.models import AccountLookup, Decision, Report
from koupe.notifications.models import IS_INBOX_ENTRY, Notification
from koupe.offers.models import Offer
from koupe.professionals.models import PortfolioItem, ProfessionalProfile, VerificationDocument
from koupe.requests.models import Request
from koupe.reschedules.models import RescheduleProposal
from koupe.reviews.models import Review
from koupe.statistics.factors import select_published_counts
from koupe.statistics.models import FactorAnswer
from koupe.uploads.models import Upload
from koupe.users.models import Block, NotificationPreferences, User

SectionQuery = Select[*tuple[Any, ...]]


def build_section_queries(_transaction: Transaction, user: User) -> dict[str, SectionQuery]:
    return (
        _select_account_sections(user)
        | _select_client_sections(user)
        | _select_professional_sections(user)
        | _select_shared_sections(user)
        | select_conversation_sections(user)
    )


def _select_account_sections(user: User) -> dict[str, SectionQuery]:
    preferences = NotificationPreferences
    return {
        "account": select(
            User.id,
            User.role,
            User.email,
            User.display_name,
            User.phone,
            User.country,
            User.language,
            User.created_at,
        ).filter_by(id=user.id),
        "notification-preferences": select(
            preferences.new_requests,
            preferences.offers,
            preferences.messages,
            preferences.reminders,
            preferences.email,
            preferences.only_my_services,
            preferences.quiet_from,
            preferences.quiet_to,
            preferences.paused_until,
        ).filter_by(user_id=user.id),
        # `sender_id` would link an anonymous client's requests.
        "notifications": select(
            Notification.kind, Notification.details, Notification.is_read, Notification.created_at
        ).where(Notification.user_id == user.id, IS_INBOX_ENTRY),
        "uploads": select(
            Upload.id, Upload.purpose, Upload.content_type, Upload.created_at
        ).filter_by(owner_id=user.id),
    }


def _select_client_sections(user: User) -> dict[str, SectionQuery]:
    return {
        "requests": select(
            Request.id,
            Request.service_type,
            Request.description,
            Request.notes,
            Request.person_count,
            Request.invited_professional_id,
            Request.photo_ids,
            Request.hair_length,
            Request.hair_texture,
            Request.color_history,
            Request.date,
            Request.time_from,
            Request.time_to,
            Request.lat,
            Request.lng,
            Request.address_text,
            Request.address_details,
            Request.locality,
            Request.country,
            Request.place_preference,
            Request.travel_radius_km,
            Request.status,
            Request.offer_count,
            Request.hidden,
            Request.created_at,
        ).filter_by(client_id=user.id),
        "deciding-factors": select(FactorAnswer.appointment_id, FactorAnswer.factor).filter_by(
            client_id=user.id
        ),
    }


def _select_professional_sections(user: User) -> dict[str, SectionQuery]:
    profile = ProfessionalProfile
    return {
        "profile": select(
            profile.bio,
            profile.avatar_id,
            profile.services,
            profile.salon_name,
            profile.spoken_languages,
            profile.shares_phone,
            profile.premises_address,
            profile.premises_lat,
            profile.premises_lng,
            profile.area_lat,
            profile.area_lng,
            profile.area_radius_km,
            profile.area_locality,
            profile.verification,
            profile.submitted_at,
            profile.rejection_reason_code,
            profile.rejection_reason,
            profile.rating_avg,
            profile.rating_count,
            profile.completed_count,
            profile.cancelled_count,
        ).filter_by(user_id=user.id),
        "offers": select(
            Offer.id,
            Offer.request_id,
            Offer.service_type,
            Offer.price_cents,
            Offer.duration_min,
            Offer.proposed_start,
            Offer.place_type,
            Offer.message,
            Offer.status,
            Offer.hidden,
            Offer.created_at,
        ).filter_by(professional_id=user.id),
        "busy-periods": select(
            BusyPeriod.start,
            BusyPeriod.end,
            BusyPeriod.label,
            BusyPeriod.address_text,
            BusyPeriod.lat,
            BusyPeriod.lng,
        ).filter_by(professional_id=user.id),
        "working-hours": select(
            WorkingPeriod.weekday, WorkingPeriod.time_from, WorkingPeriod.time_to
        ).filter_by(professional_id=user.id),
        "portfolio": select(
            PortfolioItem.upload_id,
            PortfolioItem.caption,
            PortfolioItem.hidden,
            PortfolioItem.created_at,
        ).filter_by(professional_id=user.id),
        "lost-offer-factors": select_published_counts(user.id),
        "calendar-feed": select(CalendarFeed.created_at).filter_by(professional_id=user.id),
        "documents": select(
            VerificationDocument.kind,
            VerificationDocument.upload_id,
            VerificationDocument.submitted_at,
        ).filter_by(professional_id=user.id),
    }


def _select_shared_sections(user: User) -> dict[str, SectionQuery]:
    """Select from tables that also contain credentials or other users' data."""
    reviews = select(Review.appointment_id, Review.stars, Review.text, Review.created_at)
    return {
        "appointments": select(
            Appointment.id,
            Appointment.request_id,
            Appointment.offer_id,
            User.display_name.label("other_party_name"),
            Appointment.service_type,
            Appointment.price_cents,
            Offer.message,
            Appointment.start,
            Appointment.end,
            Appointment.place_type,
            Appointment.locality,
            Appointment.status,
            Appointment.cancelled_by,
            Appointment.cancellation_reason_code,
            Appointment.cancellation_reason,
            Appointment.absent_role,
        )
        .join_from(Appointment, User, User.id == get_other_party_column(user))
        # The appointment's own copy of the message is kept when a moderator hides the offer.
        .outerjoin(Offer, (Offer.id == Appointment.offer_id) & ~Offer.hidden)
        .where(build_party_condition(user)),
        "undelivered-cancellation-reasons": select(
            Appointment.id, Appointment.withheld_reason
        ).where(
            build_party_condition(user),
            Appointment.cancelled_by == user.role,
            Appointment.withheld_reason.is_not(None),
        ),
        "reschedule-proposals": select(
            RescheduleProposal.appointment_id,
            RescheduleProposal.start,
            RescheduleProposal.message,
            RescheduleProposal.status,
            RescheduleProposal.created_at,
        )
        .join(Appointment)
        .where(build_party_condition(user), RescheduleProposal.proposed_by == user.role),
        "disputes": select(
            Dispute.appointment_id, Dispute.text, Dispute.outcome, Dispute.created_at
        )
        .join(Appointment)
        .where(build_party_condition(user), Dispute.opened_by == user.role),
        "reviews-written": reviews.add_columns(Review.paid_agreed_price).filter_by(
            client_id=user.id
        ),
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
        "moderator-lookups": select(AccountLookup.method, AccountLookup.created_at).where(
            AccountLookup.subject_id == user.id
        ),
        "blocks": select(Block.id, Block.request_id, Block.created_at).filter_by(
            blocker_id=user.id
        ),
        "favourites": select(Favourite.professional_id, Favourite.created_at).filter_by(
            client_id=user.id
        ),
        "rebooking-reminders": select(
            RebookingReminder.professional_id, RebookingReminder.week_count
        ).filter_by(client_id=user.id),
        "devices": select(
            DeviceSession.platform,
            DeviceSession.time_zone,
            DeviceSession.created_at,
            DeviceSession.expires_at,
        ).filter_by(user_id=user.id),
    }
