import pytest

from koupe.geometry import Position, snap_to_grid
from tests.support.blocks import insert_block
from tests.support.factories import (
    ATHENS,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    offset_north,
    send_acceptance,
)
from tests.support.requests import cancel_request, get_request

VAALS = {"lat": 50.7706, "lng": 6.0181}


def is_listed(professional, request, **filters):
    items = professional.list_items("/requests/nearby", **filters)
    return request["id"] in [item["id"] for item in items]


@pytest.mark.parametrize(
    ("radius_km", "distance_km", "expected"),
    [
        (10, 0, True),
        (10, 9.999, True),
        (10, 10.001, False),
        (10, 40, False),
        (1, 0.999, True),
        (1, 1.001, False),
        (50, 49.999, True),
        (50, 50.001, False),
    ],
)
def test_request_is_listed_within_the_radius(api, radius_km, distance_km, expected):
    professional = create_professional(api, areaRadiusKm=radius_km)

    request = create_request(create_client(api), **offset_north(ATHENS, distance_km))

    assert is_listed(professional, request) is expected


@pytest.mark.parametrize("verification", ["unsubmitted", "pending", "rejected"])
def test_unverified_professional_sees_no_request(api, verification):
    professional = create_professional(api, verification=verification)
    request = create_request(create_client(api))

    assert professional.list_items("/requests/nearby") == []
    assert professional.get(f"/requests/{request['id']}").status_code == 404


def test_request_is_listed_in_the_country_of_its_pin(api):
    request = create_request(create_client(api, country="GR"), **VAALS)
    area = {"areaLat": VAALS["lat"], "areaLng": VAALS["lng"]}

    assert is_listed(create_professional(api, country="NL", **area), request)


def test_services_and_client_preferences_do_not_filter(api):
    request = create_request(
        create_client(api),
        serviceType="treatment",
        placePreference="premises",
        travelRadiusKm=2,
        **offset_north(ATHENS, 8),
    )

    assert is_listed(create_professional(api, services=["cut"]), request)


def test_service_filter_excludes_other_services(api):
    professional = create_professional(api)
    request = create_request(create_client(api), serviceType="colour")

    assert is_listed(professional, request, serviceType="colour")
    assert not is_listed(professional, request, serviceType="cut")


def test_newest_request_is_first(api):
    client = create_client(api)
    older, newer = create_request(client), create_request(client)

    items = create_professional(api).list_items("/requests/nearby")

    assert [item["id"] for item in items] == [newer["id"], older["id"]]


def test_closed_requests_are_not_listed(api):
    client, professional = create_client(api), create_professional(api)
    create_appointment(client, professional)
    cancel_request(client, create_request(client))
    create_request(client, date="2027-01-11")
    move_clock_to(api, "2027-01-11T14:00+02:00")

    assert professional.list_items("/requests/nearby") == []


@pytest.mark.parametrize("is_blocked_by_client", [True, False])
def test_block_in_either_direction_removes_the_request(api, is_blocked_by_client):
    client, professional = create_client(api), create_professional(api)
    request = create_request(client)

    insert_block(*((client, professional) if is_blocked_by_client else (professional, client)))

    assert not is_listed(professional, request)


@pytest.mark.parametrize(
    "path", ["/requests/nearby", "/requests/{id}", "/requests/{id}/offer-options", "/offers"]
)
def test_professional_gets_no_personal_data_before_booking(api, path):
    client = create_client(api, name="Eleni Papadaki")
    professional = create_professional(api)
    request = create_request(client, addressText="Filolaou 84", addressDetails="3rd floor")
    create_offer(professional, request)

    response = professional.get(path.format(id=request["id"]))

    assert response.status_code == 200
    private_values = [client.id, client.email, "Eleni", "6912345678", "Filolaou", "3rd floor"]
    private_values += map(str, ATHENS.values())
    assert [value for value in private_values if value in response.text] == []


def test_pins_in_one_grid_cell_have_equal_responses(api):
    client, professional = create_client(api), create_professional(api)
    cell_center = snap_to_grid(Position(**offset_north(ATHENS, 3)))._asdict()
    requests = [create_request(client, **offset_north(cell_center, km)) for km in (-0.2, 0.2)]

    first, second = (get_request(professional, row) for row in requests)

    for name in ("lat", "lng", "distanceKm", "locality"):
        assert first[name] == second[name]


def test_closed_request_is_readable_only_with_an_own_offer(api):
    client = create_client(api)
    accepted, declined, unrelated = (create_professional(api) for _ in range(3))
    request = create_request(client)
    create_offer(declined, request)
    send_acceptance(client, create_offer(accepted, request))

    assert get_request(declined, request)["status"] == "booked"
    assert unrelated.get(f"/requests/{request['id']}").status_code == 404
