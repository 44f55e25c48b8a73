"""The feed is read with vobject, which shares no code with the library that writes it."""

from datetime import datetime, timedelta

import pytest
import vobject

from tests.support.factories import (
    create_appointment,
    create_moderator,
    create_professional,
    read_json,
)
from tests.support.moderation import apply_decision


@pytest.fixture
def professional(api):
    return create_professional(api, language="el")


@pytest.fixture
def url(professional):
    return read_json(professional.put("/me/calendar-feed"))["url"]


def list_events(api, url):
    calendar = vobject.readOne(api.client.get(url).text, validate=True)
    return calendar.contents.get("vevent", [])


def test_event_has_the_service_time_and_locality(api, client, professional, url):
    appointment_id = create_appointment(client, professional)["id"]
    appointment = read_json(professional.get(f"/appointments/{appointment_id}"))

    [event] = list_events(api, url)

    assert (event.summary.value, event.dtstart.value, event.dtend.value, event.location.value) == (
        "Κούρεμα · Koupé",
        datetime.fromisoformat(appointment["start"]),
        datetime.fromisoformat(appointment["end"]),
        appointment["locality"],
    )


def test_feed_has_no_details_of_the_client(api, client, professional, url):
    create_appointment(client, professional)

    unfolded_text = api.client.get(url).text.replace("\r\n ", "")

    details = ["Eleni", "Papadaki", "6912345678", "Filolaou", "Shoulder", client.email, client.id]
    assert [detail for detail in details if detail in unfolded_text] == []


def test_feed_omits_a_cancelled_appointment(api, client, professional, url):
    appointment = create_appointment(client, professional)

    client.post(f"/appointments/{appointment['id']}/cancel", {})

    assert list_events(api, url) == []


def test_feed_omits_other_professionals_appointments(api, client, url):
    create_appointment(client, create_professional(api))

    assert list_events(api, url) == []


@pytest.mark.parametrize(("day_count", "expected_count"), [(30, 1), (32, 0)])
def test_past_appointment_stays_for_thirty_days(
    api, client, professional, url, day_count, expected_count
):
    create_appointment(client, professional)

    api.clock.advance(timedelta(days=day_count))

    assert len(list_events(api, url)) == expected_count


def test_there_is_no_feed_until_it_is_created(professional):
    assert read_json(professional.get("/me/calendar-feed")) == {"url": None}


def test_repeated_creation_keeps_the_url(professional, url):
    assert read_json(professional.put("/me/calendar-feed")) == {"url": url}


def test_revoked_url_stays_invalid_after_a_new_one_is_created(api, professional, url):
    professional.delete("/me/calendar-feed")

    professional.put("/me/calendar-feed")

    assert api.client.get(url).status_code == 404


@pytest.mark.parametrize("signature", ["", "0" * 64, "é"])
def test_feed_id_without_its_signature_is_not_found(api, url, signature):
    unsigned_url, _, _ = url.partition("_")

    assert api.client.get(f"{unsigned_url}_{signature}.ics").status_code == 404


def test_suspension_stops_the_feed(api, professional, url):
    apply_decision(create_moderator(api), f"accounts/{professional.id}/suspend")

    assert api.client.get(url).status_code == 404


def test_deletion_stops_the_feed(api, professional, url):
    professional.delete("/me")

    assert api.client.get(url).status_code == 404


def test_feed_without_appointments_has_a_component(api, url):
    assert list(vobject.readOne(api.client.get(url).text).components()) != []
