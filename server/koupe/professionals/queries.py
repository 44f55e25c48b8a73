"""Reads professionals' profiles."""

from sqlalchemy import func, select

from koupe.db.transaction import Transaction
from koupe.enums import Language, Role
from koupe.errors import NotFoundError
from koupe.notifications.rendering import render_reason
from koupe.places.service import resolve_pin_exactness
from koupe.professionals import portfolio, verification
from koupe.professionals.models import ProfessionalProfile
from koupe.professionals.premises_appointments import count_movable_appointments
from koupe.professionals.schemas import OwnProfile, PriceRecord, ProfessionalSummary, PublicProfile
from koupe.professionals.visits import count_returning_clients
from koupe.reviews.models import Review
from koupe.uploads.schemas import FileLink
from koupe.users.models import Block, User

MIN_PRICE_ANSWER_COUNT = 5


def get_visible_professional(
    transaction: Transaction, user: User, professional_id: str
) -> tuple[User, ProfessionalProfile]:
    """A suspended or unverified professional is visible only to themselves and moderators."""
    row = transaction.session.execute(
        select(User, ProfessionalProfile)
        .join(ProfessionalProfile, ProfessionalProfile.user_id == User.id)
        .where(User.id == professional_id, User.deletion_requested_at.is_(None))
    ).first()
    if row is None:
        raise NotFoundError
    professional, profile = row
    is_public = profile.is_verified and professional.is_active
    if not (is_public or user.id == professional_id or user.role is Role.MODERATOR):
        raise NotFoundError
    return professional, profile


def build_summary(
    professional: User, profile: ProfessionalProfile, language: Language
) -> ProfessionalSummary:
    avatar_id = profile.avatar_id if professional.is_active else None
    return ProfessionalSummary(
        id=professional.id,
        display_name=professional.get_full_name(language),
        avatar=FileLink.from_upload_id(avatar_id) if avatar_id else None,
        is_verified=profile.is_verified,
        is_active=professional.is_active,
        rating_avg=profile.rating_avg,
        rating_count=profile.rating_count,
        completed_count=profile.completed_count,
        cancelled_count=profile.cancelled_count,
        salon_name=profile.salon_name if professional.is_active else None,
        spoken_languages=profile.spoken_languages,
        price_record=_build_price_record(profile),
    )


def _build_price_record(profile: ProfessionalProfile) -> PriceRecord | None:
    if profile.price_answer_count < MIN_PRICE_ANSWER_COUNT:
        return None
    return PriceRecord(kept_count=profile.price_kept_count, answer_count=profile.price_answer_count)


def get_public_profile(transaction: Transaction, user: User, professional_id: str) -> PublicProfile:
    professional, profile = get_visible_professional(transaction, user, professional_id)
    return PublicProfile(
        **dict(build_summary(professional, profile, user.language)),
        bio=profile.bio,
        services=profile.services,
        area_locality=profile.area_locality and profile.area_locality[user.language],
        premises_locality=profile.premises_locality and profile.premises_locality[user.language],
        portfolio=portfolio.list_images(transaction, professional_id),
        returning_client_count=count_returning_clients(transaction, professional_id),
        rating_distribution=_get_rating_distribution(transaction, professional_id),
        created_at=professional.created_at,
        block_id=transaction.session.scalar(
            select(Block.id).filter_by(blocker_id=user.id, blocked_id=professional_id)
        ),
    )


def get_own_profile(transaction: Transaction, user: User) -> OwnProfile:
    profile = transaction.session.get_one(ProfessionalProfile, user.id)
    documents = verification.list_documents(transaction, user.id)
    missing_steps = verification.list_missing_steps(profile, documents)
    return OwnProfile(
        **dict(build_summary(user, profile, user.language)),
        country=profile.country,
        bio=profile.bio,
        services=profile.services,
        shares_phone=profile.shares_phone,
        premises_address=profile.premises_address,
        premises_lat=profile.premises_lat,
        premises_lng=profile.premises_lng,
        is_premises_pin_exact=resolve_pin_exactness(
            profile.premises_position, profile.is_premises_pin_exact
        ),
        movable_appointment_count=count_movable_appointments(transaction, profile),
        area_lat=profile.area_lat,
        area_lng=profile.area_lng,
        area_radius_km=profile.area_radius_km,
        area_locality=profile.area_locality and profile.area_locality[user.language],
        portfolio_count=portfolio.count_images(transaction, user.id),
        documents=documents,
        verification=profile.verification,
        rejection_reason=render_reason(
            profile.rejection_reason_code, profile.rejection_reason, user.language
        ),
        missing_steps=missing_steps,
        can_submit=not profile.is_submitted and not missing_steps,
        can_edit_documents=not profile.is_submitted,
    )


def _get_rating_distribution(transaction: Transaction, professional_id: str) -> list[int]:
    rows = transaction.session.execute(
        select(Review.stars, func.count())
        .where(Review.professional_id == professional_id, ~Review.hidden)
        .group_by(Review.stars)
    ).all()
    review_counts = dict(rows)
    return [review_counts.get(stars, 0) for stars in range(1, 6)]
