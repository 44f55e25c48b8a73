import pytest

from tests.support.api import start_test_api
from tests.support.factories import (
    ATHENS,
    TOMORROW,
    build_offer_body,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
    move_clock_to,
    offset_north,
    read_error,
    read_field_errors,
)


def send_offer(professional, request, **overrides):
    return professional.post(f"/requests/{request['id']}/offers", build_offer_body(**overrides))


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"priceCents": 499}, {"priceCents": "too_low"}),
        ({"priceCents": 500}, {}),
        ({"priceCents": 200_000}, {}),
        ({"priceCents": 200_001}, {"priceCents": "too_high"}),
        ({"priceCents": 2550.5}, {"priceCents": "invalid"}),
        ({"durationMin": 10}, {"durationMin": "too_low"}),
        ({"durationMin": 15}, {}),
        ({"durationMin": 47}, {"durationMin": "not_multiple"}),
        ({"durationMin": 480}, {}),
        ({"durationMin": 485}, {"durationMin": "too_high"}),
        ({"message": "x" * 500}, {}),
        ({"message": "x" * 501}, {"message": "too_long"}),
        ({"placeType": "premises"}, {"placeType": "premises_missing"}),
        ({"proposedStart": "2027-01-12T10:00"}, {"proposedStart": "invalid"}),
        ({"proposedStart": "2027-01-11T21:59Z"}, {"proposedStart": "not_on_request_date"}),
        ({"proposedStart": "2027-01-11T22:00Z"}, {}),
        ({"proposedStart": "2027-01-12T21:59Z"}, {}),
        ({"proposedStart": "2027-01-12T22:00Z"}, {"proposedStart": "not_on_request_date"}),
    ],
)
def test_offer_limits(module_api, overrides, expected):
    request = create_request(create_client(module_api))

    response = send_offer(create_professional(module_api), request, **overrides)

    assert read_field_errors(response) == expected


def test_invalid_offer_reports_each_field(module_api):
    request = create_request(create_client(module_api))

    response = send_offer(create_professional(module_api), request, priceCents=200, durationMin=7)

    assert set(read_field_errors(response)) == {"priceCents", "durationMin"}


def test_invalid_offer_is_not_saved(module_api):
    professional = create_professional(module_api)

    send_offer(professional, create_request(create_client(module_api)), priceCents=200)

    assert professional.list_items("/offers") == []


def test_start_in_the_past_is_a_field_error(module_api):
    request = create_request(create_client(module_api), date="2027-01-11", timeFrom="09:00")

    response = send_offer(
        create_professional(module_api), request, proposedStart="2027-01-11T07:59Z"
    )

    assert read_field_errors(response) == {"proposedStart": "time_passed"}


@pytest.mark.parametrize(
    ("start", "expected"), [("09:55", True), ("10:00", False), ("14:00", False), ("14:05", True)]
)
def test_start_outside_the_window_is_a_different_time(module_api, start, expected):
    request = create_request(create_client(module_api))

    offer = create_offer(
        create_professional(module_api), request, proposedStart=f"{TOMORROW}T{start}+02:00"
    )

    assert offer["isDifferentTime"] is expected


@pytest.mark.parametrize(
    ("now", "day"), [("2027-06-20T12:00Z", "2027-07-01"), ("2027-03-20T12:00Z", "2027-03-29")]
)
def test_summer_time_start_is_returned_in_utc_and_inside_the_window(api, now, day):
    move_clock_to(api, now)
    request = create_request(create_client(api), date=day, timeFrom="10:00", timeTo="10:30")

    offer = create_offer(create_professional(api), request, proposedStart=f"{day}T10:00+03:00")

    assert (offer["proposedStart"], offer["isDifferentTime"]) == (f"{day}T07:00:00Z", False)


@pytest.mark.parametrize(
    ("start", "has_conflict"),
    [("09:00", False), ("09:05", True), ("10:55", True), ("11:00", False)],
)
def test_offer_cannot_overlap_an_appointment(module_api, start, has_conflict):
    client, professional = create_client(module_api), create_professional(module_api)
    create_appointment(client, professional)

    response = send_offer(
        professional, create_request(client), proposedStart=f"{TOMORROW}T{start}+02:00"
    )

    expected = {"proposedStart": "schedule_conflict"} if has_conflict else {}
    assert read_field_errors(response) == expected


def test_cancelled_appointment_causes_no_schedule_conflict(module_api):
    client, professional = create_client(module_api), create_professional(module_api)
    client.post(f"/appointments/{create_appointment(client, professional)['id']}/cancel")

    assert send_offer(professional, create_request(client)).status_code == 201


def test_second_pending_offer_is_rejected(module_api):
    professional = create_professional(module_api)
    request = create_request(create_client(module_api))
    create_offer(professional, request)

    assert read_error(send_offer(professional, request)) == (409, "offer_exists")


def test_offer_notifies_the_client(module_api):
    client = create_client(module_api)

    create_offer(create_professional(module_api), create_request(client))

    assert list_notification_kinds(client) == ["new_offer"]


@pytest.mark.parametrize(
    "options", [{"verification": "pending"}, {"areaLat": offset_north(ATHENS, 40)["lat"]}]
)
def test_offer_on_a_request_that_is_not_nearby_is_not_found(module_api, options):
    request = create_request(create_client(module_api))

    assert send_offer(create_professional(module_api, **options), request).status_code == 404


def test_offer_on_a_request_that_has_just_closed_is_a_conflict(module_api):
    client = create_client(module_api)
    request = create_request(client)
    client.post(f"/requests/{request['id']}/cancel")

    response = send_offer(create_professional(module_api), request)

    assert read_error(response) == (409, "request_closed")


def test_offer_after_the_window_has_ended_is_a_conflict(api):
    request = create_request(create_client(api))
    move_clock_to(api, "2027-01-12T14:00+02:00")

    response = send_offer(create_professional(api), request, proposedStart="2027-01-12T16:00Z")

    assert read_error(response) == (409, "request_closed")


def test_offers_are_limited_each_day(tmp_path):
    with start_test_api(tmp_path, offers_per_day=1) as api:
        client, professional = create_client(api), create_professional(api)
        create_offer(professional, create_request(client))

        response = send_offer(professional, create_request(client))

        assert read_error(response) == (429, "daily_offer_limit")
