from datetime import timedelta

import pytest

from tests.support.email_change import NEW_EMAIL, request_email_change, send_codes_request
from tests.support.factories import create_client, read_field_errors, read_json
from tests.support.notifications import create_second_session
from tests.support.sign_in import WRONG_CODE, Challenge, send_code, sign_in


def test_new_address_signs_in_to_account(api, client):
    client.put("/me/email", request_email_change(client))
    api.clock.advance(timedelta(minutes=1))

    assert sign_in(api, NEW_EMAIL)["user"]["id"] == client.id


def test_previous_address_no_longer_signs_in(api, client):
    client.put("/me/email", request_email_change(client))
    api.clock.advance(timedelta(minutes=1))

    assert "signUpToken" in sign_in(api, client.email)


def test_email_to_current_address_names_new_one(api, client):
    request_email_change(client)

    [message] = [message for message in api.mailer.emails if message.recipient == client.email]

    assert NEW_EMAIL in message.text


@pytest.mark.parametrize("field_name", ["currentCode", "newCode"])
def test_each_code_is_required(client, field_name):
    response = client.put("/me/email", request_email_change(client) | {field_name: WRONG_CODE})

    assert read_field_errors(response) == {field_name: "wrong_code"}
    assert read_json(client.get("/me"))["email"] == client.email


def test_wrong_code_does_not_consume_other(client):
    body = request_email_change(client)
    client.put("/me/email", body | {"newCode": WRONG_CODE})

    assert read_json(client.put("/me/email", body))["email"] == NEW_EMAIL


def test_wrong_attempts_are_limited(client):
    body = request_email_change(client)
    for _ in range(10):
        client.put("/me/email", body | {"currentCode": WRONG_CODE})

    assert client.put("/me/email", body).json()["code"] == "wrong_code_limit"


def test_codes_are_bound_to_new_address(client):
    response = client.put("/me/email", request_email_change(client) | {"email": "b@example.com"})

    assert read_field_errors(response) == dict.fromkeys(["currentCode", "newCode"], "expired_code")


def test_code_does_not_sign_in(api, client):
    body = request_email_change(client, create_client(api).email)

    response = send_code(api, Challenge(body["challengeId"], body["email"], body["newCode"]))

    assert read_field_errors(response) == {"code": "expired_code"}


def test_address_in_use_is_not_revealed_without_its_code(api, client):
    body = request_email_change(client, create_client(api).email)

    response = client.put("/me/email", body | {"newCode": WRONG_CODE})

    assert read_field_errors(response) == {"newCode": "wrong_code"}


@pytest.mark.parametrize("is_deleted", [False, True])
def test_address_of_another_account_is_rejected(api, client, is_deleted):
    other_client = create_client(api)
    if is_deleted:
        other_client.delete("/me")

    response = client.put("/me/email", request_email_change(client, other_client.email))

    assert read_field_errors(response) == {"email": "email_taken"}


def test_current_address_is_rejected(client):
    response = send_codes_request(client, f" {client.email.upper()} ")

    assert read_field_errors(response) == {"email": "email_unchanged"}


def test_alias_of_current_mailbox_is_accepted(client):
    alias = client.email.replace("@", "+hair@")

    assert read_json(client.put("/me/email", request_email_change(client, alias)))["email"] == alias


def test_resend_that_is_too_soon_sends_nothing(api, client):
    request_email_change(client)
    api.mailer.emails.clear()

    response = send_codes_request(client, "corrected@example.com")

    assert (response.json()["code"], api.mailer.emails) == ("resend_too_soon", [])


def test_resend_supersedes_both_codes(api, client):
    body = request_email_change(client)
    api.clock.advance(timedelta(minutes=1))
    request_email_change(client, challengeId=body["challengeId"])

    errors = read_field_errors(client.put("/me/email", body))

    assert errors == dict.fromkeys(["currentCode", "newCode"], "superseded_code")


def test_repeated_change_succeeds(client):
    body = request_email_change(client)
    client.put("/me/email", body)

    assert client.put("/me/email", body).status_code == 200


def test_change_ends_only_other_sessions(client):
    other_session = create_second_session(client)

    client.put("/me/email", request_email_change(client))

    assert (client.get("/me").status_code, other_session.get("/me").status_code) == (200, 401)
