import pytest

from tests.support.factories import (
    ATHENS,
    build_offer_body,
    build_request_body,
    create_client,
    create_offer,
    create_professional,
    create_request,
    create_review,
    create_upload,
    offset_north,
    read_field_errors,
)
from tests.support.moderation import send_report
from tests.support.notifications import (
    list_push_kinds,
    set_preferences,
)
from tests.support.offers import get_offer_options
from tests.support.requests import (
    create_direct_request,
    get_request,
    list_nearby_ids,
    publish_request,
)

LATER_DAY = "2027-01-20"


def test_invited_professional_sees_request_outside_their_radius(api, client):
    distant = create_professional(api, areaLat=offset_north(ATHENS, 40)["lat"])

    request = create_direct_request(client, distant)

    assert list_nearby_ids(distant) == [request["id"]]


def test_invitation_is_listed_before_newer_requests(client, professional):
    direct_request = create_direct_request(client, professional)
    newer_request = create_request(client)

    assert list_nearby_ids(professional) == [direct_request["id"], newer_request["id"]]


def test_only_invited_professional_is_pushed(api, client, professional, competitor):
    create_direct_request(client, professional)
    api.run_jobs()

    assert (list_push_kinds(professional), list_push_kinds(competitor)) == (["invitation"], [])


@pytest.mark.parametrize("is_closed", [False, True])
def test_direct_request_does_not_exist_for_a_third_person(
    client, professional, competitor, is_closed
):
    request = create_direct_request(client, professional, photoIds=[create_upload(client)["id"]])
    path = f"/requests/{request['id']}"
    if is_closed:
        client.post(f"{path}/cancel")

    responses = [
        competitor.get(path),
        competitor.get(f"{path}/offer-options"),
        competitor.post(f"{path}/offers", build_offer_body()),
        competitor.post(f"{path}/decline"),
        competitor.get(f"/uploads/{request['photos'][0]['id']}"),
        competitor.post("/conversations", {"requestId": request["id"]}),
        client.post(
            "/conversations", {"requestId": request["id"], "professionalId": competitor.id}
        ),
        competitor.post("/me/blocks", {"targetType": "request", "targetId": request["id"]}),
        send_report(competitor, "request", request["id"]),
    ]

    assert [response.status_code for response in responses] == [404] * len(responses)


def test_inviting_a_client_is_a_field_error(client):
    response = client.post("/requests", build_request_body(invitedProfessionalId=client.id))

    assert read_field_errors(response) == {"invitedProfessionalId": "invalid"}


def test_returning_client_is_named_to_the_invited_professional_alone(
    client, professional, competitor
):
    create_review(client, professional)
    create_review(client, competitor)
    request = create_direct_request(client, professional, date=LATER_DAY)
    publish_request(client, request)

    assert get_request(professional, request)["returningClientName"] == "Eleni P."
    assert get_request(competitor, request)["returningClientName"] is None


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

    options = get_offer_options(professional, request)

    assert options["offerDefaults"].items() >= {"priceCents": 4000, "durationMin": 60}.items()
