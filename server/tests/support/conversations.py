from dataclasses import dataclass

from tests.support.factories import (
    Actor,
    create_client,
    create_offer,
    create_professional,
    create_request,
    read_json,
    send_acceptance,
)


@dataclass
class Pair:
    """A client's open request, and the conversation that a professional has opened on it."""

    client: Actor
    professional: Actor
    request: dict
    conversation: dict

    def book_appointment(self):
        offer = create_offer(self.professional, self.request)
        return read_json(send_acceptance(self.client, offer))


def create_pair(api):
    client, professional = create_client(api), create_professional(api)
    request = create_request(client)
    return Pair(client, professional, request, open_conversation(professional, request["id"]))


def send_opening(actor, request_id, professional=None):
    body = {"requestId": request_id, "professionalId": professional and professional.id}
    return actor.post("/conversations", body)


def open_conversation(actor, request_id, professional=None):
    return read_json(send_opening(actor, request_id, professional))


def send_message(actor, conversation, *, headers=None, **body):
    path = f"/conversations/{conversation['id']}/messages"
    return actor.post(path, body or {"text": "Is it dyed?"}, headers=headers or {})


def create_message(actor, conversation, **body):
    return read_json(send_message(actor, conversation, **body))


def get_messages(actor, conversation, **params):
    return actor.get(f"/conversations/{conversation['id']}/messages", **params)


def list_messages(actor, conversation, **params):
    """Return the first page's messages, oldest first."""
    return read_json(get_messages(actor, conversation, **params))["items"][::-1]


def reload_conversation(actor, conversation):
    return read_json(get_messages(actor, conversation))["conversation"]


def mark_read(actor, conversation, body=None):
    response = actor.post(f"/conversations/{conversation['id']}/read", body)
    assert response.status_code == 204, response.text


def count_unread(actor):
    return read_json(actor.get("/conversations"))["unreadCount"]
