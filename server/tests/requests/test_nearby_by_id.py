from tests.support.blocks import insert_block
from tests.support.factories import (
    ATHENS,
    create_offer,
    create_professional,
    create_request,
    offset_north,
)
from tests.support.requests import cancel_request, create_direct_request


def list_by_id(professional, *requests):
    return professional.list_items("/requests/nearby", ids=",".join(row["id"] for row in requests))


def test_only_the_given_requests_are_listed(client, professional):
    first, second, _ = (create_request(client) for _ in range(3))

    items = list_by_id(professional, first, second)

    assert {item["id"] for item in items} == {first["id"], second["id"]}


def test_item_equals_that_of_the_whole_list(client, professional):
    request = create_request(client)
    create_offer(professional, request)

    assert list_by_id(professional, request) == professional.list_items("/requests/nearby")


def test_invitation_is_listed(client, professional):
    request = create_direct_request(client, professional)

    assert [item["id"] for item in list_by_id(professional, request)] == [request["id"]]


def test_invitation_of_another_professional_is_omitted(api, client, professional):
    request = create_direct_request(client, professional)

    assert list_by_id(create_professional(api), request) == []


def test_closed_request_with_an_own_offer_is_omitted(client, professional):
    request = create_request(client)
    create_offer(professional, request)
    cancel_request(client, request)

    assert list_by_id(professional, request) == []


def test_request_outside_the_area_is_omitted(client, professional):
    request = create_request(client, **offset_north(ATHENS, 60))

    assert list_by_id(professional, request) == []


def test_request_of_a_blocked_client_is_omitted(client, professional):
    request = create_request(client)
    insert_block(client, professional)

    assert list_by_id(professional, request) == []
