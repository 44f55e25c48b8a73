from datetime import timedelta

import pytest

from koupe.geometry import Position, snap_to_grid
from tests.support.factories import (
    ATHENS,
    create_client,
    create_professional,
    create_request,
    offset_north,
    read_json,
)


def post_requests(api, count, position=ATHENS):
    client = create_client(api)
    for _ in range(count):
        create_request(client, **position)


def get_request_count(api, *, days_later=1, radius_km=5):
    api.clock.advance(timedelta(days=days_later))
    applicant = create_professional(api, verification="pending")
    return read_json(applicant.get("/me/area-demand", **ATHENS, radiusKm=radius_km))["requestCount"]


@pytest.mark.parametrize(("posted_count", "expected_count"), [(4, 0), (5, 5), (9, 5)])
def test_count_is_rounded_down(api, posted_count, expected_count):
    post_requests(api, posted_count)

    assert get_request_count(api) == expected_count


@pytest.mark.parametrize(("days_later", "expected_count"), [(0, 0), (30, 5), (31, 0)])
def test_period_is_the_thirty_days_before_today(api, days_later, expected_count):
    post_requests(api, 5)

    assert get_request_count(api, days_later=days_later) == expected_count


@pytest.mark.parametrize(("distance_km", "expected_count"), [(1.74, 5), (2.26, 0)])
def test_only_requests_in_the_area_count(api, distance_km, expected_count):
    center_cell = snap_to_grid(Position(**ATHENS))._asdict()
    post_requests(api, 5, offset_north(center_cell, distance_km))

    assert get_request_count(api, radius_km=2) == expected_count
