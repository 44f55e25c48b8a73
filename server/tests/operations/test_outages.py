"""The real mailer and relay gateway, against loopback servers that fail."""

import socket
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from koupe import app, mailer
from koupe.notifications import relay
from tests.support.api import build_test_settings, start_test_api
from tests.support.factories import (
    create_appointment,
    create_client,
    create_professional,
    read_error,
)
from tests.support.live_server import TIMEOUT_SECONDS, start_live_api, wait_until
from tests.support.notifications import notify_actor, register_push_token, run_jobs_after
from tests.support.push_relay import start_push_relay
from tests.support.sign_in import send_code_request


@pytest.fixture
def smtp_mailer(tmp_path, smtp_server):
    settings = build_test_settings(
        tmp_path, smtp_host="127.0.0.1", smtp_port=smtp_server.port, smtp_security="none"
    )
    return mailer.SmtpMailer(settings)


@pytest.fixture
def smtp_api(tmp_path, smtp_mailer):
    with start_test_api(tmp_path, mailer=smtp_mailer) as api:
        yield api


@pytest.fixture
def relay_socket():
    """The relay's port. It refuses connections until `listen`, and after that never responds."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        bound_socket.settimeout(TIMEOUT_SECONDS)
        yield bound_socket


@pytest.fixture
def relay_api(tmp_path, relay_socket):
    url = f"http://127.0.0.1:{relay_socket.getsockname()[1]}"
    gateway = relay.RelayPushGateway(url=url, ios_topic="app.koupe")
    with start_test_api(tmp_path, push_gateway=gateway) as api:
        yield api


def queue_push(api):
    client = create_client(api)
    register_push_token(client, token="device")
    notify_actor(client)


def book_between_new_users(api):
    return create_appointment(create_client(api), create_professional(api))


def test_sign_in_reports_that_smtp_is_down(smtp_api, smtp_server):
    smtp_server.stop()

    assert read_error(send_code_request(smtp_api)) == (503, "email_unavailable")


def test_sign_in_succeeds_after_smtp_recovers(smtp_api, smtp_server):
    smtp_server.stop()
    send_code_request(smtp_api)
    smtp_server.start()

    assert send_code_request(smtp_api).status_code == 200


def test_sign_in_times_out_on_a_stalled_smtp_server(smtp_api, smtp_server, monkeypatch):
    monkeypatch.setattr(mailer, "SMTP_TIMEOUT_SECONDS", 0.1)
    smtp_server.stall()

    assert read_error(send_code_request(smtp_api)) == (503, "email_unavailable")


def test_stalled_smtp_server_does_not_block_a_booking(smtp_api, smtp_server):
    smtp_server.stall()
    with ThreadPoolExecutor() as executor:
        pending_response = executor.submit(send_code_request, smtp_api)
        wait_until(lambda: smtp_server.messages)

        book_between_new_users(smtp_api)

        assert not pending_response.done()
        smtp_server.resume()


def test_booking_emails_are_sent_after_smtp_recovers(smtp_api, smtp_server):
    smtp_server.stop()
    book_between_new_users(smtp_api)
    smtp_api.run_jobs()
    smtp_server.start()

    run_jobs_after(smtp_api, timedelta(minutes=1))

    assert len(smtp_server.messages) == 2


def test_email_that_shutdown_interrupts_is_sent_after_the_restart(
    tmp_path, smtp_server, smtp_mailer, monkeypatch
):
    monkeypatch.setattr(app, "JOB_SHUTDOWN_TIMEOUT_SECONDS", 0.1)
    smtp_server.stall()
    with start_live_api(tmp_path, mailer=smtp_mailer) as api:
        notify_actor(create_client(api))
        wait_until(lambda: smtp_server.messages)
    smtp_server.resume()

    with start_test_api(tmp_path, is_in_memory=False, mailer=smtp_mailer) as api:
        run_jobs_after(api, timedelta(seconds=1))

    assert len(smtp_server.messages) == 2


@pytest.mark.parametrize("is_listening", [False, True], ids=["down", "stalled"])
def test_push_is_sent_after_the_relay_recovers(relay_api, relay_socket, monkeypatch, is_listening):
    if is_listening:
        relay_socket.listen()
    queue_push(relay_api)
    with monkeypatch.context() as patch:
        patch.setattr(relay, "RELAY_TIMEOUT_SECONDS", 0.1)
        relay_api.run_jobs()
    port = relay_socket.getsockname()[1]
    relay_socket.close()

    with start_push_relay(port) as relay_server:
        run_jobs_after(relay_api, timedelta(seconds=3))

    assert len(relay_server.messages) == 1


def test_health_reports_a_failing_relay_with_status_200(relay_api):
    queue_push(relay_api)
    relay_api.run_jobs()

    response = relay_api.client.get("/health")

    assert (response.status_code, response.json()["push"]) == (200, "failed")


def test_stalled_relay_does_not_block_a_booking(relay_api, relay_socket):
    relay_socket.listen()
    queue_push(relay_api)
    with ThreadPoolExecutor() as executor:
        pending_jobs = executor.submit(relay_api.run_jobs)
        connection, _address = relay_socket.accept()
        with connection:
            book_between_new_users(relay_api)

            assert not pending_jobs.done()
