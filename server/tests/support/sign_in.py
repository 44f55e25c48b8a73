"""The steps of the email code flow, over HTTP."""

import re

from tests.support.factories import read_json

EMAIL = "client@example.com"


def send_code_request(api, email=EMAIL, language="en"):
    return api.client.post("/v1/auth/codes", json={"email": email, "language": language})


def request_code(api, email=EMAIL):
    read_json(send_code_request(api, email))
    return re.search(r"\d{6}", api.mailer.emails[-1].subject).group()


def send_code(api, code, email=EMAIL):
    return api.client.post("/v1/auth/sessions", json={"email": email, "code": code})


def sign_in(api, email=EMAIL):
    return read_json(send_code(api, request_code(api, email), email))


def send_sign_up(api, sign_up_token, **overrides):
    body = {
        "signUpToken": sign_up_token,
        "role": "client",
        "country": "GR",
        "language": "en",
        "displayName": "Eleni Papadaki",
        "phone": "691 234 5678",
        **overrides,
    }
    return api.client.post("/v1/users", json=body)
