from datetime import timedelta

import pytest

from koupe.professionals.models import ProfessionalProfile
from tests.support.accounts import delete_account
from tests.support.appointments import reload_appointment
from tests.support.database import load_row
from tests.support.events import record_events
from tests.support.factories import (
    ATHENS,
    create_appointment,
    create_client,
    create_offer,
    create_request,
    create_review,
    list_notification_kinds,
    read_json,
)
from tests.support.notifications import list_notification_details
from tests.support.requests import list_nearby_ids
from tests.support.sign_in import request_code, send_code, sign_in


def test_deletion_cancels_scheduled_appointment(client, professional):
    appointment = create_appointment(client, professional)

    delete_account(client)

    assert reload_appointment(professional, appointment)["status"] == "cancelled"


def test_deletion_notifies_other_party_of_appointment(client, professional):
    create_appointment(client, professional)

    delete_account(client)

    assert len(list_notification_details(professional, "appointment_cancelled")) == 1


def test_deleted_account_cannot_sign_in(api, client):
    delete_account(client)

    assert send_code(api, request_code(api, client.email)).json()["code"] == "account_deleted"


def test_deletion_revokes_session(client):
    delete_account(client)

    assert client.get("/me").status_code == 401


def test_address_can_sign_up_again_after_30_days(api, client):
    delete_account(client)

    api.clock.advance(timedelta(days=30))

    assert "signUpToken" in sign_in(api, client.email)


def test_offerers_are_notified_that_the_request_is_cancelled(client, professional):
    create_offer(professional, create_request(client))

    delete_account(client)

    [details] = list_notification_details(professional, "offer_declined")
    assert details["variant"] == "request_cancelled"


def test_deletion_emits_request_changed_to_matching_professionals(api, client, professional):
    create_request(client)

    with record_events(api) as events:
        delete_account(client)

    assert ("request:changed", professional.id) in events


def test_request_of_deleted_client_is_not_nearby(client, professional):
    create_request(client)

    delete_account(client)

    assert list_nearby_ids(professional) == []


def test_offerer_can_still_open_erased_request(client, professional):
    offer = create_offer(professional, create_request(client))

    delete_account(client)

    request = professional.get(f"/requests/{offer['requestId']}").json()
    assert (request["description"], request["lat"], request["distanceKm"]) == ("", None, None)


def test_deletion_withdraws_pending_offer(client, professional):
    create_offer(professional, create_request(client))

    delete_account(professional)

    assert [request["offerCount"] for request in client.list_items("/requests")] == [0]


def test_deletion_notifies_client_of_withdrawn_offer(client, professional):
    create_offer(professional, create_request(client))

    delete_account(professional)

    assert len(list_notification_details(client, "offer_withdrawn")) == 1


@pytest.mark.parametrize(
    ("elapsed", "expected_status"),
    [(timedelta(hours=24, minutes=30), "cancelled"), (timedelta(hours=25), "scheduled")],
)
def test_deletion_cancels_appointment_until_its_end(
    api, client, professional, elapsed, expected_status
):
    create_appointment(client, professional)
    api.clock.advance(elapsed)

    delete_account(client)

    assert [entry["status"] for entry in professional.list_items("/appointments")] == [
        expected_status
    ]


def test_review_is_attributed_to_former_client(client, professional):
    create_review(client, professional, text="Lovely cut.")

    delete_account(client)

    [review] = professional.list_items(f"/professionals/{professional.id}/reviews")
    assert (review["authorName"], review["text"]) == ("Former client", "Lovely cut.")


def test_deleted_professional_shows_as_former_professional(client, professional):
    create_review(client, professional)

    delete_account(professional)

    [appointment] = client.list_items("/appointments")
    assert appointment["professional"]["displayName"] == "Former stylist"


def test_professionals_deletion_keeps_clients_address(client, professional):
    create_appointment(client, professional)

    delete_account(professional)

    assert [entry["addressText"] for entry in client.list_items("/appointments")] == ["Filolaou 84"]


def test_deleted_professional_is_excluded_from_matching(client, professional):
    delete_account(professional)

    estimate = client.get("/requests/estimate", serviceType="cut", **ATHENS).json()

    assert estimate["matchingProfessionalCount"] == 0


def test_deletion_erases_the_grid_position_of_the_area(api, professional):
    delete_account(professional)

    profile = load_row(api, ProfessionalProfile, professional.id)
    assert (profile.area_grid_lat, profile.area_grid_lng) == (None, None)


def test_deleted_professional_has_no_profile(client, professional):
    delete_account(professional)

    assert client.get(f"/professionals/{professional.id}").status_code == 404


def test_deletion_leaves_other_accounts_unchanged(api, client):
    other_client = create_client(api)
    request = create_request(other_client)
    create_request(client)

    delete_account(client)

    assert other_client.list_items("/requests") == [request]


def test_reply_stores_no_notification_for_a_deleted_client(client, professional):
    review = create_review(client, professional)
    delete_account(client)

    read_json(professional.post(f"/reviews/{review['id']}/reply", {"text": "Thank you."}))

    assert list_notification_kinds(client) == []


def test_late_expiry_stores_no_notification_for_a_deleted_client(api, client):
    create_request(client)
    api.clock.advance(timedelta(days=2))
    delete_account(client)

    api.run_jobs()

    assert list_notification_kinds(client) == []
