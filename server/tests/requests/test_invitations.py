from datetime import timedelta

import pytest

from tests.support.factories import (
    AMSTERDAM,
    ATHENS,
    build_offer_body,
    build_request_body,
    create_block,
    create_client,
    create_moderator,
    create_offer,
    create_professional,
    create_request,
    create_review,
    create_upload,
    offset_north,
    read_error,
    read_field_errors,
    read_json,
)
from tests.support.invitations import (
    create_direct_request,
    get_request,
    list_nearby_ids,
    send_edit,
)
from tests.support.moderation import apply_decision, send_report
from tests.support.notifications import (
    list_inbox_kinds,
    list_push_kinds,
    run_jobs_after,
    set_preferences,
)

LATER_DAY = "2027-01-20"


@pytest.fixture
def rival(api):
    return create_professional(api)


def decline(professional, request):
    return professional.post(f"/requests/{request['id']}/decline")


def publish(client, request):
    return read_json(client.post(f"/requests/{request['id']}/publish"))


def get_status(client, request):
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


def test_invited_professional_sees_request_outside_their_radius(api, client):
    distant = create_professional(api, areaLat=offset_north(ATHENS, 40)["lat"])

    request = create_direct_request(client, distant)

    assert list_nearby_ids(distant) == [request["id"]]


def test_invitation_is_listed_before_newer_requests(client, professional):
    direct_request = create_direct_request(client, professional)
    newer_request = create_request(client)

    assert list_nearby_ids(professional) == [direct_request["id"], newer_request["id"]]


def test_only_invited_professional_is_pushed(api, client, professional, rival):
    create_direct_request(client, professional)
    api.run_jobs()

    assert (list_push_kinds(professional), list_push_kinds(rival)) == (["invitation"], [])


@pytest.mark.parametrize("is_closed", [False, True])
def test_direct_request_does_not_exist_for_a_third_person(client, professional, rival, is_closed):
    request = create_direct_request(client, professional, photoIds=[create_upload(client)["id"]])
    path = f"/requests/{request['id']}"
    if is_closed:
        client.post(f"{path}/cancel")

    responses = [
        rival.get(path),
        rival.get(f"{path}/offer-options"),
        rival.post(f"{path}/offers", build_offer_body()),
        rival.post(f"{path}/decline"),
        rival.get(f"/uploads/{request['photos'][0]['id']}"),
        rival.post("/conversations", {"requestId": request["id"]}),
        client.post("/conversations", {"requestId": request["id"], "professionalId": rival.id}),
        rival.post("/me/blocks", {"targetType": "request", "targetId": request["id"]}),
        send_report(rival, "request", request["id"]),
    ]

    assert [response.status_code for response in responses] == [404] * len(responses)


def test_inviting_a_client_is_a_field_error(client):
    response = client.post("/requests", build_request_body(invitedProfessionalId=client.id))

    assert read_field_errors(response) == {"invitedProfessionalId": "invalid"}


def test_decline_prompts_the_client(client, professional):
    request = create_direct_request(client, professional)

    decline(professional, request)

    assert get_status(client, request) == "declined"
    assert list_inbox_kinds(client) == ["publish_prompt"]


def test_repeated_decline_prompts_once(client, professional):
    request = create_direct_request(client, professional)
    decline(professional, request)

    assert decline(professional, request).status_code == 204
    assert list_inbox_kinds(client) == ["publish_prompt"]


def test_declined_request_stays_hidden_from_the_professional_once_published(client, professional):
    request = create_direct_request(client, professional)
    decline(professional, request)

    publish(client, request)

    assert list_nearby_ids(professional) == []


def test_decline_with_a_pending_offer_is_rejected(client, professional):
    request = create_direct_request(client, professional)
    create_offer(professional, request)

    assert read_error(decline(professional, request)) == (409, "offer_exists")


def suspend(professional):
    apply_decision(create_moderator(professional.api), f"accounts/{professional.id}/suspend")


