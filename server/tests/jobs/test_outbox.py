import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from koupe.jobs import emails, pushes
from koupe.mailer import RecipientRejectedError
from koupe.notifications.push import PushGateway, PushResult
from tests.support.api import start_test_api
from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
)
from tests.support.live_server import connect_socket, start_live_api, wait_until
from tests.support.notifications import (
    FailingMailer,
    FailingPushGateway,
    list_inbox_kinds,
    list_push_kinds,
    notify_actor,
    run_jobs_after,
    set_preferences,
)


class BlockedSender(PushGateway):
    """A mailer or push gateway whose `send` waits until `release` is set."""

    def __init__(self):
        self.release = asyncio.Event()
        self.call_count = 0

    async def send(self, _message):
        self.call_count += 1
        await self.release.wait()
        return PushResult()


def list_subjects(actor):
    return [email.subject for email in actor.api.mailer.list_emails(actor.email)]


@pytest.mark.parametrize(("failure_count", "expected_attempts"), [(0, 1), (1, 2), (10, 3)])
def test_failed_push_is_retried_at_most_twice(tmp_path, failure_count, expected_attempts):
    with start_test_api(tmp_path, push_gateway=FailingPushGateway(failure_count)) as api:
        notify_actor(create_client(api))

        for _ in range(5):
            run_jobs_after(api, timedelta(minutes=1))

        assert len(api.push_gateway.pushes) == expected_attempts


def test_push_retry_waits_for_its_delay(tmp_path):
    with start_test_api(tmp_path, push_gateway=FailingPushGateway(1)) as api:
        notify_actor(create_client(api))
        api.run_jobs()

        run_jobs_after(api, timedelta(seconds=1))

        assert len(api.push_gateway.pushes) == 1


def test_push_retry_is_not_delayed_by_a_backward_clock_step(tmp_path):
    with start_test_api(tmp_path, push_gateway=FailingPushGateway(1)) as api:
        notify_actor(create_client(api))
        api.run_jobs()
        run_jobs_after(api, -timedelta(hours=1))

        run_jobs_after(api, pushes.RETRY_DELAYS[0])

        assert len(api.push_gateway.pushes) == 2


def test_email_retry_is_not_delayed_by_a_backward_clock_step(tmp_path):
    with start_test_api(tmp_path, mailer=FailingMailer(1)) as api:
        notify_actor(create_client(api))
        api.run_jobs()
        run_jobs_after(api, -timedelta(hours=1))

        run_jobs_after(api, emails.RETRY_DELAYS[0])

        assert len(api.mailer.emails) == 1


def test_email_to_a_rejected_recipient_is_not_retried(api):
    notify_actor(create_client(api))

    with patch.object(api.mailer, "send", side_effect=RecipientRejectedError) as send:
        api.run_jobs()
        run_jobs_after(api, timedelta(days=1))

    assert send.call_count == 1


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
    client.post(f"/appointments/{appointment['id']}/cancel", {})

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


def test_email_arrives_once_after_smtp_recovers(tmp_path):
    with start_test_api(tmp_path, mailer=FailingMailer(3)) as api:
        notify_actor(create_client(api))

        for _ in range(6):
            run_jobs_after(api, timedelta(hours=1))

        assert len(api.mailer.emails) == 1


def test_undeliverable_email_is_dropped_after_the_last_retry(tmp_path):
    with start_test_api(tmp_path, mailer=FailingMailer(100)) as api:
        notify_actor(create_client(api))

        for _ in range(10):
            run_jobs_after(api, timedelta(days=1))

        assert api.mailer.attempt_count == len(emails.RETRY_DELAYS) + 1


def test_restart_sends_pending_outbox_entries(tmp_path):
    with start_test_api(tmp_path, is_in_memory=False) as api:
        professional = create_professional(api)
        create_request(create_client(api))
        notify_actor(professional)

    with start_live_api(tmp_path) as restarted_api:
        professional = replace(professional, api=restarted_api)
        wait_until(lambda: len(list_push_kinds(professional)) == 2 and list_subjects(professional))

        assert sorted(list_push_kinds(professional)) == ["new_request", "verification_approved"]


def test_blocked_mailer_does_not_delay_pushes(tmp_path):
    mailer = BlockedSender()
    with start_live_api(tmp_path, mailer=mailer) as api:
        client = create_client(api)
        notify_actor(client)
        wait_until(lambda: mailer.call_count)

        try:
            notify_actor(client, "suspension_lifted")
            assert wait_until(lambda: "suspension_lifted" in list_push_kinds(client))
        finally:
            api.portal.call(mailer.release.set)


def test_blocked_relay_delays_neither_emails_nor_events(tmp_path):
    gateway = BlockedSender()
    with start_live_api(tmp_path, push_gateway=gateway) as api:
        professional = create_professional(api)
        notify_actor(professional)
        wait_until(lambda: gateway.call_count)

        try:
            with connect_socket(api, professional.token) as socket:
                notify_actor(professional, "suspension_lifted")
                create_request(create_client(api))
                assert socket.wait_for_event("request:new")
            assert wait_until(lambda: len(list_subjects(professional)) == 2)
        finally:
            api.portal.call(gateway.release.set)
