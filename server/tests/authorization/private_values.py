"""The scenario's private values, and who may receive each of them."""

import re
from dataclasses import dataclass, field

from tests.support.scenario import (
    ACCEPTED_PRICE_CENTS,
    BOOKED_LOCATION,
    OFFERER_PRICE_CENTS,
    OPEN_LOCATION,
    OWNER_PHONE,
    OWNER_SURNAME,
    REPORTER_SURNAME,
)

APPOINTMENT_OPERATIONS = {
    "get_appointment",
    "list_appointments",
    "cancel_appointment",
    "complete_appointment",
    "accept_reschedule",
}
LOOKUP_OPERATIONS = {"look_up_accounts", "view_account"}


@dataclass
class PrivateValue:
    pattern: str
    # The users who may receive the value from any operation.
    owners: set[str]
    # Maps any other user to the operations that may give them the value.
    grants: dict[str, set[str]] = field(default_factory=dict)

    def is_in(self, text):
        return re.search(self.pattern, text) is not None

    def is_allowed(self, caller, operation_id):
        return caller in self.owners or operation_id in self.grants.get(caller, ())


def build_private_values(scenario):
    owner, reporter = scenario.actors["owner"], scenario.actors["reporter"]
    after_booking = {"accepted": APPOINTMENT_OPERATIONS}
    contact_grants = after_booking | {"moderator": LOOKUP_OPERATIONS}
    name_grants = {
        "accepted": {*APPOINTMENT_OPERATIONS, "create_block", "export_account"},
        "moderator": {
            *LOOKUP_OPERATIONS,
            "list_open_reports",
            "list_hidden_items",
            "list_open_disputes",
        },
    }
    return {
        "client name": PrivateValue(OWNER_SURNAME, {"owner"}, name_grants),
        "client phone": PrivateValue(_build_pattern(OWNER_PHONE), {"owner"}, contact_grants),
        "client email": PrivateValue(_build_pattern(owner.email), {"owner"}, contact_grants),
        "booked location": PrivateValue(
            _build_pattern(*BOOKED_LOCATION.values()), {"owner"}, after_booking
        ),
        "open location": PrivateValue(_build_pattern(*OPEN_LOCATION.values()), {"owner"}),
        "offerer price": PrivateValue(
            _build_price_pattern(OFFERER_PRICE_CENTS), {"owner", "offerer"}
        ),
        "accepted price": PrivateValue(
            _build_price_pattern(ACCEPTED_PRICE_CENTS),
            {"owner", "accepted"},
            {"moderator": {"list_account_history"}},
        ),
        "reporter": PrivateValue(
            _build_pattern(REPORTER_SURNAME, reporter.id, reporter.email), {"reporter"}
        ),
    }


def list_leaks(scenario, text, *, caller, operation_id):
    return [
        (caller, name)
        for name, value in build_private_values(scenario).items()
        if value.is_in(text) and not value.is_allowed(caller, operation_id)
    ]


def _build_pattern(*values):
    return "|".join(re.escape(str(value)) for value in values)


def _build_price_pattern(price_cents):
    """Match the price in cents, as in JSON, or in euros, as in a notification."""
    return rf"\b{price_cents // 100}[.,]?{price_cents % 100}\b"
