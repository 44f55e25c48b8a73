import pytest

from tests.support.appointments import send_cancellation
from tests.support.blocks import create_block
from tests.support.factories import (
    create_appointment,
    create_offer,
    create_professional,
    create_request,
    create_review,
    read_json,
)
from tests.support.notifications import list_inbox_kinds, list_push_kinds, notify_actor


def test_blocked_professionals_reply_creates_no_notification(client, professional):
    review = create_review(client, professional)
    create_block(client, "professional", professional.id)

    read_json(professional.post(f"/reviews/{review['id']}/reply", {"text": "Thank you!"}))

    assert "review_reply" not in list_inbox_kinds(client)


def test_blocked_user_is_not_notified_by_blocker(client, professional):
    create_block(client, "professional", professional.id)

    notify_actor(professional, "review_reply", sender=client)

    assert list_inbox_kinds(professional) == []


def test_blocked_professionals_cancellation_is_pushed(api, client, professional):
    appointment = create_appointment(client, professional)
    create_block(client, "professional", professional.id)

    read_json(send_cancellation(professional, appointment))
    api.run_jobs()

    assert list_push_kinds(client) == ["appointment_cancelled"]


def test_block_deletes_only_that_senders_notifications(api, client, professional):
    request = create_request(client)
    create_offer(professional, request, priceCents=4000)
    create_offer(create_professional(api), request, priceCents=5000)

    create_block(client, "professional", professional.id)

    assert [item["body"][:3] for item in client.list_items("/notifications")] == ["€50"]


@pytest.mark.parametrize(
    ("target_type", "expected_kinds"),
    [("appointment", ["appointment_booked"]), ("request", ["new_review", "appointment_booked"])],
)
def test_only_block_of_named_client_deletes_review_notification(
    client, professional, target_type, expected_kinds
):
    create_review(client, professional)
    [appointment] = professional.list_items("/appointments")
    target = (
        appointment if target_type == "appointment" else create_request(client, date="2027-01-20")
    )

    create_block(professional, target_type, target["id"])

    assert list_inbox_kinds(professional) == expected_kinds
