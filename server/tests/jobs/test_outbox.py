import pytest

from koupe.jobs import pushes
from tests.support.appointments import send_cancellation
from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
)
from tests.support.notifications import (
    list_inbox_kinds,
    list_push_kinds,
    list_subjects,
    notify_actor,
    set_preferences,
)


def test_backlog_of_several_batches_is_sent_in_one_run(api, monkeypatch):
    monkeypatch.setattr(pushes, "BATCH_SIZE", 2)
    client = create_client(api)
    for _ in range(7):
        notify_actor(client)

    api.run_jobs()

    assert (len(list_push_kinds(client)), len(list_subjects(client))) == (7, 7)


def test_booking_push_contains_the_appointment_id(api):
    professional = create_professional(api)
    appointment = create_appointment(create_client(api), professional)

    api.run_jobs()

    [push] = api.push_gateway.list_pushes(professional.id)
    assert push.data == {
        "kind": "appointment_booked",
        "notificationId": push.id,
        "appointmentId": appointment["id"],
    }


def test_disabled_offer_pushes_are_still_listed_in_the_inbox(api):
    client = create_client(api)
    set_preferences(client, offers=False)
    create_offer(create_professional(api), create_request(client))

    api.run_jobs()

    assert (list_push_kinds(client), list_inbox_kinds(client)) == ([], ["new_offer"])


def test_alert_preferences_do_not_suppress_a_booking_push(api):
    professional = create_professional(api)
    set_preferences(
        professional, offers=False, quietFrom="09:00", quietTo="11:00", pausedUntil="2027-02-01"
    )
    create_appointment(create_client(api), professional)

    api.run_jobs()

    assert list_push_kinds(professional) == ["appointment_booked"]


def test_booking_is_emailed_to_both_parties_in_their_languages(api):
    client, professional = create_client(api, language="nl"), create_professional(api)
    create_appointment(client, professional)

    api.run_jobs()

    assert list_subjects(client) == ["Je afspraak staat vast"]
    assert list_subjects(professional) == ["Your offer was accepted"]


def test_cancellation_is_emailed_to_the_other_party(api):
    client, professional = create_client(api), create_professional(api)
    appointment = create_appointment(client, professional)
    send_cancellation(client, appointment)

    api.run_jobs()

    assert "Appointment cancelled" in list_subjects(professional)
    assert "Appointment cancelled" not in list_subjects(client)


def test_disabled_email_stops_booking_emails(api):
    client = create_client(api)
    set_preferences(client, email=False)
    create_appointment(client, create_professional(api))

    api.run_jobs()

    assert list_subjects(client) == []


@pytest.mark.parametrize(
    "kind",
    ["verification_approved", "verification_rejected", "account_suspended", "suspension_lifted"],
)
def test_account_decision_is_emailed_despite_disabled_email(api, kind):
    professional = create_professional(api)
    set_preferences(professional, email=False)
    notify_actor(professional, kind)

    api.run_jobs()

    assert len(list_subjects(professional)) == 1


def test_deleted_account_gets_neither_push_nor_email(api):
    client = create_client(api)
    client.delete("/me")
    notify_actor(client)

    api.run_jobs()

    assert (api.push_gateway.pushes, api.mailer.emails) == ([], [])
