"""The clock starts at 10:00 on 11 January in Athens, which is 08:00 UTC."""

import pytest

from tests.support.factories import (
    ATHENS,
    TODAY,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    offset_north,
    read_json,
    send_acceptance,
)
from tests.support.offers import get_offer_options

DISTANT_POSITION = offset_north(ATHENS, 8)
CENTRAL_PREMISES = {
    "premisesAddress": "Skoufa 30",
    "premisesLat": ATHENS["lat"],
    "premisesLng": ATHENS["lng"],
}


def book_after_midnight(client, professional, **overrides):
    request = create_request(client, date="2027-01-13", timeFrom="00:15", **overrides)
    offer = create_offer(professional, request, proposedStart="2027-01-13T00:15+02:00")
    read_json(send_acceptance(client, offer))


@pytest.mark.parametrize(
    ("time", "overrides", "expected_time"),
    [
        ("10:25", {}, "09:00"),
        ("10:31", {}, "09:30"),
        ("10:25", DISTANT_POSITION, "09:30"),
        ("10:25", {**DISTANT_POSITION, "placePreference": "premises"}, "09:30"),
    ],
)
def test_suggested_start_is_30_minutes_plus_travel_away(api, time, overrides, expected_time):
    professional = create_professional(api, **CENTRAL_PREMISES)
    request = create_request(create_client(api), date=TODAY, **overrides)
    move_clock_to(api, f"{TODAY}T{time}+02:00")

    assert (
        get_offer_options(professional, request)["suggestedStart"] == f"{TODAY}T{expected_time}:00Z"
    )


def test_start_at_short_notice_is_free_and_flagged(api):
    request = create_request(create_client(api), date=TODAY, timeFrom="10:15")

    slot = get_offer_options(create_professional(api), request)["slots"][0]

    assert (slot["status"], slot["isShortNotice"]) == ("free", True)


def test_window_that_is_all_short_notice_has_no_suggested_start(api):
    request = create_request(create_client(api), date=TODAY, timeTo="10:25")

    assert get_offer_options(create_professional(api), request)["suggestedStart"] is None


@pytest.mark.parametrize(
    ("duration_min", "position", "expected"),
    [(120, ATHENS, "conflict"), (60, DISTANT_POSITION, "unreachable"), (60, ATHENS, "free")],
)
def test_late_slot_is_compared_with_an_appointment_after_midnight(
    api, duration_min, position, expected
):
    client, professional = create_client(api), create_professional(api)
    book_after_midnight(client, professional, **position)
    request = create_request(client, timeFrom="23:00", timeTo="23:30")

    options = get_offer_options(professional, request, durationMin=duration_min)

    assert options["slots"][0]["status"] == expected


def test_appointment_after_midnight_is_no_neighbor_of_daytime_slots(api):
    client, professional = create_client(api), create_professional(api)
    book_after_midnight(client, professional)

    assert get_offer_options(professional, create_request(client))["slots"][0]["next"] is None


@pytest.mark.parametrize(
    ("premises_position", "request_position", "expected"),
    [(ATHENS, DISTANT_POSITION, True), (DISTANT_POSITION, ATHENS, False)],
)
def test_schedule_fit_of_a_salon_request_uses_the_premises(
    api, premises_position, request_position, expected
):
    client = create_client(api)
    professional = create_professional(
        api,
        premisesAddress="Skoufa 30",
        premisesLat=premises_position["lat"],
        premisesLng=premises_position["lng"],
    )
    create_appointment(client, professional)
    request = create_request(client, placePreference="premises", **request_position)

    options = get_offer_options(professional, request)

    (slot,) = (slot for slot in options["slots"] if slot["start"] == options["suggestedStart"])
    assert slot["hasScheduleFit"] is expected
    assert professional.list_items("/requests/nearby")[0]["hasScheduleFit"] is expected
