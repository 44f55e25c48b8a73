from datetime import timedelta

from tests.support.factories import (
    create_appointment,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    read_json,
)
from tests.support.moderation import create_item, hide_item

PANGRATI = {"lat": 37.9675, "lng": 23.7445}
UTRECHT = {"lat": 52.0907, "lng": 5.1214}


def get_overview(moderator):
    return read_json(moderator.get("/moderation/overview"))


def get_total(moderator, name):
    return get_overview(moderator)["total"][name]


def test_neighbourhoods_count_towards_their_town(client, moderator):
    for position in ({}, PANGRATI, UTRECHT):
        create_request(client, **position)

    towns = get_overview(moderator)["towns"]

    assert [(town["name"], town["figures"]["requestCount"]) for town in towns] == [
        ("Athens", 2),
        ("Utrecht", 1),
    ]


def test_town_is_named_in_the_language_of_the_moderator(api, client):
    create_request(client)

    [town] = get_overview(create_moderator(api, language="el"))["towns"]

    assert town["name"] == "Αθήνα"


def test_town_has_the_figures_of_its_requests(client, professional, moderator):
    create_appointment(client, professional)
    create_request(client)

    [town] = get_overview(moderator)["towns"]

    assert town["figures"] == {
        "requestCount": 2,
        "answeredCount": 1,
        "medianFirstOfferSeconds": 0,
        "bookingCount": 1,
        "activeProfessionalCount": 1,
        "unreachedCount": 0,
    }


def test_median_uses_the_first_offer_of_each_request(api, client, professional, moderator):
    for minutes in (1, 5, 60):
        request = create_request(client)
        api.clock.advance(timedelta(minutes=minutes))
        create_offer(professional, request)
        api.clock.advance(timedelta(minutes=30))
        create_offer(create_professional(api), request)

    assert get_total(moderator, "medianFirstOfferSeconds") == 300


def test_request_outside_every_area_reached_nobody(api, client, professional, moderator):
    create_request(client)
    create_request(client, **UTRECHT)

    api.run_jobs()

    towns = get_overview(moderator)["towns"]
    assert {town["name"]: town["figures"]["unreachedCount"] for town in towns} == {
        "Athens": 0,
        "Utrecht": 1,
    }


def test_professional_counts_once_in_the_total(client, professional, moderator):
    for position in ({}, PANGRATI):
        create_offer(professional, create_request(client, **position))

    assert get_total(moderator, "activeProfessionalCount") == 1


def test_professional_without_an_offer_is_not_active(professional, moderator):
    assert get_total(moderator, "activeProfessionalCount") == 0


def test_request_older_than_30_days_is_left_out(api, moderator):
    create_request(create_client(api))

    api.clock.advance(timedelta(days=30, seconds=1))

    assert get_overview(moderator)["towns"] == []


def test_hidden_request_is_left_out(api, moderator):
    hide_item(moderator, create_item(api, "request"))

    assert get_total(moderator, "requestCount") == 0
