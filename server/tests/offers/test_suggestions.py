"""Athens is two hours ahead of the UTC times in the expected values."""

from tests.support.factories import (
    ATHENS,
    TOMORROW,
    create_appointment,
    create_request,
    offset_north,
)
from tests.support.offers import get_offer_options
from tests.support.schedules import create_busy_period, send_working_hours


def get_one_hour_options(professional, request):
    return get_offer_options(professional, request, durationMin=60)


def list_suggestions(professional, request):
    suggestions = get_one_hour_options(professional, request)["suggestions"]
    return [(row["start"][11:16], row["reason"]) for row in suggestions]


def test_empty_day_has_the_first_last_and_middle_start(client, professional):
    assert list_suggestions(professional, create_request(client)) == [
        ("08:00", "earliest"),
        ("11:30", "latest"),
        ("09:30", "free"),
    ]


def test_each_side_of_a_busy_period_is_suggested(client, professional):
    create_busy_period(professional, "13:00", "14:00")

    assert list_suggestions(professional, create_request(client, timeTo="20:00")) == [
        ("10:00", "before_next"),
        ("12:00", "after_previous"),
        ("17:30", "latest"),
    ]


def test_starts_inside_the_working_hours_come_first(client, professional):
    send_working_hours(professional, (2, "12:00", "13:30"))

    assert list_suggestions(professional, create_request(client)) == [
        ("10:00", "earliest"),
        ("10:30", "latest"),
        ("08:00", "outside_hours"),
    ]


def test_closed_day_has_a_suggested_start(client, professional):
    send_working_hours(professional, (1, "09:00", "17:00"))

    options = get_one_hour_options(professional, create_request(client))

    assert options["suggestedStart"] == f"{TOMORROW}T08:00:00Z"


def test_time_off_has_no_suggestion(client, professional):
    create_busy_period(professional, "00:00", "23:59")

    assert list_suggestions(professional, create_request(client)) == []


def test_travel_from_a_busy_period_delays_the_suggested_start(client, professional):
    create_busy_period(professional, place={"addressText": "Kifisias 1", **offset_north(ATHENS, 8)})

    assert list_suggestions(professional, create_request(client))[0][0] == "09:30"


def test_period_without_a_place_does_not_hide_the_travel_before_it(client, professional):
    create_appointment(client, professional, durationMin=55)
    create_busy_period(professional, "10:55", "11:00")
    request = create_request(client, timeFrom="11:00", **offset_north(ATHENS, 8))

    assert get_one_hour_options(professional, request)["slots"][0]["status"] == "unreachable"
