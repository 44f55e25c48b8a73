import pytest

from tests.support.appointments import create_proposal
from tests.support.conversations import (
    create_message,
    list_messages,
    open_conversation,
    send_opening,
)
from tests.support.factories import (
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_error,
    read_field_errors,
)


def test_both_parties_open_the_same_conversation(pair):
    conversation = open_conversation(pair.client, pair.request["id"], pair.professional)

    assert conversation["id"] == pair.conversation["id"]


def test_client_cannot_start_without_an_offer(api, pair):
    response = send_opening(pair.client, pair.request["id"], create_professional(api))

    assert read_error(response) == (404, "not_found")


def test_conversation_from_an_offer_starts_with_that_offer(api, pair):
    professional = create_professional(api)
    create_offer(professional, pair.request, priceCents=4800)

    conversation = open_conversation(pair.client, pair.request["id"], professional)

    [message] = list_messages(pair.client, conversation)
    assert (message["line"]["kind"], message["line"]["priceCents"]) == ("offer_sent", 4800)


def test_conversation_from_an_appointment_starts_with_its_pending_proposal(client, professional):
    appointment = create_appointment(client, professional)
    create_proposal(professional, appointment, "2027-01-14T10:00+02:00")

    conversation = open_conversation(client, appointment["requestId"])

    kinds = [message["line"]["kind"] for message in list_messages(client, conversation)]
    assert kinds == ["booked", "reschedule_proposed"]


def test_professional_defaults_to_the_booked_one(api):
    client, professional = create_client(api), create_professional(api)
    appointment = create_appointment(client, professional)

    assert open_conversation(client, appointment["requestId"])["professionalId"] == professional.id


def test_professional_is_required_before_booking(pair):
    response = send_opening(pair.client, pair.request["id"])

    assert read_field_errors(response) == {"professionalId": "required"}


def test_declined_professional_cannot_open_a_conversation(api, pair):
    declined = create_professional(api)
    create_offer(declined, pair.request)
    pair.book_appointment()

    assert read_error(send_opening(declined, pair.request["id"])) == (409, "conversation_closed")


@pytest.mark.parametrize("role", ["client", "professional"])
def test_conversation_is_unlisted_until_somebody_writes(pair, role):
    create_offer(pair.professional, pair.request)

    assert getattr(pair, role).list_items("/conversations") == []


def test_list_starts_with_the_latest_activity(pair):
    later = open_conversation(pair.professional, create_request(pair.client)["id"])
    create_message(pair.professional, later)
    create_message(pair.professional, pair.conversation)

    ids = [item["id"] for item in pair.client.list_items("/conversations")]

    assert ids == [pair.conversation["id"], later["id"]]


def test_list_filters_by_request(pair):
    other = open_conversation(pair.professional, create_request(pair.client)["id"])
    create_message(pair.professional, other)
    create_message(pair.professional, pair.conversation)

    items = pair.client.list_items("/conversations", requestId=other["requestId"])

    assert [item["id"] for item in items] == [other["id"]]


def test_conversation_over_the_daily_limit_is_rejected(api, pair, monkeypatch):
    monkeypatch.setattr(api.context.settings, "conversations_per_day", 1)

    response = send_opening(pair.professional, create_request(pair.client)["id"])

    assert read_error(response) == (429, "daily_conversation_limit")


def test_list_keeps_the_question_that_an_offer_followed(pair):
    create_message(pair.professional, pair.conversation, text="Is it dyed?")
    create_offer(pair.professional, pair.request)

    [item] = pair.client.list_items("/conversations")

    assert item["lastWrittenMessage"]["text"] == "Is it dyed?"
