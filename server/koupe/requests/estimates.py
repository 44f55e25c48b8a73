"""Estimates the professional count and the price range for a position."""

import statistics
from datetime import timedelta

from sqlalchemy import exists, select

from koupe.appointments.models import Appointment, AppointmentStatus
from koupe.db.transaction import Transaction
from koupe.enums import Country, ServiceType
from koupe.geometry import Position, build_box_condition, build_radius_condition, snap_to_grid
from koupe.places import service as places
from koupe.requests.matching import (
    count_covering_professionals,
)
from koupe.requests.models import Request
from koupe.requests.schemas import PriceRange, RequestEstimate
from koupe.requests.terms import resolve_country
from koupe.users.models import User

PRICE_AREA_RADIUS_KM = 15
PRICE_HISTORY = timedelta(days=180)
MIN_BOOKING_COUNT = 5
MAX_BOOKING_COUNT = 100
MIN_PROFESSIONAL_COUNT = 3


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


def _compute_price_range(
    transaction: Transaction, cell: Position, country: Country, service_type: ServiceType
) -> PriceRange | None:
    """Return the interquartile range of the latest prices, or None for an identifying sample."""
    booked_cell = (Appointment.grid_lat, Appointment.grid_lng)
    rows = transaction.session.execute(
        select(Appointment.price_cents, Appointment.professional_id)
        .where(
            Appointment.country == country,
            Appointment.service_type == service_type,
            Appointment.created_at >= transaction.now - PRICE_HISTORY,
            Appointment.status != AppointmentStatus.CANCELLED,
            build_box_condition(booked_cell, center=cell, radius_km=PRICE_AREA_RADIUS_KM),
            build_radius_condition(booked_cell, center=cell, radius_km=PRICE_AREA_RADIUS_KM),
            ~exists().where(Request.id == Appointment.request_id, Request.person_count > 1),
        )
        .order_by(Appointment.created_at.desc())
        .limit(MAX_BOOKING_COUNT)
    ).all()
    professional_ids = {professional_id for _, professional_id in rows}
    if len(rows) < MIN_BOOKING_COUNT or len(professional_ids) < MIN_PROFESSIONAL_COUNT:
        return None
    low, _, high = statistics.quantiles([price for price, _ in rows], method="inclusive")
    return PriceRange(low_cents=round(low, -2), high_cents=round(high, -2))
