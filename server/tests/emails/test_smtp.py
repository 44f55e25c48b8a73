import re
from contextlib import contextmanager

import pytest

from koupe.mailer import SmtpMailer
from tests.support.api import build_test_settings, start_test_api
from tests.support.factories import create_appointment, create_client, create_professional
from tests.support.notifications import notify_actor
from tests.support.sign_in import Challenge, send_code

EMAIL = "eleni@example.com"


@contextmanager
def start_api_with_smtp(data_directory, smtp_server, security="none"):
    settings = build_test_settings(
        data_directory, smtp_host="127.0.0.1", smtp_port=smtp_server.port, smtp_security=security
    )
    with start_test_api(data_directory, mailer=SmtpMailer(settings)) as api:
        yield api


def request_code(api, language="en"):
    return api.client.post("/v1/auth/codes", json={"email": EMAIL, "language": language})


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", r"\d{6} is your Koupé code"),
        ("el", r"\d{6} είναι ο κωδικός σου για το Koupé"),
        ("nl", r"\d{6} is je code voor Koupé"),
    ],
)
def test_sign_in_email_arrives_in_the_chosen_language(tmp_path, smtp_server, language, expected):
    with start_api_with_smtp(tmp_path, smtp_server) as api:
        request_code(api, language)

    [message] = smtp_server.messages
    assert message["To"] == EMAIL
    assert re.fullmatch(expected, message["Subject"])


def test_code_from_the_email_body_is_accepted(tmp_path, smtp_server):
    with start_api_with_smtp(tmp_path, smtp_server) as api:
        challenge_id = request_code(api, "el").json()["challengeId"]
        code = re.search(r"\d{6}", smtp_server.messages[0].get_content()).group()

        response = send_code(api, Challenge(challenge_id, EMAIL, code))

    assert "signUpToken" in response.json()


def test_code_is_not_sent_to_a_server_without_starttls(tmp_path, smtp_server):
    with start_api_with_smtp(tmp_path, smtp_server, security="starttls") as api:
        response = request_code(api)

    assert (response.json()["code"], smtp_server.messages) == ("email_unavailable", [])


def test_notification_email_keeps_the_note_as_plain_text(tmp_path, smtp_server):
    with start_api_with_smtp(tmp_path, smtp_server) as api:
        client = create_client(api, language="el")
        notify_actor(client, "account_suspended", moderator_note="<b>Ψεύτικο προφίλ</b>")
        api.run_jobs()

    [message] = smtp_server.messages
    assert "Λόγος: <b>Ψεύτικο προφίλ</b>" in message.get_body(["plain"]).get_content()


@pytest.fixture
def booking_message(tmp_path, smtp_server):
    with start_api_with_smtp(tmp_path, smtp_server) as api:
        client = create_client(api)
        create_appointment(client, create_professional(api))
        api.run_jobs()
    return smtp_server.list_messages(client.email)[0]


def test_booking_email_has_text_html_and_an_ics_file(booking_message):
    parts = [(part.get_content_type(), part.get_filename()) for part in booking_message.walk()]

    assert parts == [
        ("multipart/mixed", None),
        ("multipart/alternative", None),
        ("text/plain", None),
        ("text/html", None),
        ("text/calendar", None),
        ("application/ics", "koupe.ics"),
    ]


def test_calendar_part_names_its_method(booking_message):
    [part] = [part for part in booking_message.walk() if part.get_content_subtype() == "calendar"]

    assert part.get_param("method") == "REQUEST"
    assert "METHOD:REQUEST\r\n" in part.get_content()
