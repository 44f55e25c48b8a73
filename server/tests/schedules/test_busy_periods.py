from datetime import timedelta

import pytest

from koupe.availability.models import BusyPeriod
from koupe.jobs.retention import erase_expired_data
from koupe.schedules import busy_periods
from tests.support.appointments import reload_appointment
from tests.support.database import count_rows
from tests.support.factories import (
    ATHENS,
    TOMORROW,
    create_appointment,
    create_offer,
    create_request,
    list_notification_kinds,
    read_error,
    read_field_errors,
    read_json,
    send_acceptance,
)
from tests.support.offers import send_offer
from tests.support.requests import list_nearby_ids
from tests.support.schedules import build_busy_period_body, create_busy_period


def list_offer_statuses(professional):
    return {offer["id"]: offer["status"] for offer in professional.list_items("/offers")}


def test_periods_are_listed_by_start(professional):
    later = create_busy_period(professional, "15:00", "16:00")
    earlier = create_busy_period(professional, place={"addressText": "Skoufa 30", **ATHENS})

    assert professional.list_items("/me/busy-periods") == [earlier, later]


def test_update_replaces_every_field(professional):
    place = {"addressText": "Skoufa 30", **ATHENS}
    period = create_busy_period(professional, label="Own client", place=place)

    body = build_busy_period_body("12:00", "12:10")
    updated = read_json(professional.put(f"/me/busy-periods/{period['id']}", body))

    assert (updated["end"], updated["label"], updated["place"]) == (
        f"{TOMORROW}T10:10:00Z",
        None,
        None,
    )


@pytest.mark.parametrize(
    ("end", "expected"),
    [
        (f"{TOMORROW}T10:00+02:00", {"end": "window_reversed"}),
        (f"{TOMORROW}T10:01+02:00", {}),
        ("2028-01-13T10:00+02:00", {}),
        ("2028-01-13T10:01+02:00", {"end": "period_too_long"}),
    ],
)
def test_duration_is_positive_and_at_most_366_days(professional, end, expected):
    response = professional.post("/me/busy-periods", build_busy_period_body(end=end))

    assert read_field_errors(response) == expected


def test_period_count_is_limited(professional, monkeypatch):
    monkeypatch.setattr(busy_periods, "MAX_BUSY_PERIOD_COUNT", 1)
    create_busy_period(professional)

    response = professional.post("/me/busy-periods", build_busy_period_body())

    assert read_error(response) == (409, "busy_period_limit")


@pytest.mark.parametrize(
    ("time", "expected"),
    [("09:00", {}), ("09:05", {"proposedStart": "schedule_conflict"}), ("11:00", {})],
)
def test_offer_must_not_overlap_a_period(client, professional, time, expected):
    create_busy_period(professional)

    start = f"{TOMORROW}T{time}+02:00"
    response = send_offer(professional, create_request(client), proposedStart=start)

    assert read_field_errors(response) == expected


def test_deleting_a_period_frees_its_time(client, professional):
    period = create_busy_period(professional)

    professional.delete(f"/me/busy-periods/{period['id']}")

    assert create_offer(professional, create_request(client))["status"] == "pending"


def test_saving_withdraws_only_the_overlapping_offers(client, professional):
    overlapping = create_offer(professional, create_request(client))
    later = create_offer(
        professional, create_request(client), proposedStart=f"{TOMORROW}T11:00+02:00"
    )

    create_busy_period(professional)

    assert list_offer_statuses(professional) == {
        overlapping["id"]: "withdrawn",
        later["id"]: "pending",
    }


def test_client_of_an_overlapping_offer_is_notified(client, professional):
    create_offer(professional, create_request(client))

    create_busy_period(professional)

    assert list_notification_kinds(client)[-1] == "offer_withdrawn"


def test_moving_a_period_withdraws_the_offers_at_its_new_time(client, professional):
    period = create_busy_period(professional, "15:00", "16:00")
    offer = create_offer(professional, create_request(client))

    professional.put(f"/me/busy-periods/{period['id']}", build_busy_period_body())

    assert read_error(send_acceptance(client, offer)) == (409, "professional_unavailable")
    assert list_offer_statuses(professional) == {offer["id"]: "withdrawn"}


def test_overlapping_appointment_stays_scheduled(client, professional):
    appointment = create_appointment(client, professional)

    create_busy_period(professional)

    assert reload_appointment(client, appointment)["status"] == "scheduled"


def test_overlaps_list_the_offers_and_appointments(client, professional):
    appointment = create_appointment(client, professional)
    offer = create_offer(
        professional, create_request(client), proposedStart=f"{TOMORROW}T12:00+02:00"
    )

    params = build_busy_period_body("10:30", "12:30")
    overlaps = read_json(professional.get("/me/schedule/overlaps", **params))

    assert {kind: [row["id"] for row in rows] for kind, rows in overlaps.items()} == {
        "offers": [offer["id"]],
        "appointments": [appointment["id"]],
        "busyPeriods": [],
    }


def test_reading_the_overlaps_withdraws_no_offer(client, professional):
    offer = create_offer(professional, create_request(client))

    read_json(professional.get("/me/schedule/overlaps", **build_busy_period_body()))

    assert list_offer_statuses(professional) == {offer["id"]: "pending"}


def test_overlaps_list_the_busy_periods_that_share_time_with_the_interval(professional):
    later = create_busy_period(professional, "12:00", "13:00")
    earlier = create_busy_period(professional, "10:00", "11:00")
    create_busy_period(professional, "09:00", "10:30")

    params = build_busy_period_body("10:30", "12:30")
    overlaps = read_json(professional.get("/me/schedule/overlaps", **params))

    assert overlaps["busyPeriods"] == [earlier, later]


@pytest.mark.parametrize(
    ("times", "day", "expected_count"),
    [
        (("00:00", "23:59"), TOMORROW, 0),
        (("10:00", "13:00"), TOMORROW, 1),
        (("00:00", "23:59"), "2027-01-13", 1),
    ],
)
def test_period_that_covers_the_window_silences_the_push(
    api, client, professional, times, day, expected_count
):
    professional.put("/me/push-token", {"token": "device-token", "platform": "android"})
    create_busy_period(professional, *times, day=day)

    create_request(client)
    api.run_jobs()

    assert len(api.push_gateway.list_pushes(professional.id)) == expected_count


def test_request_within_a_period_is_still_nearby(client, professional):
    create_busy_period(professional, "00:00", "23:59")

    request = create_request(client)

    assert list_nearby_ids(professional) == [request["id"]]


@pytest.mark.parametrize(("day_count", "expected_count"), [(90, 1), (92, 0)])
def test_period_is_erased_90_days_after_its_end(api, professional, day_count, expected_count):
    create_busy_period(professional)
    api.clock.advance(timedelta(days=day_count))

    api.portal.call(erase_expired_data, api.context.database)

    assert count_rows(api, BusyPeriod) == expected_count
