"""Great-circle distances in Python and in SQL, and the privacy grid."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
GRID_CELL_KM = 0.5
# A degree of longitude is shortest at the northern edge of the Netherlands.
MIN_KM_PER_LONGITUDE_DEGREE = KM_PER_DEGREE * math.cos(math.radians(54.5))

SqlNumber = SQLColumnExpression[float | None]


class Position(NamedTuple):
    lat: float
    lng: float


def to_position(lat: float | None, lng: float | None) -> Position | None:
    return None if lat is None or lng is None else Position(lat, lng)


def compute_distance_km(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    haversine = (
        math.sin(math.radians(lat2 - lat1) / 2) ** 2
        + math.cos(math.radians(lat1))
        * math.cos(math.radians(lat2))
        * math.sin(math.radians(lng2 - lng1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def compute_display_distance_km(first: Position | None, second: Position | None) -> float | None:
    """Return the distance rounded to 100 m, or None when either position is unknown."""
    if first is None or second is None:
        return None
    return round(compute_distance_km(*first, *second), 1)


def build_radius_condition(
    lat: SqlNumber,
    lng: SqlNumber,
    *,
    center: Position,
    radius_km: float | SQLColumnExpression[int | None],
    max_radius_km: float,
) -> ColumnElement[bool]:
    """Build the SQL condition that columns `lat` and `lng` lie within `radius_km` of `center`.

    The bounding box of `max_radius_km` rejects most rows before the trigonometry runs.
    """
    lat_margin = max_radius_km / KM_PER_DEGREE
    lng_margin = max_radius_km / MIN_KM_PER_LONGITUDE_DEGREE
    return and_(
        lat.between(center.lat - lat_margin, center.lat + lat_margin),
        lng.between(center.lng - lng_margin, center.lng + lng_margin),
        _build_distance_expression(lat, lng, center) <= radius_km,
    )


def _build_distance_expression(
    lat: SqlNumber, lng: SqlNumber, center: Position
) -> ColumnElement[float]:
    lat_term = func.pow(func.sin(func.radians(lat - center.lat) * 0.5), 2)
    lng_term = func.pow(func.sin(func.radians(lng - center.lng) * 0.5), 2)
    haversine = (
        lat_term + func.cos(func.radians(lat)) * math.cos(math.radians(center.lat)) * lng_term
    )
    return func.asin(func.sqrt(haversine)) * (2 * EARTH_RADIUS_KM)


def snap_to_grid(position: Position) -> Position:
    """Return the centre of the grid cell, about `GRID_CELL_KM` wide, that contains `position`."""
    lat_step = GRID_CELL_KM / KM_PER_DEGREE
    lat = round(position.lat / lat_step) * lat_step
    # The step depends on the snapped latitude, so the result reveals nothing of the exact one.
    lng_step = lat_step / math.cos(math.radians(lat))
    lng = round(position.lng / lng_step) * lng_step
    return Position(round(lat, 5), round(lng, 5))
