from datetime import timedelta

import pytest

from koupe.conversations.models import Message
from tests.support.accounts import download_export
from tests.support.blocks import create_block
from tests.support.conversations import (
    create_message,
    get_messages,
    open_conversation,
    reload_conversation,
    send_opening,
)
from tests.support.database import count_rows
from tests.support.factories import (
    create_professional,
    create_request,
    create_upload,
    list_stored_upload_ids,
    move_clock_to,
)
from tests.support.notifications import run_jobs_after
from tests.support.requests import cancel_request


def send_photo(actor, conversation):
    photo_id = create_upload(actor, "message")["id"]
    return create_message(actor, conversation, text="In daylight.", photoId=photo_id)["photo"]


def test_nothing_identifies_the_client_before_booking(pair):
    client, professional = pair.client, pair.professional
    send_photo(client, pair.conversation)

    received = [
        professional.get("/conversations").content,
        get_messages(professional, pair.conversation).content,
        str(create_block(professional, "conversation", pair.conversation["id"])).encode(),
        *download_export(professional).values(),
    ]

    private_values = (client.id, client.email, "Eleni", "Papadaki", pair.request["addressText"])
    assert [value for value in private_values if value.encode() in b"".join(received)] == []


def test_booking_shows_the_short_name(pair):
    pair.book_appointment()

    assert reload_conversation(pair.professional, pair.conversation)["partyName"] == "Eleni P."


def test_block_of_an_anonymous_client_leaves_an_ended_conversation_unchanged(api, pair):
    move_clock_to(api, pair.book_appointment()["end"], days=31)
    request = create_request(pair.client, date="2027-02-20")

    create_block(pair.professional, "request", request["id"])

    conversation = reload_conversation(pair.professional, pair.conversation)
    assert conversation["closedReason"] == "contact_ended"


def test_earlier_booking_does_not_name_a_new_request(pair):
    pair.book_appointment()

    conversation = open_conversation(pair.professional, create_request(pair.client)["id"])

    assert conversation["partyName"] is None


@pytest.mark.parametrize("role", ["client", "professional"])
def test_export_holds_the_messages_and_their_photos(pair, role):
    photo = send_photo(pair.client, pair.conversation)

    entries = download_export(getattr(pair, role))

    assert b"In daylight." in entries["messages.json"]
    assert f"files/message/{photo['id']}.jpg" in entries


@pytest.mark.parametrize("role", ["client", "professional"])
def test_either_deletion_erases_both_parties_messages_and_photos(api, pair, role):
    pair.book_appointment()
    send_photo(pair.client, pair.conversation)
    send_photo(pair.professional, pair.conversation)

    getattr(pair, role).delete("/me")

    assert (count_rows(api, Message), len(list_stored_upload_ids(api))) == (0, 0)


@pytest.mark.parametrize(("days", "expected_count"), [(89, 1), (91, 0)])
def test_messages_expire_with_the_request_photos(api, pair, days, expected_count):
    send_photo(pair.client, pair.conversation)
    cancel_request(pair.client, pair.request)

    run_jobs_after(api, timedelta(days=days))

    assert count_rows(api, Message) == len(list_stored_upload_ids(api)) == expected_count


def open_direct_conversation(client, professional):
    request = create_request(client, date="2027-01-20", invitedProfessionalId=professional.id)
    return open_conversation(professional, request["id"])


def test_returning_clients_direct_request_shows_the_short_name(api, pair):
    move_clock_to(api, pair.book_appointment()["end"], minutes=1)

    assert open_direct_conversation(pair.client, pair.professional)["partyName"] == "Eleni P."


def test_new_clients_direct_request_is_anonymous(pair):
    assert open_direct_conversation(pair.client, pair.professional)["partyName"] is None


def test_third_person_cannot_ask_about_a_direct_request(api, pair):
    request_id = open_direct_conversation(pair.client, pair.professional)["requestId"]

    assert send_opening(create_professional(api), request_id).status_code == 404
