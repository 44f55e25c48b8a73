from datetime import UTC, datetime

from koupe.requests.models import Request
from tests.support.appointments import (
    answer_proposal,
    create_proposal,
    reload_appointment,
    reschedule_appointment,
)
from tests.support.database import load_row
from tests.support.factories import (
    TOMORROW,
    create_appointment,
    create_client,
    create_offer,
    create_request,
    read_error,
    read_json,
)
from tests.support.notifications import run_jobs_at

NEW_START = "2027-01-14T13:00:00Z"


def list_reminder_bodies(actor):
    items = actor.list_items("/notifications")
    return [item["body"] for item in items if item["kind"] == "appointment_reminder"]


def test_acceptance_changes_only_the_time(client, professional, appointment):
    moved = reschedule_appointment(professional, client, appointment, NEW_START)

    assert moved == appointment | {
        "start": NEW_START,
        "end": "2027-01-14T14:00:00Z",
        "previousStart": appointment["start"],
    }


def test_acceptance_fails_when_the_time_was_booked_meanwhile(
    api, client, professional, appointment
):
    start = f"{TOMORROW}T13:00+02:00"
    proposal = create_proposal(professional, appointment, start)
    create_appointment(create_client(api), professional, proposedStart=start)

    response = answer_proposal(client, proposal, "accept")

    assert read_error(response) == (409, "professional_unavailable")
    assert reload_appointment(client, appointment)["start"] == appointment["start"]


def test_repeated_acceptance_with_the_same_key_succeeds(client, professional, appointment):
    proposal = create_proposal(professional, appointment, NEW_START)
    headers = {"Idempotency-Key": "accept-reschedule-1"}
    first = read_json(answer_proposal(client, proposal, "accept", headers=headers))

    assert read_json(answer_proposal(client, proposal, "accept", headers=headers)) == first


def test_acceptance_withdraws_overlapping_offers(api, client, professional, appointment):
    start = f"{TOMORROW}T13:00+02:00"
    create_offer(professional, create_request(create_client(api)), proposedStart=start)

    reschedule_appointment(client, professional, appointment, start)

    assert {offer["status"] for offer in professional.list_items("/offers")} == {
        "accepted",
        "withdrawn",
    }


def test_previous_time_can_be_booked_again(api, client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    assert create_appointment(create_client(api), professional)["start"] == appointment["start"]


def test_request_shows_the_new_start(client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    assert client.list_items("/requests")[0]["booking"]["start"] == NEW_START


def test_no_reminder_is_sent_at_the_previous_time(api, client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    run_jobs_at(api, "2027-01-12T06:00Z")

    assert list_reminder_bodies(client) == []


def test_reminder_names_the_new_time(api, client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    run_jobs_at(api, "2027-01-13T13:00Z")

    [body] = list_reminder_bodies(client)
    assert "Thu 14 Jan, 15:00" in body


def test_earlier_reminder_is_removed(api, client, professional, appointment):
    run_jobs_at(api, "2027-01-12T06:00Z")
    assert list_reminder_bodies(client)

    reschedule_appointment(client, professional, appointment, NEW_START)

    assert list_reminder_bodies(client) == []


def test_retention_counts_from_the_new_end(api, client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    erase_at = load_row(api, Request, appointment["requestId"]).erase_at
    assert erase_at == datetime(2027, 4, 14, 14, tzinfo=UTC)


def test_both_parties_get_an_email(api, client, professional, appointment):
    reschedule_appointment(client, professional, appointment, NEW_START)

    api.run_jobs()

    emails = [email for email in api.mailer.emails if email.subject == "Your appointment has moved"]
    assert {email.recipient for email in emails} == {client.email, professional.email}
