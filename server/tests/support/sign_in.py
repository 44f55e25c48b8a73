"""The steps of the email code flow, over HTTP."""

import re
from dataclasses import dataclass
from datetime import timedelta

from tests.support.factories import read_json

EMAIL = "client@example.com"
WRONG_CODE = "0000000"
RESEND_DELAY = timedelta(seconds=30)


@dataclass(frozen=True)
class Challenge:
    id: str
    email: str
    code: str

    def build_body(self):
        return {"challengeId": self.id, "email": self.email, "code": self.code}


def send_code_request(api, email=EMAIL, language="en", *, challenge_id=None, key=""):
    body = {"email": email, "language": language, "challengeId": challenge_id}
    return api.client.post("/v1/auth/codes", json=body, headers={"Idempotency-Key": key})


def request_code(api, email=EMAIL, **options):
    challenge_id = read_json(send_code_request(api, email, **options))["challengeId"]
    code = re.search(r"\d{6}", api.mailer.emails[-1].subject).group()
    return Challenge(challenge_id, email, code)


def send_code(api, challenge, *, key=""):
    headers = {"Idempotency-Key": key}
    return api.client.post("/v1/auth/sessions", json=challenge.build_body(), headers=headers)


def sign_in(api, email=EMAIL):
    return read_json(send_code(api, request_code(api, email)))


def send_sign_up(api, sign_up_token, *, key="", **overrides):
    body = {
        "signUpToken": sign_up_token,
        "role": "client",
        "country": "GR",
        "language": "en",
        "displayName": "Eleni Papadaki",
        "phone": "691 234 5678",
        **overrides,
    }
    return api.client.post("/v1/users", json=body, headers={"Idempotency-Key": key})
