"""Applies `schedule_fit` to requests, with their candidate starts and default terms."""

import math
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, time, timedelta

from sqlalchemy import func, select, tuple_

from koupe.availability.intervals import Interval
from koupe.availability.queries import get_busy_intervals
from koupe.availability.schedule_fit import BusyInterval, DaySchedule, Slot, choose_best_slot
from koupe.clock import to_instant
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType, ServiceType
from koupe.geometry import compute_distance_km
from koupe.offers.models import MAX_DURATION_MIN, Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import PlacePreference, Request

SLOT_INTERVAL = timedelta(minutes=30)
# An appointment this close to a slot affects its rating, even if it is on an adjacent date.
NEIGHBOR_MARGIN = timedelta(hours=3)

TYPICAL_DURATIONS_MIN = {
    ServiceType.CUT: 45,
    ServiceType.COLOUR: 120,
    ServiceType.STYLING: 60,
    ServiceType.TREATMENT: 60,
    ServiceType.OTHER: 60,
}


@dataclass(frozen=True)
class SlotTerms:
    """The terms of an offer that the rating of its start depends on."""

    duration_min: int
    place_type: PlaceType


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


def get_default_terms(
    profile: ProfessionalProfile, request: Request, last_offer: Offer | None
) -> SlotTerms:
    """Return the initial terms of the offer form. `last_offer` is for the request's service."""
    if profile.premises_position is None:
        place_type = PlaceType.CLIENT
    elif request.place_preference is not PlacePreference.EITHER:
        place_type = PlaceType(request.place_preference)
    else:
        place_type = last_offer.place_type if last_offer else PlaceType.CLIENT
    typical_duration_min = TYPICAL_DURATIONS_MIN[request.service_type]
    return SlotTerms(last_offer.duration_min if last_offer else typical_duration_min, place_type)


def evaluate_starts(
    starts: Sequence[datetime],
    *,
    profile: ProfessionalProfile,
    request: Request,
    terms: SlotTerms,
    busy_intervals: Sequence[BusyInterval],
    now: datetime,
) -> list[Slot]:
    """Return a slot for each of the sorted `starts`, or none if the location has been erased."""
    client_position = request.grid_position
    if client_position is None:
        return []
    premises = profile.premises_position if terms.place_type is PlaceType.PREMISES else None
    position = premises or client_position
    duration = timedelta(minutes=terms.duration_min)
    period = _get_relevant_period(request, Interval(starts[0], starts[-1] + duration))
    intervals = [interval for interval in busy_intervals if interval.overlaps(period)]
    day = DaySchedule(intervals, profile.area_center or position, now)
    client_travel_km = compute_distance_km(*client_position, *position)
    return [
        day.evaluate_slot(
            start=start, duration=duration, position=position, client_travel_km=client_travel_km
        )
        for start in starts
    ]


def find_fitting_request_ids(
    transaction: Transaction, profile: ProfessionalProfile, requests: Sequence[Request]
) -> set[str]:
    """Return the ids of the requests whose suggested start, for the default terms, has a fit."""
    busy_intervals = get_busy_intervals(transaction, profile.user_id) if requests else []
    candidates = [request for request in requests if _has_interval_near(request, busy_intervals)]
    if not candidates:
        return set()
    last_offers = get_last_offers(transaction, profile.user_id)

    def has_schedule_fit(request: Request) -> bool:
        slots = evaluate_starts(
            list_candidate_starts(request),
            profile=profile,
            request=request,
            terms=get_default_terms(profile, request, last_offers.get(request.service_type)),
            busy_intervals=busy_intervals,
            now=transaction.now,
        )
        best_slot = choose_best_slot(slots)
        return best_slot is not None and best_slot.has_schedule_fit

    return {request.id for request in candidates if has_schedule_fit(request)}


def _has_interval_near(request: Request, busy_intervals: Sequence[BusyInterval]) -> bool:
    """Return False where no duration can have a schedule fit, which saves rating the starts."""
    period = Interval(
        request.starts_at - NEIGHBOR_MARGIN,
        request.expires_at + timedelta(minutes=MAX_DURATION_MIN) + NEIGHBOR_MARGIN,
    )
    return any(interval.overlaps(period) for interval in busy_intervals)


def _get_relevant_period(request: Request, slot_range: Interval) -> Interval:
    """Return the request's local date, extended past midnight where `slot_range` is close to it."""
    date_start = to_instant(request.date, time.min, request.country)
    date_end = to_instant(request.date + timedelta(days=1), time.min, request.country)
    return Interval(
        min(date_start, slot_range.start - NEIGHBOR_MARGIN),
        max(date_end, slot_range.end + NEIGHBOR_MARGIN),
    )
