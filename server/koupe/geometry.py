"""Great-circle distances in Python and in SQL, and the privacy grid."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func

EARTH_RADIUS_KM = 6371.0088
KM_PER_DEGREE = math.radians(EARTH_RADIUS_KM)
RADIANS_PER_DEGREE = math.radians(1)
GRID_CELL_KM = 0.5
GRID_LAT_STEP = GRID_CELL_KM / KM_PER_DEGREE
# A degree of longitude is shortest at the northern edge of the Netherlands.
MIN_KM_PER_LONGITUDE_DEGREE = KM_PER_DEGREE * math.cos(math.radians(54.5))

SqlNumber = SQLColumnExpression[float | None]
# A latitude and a longitude.
SqlPosition = tuple[SqlNumber, SqlNumber]
SqlRadius = SQLColumnExpression[int | None] | int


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


def build_box_condition(
    position: SqlPosition, *, center: tuple[float, float], radius_km: float
) -> ColumnElement[bool]:
    """Build a bounding box around a circle, which an index can evaluate before any distance."""
    (lat, lng), (center_lat, center_lng) = position, center
    lat_margin = radius_km / KM_PER_DEGREE
    lng_margin = radius_km / MIN_KM_PER_LONGITUDE_DEGREE
    return and_(
        lat.between(center_lat - lat_margin, center_lat + lat_margin),
        lng.between(center_lng - lng_margin, center_lng + lng_margin),
    )


def build_radius_condition(
    position: SqlPosition, *, center: tuple[float, float], radius_km: SqlRadius
) -> ColumnElement[bool]:
    """Build `distance(position, center) <= radius_km` with the spherical law of cosines.

    All trigonometry is in SQL, because `center` holds bound parameters inside a lambda.
    """
    (lat, lng), (center_lat, center_lng) = position, center
    lat_angle, center_angle = lat * RADIANS_PER_DEGREE, center_lat * RADIANS_PER_DEGREE
    lng_cosine = func.cos((lng - center_lng) * RADIANS_PER_DEGREE)
    distance_cosine = (
        func.sin(lat_angle) * func.sin(center_angle)
        + func.cos(lat_angle) * func.cos(center_angle) * lng_cosine
    )
    return distance_cosine >= func.cos(radius_km * (1 / EARTH_RADIUS_KM))


def build_squared_distance(position: SqlPosition, *, center: tuple[float, float]) -> SqlNumber:
    """Build the square of the planar distance in km, which needs no trigonometry for each row.

    At 50 km, the planar distance is within 150 m of the great-circle distance.
    """
    (lat, lng), (center_lat, center_lng) = position, center
    lat_offset = lat - center_lat
    lng_offset = (lng - center_lng) * func.cos(center_lat * RADIANS_PER_DEGREE)
    return (lat_offset * lat_offset + lng_offset * lng_offset) * KM_PER_DEGREE**2


def snap_to_grid(position: Position) -> Position:
    """Return the centre of the grid cell, about `GRID_CELL_KM` wide, that contains `position`."""
    lat = round(position.lat / GRID_LAT_STEP) * GRID_LAT_STEP
    # The step depends on the snapped latitude, so the result does not leak the exact one.
    lng_step = GRID_LAT_STEP / math.cos(math.radians(lat))
    lng = round(position.lng / lng_step) * lng_step
    return Position(round(lat, 5), round(lng, 5))
