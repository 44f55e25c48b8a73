"""Applies `schedule_fit` to requests, with their candidate starts and default durations."""

import math
from collections.abc import Sequence
from datetime import datetime, timedelta

from sqlalchemy import func, select, tuple_

from koupe.availability.queries import get_busy_intervals
from koupe.availability.schedule_fit import DaySchedule, choose_best_slot
from koupe.db.transaction import Transaction
from koupe.enums import ServiceType
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request

SLOT_INTERVAL = timedelta(minutes=30)

TYPICAL_DURATIONS_MIN = {
    ServiceType.CUT: 45,
    ServiceType.COLOUR: 120,
    ServiceType.STYLING: 60,
    ServiceType.TREATMENT: 60,
    ServiceType.OTHER: 60,
}


def list_candidate_starts(request: Request) -> list[datetime]:
    slot_count = math.ceil((request.expires_at - request.starts_at) / SLOT_INTERVAL)
    return [request.starts_at + index * SLOT_INTERVAL for index in range(slot_count)]


def get_last_offers(transaction: Transaction, professional_id: str) -> dict[ServiceType, Offer]:
    """Return the professional's most recent offer for each service."""
    is_own_offer = Offer.professional_id == professional_id
    latest_times = (
        select(Offer.service_type, func.max(Offer.created_at))
        .where(is_own_offer)
        .group_by(Offer.service_type)
        .correlate(None)
    )
    offers = transaction.session.scalars(
        select(Offer).where(
            is_own_offer, tuple_(Offer.service_type, Offer.created_at).in_(latest_times)
        )
    )
    return {offer.service_type: offer for offer in offers}


def get_default_duration_min(last_offer: Offer | None, service_type: ServiceType) -> int:
    return last_offer.duration_min if last_offer else TYPICAL_DURATIONS_MIN[service_type]


def find_fitting_request_ids(
    transaction: Transaction, profile: ProfessionalProfile, requests: Sequence[Request]
) -> set[str]:
    """Return the ids of the requests whose suggested start is adjacent to an appointment."""
    if not requests:
        return set()
    intervals = get_busy_intervals(transaction, profile)
    candidates = [request for request in requests if request.date in intervals]
    if not candidates or profile.area_center is None:
        return set()
    last_offers = get_last_offers(transaction, profile.user_id)
    return {
        request.id
        for request in candidates
        if _has_schedule_fit(
            DaySchedule(intervals[request.date], profile.area_center, transaction.now),
            request,
            get_default_duration_min(last_offers.get(request.service_type), request.service_type),
        )
    }


def _has_schedule_fit(schedule: DaySchedule, request: Request, duration_min: int) -> bool:
    position = request.grid_position
    if position is None:
        return False
    duration = timedelta(minutes=duration_min)
    slot = choose_best_slot(
        schedule.evaluate_slot(start=start, duration=duration, position=position)
        for start in list_candidate_starts(request)
    )
    return slot is not None and slot.has_schedule_fit