@pytest.mark.parametrize("cause", ["block", "suspension", "deletion", "country", "verification"])
def test_unavailable_professional_looks_like_one_who_declined(api, client, professional, cause):
    declined_request = create_direct_request(client, professional)
    decline(professional, declined_request)
    options = {"country": {"country": "NL"}, "verification": {"verification": "pending"}}
    unavailable = create_professional(api, **options.get(cause, {}))
    if cause == "block":
        create_block(unavailable, client)
    elif cause == "suspension":
        suspend(unavailable)
    elif cause == "deletion":
        unavailable.delete("/me")

    request = create_direct_request(client, unavailable)
    api.run_jobs()

    assert read_outcome(client, request) == read_outcome(client, declined_request)
    assert "invitation" not in list_push_kinds(unavailable)


def test_block_declines_an_open_invitation(client, professional):
    request = create_direct_request(client, professional)

    professional.post("/me/blocks", {"targetType": "request", "targetId": request["id"]})

    assert get_status(client, request) == "declined"
    assert list_inbox_kinds(client) == ["publish_prompt"]


def test_suspension_declines_an_open_invitation(client, professional):
    request = create_direct_request(client, professional)

    suspend(professional)

    assert get_status(client, request) == "declined"


def test_moving_the_pin_abroad_declines_the_invitation(client, professional):
    request = create_direct_request(client, professional)

    send_edit(client, request, **AMSTERDAM)

    assert (get_status(client, request), list_nearby_ids(professional)) == ("declined", [])


@pytest.mark.parametrize(
    ("hours", "expected"), [(11.9, ("pending", [])), (12, ("unanswered", ["publish_prompt"]))]
)
def test_client_is_prompted_after_twelve_hours(api, client, professional, hours, expected):
    request = create_direct_request(client, professional)

    run_jobs_after(api, timedelta(hours=hours))

    assert (get_status(client, request), list_inbox_kinds(client)) == expected


def test_offer_prevents_the_prompt(api, client, professional):
    create_offer(professional, create_direct_request(client, professional))

    run_jobs_after(api, timedelta(hours=13))

    assert list_inbox_kinds(client) == ["new_offer"]


def test_unanswered_request_never_opens_by_itself(api, client, professional, rival):
    create_direct_request(client, professional, date=LATER_DAY)

    run_jobs_after(api, timedelta(days=5))

    assert list_nearby_ids(rival) == []


def test_publishing_alerts_everyone_but_the_invited_professional(api, client, professional, rival):
    request = create_direct_request(client, professional)
    api.run_jobs()

    publish(client, request)
    api.run_jobs()

    assert list_push_kinds(professional) == ["invitation"]
    assert list_push_kinds(rival) == ["new_request"]


def test_returning_client_is_named_to_the_invited_professional_alone(client, professional, rival):
    create_review(client, professional)
    create_review(client, rival)
    request = create_direct_request(client, professional, date=LATER_DAY)
    publish(client, request)

    assert get_request(professional, request)["returningClientName"] == "Eleni P."
    assert get_request(rival, request)["returningClientName"] is None


def test_client_without_a_visit_is_not_named(client, professional):
    request = create_direct_request(client, professional)

    assert get_request(professional, request)["returningClientName"] is None


def test_ordinary_request_of_a_past_client_is_not_named(client, professional):
    create_review(client, professional)

    request = create_request(client, date=LATER_DAY)

    assert get_request(professional, request)["returningClientName"] is None


@pytest.mark.parametrize("is_returning", [False, True])
def test_only_a_returning_client_is_pushed_despite_disabled_alerts(
    api, client, professional, is_returning
):
    if is_returning:
        create_review(client, professional)
    set_preferences(professional, newRequests=False)

    create_direct_request(client, professional, date=LATER_DAY)
    api.run_jobs()

    assert ("invitation" in list_push_kinds(professional)) is is_returning


def test_offer_form_starts_from_the_last_booking_together(api, client, professional):
    create_review(client, professional)
    other_request = create_request(create_client(api), date=LATER_DAY)
    start = f"{LATER_DAY}T10:00+02:00"
    create_offer(professional, other_request, proposedStart=start, priceCents=9900, durationMin=90)
    request = create_direct_request(client, professional, date=LATER_DAY)

    options = read_json(professional.get(f"/requests/{request['id']}/offer-options"))

    assert options["offerDefaults"].items() >= {"priceCents": 4000, "durationMin": 60}.items()
