"""Estimates the professional count and the price range for a position."""

import statistics
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import ColumnElement, and_, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.enums import Country, ServiceType
from koupe.geometry import Position, build_box_condition, build_radius_condition, snap_to_grid
from koupe.places import service as places
from koupe.requests.matching import count_covering_professionals
from koupe.requests.models import Request
from koupe.requests.schemas import PriceRange, RequestEstimate
from koupe.requests.terms import resolve_country
from koupe.users.models import User

PRICE_AREA_RADIUS_KM = 15
PRICE_HISTORY = timedelta(days=180)
MIN_BOOKING_COUNT = 5
MAX_BOOKING_COUNT = 100
MIN_PROFESSIONAL_COUNT = 3
MIN_USUAL_PRICE_BOOKING_COUNT = 10
USUAL_PRICE_STEP_CENTS = 500


def estimate_request(
    transaction: Transaction, user: User, *, position: Position, service_type: ServiceType
) -> RequestEstimate:
    country = resolve_country(position)
    cell = snap_to_grid(position)
    return RequestEstimate(
        locality=places.find_locality(lat=cell.lat, lng=cell.lng, country=country)[user.language],
        matching_professional_count=count_covering_professionals(
            transaction, position, country=country, client_id=user.id
        ),
        price_range=_compute_price_range(transaction, cell, country, service_type),
    )


def compute_usual_price(
    transaction: Transaction, request: Request, *, professional_id: str
) -> PriceRange | None:
    """Return the range of the prices that other professionals were booked for near `request`.

    Those are for one person, so a request for several has none.
    """
    if request.grid_position is None or request.is_for_group:
        return None
    is_other = Appointment.professional_id != professional_id
    bookings = _list_bookings(
        transaction, request.grid_position, request.country, request.service_type, is_other
    )
    if len(bookings) < MIN_USUAL_PRICE_BOOKING_COUNT:
        return None
    return _build_interquartile_range(bookings, step_cents=USUAL_PRICE_STEP_CENTS)


def _compute_price_range(
    transaction: Transaction, cell: Position, country: Country, service_type: ServiceType
) -> PriceRange | None:
    """Return None for an identifying sample."""
    bookings = _list_bookings(transaction, cell, country, service_type)
    professional_ids = {professional_id for _, professional_id in bookings}
    if len(bookings) < MIN_BOOKING_COUNT or len(professional_ids) < MIN_PROFESSIONAL_COUNT:
        return None
    return _build_interquartile_range(bookings, step_cents=100)


def _list_bookings(
    transaction: Transaction,
    cell: Position,
    country: Country,
    service_type: ServiceType,
    *conditions: ColumnElement[bool],
) -> Sequence[tuple[int, str]]:
    """Return the price and the professional's id of the latest bookings around `cell`."""
    (lat, lng), since = cell, transaction.now - PRICE_HISTORY
    return transaction.session.execute(
        select(Appointment.price_cents, Appointment.professional_id)
        .where(
            lambda: and_(
                Appointment.country == country,
                Appointment.service_type == service_type,
                Appointment.created_at >= since,
                Appointment.status != AppointmentStatus.CANCELLED,
                _build_price_area_condition(lat, lng),
                ~Appointment.is_for_group,
            ),
            *conditions,
        )
        .order_by(Appointment.created_at.desc())
        .limit(MAX_BOOKING_COUNT)
    ).all()


def _build_price_area_condition(lat: float, lng: float) -> ColumnElement[bool]:
    booked_cell = (Appointment.grid_lat, Appointment.grid_lng)
    return and_(
        build_box_condition(booked_cell, center=(lat, lng), radius_km=PRICE_AREA_RADIUS_KM),
        build_radius_condition(booked_cell, center=(lat, lng), radius_km=PRICE_AREA_RADIUS_KM),
    )


def _build_interquartile_range(
    bookings: Sequence[tuple[int, str]], *, step_cents: int
) -> PriceRange:
    low, _, high = statistics.quantiles([price for price, _ in bookings], method="inclusive")
    return PriceRange(
        low_cents=round(low / step_cents) * step_cents,
        high_cents=round(high / step_cents) * step_cents,
    )
