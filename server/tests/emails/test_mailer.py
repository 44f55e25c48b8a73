import asyncio

import pytest

from koupe import mailer
from koupe.errors import EmailUnavailableError
from koupe.mailer import Email, RecipientRejectedError, SmtpMailer
from tests.support.api import build_test_settings


@pytest.fixture
def send_email(tmp_path, smtp_server):
    def send(recipient="eleni@example.com", **overrides):
        settings = build_test_settings(
            tmp_path,
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            smtp_security="none",
            **overrides,
        )
        asyncio.run(SmtpMailer(settings).send(Email(recipient, "Subject", "Text")))

    return send


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 5.1.1 User unknown", RecipientRejectedError),
        ("553 Mailbox name not allowed", RecipientRejectedError),
        ("450 4.2.0 Greylisted", EmailUnavailableError),
        ("530 Authentication required", EmailUnavailableError),
        ("554 5.7.1 Relay access denied", EmailUnavailableError),
    ],
)
def test_only_a_recipient_failure_is_permanent(smtp_server, send_email, reply, expected_error):
    smtp_server.recipient_reply = reply

    with pytest.raises(expected_error):
        send_email()


def test_international_recipient_domain_needs_no_smtputf8(smtp_server, send_email):
    send_email("eleni@bücher.example.com")

    assert smtp_server.messages[0]["To"] == "eleni@xn--bcher-kva.example.com"


def test_international_sender_domain_needs_no_smtputf8(smtp_server, send_email):
    send_email(smtp_sender="koupe@xn--bcher-kva.example.com")

    assert smtp_server.messages[0]["From"] == "Koupé <koupe@xn--bcher-kva.example.com>"


@pytest.mark.parametrize("recipient", ["ελένη@example.com", "=?utf-8?q?other?=@example.com"])
def test_address_that_the_server_cannot_represent_is_rejected(send_email, recipient):
    with pytest.raises(RecipientRejectedError):
        send_email(recipient)


def test_stall_at_quit_is_not_a_failure(smtp_server, send_email, monkeypatch):
    monkeypatch.setattr(mailer, "QUIT_TIMEOUT_SECONDS", 0.05)
    smtp_server.is_quit_stalled = True

    send_email()

    assert len(smtp_server.messages) == 1
