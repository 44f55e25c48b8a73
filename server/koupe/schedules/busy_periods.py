"""Saves and reads a professional's busy periods."""

from datetime import timedelta
from operator import attrgetter

from sqlalchemy import func, select

from koupe.api.pagination import PageParameters, fetch_page
from koupe.api.schemas import Page
from koupe.availability import queries as availability
from koupe.availability.intervals import Interval
from koupe.availability.models import BusyPeriod
from koupe.db.transaction import Transaction
from koupe.errors import BusyPeriodLimitError, InvalidInputError, NotFoundError
from koupe.offers.service import list_overlapping_offers, withdraw_overlapping_offers
from koupe.schedules.appointments import list_appointments
from koupe.schedules.schemas import (
    BusyPeriodDetail,
    BusyPeriodInput,
    BusyPeriodPlace,
    OverlappingOffer,
    Overlaps,
)
from koupe.users.models import User

MAX_DURATION = timedelta(days=366)
MAX_BUSY_PERIOD_COUNT = 2000


def create_busy_period(transaction: Transaction, user: User, *, body: BusyPeriodInput) -> str:
    period_count = transaction.session.scalars(
        select(func.count()).where(BusyPeriod.professional_id == user.id)
    ).one()
    if period_count >= MAX_BUSY_PERIOD_COUNT:
        raise BusyPeriodLimitError(f"The limit of {MAX_BUSY_PERIOD_COUNT} periods is reached.")
    period = BusyPeriod(professional_id=user.id)
    _apply_input(transaction, period, body)
    return transaction.insert(period).id


def update_busy_period(
    transaction: Transaction, user: User, *, busy_period_id: str, body: BusyPeriodInput
) -> BusyPeriodDetail:
    period = _get_own_period(transaction, user, busy_period_id)
    _apply_input(transaction, period, body)
    return build_busy_period(period)


def delete_busy_period(transaction: Transaction, user: User, *, busy_period_id: str) -> None:
    transaction.session.delete(_get_own_period(transaction, user, busy_period_id))
    transaction.emit("schedule:changed", [user.id], {})


def get_busy_period(transaction: Transaction, user: User, busy_period_id: str) -> BusyPeriodDetail:
    return build_busy_period(_get_own_period(transaction, user, busy_period_id))


def list_busy_periods(
    transaction: Transaction, user: User, *, page: PageParameters
) -> Page[BusyPeriodDetail]:
    """List the periods that have not ended, by start."""
    statement = select(BusyPeriod).where(
        BusyPeriod.professional_id == user.id, BusyPeriod.end > transaction.now
    )
    rows, next_cursor = fetch_page(
        transaction,
        statement,
        page,
        sort_key=(BusyPeriod.start, BusyPeriod.id),
        is_descending=False,
    )
    items = [build_busy_period(period) for (period,) in rows]
    return Page[BusyPeriodDetail](items=items, next_cursor=next_cursor)


def get_overlaps(transaction: Transaction, user: User, *, interval: Interval) -> Overlaps:
    """Return what a busy period of `interval` would overlap."""
    _validate_interval(interval)
    offers = [
        OverlappingOffer(
            id=offer.id,
            start=offer.proposed_start,
            service_type=offer.service_type,
            price_cents=offer.price_cents,
            locality=request.locality[user.language],
        )
        for offer, request in list_overlapping_offers(transaction, user.id, interval)
    ]
    rows = list_appointments(transaction, user, interval)
    appointments = [summary for _, summary in rows if summary.start > transaction.now]
    periods = availability.list_busy_periods(transaction, user.id, interval)
    busy_periods = [build_busy_period(row) for row in sorted(periods, key=attrgetter("start"))]
    return Overlaps(offers=offers, appointments=appointments, busy_periods=busy_periods)


def build_busy_period(period: BusyPeriod) -> BusyPeriodDetail:
    return BusyPeriodDetail(
        id=period.id,
        start=period.start,
        end=period.end,
        label=period.label,
        place=BusyPeriodPlace.model_validate(period) if period.position else None,
    )


def _get_own_period(transaction: Transaction, user: User, busy_period_id: str) -> BusyPeriod:
    period = transaction.session.get(BusyPeriod, busy_period_id)
    if period is None or period.professional_id != user.id:
        raise NotFoundError
    return period


def _apply_input(transaction: Transaction, period: BusyPeriod, body: BusyPeriodInput) -> None:
    _validate_interval(Interval(body.start, body.end))
    period.start, period.end, period.label = body.start, body.end, body.label or None
    if place := body.place:
        period.address_text, period.lat, period.lng = place.address_text, place.lat, place.lng
    else:
        period.address_text = period.lat = period.lng = None
    withdraw_overlapping_offers(transaction, period.professional_id, period.interval)
    transaction.emit("schedule:changed", [period.professional_id], {})


def _validate_interval(interval: Interval) -> None:
    if interval.end <= interval.start:
        raise InvalidInputError({"end": "window_reversed"})
    if interval.duration > MAX_DURATION:
        raise InvalidInputError({"end": "period_too_long"})
