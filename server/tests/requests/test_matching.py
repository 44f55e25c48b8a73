"""Checks both directions of the Nearby query against a reference haversine."""

from math import asin, cos, degrees, radians, sin, sqrt

from hypothesis import assume, given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from koupe.enums import Country
from koupe.geometry import Position
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.matching import (
    build_nearby_condition,
    list_matching_professional_ids,
)
from koupe.requests.models import Request
from tests.support.factories import create_client, create_professional, create_request

EARTH_RADIUS_KM = 6371.0088


def compute_reference_distance_km(first, second):
    lat1, lng1, lat2, lng2 = map(radians, (*first, *second))
    haversine = sin((lat2 - lat1) / 2) ** 2 + cos(lat1) * cos(lat2) * sin((lng2 - lng1) / 2) ** 2
    return 2 * EARTH_RADIUS_KM * asin(sqrt(haversine))


@st.composite
def draw_area_and_pin(draw):
    """Draw an area from Crete to the Wadden Sea, and a pin that is often close to its edge."""
    center = Position(draw(st.floats(34.7, 53.7)), draw(st.floats(3, 30)))
    radius_km = draw(st.integers(1, 50))
    angle = degrees(radius_km / EARTH_RADIUS_KM) * draw(st.floats(0, 2) | st.floats(0.99, 1.01))
    bearing = radians(draw(st.integers(0, 23)) * 15)
    pin = Position(
        center.lat + angle * cos(bearing),
        center.lng + angle * sin(bearing) / cos(radians(center.lat)),
    )
    return center, radius_km, pin


def evaluate_both_directions(transaction, *, center, radius_km, pin, country=Country.GR):
    """Set the pin and the area, and return whether each direction of the query matches."""
    session = transaction.session
    request = session.scalars(select(Request)).one()
    profile = session.scalars(select(ProfessionalProfile)).one()
    request.lat, request.lng, request.country = *pin, country
    profile.area_lat, profile.area_lng, profile.area_radius_km = *center, radius_km
    requests = session.scalars(
        select(Request.id).where(build_nearby_condition(profile, transaction.now))
    ).all()
    return [bool(requests), bool(list_matching_professional_ids(transaction, request))]


def test_both_directions_agree_with_the_reference_distance(api):
    create_professional(api)
    create_request(create_client(api))

    @settings(max_examples=150)
    @given(draw_area_and_pin())
    def check_case(case):
        center, radius_km, pin = case
        distance_km = compute_reference_distance_km(center, pin)
        assume(abs(distance_km - radius_km) > 1e-6)

        results = api.run_transaction(
            evaluate_both_directions, center=center, radius_km=radius_km, pin=pin
        )

        assert results == [distance_km <= radius_km] * 2

    check_case()


def test_neither_direction_matches_across_countries(api):
    create_professional(api, country="GR")
    create_request(create_client(api))
    position = Position(38, 23)

    results = api.run_transaction(
        evaluate_both_directions, center=position, radius_km=10, pin=position, country=Country.NL
    )

    assert results == [False, False]
