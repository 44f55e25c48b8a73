from datetime import datetime

import pytest

from koupe.appointments.models import Appointment
from koupe.jobs import lifecycle
from koupe.offers.models import Offer
from koupe.professionals.models import ProfessionalProfile
from koupe.requests.models import Request
from tests.support.appointments import send_cancellation
from tests.support.database import load_row
from tests.support.factories import (
    WINDOW_END,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
)
from tests.support.notifications import list_inbox_kinds, list_push_kinds, run_jobs_at

COMPLETION_TIME = "2027-01-13T11:00+02:00"
NEXT_WEEK = "2027-01-20T12:00+02:00"


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-01-12T13:59+02:00", "open"), (WINDOW_END, "expired")]
)
def test_request_expires_at_the_end_of_its_window(api, time, expected):
    request = create_request(create_client(api))

    run_jobs_at(api, time)

    assert load_row(api, Request, request["id"]).status == expected


def test_expiry_notifies_the_client_once(api):
    client = create_client(api)
    create_request(client)

    run_jobs_at(api, WINDOW_END)
    api.run_jobs()

    assert list_push_kinds(client) == ["request_expired"]


def test_expiry_declines_pending_offers(api, client, professional):
    offer = create_offer(professional, create_request(client))

    run_jobs_at(api, WINDOW_END)

    assert load_row(api, Offer, offer["id"]).close_reason == "expired"


def test_expiry_notifies_professionals_with_pending_offers(api, client, professional):
    create_offer(professional, create_request(client))

    run_jobs_at(api, WINDOW_END)

    assert list_inbox_kinds(professional) == ["offer_declined"]


def test_booked_request_does_not_expire(api):
    appointment = create_appointment(create_client(api), create_professional(api))

    run_jobs_at(api, WINDOW_END)

    request_id = load_row(api, Appointment, appointment["id"]).request_id
    assert load_row(api, Request, request_id).status == "booked"


def test_expiry_processes_several_batches_in_one_run(api, monkeypatch):
    monkeypatch.setattr(lifecycle, "BATCH_SIZE", 2)
    client = create_client(api)
    for _ in range(5):
        create_request(client)

    run_jobs_at(api, NEXT_WEEK)

    assert list_inbox_kinds(client) == ["request_expired"] * 5


@pytest.mark.parametrize(
    ("time", "expected"), [("2027-01-13T10:59+02:00", "scheduled"), (COMPLETION_TIME, "completed")]
)
def test_appointment_completes_24_hours_after_its_end(api, time, expected):
    appointment = create_appointment(create_client(api), create_professional(api))

    run_jobs_at(api, time)

    assert load_row(api, Appointment, appointment["id"]).status == expected


def test_completion_after_downtime_is_recorded_at_its_due_time(api):
    appointment = create_appointment(create_client(api), create_professional(api))

    run_jobs_at(api, NEXT_WEEK)

    completed_at = load_row(api, Appointment, appointment["id"]).completed_at
    assert completed_at == datetime.fromisoformat(COMPLETION_TIME)


def test_completion_is_counted_once(api):
    professional = create_professional(api)
    create_appointment(create_client(api), professional)

    run_jobs_at(api, COMPLETION_TIME)
    run_jobs_at(api, NEXT_WEEK)

    assert load_row(api, ProfessionalProfile, professional.id).completed_count == 1


def test_cancelled_appointment_is_not_completed(api):
    client = create_client(api)
    appointment = create_appointment(client, create_professional(api))
    send_cancellation(client, appointment)

    run_jobs_at(api, NEXT_WEEK)

    assert load_row(api, Appointment, appointment["id"]).status == "cancelled"
