from tests.support.factories import (
    build_offer_body,
    create_client,
    create_offer,
    create_professional,
    create_request,
)


def mark_seen(client, offer):
    body = {"offers": [{"id": offer["id"], "version": offer["version"]}]}
    assert client.post(f"/requests/{offer['requestId']}/offers/seen", body).status_code == 204


def is_seen(professional):
    return professional.list_items("/offers")[0]["isSeen"]


def test_only_the_listed_offer_is_seen(api):
    client, first, second = create_client(api), create_professional(api), create_professional(api)
    request = create_request(client)
    offer = create_offer(first, request)
    create_offer(second, request)

    mark_seen(client, offer)

    assert (is_seen(first), is_seen(second)) == (True, False)


def test_edited_offer_is_unseen_until_its_new_version_is_seen(api):
    client, professional = create_client(api), create_professional(api)
    offer = create_offer(professional, create_request(client))
    mark_seen(client, offer)

    professional.put(f"/offers/{offer['id']}", build_offer_body(priceCents=3500))
    mark_seen(client, offer)

    assert not is_seen(professional)
