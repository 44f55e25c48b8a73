"""Reads matrix.txt, and builds a valid HTTP call for each of its rows."""

import json
import re
from dataclasses import dataclass
from pathlib import Path

from tests.support.factories import ATHENS, build_jpeg, build_offer_body, build_request_body
from tests.support.moderation import DECISION
from tests.support.scenario import UPCOMING_DAY
from tests.support.schedules import build_busy_period_body
from tests.support.sign_in import EMAIL

# The drift check keeps this file equal to what the application generates.
OPENAPI_DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text("utf-8"))
ROUTES = {
    operation["operationId"]: (method.upper(), path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}
TARGET_TYPES = {
    "open_request": "request",
    "pending_offer": "offer",
    "portfolio_item": "portfolio",
    "review": "review",
    "accepted": "professional",
    "appointment": "appointment",
}
BUSY_PERIOD = build_busy_period_body(day=UPCOMING_DAY)
QUERIES = {
    "get_schedule": {"date": UPCOMING_DAY},
    "get_overlaps": BUSY_PERIOD,
    "search_places": {"query": "Athens", "country": "GR"},
    "get_pin_location": ATHENS,
    "estimate_area_demand": {**ATHENS, "radiusKm": 5},
    "estimate_request": {**ATHENS, "serviceType": "cut"},
}


@dataclass
class Row:
    operation_id: str
    target: str
    statuses: dict[str, int]

    def __str__(self):
        return f"{self.operation_id}-{self.target}".removesuffix("--")

    @property
    def allowed_user(self):
        """The first signed-in caller with a 2xx status, or `owner` when there is none."""
        allowed = [name for name, status in self.statuses.items() if status < 400]
        return next((name for name in allowed if name != "anonymous"), "owner")


def read_rows():
    lines = Path(__file__).with_name("matrix.txt").read_text().splitlines()
    header, *rows = [line.split() for line in lines if line and not line.startswith("#")]
    return [
        Row(operation_id, target, dict(zip(header[2:], map(int, statuses), strict=True)))
        for operation_id, target, *statuses in rows
    ]


ROWS = read_rows()


def send_call(scenario, row, caller, *, idempotency_key=None):
    method, path = ROUTES[row.operation_id]
    url = path.format(**build_path_parameters(scenario, row))
    if row.operation_id == "create_upload":
        content = {"files": {"file": ("file", build_jpeg())}, "data": {"purpose": "request"}}
    else:
        content = {"json": build_body(scenario, row), "params": QUERIES.get(row.operation_id)}
    headers = build_headers(scenario, row, caller)
    if idempotency_key:
        headers["Idempotency-Key"] = idempotency_key
    return scenario.api.client.request(method, url, headers=headers, **content)


def build_path_parameters(scenario, row):
    _method, path = ROUTES[row.operation_id]
    target_id = scenario.ids.get(row.target)
    names = re.findall(r"{(\w+)}", path)
    return {name: 1 if name == "page_number" else target_id for name in names}


def build_headers(scenario, row, caller):
    if caller == "anonymous":
        return {}
    if caller == "revoked":
        return {"Authorization": f"Bearer {scenario.revoked_tokens[row.allowed_user]}"}
    return {"Authorization": f"Bearer {scenario.actors[caller].token}"}


def build_body(scenario, row):
    """Return a valid JSON body for the row, or None when its operation takes none."""
    target_id = scenario.ids.get(row.target)
    target = {"targetType": TARGET_TYPES.get(row.target), "targetId": target_id}
    offer = build_offer_body(proposedStart=f"{UPCOMING_DAY}T12:00+02:00")
    bodies = {
        "send_code": {"email": "visitor@example.com", "language": "en"},
        "sign_in": {"challengeId": scenario.ids["challenge"], "email": EMAIL, "code": target_id},
        "sign_up": {
            "signUpToken": target_id,
            "role": "client",
            "country": "GR",
            "language": "en",
            "displayName": "Katerina Dimou",
            "phone": "691 234 5678",
        },
        "send_email_change_codes": {"email": "another@example.com"},
        "change_email": scenario.email_change,
        "report_app_error": {"type": "TypeError", "frames": [], "platform": "ios"},
        "update_account": {"language": "nl"},
        "register_push_token": {"token": "device-token", "platform": "android"},
        "register_time_zone": {"timeZone": "Europe/Athens"},
        "create_block": target,
        "mark_notifications_read": {"notificationId": target_id},
        "create_request": build_request_body(date=UPCOMING_DAY, photoIds=[target_id]),
        "update_request": {"notes": ["It was bleached in May."]},
        "set_rebooking_reminder": {"weekCount": 6},
        "create_offer": offer,
        "update_offer": offer,
        "mark_offers_seen": {"offers": [{"id": scenario.ids["pending_offer"], "version": 1}]},
        "create_busy_period": BUSY_PERIOD,
        "update_busy_period": BUSY_PERIOD,
        "save_working_hours": {"periods": []},
        "accept_offer": {"version": 1},
        "cancel_appointment": {"reasonCode": "illness"},
        "propose_reschedule": {"start": f"{UPCOMING_DAY}T17:00+02:00"},
        "create_dispute": {"text": "I was at home."},
        "decide_dispute": {"outcome": "no_fault"},
        "save_deciding_factor": {"factor": "time"},
        "create_review": {"stars": 4},
        "create_reply": {"text": "Thank you."},
        "open_conversation": {"requestId": target_id, "professionalId": scenario.ids["offerer"]},
        "send_message": {"text": "Is it dyed?"},
        "update_profile": {"bio": "Barber since 2015."},
        "add_portfolio_image": {"uploadId": target_id},
        "update_portfolio_caption": {"caption": "Balayage"},
        "save_document": {"uploadId": scenario.ids["unused_document"]},
        "create_report": {**target, "reason": "Spam."},
        "reject_verification": DECISION,
        "hide_verification": DECISION,
        "hide_reported_item": DECISION,
        "suspend_account": DECISION,
        "withdraw_verification": DECISION,
        "look_up_accounts": {"query": scenario.actors["owner"].email},
    }
    return bodies.get(row.operation_id)
