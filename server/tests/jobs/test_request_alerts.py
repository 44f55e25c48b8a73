import pytest

from koupe.notifications.models import Notification
from tests.support.database import count_rows
from tests.support.factories import (
    AMSTERDAM,
    ATHENS,
    create_client,
    create_professional,
    create_request,
    move_clock_to,
    offset_north,
)
from tests.support.notifications import (
    list_inbox_kinds,
    list_push_kinds,
    run_jobs_at,
    set_preferences,
)
from tests.support.requests import cancel_request, get_request, list_nearby_ids

LATER_DATE = "2027-01-20"


def post_and_broadcast(api, **overrides):
    request = create_request(create_client(api), **overrides)
    api.run_jobs()
    return request


def test_professional_in_range_gets_a_push(api, professional):
    request = post_and_broadcast(api)

    [push] = api.push_gateway.list_pushes(professional.id)
    assert push.data == {"kind": "new_request", "requestId": request["id"]}


def test_professional_40_km_away_gets_no_push(api):
    professional = create_professional(api, areaLat=offset_north(ATHENS, 40)["lat"])

    post_and_broadcast(api)

    assert list_push_kinds(professional) == []


def test_broadcast_request_is_listed_only_in_range(api, professional):
    distant = create_professional(api, areaLat=offset_north(ATHENS, 40)["lat"])

    request = post_and_broadcast(api)

    assert (list_nearby_ids(professional), list_nearby_ids(distant)) == ([request["id"]], [])


def test_unverified_professional_gets_no_alert(api):
    professional = create_professional(api, verification="pending")

    post_and_broadcast(api)

    assert list_push_kinds(professional) == []


def test_alert_is_in_each_recipients_language(api):
    professionals = [create_professional(api, language=language) for language in ("el", "nl")]

    post_and_broadcast(api)

    assert [api.push_gateway.list_pushes(actor.id)[0].body for actor in professionals] == [
        "Κούρεμα · Τρί 12 Ιαν. Στείλε την προσφορά σου.",
        "Knippen · di 12 jan. Doe een voorstel.",
    ]


def test_alert_is_sent_once(api):
    professional = create_professional(api)
    post_and_broadcast(api)

    api.run_jobs()

    assert list_push_kinds(professional) == ["new_request"]


def test_sent_alert_is_deleted(api):
    create_professional(api)

    post_and_broadcast(api)

    assert count_rows(api, Notification) == 0


def test_alert_that_awaits_a_retry_is_not_in_the_inbox(api, fail_pushes):
    fail_pushes(failure_count=1)
    professional = create_professional(api)

    post_and_broadcast(api)

    assert (count_rows(api, Notification), list_inbox_kinds(professional)) == (1, [])


def test_alert_is_not_retried_after_the_request_closes(api, fail_pushes):
    fail_pushes(failure_count=1)
    client, professional = create_client(api), create_professional(api)
    request = create_request(client)
    api.run_jobs()

    cancel_request(client, request)
    run_jobs_at(api, "2027-01-11T10:01+02:00")

    assert list_push_kinds(professional) == ["new_request"]


def test_request_cancelled_before_its_broadcast_sends_no_alert(api):
    client, professional = create_client(api), create_professional(api)
    cancel_request(client, create_request(client))

    api.run_jobs()

    assert list_push_kinds(professional) == []


def test_notified_count_is_the_number_of_matching_professionals(api):
    client = create_client(api)
    create_professional(api)
    set_preferences(create_professional(api), newRequests=False)
    create_professional(api, country="NL")
    request = create_request(client)

    api.run_jobs()

    assert get_request(client, request)["notifiedCount"] == 2


@pytest.mark.parametrize(
    ("preferences", "service_type", "expected_count"),
    [
        ({"newRequests": False}, "cut", 0),
        ({"offers": False, "reminders": False, "email": False}, "cut", 1),
        ({}, "styling", 1),
        ({"onlyMyServices": True}, "styling", 0),
        ({"onlyMyServices": True}, "cut", 1),
        ({"pausedUntil": "2027-01-12"}, "cut", 0),
        ({"pausedUntil": "2027-01-11"}, "cut", 1),
    ],
)
def test_preferences_filter_alerts(api, preferences, service_type, expected_count):
    professional = create_professional(api, services=["cut"])
    set_preferences(professional, **preferences)

    post_and_broadcast(api, serviceType=service_type)

    assert len(list_push_kinds(professional)) == expected_count


@pytest.mark.parametrize(
    ("quiet_from", "quiet_to", "local_time", "expected_count"),
    [
        ("22:00", "07:00", "21:59", 1),
        ("22:00", "07:00", "22:00", 0),
        ("22:00", "07:00", "00:30", 0),
        ("22:00", "07:00", "07:00", 1),
        ("14:00", "17:00", "13:59", 1),
        ("14:00", "17:00", "16:59", 0),
        ("14:00", "17:00", "17:00", 1),
    ],
)
def test_quiet_hours_use_the_professionals_zone(
    api, quiet_from, quiet_to, local_time, expected_count
):
    professional = create_professional(api, country="NL")
    set_preferences(professional, quietFrom=quiet_from, quietTo=quiet_to)
    move_clock_to(api, f"2027-01-12T{local_time}+01:00")

    post_and_broadcast(api, date=LATER_DATE, **AMSTERDAM)

    assert len(list_push_kinds(professional)) == expected_count
