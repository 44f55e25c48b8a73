from datetime import timedelta

import pytest

from tests.support.accounts import suspend_account
from tests.support.blocks import create_block
from tests.support.conversations import (
    count_unread,
    create_message,
    get_messages,
    list_messages,
    open_conversation,
    reload_conversation,
    send_message,
)
from tests.support.factories import (
    create_offer,
    create_professional,
    create_request,
    move_clock_to,
    read_error,
    send_acceptance,
)
from tests.support.requests import cancel_request


def get_closed_reason(pair):
    return reload_conversation(pair.professional, pair.conversation)["closedReason"]


def cancel_booking(pair, appointment):
    pair.client.post(f"/appointments/{appointment['id']}/cancel", {"reason": "Never again."})


def test_booking_another_offer_closes_the_conversation(api, pair):
    send_acceptance(pair.client, create_offer(create_professional(api), pair.request))

    assert get_closed_reason(pair) == "other_offer_chosen"


def test_expiry_closes_the_conversation_before_the_job_runs(api, pair):
    api.clock.advance(timedelta(days=2))

    assert get_closed_reason(pair) == "request_expired"


def test_closed_conversation_rejects_a_message(pair):
    cancel_request(pair.client, pair.request)

    assert read_error(send_message(pair.client, pair.conversation)) == (409, "conversation_closed")


@pytest.mark.parametrize(("minutes", "expected"), [(-1, None), (1, "contact_ended")])
def test_booked_pair_can_write_for_30_days_after_the_end(api, pair, minutes, expected):
    move_clock_to(api, pair.book_appointment()["end"], days=30, minutes=minutes)

    assert get_closed_reason(pair) == expected


@pytest.mark.parametrize(("minutes", "expected"), [(-1, None), (1, "appointment_cancelled")])
def test_booked_pair_can_write_for_24_hours_after_cancelling(api, pair, minutes, expected):
    cancel_booking(pair, pair.book_appointment())
    api.clock.advance(timedelta(hours=24, minutes=minutes))

    assert get_closed_reason(pair) == expected


def test_suspension_closes_the_conversation(pair):
    suspend_account(pair.professional)

    assert reload_conversation(pair.client, pair.conversation)["closedReason"] == "unavailable"


@pytest.mark.parametrize("role", ["client", "professional"])
def test_block_hides_an_unbooked_conversation_from_both(pair, role):
    create_block(pair.client, "conversation", pair.conversation["id"])

    assert get_messages(getattr(pair, role), pair.conversation).status_code == 404


def test_hidden_conversation_leaves_the_unread_count(pair):
    create_message(pair.professional, pair.conversation)

    create_block(pair.client, "conversation", pair.conversation["id"])

    assert count_unread(pair.client) == 0


@pytest.mark.parametrize("role", ["client", "professional"])
def test_block_ends_messages_of_a_booked_pair(pair, role):
    pair.book_appointment()
    create_block(pair.professional, "conversation", pair.conversation["id"])

    response = send_message(getattr(pair, role), pair.conversation)

    assert read_error(response) == (409, "conversation_closed")


def test_block_from_an_anonymous_request_ends_messages_of_a_booked_pair(pair):
    pair.book_appointment()

    create_block(pair.professional, "request", create_request(pair.client)["id"])

    assert read_error(send_message(pair.client, pair.conversation)) == (409, "conversation_closed")


def test_cancellation_arrives_across_a_block_without_its_text(pair):
    appointment = pair.book_appointment()
    create_block(pair.professional, "conversation", pair.conversation["id"])

    cancel_booking(pair, appointment)

    line = list_messages(pair.professional, pair.conversation)[-1]
    assert line["line"]["kind"] == "cancelled"
    paths = ("/conversations", f"/appointments/{appointment['id']}", "/notifications")
    assert not any("Never again." in pair.professional.get(path).text for path in paths)


def test_proposed_time_arrives_across_a_block_without_its_text(pair):
    path = f"/appointments/{pair.book_appointment()['id']}"
    create_block(pair.professional, "conversation", pair.conversation["id"])

    body = {"start": "2027-01-14T10:00+02:00", "message": "Answer me."}
    pair.client.post(f"{path}/reschedule-proposals", body)

    line = list_messages(pair.professional, pair.conversation)[-1]
    assert line["line"]["kind"] == "reschedule_proposed"
    assert "Answer me." not in pair.professional.get(path).text


def test_declining_a_direct_request_closes_the_conversation(pair):
    request = create_request(pair.client, invitedProfessionalId=pair.professional.id)
    conversation = open_conversation(pair.professional, request["id"])

    pair.professional.post(f"/requests/{request['id']}/decline").raise_for_status()

    assert reload_conversation(pair.client, conversation)["closedReason"] == "unavailable"
