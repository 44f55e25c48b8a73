"""An earlier offer keeps a request readable, but does not by itself allow another offer."""

from tests.support.factories import AMSTERDAM, create_offer, create_request, read_json
from tests.support.moderation import apply_decision
from tests.support.offers import send_offer, send_withdrawal
from tests.support.requests import get_request, send_edit


def test_professional_whose_verification_was_withdrawn_cannot_offer_again(
    client, professional, moderator
):
    request = create_request(client)
    create_offer(professional, request)

    apply_decision(moderator, f"verifications/{professional.id}/withdraw")

    assert send_offer(professional, request).status_code == 404


def test_professional_cannot_offer_again_after_the_pin_moved_abroad(client, professional):
    request = create_request(client)
    send_withdrawal(professional, create_offer(professional, request))

    read_json(send_edit(client, request, **AMSTERDAM))

    assert send_offer(professional, request).status_code == 404


def test_request_lists_no_offer_action_after_the_verification_was_withdrawn(
    client, professional, moderator
):
    request = create_request(client)
    create_offer(professional, request)

    apply_decision(moderator, f"verifications/{professional.id}/withdraw")

    assert get_request(professional, request)["actions"] == []
