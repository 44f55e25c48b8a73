import pytest

from tests.support.factories import (
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
    read_error,
    read_field_errors,
    read_json,
    send_acceptance,
)
from tests.support.offers import send_offer_edit, send_withdrawal


@pytest.fixture
def offer(client, professional):
    return create_offer(professional, create_request(client))


def test_edit_increments_the_version(professional, offer):
    edited = read_json(send_offer_edit(professional, offer, priceCents=6000))

    assert (edited["priceCents"], edited["version"]) == (6000, 2)


def test_edit_notifies_the_client(client, professional, offer):
    send_offer_edit(professional, offer, priceCents=6000)

    assert list_notification_kinds(client) == ["new_offer", "offer_changed"]


def test_repeated_edit_keeps_the_version(professional, offer):
    send_offer_edit(professional, offer, priceCents=6000)

    assert read_json(send_offer_edit(professional, offer, priceCents=6000))["version"] == 2


def test_edit_is_validated_like_a_new_offer(professional, offer):
    response = send_offer_edit(professional, offer, proposedStart="2027-01-13T10:00Z")

    assert read_field_errors(response) == {"proposedStart": "not_on_request_date"}


def test_withdrawn_offer_has_no_actions(professional, offer):
    withdrawn = read_json(send_withdrawal(professional, offer))

    assert (withdrawn["status"], withdrawn["actions"]) == ("withdrawn", [])


def test_withdrawn_offer_is_excluded_from_received_offers(client, professional, offer):
    send_withdrawal(professional, offer)

    assert client.list_items(f"/requests/{offer['requestId']}/offers") == []


def test_professional_may_offer_again_after_withdrawing(professional, offer):
    send_withdrawal(professional, offer)

    second_offer = create_offer(professional, offer["request"])

    request = read_json(professional.get(f"/requests/{offer['requestId']}"))
    assert (request["ownOffer"]["id"], request["offerCount"]) == (second_offer["id"], 1)


@pytest.mark.parametrize("send_change", [send_offer_edit, send_withdrawal])
def test_withdrawn_offer_cannot_change(professional, offer, send_change):
    send_withdrawal(professional, offer)

    assert read_error(send_change(professional, offer)) == (409, "offer_unavailable")


@pytest.mark.parametrize("send_change", [send_offer_edit, send_withdrawal])
def test_accepted_offer_cannot_change(client, professional, offer, send_change):
    send_acceptance(client, offer)

    assert read_error(send_change(professional, offer)) == (409, "request_closed")


@pytest.mark.parametrize("send_change", [send_offer_edit, send_withdrawal])
def test_offer_of_another_professional_is_not_found(api, offer, send_change):
    assert send_change(create_professional(api), offer).status_code == 404
