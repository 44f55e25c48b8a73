import pytest

from tests.support.factories import (
    TOMORROW,
    create_appointment,
    create_client,
    create_offer,
    create_professional,
    create_request,
    list_notification_kinds,
    move_clock_to,
    read_error,
    read_json,
    send_acceptance,
)
from tests.support.offers import book_another_professional, send_offer_edit


def list_offer_statuses(client, request):
    return [offer["status"] for offer in client.list_items(f"/requests/{request['id']}/offers")]


def test_accept_offer_declines_other_offers(api, client):
    request = create_request(client)
    offers = [create_offer(create_professional(api), request) for _ in range(3)]

    send_acceptance(client, offers[1])

    assert list_offer_statuses(client, request) == ["declined", "accepted", "declined"]


def test_accept_offer_books_the_request(client, professional):
    create_appointment(client, professional)

    assert client.list_items("/requests")[0]["status"] == "booked"


def test_accept_offer_adds_appointment_to_both_calendars(client, professional):
    appointment = create_appointment(client, professional)

    for actor in (client, professional):
        assert [item["id"] for item in actor.list_items("/appointments")] == [appointment["id"]]


def test_appointment_ends_after_the_offered_duration(client, professional):
    appointment = create_appointment(client, professional, durationMin=105)

    assert appointment["start"] == "2027-01-12T08:00:00Z"
    assert appointment["end"] == "2027-01-12T09:45:00Z"


def test_accepted_professional_is_notified(client, professional):
    create_appointment(client, professional)

    assert list_notification_kinds(professional) == ["appointment_booked"]


def test_declined_offer_has_the_reason_other_offer_chosen(client, professional):
    book_another_professional(client, professional)

    assert professional.list_items("/offers")[0]["closeReason"] == "other_offer_chosen"


def test_declined_professional_is_notified(client, professional):
    book_another_professional(client, professional)

    assert list_notification_kinds(professional) == ["offer_declined"]


def test_second_acceptance_is_rejected(api, client):
    request = create_request(client)
    first, second = (create_offer(create_professional(api), request) for _ in range(2))
    send_acceptance(client, first)

    response = send_acceptance(client, second)

    assert response.json()["message"] == "This request has already been booked or cancelled."


def test_second_acceptance_changes_no_status(api, client):
    request = create_request(client)
    offers = [create_offer(create_professional(api), request) for _ in range(2)]

    for offer in offers:
        send_acceptance(client, offer)

    assert list_offer_statuses(client, request) == ["accepted", "declined"]


def test_edited_offer_is_accepted_only_at_its_new_version(client, professional):
    offer = create_offer(professional, create_request(client), priceCents=4000)
    edited = read_json(send_offer_edit(professional, offer, priceCents=6000))

    assert read_error(send_acceptance(client, offer)) == (409, "offer_changed")
    assert read_json(send_acceptance(client, edited))["priceCents"] == 6000


def test_withdrawn_offer_is_rejected(client, professional):
    offer = create_offer(professional, create_request(client))
    professional.post(f"/offers/{offer['id']}/withdraw")

    assert read_error(send_acceptance(client, offer)) == (409, "offer_unavailable")


def test_offer_to_another_client_is_not_found(api, client, professional):
    offer = create_offer(professional, create_request(client))

    assert send_acceptance(create_client(api), offer).status_code == 404


@pytest.mark.parametrize(
    ("start", "now", "expected_code"),
    [("10:00", "10:00", "offer_start_passed"), ("16:00", "14:00", "request_closed")],
)
def test_offer_is_rejected_after_its_start_or_the_window(api, start, now, expected_code):
    client = create_client(api)
    offer = create_offer(
        create_professional(api), create_request(client), proposedStart=f"{TOMORROW}T{start}+02:00"
    )
    move_clock_to(api, f"{TOMORROW}T{now}+02:00")

    assert read_error(send_acceptance(client, offer)) == (409, expected_code)


@pytest.mark.parametrize(
    ("start", "expected_reason"),
    [
        ("09:00", None),
        ("09:05", "schedule_conflict"),
        ("10:30", "schedule_conflict"),
        ("11:00", None),
    ],
)
def test_booking_withdraws_only_overlapping_offers(client, professional, start, expected_reason):
    request = create_request(client)
    create_offer(professional, request, proposedStart=f"{TOMORROW}T{start}+02:00")

    create_appointment(client, professional)

    own_offer = read_json(professional.get(f"/requests/{request['id']}"))["ownOffer"]
    assert own_offer["closeReason"] == expected_reason


def test_client_of_an_overlapping_offer_is_notified(api, client, professional):
    create_offer(professional, create_request(client))

    create_appointment(create_client(api), professional)

    assert list_notification_kinds(client) == ["new_offer", "offer_withdrawn"]


def test_offer_that_overlaps_a_later_booking_is_rejected(api, client, professional):
    offer = create_offer(professional, create_request(client))
    create_appointment(create_client(api), professional)

    assert read_error(send_acceptance(client, offer)) == (409, "professional_unavailable")
