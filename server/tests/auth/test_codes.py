from datetime import timedelta
from unittest.mock import AsyncMock, patch

import pytest
from sqlalchemy import select

from koupe.auth.models import SignInCode
from koupe.errors import EmailUnavailableError
from tests.support.api import start_test_api
from tests.support.factories import create_client, read_error, read_field_errors, read_json
from tests.support.sign_in import EMAIL, request_code, send_code, send_code_request

RESEND_DELAY = timedelta(seconds=30)
WRONG_CODE = "0000000"


def test_code_is_stored_only_as_a_hash(api):
    code = request_code(api)

    row = api.run_transaction(lambda transaction: transaction.session.scalar(select(SignInCode)))

    assert code != row.code_hash
    assert EMAIL not in row.email_hash


def test_code_email_is_in_the_requested_language(api):
    send_code_request(api, language="el")

    assert "κωδικ" in api.mailer.emails[0].text.lower()


def test_code_request_does_not_reveal_whether_the_account_exists(api):
    known = send_code_request(api, create_client(api).email)
    unknown = send_code_request(api)

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


@pytest.mark.parametrize("email", ["", "client", "client@", "a@b.com\r\nBcc: c@example.com"])
def test_invalid_email_is_a_field_error(module_api, email):
    assert read_field_errors(send_code_request(module_api, email)) == {"email": "invalid_email"}


def test_email_is_trimmed_and_lower_cased(api):
    code = request_code(api, " Client@Example.com ")

    assert send_code(api, code, "client@example.com").status_code == 200


def test_pasted_code_keeps_its_leading_zero_and_loses_invisible_characters(api):
    with patch("secrets.randbelow", return_value=12345):
        request_code(api)

    assert send_code(api, "\u200b012 345\n").status_code == 200


def test_wrong_code_is_a_field_error(api):
    request_code(api)

    assert read_field_errors(send_code(api, WRONG_CODE)) == {"code": "wrong_code"}


def test_code_does_not_work_for_another_address(api):
    code = request_code(api)

    assert read_field_errors(send_code(api, code, "other@example.com")) == {"code": "wrong_code"}


@pytest.mark.parametrize(("age_seconds", "expected"), [(599, {}), (600, {"code": "expired_code"})])
def test_code_expires_after_ten_minutes(api, age_seconds, expected):
    code = request_code(api)
    api.clock.advance(timedelta(seconds=age_seconds))

    assert read_field_errors(send_code(api, code)) == expected


def test_code_is_single_use(api):
    code = request_code(api)
    read_json(send_code(api, code))

    assert read_field_errors(send_code(api, code)) == {"code": "expired_code"}


def test_earlier_code_is_reported_as_superseded(api):
    with patch("secrets.randbelow", side_effect=[111111, 222222]):
        first_code = request_code(api)
        api.clock.advance(RESEND_DELAY)
        request_code(api)

    assert read_field_errors(send_code(api, first_code)) == {"code": "superseded_code"}


def test_resend_within_30_seconds_is_refused(api):
    request_code(api)
    api.clock.advance(timedelta(seconds=29))

    assert read_error(send_code_request(api)) == (429, "resend_too_soon")


def test_sixth_code_in_an_hour_is_refused(api):
    for _ in range(5):
        request_code(api)
        api.clock.advance(RESEND_DELAY)

    assert read_error(send_code_request(api)) == (429, "sign_in_limit")


def test_ten_wrong_attempts_block_the_right_code_across_resends(api):
    request_code(api)
    for _ in range(10):
        send_code(api, WRONG_CODE)
    api.clock.advance(RESEND_DELAY)

    assert read_error(send_code(api, request_code(api))) == (429, "wrong_code_limit")


def test_wrong_attempts_stop_counting_after_an_hour(api):
    for _ in range(10):
        send_code(api, WRONG_CODE)
    api.clock.advance(timedelta(hours=1))

    assert send_code(api, request_code(api)).status_code == 200


def test_calls_are_limited_for_each_ip_address(tmp_path):
    with start_test_api(tmp_path, sign_in_calls_per_ip_per_hour=1) as api:
        request_code(api)

        assert read_error(send_code_request(api, "other@example.com")) == (429, "sign_in_limit")


def test_unsent_code_does_not_supersede_the_earlier_one(api):
    code = request_code(api)
    api.clock.advance(RESEND_DELAY)

    with patch.object(api.mailer, "send", AsyncMock(side_effect=EmailUnavailableError)):
        assert read_error(send_code_request(api)) == (503, "email_unavailable")

    assert send_code(api, code).status_code == 200
