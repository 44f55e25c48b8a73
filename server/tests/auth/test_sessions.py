from dataclasses import replace
from datetime import timedelta

import pytest

from tests.support.factories import (
    create_client,
    create_moderator,
    create_professional,
    read_error,
    read_field_errors,
    read_json,
)
from tests.support.sign_in import EMAIL, send_sign_up, sign_in


def test_known_address_signs_in_to_its_account(api):
    client = create_client(api)

    assert sign_in(api, client.email)["user"]["id"] == client.id


def test_new_address_signs_up_with_role_and_country(api):
    sign_up_token = sign_in(api)["signUpToken"]

    user = read_json(send_sign_up(api, sign_up_token, role="professional"))["user"]

    assert (user["email"], user["role"], user["country"]) == (EMAIL, "professional", "GR")


def test_sign_up_cannot_create_a_moderator(api):
    response = send_sign_up(api, sign_in(api)["signUpToken"], role="moderator")

    assert read_field_errors(response) == {"role": "invalid"}


def test_sign_up_token_is_single_use(api):
    sign_up_token = sign_in(api)["signUpToken"]
    read_json(send_sign_up(api, sign_up_token))

    assert read_error(send_sign_up(api, sign_up_token)) == (409, "account_exists")


def test_retried_sign_up_returns_the_first_result(api):
    sign_up_token = sign_in(api)["signUpToken"]
    expected = read_json(send_sign_up(api, sign_up_token, key="key"))

    response = send_sign_up(api, sign_up_token, key="key", displayName="Edited Name")

    assert read_json(response) == expected


def test_retried_sign_up_does_not_restore_a_revoked_session(api):
    sign_up_token = sign_in(api)["signUpToken"]
    token = read_json(send_sign_up(api, sign_up_token, key="key"))["token"]
    replace(create_client(api), token=token).delete("/auth/sessions/current")

    assert read_error(send_sign_up(api, sign_up_token, key="key")) == (409, "account_exists")


def test_phone_number_with_a_variation_selector_is_accepted(api):
    response = send_sign_up(api, sign_in(api)["signUpToken"], phone="691\ufe0d 234 5678")

    assert read_json(response)["user"]["phone"] == "+306912345678"


@pytest.mark.parametrize(
    ("path", "expected_fields"),
    [("/me", {"token": "account_deleted"}), ("/auth/sessions/current", {})],
)
def test_revoked_token_reports_whether_its_account_was_deleted(api, path, expected_fields):
    client = create_client(api)
    client.delete(path)

    response = client.delete("/me")

    assert (response.status_code, response.json()["fields"]) == (401, expected_fields)


def test_sign_up_token_is_valid_after_a_field_error(api):
    sign_up_token = sign_in(api)["signUpToken"]
    assert read_field_errors(send_sign_up(api, sign_up_token, phone="12")) == {
        "phone": "invalid_phone"
    }

    assert send_sign_up(api, sign_up_token).status_code == 201


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 201), (30, 409)])
def test_sign_up_token_expires_after_30_minutes(api, age_minutes, expected_status):
    sign_up_token = sign_in(api)["signUpToken"]
    api.clock.advance(timedelta(minutes=age_minutes))

    assert send_sign_up(api, sign_up_token).status_code == expected_status


def test_sign_up_token_is_not_a_session_token(api):
    actor = replace(create_client(api), token=sign_in(api)["signUpToken"])

    assert read_error(actor.get("/me")) == (401, "unauthenticated")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_call_without_a_valid_token_is_unauthenticated(api, headers):
    assert read_error(api.client.get("/v1/me", headers=headers)) == (401, "unauthenticated")


@pytest.mark.parametrize(("age_days", "expected_status"), [(89, 200), (90, 401)])
def test_session_expires_after_90_days(api, age_days, expected_status):
    client = create_client(api)
    api.clock.advance(timedelta(days=age_days))

    assert client.get("/me").status_code == expected_status


def test_sign_out_revokes_only_the_calling_device(api):
    first_device = create_client(api)
    second_device = replace(first_device, token=sign_in(api, first_device.email)["token"])

    first_device.delete("/auth/sessions/current")

    assert first_device.get("/me").status_code == 401
    assert second_device.get("/me").status_code == 200


@pytest.mark.parametrize(
    ("create_caller", "path"),
    [
        (create_client, "/requests/nearby"),
        (create_client, "/offers"),
        (create_client, "/me/profile"),
        (create_professional, "/requests"),
        (create_professional, "/requests/any/offers"),
        (create_moderator, "/appointments"),
    ],
)
def test_route_of_another_role_is_forbidden(api, create_caller, path):
    assert read_error(create_caller(api).get(path)) == (403, "forbidden")
