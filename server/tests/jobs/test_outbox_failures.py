"""The outbox with a failing or stalled sender, and across a restart."""

import asyncio
from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest

from koupe.jobs import emails, pushes
from koupe.mailer import RecipientRejectedError
from koupe.notifications.push import PushGateway, PushResult
from tests.support.api import start_test_api
from tests.support.factories import create_client, create_professional, create_request
from tests.support.live_server import connect_socket, start_live_api, wait_until
from tests.support.notifications import list_push_kinds, list_subjects, notify_actor, run_jobs_after


class StalledSender(PushGateway):
    """A mailer or push gateway whose `send` waits until `release` is set."""

    def __init__(self):
        self.release = asyncio.Event()
        self.call_count = 0

    async def send(self, _message):
        self.call_count += 1
        await self.release.wait()
        return PushResult()


@pytest.mark.parametrize(("failure_count", "expected_attempts"), [(0, 1), (1, 2), (10, 3)])
def test_failed_push_is_retried_at_most_twice(api, fail_pushes, failure_count, expected_attempts):
    fail_pushes(failure_count)
    notify_actor(create_client(api))

    for _ in range(5):
        run_jobs_after(api, timedelta(minutes=1))

    assert len(api.push_gateway.pushes) == expected_attempts


def test_push_retry_waits_for_its_delay(api, fail_pushes):
    fail_pushes(failure_count=1)
    notify_actor(create_client(api))
    api.run_jobs()

    run_jobs_after(api, timedelta(seconds=1))

    assert len(api.push_gateway.pushes) == 1


def test_push_retry_is_not_delayed_by_a_backward_clock_step(api, fail_pushes):
    fail_pushes(failure_count=1)
    notify_actor(create_client(api))
    api.run_jobs()
    run_jobs_after(api, -timedelta(hours=1))

    run_jobs_after(api, pushes.RETRY_DELAYS[0])

    assert len(api.push_gateway.pushes) == 2


def test_email_retry_is_not_delayed_by_a_backward_clock_step(api, fail_emails):
    fail_emails(failure_count=1)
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


def test_email_arrives_once_after_smtp_recovers(api, fail_emails):
    fail_emails(failure_count=3)
    notify_actor(create_client(api))

    for _ in range(6):
        run_jobs_after(api, timedelta(hours=1))

    assert len(api.mailer.emails) == 1


def test_undeliverable_email_is_dropped_after_the_last_retry(api, fail_emails):
    send = fail_emails(failure_count=100)
    notify_actor(create_client(api))

    for _ in range(10):
        run_jobs_after(api, timedelta(days=1))

    assert send.call_count == len(emails.RETRY_DELAYS) + 1


def test_restart_sends_pending_outbox_entries(tmp_path):
    with start_test_api(tmp_path, is_in_memory=False) as api:
        professional = create_professional(api)
        create_request(create_client(api))
        notify_actor(professional)

    with start_live_api(tmp_path) as restarted_api:
        professional = replace(professional, api=restarted_api)
        wait_until(lambda: len(list_push_kinds(professional)) == 2 and list_subjects(professional))

        assert sorted(list_push_kinds(professional)) == ["new_request", "verification_approved"]


def test_stalled_mailer_does_not_delay_pushes(tmp_path):
    mailer = StalledSender()
    with start_live_api(tmp_path, mailer=mailer) as api:
        client = create_client(api)
        notify_actor(client)
        wait_until(lambda: mailer.call_count)

        try:
            notify_actor(client, "suspension_lifted")
            assert wait_until(lambda: "suspension_lifted" in list_push_kinds(client))
        finally:
            api.portal.call(mailer.release.set)


def test_stalled_relay_delays_neither_emails_nor_events(tmp_path):
    gateway = StalledSender()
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
