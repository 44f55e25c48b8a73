from datetime import timedelta

import pytest

from tests.support.conversations import (
    count_unread,
    create_message,
    list_messages,
    mark_read,
    reload_conversation,
    send_message,
)
from tests.support.factories import (
    build_offer_body,
    create_offer,
    create_upload,
    move_clock_to,
    read_error,
    read_field_errors,
    read_json,
    send_acceptance,
)
from tests.support.notifications import create_second_session
from tests.support.offers import send_offer_edit, send_withdrawal


def send_messages(actor, conversation, count):
    return [create_message(actor, conversation, text=str(index)) for index in range(count)]


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"text": "α" * 1000}, {}),
        ({"text": "α" * 1001}, {"text": "too_long"}),
        ({"text": " \u200b\n"}, {"text": "required"}),
        ({"photoId": "unknown"}, {"photoId": "upload_missing"}),
        ({"photoId": ""}, {"photoId": "upload_missing"}),
        ({"quickReply": "ask_photo"}, {}),
        ({"quickReply": "ask_photo", "text": "Hi"}, {"quickReply": "invalid"}),
    ],
)
def test_content_limits(pair, body, expected):
    assert read_field_errors(send_message(pair.client, pair.conversation, **body)) == expected


def test_photo_of_another_user_is_rejected(pair):
    photo_id = create_upload(pair.client, "message")["id"]

    response = send_message(pair.professional, pair.conversation, photoId=photo_id)

    assert read_field_errors(response) == {"photoId": "upload_missing"}


def test_repeated_idempotency_key_stores_one_message(pair):
    for _ in range(2):
        create_message(pair.client, pair.conversation, headers={"Idempotency-Key": "key"})

    [message] = list_messages(pair.client, pair.conversation)
    assert message["idempotencyKey"] == "key"


def test_recipient_gets_no_idempotency_key(pair):
    create_message(pair.client, pair.conversation, headers={"Idempotency-Key": "key"})

    assert list_messages(pair.professional, pair.conversation)[0]["idempotencyKey"] is None


def test_fourth_unanswered_message_is_rejected(pair):
    send_messages(pair.professional, pair.conversation, 3)

    response = send_message(pair.professional, pair.conversation)

    assert read_error(response) == (409, "unanswered_message_limit")


@pytest.mark.parametrize(
    "send_response",
    [
        lambda pair: create_message(pair.client, pair.conversation),
        lambda pair: pair.book_appointment(),
    ],
    ids=["answer", "booking"],
)
def test_client_response_lifts_the_limit(pair, send_response):
    send_messages(pair.professional, pair.conversation, 3)
    send_response(pair)

    assert send_message(pair.professional, pair.conversation).status_code == 201


def test_message_over_the_daily_limit_is_rejected(api, pair, monkeypatch):
    monkeypatch.setattr(api.context.settings, "messages_per_day", 1)
    create_message(pair.client, pair.conversation)

    assert read_error(send_message(pair.client, pair.conversation)) == (429, "daily_message_limit")


@pytest.mark.parametrize(
    ("bounds", "expected"), [({"after": 2}, [3, 4]), ({"before": 3}, [1, 2]), ({"limit": 1}, [4])]
)
def test_list_is_bounded_by_sequence(pair, bounds, expected):
    send_messages(pair.client, pair.conversation, 4)

    messages = list_messages(pair.client, pair.conversation, **bounds)

    assert [message["sequence"] for message in messages] == expected


def test_order_is_independent_of_a_backward_clock_step(api, pair):
    create_message(pair.client, pair.conversation, text="first")
    api.clock.advance(-timedelta(minutes=5))
    create_message(pair.client, pair.conversation, text="second")

    texts = [message["text"] for message in list_messages(pair.client, pair.conversation)]

    assert texts == ["first", "second"]


def test_offer_booking_and_cancellation_appear_as_lines(pair):
    offer = create_offer(pair.professional, pair.request, priceCents=4800)
    body = build_offer_body(priceCents=6200)
    offer = read_json(pair.professional.put(f"/offers/{offer['id']}", body))
    appointment = read_json(send_acceptance(pair.client, offer))
    pair.client.post(f"/appointments/{appointment['id']}/cancel", {"reason": "Sorry."})

    lines = [message["line"] for message in list_messages(pair.professional, pair.conversation)]

    assert [(line["kind"], line["previousPriceCents"]) for line in lines] == [
        ("offer_sent", None),
        ("offer_changed", 4800),
        ("booked", None),
        ("cancelled", None),
    ]


def test_offer_after_a_withdrawal_has_no_previous_price(pair):
    offer = create_offer(pair.professional, pair.request, priceCents=4800)
    send_offer_edit(pair.professional, offer, priceCents=6200)
    send_withdrawal(pair.professional, offer)
    create_offer(pair.professional, pair.request)

    offer = reload_conversation(pair.client, pair.conversation)["offer"]

    assert offer["previousPriceCents"] is None


def test_lines_do_not_count_as_unread(pair):
    create_message(pair.professional, pair.conversation)
    create_offer(pair.professional, pair.request)

    assert count_unread(pair.client) == 1


def test_reading_on_one_device_clears_the_count_on_another(pair):
    send_messages(pair.professional, pair.conversation, 2)

    mark_read(create_second_session(pair.client), pair.conversation)

    assert count_unread(pair.client) == 0


def test_message_after_the_read_sequence_stays_unread(pair):
    first, _ = send_messages(pair.professional, pair.conversation, 2)

    mark_read(pair.client, pair.conversation, {"sequence": first["sequence"]})

    assert count_unread(pair.client) == 1


def test_late_read_call_does_not_decrease_the_seen_sequence(pair):
    send_messages(pair.professional, pair.conversation, 3)

    for sequence in (2, 1):
        mark_read(pair.client, pair.conversation, {"sequence": sequence})

    assert reload_conversation(pair.professional, pair.conversation)["seenSequence"] == 2


def test_professional_is_first_offered_the_photo_question(pair):
    assert pair.conversation["quickReplies"] == ["ask_photo"]


@pytest.mark.parametrize(("hours", "is_offered"), [(-11, False), (-9, True), (1.1, False)])
def test_travel_replies_are_offered_on_the_day_until_the_end(api, pair, hours, is_offered):
    move_clock_to(api, pair.book_appointment()["start"], hours=hours)

    replies = reload_conversation(pair.client, pair.conversation)["quickReplies"]

    assert ("on_my_way" in replies) is is_offered
