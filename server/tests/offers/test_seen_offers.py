from tests.support.factories import (
    create_client,
    create_offer,
    create_professional,
    create_request,
)
from tests.support.offers import mark_offer_seen, send_offer_edit


def is_seen(professional):
    return professional.list_items("/offers")[0]["isSeen"]


def test_only_the_listed_offer_is_seen(api):
    client, first, second = create_client(api), create_professional(api), create_professional(api)
    request = create_request(client)
    offer = create_offer(first, request)
    create_offer(second, request)

    mark_offer_seen(client, offer)

    assert (is_seen(first), is_seen(second)) == (True, False)


def test_edited_offer_is_unseen_until_its_new_version_is_seen(api):
    client, professional = create_client(api), create_professional(api)
    offer = create_offer(professional, create_request(client))
    mark_offer_seen(client, offer)

    send_offer_edit(professional, offer, priceCents=3500)
    mark_offer_seen(client, offer)

    assert not is_seen(professional)
