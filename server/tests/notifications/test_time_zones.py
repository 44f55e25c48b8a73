import io
import json
from datetime import datetime
from zipfile import ZipFile

import pytest

from koupe.enums import Country
from koupe.notifications.time_zones import needs_zone_name
from tests.support.factories import create_appointment, read_json
from tests.support.notifications import create_second_session

WINTER = datetime.fromisoformat("2027-03-27T10:00Z")
SUMMER = datetime.fromisoformat("2027-03-28T10:00Z")

EACH_DEVICE_ZONE = pytest.mark.parametrize(
    ("time_zone", "is_named"), [("Europe/Athens", False), ("Europe/Amsterdam", True)]
)


def register_time_zone(actor, time_zone):
    response = actor.put("/me/time-zone", {"timeZone": time_zone})
    assert response.status_code == 204, response.text


def send_booking_alerts(client, professional):
    """Return the professional's push and email about a new appointment in Athens."""
    api = client.api
    create_appointment(client, professional)
    api.run_jobs()
    push = api.push_gateway.list_pushes(professional.id)[-1]
    return push, api.mailer.list_emails(professional.email)[-1]


@pytest.mark.parametrize(
    ("time_zones", "start", "expected"),
    [
        (["Europe/Athens"], WINTER, False),
        (["Europe/Athens"], SUMMER, False),
        (["Europe/Athens", "Asia/Nicosia"], SUMMER, False),
        (["Africa/Johannesburg"], WINTER, False),
        (["Africa/Johannesburg"], SUMMER, True),
        (["Europe/Amsterdam"], WINTER, True),
        (["Europe/Athens", "Europe/Amsterdam"], WINTER, True),
        (["Europe/Athens", None], WINTER, True),
        ([], WINTER, True),
    ],
)
def test_zone_name_is_needed_unless_every_device_has_the_local_time(time_zones, start, expected):
    assert needs_zone_name(start, Country.GR, time_zones) is expected


@pytest.mark.parametrize(
    ("headers", "is_named"),
    [({"Koupe-Utc-Offset": "120"}, False), ({"Koupe-Utc-Offset": "60"}, True), ({}, True)],
)
def test_inbox_names_the_zone_unless_the_caller_is_in_it(
    api, client, professional, headers, is_named
):
    create_appointment(client, professional)
    authorization = {"Authorization": f"Bearer {professional.token}"}

    inbox = read_json(api.client.get("/v1/notifications", headers=authorization | headers))

    assert ("Athens time" in inbox["items"][0]["body"]) is is_named


@EACH_DEVICE_ZONE
def test_push_names_the_zone_unless_the_device_is_in_it(client, professional, time_zone, is_named):
    register_time_zone(professional, time_zone)

    push, _ = send_booking_alerts(client, professional)

    assert ("Athens time" in push.body) is is_named


@EACH_DEVICE_ZONE
def test_email_names_the_zone_unless_the_device_is_in_it(client, professional, time_zone, is_named):
    register_time_zone(professional, time_zone)

    _, email = send_booking_alerts(client, professional)

    assert ["Athens time" in part for part in (email.text, email.html)] == [is_named, is_named]


@pytest.mark.parametrize("time_zone", [None, "GMT+02:00", "Europe", ""])
def test_unknown_zone_replaces_the_stored_one(client, professional, time_zone):
    register_time_zone(professional, "Europe/Athens")
    register_time_zone(professional, time_zone)

    push, _ = send_booking_alerts(client, professional)

    assert "Athens time" in push.body


def test_zone_is_stored_for_the_calling_device_only(client, professional):
    register_time_zone(create_second_session(professional), "Europe/Athens")

    push, email = send_booking_alerts(client, professional)

    assert ["Athens time" in text for text in (push.body, email.text)] == [True, True]


def test_export_lists_the_devices_zone(client):
    register_time_zone(client, "Europe/Athens")

    archive = ZipFile(io.BytesIO(client.get("/me/export").content))

    [device] = json.loads(archive.read("devices.json"))
    assert device["timeZone"] == "Europe/Athens"
