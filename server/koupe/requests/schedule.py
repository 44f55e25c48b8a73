"""Applies `schedule_fit` to requests, with their candidate starts and default terms."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, select

from koupe.availability.intervals import Interval, get_day_interval, get_days_interval
from koupe.availability.models import WorkingPeriod
from koupe.availability.queries import (
    MAX_APPOINTMENT_DURATION,
    get_busy_intervals,
    list_slot_starts,
    list_working_periods,
)
from koupe.availability.schedule_fit import (
    MAX_FIT_DISTANCE_KM,
    BusyInterval,
    DaySchedule,
    Slot,
    choose_best_slot,
)
from koupe.availability.working_hours import list_working_intervals
from koupe.db.transaction import Transaction
from koupe.enums import PlaceType, ServiceType
from koupe.geometry import compute_distance_km
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import PlacePreference, Request

# An interval this close to a slot affects its rating, even if it is on an adjacent date.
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

    @property
    def duration(self) -> timedelta:
        return timedelta(minutes=self.duration_min)


def list_candidate_starts(request: Request) -> list[datetime]:
    return list_slot_starts(Interval(request.starts_at, request.expires_at))


def get_last_offers(transaction: Transaction, professional_id: str) -> dict[ServiceType, Offer]:
    """Return the professional's most recent offer for each service."""
    offers = transaction.session.scalars(
        select(Offer).where(lambda: _build_last_offer_condition(professional_id))
    )
    return {offer.service_type: offer for offer in offers}


def _build_last_offer_condition(professional_id: str) -> ColumnElement[bool]:
    # One index lookup for each service; GROUP BY would read the professional's whole history.
    latest_ids = [
        select(Offer.id)
        .filter_by(professional_id=professional_id, service_type=service_type)
        .order_by(Offer.created_at.desc())
        .limit(1)
        .correlate(None)
        .scalar_subquery()
        for service_type in ServiceType
    ]
    return Offer.id.in_(latest_ids)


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


def get_busy_intervals_near(
    transaction: Transaction, professional_id: str, requests: Sequence[Request]
) -> list[BusyInterval]:
    """Return every interval that can affect a start on the date of one of `requests`."""
    if not requests:
        return []
    dates = [request.date for request in requests]
    period = get_days_interval(min(dates), max(dates), requests[0].country)
    return get_busy_intervals(transaction, professional_id, _extend_period(period))


def evaluate_starts(
    starts: Sequence[datetime],
    *,
    profile: ProfessionalProfile,
    request: Request,
    terms: SlotTerms,
    busy_intervals: Sequence[BusyInterval],
    working_periods: Sequence[WorkingPeriod] = (),
    now: datetime,
) -> Iterator[Slot]:
    """Yield a slot for each of the sorted `starts`, or none if the location has been erased."""
    client_position = request.grid_position
    if client_position is None or not starts:
        return
    premises = profile.premises_position if terms.place_type is PlaceType.PREMISES else None
    position = premises or client_position
    slot_range = Interval(starts[0], starts[-1] + terms.duration)
    period = _get_relevant_period(request, slot_range)
    day = DaySchedule(
        [interval for interval in busy_intervals if interval.overlaps(period)],
        profile.area_center or position,
        now,
        list_working_intervals(working_periods, within=slot_range, country=request.country)
        if working_periods
        else None,
    )
    client_travel_km = compute_distance_km(*client_position, *position)
    for start in starts:
        yield day.evaluate_slot(
            start=start,
            duration=terms.duration,
            position=position,
            client_travel_km=client_travel_km,
        )


def find_fitting_request_ids(
    transaction: Transaction, profile: ProfessionalProfile, requests: Sequence[Request]
) -> set[str]:
    """Return the ids of the requests whose suggested start, for the default terms, has a fit."""
    busy_intervals = get_busy_intervals_near(transaction, profile.user_id, requests)
    candidates = [row for row in requests if _has_interval_near(profile, row, busy_intervals)]
    if not candidates:
        return set()
    last_offers = get_last_offers(transaction, profile.user_id)
    working_periods = list_working_periods(transaction, profile.user_id)

    def has_schedule_fit(request: Request) -> bool:
        slots = evaluate_starts(
            list_candidate_starts(request),
            profile=profile,
            request=request,
            terms=get_default_terms(profile, request, last_offers.get(request.service_type)),
            busy_intervals=busy_intervals,
            working_periods=working_periods,
            now=transaction.now,
        )
        best_slot = choose_best_slot(slots)
        return best_slot is not None and best_slot.has_schedule_fit

    return {request.id for request in candidates if has_schedule_fit(request)}


def _has_interval_near(
    profile: ProfessionalProfile, request: Request, busy_intervals: Sequence[BusyInterval]
) -> bool:
    """Return False where no terms can have a schedule fit, which saves rating the starts."""
    period = _extend_period(Interval(request.starts_at, request.expires_at))
    return any(
        interval.position is None
        or compute_distance_km(*interval.position, *position) <= MAX_FIT_DISTANCE_KM
        for interval in busy_intervals
        if interval.overlaps(period)
        for position in filter(None, (request.grid_position, profile.premises_position))
    )


def _extend_period(period: Interval) -> Interval:
    """Return the time in which an interval can affect a slot that starts in `period`."""
    return Interval(
        period.start - NEIGHBOR_MARGIN, period.end + MAX_APPOINTMENT_DURATION + NEIGHBOR_MARGIN
    )


def _get_relevant_period(request: Request, slot_range: Interval) -> Interval:
    """Return the request's local date, extended past midnight where `slot_range` is close to it."""
    day = get_day_interval(request.date, request.country)
    return Interval(
        min(day.start, slot_range.start - NEIGHBOR_MARGIN),
        max(day.end, slot_range.end + NEIGHBOR_MARGIN),
    )
