"""Loads what `schedule_fit` needs: a professional's days, usual durations and candidate starts."""

import math
from collections import defaultdict
from collections.abc import Sequence
from datetime import date, datetime, timedelta

from sqlalchemy import func, select, tuple_

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.clock import to_local_time
from koupe.db.transaction import USER_ID, Transaction
from koupe.enums import ServiceType
from koupe.geometry import Position
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request
from koupe.requests.schedule_fit import BusyInterval, DaySchedule, choose_best_slot

SLOT_INTERVAL = timedelta(minutes=30)

TYPICAL_DURATIONS_MIN = {
    ServiceType.CUT: 45,
    ServiceType.COLOUR: 120,
    ServiceType.STYLING: 60,
    ServiceType.TREATMENT: 60,
    ServiceType.OTHER: 60,
}

BUSY_INTERVALS_QUERY = (
    select(
        Appointment.start,
        Appointment.end,
        Appointment.lat,
        Appointment.lng,
        Appointment.service_type,
    )
    .where(
        Appointment.professional_id == USER_ID, Appointment.status == AppointmentStatus.SCHEDULED
    )
    # A professional's appointments never overlap, and the index is in the order of their ends.
    .order_by(Appointment.end)
)
LAST_OFFERS_QUERY = select(Offer).where(
    Offer.professional_id == USER_ID,
    tuple_(Offer.service_type, Offer.created_at).in_(
        select(Offer.service_type, func.max(Offer.created_at))
        .where(Offer.professional_id == USER_ID)
        .group_by(Offer.service_type)
        .correlate(None)
    ),
)


def list_candidate_starts(request: Request) -> list[datetime]:
    slot_count = math.ceil((request.expires_at - request.starts_at) / SLOT_INTERVAL)
    return [request.starts_at + index * SLOT_INTERVAL for index in range(slot_count)]


def get_busy_intervals(
    transaction: Transaction, profile: ProfessionalProfile
) -> defaultdict[date, list[BusyInterval]]:
    """Return the professional's scheduled appointments, keyed by each local day they touch."""
    rows = transaction.fetch_rows(BUSY_INTERVALS_QUERY, user_id=profile.user_id)
    intervals: defaultdict[date, list[BusyInterval]] = defaultdict(list)
    for start, end, lat, lng, service_type in rows:
        if lat is None or lng is None:
            continue
        for day in {to_local_time(instant, profile.country).date() for instant in (start, end)}:
            intervals[day].append(BusyInterval(start, end, Position(lat, lng), service_type))
    return intervals


def get_last_offers(transaction: Transaction, professional_id: str) -> dict[ServiceType, Offer]:
    """Return the professional's most recent offer for each service."""
    offers = transaction.fetch_values(LAST_OFFERS_QUERY, user_id=professional_id)
    return {offer.service_type: offer for offer in offers}


def get_default_duration_min(last_offer: Offer | None, service_type: ServiceType) -> int:
    return last_offer.duration_min if last_offer else TYPICAL_DURATIONS_MIN[service_type]


def find_fitting_request_ids(
    transaction: Transaction, profile: ProfessionalProfile, requests: Sequence[Request]
) -> set[str]:
    """Return the requests whose suggested start lies beside one of the appointments."""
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
