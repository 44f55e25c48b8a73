"""Computes a professional's results. Every total is read from a covering index."""

from datetime import date, time

from sqlalchemy import ColumnElement, Select, and_, bindparam, func, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.clock import to_instant, to_local_time
from koupe.db.transaction import Transaction
from koupe.offers.models import Offer, OfferStatus
from koupe.professionals.visits import count_returning_clients
from koupe.statistics.factors import list_published_counts
from koupe.statistics.schemas import MonthlyEarnings, Statistics
from koupe.users.models import User

MONTH_COUNT = 12
HOURLY_RATE_SAMPLE_SIZE = 20


def get_statistics(transaction: Transaction, user: User) -> Statistics:
    booked_cents, booked_count = transaction.session.execute(
        _select_price_total(user, AppointmentStatus.SCHEDULED)
    ).one()
    won_count = _count_offers(transaction, user, OfferStatus.ACCEPTED)
    return Statistics(
        months=_list_monthly_earnings(transaction, user),
        booked_cents=booked_cents,
        booked_count=booked_count,
        won_offer_count=won_count,
        decided_offer_count=won_count + _count_offers(transaction, user, OfferStatus.DECLINED),
        hourly_rate_cents=_compute_hourly_rate(transaction, user),
        returning_client_count=count_returning_clients(transaction, user.id),
        lost_offer_factors=list_published_counts(transaction, user.id),
    )


def _list_monthly_earnings(transaction: Transaction, user: User) -> list[MonthlyEarnings]:
    """One range query a month is faster than grouping, which computes a month for every row."""
    today = to_local_time(transaction.now, user.country).date()
    statement = _select_price_total(user, AppointmentStatus.COMPLETED).where(
        Appointment.start >= bindparam("month_start"), Appointment.start < bindparam("month_end")
    )

    def get_earnings(first_day: date) -> MonthlyEarnings:
        bounds = {
            "month_start": to_instant(first_day, time.min, user.country),
            "month_end": to_instant(_add_months(first_day, 1), time.min, user.country),
        }
        cents, count = transaction.session.execute(statement, bounds).one()
        return MonthlyEarnings(
            month=f"{first_day:%Y-%m}", earned_cents=cents, completed_count=count
        )

    return [get_earnings(_add_months(today, offset)) for offset in range(1 - MONTH_COUNT, 1)]


def _add_months(day: date, month_count: int) -> date:
    """Return the first day of the month that is `month_count` after that of `day`."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def _select_price_total(user: User, status: AppointmentStatus) -> Select[int, int]:
    """Select the total price and the count of the professional's appointments with `status`."""
    total_cents = func.coalesce(func.sum(Appointment.price_cents), 0)
    return select(total_cents, func.count()).where(_build_status_condition(user, status))


def _count_offers(transaction: Transaction, user: User, status: OfferStatus) -> int:
    return transaction.session.execute(
        select(func.count()).where(Offer.professional_id == user.id, Offer.status == status)
    ).scalar_one()


def _compute_hourly_rate(transaction: Transaction, user: User) -> int | None:
    rows = transaction.session.execute(
        select(Appointment.price_cents, Appointment.start, Appointment.end)
        .where(_build_status_condition(user, AppointmentStatus.COMPLETED))
        .order_by(Appointment.start.desc())
        .limit(HOURLY_RATE_SAMPLE_SIZE)
    ).all()
    if not rows:
        return None
    total_hours = sum((end - start).total_seconds() for _, start, end in rows) / 3600
    return round(sum(price_cents for price_cents, _, _ in rows) / total_hours)


def _build_status_condition(user: User, status: AppointmentStatus) -> ColumnElement[bool]:
    return and_(Appointment.professional_id == user.id, Appointment.status == status)
