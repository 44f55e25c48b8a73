"""Estimates how many requests an area had, for a professional who may not be verified yet."""

from datetime import time, timedelta

from sqlalchemy import func, select

from koupe.clock import to_instant, to_local_time
from koupe.db.transaction import Transaction
from koupe.geometry import Position, build_box_condition, build_squared_distance, snap_to_grid
from koupe.requests.models import Request
from koupe.statistics.schemas import AreaDemand
from koupe.users.models import User

DEMAND_PERIOD = timedelta(days=30)
COUNT_STEP = 5


def estimate_area_demand(
    transaction: Transaction, user: User, *, center: Position, radius_km: int
) -> AreaDemand:
    """The period ends at the last midnight, so that polling cannot detect a new request."""
    today = to_local_time(transaction.now, user.country).date()
    period_end = to_instant(today, time.min, user.country)
    request_cell, center_cell = (Request.grid_lat, Request.grid_lng), snap_to_grid(center)
    request_count = transaction.session.execute(
        select(func.count()).where(
            Request.country == user.country,
            Request.created_at.between(period_end - DEMAND_PERIOD, period_end),
            ~Request.hidden,
            ~Request.is_direct,
            build_box_condition(request_cell, center=center_cell, radius_km=radius_km),
            build_squared_distance(request_cell, center=center_cell) <= radius_km**2,
        )
    ).scalar_one()
    return AreaDemand(request_count=request_count - request_count % COUNT_STEP)
