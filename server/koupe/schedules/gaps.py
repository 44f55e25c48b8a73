"""Finds the free time in a professional's working hours, and the open requests that fit it."""

import math
from collections.abc import Sequence
from datetime import UTC, date, datetime, timedelta

from sqlalchemy import exists, select

from koupe.availability.intervals import Interval, subtract_intervals
from koupe.availability.schedule_fit import BusyInterval
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.models import ProfessionalProfile
from koupe.requests import schedule
from koupe.requests.matching import build_invited_condition, build_nearby_condition
from koupe.requests.models import Request
from koupe.schedules.schemas import GapEntry, GapRequest
from koupe.users.models import User

MIN_GAP_DURATION = timedelta(minutes=30)
# A gap that has begun starts at the next multiple of this.
GAP_START_STEP = timedelta(minutes=15)
# Only the newest of a schedule's open requests are rated.
MAX_REQUEST_COUNT = 300


def list_gaps(
    working_intervals: Sequence[Interval], busy_intervals: Sequence[Interval], *, now: datetime
) -> list[Interval]:
    step_seconds = GAP_START_STEP.total_seconds()
    earliest = datetime.fromtimestamp(math.ceil(now.timestamp() / step_seconds) * step_seconds, UTC)
    remainders = (Interval(max(row.start, earliest), row.end) for row in working_intervals)
    return [
        gap
        for remainder in remainders
        for gap in subtract_intervals(remainder, busy_intervals)
        if gap.duration >= MIN_GAP_DURATION
    ]


def build_gap_entries(
    transaction: Transaction,
    user: User,
    profile: ProfessionalProfile,
    gaps_by_date: dict[date, list[Interval]],
) -> dict[date, list[GapEntry]]:
    entries_by_date = {
        day: [GapEntry(kind="gap", start=gap.start, end=gap.end, requests=[]) for gap in gaps]
        for day, gaps in gaps_by_date.items()
    }
    dates = [day for day, gaps in gaps_by_date.items() if gaps]
    requests = _list_unanswered_requests(transaction, profile, dates) if dates else []
    if not requests:
        return entries_by_date
    busy_intervals = schedule.get_busy_intervals_near(transaction, user.id, requests)
    last_offers = schedule.get_last_offers(transaction, user.id)
    for request in sorted(requests, key=lambda row: row.starts_at):
        terms = schedule.get_default_terms(profile, request, last_offers.get(request.service_type))
        for gap, entry in zip(
            gaps_by_date[request.date], entries_by_date[request.date], strict=True
        ):
            if start := _find_first_start(
                transaction, profile, request, terms, gap, busy_intervals
            ):
                entry.requests.append(
                    GapRequest(
                        id=request.id,
                        service_type=request.service_type,
                        locality=request.locality[user.language],
                        start=start,
                    )
                )
    return entries_by_date


def _list_unanswered_requests(
    transaction: Transaction, profile: ProfessionalProfile, dates: Sequence[date]
) -> Sequence[Request]:
    has_own_offer = exists().where(
        Offer.request_id == Request.id,
        Offer.professional_id == profile.user_id,
        Offer.status == OfferStatus.PENDING,
    )
    statement = (
        select(Request)
        .where(Request.date.in_(dates), ~has_own_offer)
        .order_by(Request.created_at.desc())
        .limit(MAX_REQUEST_COUNT)
    )
    # One query for each condition, because each has its own index.
    conditions = (
        build_invited_condition(profile, transaction.now),
        build_nearby_condition(profile, transaction.now),
    )
    return [
        request
        for condition in conditions
        for request in transaction.session.scalars(statement.where(condition))
    ]


def _find_first_start(
    transaction: Transaction,
    profile: ProfessionalProfile,
    request: Request,
    terms: schedule.SlotTerms,
    gap: Interval,
    busy_intervals: Sequence[BusyInterval],
) -> datetime | None:
    """Return the request's earliest suggestible start whose appointment lies in `gap`."""
    last_start = gap.end - terms.duration
    slots = schedule.evaluate_starts(
        [row for row in schedule.list_candidate_starts(request) if gap.start <= row <= last_start],
        profile=profile,
        request=request,
        terms=terms,
        busy_intervals=busy_intervals,
        now=transaction.now,
    )
    return next((slot.start for slot in slots if slot.is_suggestible), None)
