"""Sends, changes and prepares an offer."""

from tests.support.factories import (
    build_offer_body,
    create_offer,
    create_professional,
    create_request,
    read_json,
    send_acceptance,
)


def send_offer(professional, request, **overrides):
    return professional.post(f"/requests/{request['id']}/offers", build_offer_body(**overrides))


def send_offer_edit(professional, offer, **overrides):
    return professional.put(f"/offers/{offer['id']}", build_offer_body(**overrides))


def send_withdrawal(professional, offer):
    return professional.post(f"/offers/{offer['id']}/withdraw")


def mark_offer_seen(client, offer):
    body = {"offers": [{"id": offer["id"], "version": offer["version"]}]}
    assert client.post(f"/requests/{offer['requestId']}/offers/seen", body).status_code == 204


def get_offer_options(professional, request, **params):
    return read_json(professional.get(f"/requests/{request['id']}/offer-options", **params))


def book_another_professional(client, declined_professional):
    request = create_request(client)
    create_offer(declined_professional, request)
    offer = create_offer(create_professional(client.api), request)
    return read_json(send_acceptance(client, offer))
