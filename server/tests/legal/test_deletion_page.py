import re

import pytest

from tests.support.api import start_test_api
from tests.support.factories import create_client, create_moderator
from tests.support.moderation import apply_decision


def send_email_form(api, email, language="en"):
    return api.client.post(f"/account/delete?language={language}", data={"email": email})


def send_code_form(api, email, code):
    return api.client.post("/account/delete/confirm", data={"email": email, "code": code})


def request_code(api, email):
    send_email_form(api, email)
    return re.search(r"\d{6}", api.mailer.emails[-1].subject).group()


def test_form_asks_for_email(api):
    assert 'type="email"' in api.client.get("/account/delete").text


def test_right_code_deletes_account(api):
    client = create_client(api)

    response = send_code_form(api, client.email, request_code(api, client.email))

    assert "Your account is deleted" in response.text
    assert client.get("/me").status_code == 401


def test_pasted_email_and_code_are_normalized(api):
    pasted_email = f" {create_client(api).email.upper()} "
    code = request_code(api, pasted_email)

    response = send_code_form(api, pasted_email, f"{code[:3]} {code[3:]}\u200b\n")

    assert "Your account is deleted" in response.text


def test_suspended_account_can_be_deleted(api):
    client, moderator = create_client(api), create_moderator(api)
    apply_decision(moderator, f"accounts/{client.id}/suspend")

    response = send_code_form(api, client.email, request_code(api, client.email))

    assert "Your account is deleted" in response.text
    assert moderator.list_items("/moderation/suspended-accounts") == []


@pytest.mark.parametrize("code", ["", "wrong"])
def test_wrong_code_keeps_account(api, code):
    client = create_client(api)
    request_code(api, client.email)

    response = send_code_form(api, client.email, code)

    assert "That code is not right." in response.text
    assert client.get("/me").status_code == 200


def test_code_for_other_address_keeps_account(api):
    client = create_client(api)

    send_code_form(api, client.email, request_code(api, "other@example.com"))

    assert client.get("/me").status_code == 200


def test_code_step_does_not_reveal_whether_account_exists(api):
    emails = [create_client(api).email, "unknown@example.com"]

    known_page, unknown_page = (
        send_email_form(api, email).text.replace(email, "") for email in emails
    )

    assert known_page == unknown_page


def test_verified_address_without_account_is_told_so(api):
    email = "unknown@example.com"

    assert (
        "No account uses this address" in send_code_form(api, email, request_code(api, email)).text
    )


def test_invalid_email_is_shown_again_as_text(api):
    response = send_email_form(api, '"><b>')

    assert 'value="&#34;&gt;&lt;b&gt;"' in response.text
    assert "Enter an email address" in response.text


def test_code_email_is_in_page_language(api):
    send_email_form(api, "client@example.com", language="nl")

    assert "is je code" in api.mailer.emails[-1].subject


def test_early_resend_keeps_code_form(api):
    send_email_form(api, "client@example.com")

    response = send_email_form(api, "client@example.com")

    assert (response.status_code, 'name="code"' in response.text) == (429, True)


def test_both_forms_count_towards_ip_limit(tmp_path):
    with start_test_api(tmp_path, sign_in_calls_per_ip_per_hour=1) as api:
        email = create_client(api).email

        response = send_code_form(api, email, request_code(api, email))

    assert "Too many attempts." in response.text
