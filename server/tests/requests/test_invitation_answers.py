"""A direct request that is declined, left unanswered or published."""

from datetime import timedelta

import pytest

from tests.support.accounts import delete_account, suspend_account
from tests.support.blocks import create_block, insert_block
from tests.support.factories import (
    AMSTERDAM,
    create_moderator,
    create_offer,
    create_professional,
    read_error,
)
from tests.support.moderation import apply_decision
from tests.support.notifications import list_inbox_kinds, list_push_kinds, run_jobs_after
from tests.support.requests import (
    create_direct_request,
    get_request,
    list_nearby_ids,
    publish_request,
    send_edit,
)


def send_decline(professional, request):
    return professional.post(f"/requests/{request['id']}/decline")


def get_invitation_status(client, request):
    return get_request(client, request)["invitation"]["status"]


def read_outcome(client, request):
    """Return everything that tells the client about the answer to the invitation."""
    prompts = [
        (item["title"], item["body"])
        for item in client.list_items("/notifications")
        if item["requestId"] == request["id"]
    ]
    view = get_request(client, request)
    return view["invitation"]["status"], view["actions"], view["notifiedCount"], prompts


def decline_invitation(professional, request):
    assert send_decline(professional, request).status_code == 204


def block_client(professional, request):
    create_block(professional, "request", request["id"])


def suspend_professional(professional, _request):
    suspend_account(professional)


def withdraw_verification(professional, _request):
    apply_decision(create_moderator(professional.api), f"verifications/{professional.id}/withdraw")


DECLINING_ACTIONS = pytest.mark.parametrize(
    "apply_action", [decline_invitation, block_client, suspend_professional, withdraw_verification]
)


@DECLINING_ACTIONS
def test_action_declines_an_open_invitation(client, professional, apply_action):
    request = create_direct_request(client, professional)

    apply_action(professional, request)

    assert get_invitation_status(client, request) == "declined"


@DECLINING_ACTIONS
def test_declined_invitation_prompts_the_client(client, professional, apply_action):
    request = create_direct_request(client, professional)

    apply_action(professional, request)

    assert list_inbox_kinds(client) == ["publish_prompt"]


def test_repeated_decline_prompts_once(client, professional):
    request = create_direct_request(client, professional)

    for _ in range(2):
        decline_invitation(professional, request)

    assert list_inbox_kinds(client) == ["publish_prompt"]


def test_declined_request_stays_hidden_from_the_professional_once_published(client, professional):
    request = create_direct_request(client, professional)
    send_decline(professional, request)

    publish_request(client, request)

    assert list_nearby_ids(professional) == []


def test_decline_with_a_pending_offer_is_rejected(client, professional):
    request = create_direct_request(client, professional)
    create_offer(professional, request)

    assert read_error(send_decline(professional, request)) == (409, "offer_exists")


@pytest.fixture(params=["block", "suspension", "deletion", "country", "verification"])
def unavailable_professional(request, api, client):
    cause = request.param
    options = {"country": {"country": "NL"}, "verification": {"verification": "pending"}}
    professional = create_professional(api, **options.get(cause, {}))
    if cause == "block":
        insert_block(professional, client)
    elif cause == "suspension":
        suspend_account(professional)
    elif cause == "deletion":
        delete_account(professional)
    return professional


def test_unavailable_professional_looks_like_one_who_declined(
    api, client, professional, unavailable_professional
):
    declined_request = create_direct_request(client, professional)
    decline_invitation(professional, declined_request)

    request = create_direct_request(client, unavailable_professional)
    api.run_jobs()

    assert read_outcome(client, request) == read_outcome(client, declined_request)


def test_unavailable_professional_gets_no_push(api, client, unavailable_professional):
    create_direct_request(client, unavailable_professional)

    api.run_jobs()

    assert "invitation" not in list_push_kinds(unavailable_professional)


def test_moving_the_pin_abroad_declines_the_invitation(client, professional):
    request = create_direct_request(client, professional)

    send_edit(client, request, **AMSTERDAM)

    assert (get_invitation_status(client, request), list_nearby_ids(professional)) == (
        "declined",
        [],
    )


@pytest.mark.parametrize(
    ("hours", "expected"), [(11.9, ("pending", [])), (12, ("unanswered", ["publish_prompt"]))]
)
def test_client_is_prompted_after_twelve_hours(api, client, professional, hours, expected):
    request = create_direct_request(client, professional)

    run_jobs_after(api, timedelta(hours=hours))

    assert (get_invitation_status(client, request), list_inbox_kinds(client)) == expected


def test_offer_prevents_the_prompt(api, client, professional):
    create_offer(professional, create_direct_request(client, professional))

    run_jobs_after(api, timedelta(hours=13))

    assert list_inbox_kinds(client) == ["new_offer"]


def test_unanswered_request_never_opens_by_itself(api, client, professional, competitor):
    create_direct_request(client, professional, date="2027-01-20")

    run_jobs_after(api, timedelta(days=5))

    assert list_nearby_ids(competitor) == []


def test_publishing_alerts_everyone_but_the_invited_professional(
    api, client, professional, competitor
):
    request = create_direct_request(client, professional)
    api.run_jobs()

    publish_request(client, request)
    api.run_jobs()

    assert list_push_kinds(professional) == ["invitation"]
    assert list_push_kinds(competitor) == ["new_request"]
