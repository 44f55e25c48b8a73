import pytest

from tests.support.factories import (
    ATHENS,
    PREMISES,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    offset_north,
)
from tests.support.offers import get_offer_options
from tests.support.requests import get_request


def get_slot_statuses(options):
    """Return each slot's status, keyed by its UTC time."""
    return {slot["start"][11:16]: slot["status"] for slot in options["slots"]}


def test_first_offer_has_a_typical_duration_and_no_price(api):
    request = create_request(create_client(api), serviceType="colour")

    defaults = get_offer_options(create_professional(api), request)["offerDefaults"]

    assert (defaults["priceCents"], defaults["durationMin"]) == (None, 120)


def test_defaults_come_from_the_last_offer_for_the_service(api):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    terms = {"priceCents": 2800, "durationMin": 40, "placeType": "premises"}
    create_offer(professional, create_request(client), priceCents=9900)
    create_offer(professional, create_request(client), **terms)
    create_offer(professional, create_request(client, serviceType="colour"), priceCents=7000)

    assert (
        get_offer_options(professional, create_request(client))["offerDefaults"].items()
        >= terms.items()
    )


def test_defaults_come_from_the_pending_offer_on_the_request(api):
    client, professional = create_client(api), create_professional(api)
    request = create_request(client)
    terms = {"priceCents": 2800, "durationMin": 40, "placeType": "client"}
    create_offer(professional, request, **terms)
    create_offer(professional, create_request(client), priceCents=9900)

    assert get_offer_options(professional, request)["offerDefaults"].items() >= terms.items()


def test_slots_include_the_start_of_the_pending_offer(api):
    professional = create_professional(api)
    request = create_request(create_client(api))
    create_offer(professional, request, proposedStart=f"{request['date']}T16:10:00Z")

    assert "16:10" in get_slot_statuses(get_offer_options(professional, request))


def test_premises_distance_is_the_same_for_pins_in_one_grid_cell(api):
    client, professional = create_client(api), create_professional(api, **PREMISES)
    request = create_request(client, **offset_north(ATHENS, 5))
    cell = get_request(professional, request)
    center = {"lat": cell["lat"], "lng": cell["lng"]}
    requests = [create_request(client, **offset_north(center, km)) for km in (-0.2, 0.2)]

    first, second = (
        get_offer_options(professional, item)["premisesDistanceKm"] for item in requests
    )

    assert first == second > 4


@pytest.mark.parametrize(("profile", "expected"), [(PREMISES, "premises"), ({}, "client")])
def test_default_place_follows_the_preference_where_possible(api, profile, expected):
    request = create_request(create_client(api), placePreference="premises")

    options = get_offer_options(create_professional(api, **profile), request)

    assert options["offerDefaults"]["placeType"] == expected


def test_suggested_start_on_an_empty_day_is_the_first_with_enough_notice(api):
    request = create_request(create_client(api), date="2027-01-11", timeFrom="09:00")

    options = get_offer_options(create_professional(api), request)

    assert options["suggestedStart"] == "2027-01-11T09:00:00Z"


@pytest.fixture
def options_after_a_distant_appointment(client, professional):
    create_appointment(client, professional)
    request = create_request(client, timeTo="12:00", **offset_north(ATHENS, 8))
    return get_offer_options(professional, request)


def test_slots_report_conflicting_and_unreachable_starts(options_after_a_distant_appointment):
    assert get_slot_statuses(options_after_a_distant_appointment) == {
        "08:00": "conflict",
        "08:30": "conflict",
        "09:00": "unreachable",
        "09:30": "free",
    }


def test_suggested_start_is_the_first_reachable_one(options_after_a_distant_appointment):
    assert options_after_a_distant_appointment["suggestedStart"] == "2027-01-12T09:30:00Z"


def test_extra_start_is_evaluated_for_the_given_duration(api):
    client, professional = create_client(api), create_professional(api)
    create_appointment(client, professional)

    options = get_offer_options(
        professional, create_request(client), extraStart="2027-01-12T06:00Z", durationMin=125
    )

    assert get_slot_statuses(options)["06:00"] == "conflict"


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        (offset_north(ATHENS, 1), True),
        (offset_north(ATHENS, 8), False),
        ({"timeFrom": "16:00", "timeTo": "18:00"}, False),
        ({"date": "2027-01-13"}, False),
    ],
)
def test_request_adjacent_to_an_appointment_has_schedule_fit(api, overrides, expected):
    client, professional = create_client(api), create_professional(api)
    create_appointment(client, professional)
    create_request(client, **overrides)

    assert professional.list_items("/requests/nearby")[0]["hasScheduleFit"] is expected
