"""Great-circle distances in Python and in SQL, and the privacy grid."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, Float, SQLColumnExpression, and_, bindparam, func

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
RADIANS_PER_DEGREE = math.radians(1)
GRID_CELL_KM = 0.5
# A degree of longitude is shortest at the northern edge of the Netherlands.
MIN_KM_PER_LONGITUDE_DEGREE = KM_PER_DEGREE * math.cos(math.radians(54.5))

SqlNumber = SQLColumnExpression[float | None]
SqlRadius = SQLColumnExpression[int | None] | int

CENTER_LAT = bindparam("center_lat", type_=Float)
CENTER_LNG = bindparam("center_lng", type_=Float)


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
    lat: SqlNumber, lng: SqlNumber, *, radius_km: SqlRadius, max_radius_km: SqlRadius
) -> ColumnElement[bool]:
    """Build the SQL condition that `lat` and `lng` lie within `radius_km` of the centre.

    The statement takes `get_center_parameters`. A bounding box rejects most rows before the
    spherical law of cosines runs; `max_radius_km` must be equal for all rows, to bound an index.
    """
    lat_margin = max_radius_km * (1 / KM_PER_DEGREE)
    lng_margin = radius_km * (1 / MIN_KM_PER_LONGITUDE_DEGREE)
    lat_angle, center_angle = lat * RADIANS_PER_DEGREE, CENTER_LAT * RADIANS_PER_DEGREE
    lng_cosine = func.cos((lng - CENTER_LNG) * RADIANS_PER_DEGREE)
    distance_cosine = (
        func.sin(lat_angle) * func.sin(center_angle)
        + func.cos(lat_angle) * func.cos(center_angle) * lng_cosine
    )
    return and_(
        lat.between(CENTER_LAT - lat_margin, CENTER_LAT + lat_margin),
        lng.between(CENTER_LNG - lng_margin, CENTER_LNG + lng_margin),
        distance_cosine >= func.cos(radius_km * (1 / EARTH_RADIUS_KM)),
    )


def get_center_parameters(center: Position | None) -> dict[str, float | None]:
    """Without a `center`, the radius condition holds for no row."""
    lat, lng = center or (None, None)
    return {CENTER_LAT.key: lat, CENTER_LNG.key: lng}


def snap_to_grid(position: Position) -> Position:
    """Return the centre of the grid cell, about `GRID_CELL_KM` wide, that contains `position`."""
    lat_step = GRID_CELL_KM / KM_PER_DEGREE
    lat = round(position.lat / lat_step) * lat_step
    # The step depends on the snapped latitude, so the result reveals nothing of the exact one.
    lng_step = lat_step / math.cos(math.radians(lat))
    lng = round(position.lng / lng_step) * lng_step
    return Position(round(lat, 5), round(lng, 5))
