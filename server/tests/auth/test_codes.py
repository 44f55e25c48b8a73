from dataclasses import replace
from datetime import timedelta
from unittest.mock import patch

import pytest
from sqlalchemy import select

from koupe.auth.models import SignInCode
from koupe.errors import EmailUnavailableError
from koupe.mailer import RecipientRejectedError
from tests.support.factories import create_client, read_error, read_field_errors, read_json
from tests.support.sign_in import (
    EMAIL,
    RESEND_DELAY,
    WRONG_CODE,
    request_code,
    send_code,
    send_code_request,
)


def send_wrong_codes(api, challenge, *, count):
    for _ in range(count):
        send_code(api, replace(challenge, code=WRONG_CODE))


def test_code_and_address_are_stored_only_as_hashes(api):
    code = request_code(api).code

    row = api.run_transaction(lambda transaction: transaction.session.scalar(select(SignInCode)))

    assert {code, EMAIL}.isdisjoint({row.code_hash, row.email_hash, row.mailbox_hash})


def test_code_email_is_in_the_requested_language(api):
    send_code_request(api, language="el")

    assert "κωδικ" in api.mailer.emails[0].text.lower()


def test_code_request_does_not_reveal_whether_the_account_exists(api):
    known = send_code_request(api, create_client(api).email)
    unknown = send_code_request(api)

    assert read_json(known) | {"challengeId": ""} == read_json(unknown) | {"challengeId": ""}


@pytest.mark.parametrize(
    "email",
    [
        "",
        "client",
        "client@",
        "a@b.com\r\nBcc: c@example.com",
        "=?utf-8?q?other?=@example.com",
        "=?utf-8?q?a=0D=0Ab?=@example.com",
    ],
)
def test_invalid_email_is_a_field_error(api, email):
    assert read_field_errors(send_code_request(api, email)) == {"email": "invalid_email"}


@pytest.mark.parametrize(
    "email",
    [
        "s\N{GREEK SMALL LETTER OMICRON}fia@example.com",
        "sofia@example.c\N{GREEK SMALL LETTER OMICRON}m",
    ],
)
def test_greek_letter_among_latin_letters_is_a_field_error(api, email):
    assert read_field_errors(send_code_request(api, email)) == {"email": "mixed_alphabets"}


def test_email_is_trimmed_and_lower_cased(api):
    challenge = request_code(api, " Client@Example.com ")

    assert send_code(api, replace(challenge, email="client@example.com")).status_code == 200


@pytest.mark.parametrize("email", ["ελένη@παράδειγμα.gr", "eleni@xn--bcher-kva.example.com"])
def test_international_address_is_accepted(api, email):
    assert send_code_request(api, email).status_code == 200


def test_rejected_recipient_is_a_field_error(api):
    with patch.object(api.mailer, "send", side_effect=RecipientRejectedError):
        response = send_code_request(api)

    assert read_field_errors(response) == {"email": "undeliverable_email"}


def test_pasted_code_is_normalized_with_its_leading_zero(api):
    with patch("secrets.randbelow", return_value=12345):
        challenge = request_code(api)

    assert send_code(api, replace(challenge, code="\u200b012 345\n")).status_code == 200


def test_challenge_id_is_required(api):
    body = {"email": EMAIL, "code": request_code(api).code}

    response = api.client.post("/v1/auth/sessions", json=body)

    assert read_field_errors(response) == {"challengeId": "required"}


def test_wrong_code_is_a_field_error(api):
    response = send_code(api, replace(request_code(api), code=WRONG_CODE))

    assert read_field_errors(response) == {"code": "wrong_code"}


@pytest.mark.parametrize("change", [{"email": "client+other@example.com"}, {"id": "other"}])
def test_code_is_valid_only_for_its_address_and_challenge(api, change):
    response = send_code(api, replace(request_code(api), **change))

    assert read_field_errors(response) == {"code": "expired_code"}


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, {}), (600, {"code": "expired_code"})])
def test_code_expires_after_ten_minutes(api, age_seconds, expected):
    challenge = request_code(api)
    api.clock.advance(timedelta(seconds=age_seconds))

    assert read_field_errors(send_code(api, challenge)) == expected


@pytest.mark.parametrize(("first_key", "second_key"), [("", ""), ("first", "second")])
def test_code_is_single_use(api, first_key, second_key):
    challenge = request_code(api)
    read_json(send_code(api, challenge, key=first_key))

    assert read_field_errors(send_code(api, challenge, key=second_key)) == {"code": "expired_code"}


def test_retried_code_is_accepted(api):
    challenge = request_code(api, create_client(api).email)
    send_code(api, challenge, key="key")

    assert "token" in read_json(send_code(api, challenge, key="key"))


def test_retried_code_request_returns_the_same_challenge(api):
    challenge = request_code(api, key="key")

    assert request_code(api, key="key") == challenge


def test_resend_supersedes_the_earlier_code(api):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        challenge = request_code(api)
        api.clock.advance(RESEND_DELAY)
        request_code(api, challenge_id=challenge.id)

    assert read_field_errors(send_code(api, challenge)) == {"code": "superseded_code"}


def test_other_challenge_does_not_supersede_the_code(api):
    challenge = request_code(api)
    api.clock.advance(RESEND_DELAY)
    request_code(api)

    assert send_code(api, challenge).status_code == 200


def test_unsent_code_does_not_supersede_the_earlier_one(api):
    challenge = request_code(api)
    api.clock.advance(RESEND_DELAY)

    with patch.object(api.mailer, "send", side_effect=EmailUnavailableError):
        send_code_request(api, challenge_id=challenge.id)

    assert send_code(api, challenge).status_code == 200


def test_ten_wrong_attempts_block_the_challenge_across_resends(api):
    challenge = request_code(api)
    send_wrong_codes(api, challenge, count=9)
    api.clock.advance(RESEND_DELAY)
    resent_challenge = request_code(api, challenge_id=challenge.id)
    send_wrong_codes(api, resent_challenge, count=1)

    assert read_error(send_code(api, resent_challenge)) == (429, "wrong_code_limit")


def test_wrong_attempts_do_not_block_another_challenge(api):
    challenge = request_code(api)
    api.clock.advance(RESEND_DELAY)
    send_wrong_codes(api, request_code(api), count=10)

    assert send_code(api, challenge).status_code == 200


def test_resend_replaces_a_blocked_challenge(api):
    challenge = request_code(api)
    send_wrong_codes(api, challenge, count=10)
    api.clock.advance(RESEND_DELAY)

    assert send_code(api, request_code(api, challenge_id=challenge.id)).status_code == 200
