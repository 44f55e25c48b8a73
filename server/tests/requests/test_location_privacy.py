"""No response locates a pin, an area's centre or unbooked premises more exactly than its cell."""

import pytest

from koupe.geometry import Position, snap_to_grid
from koupe.requests.matching import list_matching_professional_ids
from koupe.requests.models import Request
from tests.support.blocks import insert_block
from tests.support.factories import (
    AMSTERDAM,
    ATHENS,
    build_offer_body,
    create_client,
    create_offer,
    create_professional,
    create_request,
    offset_north,
    read_error,
    read_json,
)

CELL_CENTER = snap_to_grid(Position(**ATHENS))._asdict()
# Two positions in one cell, 400 m apart.
SOUTH_POSITION, NORTH_POSITION = (offset_north(CELL_CENTER, km) for km in (-0.2, 0.2))


def build_area(center, radius_km=10):
    return {"areaLat": center["lat"], "areaLng": center["lng"], "areaRadiusKm": radius_km}


# Each edge passes between the two positions.
AREA_WITH_CELL_CENTER = build_area(offset_north(CELL_CENTER, 9.9))
AREA_WITHOUT_CELL_CENTER = build_area(offset_north(CELL_CENTER, 10.1))
LATER_AREAS = pytest.mark.parametrize(
    ("area", "expected"), [(AREA_WITH_CELL_CENTER, True), (AREA_WITHOUT_CELL_CENTER, False)]
)


def create_requests_in_one_cell(api):
    client = create_client(api)
    return [create_request(client, **pin)["id"] for pin in (SOUTH_POSITION, NORTH_POSITION)]


def list_nearby_flags(professional, request_ids):
    listed_ids = [item["id"] for item in professional.list_items("/requests/nearby")]
    return [request_id in listed_ids for request_id in request_ids]


@pytest.mark.parametrize("area", [AREA_WITH_CELL_CENTER, AREA_WITHOUT_CELL_CENTER])
def test_earlier_area_is_compared_with_the_exact_pin(api, area):
    professional = create_professional(api, **area)

    request_ids = create_requests_in_one_cell(api)

    assert list_nearby_flags(professional, request_ids) == [False, True]


@LATER_AREAS
def test_later_area_is_compared_with_the_grid_position(api, area, expected):
    professional = create_professional(api)
    request_ids = create_requests_in_one_cell(api)

    read_json(professional.put("/me/profile", area))

    assert list_nearby_flags(professional, request_ids) == [expected] * 2


def test_changed_radius_counts_as_a_later_area(api):
    professional = create_professional(api, **AREA_WITH_CELL_CENTER | {"areaRadiusKm": 20})
    request_ids = create_requests_in_one_cell(api)

    read_json(professional.put("/me/profile", {"areaRadiusKm": 10}))

    assert list_nearby_flags(professional, request_ids) == [True, True]


@LATER_AREAS
def test_event_recipients_use_the_grid_position_for_a_later_area(api, area, expected):
    request_ids = create_requests_in_one_cell(api)
    professional = create_professional(api, **area)

    def is_recipient(transaction, request_id):
        request = transaction.session.get_one(Request, request_id)
        return professional.id in list_matching_professional_ids(transaction, request)

    results = [api.run_transaction(is_recipient, request_id) for request_id in request_ids]

    assert results == [expected] * 2


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [
        ("GET", "", (404, "not_found")),
        ("GET", "/offer-options", (409, "request_closed")),
        ("POST", "/offers", (409, "request_closed")),
    ],
)
def test_closed_request_has_one_status_for_professionals_without_an_offer(
    api, method, path, expected
):
    client = create_client(api)
    nearby, blocked = create_professional(api), create_professional(api)
    distant = create_professional(api, **build_area(offset_north(ATHENS, 30)))
    unverified = create_professional(api, verification="pending")
    insert_block(client, blocked)
    request_path = f"/requests/{create_request(client)['id']}"
    client.post(f"{request_path}/cancel")

    responses = [
        professional.request(method, request_path + path, json=build_offer_body())
        for professional in (nearby, blocked, distant, unverified)
    ]

    assert [read_error(response) for response in responses] == [expected] * 4


def create_areas_in_one_cell(api):
    for center in (SOUTH_POSITION, NORTH_POSITION):
        create_professional(api, **build_area(center))


COUNT_CASES = pytest.mark.parametrize(("distance_km", "expected"), [(9.9, 2), (10.1, 0)])


@COUNT_CASES
def test_estimate_counts_areas_by_their_grid_position(api, distance_km, expected):
    create_areas_in_one_cell(api)
    pin = offset_north(CELL_CENTER, distance_km)

    estimate = read_json(create_client(api).get("/requests/estimate", **pin, serviceType="cut"))

    assert estimate["matchingProfessionalCount"] == expected


@COUNT_CASES
def test_notified_count_counts_areas_by_their_grid_position(api, distance_km, expected):
    create_areas_in_one_cell(api)
    client = create_client(api)
    create_request(client, **offset_north(CELL_CENTER, distance_km))

    api.run_jobs()

    assert [request["notifiedCount"] for request in client.list_items("/requests")] == [expected]


def test_premises_in_one_cell_have_the_same_distance(api):
    client = create_client(api)
    request = create_request(client, **offset_north(CELL_CENTER, 3))
    for position in (SOUTH_POSITION, NORTH_POSITION):
        premises = {"premisesLat": position["lat"], "premisesLng": position["lng"]}
        professional = create_professional(api, premisesAddress="Skoufa 30", **premises)
        create_offer(professional, request, placeType="premises")

    offers = client.list_items(f"/requests/{request['id']}/offers")

    assert [offer["premisesDistanceKm"] for offer in offers] == [3, 3]


def test_moved_area_is_counted_at_its_new_grid_position(api):
    professional = create_professional(api)
    position = offset_north(ATHENS, 80)
    professional.put("/me/profile", {"areaLat": position["lat"], "areaLng": position["lng"]})

    estimate = read_json(
        create_client(api).get("/requests/estimate", **position, serviceType="cut")
    )

    assert estimate["matchingProfessionalCount"] == 1


@pytest.mark.parametrize(
    ("is_pin_moved", "expected"), [(False, [True, True]), (True, [False, True])]
)
def test_edit_exposes_the_exact_pin_to_an_earlier_area_only_if_it_moves(
    api, client, is_pin_moved, expected
):
    pins = (SOUTH_POSITION, NORTH_POSITION)
    request_ids = [
        create_request(client, **(ATHENS if is_pin_moved else pin))["id"] for pin in pins
    ]
    professional = create_professional(api, **AREA_WITH_CELL_CENTER)

    for request_id, pin in zip(request_ids, pins, strict=True):
        read_json(client.patch(f"/requests/{request_id}", {**pin, "personCount": 2}))

    assert list_nearby_flags(professional, request_ids) == expected


@LATER_AREAS
def test_area_saved_after_the_pin_moved_is_compared_with_its_grid_position(
    api, client, area, expected
):
    request_ids = [create_request(client, **AMSTERDAM)["id"] for _ in range(2)]
    for request_id, pin in zip(request_ids, (SOUTH_POSITION, NORTH_POSITION), strict=True):
        read_json(client.patch(f"/requests/{request_id}", pin))

    professional = create_professional(api, **area)

    assert list_nearby_flags(professional, request_ids) == [expected] * 2
