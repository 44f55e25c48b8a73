"""A conversation without an offer, after the client has moved the request's pin."""

import pytest

from tests.support.blocks import create_block
from tests.support.conversations import reload_conversation
from tests.support.factories import AMSTERDAM, create_offer, read_json
from tests.support.requests import cancel_request, send_edit

THESSALONIKI = {"lat": 40.6401, "lng": 22.9444}


def move_pin(pair, pin):
    read_json(send_edit(pair.client, pair.request, **pin))


def get_request_status_code(pair):
    return pair.professional.get(f"/requests/{pair.request['id']}").status_code


def test_professional_outside_the_new_area_can_still_offer(pair):
    move_pin(pair, THESSALONIKI)

    assert create_offer(pair.professional, pair.request)["status"] == "pending"


def test_request_in_the_other_country_is_hidden(pair):
    move_pin(pair, AMSTERDAM)

    assert get_request_status_code(pair) == 404


@pytest.mark.parametrize("role", ["client", "professional"])
def test_request_in_the_other_country_closes_the_conversation(pair, role):
    move_pin(pair, AMSTERDAM)

    conversation = reload_conversation(getattr(pair, role), pair.conversation)

    assert conversation["closedReason"] == "unavailable"


def test_block_hides_the_request(pair):
    move_pin(pair, THESSALONIKI)

    create_block(pair.client, "conversation", pair.conversation["id"])

    assert get_request_status_code(pair) == 404


def test_cancelling_hides_the_request(pair):
    move_pin(pair, THESSALONIKI)

    cancel_request(pair.client, pair.request)

    assert get_request_status_code(pair) == 404
