import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import (
    ATHENS,
    TOMORROW,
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
from tests.support.offers import send_offer
from tests.support.requests import cancel_request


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
def test_offer_limits(api, overrides, expected):
    request = create_request(create_client(api))

    response = send_offer(create_professional(api), request, **overrides)

    assert read_field_errors(response) == expected


def test_invalid_offer_reports_each_field(api):
    request = create_request(create_client(api))

    response = send_offer(create_professional(api), request, priceCents=200, durationMin=7)

    assert set(read_field_errors(response)) == {"priceCents", "durationMin"}


def test_invalid_offer_is_not_saved(api):
    professional = create_professional(api)

    send_offer(professional, create_request(create_client(api)), priceCents=200)

    assert professional.list_items("/offers") == []


def test_start_in_the_past_is_a_field_error(api):
    request = create_request(create_client(api), date="2027-01-11", timeFrom="09:00")

    response = send_offer(create_professional(api), request, proposedStart="2027-01-11T07:59Z")

    assert read_field_errors(response) == {"proposedStart": "time_passed"}


@pytest.mark.parametrize(
    ("start", "expected"), [("09:55", True), ("10:00", False), ("14:00", False), ("14:05", True)]
)
def test_start_outside_the_window_is_a_different_time(api, start, expected):
    request = create_request(create_client(api))

    offer = create_offer(
        create_professional(api), request, proposedStart=f"{TOMORROW}T{start}+02:00"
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
def test_offer_cannot_overlap_an_appointment(api, start, has_conflict):
    client, professional = create_client(api), create_professional(api)
    create_appointment(client, professional)

    response = send_offer(
        professional, create_request(client), proposedStart=f"{TOMORROW}T{start}+02:00"
    )

    expected = {"proposedStart": "schedule_conflict"} if has_conflict else {}
    assert read_field_errors(response) == expected


def test_cancelled_appointment_causes_no_schedule_conflict(api):
    client, professional = create_client(api), create_professional(api)
    send_cancellation(client, create_appointment(client, professional))

    assert send_offer(professional, create_request(client)).status_code == 201


def test_second_pending_offer_is_rejected(api):
    professional = create_professional(api)
    request = create_request(create_client(api))
    create_offer(professional, request)

    assert read_error(send_offer(professional, request)) == (409, "offer_exists")


def test_offer_notifies_the_client(api):
    client = create_client(api)

    create_offer(create_professional(api), create_request(client))

    assert list_notification_kinds(client) == ["new_offer"]


@pytest.mark.parametrize(
    "options", [{"verification": "pending"}, {"areaLat": offset_north(ATHENS, 40)["lat"]}]
)
def test_offer_on_a_request_that_is_not_nearby_is_not_found(api, options):
    request = create_request(create_client(api))

    assert send_offer(create_professional(api, **options), request).status_code == 404


def test_offer_on_a_request_that_has_just_closed_is_a_conflict(api):
    client = create_client(api)
    request = create_request(client)
    cancel_request(client, request)

    response = send_offer(create_professional(api), request)

    assert read_error(response) == (409, "request_closed")


def test_offer_after_the_window_has_ended_is_a_conflict(api):
    request = create_request(create_client(api))
    move_clock_to(api, "2027-01-12T14:00+02:00")

    response = send_offer(create_professional(api), request, proposedStart="2027-01-12T16:00Z")

    assert read_error(response) == (409, "request_closed")


def test_offers_are_limited_each_day(api, monkeypatch):
    monkeypatch.setattr(api.context.settings, "offers_per_day", 1)
    client, professional = create_client(api), create_professional(api)
    create_offer(professional, create_request(client))

    response = send_offer(professional, create_request(client))

    assert read_error(response) == (429, "daily_offer_limit")
