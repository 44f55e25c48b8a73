import re

from tests.support.factories import read_json

NEW_EMAIL = "new.address@example.com"


def send_codes_request(actor, email=NEW_EMAIL, **body):
    return actor.post("/me/email/codes", {"email": email, **body})


def request_email_change(actor, email=NEW_EMAIL, **body):
    """Request both codes, and return the body that confirms the change."""
    challenge_id = read_json(send_codes_request(actor, email, **body))["challengeId"]
    new_code, current_code = (
        re.search(r"\d{6}", message.subject).group() for message in actor.api.mailer.emails[-2:]
    )
    return {
        "challengeId": challenge_id,
        "email": email,
        "currentCode": current_code,
        "newCode": new_code,
    }
