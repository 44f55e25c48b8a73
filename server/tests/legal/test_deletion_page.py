import re
from dataclasses import replace

import pytest

from tests.support.api import start_test_api
from tests.support.factories import create_client, create_moderator
from tests.support.moderation import apply_decision
from tests.support.sign_in import Challenge


def send_email_form(api, email, language="en", challenge_id=""):
    data = {"email": email, "challenge_id": challenge_id}
    return api.client.post(f"/account/delete?language={language}", data=data)


def send_code_form(api, challenge):
    data = {"challenge_id": challenge.id, "email": challenge.email, "code": challenge.code}
    return api.client.post("/account/delete/confirm", data=data)


def read_challenge_id(response):
    return re.search(r'name="challenge_id" type="hidden" value="(\w+)"', response.text).group(1)


def request_code(api, email):
    challenge_id = read_challenge_id(send_email_form(api, email))
    code = re.search(r"\d{6}", api.mailer.emails[-1].subject).group()
    return Challenge(challenge_id, email, code)


def test_form_asks_for_email(api):
    assert 'type="email"' in api.client.get("/account/delete").text


def test_correct_code_deletes_account(api):
    client = create_client(api)

    send_code_form(api, request_code(api, client.email))

    assert client.get("/me").status_code == 401


def test_pasted_email_and_code_are_normalized(api):
    pasted_email = f" {create_client(api).email.upper()} "
    challenge = request_code(api, pasted_email)
    pasted_code = f"{challenge.code[:3]} {challenge.code[3:]}\u200b\n"

    response = send_code_form(api, replace(challenge, code=pasted_code))

    assert "Your account is deleted" in response.text


def test_suspended_account_can_be_deleted(api):
    client, moderator = create_client(api), create_moderator(api)
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    response = send_code_form(api, request_code(api, client.email))

    assert "Your account is deleted" in response.text
    assert moderator.list_items("/moderation/suspended-accounts") == []


@pytest.mark.parametrize("code", ["", "wrong"])
def test_wrong_code_gets_an_error_message(api, code):
    challenge = request_code(api, create_client(api).email)

    response = send_code_form(api, replace(challenge, code=code))

    assert "That code is not right." in response.text


@pytest.mark.parametrize("code", ["", "wrong"])
def test_wrong_code_keeps_account(api, code):
    client = create_client(api)
    challenge = request_code(api, client.email)

    send_code_form(api, replace(challenge, code=code))

    assert client.get("/me").status_code == 200


def test_code_for_other_address_keeps_account(api):
    client = create_client(api)

    send_code_form(api, replace(request_code(api, "other@example.com"), email=client.email))

    assert client.get("/me").status_code == 200


def test_code_step_does_not_reveal_whether_account_exists(api):
    emails = [create_client(api).email, "unknown@example.com"]

    responses = {email: send_email_form(api, email) for email in emails}

    known_page, unknown_page = (
        response.text.replace(email, "").replace(read_challenge_id(response), "")
        for email, response in responses.items()
    )
    assert known_page == unknown_page


def test_verified_address_without_account_gets_an_error(api):
    email = "unknown@example.com"

    assert "No account uses this address" in send_code_form(api, request_code(api, email)).text


def test_invalid_email_is_escaped_in_the_form(api):
    response = send_email_form(api, '"><b>')

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text


def test_invalid_email_gets_an_error_message(api):
    assert "Enter an email address" in send_email_form(api, "eleni@").text


def test_code_email_is_in_page_language(api):
    send_email_form(api, "client@example.com", language="nl")

    assert "is je code" in api.mailer.emails[-1].subject


def test_early_resend_keeps_the_challenge(api):
    challenge = request_code(api, "client@example.com")

    response = send_email_form(api, challenge.email, challenge_id=challenge.id)

    assert (response.status_code, read_challenge_id(response)) == (429, challenge.id)


def test_resubmitted_form_reports_the_deletion(api):
    challenge = request_code(api, create_client(api).email)
    send_code_form(api, challenge)

    assert "Your account is deleted" in send_code_form(api, challenge).text


def test_both_forms_count_towards_ip_limit(tmp_path):
    with start_test_api(tmp_path, sign_in_calls_per_ip_per_hour=1) as api:
        email = create_client(api).email

        response = send_code_form(api, request_code(api, email))

    assert "Too many attempts." in response.text
