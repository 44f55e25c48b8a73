from collections import defaultdict
from contextlib import ExitStack
from typing import get_args

import pytest

from koupe.db.events import EventName
from tests.authorization.matrix import ROWS, send_call
from tests.authorization.private_values import list_leaks
from tests.support.live_server import connect_socket, flush_events, start_live_api
from tests.support.notifications import create_second_session
from tests.support.scenario import SCENARIO_SETTINGS, create_scenario

USERS = ["owner", "other", "offerer", "accepted", "distant", "unverified", "moderator"]

# The recipients of each event that a row of matrix.txt emits when its first allowed user calls it.
RECIPIENTS = {
    "create_request-unused_photo": {
        "request:new": {"offerer", "accepted"},
        "request:changed": {"owner"},
        "push": {"offerer", "accepted"},
    },
    "cancel_request-open_request": {
        "request:changed": {"owner", "offerer", "accepted"},
        "offer:changed": {"owner", "offerer"},
        "notification:new": {"offerer"},
        "push": {"offerer"},
    },
    "create_offer-open_request": {
        "offer:new": {"owner", "accepted"},
        "notification:new": {"owner"},
        "push": {"owner"},
    },
    "update_offer-pending_offer": {
        "message:new": {"owner", "offerer"},
        "offer:changed": {"owner", "offerer"},
        "notification:new": {"owner"},
        "push": {"owner"},
    },
    "accept_offer-pending_offer": {
        "message:new": {"owner", "offerer"},
        "request:changed": {"owner", "offerer", "accepted"},
        "offer:changed": {"owner", "offerer"},
        "appointment:new": {"owner", "offerer"},
        "notification:new": {"owner", "offerer"},
        "push": {"offerer"},
    },
    "send_message-conversation": {"message:new": {"owner", "offerer"}},
    "mark_conversation_read-conversation": {"conversation:changed": {"owner", "offerer"}},
    "cancel_appointment-appointment": {
        "appointment:cancelled": {"owner", "accepted"},
        "notification:new": {"owner", "accepted"},
        "push": {"accepted"},
    },
    "complete_appointment-ended_appointment": {"appointment:changed": {"owner", "accepted"}},
    "create_review-ended_appointment": {
        "appointment:changed": {"owner", "accepted"},
        "profile:changed": {"accepted"},
        "notification:new": {"accepted"},
        "push": {"accepted"},
    },
    "save_working_hours": {"schedule:changed": {"offerer"}},
    "submit_verification": {
        "profile:changed": {"unverified"},
        "moderation:changed": {"moderator"},
        "notification:new": {"moderator"},
        "push": {"moderator"},
    },
    "create_report-open_request": {
        "moderation:changed": {"moderator"},
        "notification:new": {"moderator"},
        "push": {"moderator"},
    },
    "hide_reported_item-report": {
        "request:changed": {"owner", "offerer", "accepted"},
        "moderation:changed": {"moderator"},
        "notification:new": {"owner"},
        "push": {"owner"},
    },
}


@pytest.fixture(scope="module")
def scenario(tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("api")
    with (
        start_live_api(data_directory, is_scheduler_paused=True, **SCENARIO_SETTINGS) as api,
        create_scenario(api) as scenario,
    ):
        yield scenario


@pytest.fixture(scope="module")
def sockets(scenario):
    """`revoked` is a socket of the owner whose session was signed out after it connected."""
    session = create_second_session(scenario.actors["owner"])
    tokens = {name: scenario.actors[name].token for name in USERS}
    tokens |= {"anonymous": None, "revoked": session.token}
    with ExitStack() as stack:
        sockets = {
            name: stack.enter_context(connect_socket(scenario.api, token))
            for name, token in tokens.items()
        }
        session.delete("/auth/sessions/current")
        yield sockets


@pytest.fixture(scope="module", params=RECIPIENTS)
def row(request):
    return next(row for row in ROWS if str(row) == request.param)


@pytest.fixture(scope="module")
def deliveries(scenario, sockets, row):
    """The (recipient, event name, payload) of each event that the row's call emitted."""
    scenario.snapshot.restore()
    for socket in sockets.values():
        socket.events.clear()
    send_call(scenario, row, row.allowed_user).raise_for_status()
    scenario.api.run_jobs()
    for name in USERS:
        flush_events(scenario.api, scenario.actors[name], sockets[name])
    return [(name, *event) for name, socket in sockets.items() for event in socket.events]


def test_every_event_has_expected_recipients():
    event_names = {name for recipients in RECIPIENTS.values() for name in recipients}

    assert event_names == {*get_args(EventName), "push"}


def test_each_event_is_delivered_only_to_its_recipients(row, deliveries):
    recipients = defaultdict(set)
    for recipient, event_name, _payload in deliveries:
        recipients[event_name].add(recipient)

    assert recipients == RECIPIENTS[str(row)]


def test_events_contain_only_ids(deliveries):
    keys = {key for _recipient, name, payload in deliveries if name != "push" for key in payload}

    assert keys <= {
        "requestId",
        "offerId",
        "appointmentId",
        "professionalId",
        "conversationId",
        "messageId",
    }


def test_payloads_contain_no_private_value_of_another_user(scenario, deliveries):
    leaks = [
        leak
        for recipient, name, payload in deliveries
        for leak in list_leaks(scenario, str(payload), caller=recipient, operation_id=name)
    ]

    assert leaks == []
