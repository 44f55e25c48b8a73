"""Athens is two hours ahead of the UTC times in the expected values."""

import pytest

from tests.support.appointments import send_cancellation
from tests.support.factories import (
    ATHENS,
    TOMORROW,
    create_appointment,
    create_offer,
    create_request,
    create_review,
    move_clock_to,
    offset_north,
    read_json,
    send_acceptance,
)
from tests.support.requests import create_direct_request
from tests.support.schedules import create_busy_period, send_working_hours


def get_day(professional, day=TOMORROW):
    return read_json(professional.get("/me/schedule", date=day))["days"][0]


def list_entries(professional, kind, day=TOMORROW):
    return [entry for entry in get_day(professional, day)["entries"] if entry["kind"] == kind]


def list_spans(entries):
    return [(entry["kind"], entry["start"][11:16], entry["end"][11:16]) for entry in entries]


def test_entries_are_in_order_with_gaps_inside_the_working_hours(client, professional):
    send_working_hours(professional, (2, "09:00", "14:00"), (2, "17:00", "19:00"))
    create_appointment(client, professional)
    create_busy_period(professional, "11:20", "13:00")

    assert list_spans(get_day(professional)["entries"]) == [
        ("gap", "07:00", "08:00"),
        ("appointment", "08:00", "09:00"),
        ("busy_period", "09:20", "11:00"),
        ("gap", "11:00", "12:00"),
        ("gap", "15:00", "17:00"),
    ]


def test_gap_that_has_begun_starts_at_the_next_quarter_hour(api, professional):
    move_clock_to(api, f"{TOMORROW}T12:05+02:00")

    assert list_spans(list_entries(professional, "gap")) == [("gap", "10:15", "19:00")]


def test_total_omits_cancelled_appointments(client, professional):
    create_appointment(client, professional, priceCents=2600)
    cancelled = create_appointment(client, professional, proposedStart=f"{TOMORROW}T12:00+02:00")
    read_json(send_cancellation(client, cancelled))

    day = get_day(professional)

    assert (day["appointmentCount"], day["totalCents"]) == (1, 2600)


@pytest.fixture
def days_of_a_midnight_appointment(client, professional):
    create_appointment(client, professional, proposedStart=f"{TOMORROW}T23:30+02:00")
    return read_json(professional.get("/me/schedule", date=TOMORROW, dayCount=2))["days"]


def test_appointment_across_midnight_counts_on_its_first_day(days_of_a_midnight_appointment):
    assert [day["appointmentCount"] for day in days_of_a_midnight_appointment] == [1, 0]


def test_appointment_across_midnight_is_listed_on_its_second_day(days_of_a_midnight_appointment):
    assert days_of_a_midnight_appointment[1]["entries"][0]["kind"] == "appointment"


@pytest.mark.parametrize(("time_from", "expected"), [("11:20", False), ("11:24", True)])
def test_travel_reports_whether_it_fits(client, professional, time_from, expected):
    create_appointment(client, professional)
    place = {"addressText": "Kifisias 1", **offset_north(ATHENS, 8)}
    create_busy_period(professional, time_from, "13:00", place=place)

    [entry] = list_entries(professional, "busy_period")

    assert (entry["travel"]["durationMin"], entry["travel"]["isReachable"]) == (24, expected)


@pytest.mark.parametrize(
    ("overrides", "expected_count"),
    [
        ({}, 1),
        ({"serviceType": "colour"}, 0),
        (offset_north(ATHENS, 8), 0),
        ({"timeFrom": "13:00"}, 0),
    ],
)
def test_gap_lists_the_requests_that_fit_with_travel(
    client, professional, overrides, expected_count
):
    send_working_hours(professional, (2, "10:00", "14:00"))
    create_appointment(client, professional)
    create_appointment(client, professional, proposedStart=f"{TOMORROW}T12:45+02:00")
    create_request(client, **overrides)

    assert len(list_entries(professional, "gap")[0]["requests"]) == expected_count


def test_gap_lists_a_request_that_invites_the_professional(client, professional):
    request = create_direct_request(client, professional)

    assert [row["id"] for row in list_entries(professional, "gap")[0]["requests"]] == [
        request["id"]
    ]


def test_gap_omits_a_request_with_a_pending_offer(client, professional):
    create_offer(professional, create_request(client))

    assert list_entries(professional, "gap")[0]["requests"] == []


def test_day_without_working_hours_is_off(professional):
    send_working_hours(professional, (2, "09:00", "17:00"))

    days = read_json(professional.get("/me/schedule", date=TOMORROW, dayCount=2))["days"]

    assert [day["isOff"] for day in days] == [False, True]


def test_day_inside_time_off_is_off(professional):
    create_busy_period(professional, end="2027-01-20T00:00+02:00")

    assert get_day(professional, "2027-01-15")["isOff"]


def test_day_inside_time_off_has_no_gap(professional):
    create_busy_period(professional, end="2027-01-20T00:00+02:00")

    entries = get_day(professional, "2027-01-15")["entries"]

    assert [entry["kind"] for entry in entries] == ["busy_period"]


def test_client_is_returning_from_the_second_visit(client, professional):
    create_review(client, professional)
    request = create_request(client, date="2027-01-14")
    offer = create_offer(professional, request, proposedStart="2027-01-14T10:00+02:00")
    read_json(send_acceptance(client, offer))

    entries = [
        list_entries(professional, "appointment", day)[0] for day in (TOMORROW, "2027-01-14")
    ]

    assert [entry["isReturningClient"] for entry in entries] == [False, True]
